import type { Page } from '@playwright/test';
import { addSession, addWeddingStock } from '@/testing/lending';
import type { Device } from './support/device';
import { button } from './support/items';
import { expectFigure, expectShown, fill, press } from './support/lending';
import { expect, expectAccessible, test } from './support/test';

async function eachOffline(devices: Device[], work: (page: Page) => Promise<void>) {
  for (const device of devices) {
    await expect(button(device.page, 'Scan to lend')).toBeVisible();
    await device.setOffline(true);
  }
  for (const { page } of devices) await work(page);
  for (const device of devices) await device.setOffline(false);
}

test('two offline crews lend the same stock, and one tap puts it right', async ({
  team,
  openDevice,
}) => {
  const [gala, fair] = await team.seed((tx) => {
    tx.create('item', { title: 'Uplight', quantity: 20 });
    return [addSession(tx), addSession(tx, { borrowerName: 'Book fair' })] as const;
  });
  const ana = await openDevice({ user: team.admin, path: `/session/${gala.id}` });
  const ben = await openDevice({
    user: await team.addMember('ben@example.com'),
    path: `/session/${fair.id}`,
  });
  await eachOffline([ana, ben], async (page) => {
    await press(page, 'Add item', /^Uplight, quantity/);
    await fill(page, { Quantity: '15' });
    await press(page, 'Lend');
  });

  for (const { page } of [ana, ben]) {
    await press(page, /^Needs attention/);
    await expectShown(page, 'Uplight is over-lent by 10');
  }
  await press(ana.page, 'Take 10 off the latest lend');
  await expectShown(ben.page, 'Nothing needs attention');
  await press(ben.page, 'Back');
  await expect(button(ben.page, /^Uplight · 5 out/)).toBeVisible();
});

test('a return and an extension recorded twice block closing until they are settled', async ({
  team,
  openDevice,
}) => {
  const session = await team.seed((tx) =>
    addSession(tx, { isRental: true, lent: [[addWeddingStock(tx).chair, 180]] }),
  );
  const path = `/session/${session.id}`;
  const ana = await openDevice({ user: team.admin, path });
  const ben = await openDevice({ user: await team.addMember('ben@example.com'), path });
  await eachOffline([ana, ben], async (page) => {
    await press(page, /^Chair · 180 out/, 'Return or mark missing');
    await fill(page, { 'Returned OK': '100' });
    await press(page, 'Record return', 'Extend', 'Extend session');
  });

  const { page } = ana;
  await expect(button(page, /^Needs attention, 2 /)).toBeVisible();
  await press(page, 'Close session');
  await expectShown(page, 'Settle what needs attention on this session first.');
  await press(page, /^Needs attention/);
  await expectShown(page, 'Returned twice?');
  await expectAccessible(page);
  await press(page, 'Count it once', /^Keep one/);

  await expect(button(ben.page, /^Chair · 80 out/)).toBeVisible();
  await expectFigure(ben.page, 'Rental total', '2,790.00');
  await expect(button(ben.page, /^Needs attention/)).toBeHidden();
});
