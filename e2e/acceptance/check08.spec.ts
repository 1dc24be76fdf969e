import { button } from '../support/items';
import { expect, expectAccessible, test } from '../support/test';

test('check 8: Restock lists an item with par level 5 and quantity 3 as short by 2', async ({
  team,
  openDevice,
}) => {
  await team.create('item', { title: 'Candle', quantity: 3, parLevel: 5 });
  await team.create('item', { title: 'Vase', quantity: 5, parLevel: 5 });
  const { page } = await openDevice({ user: team.admin, path: '/check' });
  await page.getByRole('tab', { name: 'Restock, 1' }).click();

  await expect(button(page, /^Candle/).getByText('Short by 2', { exact: true })).toBeVisible();
  await expect(page.getByText('Vase')).toBeHidden();
  await expectAccessible(page);
});
