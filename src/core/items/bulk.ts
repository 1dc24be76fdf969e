import { ensureNamed } from '../catalogue/named';
import type { Placement } from '../catalogue/places';
import { getLive } from '../data/catalogue';
import type { Patch, Tx } from '../data/transaction';
import { limits } from '../limits';
import type { Item } from '../records/registry';
import { fail, ok, type Result } from '../result';
import { livePlacement } from './placement';

/** The items that a bulk command changed. Pass it to `undoBulkEdit` to put them back. */
export type BulkEdit = readonly { before: Item; after: Item }[];

interface Selection {
  itemIds: readonly string[];
}

function editEach(
  tx: Tx,
  ids: readonly string[],
  patchOf: (item: Item) => Patch<'item'>,
): BulkEdit {
  return ids.flatMap((id) => {
    const before = tx.need('item', id);
    const after = tx.edit('item', id, patchOf(before));
    return after === before ? [] : { before, after };
  });
}

export function moveItems(
  tx: Tx,
  { itemIds, to }: Selection & { to: Placement },
): Result<BulkEdit, { kind: 'notFound' }> {
  const place = livePlacement(tx.db, to);
  const gone = (to.containerId ?? to.locationId) !== (place.containerId ?? place.locationId);
  return gone ? fail({ kind: 'notFound' }) : ok(editEach(tx, itemIds, () => place));
}

export function categoriseItems(
  tx: Tx,
  { itemIds, category }: Selection & { category: string | null },
): Result<BulkEdit, never> {
  const categoryId = category === null ? null : ensureNamed(tx, 'category', category).id;
  return ok(editEach(tx, itemIds, () => ({ categoryId })));
}

/** Adds and removes tags by name, and leaves each item's other tags alone. */
export function tagItems(
  tx: Tx,
  { itemIds, add, remove = [] }: Selection & { add: readonly string[]; remove?: readonly string[] },
): Result<BulkEdit, { kind: 'tooManyTags' }> {
  const added = add.map((name) => ensureNamed(tx, 'tag', name).id);
  const { db } = tx;
  const stays = (id: string): boolean => !remove.includes(getLive(db, 'tag', id)?.name ?? '');
  const edit = editEach(tx, itemIds, ({ tagIds }) => ({
    tagIds: [...new Set([...tagIds.filter(stays), ...added])],
  }));
  const overfull = edit.some(({ after }) => after.tagIds.length > limits.tagsPerItem);
  return overfull && added.length > 0 ? fail({ kind: 'tooManyTags' }) : ok(edit);
}

/** Takes back only what the bulk command wrote. */
export function undoBulkEdit(tx: Tx, edit: BulkEdit): Result<void, never> {
  const { db } = tx;
  for (const { before, after } of edit) {
    const { id, categoryId, tagIds } = before;
    const moved =
      before.containerId !== after.containerId || before.locationId !== after.locationId;
    const place = moved && livePlacement(db, before);
    tx.edit('item', id, { categoryId, tagIds, ...place }, { base: after });
  }
  return ok();
}
