import { appLinkFor } from '@/core/catalogue/appLink';
import { findByCode } from '@/core/catalogue/codes';
import { button } from './support/items';
import { expect, expectAccessible, test } from './support/test';

test('labels and common barcodes open what they name, with no network', async ({
  team,
  openDevice,
}) => {
  const barcodes = [
    ['Code128', 'asset/0042'],
    ['Code39', 'CASE-7'],
    ['EAN13', '4006381333931'],
    ['UPCA', '012345678905'],
    ['DataMatrix', 'SN 88213'],
  ] as const;
  const { unit, box, items } = await team.seed((tx) => ({
    unit: tx.create('location', { name: 'Barn', kind: 'unit', qrCode: 'Küche 1' }),
    box: tx.create('container', { name: 'Linen box', qrCode: 'B/1' }),
    items: barcodes.map(([title, qrCode]) => tx.create('item', { title, quantity: 1, qrCode })),
  }));
  const phone = await openDevice({ user: team.admin });
  const { page } = phone;
  await expect(button(page, 'Synced')).toBeVisible();
  await phone.setOffline(true);

  async function expectToOpen(path: string, ...label: Parameters<typeof phone.showCode>) {
    await phone.showCode(...label);
    await button(page, 'Scan').click();
    await expect(page).toHaveURL(path);
  }
  await expectToOpen(`/location/${unit.id}`, 'Küche 1');
  await expectToOpen(`/container/${box.id}`, appLinkFor('B/1'));
  for (const [index, [format, code]] of barcodes.entries()) {
    await expectToOpen(`/item/${items[index]?.id}`, code, format);
  }
});

test('the camera is explained before it is asked for, and released on leaving', async ({
  team,
  openDevice,
}) => {
  const { page } = await openDevice({ user: team.admin, path: '/scan', camera: 'ask' });
  await expect(page.getByText('needs the camera to read QR codes')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
  await page.context().grantPermissions(['camera']);
  await button(page, 'Allow camera').click();
  const stream = await page.waitForFunction(
    () => document.querySelector('video')?.srcObject as MediaStream,
  );
  await button(page, 'Turn torch on').click();
  await expect(button(page, 'Turn torch off')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
});

test('a near match is offered and never opened unasked', async ({ team, openDevice }) => {
  const chair = await team.create('item', { title: 'Chair', quantity: 1, qrCode: '4417' });
  const { page, showCode } = await openDevice({ user: team.admin, path: '/scan' });
  await showCode('00004417');
  await expect(page.getByText('Did you mean')).toBeVisible();
  await expect(page).toHaveURL('/scan');
  await expectAccessible(page);
  await button(page, 'Chair, Item · 4417').click();
  await expect(page).toHaveURL(`/item/${chair.id}`);
});

test('an unknown code is assigned, and replaces a printed one only after a question', async ({
  team,
  openDevice,
}) => {
  const chair = await team.create('item', { title: 'Chair', quantity: 1, qrCode: 'OLD-1' });
  const { page, showCode } = await openDevice({ user: team.admin, path: '/scan' });
  await showCode('NEW-1');
  for (const answer of ['Cancel', 'Replace']) {
    expect(findByCode(await team.read(), 'OLD-1')?.id).toBe(chair.id);
    await button(page, 'Assign to an item').click();
    await button(page, /^Chair/).click();
    await expect(page.getByText('Labels already printed with OLD-1')).toBeVisible();
    await button(page, answer).click();
  }
  await expect(page.getByText('Code assigned to Chair')).toBeVisible();
  await expect.poll(async () => findByCode(await team.read(), 'NEW-1')?.id).toBe(chair.id);
  await expect(page).toHaveURL('/scan');
});

test('an app link opens its record, and an unknown code starts a new item', async ({
  team,
  openDevice,
}) => {
  const chair = await team.create('item', { title: 'Chair', quantity: 1, qrCode: 'A/1' });
  const { page } = await openDevice({ user: team.admin, path: '/scan?code=FRESH-1' });
  await expect(page.getByText('FRESH-1')).toBeVisible();
  await button(page, 'Close').click();
  const sticker = 'https://tags.example/a%20b?c=1&d=2+3#e';
  await page.getByLabel('Type a code').fill(sticker);
  await page.keyboard.press('Enter');
  await button(page, 'New item with this code').click();
  await expect(page.getByLabel('QR code')).toHaveValue(sticker);
  await page.getByLabel('Title').fill('Lantern');
  await button(page, 'Save').click();
  await expect(button(page, 'Synced')).toBeVisible();

  await page.goto('/scan?code=A%2F1');
  await expect(page).toHaveURL(`/item/${chair.id}`);
});

test('a sticker that is in use is refused, naming its holder', async ({ team, openDevice }) => {
  await team.create('container', { name: 'Linen box', qrCode: 'S-100' });
  const { page, showCode } = await openDevice({ user: team.admin, path: '/item/new' });
  await expect(button(page, 'Synced')).toBeVisible();
  await button(page, 'Scan a sticker').click();
  await showCode('S-100');
  await expect(page.getByText('already on the container “Linen box”')).toBeVisible();
  await showCode('S-101');
  await expect(page.getByLabel('QR code')).toHaveValue('S-101');
});

test('a hardware scanner is heard without a field, and presses no button', async ({
  team,
  openDevice,
}) => {
  const chair = await team.create('item', { title: 'Chair', quantity: 1, qrCode: 'SN 100' });
  const { page } = await openDevice({ user: team.admin, path: '/scan', camera: 'denied' });
  await expect(button(page, 'Synced')).toBeVisible();
  await button(page, 'Put away').focus();
  await page.keyboard.type('SN 100\n');
  await expect(page).toHaveURL(`/item/${chair.id}`);
});
