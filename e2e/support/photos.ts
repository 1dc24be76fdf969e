import type { Locator } from '@playwright/test';

/** In pixels, and zero until it has loaded. */
export function sizeOf(image: Locator): Promise<number[]> {
  return image.evaluate((img: HTMLImageElement) => [img.naturalWidth, img.naturalHeight]);
}
