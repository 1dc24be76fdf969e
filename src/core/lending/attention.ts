/** What happened in the warehouse is never refused afterwards. It is listed here, to be settled. */
import type { Catalogue } from '../data/catalogue';
import { groupBy } from '../data/indexes';
import type { Tx } from '../data/transaction';
import { derivedId } from '../ids';
import type { BorrowLine, BorrowSession, Item, Movement } from '../records/registry';
import { ok, type Result } from '../result';
import { sinceCount } from '../stock/counts';
import { countStock, stockOf } from '../stock/stock';
import { stillLost } from '../stock/tally';
import type { Duplicate } from './duplicates';
import { byAge, standing } from './entries';
import { sessionFlags, type SessionFlag } from './flags';
import { countsOf, move, movementsOn } from './lines';
import { moveCharges } from './proposals';
import { openSessions } from './sessions';
import { stillOutByItem, type ItemOut } from './stillOut';
import { recover } from './takeBack';
import { retract } from './undo';

type OverLent = ItemOut & { kind: 'overLent'; key: string; by: number };
/** Lost units are back, and the last count may or may not hold them. */
type CountInDoubt = { kind: 'countInDoubt'; key: string; item: Item; by: number };
export type Flag = SessionFlag | OverLent | CountInDoubt;

export interface Subject {
  sessionId?: string;
  itemId?: string;
}

/** Either the records are a mistake and the surplus comes off, or they are true and stay. */
export type Verdict = 'mistake' | 'happened';

/** If more came back than went out, nothing is missing. Reports of harm are the last to go. */
const SURPLUS_ORDER = ['missing', 'return', 'damaged', 'broken'] as const;

const itemsByCount = groupBy('item', ({ lossesCounted }) => (lossesCounted ? 'afterLosses' : null));

export function doubtOn(db: Catalogue, item: Item): CountInDoubt | undefined {
  const by = sinceCount(db, item).inDoubt;
  return by > 0 ? { kind: 'countInDoubt', key: `count ${item.id}`, item, by } : undefined;
}

export function allFlags(db: Catalogue): Flag[] {
  const overLent = stillOutByItem(db).flatMap((out): OverLent[] => {
    const by = stockOf(db, out.item).overLent;
    return by > 0 ? [{ ...out, kind: 'overLent', key: out.item.id, by }] : [];
  });
  const inDoubt = itemsByCount(db, 'afterLosses')
    .flatMap((item) => doubtOn(db, item) ?? [])
    .sort((a, b) => byAge(a.item, b.item));
  const sessions = openSessions(db).sort(byAge);
  return [...sessions.flatMap((session) => sessionFlags(db, session)), ...overLent, ...inDoubt];
}

export function sessionsIn(flag: Flag): BorrowSession[] {
  if (flag.kind === 'countInDoubt') return [];
  return flag.kind === 'overLent' ? flag.holdings.map(({ session }) => session) : [flag.session];
}

/** With no subject, every flag concerns it. */
export function concerns(flag: Flag, { sessionId, itemId }: Subject): boolean {
  if (itemId) return 'item' in flag && flag.item.id === itemId;
  return !sessionId || sessionsIn(flag).some(({ id }) => id === sessionId);
}

export function newestOf(db: Catalogue, line: BorrowLine, kind: Movement['kind']): Movement[] {
  return standing(movementsOn(db, line))
    .filter((movement) => movement.kind === kind)
    .sort(byAge)
    .reverse();
}

/** Undoes a movement. What was found of it, and charged for it, passes to the one that stands. */
function supersede(tx: Tx, wrong: Movement, right?: Movement): void {
  if (right) {
    const recovered = stillLost(tx.db, right.id) - stillLost(tx.db, wrong.id);
    if (recovered > 0) recover(tx, { lossId: right.id, qty: recovered });
  }
  moveCharges(tx, wrong, right);
  retract(tx, wrong);
}

/** Takes units off these movements in turn, by undoing each and writing again what is left. */
function trim(tx: Tx, line: BorrowLine, movements: readonly Movement[], units: number): void {
  let surplus = units;
  for (const movement of movements) {
    if (surplus <= 0) return;
    const { id, kind, at, note, photoId } = movement;
    const qty = movement.qty - surplus;
    const rest = { kind, qty, at, note, photoId };
    supersede(tx, movement, qty > 0 ? move(tx, line, rest, derivedId('rest', id, qty)) : undefined);
    surplus -= movement.qty;
  }
}

function trimReturns(tx: Tx, line: BorrowLine): void {
  const returns = SURPLUS_ORDER.flatMap((kind) => newestOf(tx.db, line, kind));
  trim(tx, line, returns, countsOf(tx.db, line).excess);
}

function lendSurplus(tx: Tx, line: BorrowLine): void {
  const qty = countsOf(tx.db, line).excess;
  const turn = movementsOn(tx.db, line).filter(({ kind }) => kind === 'lend').length;
  const at = tx.need('borrowSession', line.sessionId).startAt;
  move(tx, line, { kind: 'lend', qty, at }, derivedId('surplus', line.id, turn, qty));
}

function settleDuplicate(tx: Tx, { kept, extra }: Duplicate, verdict: Verdict): void {
  const entryIds: [string, string] = kept.id < extra.id ? [kept.id, extra.id] : [extra.id, kept.id];
  const { sessionId } = kept;
  tx.create('dismissal', { sessionId, entryIds }, derivedId('dismissal', ...entryIds));
  if (extra.type !== 'movement') {
    if (verdict === 'mistake') retract(tx, extra);
  } else if (verdict === 'mistake') supersede(tx, extra, tx.need('movement', kept.id));
  else trimReturns(tx, tx.need('borrowLine', extra.lineId));
}

/** The sessions that lent last give way first. */
function trimLends(tx: Tx, { item, holdings }: OverLent): void {
  const lends = holdings.flatMap(({ line }) => newestOf(tx.db, line, 'lend'));
  for (const lent of lends.sort(byAge).reverse()) {
    const line = tx.need('borrowLine', lent.lineId);
    const { overLent } = stockOf(tx.db, item);
    trim(tx, line, [lent], Math.min(overLent, countsOf(tx.db, line).stillOut));
  }
}

/** A flag that someone else has settled meanwhile is left as they settled it. */
export function settleFlag(
  tx: Tx,
  { key, verdict }: { key: string; verdict: Verdict },
): Result<void, never> {
  const flag = allFlags(tx.db).find((each) => each.key === key);
  if (flag?.kind === 'duplicate') {
    for (const pair of flag.pairs) settleDuplicate(tx, pair, verdict);
  } else if (flag?.kind === 'overReturned') {
    for (const line of flag.lines) (verdict === 'mistake' ? trimReturns : lendSurplus)(tx, line);
  } else if (flag?.kind === 'overLent') {
    if (verdict === 'mistake') trimLends(tx, flag);
    else countStock(tx, flag.item.id, flag.qty);
  } else if (flag?.kind === 'countInDoubt') {
    const { quantity } = stockOf(tx.db, flag.item);
    countStock(tx, flag.item.id, verdict === 'mistake' ? quantity : quantity + flag.by);
  }
  return ok();
}
