import type { Page } from '@playwright/test';
import { listLive } from '@/core/data/catalogue';
import type { Tx } from '@/core/data/transaction';
import { createItem, type NewItem } from '@/core/items/save';
import { ensurePlace } from '@/core/storage/paths';
import { lendOn } from '@/testing/items';
import { button, expectItems, itemRow, textbox } from './support/items';
import { test as base, expect, expectAccessible } from './support/test';

const ALL = ['Bench', 'Chair', 'Guéridon doré', 'Łódź banner', 'Tablecloth', 'USB-C hub'];

function stock(tx: Tx): void {
  const shelf = ensurePlace(tx, { path: ['Barn', 'Bay 1', 'Shelf A'] });
  const box = ensurePlace(tx, { path: ['Loft'], container: 'Crate' });
  const items: NewItem[] = [
    { title: 'Chair', quantity: 200, parLevel: 50, category: 'Seating', tags: ['Gold'], ...shelf },
    { title: 'Bench', quantity: 6, category: 'Seating', condition: 'damaged', ...box },
    { title: 'Guéridon doré', quantity: 2, category: 'Tables', tags: ['Gold'], ...shelf },
    { title: 'Łódź banner', quantity: 1, expiryDate: '2020-01-01' },
    { title: 'Tablecloth', quantity: 60, notes: 'Goes with the bench', ...box },
    { title: 'USB-C hub', quantity: 0, qrCode: 'S-4417' },
  ];
  for (const draft of items) {
    const item = createItem(tx, draft);
    if (item.ok && draft.title === 'Chair') lendOn(tx, item.value, { lend: 180 });
  }
}

const test = base.extend({
  page: async ({ team, openDevice }, provide) => {
    await team.seed(stock);
    const { page } = await openDevice({ user: team.admin, path: '/items' });
    await expectItems(page, ALL);
    await provide(page);
  },
});

const search = (page: Page, text: string): Promise<void> =>
  page.getByRole('searchbox', { name: 'Search items' }).fill(text);

async function tick(page: Page, opener: string, choice: string): Promise<void> {
  await button(page, opener).click();
  await page.getByRole('dialog').getByRole('checkbox', { name: choice }).click();
  await button(page.getByRole('dialog'), 'Done').click();
}

async function pickPlace(page: Page, name: string): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search places' }).fill(name);
  await button(page.getByRole('dialog'), new RegExp(`^${name},`)).click();
}

async function select(page: Page, ...titles: string[]): Promise<void> {
  await button(page, 'Select items').click();
  for (const title of titles) await itemRow(page, title).click();
}

