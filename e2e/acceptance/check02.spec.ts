import { listLive } from '@/core/data/catalogue';
import { ensurePlace } from '@/core/storage/paths';
import { button } from '../support/items';
import { expect, expectAccessible, test } from '../support/test';

test('check 2: deleting a unit that contains a bay is refused with a message', async ({
  team,
  openDevice,
}) => {
  await team.seed((tx) => ensurePlace(tx, { path: ['Warehouse', 'Bay 1'] }));
  const { page } = await openDevice({ user: team.admin, path: '/storage' });
  await button(page, 'More actions, Warehouse').click();
  await button(page, 'Delete').click();

  await expect(page.getByText('Warehouse cannot be deleted')).toBeVisible();
  await expect(page.getByText('It still holds 1 bay.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'OK').click();
  await expect(button(page, 'Warehouse, unit, 1 bay')).toBeVisible();
  expect(listLive(await team.read(), 'location')).toHaveLength(2);
});
