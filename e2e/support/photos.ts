import type { Locator, Page } from '@playwright/test';

export async function choosePhotos(page: Page, ...pictures: Buffer[]): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose photo' }).click();
  const files = pictures.map((buffer, n) => ({ name: `${n}.jpg`, mimeType: 'image/jpeg', buffer }));
  await (await chooser).setFiles(files);
}

/** In pixels, and zero until it has loaded. */
export function sizeOf(image: Locator): Promise<number[]> {
  return image.evaluate((img: HTMLImageElement) => [img.naturalWidth, img.naturalHeight]);
}
