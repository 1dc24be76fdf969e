import type { Page } from '@playwright/test';
import { getMimeType } from 'hono/utils/mime';
import { button } from './items';

/** Presses the first button of this name, and answers the file chooser that it opens. */
async function giveFiles(
  page: Page,
  buttonName: string | RegExp,
  files: [name: string, content: string | Uint8Array][],
): Promise<void> {
  const opening = page.waitForEvent('filechooser');
  await button(page, buttonName).first().click();
  const chooser = await opening;
  await chooser.setFiles(
    files.map(([name, content]) => ({
      name,
      mimeType: getMimeType(name) ?? 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

export function giveFile(
  page: Page,
  buttonName: string | RegExp,
  name: string,
  content: string | Uint8Array,
): Promise<void> {
  return giveFiles(page, buttonName, [[name, content]]);
}

export function choosePhotos(page: Page, ...pictures: Buffer[]): Promise<void> {
  return giveFiles(
    page,
    'Choose photo',
    pictures.map((picture, index) => [`${index}.jpg`, picture]),
  );
}

/** Presses whichever button of the import screen opens a file. */
export function chooseSpreadsheet(
  page: Page,
  name: string,
  content: string | Uint8Array,
): Promise<void> {
  return giveFile(page, / file$/, name, content);
}
