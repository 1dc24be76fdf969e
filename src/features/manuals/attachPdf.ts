import { isPdf } from '@/core/guides/manuals';
import { limits } from '@/core/limits';
import { manualsText as text } from '@/i18n/manuals';
import { pickDocument } from '@/services/documents/pickDocument';
import type { Drafts } from '@/store/media/drafts';

const mimeType = 'application/pdf';

/** Lets the user choose a PDF, and gives its draft's id or the reason why it cannot be used. */
export async function attachPdf(drafts: Drafts): Promise<{ id?: string; error?: string }> {
  try {
    const file = await pickDocument([mimeType]);
    if (!file) return {};
    if (file.size > limits.fileBytes) return { error: text.tooLarge(limits.fileBytes / 2 ** 20) };
    if (!isPdf(await file.bytes())) return { error: text.notAPdf };
    const { fileName, uri } = file;
    const staged = await drafts.stage({ kind: 'pdf', mimeType, fileName, uri });
    return staged.ok ? { id: staged.value } : { error: text.cannotStore };
  } catch {
    return { error: text.cannotStore };
  }
}
