import { getLive, type Catalogue } from '../data/catalogue';
import { groupBy } from '../data/indexes';
import type { Tx } from '../data/transaction';
import { derivedId } from '../ids';
import { byTitle } from '../items/byTitle';
import type { Item, PackingRow } from '../records/registry';
import { fail, ok, type Result } from '../result';

export interface PackingLine {
  row: PackingRow;
  item: Item;
}

export interface Progress {
  packed: number;
  total: number;
}

export const rowsOfList = groupBy('packingRow', ({ listId }) => listId);

/** Two crews who add the same item to a list end with one row. */
export function packingRowId(listId: string, itemId: string): string {
  return derivedId('packingRow', listId, itemId);
}

/** A deleted item's row is hidden, and comes back if the item does. */
function liveLines(db: Catalogue, listId: string): PackingLine[] {
  return rowsOfList(db, listId).flatMap((row) => {
    const item = getLive(db, 'item', row.itemId);
    return item ? [{ row, item }] : [];
  });
}

/** By title, so that a row stays under the thumb when it is ticked. */
export function packingLines(db: Catalogue, listId: string): PackingLine[] {
  return byTitle(liveLines(db, listId));
}

export function progressOf(lines: readonly PackingLine[]): Progress {
  return { packed: lines.filter(({ row }) => row.packed).length, total: lines.length };
}

export function packingProgress(db: Catalogue, listId: string): Progress {
  return progressOf(liveLines(db, listId));
}

/** Gives the rows that are new. An item already on the list keeps its quantity and its tick. */
export function addPackingRows(
  tx: Tx,
  { listId, items }: { listId: string; items: readonly { itemId: string; qtyNeeded?: number }[] },
): Result<PackingRow[], { kind: 'notFound' }> {
  if (tx.need('packingList', listId).deleted) return fail({ kind: 'notFound' });
  const listed = new Set(rowsOfList(tx.db, listId).map(({ itemId }) => itemId));
  const added: PackingRow[] = [];
  for (const { itemId, qtyNeeded = 1 } of items) {
    if (listed.has(itemId) || tx.need('item', itemId).deleted) continue;
    listed.add(itemId);
    const draft = { listId, itemId, qtyNeeded: Math.max(1, qtyNeeded) };
    added.push(tx.create('packingRow', draft, packingRowId(listId, itemId)));
  }
  return ok(added);
}

export function setPacked(
  tx: Tx,
  { rowId, packed }: { rowId: string; packed: boolean },
): Result<PackingRow, never> {
  return ok(tx.edit('packingRow', rowId, { packed }, { force: true }));
}

/** Needing more takes the tick off, since the extra units are not in the van. */
export function setQtyNeeded(
  tx: Tx,
  { rowId, qtyNeeded }: { rowId: string; qtyNeeded: number },
): Result<PackingRow, { kind: 'needsOne' }> {
  if (qtyNeeded < 1) return fail({ kind: 'needsOne' });
  const needsMore = qtyNeeded > tx.need('packingRow', rowId).qtyNeeded;
  const patch = needsMore ? { qtyNeeded, packed: false } : { qtyNeeded };
  return ok(tx.edit('packingRow', rowId, patch, { force: needsMore }));
}

export function setPackingRowsDeleted(
  tx: Tx,
  { rowIds, deleted }: { rowIds: readonly string[]; deleted: boolean },
): Result<PackingRow[], never> {
  return ok(rowIds.map((id) => tx.edit('packingRow', id, { deleted })));
}