test('searches as people type, with places before items', async ({ page }) => {
  await expect(itemRow(page, 'Chair')).toContainText('20 available · 180 out');
  await expectAccessible(page);
  for (const [text, titles] of Object.entries({
    GUERIDON: ['Guéridon doré'],
    lodz: ['Łódź banner'],
    usbc: ['USB-C hub'],
    cloth: ['Tablecloth'],
    's-4417': ['USB-C hub'],
    'gold seating': ['Chair'],
    table: ['Tablecloth', 'Guéridon doré'],
    zebra: [],
  })) {
    await search(page, text);
    await expectItems(page, titles);
  }
  await button(page, 'Show all items').click();
  await expectItems(page, ALL);

  await search(page, 'crate');
  await expectItems(page, ['Bench', 'Tablecloth']);
  await button(page, /^Crate,/).click();
  await expect(page).toHaveURL(/\/container\//);
});

test('filters by each chip, and by several at once', async ({ page }) => {
  const chips = {
    category: () => tick(page, 'Category', 'Seating'),
    tag: () => tick(page, 'Tag', 'Gold'),
    condition: () => tick(page, 'Condition', 'Damaged'),
    location: () =>
      button(page, 'Location')
        .click()
        .then(() => pickPlace(page, 'Barn')),
    out: () =>
      button(page, 'Out or in')
        .click()
        .then(() => button(page, 'Out on a session').click()),
    expiring: () => page.getByRole('checkbox', { name: 'Expiring' }).click(),
    belowPar: () => page.getByRole('checkbox', { name: 'Below par' }).click(),
  };
  for (const [chip, ...titles] of [
    ['category', 'Bench', 'Chair'],
    ['tag', 'Chair', 'Guéridon doré'],
    ['condition', 'Bench'],
    ['location', 'Chair', 'Guéridon doré'],
    ['out', 'Chair'],
    ['expiring', 'Łódź banner'],
    ['belowPar', 'Chair'],
  ] as const) {
    await chips[chip]();
    await expectItems(page, titles);
    await button(page, 'Clear filters').click();
  }

  for (const chip of ['category', 'tag', 'location', 'out', 'belowPar'] as const)
    await chips[chip]();
  await expectItems(page, ['Chair']);
  await expect(page.getByText('1 of 6 items')).toBeVisible();
  await chips.expiring();
  await expect(page.getByRole('heading', { name: 'No items match' })).toBeVisible();
});

test('sorts by quantity', async ({ page }) => {
  await button(page, /^Sort by/).click();
  await button(page, 'Highest quantity').click();
  await expectItems(page, [
    'Chair',
    'Tablecloth',
    'Bench',
    'Guéridon doré',
    'Łódź banner',
    'USB-C hub',
  ]);
});

test('tags, categorises, labels and moves a selection that spans two searches', async ({
  page,
}) => {
  await select(page, 'Bench');
  await search(page, 'hub');
  await expectItems(page, ['USB-C hub']);
  await button(page, 'Select all').click();
  await expect(page.getByText('2 selected')).toBeVisible();
  await expectAccessible(page);

  await tick(page, 'Tags: selected items', 'Gold');
  await button(page, 'Category: selected items').click();
  await page.getByRole('radio', { name: 'Tables' }).click();
  await search(page, 'gold tables');
  await expectItems(page, ['Bench', 'Guéridon doré', 'USB-C hub']);

  await button(page, 'Labels: selected items').click();
  await expect(page.getByRole('main')).toContainText('2 labels');
  await button(page, 'Back').click();

  await search(page, 'barn');
  await button(page, 'Move: selected items').click();
  await pickPlace(page, 'Shelf A');
  await expectItems(page, ['Bench', 'Chair', 'Guéridon doré', 'USB-C hub']);
  await button(page, 'Undo').click();
  await expectItems(page, ['Chair', 'Guéridon doré']);
});

test('deletes with undo, and keeps what is on an open session', async ({ page, team }) => {
  await select(page, 'Bench', 'Chair', 'Tablecloth');
  await button(page, 'Delete: selected items').click();
  await expect(page.getByText('2 items deleted. 1 kept: on an open session.')).toBeVisible();
  await expectItems(page, ['Chair', 'Guéridon doré', 'Łódź banner', 'USB-C hub']);
  await button(page, 'Undo').click();
  await expectItems(page, ALL);

  const deleteFromDetail = async (title: string): Promise<void> => {
    await itemRow(page, title).click();
    await button(page, 'More actions').click();
    await button(page, 'Delete item').click();
  };
  await deleteFromDetail('Chair');
  await expect(page.getByText('“Chair” is on an open session with Harbour gala')).toBeVisible();
  await button(page, 'OK').click();
  await button(page, 'Back').click();

  await deleteFromDetail('Bench');
  await expectItems(page, ALL.slice(1));
  await expect.poll(async () => listLive(await team.read(), 'item').length).toBe(5);
  await button(page, 'More actions').click();
  await button(page, 'Deleted items').click();
  await button(page, 'Restore Bench').click();
  await button(page, 'Back').click();
  await expectItems(page, ALL);
});

test('shelves the items that have no place yet', async ({ page }) => {
  await page.goto('/unplaced');
  await expectItems(page, ['Łódź banner', 'USB-C hub']);
  await button(page, 'Move items').click();
  await button(page, 'Select all').click();
  await button(page, 'Move: selected items').click();
  await pickPlace(page, 'Crate');
  await expect(page.getByRole('heading', { name: 'Everything has a place' })).toBeVisible();
});

test('adds, renames and merges categories', async ({ page }) => {
  const name = async (text: string): Promise<void> => {
    await textbox(page, 'Name').fill(text);
    await button(page, 'Save').click();
  };
  const rename = async (from: string, to: string): Promise<void> => {
    await button(page, `More actions, ${from}`).click();
    await button(page, 'Rename').click();
    await name(to);
  };
  await page.goto('/categories');
  await button(page, 'Add category').click();
  await name(' seating ');
  await expect(textbox(page, 'Name')).toHaveAccessibleDescription(/already a category/);
  await name('Linens');
  await expect(button(page, 'Linens, No items')).toBeVisible();
  await expectAccessible(page);

  await rename('Seating', 'Furniture');
  await rename('Tables', 'furniture');
  await button(page, 'Merge').click();
  await expect(button(page, /^Tables/)).toBeHidden();
  await button(page, 'Furniture, 3 items').click();
  await expectItems(page, ['Bench', 'Chair', 'Guéridon doré']);
});

test('undoing the deletion of a tag puts it back on its items', async ({ page }) => {
  await page.goto('/tags');
  await button(page, 'More actions, Gold').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'No tags yet' })).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Gold, 2 items').click();
  await expectItems(page, ['Chair', 'Guéridon doré']);
});

base(
  'draws only the rows in view of 10,000, and starts each search at the top',
  async ({ team, openDevice }) => {
    await team.seed((tx) => {
      for (let at = 1; at <= 10_000; at++) tx.create('item', { title: `Lamp ${at}`, quantity: 1 });
    });
    const { page } = await openDevice({ user: team.admin, path: '/items' });
    await expect(page.getByText('10,000 items')).toBeVisible();
    await itemRow(page, 'Lamp 1').hover();
    await page.mouse.wheel(0, 500_000);
    await expect(itemRow(page, 'Lamp 1')).toBeHidden();
    expect(await button(page, /, quantity /).count()).toBeLessThan(40);

    await search(page, 'lamp 77');
    await expect(itemRow(page, 'Lamp 77')).toBeInViewport();
  },
);
