import { settingsOf } from '@/core/catalogue/organisation';
import { listLive } from '@/core/data/catalogue';
import { signInByCode } from './support/account';
import { button } from './support/items';
import { expect, expectAccessible, test } from './support/test';

const titles = async (team) => listLive(await team.read(), 'item').map(({ title }) => title);

async function addItem(page, title, code = '') {
  await button(page, 'Add item').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  if (code) await page.getByRole('textbox', { name: 'QR code' }).fill(code);
  await button(page, 'Save').click();
}

test('a wrong code is refused, and the right one leads to the link that was opened', async ({
  server,
  team,
  openDevice,
}) => {
  const item = await team.create('item', { title: 'Brass lantern', quantity: 6 });
  const { page } = await openDevice({ path: `/item/${item.id}` });
  await page.getByRole('textbox', { name: 'E-mail' }).fill('Admin@Example.com ');
  await expectAccessible(page);
  await button(page, 'Send code').click();
  const field = page.getByRole('textbox', { name: 'Code' });
  await field.waitFor();
  const code = await server.codeFor('admin@example.com');
  await field.fill(code === '000000' ? '111111' : '000000');
  await field.press('Enter');
  await expect(page.getByRole('alert')).toContainText('code');
  await field.fill(code);
  await field.press('Enter');
  await expect(page.getByRole('heading', { name: 'Brass lantern' }).first()).toBeVisible();
});

test('signing out with unsent work warns, and the work waits unseen for its author', async ({
  server,
  team,
  openDevice,
}) => {
  await team.addMember('crew@example.com');
  const device = await openDevice({ user: await team.addMember('driver@example.com') });
  const { page } = device;
  await expect(button(page, 'Synced')).toBeVisible();
  await device.setOffline(true);
  await addItem(page, 'Brass lantern');

  const signOut = async (question) => {
    await page.getByRole('tab', { name: 'More' }).click();
    await button(page, 'Sign out').click();
    await expect(page.getByText(question)).toBeVisible();
    await button(page.getByRole('dialog'), 'Sign out').click();
  };
  await signOut('Sign out with unsent work?');
  await expect(button(page, 'Send code')).toBeVisible();
  await device.setOffline(false);
  await signInByCode(page, server, 'crew@example.com');
  await expect(button(page, 'Synced')).toBeVisible();
  await page.getByRole('tab', { name: 'Items' }).click();
  await expect(button(page, 'Import receipt')).toBeVisible();
  expect(await titles(team)).toEqual([]);

  await signOut('Sign out?');
  await signInByCode(page, server, 'driver@example.com');
  await expect.poll(() => titles(team)).toEqual(['Brass lantern']);
});

test('an admin invites, promotes and removes someone, whose device then locks', async ({
  server,
  team,
  openDevice,
}) => {
  const crew = await openDevice();
  await signInByCode(crew.page, server, 'crew@example.com');
  await expect(button(crew.page, 'Create organisation')).toBeVisible();
  await expectAccessible(crew.page);

  const { page } = await openDevice({ user: team.admin, path: '/team' });
  const choose = async (email, action) => {
    await button(page, `More actions, ${email}`).click();
    await button(page, action).click();
  };
  const invite = async () => {
    await button(page, 'Invite someone').click();
    await page.getByRole('textbox', { name: 'E-mail' }).fill('crew@example.com');
    await button(page, 'Send invite').click();
    await button(crew.page, 'Accept invite, Willow Events').click();
    await expect(button(crew.page, 'Synced')).toBeVisible();
  };
  await choose('admin@example.com', 'Make member');
  await button(page, 'Make me a member').click();
  await expect(page.getByRole('alert')).toContainText('admin');
  await invite();
  await expectAccessible(page);

  await choose('crew@example.com', 'Make admin');
  await crew.page.getByRole('tab', { name: 'More' }).click();
  await expect(crew.page.getByRole('button', { name: /^Team/ })).toBeVisible();

  await crew.setOffline(true);
  await crew.page.getByRole('tab', { name: 'Items' }).click();
  await addItem(crew.page, 'Brass lantern');
  await choose('crew@example.com', 'Remove');
  await expect(page.getByText('Remove from the team?')).toBeVisible();
  await button(page, 'Remove').click();
  await expect(page.getByText('crew@example.com was removed')).toBeVisible();
  await crew.setOffline(false);
  await expect(crew.page.getByText('You were removed from this organisation')).toBeVisible();
  const download = crew.page.waitForEvent('download');
  await button(crew.page, 'Share as a file').click();
  expect((await (await (await download).createReadStream()).toArray()).join('')).toContain(
    'Brass lantern',
  );
  expect(await titles(team)).toEqual([]);

  await invite();
  expect(await titles(team)).toEqual(['Brass lantern']);
});

