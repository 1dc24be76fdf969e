import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { listLive } from '@/core/data/catalogue';
import { button } from './support/items';
import { chooseSpreadsheet } from './support/files';
import { expect, expectAccessible, test } from './support/test';

const STOCK = [
  'Willow Events stock',
  '',
  'Item;Qty;Range;Location;Price;Best before;Supplier',
  'Café chair 40;200;Seating;Barn / Bay 1 / Floor A;4,50 \x80;;Acme',
  'Pillar candle;1.200;Light;Barn / Bay 2;0,80 \x80;03/04/2028;',
  'Round table;a few;Tables;Barn;12;;',
  'Total;1.400;;;;;',
].join('\r\n');

async function download(page: Page, name: string) {
  const started = page.waitForEvent('download');
  await button(page, name).click();
  const file = await started;
  return { name: file.suggestedFilename(), content: await readFile(await file.path()) };
}

test('a file imported offline outlives a restart and reaches a second device', async ({
  team,
  openDevice,
}) => {
  const office = await openDevice({ user: team.admin, path: '/import' });
  const { page } = office;
  await expect(button(page, 'Synced')).toBeVisible();
  await office.setOffline(true);

  await chooseSpreadsheet(page, 'quote.pdf', '%PDF-1.7');
  await expect(page.getByText('This is not a spreadsheet.')).toBeVisible();
  await chooseSpreadsheet(page, 'stock.csv', Buffer.from(STOCK, 'latin1'));
  await expect(button(page, 'Answer 2 questions first')).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Rent per day' }).click();
  await page.getByRole('radio', { name: 'Day first' }).click();

  await button(page, /^Columns/).click();
  await button(page, 'Range: Kept in notes').click();
  await page.getByRole('radio', { name: 'Category' }).click();
  await expect(button(page, 'Range: Category')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();

  await expect(page.getByText('Row 6: Round table')).toBeVisible();
  await expect(page.getByText('Quantity “a few” is not a number.')).toBeVisible();
  await page.getByRole('tab', { name: 'New, 2' }).click();
  await expect(page.getByText('0.80 per day · expires 3 Apr 2028')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import 2 items').click();
  await expect(page.getByText('2 items added and 0 updated')).toBeVisible();
  await expectAccessible(page);

  await office.restart('/items');
  await expect(button(office.page, /^Café chair 40, quantity 200/)).toBeVisible();
  expect(listLive(await team.read(), 'item')).toEqual([]);
  await office.setOffline(false);
  await expect(button(office.page, 'Synced')).toBeVisible();

  const van = await openDevice({ user: await team.addMember('van@example.com'), path: '/items' });
  await button(van.page, /^Café chair 40, quantity 200/).click();
  await expect(van.page.getByText('Supplier: Acme')).toBeVisible();
});

test('an import can be undone after a look at the items', async ({ team, openDevice }) => {
  await team.create('item', { title: 'Chair', quantity: 10 });
  const { page } = await openDevice({ user: team.admin, path: '/more' });
  await button(page, 'Import spreadsheet').click();
  await chooseSpreadsheet(page, 'count.tsv', 'Item\tQty\tBox\nChair\t12\t\nVase\t4\tCrate 1');
  await expect(page.getByText('Quantity: 10 → 12')).toBeVisible();
  await button(page, 'Import 2 items').dblclick();
  await button(page, 'View items').click();
  await expect(button(page, /^Vase, quantity 4/)).toHaveCount(1);

  await page.getByRole('tab', { name: /^More/ }).click();
  await button(page, 'Import spreadsheet').click();
  await button(page, 'Undo import').click();
  await button(page, 'Undo').click();
  await expect(page.getByText('Import undone')).toBeVisible();
  await expect(button(page, 'Synced')).toBeVisible();
  const db = await team.read();
  expect(listLive(db, 'item')).toMatchObject([{ title: 'Chair', quantity: 10 }]);
  expect(listLive(db, 'container')).toEqual([]);
});

test('the three exports work offline, and the items come back unchanged', async ({
  team,
  openDevice,
}) => {
  await team.seed((tx) => {
    const itemId = tx.create('item', { title: '=SUM(A1)', quantity: 10, qrCode: '007' }).id;
    const session = { borrowerName: 'Ada', startAt: 0, dueAt: 1, isRental: true };
    const links = { itemId, sessionId: tx.create('borrowSession', session).id };
    const lineId = tx.create('borrowLine', { ...links, unitPrice: 450, rentalUnit: 'day' }).id;
    tx.create('movement', { ...links, lineId, at: 0, kind: 'lend', qty: 8 });
  });
  const office = await openDevice({ user: team.admin, path: '/export' });
  const { page } = office;
  await expect(button(page, 'Export 1 row')).toBeEnabled();
  await office.setOffline(true);
  await expectAccessible(page);

  const items = await download(page, 'Export 1 row');
  expect(items.name).toMatch(/^Items.\d{4}-\d\d-\d\d\.xlsx$/);
  await page.getByRole('radio', { name: 'CSV' }).click();
  await page.getByRole('radio', { name: /^Sessions/ }).click();
  expect(`${(await download(page, 'Export 1 row')).content}`).toMatch(/\nAda,,overdue,.*,36\.00,/);
  await page.getByRole('radio', { name: /^Still out/ }).click();
  expect(`${(await download(page, 'Export 1 row')).content}`).toContain("\n'=SUM(A1),8,Ada,");

  await page.goto('/import');
  await chooseSpreadsheet(page, items.name, items.content);
  await expect(page.getByRole('tab', { name: 'Unchanged, 1' })).toBeVisible();
  await expect(button(page, 'Nothing to import')).toBeDisabled();
});
