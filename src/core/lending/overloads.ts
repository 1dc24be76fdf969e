/** Finds work that two phones may both have recorded, in steps that are not alike. */
import type { Catalogue } from '../data/catalogue';
import type { Tx } from '../data/transaction';
import type { BorrowLine, Movement } from '../records/registry';
import { byAge, deviceOf, dismissalsOf, isOwn, madeUnaware, standing } from './entries';
import { countsOf, movementsOn } from './lines';
import { unitsIn } from './lists';

export interface Overlap {
  /** The movements in doubt, latest first. */
  movements: Movement[];
  /** Their units beyond what any one phone knew of. */
  by: number;
}

export interface Overload extends Overlap {
  line: BorrowLine;
}

/** Among a line's movements of one kind. Up to `limit` units are taken on trust. */
export function overlapOn(
  db: Catalogue,
  line: BorrowLine,
  kind: Movement['kind'],
  limit = 0,
): Overlap {
  const ofKind = movementsOn(db, line).filter((one) => one.kind === kind);
  const stands = new Set(standing(ofKind));
  // What was undone as a double is still part of what its own phone counted.
  const paired = new Set(dismissalsOf(db, line.sessionId).flatMap(({ entryIds }) => entryIds));
  const made = ofKind.filter((one) => isOwn(one) && (stands.has(one) || paired.has(one.id)));

  let credible = limit;
  let overlap: Overlap = { movements: [], by: 0 };
  for (const [index, latest] of made.sort(byAge).entries()) {
    const soFar = made.slice(0, index + 1);
    const movements = soFar.filter((one) => stands.has(one));
    const known = soFar.filter((one) =>
      stands.has(one) ? !madeUnaware(one, latest) : deviceOf(one) === deviceOf(latest),
    );
    credible = Math.max(credible, unitsIn(known));
    if (!movements.some((one) => madeUnaware(one, latest))) continue;
    overlap = { movements: movements.reverse(), by: Math.max(0, unitsIn(movements) - credible) };
  }
  return overlap;
}

/** While more is out than is owned, the item itself is flagged. */
function limitOf(db: Catalogue, line: BorrowLine): number {
  const { qtyPlanned, qtyOwned } = line;
  if (qtyPlanned > 0) return qtyPlanned;
  return qtyOwned > 0 && countsOf(db, line).stillOut <= qtyOwned ? qtyOwned : Infinity;
}

export function overloadOn(db: Catalogue, line: BorrowLine): Overload | undefined {
  const limit = limitOf(db, line);
  if (countsOf(db, line).qtyOut <= limit) return undefined;
  const overlap = overlapOn(db, line, 'lend', limit);
  return overlap.by > 0 ? { ...overlap, line } : undefined;
}

/** Raises a line's limit to what it has lent, once a person has vouched for that. */
export function acceptLoad(tx: Tx, lineId: string): void {
  const line = tx.need('borrowLine', lineId);
  const limit = line.qtyPlanned > 0 ? 'qtyPlanned' : 'qtyOwned';
  tx.edit('borrowLine', lineId, { [limit]: Math.max(line[limit], countsOf(tx.db, line).qtyOut) });
}
