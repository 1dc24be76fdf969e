import { join } from 'node:path';
import { demo, seedDemo } from '../scripts/demo/seed';
import { signInByCode } from './support/account';
import { button, itemRow } from './support/items';
import { test as base, expect } from './support/test';

const test = base.extend({
  serverSettings: async ({ folder }, provide) => {
    const DATA_DIR = join(folder, 'demo');
    await seedDemo(DATA_DIR);
    await provide({ DATA_DIR });
  },
});

test('the demo opens a stocked warehouse with work under way', async ({ server, openDevice }) => {
  const { page } = await openDevice();
  await signInByCode(page, server, demo.admin);

  const pole = itemRow(page, 'Arch pole – birch');
  await expect(pole).toContainText('0 available · 4 out');
  await expect(pole.locator('img')).toBeAttached();
  await pole.click();
  await expect(button(page, /^Birch arch assembly/)).toBeVisible();
  await expect(button(page, /^Build the birch arch/)).toBeVisible();

  await page.goto('/out');
  await expect(button(page, /Tidewick Boathouse party/)).toContainText(/overdue/i);
});
