import { listLive } from '@/core/data/catalogue';
import { addDays, calendarDate } from '@/core/dates';
import { lend } from '@/core/lending/lend';
import { startSession } from '@/core/lending/lifecycle';
import { ensurePlace } from '@/core/storage/paths';
import { button, expectItems, itemRow, textbox } from './support/items';
import { expect, expectAccessible, test } from './support/test';

test("conditions set offline, one place at a time, reach each item's history", async ({
  team,
  openDevice,
}) => {
  const van = await team.seed((tx) => ensurePlace(tx, { path: ['Van'] }));
  const lamp = await team.create('item', { title: 'Lamp', quantity: 2, ...van });
  await team.create('item', { title: 'Rug', quantity: 1, ...van });
  await team.create('item', { title: 'Vase', quantity: 1 });
  const phone = await openDevice({
    user: await team.addMember('crew@example.com'),
    path: '/check',
  });
  const { page } = phone;
  const cards = page.getByRole('radiogroup');
  await expect(cards).toHaveCount(3);
  await expect(button(page, 'Warning settings')).toBeHidden();
  await phone.setOffline(true);

  await button(page, 'All places').click();
  await button(page, /^Van, unit/).click();
  await expect(cards).toHaveCount(2);
  const damaged = page
    .getByRole('radiogroup', { name: 'Condition of Lamp' })
    .getByRole('radio', { name: 'Damaged' });
  await damaged.click();
  await page.getByRole('checkbox', { name: 'Not OK' }).click();
  await expect(cards).toHaveCount(1);
  await expect(damaged).toBeChecked();
  await expectAccessible(page);

  await phone.setOffline(false);
  await expect
    .poll(async () => listLive(await team.read(), 'conditionEvent'))
    .toMatchObject([{ itemId: lamp.id, from: 'ok', to: 'damaged' }]);
});

test('Expiry lists what has expired or soon will, the earliest first', async ({
  team,
  openDevice,
}) => {
  const today = calendarDate(Date.now(), 'America/New_York');
  for (const [title, days] of Object.entries({ Batteries: 14, Confetti: 30, Plasters: -1 })) {
    await team.create('item', { title, quantity: 1, expiryDate: addDays(today, days) });
  }
  const { page } = await openDevice({ user: team.admin, path: '/check' });
  await page.getByRole('tab', { name: 'Expiry, 2' }).click();
  await expectItems(page, ['Plasters', 'Batteries']);
  await expect(itemRow(page, 'Plasters')).toContainText('Expired on');
  await expectAccessible(page);
});

test('Restock tells stock that is out from stock to buy, and takes a new count', async ({
  team,
  openDevice,
}) => {
  const chair = await team.create('item', { title: 'Chair', quantity: 200, parLevel: 190 });
  const startAt = Date.now();
  const session = await team.run(startSession, {
    borrowerName: 'Jon',
    startAt,
    dueAt: startAt + 3_600_000,
    isRental: false,
  });
  await team.run(lend, { sessionId: session.id, itemId: chair.id, qty: 40 });
  const { page } = await openDevice({ user: team.admin, path: '/check' });
  await page.getByRole('tab', { name: 'Restock, 1' }).click();
  const row = button(page, /^Chair/);
  await expect(row).toHaveAccessibleName(/Short by 30, .* Only short because 40 are out/);

  await row.click();
  await expect(textbox(page, 'Quantity')).toHaveAccessibleDescription(/including 40 out/);
  await textbox(page, 'Quantity').fill('lots');
  await button(page, 'Save').click();
  await expect(textbox(page, 'Quantity')).toHaveAccessibleDescription('Enter a number');
  await textbox(page, 'Quantity').fill('185');
  await button(page, 'Save').click();
  await expect(row).toHaveAccessibleName(/Short by 45, .* 40 out, 5 to buy/);
});
