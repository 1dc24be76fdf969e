import { compareStamps } from '../clock';
import { getLive, listLive, type Catalogue } from '../data/catalogue';
import type { Tx } from '../data/transaction';
import { limits } from '../limits';
import type { PackingList } from '../records/registry';
import { fail, ok, type Result } from '../result';
import { checkName, type NameFailure } from '../storage/names';
import { tidy } from '../text/fold';

type ListFailure = NameFailure | { kind: 'labelTooLong' } | { kind: 'notFound' };

/** Makes a list, or with `base`, edits the one that the form showed. */
export function savePackingList(
  tx: Tx,
  { base, ...typed }: { name: string; eventLabel?: string; base?: PackingList },
): Result<PackingList, ListFailure> {
  const name = checkName(typed.name);
  if (!name.ok) return name;
  const fields = { name: name.value, eventLabel: tidy(typed.eventLabel ?? base?.eventLabel ?? '') };
  if (fields.eventLabel.length > limits.nameLength) return fail({ kind: 'labelTooLong' });
  if (!base) return ok(tx.create('packingList', fields));
  if (!getLive(tx.db, 'packingList', base.id)) return fail({ kind: 'notFound' });
  return ok(tx.edit('packingList', base.id, fields, { base }));
}

/** Its rows are left alone, so that an undo brings back every tick. */
export function setPackingListDeleted(
  tx: Tx,
  { id, deleted }: { id: string; deleted: boolean },
): Result<PackingList, never> {
  return ok(tx.edit('packingList', id, { deleted }));
}

/** Newest first. */
export function packingLists(db: Catalogue): PackingList[] {
  return [...listLive(db, 'packingList')].sort((a, b) => compareStamps(b.born, a.born));
}
