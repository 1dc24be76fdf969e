import { nameOf, type Coded } from '../catalogue/codes';
import { itemsIn } from '../catalogue/places';
import type { Tx } from '../data/transaction';
import { fail, ok, type Result } from '../result';
import { stockOf } from '../stock/stock';
import { addPackingRows, packingRowId, setPacked } from './rows';

export interface PackedScan {
  name: string;
  /** The rows that this scan ticked. None when all were packed already. */
  tickedIds: string[];
  /** Those of them that it also put on the list. */
  addedIds: string[];
}

export type PackScanFailure =
  | { kind: 'isLocation'; name: string }
  | { kind: 'nothingInside'; name: string }
  | { kind: 'notFound' };

/** Ticks an item, or all that is in a container now. What the list lacks is added to it. */
export function packScanned(
  tx: Tx,
  { listId, found }: { listId: string; found: Coded },
): Result<PackedScan, PackScanFailure> {
  const { db } = tx;
  const name = nameOf(found);
  if (found.type === 'location') return fail({ kind: 'isLocation', name });

  const items =
    found.type === 'item'
      ? [{ itemId: found.id }]
      : itemsIn(db, found.id)
          .map((item) => ({ itemId: item.id, qtyNeeded: stockOf(db, item).available }))
          .filter(({ qtyNeeded }) => qtyNeeded > 0);
  if (items.length === 0) return fail({ kind: 'nothingInside', name });
  const added = addPackingRows(tx, { listId, items });
  if (!added.ok) return added;

  const tickedIds: string[] = [];
  for (const { itemId } of items) {
    const rowId = packingRowId(listId, itemId);
    if (!tx.need('packingRow', rowId).packed) tickedIds.push(rowId);
    setPacked(tx, { rowId, packed: true });
  }
  return ok({ name, tickedIds, addedIds: added.value.map(({ id }) => id) });
}

export function undoPackedScan(tx: Tx, { tickedIds, addedIds }: PackedScan): Result<void, never> {
  for (const rowId of tickedIds) setPacked(tx, { rowId, packed: false });
  for (const rowId of addedIds) tx.remove('packingRow', rowId);
  return ok();
}
