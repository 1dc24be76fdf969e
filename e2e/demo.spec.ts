import { demo } from '../scripts/demo/seed';
import { signInByCode } from './support/account';
import { test } from './support/demo';
import { button, itemRow } from './support/items';
import { expect } from './support/test';

test('the demo opens a stocked warehouse with work under way', async ({ server, openDevice }) => {
  const { page } = await openDevice();
  await signInByCode(page, server, demo.admin);

  await page.getByRole('searchbox').fill('arch pole');
  const pole = itemRow(page, 'Arch pole – birch');
  await expect(pole).toContainText('0 available · 4 out');
  await expect(pole.locator('img')).toBeAttached();
  await pole.click();
  await expect(button(page, /^Birch arch assembly/)).toBeVisible();
  await expect(button(page, /^Build the birch arch/)).toBeVisible();

  await page.goto('/out');
  await expect(button(page, /Tidewick Boathouse party/)).toContainText(/overdue/i);
});
