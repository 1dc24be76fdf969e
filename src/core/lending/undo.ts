import { setCondition } from '../catalogue/condition';
import { getRecord } from '../data/catalogue';
import type { Tx } from '../data/transaction';
import type { Charge, Movement } from '../records/registry';
import { fail, ok, type Result } from '../result';
import { stockOf } from '../stock/stock';
import { isLoss, lineTally, stillLost, stillOut } from '../stock/tally';
import { depositOf } from './bill';
import { liftCondition } from './conditions';
import { byAge, chargesOf, reverse, standing, undoId, type Entry, type UndoMarks } from './entries';
import type { SessionClosed } from './lifecycle';
import { countsOf } from './lines';
import { sumOf } from './lists';
import { isClosed } from './sessions';

export type UndoFailure =
  | SessionClosed
  | {
      kind:
        'alreadyReturned' | 'alreadyRecovered' | 'alreadyCredited' | 'lentAgain' | 'depositUsed';
    };

/** Undoes an entry, and the change of condition that came with it. */
export function retract(tx: Tx, entry: Entry, marks?: UndoMarks): void {
  reverse(tx, entry, marks);
  if (entry.type !== 'movement') return;
  if (entry.resolves === null) return liftCondition(tx, entry);
  const condition = entry.kind === 'found' ? 'missing' : 'broken';
  setCondition(tx, { itemId: entry.itemId, condition });
}

function movementObstacle({ db }: Tx, movement: Movement): UndoFailure | undefined {
  if (movement.kind === 'lend' && stillOut(lineTally(db, movement.lineId)) < movement.qty) {
    return { kind: 'alreadyReturned' };
  }
  const recovered = isLoss(movement) && stillLost(db, movement.id) < movement.qty;
  return recovered ? { kind: 'alreadyRecovered' } : undefined;
}

/** Whether it put units on the shelf that have since left it. */
function isLentAgain(tx: Tx, entry: Entry): boolean {
  if (entry.type !== 'movement' || entry.kind === 'lend' || isLoss(entry)) return false;
  const { excess } = countsOf(tx.db, tx.need('borrowLine', entry.lineId));
  return entry.qty - excess > stockOf(tx.db, tx.need('item', entry.itemId)).available;
}

/** Payments, credits, finds and repairs come after closing, so they can be undone after it too. */
export function outlivesClosing(entry: Entry): boolean {
  if (entry.type === 'charge') return entry.kind === 'credit';
  return entry.type === 'payment' || (entry.type === 'movement' && entry.resolves !== null);
}

/** Whether a credit would be left with no charge to stand against. */
function isCredited({ db }: Tx, { id, sessionId, sourceId }: Charge): boolean {
  const others = standing(chargesOf(db, sessionId)).filter(
    (each) => each.sourceId === sourceId && each.id !== id,
  );
  return sumOf(others, ({ covers }) => covers) < 0;
}

function obstacleTo(tx: Tx, entry: Entry): UndoFailure | undefined {
  if (isClosed(tx.db, entry.sessionId) && !outlivesClosing(entry)) return { kind: 'sessionClosed' };
  if (entry.type === 'payment') {
    const used = entry.kind === 'deposit' && depositOf(tx.db, entry.sessionId).held < entry.amount;
    return used ? { kind: 'depositUsed' } : undefined;
  }
  if (entry.type === 'charge' && entry.covers > 0 && isCredited(tx, entry))
    return { kind: 'alreadyCredited' };
  return entry.type === 'movement' ? movementObstacle(tx, entry) : undefined;
}

/** With `retyped`, the caller writes what takes their place, and the timeline shows only that. */
export function undoEntries(
  tx: Tx,
  { entries, retyped = false }: { entries: readonly Entry[]; retyped?: boolean },
): Result<void, UndoFailure> {
  for (const { type, id } of [...entries].sort(byAge).reverse()) {
    const entry = tx.need(type, id);
    if (entry.reverses !== null || getRecord(tx.db, type, undoId(entry))) continue;
    const obstacle = obstacleTo(tx, entry);
    if (obstacle) return fail(obstacle);
    if (!retyped && isLentAgain(tx, entry)) return fail({ kind: 'lentAgain' });
    retract(tx, entry, { retyped });
  }
  return ok();
}
