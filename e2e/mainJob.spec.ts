import sharp from 'sharp';
import { signInByCode } from './support/account';
import type { Device } from './support/device';
import { button, itemRow } from './support/items';
import { expectShown, fill, openTab, press } from './support/lending';
import { sizeOf } from './support/photos';
import { choosePhotos } from './support/files';
import { expect, test } from './support/test';

const EMAIL = 'owner@example.com';
const CODE = 'S-100';

test('the main job: catalogue offline, lend, return, and sync to a second device', async ({
  server,
  openDevice,
}) => {
  test.slow();
  const phone = await openDevice();

  async function signInAnotherDevice() {
    const device = await openDevice();
    await signInByCode(device.page, server, EMAIL);
    return device;
  }

  async function expectLanternWithThreeOut({ page }: Device) {
    await expect(button(page, 'Synced')).toBeVisible();
    await expect(itemRow(page, 'Lantern')).toContainText('7 available · 3 out');
    await itemRow(page, 'Lantern').click();
    await expect.poll(() => sizeOf(page.getByAltText('Photo of Lantern'))).toEqual([800, 600]);
    await expectShown(page, CODE);
    await expectShown(page, 'Rivera wedding');
  }

  await test.step('sign up, name an organisation and see the empty list', async () => {
    const { page } = phone;
    await signInByCode(page, server, EMAIL);
    await fill(page, { 'Organisation name': 'Willow Events' });
    await press(page, 'Create organisation');
    for (const option of ['Add item', 'Import receipt', 'Scan']) {
      await expect(button(page.getByRole('main'), option)).toBeVisible();
    }
    await expect(button(page, 'Synced')).toBeVisible();
  });

  await test.step('offline, add an item with a photo and a code', async () => {
    const { page } = phone;
    await phone.setOffline(true);
    await press(page, 'Add item');
    await fill(page, { Title: 'Lantern', Quantity: '10', 'QR code': CODE });
    const photo = sharp({ create: { width: 800, height: 600, channels: 3, background: 'gold' } });
    await choosePhotos(page, await photo.jpeg().toBuffer());
    await expect(button(page, 'Photo 1')).toBeVisible();
    await press(page, 'Save');
    await expect(itemRow(page, 'Lantern')).toBeVisible();
  });

  await test.step('restart the browser, still offline, and find it', async () => {
    await phone.restart();
    const { page } = phone;
    await page.getByRole('searchbox').fill(CODE);
    await expect.poll(() => sizeOf(itemRow(page, 'Lantern').locator('img'))).toEqual([320, 240]);
    await expect(button(page, 'Waiting to sync')).toBeVisible();
  });

  await test.step('lend 8 through the camera, and be refused 3 more', async () => {
    const { page } = phone;
    await openTab(page, /^Out/);
    await press(page, 'New session');
    await fill(page, { Borrower: 'Rivera wedding' });
    await press(page, 'Start session', 'Scan to lend');
    await phone.showCode(CODE);
    await press(page, /^1 × Lantern/);
    await phone.showCode(null);
    await fill(page, { Quantity: '8' });
    await press(page, 'Lend', 'Done');

    await press(page, 'Add item', /^Lantern, quantity/);
    await fill(page, { Quantity: '3' });
    await press(page, 'Lend');
    await expectShown(page, 'Only 2 available');
    await press(page, 'Close', 'Discard');
  });

  await test.step('return 5', async () => {
    const { page } = phone;
    await press(page, 'Scan to return');
    await phone.showCode(CODE);
    await press(page, /^1 × Lantern/);
    await phone.showCode(null);
    await fill(page, { 'Returned OK': '5' });
    await press(page, 'Record return', 'Done');
    await expect(button(page, /^Lantern · 3 out/)).toBeVisible();
    await expect(button(page, 'Waiting to sync')).toBeVisible();
  });

  await test.step('reconnect, and see it all on a second device', async () => {
    await phone.setOffline(false);
    await expect(button(phone.page, 'Synced')).toBeVisible();
    const second = await signInAnotherDevice();
    await expectLanternWithThreeOut(second);
    // With both gone, neither can give the server back anything that it lost.
    await Promise.all([phone.close(), second.close()]);
  });

  await test.step('restart the server and lose nothing', async () => {
    await server.stop();
    await server.start();
    await expectLanternWithThreeOut(await signInAnotherDevice());
  });
});
