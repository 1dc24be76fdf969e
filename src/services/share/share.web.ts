import { safeFileName } from './fileName';
import type { SharedFile } from './types';

/** Safari reads the address only after the user has agreed to the download. */
const KEEP_MS = 5 * 60_000;

export async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = safeFileName(fileName);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
}
