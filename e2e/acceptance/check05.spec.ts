import { eightOfTenOut } from '@/testing/lending';
import { expectShown, fill, press } from '../support/lending';
import { test } from '../support/test';

test('check 5: with 8 of 10 out, lending 3 shows "Only 2 available"', async ({
  team,
  openDevice,
}) => {
  const session = await team.seed(eightOfTenOut);
  const { page } = await openDevice({ user: team.admin, path: `/session/${session.id}` });
  await press(page, 'Add item', /^Lantern, quantity/);
  await fill(page, { Quantity: '3' });
  await press(page, 'Lend');
  await expectShown(page, 'Only 2 available');
});
