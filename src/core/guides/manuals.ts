import { listLive, type Catalogue } from '../data/catalogue';
import { groupBy } from '../data/indexes';
import type { Tx } from '../data/transaction';
import type { Attachment } from '../records/registry';
import { ok, type Result } from '../result';

export interface Note {
  fileName: string;
  noteText: string;
}

const itemsWith = groupBy('item', ({ manualIds }) => manualIds);
const tutorialsWith = groupBy('tutorial', ({ manualIds }) => manualIds);

/** Every manual that something still links, with the title of one such item or tutorial. */
export function manualsInUse(db: Catalogue): { manual: Attachment; usedBy: string }[] {
  return listLive(db, 'attachment').flatMap((manual) => {
    const user = itemsWith(db, manual.id)[0] ?? tutorialsWith(db, manual.id)[0];
    return user ? { manual, usedBy: user.title } : [];
  });
}

export function editNote(
  tx: Tx,
  { base, note }: { base: Attachment; note: Note },
): Result<Attachment, never> {
  return ok(tx.edit('attachment', base.id, note, { base }));
}

/** Readers, like the server, accept a header anywhere in the first kilobyte. */
export function isPdf(bytes: Uint8Array): boolean {
  return /%PDF-\d/.test(String.fromCharCode(...bytes.subarray(0, 1024)));
}
