import { getRecord, type Catalogue } from '../data/catalogue';
import { groupBy } from '../data/indexes';
import type { Tx } from '../data/transaction';
import { derivedId } from '../ids';
import type { BorrowLine, DraftOf, Item, Movement } from '../records/registry';
import { stockOf } from '../stock/stock';
import { lineTally, qtyReturned, stillOut } from '../stock/tally';
import { byAge, CORRECTION_MS, seenOf } from './entries';
import { sumOf } from './lists';

export interface LineCounts {
  /** Every unit lent, whether or not it is back. */
  qtyOut: number;
  qtyReturned: number;
  qtyMissing: number;
  stillOut: number;
  /** Planned, and not lent yet. */
  toLend: number;
  /** Returned or lost beyond what was lent, which offline crews can cause. */
  excess: number;
}

export const linesBySession = groupBy('borrowLine', ({ sessionId }) => sessionId);
export const movementsByLine = groupBy('movement', ({ lineId }) => lineId);
const linesByItem = groupBy('borrowLine', ({ itemId }) => itemId);

export function countsOf(db: Catalogue, line: Pick<BorrowLine, 'id' | 'qtyPlanned'>): LineCounts {
  const tally = lineTally(db, line.id);
  return {
    qtyOut: tally.lend,
    qtyReturned: qtyReturned(tally),
    qtyMissing: tally.missing,
    stillOut: stillOut(tally),
    toLend: Math.max(0, line.qtyPlanned - tally.lend),
    excess: Math.max(0, qtyReturned(tally) + tally.missing - tally.lend),
  };
}

/** A line is never deleted, since another phone may be lending on it. An empty one is hidden. */
export function isUsed(db: Catalogue, line: BorrowLine): boolean {
  const tally = lineTally(db, line.id);
  return line.qtyPlanned + tally.lend + qtyReturned(tally) + tally.missing > 0;
}

/** In the order they were added. */
export function linesOf(db: Catalogue, sessionId: string): BorrowLine[] {
  return linesBySession(db, sessionId)
    .filter((line) => isUsed(db, line))
    .sort(byAge);
}

export function totalsOf(db: Catalogue, sessionId: string): LineCounts {
  const counts = linesOf(db, sessionId).map((line) => countsOf(db, line));
  const total = (figure: keyof LineCounts): number => sumOf(counts, (line) => line[figure]);
  return {
    qtyOut: total('qtyOut'),
    qtyReturned: total('qtyReturned'),
    qtyMissing: total('qtyMissing'),
    stillOut: total('stillOut'),
    toLend: total('toLend'),
    excess: total('excess'),
  };
}

export function linesOfItem(db: Catalogue, itemId: string): BorrowLine[] {
  return linesByItem(db, itemId).filter((line) => isUsed(db, line));
}

export function lineId(sessionId: string, itemId: string): string {
  return derivedId('line', sessionId, itemId);
}

export function findLine(db: Catalogue, sessionId: string, itemId: string): BorrowLine | undefined {
  return getRecord(db, 'borrowLine', lineId(sessionId, itemId));
}

/** All 0 for an item that is not on the session. */
export function countsFor(db: Catalogue, sessionId: string, itemId: string): LineCounts {
  return countsOf(db, findLine(db, sessionId, itemId) ?? { id: '', qtyPlanned: 0 });
}

/** Added by mistake and taken off at once, as when its price proved to be wrong. */
function wasFalseStart({ db, now }: Tx, line: BorrowLine): boolean {
  if (isUsed(db, line) || line.stamps.unitPrice) return false;
  return movementsOn(db, line).every(({ at }) => now - at <= CORRECTION_MS);
}

/** A new line copies the item's price, so that a later change of price leaves the bill alone. */
export function ensureLine(
  tx: Tx,
  sessionId: string,
  item: Item,
  containerId: string | null = null,
): BorrowLine {
  const price = {
    unitPrice: item.rentalPrice,
    rentalUnit: item.rentalPrice === null ? null : (item.rentalUnit ?? 'day'),
  };
  const line = findLine(tx.db, sessionId, item.id);
  if (line) return wasFalseStart(tx, line) ? tx.edit('borrowLine', line.id, price) : line;
  const qtyPossible = stockOf(tx.db, item).quantity;
  const draft = { sessionId, itemId: item.id, containerId, qtyPossible, ...price };
  return tx.create('borrowLine', draft, lineId(sessionId, item.id));
}

export function movementsOn(db: Catalogue, line: BorrowLine): readonly Movement[] {
  return movementsByLine(db, line.id);
}

type MovementDetails = Pick<DraftOf<'movement'>, 'kind' | 'qty'> & Partial<DraftOf<'movement'>>;

export function move(tx: Tx, line: BorrowLine, details: MovementDetails, id?: string): Movement {
  const { sessionId, itemId } = line;
  const seen = id ? [] : seenOf(movementsOn(tx.db, line));
  const draft = { sessionId, itemId, lineId: line.id, at: tx.now, seen, ...details };
  return tx.create('movement', draft, id);
}
