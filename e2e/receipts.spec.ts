import type { Locator, Page } from '@playwright/test';
import { listLive } from '@/core/data/catalogue';
import { sortByText } from '@/core/text/fold';
import { photographed, tillRoll } from '@/testing/printedPhotos';
import { giveFile } from './support/files';
import { button, itemRow } from './support/items';
import { expect, expectAccessible, test } from './support/test';

const RECEIPT = `        Hartley & Finch
Pillar Candle Ivory
  6 x 3.50               21.00
Fairy Lights 200 LED     12.99
Carrier Bag               0.20
TOTAL                    34.19
Cash                     40.00`;

const cell = (page: Page, line: number, name: string): Locator =>
  page.getByRole('group', { name: `Line ${line}` }).getByRole('textbox', { name });

test('a receipt taken offline survives a restart, comes back for review and adds its items', async ({
  team,
  openDevice,
}) => {
  const lighting = await team.create('category', { name: 'Lighting' });
  const phone = await openDevice({ user: team.admin, path: '/items' });
  await button(phone.page, 'Import receipt').click();
  await expectAccessible(phone.page);
  await phone.setOffline(true);
  const photo = await photographed(await tillRoll(RECEIPT), { turn: 95 });
  await giveFile(phone.page, 'Choose photo', 'receipt.jpg', photo);
  await expect(phone.page.getByRole('heading', { name: 'Will process when online' })).toBeVisible();
  await expectAccessible(phone.page);

  await phone.restart('/receipt');
  const { page } = phone;
  await expect(button(page, /^Will process when online/)).toBeVisible();
  await phone.setOffline(false);
  await button(page, /^Ready to review/).click();
  await expect(cell(page, 1, 'Quantity')).toHaveValue('6');
  await expect(page.getByText('34.19 USD')).toBeVisible();
  await expectAccessible(page);

  await cell(page, 1, 'Title').fill('Church candle');
  await button(page, 'Remove line 3').click();
  await button(page, 'Add all').click();
  await expect(page.getByText('1 × Fairy Lights 200 LED')).toBeVisible();
  expect(listLive(await team.read(), 'item')).toEqual([]);
  await button(page, 'Yes, add all').click();

  await expect(itemRow(page, 'Church candle')).toBeVisible();
  await expect
    .poll(async () => sortByText(listLive(await team.read(), 'item'), ({ title }) => title))
    .toMatchObject([
      { title: 'Church candle', quantity: 6, unitCost: 350, rentalPrice: null },
      { title: 'Fairy Lights 200 LED', quantity: 1, unitCost: 1299, categoryId: lighting.id },
    ]);
  await page.goto('/receipt');
  await expect(page.getByText('Add many items at once')).toBeVisible();
});

test('a photo that cannot be read is filled in by hand', async ({ team, openDevice }) => {
  const { page } = await openDevice({ user: team.admin, path: '/more' });
  await button(page, /^Import receipt/).click();
  await button(page, 'Photograph receipt').click();
  await button(page, 'Take the picture').click();
  await expect(page.getByText('No suggestions — fill in manually')).toBeVisible();

  await cell(page, 1, 'Price each').fill('cheap');
  await button(page, 'Add all').click();
  await expect(cell(page, 1, 'Title')).toBeFocused();
  await expect(page.getByText('Enter a number')).toBeVisible();
  await expectAccessible(page);
  await cell(page, 1, 'Title').pressSequentially('Gaffer tape');
  await cell(page, 1, 'Price each').fill('4,85');
  await button(page, 'Add all').click();

  await expect(itemRow(page, 'Gaffer tape')).toBeVisible();
  await expect
    .poll(async () => listLive(await team.read(), 'item'))
    .toMatchObject([{ title: 'Gaffer tape', unitCost: 485, aiSuggested: false }]);
});

test('a waiting receipt can be typed in offline, or discarded', async ({ team, openDevice }) => {
  const { page, setOffline } = await openDevice({ user: team.admin, path: '/receipt' });
  await expect(button(page, 'Synced')).toBeVisible();
  await setOffline(true);
  await giveFile(page, 'Choose photo', 'receipt.jpg', await photographed(await tillRoll(RECEIPT)));
  await button(page, 'Fill in manually').click();
  await cell(page, 1, 'Title').fill('Typed by hand');

  const answered = page.waitForResponse('**/ai/receipt');
  await setOffline(false);
  await (await answered).finished();
  await expect(cell(page, 1, 'Title')).toHaveValue('Typed by hand');

  await button(page, /^More actions/).click();
  await button(page, 'Discard receipt').click();
  await button(page, 'Discard').click();
  await expect(page.getByText('Add many items at once')).toBeVisible();
});
