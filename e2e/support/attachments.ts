import { expect, type Page } from '@playwright/test';

/** The viewer shows this page of a `pdfOf` document, and no other: its words, black band and paper. */
export async function expectPdfPage(page: Page, number: number): Promise<void> {
  const canvas = page.frameLocator('iframe').locator('canvas');
  await expect(canvas).toHaveText(`Rigging page ${number}`);
  await expect(canvas).toBeVisible();
  const shades = await canvas.evaluate((drawn: HTMLCanvasElement) =>
    [10, drawn.height - 10].map((y) => drawn.getContext('2d')?.getImageData(10, y, 1, 1).data[0]),
  );
  expect(shades).toEqual([0, 255]);
}
