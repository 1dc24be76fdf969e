import equal from 'fast-deep-equal';
import { checkCode } from '../catalogue/codes';
import { setCondition } from '../catalogue/condition';
import type { Catalogue } from '../data/catalogue';
import { groupBy } from '../data/indexes';
import type { Patch, Tx } from '../data/transaction';
import { livePlacement } from '../items/placement';
import { itemsUnder } from '../items/taxonomy';
import { linesOfItem } from '../lending/lines';
import type { Item } from '../records/registry';
import { ok, type Result } from '../result';
import { deletePlace } from '../storage/places';
import type { Linked, Written } from './apply';

/** The fields of a group are put back together, or not at all. */
const GROUPS: readonly (readonly (keyof Patch<'item'>)[])[] = [
  ['title'],
  ['quantity', 'lossesCounted'],
  ['categoryId'],
  ['locationId', 'containerId'],
  ['condition'],
  ['expiryDate'],
  ['parLevel'],
  ['rentalPrice', 'rentalUnit'],
  ['unitCost'],
  ['qrCode'],
  ['notes'],
];
/** Not the code, which the server takes off an item when another device used it first. */
const WORK = [...GROUPS.flat(), ...(['tagIds', 'photoIds', 'manualIds'] as const)].filter(
  (field) => field !== 'qrCode',
);

const packingRowsOf = groupBy('packingRow', ({ itemId }) => itemId);

function isInUse(db: Catalogue, itemId: string): boolean {
  return linesOfItem(db, itemId).length > 0 || packingRowsOf(db, itemId).length > 0;
}

function agree(a: Item, b: Item, fields: readonly (keyof Item)[]): boolean {
  return a === b || fields.every((field) => equal(a[field], b[field]));
}

function revert(tx: Tx, db: Catalogue, { before, after }: Required<Written>): void {
  const item = tx.need('item', after.id);
  const fields = GROUPS.filter(
    (group) => !agree(before, after, group) && agree(item, after, group),
  );
  const { condition, ...patch }: Patch<'item'> = Object.fromEntries(
    fields.flat().map((field) => [field, before[field]]),
  );
  if (patch.qrCode && !checkCode(db, patch.qrCode, item.id).ok) patch.qrCode = undefined;
  if ('locationId' in patch) Object.assign(patch, livePlacement(db, before));
  tx.edit('item', item.id, { ...patch, tagIds: before.tagIds }, { base: after });
  if (condition) setCondition(tx, { itemId: item.id, condition });
}

/**
 * Takes back one batch of an import, without losing work done since. Gives the number of new items
 * that stay, because they have been edited or put on a session or a packing list.
 */
export function undoWrites(tx: Tx, written: readonly Written[]): Result<number, never> {
  const { db } = tx;
  let kept = 0;
  for (const { before, after } of written) {
    const item = tx.need('item', after.id);
    if (item.deleted) continue;
    if (before) revert(tx, db, { before, after });
    else if (isInUse(db, item.id) || !agree(item, after, WORK)) kept++;
    else tx.remove('item', item.id);
  }
  return ok(kept);
}

/** Deletes those of an import's categories, tags and places that are unused. Gives the places left. */
export function removeUnused(tx: Tx, innermostFirst: readonly Linked[]): Result<number, never> {
  let placesLeft = 0;
  for (const record of innermostFirst) {
    if (record.type === 'location' || record.type === 'container') {
      if (!deletePlace(tx, record).ok) placesLeft++;
    } else if (itemsUnder(tx.db, record).length === 0) tx.remove(record.type, record.id);
  }
  return ok(placesLeft);
}
