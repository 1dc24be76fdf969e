import { choosePhotos } from './support/files';
import { getLive, listLive } from '@/core/data/catalogue';
import { lend } from '@/core/lending/lend';
import { startSession } from '@/core/lending/lifecycle';
import { takeBack } from '@/core/lending/takeBack';
import { ensurePlace } from '@/core/storage/paths';
import { button, expectItems, itemRow, textbox } from './support/items';
import { expect, expectAccessible, test } from './support/test';

test('a kit is made, photographed, filled and labelled offline', async ({ team, openDevice }) => {
  const { locationId } = await team.seed((tx) => ensurePlace(tx, { path: ['Warehouse', 'Bay 1'] }));
  await team.create('item', { title: 'Drape', quantity: 2 });
  const phone = await openDevice({ user: team.admin, path: '/storage' });
  const { page } = phone;
  await expect(button(page, 'No place yet, 1 item to put away')).toBeVisible();
  await phone.setOffline(true);

  await button(page, 'New container').click();
  await textbox(page, 'Name').fill('Arch');
  await page.getByRole('radio', { name: 'Structure kit' }).click();
  await button(page, /^Location/).click();
  await button(page, /^Warehouse, unit/).click();
  await button(page, /^Bay 1, bay/).click();
  await choosePhotos(page, await page.screenshot({ type: 'jpeg' }));
  await expect(button(page, /^Photo 1/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(page.getByRole('link', { name: 'Open Bay 1' })).toBeVisible();
  await button(page, 'Move items here').click();
  await page.getByRole('checkbox', { name: /^Drape/ }).click();
  await button(page, 'Add 1 item').click();
  await button(page, 'Add item').click();
  await textbox(page, 'Title').fill('Pole');
  await button(page, 'Save').click();
  await expectItems(page, ['Drape', 'Pole']);
  await expect(page.getByText('Kit complete')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Print or share QR/).click();
  await expect(page).toHaveURL(/\/label\/container\//);

  await phone.setOffline(false);
  await expect
    .poll(async () => listLive(await team.read(), 'container'))
    .toMatchObject([
      {
        name: 'Arch',
        kind: 'structureKit',
        locationId,
        qrCode: expect.stringMatching(/^B-/),
        photoIds: [expect.any(String)],
      },
    ]);
});

test('a kit says which parts are out, with whom, and which are missing', async ({
  team,
  openDevice,
}) => {
  const kit = await team.create('container', { name: 'Arch', kind: 'structureKit' });
  const part = (title: string, quantity: number) =>
    team.create('item', { title, quantity, containerId: kit.id });
  const [pole, clamp] = [await part('Pole', 4), await part('Clamp', 12), await part('Drape', 2)];
  const startAt = Date.now();
  const { id: sessionId } = await team.run(startSession, {
    borrowerName: 'Amara',
    startAt,
    dueAt: startAt + 3_600_000,
    isRental: false,
  });
  await team.run(lend, { sessionId, itemId: pole.id, qty: 3 });
  await team.run(lend, { sessionId, itemId: clamp.id, qty: 12 });
  await team.run(takeBack, { sessionId, itemId: clamp.id, units: { ok: 11, missing: 1 } });

  const { page } = await openDevice({ user: team.admin, path: `/container/${kit.id}` });
  await expect(page.getByText('2 of 3 parts are out, missing or broken.')).toBeVisible();
  await expectItems(page, ['Clamp', 'Pole', 'Drape']);
  await expect(itemRow(page, 'Pole')).toContainText('3 out with Amara');
  await expect(itemRow(page, 'Clamp')).toContainText('1 missing');
  await expectAccessible(page);
});

test("the editor refuses a code in use, and keeps a colleague's move", async ({
  team,
  openDevice,
}) => {
  const { locationId } = await team.seed((tx) => ensurePlace(tx, { path: ['Van'] }));
  await team.create('item', { title: 'Vase', quantity: 1, qrCode: 'S-100' });
  const { id } = await team.create('container', { name: 'Crate' });
  const { page } = await openDevice({ user: team.admin, path: `/container/${id}` });
  await button(page, 'Edit').click();
  await textbox(page, 'Name').fill('Blue crate');
  await textbox(page, 'QR code').fill('S-100');
  await team.seed((tx) => tx.edit('container', id, { locationId }));
  await button(page, 'Save').click();
  await expect(textbox(page, 'QR code')).toHaveAccessibleDescription(/Vase/);

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await textbox(page, 'QR code').fill('S-101');
  await button(page, 'Save').click();
  await expect
    .poll(async () => getLive(await team.read(), 'container', id))
    .toMatchObject({ name: 'Blue crate', qrCode: 'S-101', locationId });
});

test('a box is moved by the code of its new place, and deleted from its own screen', async ({
  team,
  openDevice,
}) => {
  await team.create('location', { name: 'Van', kind: 'unit', qrCode: 'S-7' });
  await team.create('container', { name: 'Crate' });
  const { page } = await openDevice({ user: team.admin, path: '/storage' });
  await button(page, 'Crate, box, Empty').click();
  await button(page, 'Move').click();
  await page.getByRole('searchbox').fill('S-7');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('link', { name: 'Open Van' })).toBeVisible();

  await button(page, 'More actions').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Van, unit, Empty')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, 'Van, unit, 1 box')).toBeVisible();
});
