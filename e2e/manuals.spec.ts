import { listLive } from '@/core/data/catalogue';
import { pdfOf, uploadManual } from '@/testing/manuals';
import { expectPdfPage } from './support/attachments';
import { giveFile } from './support/files';
import { button, textbox } from './support/items';
import { expect, expectAccessible, test } from './support/test';

test('a PDF and a note attached offline open at once, and later reach a colleague', async ({
  team,
  openDevice,
}) => {
  const item = await team.create('item', { title: 'Truss', quantity: 4 });
  const path = `/item/${item.id}`;
  const { page, setOffline } = await openDevice({ user: team.admin, path });
  await button(page, /^Edit/).click();
  await setOffline(true);

  await giveFile(page, 'Attach PDF', 'Renamed.pdf', Buffer.from('Only text'));
  await expect(page.getByText('That file is not a PDF')).toBeVisible();
  await giveFile(page, 'Attach PDF', 'Rigging.pdf', pdfOf(2));
  await button(page, 'Write note').click();
  await textbox(page, 'Note title').fill('Pins');
  await textbox(page, 'Note text').fill('Use the <b>copper</b> hammer.');
  await expectAccessible(page);
  await button(page, 'Add note').click();
  await expect(button(page, 'Remove Pins')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page).toHaveURL(path);
  await button(page, /^Rigging.pdf/).click();
  await expectPdfPage(page, 1);
  await setOffline(false);

  const colleague = (await openDevice({ user: await team.addMember('crew@example.com'), path }))
    .page;
  await button(colleague, 'Pins, Note').click();
  await expect(colleague.getByText('Use the <b>copper</b> hammer.')).toBeVisible();
  await button(colleague, 'Back').click();
  await button(colleague, /^Rigging.pdf/).click();
  await expectPdfPage(colleague, 1);
  expect(listLive(await team.read(), 'attachment')).toHaveLength(2);
});

test('a 100-page manual waits for the connection, then opens page by page', async ({
  server,
  team,
  openDevice,
}) => {
  const manual = await uploadManual(server, team, pdfOf(100));
  const { id } = await team.create('item', { title: 'Stage', quantity: 1, manualIds: [manual.id] });
  const { page, setOffline } = await openDevice({ user: team.admin, path: `/item/${id}` });
  await expect(button(page, /^Rigging.pdf/)).toBeVisible();
  await setOffline(true);
  await button(page, /^Rigging.pdf/).click();
  await expect(page.getByText('Download when online')).toBeVisible();
  await expectAccessible(page);

  await setOffline(false);
  await expectPdfPage(page, 1);
  await button(page, 'Next page').click();
  await expectPdfPage(page, 2);
  await button(page, 'Page 2 of 100').click();
  await textbox(page, 'Page number').fill('101');
  await button(page, 'Go').click();
  await expect(page.getByText('Enter 100 or less')).toBeVisible();
  await textbox(page, 'Page number').fill('100');
  await button(page, 'Go').click();
  await expectPdfPage(page, 100);
  await expect(button(page, 'Next page')).toBeDisabled();
  await expectAccessible(page);
});

test('a Japanese manual that carries no font can be read', async ({ server, team, openDevice }) => {
  const manual = await uploadManual(server, team, pdfOf(1, 'japanese'));
  const { page } = await openDevice({ user: team.admin, path: `/manual/${manual.id}` });
  await expect(page.frameLocator('iframe').locator('canvas')).toHaveText('組立');
});

test('a damaged manual gets a message', async ({ server, team, openDevice }) => {
  const manual = await uploadManual(server, team, pdfOf(2).subarray(0, 90));
  const { page } = await openDevice({ user: team.admin, path: `/manual/${manual.id}` });
  await expect(page.getByText('The PDF is damaged')).toBeVisible();
});