test('a sticker that two devices both used turns the indicator red until it is dealt with', async ({
  team,
  openDevice,
}) => {
  const device = await openDevice({ user: await team.addMember('crew@example.com') });
  const { page } = device;
  await expect(button(page, 'Synced')).toBeVisible();
  await device.setOffline(true);
  await addItem(page, 'Brass lantern', 'S-100');
  await button(page, 'Waiting to sync').click();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(button(page, 'Brass lantern, Item added')).toBeVisible();

  await team.create('item', { title: 'Cake stand', quantity: 1, qrCode: 'S-100' });
  await device.setOffline(false);
  await expect(button(page, 'Sync needs attention')).toBeVisible();
  await expect(page.getByText('S-100 to Cake stand')).toBeVisible();
  await expectAccessible(page);
  expect(await titles(team)).toEqual(['Cake stand', 'Brass lantern']);
  await button(page, 'Dismiss').click();
  await expect(button(page, 'Synced')).toBeVisible();
});

test('settings are checked beside their fields, and reach the team', async ({
  team,
  openDevice,
}) => {
  const { page } = await openDevice({ user: team.admin, path: '/more' });
  await page.getByRole('button', { name: /^Business settings/ }).click();
  await page.getByRole('textbox', { name: 'Currency' }).fill('euros');
  await page.getByRole('textbox', { name: 'Tax rate' }).fill('8,875 %');
  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByLabel('Search for a city').fill('lisbon');
  await page.getByRole('radio', { name: 'Europe/Lisbon' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText(/^Enter three letters/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Currency' }).fill('eur');
  await button(page, 'Save').click();

  await page.getByRole('button', { name: /^Warnings/ }).click();
  await page.getByRole('textbox', { name: 'Warn before expiry' }).fill('30');
  await page.getByRole('switch').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect
    .poll(async () => settingsOf(await team.read()))
    .toMatchObject({
      currency: 'EUR',
      taxRate: 8875,
      timeZone: 'Europe/Lisbon',
      expiryWarnDays: 30,
      lowStockWarn: false,
    });
});

test('a second tab waits for the first to close, and then has its work', async ({
  team,
  openDevice,
}) => {
  const device = await openDevice({ user: team.admin });
  await expect(button(device.page, 'Synced')).toBeVisible();
  await device.setOffline(true);
  const second = await device.page.context().newPage();
  await second.goto('/');
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await device.page.bringToFront();
  await addItem(device.page, 'Brass lantern');
  await expect(device.page.getByRole('button', { name: /^Brass lantern/ })).toBeVisible();
  await device.page.close();
  await expect(second.getByRole('button', { name: /^Brass lantern/ })).toBeVisible();
});

test('a user keeps two organisations apart on one device', async ({ team, openDevice }) => {
  await team.create('item', { title: 'Brass lantern', quantity: 6 });
  const { page } = await openDevice({
    user: await team.addMember('crew@example.com'),
    path: '/organisations',
  });
  await button(page, 'New organisation').click();
  await page.getByRole('textbox', { name: 'Organisation name' }).fill('Harbour Staging');
  await button(page, 'Create organisation').click();
  await expect(button(page, 'Willow Events, Member')).toBeVisible();
  await page.goto('/items');
  await expect(button(page, 'Import receipt')).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Harbour Staging/ }).click();
  await button(page, 'Willow Events, Member').click();
  await expect(button(page, 'Harbour Staging, Admin')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Items' }).click();
  await expect(page.getByRole('button', { name: /^Brass lantern/ })).toBeVisible();
});
