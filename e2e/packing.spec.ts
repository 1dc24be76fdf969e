import type { Locator, Page } from '@playwright/test';
import { addPackingRows } from '@/core/packing/rows';
import type { Team } from '@/testing/team';
import { button, textbox } from './support/items';
import { typeCode } from './support/lending';
import { expect, expectAccessible, test } from './support/test';

const line = (page: Page, title: string): Locator =>
  page.getByRole('checkbox', { name: `${title}, ` });
const progress = (page: Page): Locator => page.getByRole('progressbar', { name: /packed$/ });

/** Each item's code is its title. */
function ceremonyList(team: Team): Promise<string> {
  return team.seed((tx) => {
    const { id: listId } = tx.create('packingList', { name: 'Ceremony' });
    const items = ['Chair', 'Lamp', 'Rug'].map((title) => ({
      itemId: tx.create('item', { title, quantity: 10, qrCode: title }).id,
    }));
    addPackingRows(tx, { listId, items });
    return `/packing/${listId}`;
  });
}

test('a list is built offline by category, by tag and by hand', async ({ team, openDevice }) => {
  await team.seed((tx) => {
    const categoryId = tx.create('category', { name: 'Furniture' }).id;
    const tagIds = [tx.create('tag', { name: 'Outdoor' }).id];
    tx.create('item', { title: 'Chair', quantity: 200, categoryId, tagIds });
    tx.create('item', { title: 'Heater', quantity: 4, tagIds });
    tx.create('item', { title: 'Vase', quantity: 12 });
  });
  const phone = await openDevice({ user: team.admin, path: '/packing' });
  const { page } = phone;
  await expect(button(page, 'Synced')).toBeVisible();
  await phone.setOffline(true);

  await button(page, 'New packing list').click();
  await textbox(page, 'Event, venue or couple').fill('Amara and Jon');
  await button(page, 'Create list').click();
  await expect(textbox(page, 'Name')).toHaveAccessibleDescription('Fill this in');
  await textbox(page, 'Name').fill('Garden');
  await button(page, 'Create list').click();

  await button(page, 'Add by category or tag').click();
  await page.getByRole('checkbox', { name: 'Furniture' }).click();
  await page.getByRole('checkbox', { name: 'Outdoor' }).click();
  await page.getByRole('radio', { name: 'All we own' }).click();
  await expectAccessible(page);
  await button(page, 'Add 2 items').click();
  await expect(line(page, 'Chair')).toHaveAccessibleName('Chair, 200 needed');

  await button(page, 'Add items').click();
  await button(page, 'Choose items').click();
  await line(page, 'Vase').click();
  await button(page, 'Add 1 item').click();
  await button(page, 'Change quantity of Vase').click();
  await textbox(page, 'Quantity needed').fill('15');
  await button(page, 'Save').click();
  await expect(line(page, 'Vase')).toHaveAccessibleName('Vase, 15 needed, Only 12 available');
  await button(page, 'Change quantity of Heater').click();
  await button(page, 'Remove from list').click();
  await line(page, 'Chair').click();
  await expect(progress(page)).toHaveAttribute('aria-valuenow', '50');
  await expectAccessible(page);

  await phone.restart('/packing');
  await expect(button(phone.page, 'Garden, Amara and Jon, 1/2 packed')).toBeVisible();
  await expectAccessible(phone.page);
});

test('two crews ticking offline both count', async ({ team, openDevice }) => {
  const path = await ceremonyList(team);
  const ours = await openDevice({ user: team.admin, path });
  const theirs = await openDevice({ user: await team.addMember('crew@example.com'), path });
  for (const [phone, title] of [
    [ours, 'Chair'],
    [theirs, 'Rug'],
  ] as const) {
    await expect(progress(phone.page)).toHaveAccessibleName('0/3 packed');
    await phone.setOffline(true);
    await line(phone.page, title).click();
    await line(phone.page, 'Lamp').click();
    await expect(progress(phone.page)).toHaveAccessibleName('2/3 packed');
  }
  for (const phone of [ours, theirs]) await phone.setOffline(false);
  for (const { page } of [ours, theirs])
    await expect(progress(page)).toHaveAccessibleName('3/3 packed');
});

test('scanning ticks an item once, adds what a box holds, and can be undone', async ({
  team,
  openDevice,
}) => {
  const box = await team.create('container', { name: 'Linen box', qrCode: 'BOX-1' });
  await team.create('item', { title: 'Napkin', quantity: 80, containerId: box.id });
  const phone = await openDevice({ user: team.admin, path: await ceremonyList(team) });
  const { page } = phone;
  async function expectTyped(code: string, answer: string): Promise<void> {
    await textbox(page, 'Type a code').fill(code);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('alert')).toContainText(answer);
  }
  await expect(progress(page)).toHaveAccessibleName('0/3 packed');
  await phone.setOffline(true);
  await button(page, 'Scan').click();

  await phone.showCode('Lamp');
  await expect(progress(page)).toHaveAccessibleName('1/3 packed');
  await phone.showCode(null);
  await expectTyped('Lamp', 'Lamp is already packed');
  await expectTyped('nonsense', 'Nothing has the code nonsense');
  await expectTyped('BOX-1', '1 item was not on the list and has been added');
  await expect(progress(page)).toHaveAccessibleName('2/4 packed');
  await expectAccessible(page);

  await button(page, 'Undo Linen box').click();
  await button(page, 'Back').click();
  await expect(line(page, 'Lamp')).toBeChecked();
  await expect(progress(page)).toHaveAccessibleName('1/3 packed');
});

test('a near code is packed only once it is chosen', async ({ team, openDevice }) => {
  await team.create('item', { title: 'Vase', quantity: 1, qrCode: '4417' });
  const { page } = await openDevice({ user: team.admin, path: `${await ceremonyList(team)}/scan` });
  await typeCode(page, '00004417');
  await button(page, 'Vase, Item · 4417').click();
  await expect(page.getByText(/^Packed Vase/)).toBeVisible();
  await expect(progress(page)).toHaveAccessibleName('1/4 packed');
});

test('a deleted list comes back with its ticks', async ({ team, openDevice }) => {
  const { page } = await openDevice({ user: team.admin, path: await ceremonyList(team) });
  await line(page, 'Rug').click();
  await button(page, 'More actions').click();
  await button(page, 'Delete list').click();
  await expect(page.getByText('No packing lists yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, 'Ceremony, 1/3 packed')).toBeVisible();
});
