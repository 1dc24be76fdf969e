/** Lends that two phones made unaware of each other, and that together pass the plan or the stock. */
import type { Catalogue } from '../data/catalogue';
import type { Tx } from '../data/transaction';
import type { BorrowLine } from '../records/registry';
import { countsOf } from './lines';
import { overlapOn, type Overlap } from './overlap';

export interface Overload extends Overlap {
  line: BorrowLine;
  limit: number;
}

function limitOf(db: Catalogue, line: BorrowLine): number {
  const { qtyPlanned, qtyPossible } = line;
  // While more is out than is owned, the item itself is flagged.
  const byStock = countsOf(db, line).stillOut <= qtyPossible && qtyPossible;
  return Math.min(qtyPlanned || Infinity, byStock || Infinity);
}

export function overloadOn(db: Catalogue, line: BorrowLine): Overload | undefined {
  const limit = limitOf(db, line);
  if (countsOf(db, line).qtyOut <= limit) return undefined;
  const overlap = overlapOn(db, line, 'lend', limit);
  return overlap.by > 0 ? { ...overlap, line, limit } : undefined;
}

/** Units that came back, or were bought, since the line was added can go out on it too. */
export function allowForStock(tx: Tx, line: BorrowLine, owned: number): void {
  const { qtyReturned, qtyMissing } = countsOf(tx.db, line);
  const qtyPossible = owned + qtyReturned + qtyMissing;
  if (qtyPossible <= line.qtyPossible || overloadOn(tx.db, line)) return;
  tx.edit('borrowLine', line.id, { qtyPossible });
}

/** Raises a line's limits to what it has lent, once a person has vouched for that. */
export function acceptLoad(tx: Tx, lineId: string): void {
  const line = tx.need('borrowLine', lineId);
  const raised = (limit: number): number => limit && Math.max(limit, countsOf(tx.db, line).qtyOut);
  tx.edit('borrowLine', lineId, {
    qtyPlanned: raised(line.qtyPlanned),
    qtyPossible: raised(line.qtyPossible),
  });
}
