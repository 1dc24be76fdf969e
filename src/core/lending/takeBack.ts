import { setCondition } from '../catalogue/condition';
import { itemsIn } from '../catalogue/places';
import type { Tx } from '../data/transaction';
import { derivedId } from '../ids';
import type { BorrowLine, Movement } from '../records/registry';
import { fail, ok, type Result } from '../result';
import { stockOf } from '../stock/stock';
import { itemTally, stillLost } from '../stock/tally';
import { liftCondition } from './conditions';
import type { GroupOutcome, NoUnits, OnLine } from './lend';
import { whileOpen, type OnSession } from './lifecycle';
import { countsOf, findLine, linesOf, move, movementsOn } from './lines';
import { sumOf } from './lists';
import { undoEntries, type UndoFailure } from './undo';

/** From best to worst, so that the worst is the condition that the item is left in. */
export const returnStates = ['ok', 'damaged', 'broken', 'missing'] as const;
export type ReturnSplit = Partial<Record<(typeof returnStates)[number], number>>;
type NotOut = { kind: 'notOut'; out: number };
export type ReturnFailure = NotOut | NoUnits | UndoFailure;
export type RecoverFailure = NoUnits | { kind: 'notLost'; lost: number };

interface TakeBack extends OnLine {
  units: ReturnSplit;
  note?: string;
  photoId?: string | null;
  /** Scans that these units take the place of: scan once, then type 154. */
  replaces?: readonly Movement[];
}

export const takeBack = whileOpen((tx, input: TakeBack): Result<Movement[], ReturnFailure> => {
  const { sessionId, itemId, units, note = '', photoId = null, replaces = [] } = input;
  const parts = returnStates
    .map((state) => ({ state, qty: units[state] ?? 0 }))
    .filter(({ qty }) => qty !== 0);
  if (parts.length === 0 || parts.some(({ qty }) => qty < 0)) return fail({ kind: 'noUnits' });
  const overLent = (): number => stockOf(tx.db, tx.need('item', itemId)).overLent;
  const overLentBefore = overLent();
  const undone = undoEntries(tx, { entries: replaces, retyped: true });
  if (!undone.ok) return undone;
  const line = findLine(tx.db, sessionId, itemId);
  const out = line ? countsOf(tx.db, line).stillOut : 0;
  if (!line || sumOf(parts, ({ qty }) => qty) > out) return fail({ kind: 'notOut', out });

  const movements = parts.map(({ state, qty }, index) => {
    if (state !== 'ok') setCondition(tx, { itemId, condition: state });
    const evidence = index === parts.length - 1 && { note, photoId };
    return move(tx, line, { kind: state === 'ok' ? 'return' : state, qty, ...evidence });
  });
  // A retyped return may take off the shelf units that have since left it.
  return overLent() > overLentBefore ? fail({ kind: 'lentAgain' }) : ok(movements);
});

export function splitOf(movements: readonly Movement[]): Required<ReturnSplit> {
  const units = (wanted: Movement['kind']): number =>
    sumOf(movements, ({ kind, qty }) => (kind === wanted ? qty : 0));
  return {
    ok: units('return'),
    damaged: units('damaged'),
    broken: units('broken'),
    missing: units('missing'),
  };
}

function returnLines(tx: Tx, lines: readonly BorrowLine[]): Result<GroupOutcome, NotOut> {
  const movements = lines.flatMap((line) => {
    const qty = countsOf(tx.db, line).stillOut;
    return qty > 0 ? move(tx, line, { kind: 'return', qty }) : [];
  });
  return movements.length > 0 ? ok({ movements, short: [] }) : fail({ kind: 'notOut', out: 0 });
}

export const returnAll = whileOpen((tx, { sessionId }: OnSession) =>
  returnLines(tx, linesOf(tx.db, sessionId)),
);

/** Takes back what went out in a box or belongs in it. It is short of what is out elsewhere. */
export const returnContainer = whileOpen(
  (
    tx,
    { sessionId, containerId }: OnSession & { containerId: string },
  ): Result<GroupOutcome, NotOut> => {
    const lines = linesOf(tx.db, sessionId).filter((line) =>
      [line, tx.need('item', line.itemId)].some((held) => held.containerId === containerId),
    );
    const returned = returnLines(tx, lines);
    if (!returned.ok) return returned;
    const short = itemsIn(tx.db, containerId)
      .map((item) => ({ item, qty: itemTally(tx.db, item.id).out }))
      .filter(({ qty }) => qty > 0);
    return ok({ ...returned.value, short });
  },
);

/** Brings found or repaired units back to stock. Their session may have closed long ago. */
export function recover(
  tx: Tx,
  { lossId, qty }: { lossId: string; qty: number },
): Result<Movement, RecoverFailure> {
  const loss = tx.need('movement', lossId);
  const lost = stillLost(tx.db, lossId);
  if (qty < 1) return fail({ kind: 'noUnits' });
  if (qty > lost) return fail({ kind: 'notLost', lost });
  const line = tx.need('borrowLine', loss.lineId);
  const turn = movementsOn(tx.db, line).filter(({ resolves }) => resolves === lossId).length;
  const kind = loss.kind === 'missing' ? 'found' : 'repaired';
  const id = derivedId('recover', lossId, turn, qty);
  const movement = move(tx, line, { kind, qty, resolves: lossId }, id);
  liftCondition(tx, loss);
  return ok(movement);
}
