/** Finds a load that two phones may both have recorded, in steps that are not alike. */
import type { Catalogue } from '../data/catalogue';
import type { Tx } from '../data/transaction';
import type { BorrowLine, Movement } from '../records/registry';
import { byAge, isOwn, madeUnaware, standing } from './entries';
import { countsOf, movementsOn } from './lines';
import { unitsIn } from './lists';

export interface Overload {
  line: BorrowLine;
  /** The lends in doubt, latest first. */
  lends: Movement[];
  /** Their units beyond the limit, and beyond what any one phone knew of. */
  by: number;
}

/** While more is out than is owned, the item itself is flagged. */
function limitOf(db: Catalogue, line: BorrowLine): number {
  const { qtyPlanned, qtyOwned } = line;
  if (qtyPlanned > 0) return qtyPlanned;
  return qtyOwned > 0 && countsOf(db, line).stillOut <= qtyOwned ? qtyOwned : Infinity;
}

export function overloadOn(db: Catalogue, line: BorrowLine): Overload | undefined {
  let credible = limitOf(db, line);
  if (countsOf(db, line).qtyOut <= credible) return undefined;
  const lends = standing(movementsOn(db, line)).filter((one) => one.kind === 'lend' && isOwn(one));

  let overload: Overload | undefined;
  for (const [index, lend] of lends.sort(byAge).entries()) {
    const soFar = lends.slice(0, index + 1);
    const known = soFar.filter((other) => !madeUnaware(other, lend));
    credible = Math.max(credible, unitsIn(known));
    const by = unitsIn(soFar) - credible;
    if (by > 0) overload = { line, by, lends: soFar.reverse() };
  }
  return overload;
}

/** Raises a line's limit to what it has lent, once a person has vouched for that. */
export function acceptLoad(tx: Tx, lineId: string): void {
  const line = tx.need('borrowLine', lineId);
  const limit = line.qtyPlanned > 0 ? 'qtyPlanned' : 'qtyOwned';
  tx.edit('borrowLine', lineId, { [limit]: Math.max(line[limit], countsOf(tx.db, line).qtyOut) });
}
