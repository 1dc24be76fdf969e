import { listLive } from '@/core/data/catalogue';
import { pdfOf, uploadManual } from '@/testing/manuals';
import { photographed, printed } from '@/testing/printedPhotos';
import { expectPdfPage } from './support/attachments';
import { giveFile } from './support/files';
import { button, itemRow, textbox } from './support/items';
import { expect, expectAccessible, test } from './support/test';

test('a tutorial written offline is followed offline by a crew that never opened it', async ({
  server,
  team,
  openDevice,
}) => {
  const manual = await uploadManual(server, team, pdfOf(1));
  await team.create('item', { title: 'Arch frame', quantity: 2, manualIds: [manual.id] });
  const { page, setOffline } = await openDevice({ user: team.admin, path: '/tutorials' });
  await expect(button(page, 'Synced')).toBeVisible();
  await setOffline(true);

  await button(page, 'New tutorial').click();
  await textbox(page, 'Title').fill('Build the arch');
  await button(page, 'Save').click();
  await expect(page.getByText('Write at least one step')).toBeVisible();
  await textbox(page, 'Step 1').fill('Raise the hoop');
  await giveFile(page, 'Choose photo', 'hoop.jpg', await photographed(await printed('Hoop')));
  await expect(button(page, 'Photo 1')).toBeVisible();
  await button(page, 'Add step').click();
  await textbox(page, 'Step 2').fill('Bolt the feet');
  await button(page, 'Move step 2 up').click();
  await button(page, 'Add items').click();
  await itemRow(page, 'Arch frame').click();
  await button(page, /1 item/).click();
  await button(page, 'Link a manual').click();
  await page.getByRole('radio', { name: 'Rigging.pdf, Arch frame' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, 'Build the arch, 2 steps · 1 required item')).toBeVisible();
  await setOffline(false);
  await expect(button(page, 'Synced')).toBeVisible();

  const crew = await openDevice({ user: await team.addMember('crew@example.com') });
  await itemRow(crew.page, 'Arch frame').click();
  await expect(button(crew.page, 'Rigging.pdf, PDF · On this device')).toBeVisible();
  await crew.setOffline(true);
  await button(crew.page, /^Build the arch/).click();
  await expect(crew.page.getByText('Bolt the feet')).toBeVisible();
  await expect(crew.page.getByText('Raise the hoop')).toBeHidden();
  await crew.page.getByRole('checkbox', { name: 'Arch frame, 2 available' }).click();
  await button(crew.page, 'Next step').click();
  await expect(crew.page.getByText('1 of 1 ready')).toBeVisible();
  const photo = crew.page.getByAltText('Photo of Step 2 of 2');
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(320);
  await expectAccessible(crew.page);
  await button(crew.page, /^Rigging.pdf/).click();
  await expectPdfPage(crew.page, 1);
  await button(crew.page, 'Back').click();
  await button(crew.page, 'Finish').click();
  await expect(crew.page.getByText('Tutorials that need it')).toBeVisible();
});

test("an edit keeps a colleague's change, and a deletion can be undone", async ({
  team,
  openDevice,
}) => {
  const { id } = await team.seed((tx) =>
    tx.create('tutorial', {
      title: 'Fold linen',
      steps: [{ id: tx.newId(), order: 0, text: 'Shake' }],
    }),
  );
  const { page } = await openDevice({ user: team.admin, path: '/tutorials' });
  await button(page, /^Fold linen/).click();
  await button(page, /^More actions/).click();
  await button(page, 'Edit').click();
  await textbox(page, 'Step 1').fill('Shake it out');
  await team.seed((tx) => tx.edit('tutorial', id, { title: 'Fold cloths' }));
  await button(page, 'Save').click();
  await expect
    .poll(async () => listLive(await team.read(), 'tutorial'))
    .toMatchObject([{ title: 'Fold cloths', steps: [{ text: 'Shake it out' }] }]);

  await button(page, /^More actions/).click();
  await button(page, 'Delete tutorial').click();
  await expect(page.getByText('No tutorials yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /^Fold cloths/)).toBeVisible();
  await expectAccessible(page);
});
