import { choosePhotos } from '../support/files';
import { expect, test } from '../support/test';

test('check 3: an item with a photo appears at once offline, and reaches a second device later', async ({
  team,
  openDevice,
}) => {
  const first = await openDevice({ user: team.admin });
  const { page } = first;
  await expect(page.getByRole('button', { name: 'Synced' })).toBeVisible();
  await first.setOffline(true);

  await page.getByRole('button', { name: 'Add item' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Brass lantern');
  await choosePhotos(page, await page.screenshot({ type: 'jpeg' }));
  await expect(page.getByRole('button', { name: 'Photo 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Brass lantern/ }).locator('img')).toBeAttached();
  await expect(page.getByRole('button', { name: 'Waiting to sync' })).toBeVisible();

  await first.setOffline(false);
  await expect(page.getByRole('button', { name: 'Synced' })).toBeVisible();
  const second = await openDevice({ user: await team.addMember('crew@example.com') });
  await expect(
    second.page.getByRole('button', { name: /^Brass lantern/ }).locator('img'),
  ).toBeAttached();
});
