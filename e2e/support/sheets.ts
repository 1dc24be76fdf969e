import type { Page } from '@playwright/test';

/** Presses whichever button of the import screen opens a file. */
export async function chooseSpreadsheet(
  page: Page,
  name: string,
  content: string | Uint8Array,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: / file$/ }).click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
