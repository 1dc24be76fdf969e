/** What happened in the warehouse is never refused afterwards. It is listed here, to be settled. */
import type { Catalogue } from '../data/catalogue';
import { groupBy } from '../data/indexes';
import type { BorrowLine, BorrowSession, Item, Movement } from '../records/registry';
import { sinceCount } from '../stock/counts';
import { stockOf } from '../stock/stock';
import { byAge, madeUnaware, standing } from './entries';
import { sessionFlags, type SessionFlag } from './flags';
import { countsOf, movementsOn } from './lines';
import { openSessions } from './sessions';
import { stillOutByItem, type ItemOut } from './stillOut';

export type OverLent = ItemOut & { kind: 'overLent'; key: string; by: number };
/** Lost units are back, and the last count may or may not hold them. */
type CountInDoubt = { kind: 'countInDoubt'; key: string; item: Item; by: number };
export type Flag = SessionFlag | OverLent | CountInDoubt;

export interface Subject {
  sessionId?: string;
  itemId?: string;
}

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

/**
 * Whether missing units are the likeliest of a line's surplus returns: they could be all of it, or
 * another phone's return contradicts them.
 */
export function missingInDoubt(db: Catalogue, line: BorrowLine): boolean {
  const { qtyMissing, excess } = countsOf(db, line);
  const back = standing(movementsOn(db, line)).filter(
    (one) => one.kind !== 'lend' && !one.resolves,
  );
  const isContested = (lost: Movement): boolean => back.some((one) => madeUnaware(lost, one));
  return qtyMissing >= excess || newestOf(db, line, 'missing').some(isContested);
}

export function newestOf(db: Catalogue, line: BorrowLine, kind: Movement['kind']): Movement[] {
  return standing(movementsOn(db, line))
    .filter((movement) => movement.kind === kind)
    .sort(byAge)
    .reverse();
}
