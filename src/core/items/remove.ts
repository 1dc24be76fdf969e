import { codeKey } from '../catalogue/codeKey';
import { findByCode } from '../catalogue/codes';
import type { Catalogue } from '../data/catalogue';
import { rowsOf } from '../data/table';
import type { Tx } from '../data/transaction';
import { openSessionsOf } from '../lending/sessions';
import { updatedAt, type Item } from '../records/registry';
import { fail, ok, type Result } from '../result';
import { itemTally } from '../stock/tally';
import { livePlacement } from './placement';

interface InUse {
  kind: 'itemInUse';
  item: Item;
  borrowers: string[];
}

interface Restored {
  /** Items whose code had been given to something else. */
  lostCode: Item[];
  /** Items whose place had been deleted. */
  lostPlace: Item[];
}

function whyInUse(db: Catalogue, item: Item): InUse | null {
  const borrowers = [...new Set(openSessionsOf(db, item.id).map((one) => one.borrowerName))];
  const inUse = borrowers.length > 0 || itemTally(db, item.id).out > 0;
  return inUse ? { kind: 'itemInUse', item, borrowers } : null;
}

/** Deletes those that are on no open session. It fails only when that is none of them. */
export function deleteItems(
  tx: Tx,
  { itemIds }: { itemIds: readonly string[] },
): Result<{ deletedIds: string[]; kept: InUse[] }, InUse> {
  const { db } = tx;
  const deletedIds: string[] = [];
  const kept: InUse[] = [];
  for (const id of itemIds) {
    const inUse = whyInUse(db, tx.need('item', id));
    if (inUse) kept.push(inUse);
    else deletedIds.push(id);
  }
  for (const id of deletedIds) tx.remove('item', id);
  return kept[0] && deletedIds.length === 0 ? fail(kept[0]) : ok({ deletedIds, kept });
}

/** The latest deletion first. */
export function deletedItems(db: Catalogue): Item[] {
  return rowsOf(db.item)
    .filter(({ deleted }) => deleted)
    .map((item) => ({ item, at: updatedAt(item) }))
    .sort((a, b) => b.at - a.at)
    .map(({ item }) => item);
}

export function restoreItems(
  tx: Tx,
  { itemIds }: { itemIds: readonly string[] },
): Result<Restored, never> {
  const { db } = tx;
  const restored: Restored = { lostCode: [], lostPlace: [] };
  const reclaimed = new Set<string>();
  for (const id of itemIds) {
    const item = tx.need('item', id);
    if (!item.deleted) continue;
    let { qrCode } = item;
    if (qrCode && (reclaimed.has(codeKey(qrCode)) || findByCode(db, qrCode))) {
      qrCode = null;
      restored.lostCode.push(item);
    }
    if (qrCode) reclaimed.add(codeKey(qrCode));
    const place = livePlacement(db, item);
    if ((item.containerId ?? item.locationId) !== (place.containerId ?? place.locationId)) {
      restored.lostPlace.push(item);
    }
    tx.edit('item', id, { deleted: false, qrCode, ...place });
  }
  return ok(restored);
}
