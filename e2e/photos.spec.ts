import sharp from 'sharp';
import { listLive } from '@/core/data/catalogue';
import { sizeOf } from './support/photos';
import { choosePhotos } from './support/files';
import { expect, expectAccessible, test } from './support/test';

const plain = (width: number, height: number, background: string) =>
  sharp({ create: { width, height, channels: 3, background } });

/** As a phone held upright stores it: on its side, with the red top at the left, and a position. */
const phonePhoto = () =>
  plain(2016, 3024, 'red')
    .extend({ right: 2016, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 42/1 46/1' } })
    .jpeg()
    .toBuffer();

test('a sideways photo is upright on both devices, loses its position and lists offline', async ({
  team,
  server,
  openDevice,
}) => {
  const original = await phonePhoto();
  expect(await sharp(original).metadata()).toMatchObject({ width: 4032, orientation: 6 });
  const { page } = await openDevice({ user: team.admin, path: '/item/new' });
  await page.getByLabel('Title').fill('Arch');
  await choosePhotos(page, original);
  await expect(page.getByRole('button', { name: 'Photo 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: /^Arch/ }).click();
  const kept = page.getByAltText('Photo of Arch');
  await expect.poll(() => sizeOf(kept)).toEqual([1050, 1400]);

  const remoteUrl = async () => listLive(await team.read(), 'attachment')[0]?.remoteUrl;
  await expect.poll(remoteUrl).toBeTruthy();
  const headers = { Authorization: `Bearer ${team.admin.token}` };
  const upload = await (await fetch(server.url + (await remoteUrl()), { headers })).arrayBuffer();
  expect((await sharp(upload).metadata()).exif).toBeUndefined();
  const topRight = { left: 1000, top: 50, width: 1, height: 1 };
  const [red] = await sharp(upload).extract(topRight).raw().toBuffer();
  expect(red).toBeGreaterThan(200);

  const other = await openDevice({ user: team.admin });
  const row = () => other.page.getByRole('button', { name: /^Arch/ });
  await expect.poll(() => sizeOf(row().locator('img'))).toEqual([240, 320]);
  await other.setOffline(true);
  await other.restart();
  await expect.poll(() => sizeOf(row().locator('img'))).toEqual([240, 320]);
  await row().click();
  const fetched = other.page.getByAltText('Photo of Arch');
  await expect.poll(() => sizeOf(fetched)).toEqual([240, 320]);
  await other.setOffline(false);
  await expect.poll(() => sizeOf(fetched)).toEqual([1050, 1400]);
});

test('photos are taken in a row, reordered and removed, and a bad file is explained', async ({
  team,
  openDevice,
}) => {
  const { page } = await openDevice({ user: team.admin, path: '/item/new' });
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
  await page.getByLabel('Title').fill('Arch');
  await press('Take photo');
  await press('Take the picture');
  await expect(page.getByText('1 photo added')).toBeVisible();
  await press('Take the picture');
  await expect(page.getByText('2 photos added')).toBeVisible();
  await expectAccessible(page);
  await press('Done');

  await choosePhotos(
    page,
    Buffer.from('no picture'),
    await plain(90, 60, 'green').png().toBuffer(),
  );
  await expect(page.getByText('That picture could not be read')).toBeVisible();
  await press('Photo 3');
  await press('Use as cover');
  await press('Photo 2');
  await press('Remove photo');
  await press('Save');

  await press(/^Arch/);
  await expect.poll(() => sizeOf(page.getByAltText('Photo 1 of 2'))).toEqual([90, 60]);
  await press('Next photo');
  await expect(page.getByText('2 / 2')).toBeVisible();
  await page.getByRole('button', { name: 'Enlarge photo' }).last().click();
  await expect(page.getByRole('dialog').getByAltText('Photo 2 of 2')).toBeInViewport();
  await expectAccessible(page);
  await expect.poll(async () => listLive(await team.read(), 'attachment')).toHaveLength(2);
});
