import { expect, expectAccessible, test } from '../support/test';

test('check 9: with the camera denied, the scanner explains, links to settings and takes a typed code', async ({
  team,
  openDevice,
}) => {
  await team.create('item', { title: 'Chair', quantity: 10, qrCode: 'S-100' });
  const { page } = await openDevice({ user: team.admin, camera: 'denied' });
  await expect(page.getByRole('button', { name: 'Synced' })).toBeVisible();
  await page.getByRole('button', { name: 'Scan', exact: true }).click();

  await expect(page.getByText('Camera access is off')).toBeVisible();
  await expect(page.getByText('needs the camera to read QR codes')).toBeVisible();
  await page.getByRole('button', { name: 'Open settings' }).click();
  await expect(page.getByText('set Camera to Allow')).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('Type a code').fill(' s-100 ');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Chair' })).toBeVisible();
});
