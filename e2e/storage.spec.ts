import type { Page } from '@playwright/test';
import { placeTrail } from '@/core/catalogue/places';
import { listLive, type Catalogue } from '@/core/data/catalogue';
import { ensurePlace } from '@/core/storage/paths';
import { deletePlace } from '@/core/storage/places';
import { button, expectItems, textbox } from './support/items';
import { expect, expectAccessible, test } from './support/test';

function paths(db: Catalogue): string[] {
  return listLive(db, 'location')
    .map(({ id }) =>
      placeTrail(db, { locationId: id })
        .map(({ name }) => name)
        .join('/'),
    )
    .sort();
}

async function choose(page: Page, place: string, action: string): Promise<void> {
  await button(page, `More actions, ${place}`).click();
  await button(page, action).click();
}

test('a tree built offline survives a restart and reaches the team', async ({
  team,
  openDevice,
}) => {
  const phone = await openDevice({ user: team.admin, path: '/storage' });
  const { page } = phone;
  await expect(button(page, 'Synced')).toBeVisible();
  await expectAccessible(page);
  await phone.setOffline(true);

  await button(page, 'Add Warehouse').click();
  await button(page, 'Add a place in Warehouse').click();
  await textbox(page, 'Name').fill('Bay 1');
  await button(page, 'Add and next').click();
  await expect(textbox(page, 'Name')).toHaveValue('Bay 2');
  await expectAccessible(page);
  await button(page, 'Add').click();
  await choose(page, 'Bay 2', 'Add a place inside');
  await page.getByRole('radio', { name: 'Floor zone' }).click();
  await textbox(page, 'Name').fill('  By the   door ');
  await page.keyboard.press('Enter');
  await expect(button(page, 'By the door, zone, Empty')).toBeVisible();
  await expect(button(page, 'Bay 2, bay, 1 zone')).toBeVisible();
  await expectAccessible(page);

  await phone.restart('/storage');
  await expect(button(phone.page, 'Warehouse, unit, 2 bays')).toBeVisible();
  await phone.setOffline(false);
  await expect
    .poll(async () => paths(await team.read()))
    .toEqual(['Warehouse', 'Warehouse/Bay 1', 'Warehouse/Bay 2', 'Warehouse/Bay 2/By the door']);
});

test('a blank or taken name is refused beside its field, and typing is not lost', async ({
  team,
  openDevice,
}) => {
  await team.seed((tx) => ['Van', 'Warehouse'].map((name) => ensurePlace(tx, { path: [name] })));
  const { page } = await openDevice({ user: team.admin, path: '/storage' });
  await choose(page, 'Van', 'Rename');
  for (const [name, error] of [
    ['  ', 'Fill this in'],
    ['x'.repeat(121), 'Use at most 120 characters'],
    ['WAREHOUSE', 'There is already a unit called “Warehouse” there.'],
  ] as const) {
    await textbox(page, 'Name').fill(name);
    await button(page, 'Save').click();
    await expect(textbox(page, 'Name')).toHaveAccessibleDescription(error);
  }
  await textbox(page, 'Name').fill('Big van');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Big van, unit, Empty')).toBeVisible();
});

test('a shelf moves with its stock to a bay that is added on the spot', async ({
  team,
  openDevice,
}) => {
  await team.seed((tx) => {
    ensurePlace(tx, { path: ['Lock-up'] });
    tx.create('item', {
      title: 'Vase',
      quantity: 9,
      ...ensurePlace(tx, { path: ['Warehouse', 'Bay 1', 'Shelf A'] }),
    });
  });
  const { page } = await openDevice({ user: team.admin, path: '/storage' });
  await page.getByRole('searchbox').fill('shelf');
  await choose(page, 'Shelf A', 'Move');
  await button(page, 'Back to All places').click();
  await expectAccessible(page);
  await button(page, /^Lock-up, unit/).click();
  await expect(button(page, 'Choose Lock-up')).toBeHidden();
  await button(page.getByRole('dialog'), 'Add a place').click();
  await textbox(page, 'Name').fill('Back wall');
  await button(page, 'Add').click();

  await expect(button(page, 'Shelf A, shelf, Lock-up › Back wall')).toBeVisible();
  await button(page, 'Clear search').click();
  await expect(button(page, 'Lock-up, unit, 1 bay · 1 item')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, 'Warehouse, unit, 1 bay · 1 item')).toBeVisible();
});

test('searching in a unit finds items at any depth, and none from elsewhere', async ({
  team,
  openDevice,
}) => {
  await team.seed((tx) => {
    const box = ensurePlace(tx, { path: ['Warehouse', 'Bay 1'], container: 'Linen box' });
    for (const letter of 'ABCDEFGHI')
      tx.create('item', { title: `Napkin ${letter}`, quantity: 1, ...box });
    tx.create('item', { title: 'Tablecloth', quantity: 1, ...box });
    tx.create('item', { title: 'Dust cloth', quantity: 1, ...ensurePlace(tx, { path: ['Van'] }) });
  });
  const { page } = await openDevice({ user: team.admin, path: '/storage' });
  await button(page, /^Warehouse, unit/).click();
  await expect(button(page, 'Bay 1, bay, 1 box · 10 items')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('searchbox', { name: 'Search in Warehouse' }).fill('cloth');
  await expectItems(page, ['Tablecloth']);
});

test('a shelf deleted while an offline phone puts a box on it comes back with the box', async ({
  team,
  openDevice,
}) => {
  const { locationId } = await team.seed((tx) =>
    ensurePlace(tx, { path: ['Warehouse', 'Bay 1', 'Shelf A'] }),
  );
  const phone = await openDevice({
    user: await team.addMember('crew@example.com'),
    path: `/location/${locationId}`,
  });
  const { page } = phone;
  await button(page, 'Add a place').click();
  await phone.setOffline(true);
  await team.run(deletePlace, { type: 'location', id: locationId! });
  await textbox(page, 'Name').fill('Crate');
  await button(page, 'Add').click();
  await phone.setOffline(false);

  await expect.poll(async () => paths(await team.read())).toContain('Warehouse/Bay 1/Shelf A');
  await expect(button(page, 'Synced')).toBeVisible();
  await expect(button(page, 'Crate, box, Empty')).toBeVisible();
});

test('a long tree draws only the rows in view, and keeps its place while it is covered', async ({
  team,
  openDevice,
}) => {
  await team.seed((tx) => {
    for (let bay = 1; bay <= 500; bay++) ensurePlace(tx, { path: ['Warehouse', `Bay ${bay}`] });
  });
  const { page } = await openDevice({ user: team.admin, path: '/storage' });
  await expect(button(page, 'Warehouse, unit, 500 bays')).toBeVisible();
  await button(page, 'Expand Warehouse').click();
  const bay = button(page, 'Bay 40, bay, Empty');
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(bay).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await bay.click();
  await button(page, 'Back').click();
  await expect(bay).toBeInViewport();
  expect(await page.getByLabel(', bay, ').count()).toBeLessThan(60);
});
