import { twoAtFifteenADay } from '@/testing/lending';
import { expectFigure, fill, press } from '../support/lending';
import { test } from '../support/test';

test('check 7: 2 items at 15.00 a day for 3 days, extended for 5.00, total 95.00', async ({
  team,
  openDevice,
}) => {
  const session = await team.seed(twoAtFifteenADay);
  const { page } = await openDevice({ user: team.admin, path: `/session/${session.id}` });
  await expectFigure(page, 'Rental total', '90.00');
  await press(page, 'Extend');
  await fill(page, { 'Extension fee': '5.00' });
  await press(page, 'Extend session');
  await expectFigure(page, 'Rental total', '95.00');
});
