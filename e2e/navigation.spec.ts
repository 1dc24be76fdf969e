import { itemRow } from './support/items';
import { expect, expectAccessible, test } from './support/test';

test('at a desk the tabs stay beside every screen, and ask before they drop an edit', async ({
  team,
  openDevice,
}) => {
  const { page } = await openDevice({ user: team.admin, viewport: { width: 1280, height: 800 } });
  await page.getByRole('button', { name: 'Add item' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Brass lantern');
  await expect(page.getByRole('tab', { name: 'Items', selected: true })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Brass lantern');
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('heading', { name: 'More', exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Storage' }).click();
  await expect(page).toHaveURL('/storage');
});

test('an address that names nothing leads back to the items', async ({ team, openDevice }) => {
  const { page } = await openDevice({ user: team.admin, path: '/no/such/page' });
  await page.getByRole('button', { name: 'Go to Items' }).click();
  await expect(page.getByRole('button', { name: 'Add item' })).toBeVisible();
});

test('a tab that was drawn ahead takes no focus, and has caught up when it is shown', async ({
  team,
  openDevice,
}) => {
  await team.create('item', { title: 'Arch', quantity: 1 });
  const { page } = await openDevice({ user: team.admin });
  const onMoreTab = page.locator('[aria-label="Sign out"]');
  await expect(onMoreTab).toBeAttached();
  await expect(onMoreTab).toBeHidden();
  await onMoreTab.focus();
  await expect(onMoreTab).not.toBeFocused();
  await expect(page).toHaveURL('/items');

  await team.create('item', { title: 'Vase', quantity: 1 });
  await expect(itemRow(page, 'Vase')).toBeVisible();
  await page.getByRole('tab', { name: 'Check' }).click();
  await expect(page.getByRole('radiogroup', { name: 'Vase' })).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('/items');
});
