/** The rent on units that stay out past their due date, for late fees and extension fees alike. */
import { getRecord, type Catalogue } from '../data/catalogue';
import { createdAt, type BorrowLine, type BorrowSession, type Movement } from '../records/registry';
import { extraRent, type BillLine } from './bill';
import { byAge, CORRECTION_MS, movementsOf, standing } from './entries';
import { gather, sumOf, unitsIn } from './lists';
import { daysOn, rentalDays } from './periods';
import { dueOf } from './sessions';

interface Units {
  qty: number;
  at: number;
}

/** Units of one line that left together and, if they are back, came back together. */
interface Trip {
  line: BorrowLine;
  qty: number;
  leftAt: number;
  backAt?: number;
}

/** Takes up to so many units off the front of a queue. */
function take(queue: readonly Units[], wanted: number): Units[] {
  const taken: Units[] = [];
  let left = wanted;
  for (const units of queue) {
    if (left === 0) break;
    const qty = Math.min(left, units.qty);
    if (qty > 0) taken.push({ qty, at: units.at });
    units.qty -= qty;
    left -= qty;
  }
  return taken;
}

/** When the units of a line's lends, or of its returns, moved. A correction keeps the first time. */
function timesOf(entries: Movement[]): Units[] {
  const moved = new Map<string, Units[]>();
  const undone: (Units & { undoneAt: number })[] = [];
  for (const { id, reverses, remedy, qty, at } of entries.sort(byAge)) {
    if (reverses === null) {
      const recent = undone.filter(
        ({ undoneAt }) => at >= undoneAt && at - undoneAt <= CORRECTION_MS,
      );
      moved.set(id, take([...recent, { qty, at }], qty));
    } else if (!remedy) {
      for (const units of moved.get(reverses) ?? []) undone.push({ ...units, undoneAt: at });
    }
  }
  return standing(entries)
    .flatMap(({ id }) => moved.get(id) ?? [])
    .sort((a, b) => a.at - b.at);
}

/** Units are alike, so those that left first are taken to come back first. */
function tripsOf(db: Catalogue, sessionId: string): Trip[] {
  return gather(movementsOf(db, sessionId), ({ lineId }) => lineId).flatMap((movements) => {
    const line = getRecord(db, 'borrowLine', movements[0].lineId);
    if (!line) return [];
    const out = timesOf(movements.filter(({ kind }) => kind === 'lend'));
    const back = timesOf(movements.filter(({ kind, resolves }) => kind !== 'lend' && !resolves));
    const tripsBack = (units: number, backAt?: number): Trip[] =>
      take(out, units).map(({ qty, at }) => ({ line, qty, leftAt: at, backAt }));
    return [...back.flatMap(({ qty, at }) => tripsBack(qty, at)), ...tripsBack(Infinity)];
  });
}

/** The first lends on a rental that is entered after it ended say what went out at its start. */
function leftOverdue(db: Catalogue, session: BorrowSession, leftAt: number): boolean {
  const entered = createdAt(session);
  const isBackdated = entered > session.dueAt && leftAt - entered <= CORRECTION_MS;
  return !isBackdated && leftAt > dueOf(db, session, leftAt);
}

/**
 * An extension's fee is for what was still out, so it does not excuse what had come back late.
 * Units that left after the due date are billed the session's days too, so they have those first.
 */
function daysPastDue(db: Catalogue, session: BorrowSession, trip: Trip, until: number): number {
  const { startAt, dueAt, timeZone } = session;
  const { leftAt, backAt } = trip;
  if (until <= dueAt) return 0;
  const days = rentalDays(startAt, dueAt, timeZone);
  const paidTo = leftOverdue(db, session, leftAt) ? daysOn(leftAt, days, timeZone) : 0;
  const due = Math.max(paidTo, dueOf(db, session, backAt));
  return until > due ? rentalDays(due, until, timeZone) : 0;
}

/** The working of the late fee: each line's late units, by how many days they were late. */
export function lateLines(
  db: Catalogue,
  session: BorrowSession,
  now: number,
): (BillLine & { days: number })[] {
  const isPastDue = (at: number): boolean => at > session.dueAt;
  if (!isPastDue(now) && !movementsOf(db, session.id).some(({ at }) => isPastDue(at))) return [];
  const trips = tripsOf(db, session.id).map((trip) => ({
    ...trip,
    days: daysPastDue(db, session, trip, trip.backAt ?? now),
  }));
  return gather(trips, ({ line, days }) => `${line.id} ${days}`).flatMap((alike) => {
    const [{ line, days }] = alike;
    const qty = unitsIn(alike);
    const amount = extraRent(line, qty, days);
    return amount > 0 ? { line, qty, days, amount } : [];
  });
}

/** What it costs to keep all that is still out until then. */
export function rentToKeep(db: Catalogue, session: BorrowSession, until: number): number {
  const stillOut = tripsOf(db, session.id).filter(({ backAt }) => backAt === undefined);
  return sumOf(stillOut, (trip) =>
    extraRent(trip.line, trip.qty, daysPastDue(db, session, trip, until)),
  );
}
