import { itemsIn } from '../catalogue/places';
import type { Tx } from '../data/transaction';
import type { BorrowLine, Item, Movement } from '../records/registry';
import { fail, ok, type Result } from '../result';
import { lostSinceOk } from '../stock/losses';
import { stockOf } from '../stock/stock';
import { sortByText } from '../text/fold';
import { whileOpen, type OnSession } from './lifecycle';
import { countsOf, ensureLine, findLine, linesOf, move } from './lines';
import { allowForStock } from './overloads';
import { undoEntries, type UndoFailure } from './undo';

export interface OnLine extends OnSession {
  itemId: string;
}
export type NoUnits = { kind: 'noUnits' };
export type LendFailure =
  { kind: 'notAvailable'; available: number } | { kind: 'flagged' } | NoUnits | UndoFailure;

/** What a box, a kit or a plan moved, and what it should have moved but could not. */
export interface GroupOutcome {
  movements: Movement[];
  short: { item: Item; qty: number }[];
}

interface Lend extends OnLine {
  qty: number;
  /** Scans that this quantity takes the place of: scan once, then type 180. */
  replaces?: readonly Movement[];
}

export const lend = whileOpen(
  (tx, { sessionId, itemId, qty, replaces = [] }: Lend): Result<Movement, LendFailure> => {
    if (qty < 1) return fail({ kind: 'noUnits' });
    const undone = undoEntries(tx, { entries: replaces, retyped: true });
    if (!undone.ok) return undone;
    const item = tx.need('item', itemId);
    const { available, quantity } = stockOf(tx.db, item);
    if (qty > available) return fail({ kind: 'notAvailable', available });
    const line = ensureLine(tx, sessionId, item);
    // Surplus returns would swallow this lend, and its units would seem to be on the shelf.
    if (countsOf(tx.db, line).excess > 0) return fail({ kind: 'flagged' });
    allowForStock(tx, line, quantity);
    return ok(move(tx, line, { kind: 'lend', qty }));
  },
);

function lendWhatIsThere(
  tx: Tx,
  sessionId: string,
  wanted: readonly { item: Item; qty: number }[],
  containerId?: string,
): Result<GroupOutcome, LendFailure> {
  const outcome: GroupOutcome = { movements: [], short: [] };
  for (const { item, qty } of wanted) {
    const there = Math.min(qty, stockOf(tx.db, item).available);
    if (there < qty) outcome.short.push({ item, qty: qty - there });
    if (there < 1) continue;
    ensureLine(tx, sessionId, item, containerId);
    const lent = lend(tx, { sessionId, itemId: item.id, qty: there });
    if (!lent.ok) return lent;
    outcome.movements.push(lent.value);
  }
  return ok(outcome);
}

function contentsOf(tx: Tx, containerId: string): Item[] {
  return sortByText(itemsIn(tx.db, containerId), ({ title }) => title);
}

/** Lost units belong in the kit until a count or a write-off, so the crew is told of them. */
function fullSetOf({ db }: Tx, item: Item): number {
  const { quantity } = stockOf(db, item);
  const { missing, broken } = lostSinceOk(db, item.id);
  return Math.max(quantity, Math.min(item.quantity, quantity + missing + broken));
}

/** Lends all that a box or kit holds, or as much of it as the session has planned. */
export const lendContainer = whileOpen(
  (tx, { sessionId, containerId }: OnSession & { containerId: string }) => {
    const wanted = contentsOf(tx, containerId).map((item) => {
      const line = findLine(tx.db, sessionId, item.id);
      // A plan that was set back to 0 still has its stamp.
      if (line?.stamps.qtyPlanned) return { item, qty: countsOf(tx.db, line).toLend };
      return { item, qty: fullSetOf(tx, item) - (line ? countsOf(tx.db, line).stillOut : 0) };
    });
    return lendWhatIsThere(tx, sessionId, wanted, containerId);
  },
);

export const lendPlanned = whileOpen((tx, { sessionId }: OnSession) => {
  const wanted = linesOf(tx.db, sessionId).map((line) => ({
    item: tx.need('item', line.itemId),
    qty: countsOf(tx.db, line).toLend,
  }));
  return lendWhatIsThere(tx, sessionId, wanted);
});

/** A plan is never refused for want of stock: a clash is a warning. 0 takes it off the plan. */
export const plan = whileOpen(
  (tx, { sessionId, itemId, qty }: OnLine & { qty: number }): Result<BorrowLine, never> => {
    const line = ensureLine(tx, sessionId, tx.need('item', itemId));
    return ok(tx.edit('borrowLine', line.id, { qtyPlanned: qty }));
  },
);

/** Plans all that a box or kit holds. */
export const planContainer = whileOpen(
  (tx, { sessionId, containerId }: OnSession & { containerId: string }): Result<void, never> => {
    for (const item of contentsOf(tx, containerId)) {
      ensureLine(tx, sessionId, item, containerId);
      plan(tx, { sessionId, itemId: item.id, qty: stockOf(tx.db, item).quantity });
    }
    return ok();
  },
);
