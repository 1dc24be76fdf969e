import { listLive } from '@/core/data/catalogue';
import { addWeddingStock, wallTime } from '@/testing/lending';
import type { Device } from './support/device';
import { button } from './support/items';
import {
  expectFigure,
  expectShown,
  fill,
  openTab,
  press,
  printed,
  typeCode,
} from './support/lending';
import { expect, expectAccessible, test } from './support/test';

async function setClocks(devices: Device[], time: string) {
  for (const { page } of devices) {
    await page.clock.setSystemTime(wallTime(time));
    await page.reload();
  }
}

const synced = ({ page }: Device) => expect(button(page, 'Synced')).toBeVisible();

test('wedding week', async ({ team, openDevice }) => {
  test.slow();
  await team.seed((tx) => {
    addWeddingStock(tx);
    tx.edit('organisation', listLive(tx.db, 'organisation')[0]!.id, {
      businessDetails: '12 Dock Street, Brooklyn\n555 0100',
    });
  });
  const ana = await openDevice({ user: team.admin, path: '/out' });
  const ben = await openDevice({ user: await team.addMember('ben@example.com'), path: '/out' });
  const both = [ana, ben];
  for (const device of both) await synced(device);

  await test.step('Friday: 180 chairs and the arch go out', async () => {
    await setClocks(both, '2026-10-30 10:00');
    const { page } = ana;
    await press(page, 'New session');
    await fill(page, { Borrower: 'Rivera wedding', 'Contact note': 'Maya, 555 0142' });
    await press(page, /^Due, /, 'Next month', '2 Nov 2026', 'Done');
    await page.getByRole('switch', { name: /^Rental/ }).click();
    await expect(button(page, 'Due, Mon 2 Nov 2026, 10:00')).toBeVisible();
    await expectAccessible(page);
    await press(page, 'Start session');
    await press(page, 'Scan to lend');

    await ana.showCode('CHAIR');
    await press(page, /^1 × Chair/);
    await ana.showCode(null);
    await fill(page, { Quantity: '180' });
    await press(page, 'Lend');
    await typeCode(page, 'ARCH');
    await expectShown(page, 'Lent just now: 198');
    await expectAccessible(page);
    await press(page, 'Done');

    await openTab(page, /^Bill/);
    await press(page, 'Take a deposit');
    await fill(page, { Amount: '500' });
    await press(page, 'Record deposit', 'Add payment');
    await fill(page, { Amount: '1,000.00' });
    await press(page, 'Record payment');
    await expectFigure(page, 'Balance', '1,560.00');
    await press(ben.page, /^Rivera wedding.*1,560\.00 to pay/);
    await expectFigure(ben.page, 'Rental total', '2,560.00');
  });

  await test.step('Monday: both phones take things back with no signal', async () => {
    for (const device of both) await device.setOffline(true);
    await setClocks(both, '2026-11-02 09:00');
    for (const { page } of both) {
      await press(page, 'Scan to return');
      await typeCode(page, 'CHAIR');
      await press(page, /^1 × Chair/);
    }
    await fill(ana.page, { 'Returned OK': '100' });
    await press(ana.page, 'Record return', 'Done');

    await fill(ben.page, {
      'Returned OK': '50',
      Broken: '4',
      Missing: '2',
      Note: 'Fell off the dolly',
    });
    await expectAccessible(ben.page);
    await press(ben.page, 'Record return');
    await typeCode(ben.page, 'ARCH');
    await press(ben.page, /^12 × Clamp/);
    await fill(ben.page, { Missing: '1' });
    await press(ben.page, 'Record return');
    await press(ben.page, 'Done');
    await expectShown(ana.page, '100 of 198 checked in · 98 still out');
    await expectShown(ben.page, '74 of 198 checked in · 124 still out');
  });

  await test.step('they sync, and the last 24 chairs stay until Wednesday', async () => {
    for (const device of both) await device.setOffline(false);
    for (const { page } of both) await expect(button(page, /^Chair · 24 out/)).toBeVisible();
    const { page } = ana;
    await press(page, 'Extend', /^New due date/, '4 Nov 2026', 'Done');
    await expect(page.getByLabel('Extension fee')).toHaveValue('216.00');
    await fill(page, { 'Extension fee': '241' });
    await press(page, 'Extend session');
    await expectShown(ben.page, 'Due Wed 4 Nov 2026, 10:00');
  });

  await test.step('Wednesday: the rest comes back, and the bill is settled', async () => {
    await setClocks(both, '2026-11-04 09:30');
    const { page } = ana;
    await press(page, 'Return all', /^3 proposals for the bill/);
    await expectAccessible(page);
    await press(page, 'Add 276.00 to the bill', 'Apply deposit');
    await press(page, 'More actions');
    await press(page, 'Close session');
  });

  for (const { page } of both) {
    await openTab(page, 'Items');
    await expect(button(page, 'Reopen session')).toBeVisible();
    await expectFigure(page, 'Rental total', '2,801.00');
    await expectFigure(page, 'Balance', '1,577.00');
  }
  await expectAccessible(ben.page);

  await openTab(ana.page, 'History');
  await expectShown(ana.page, 'Returned 24 × Chair');
  await expectAccessible(ana.page);

  const statement = await printed(ben.page, 'statement');
  await expect(statement).toContainText('12 Dock Street, Brooklyn');
  await expect(statement.locator('table').first().locator('tbody tr')).toHaveText([
    /Chair\s*180 × 4\.50 × 3 days\s*2,430\.00/,
    /Clamp\s*12 units, no price\s*0\.00/,
    /Drape\s*2 × 25\.00 per event\s*50\.00/,
    /Pole\s*4 × 20\.00 per event\s*80\.00/,
    /Extension\s*Until Wed 4 Nov 2026, 10:00\s*241\.00/,
    /Rental total\s*2,801\.00/,
    /4 × Chair, broken\s*180\.00/,
    /2 × Chair, missing\s*90\.00/,
    /1 × Clamp, missing\s*6\.00/,
    /Total\s*3,077\.00/,
    /Payment\s*30 Oct 2026\s*−1,000\.00/,
    /Deposit applied\s*−500\.00/,
    /Balance\s*1,577\.00/,
  ]);

  const db = await team.read();
  for (const [title, available] of [
    ['Chair', 194],
    ['Clamp', 11],
  ]) {
    const item = listLive(db, 'item').find((each) => each.title === title)!;
    await ben.page.goto(`/session/new?itemId=${item.id}`);
    await expectShown(ben.page, `${available} available`);
  }
});
