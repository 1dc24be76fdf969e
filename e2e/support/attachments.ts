import { expect, type Page } from '@playwright/test';
import { button } from './items';

/** Presses the first button of this name, and answers the file chooser that it opens. */
export async function giveFile(
  page: Page,
  buttonName: string,
  name: string,
  buffer: Buffer,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).first().click();
  const mimeType = name.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg';
  await (await chooser).setFiles({ name, mimeType, buffer });
}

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
