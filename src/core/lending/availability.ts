/** Whether there is enough of an item over a session's dates, given all the other sessions. */
import { laterStamp, type Stamp } from '../clock';
import { getRecord, type Catalogue } from '../data/catalogue';
import type { BorrowLine, BorrowSession, Item } from '../records/registry';
import { stockOf } from '../stock/stock';
import { extensionsOf, standing } from './entries';
import { countsOf, linesOf } from './lines';
import { sumOf } from './lists';
import { dueOf, isClosed, openLinesOf } from './sessions';

interface Claim {
  session: BorrowSession;
  qty: number;
  from: number;
  to: number;
  /** When the plan was made. Units that are out have none: they come before every plan. */
  made?: Stamp;
}

interface Availability {
  item: Item;
  /** Units that no other session needs at the busiest moment. */
  free: number;
  /** The sessions that have the rest at that moment. */
  rivals: BorrowSession[];
}

export interface Clash extends Availability {
  short: number;
}

interface Query {
  session: BorrowSession;
  now: number;
  /** Asks about the days that an extension to this date would add. */
  newDue?: number;
  /** Asks about units that leave now, even if the session starts later. */
  outNow?: boolean;
  /** Asks about the days up to this date only. */
  until?: number;
  /** Leaves out the plans made after this. */
  asOf?: Stamp;
}

/**
 * A plan is for the dates in force when it was made. Once a session has started, an extension is
 * for what is out, so it leaves the unlent rest of a plan where it was.
 */
function planOf(
  db: Catalogue,
  session: BorrowSession,
  line: BorrowLine,
): { made: Stamp; to: number } {
  const planned = laterStamp(line.born, line.stamps.qtyPlanned ?? '');
  const extensions = standing(extensionsOf(db, session.id)).filter(
    ({ at, born }) => at < session.startAt || born < planned,
  );
  return {
    made: [session.stamps.startAt ?? '', ...extensions.map(({ born }) => born)].reduce(
      laterStamp,
      planned,
    ),
    to: Math.max(session.dueAt, ...extensions.map(({ newDue }) => newDue)),
  };
}

function claimsOf(db: Catalogue, line: BorrowLine, now: number): Claim[] {
  const session = getRecord(db, 'borrowSession', line.sessionId);
  if (!session) return [];
  const { stillOut, toLend } = countsOf(db, line);
  const due = dueOf(db, session);
  return [
    // Nobody knows when overdue stock will be back.
    { session, qty: stillOut, from: 0, to: now > due ? Infinity : due },
    { session, qty: toLend, from: session.startAt, ...planOf(db, session, line) },
  ].filter(({ qty }) => qty > 0);
}

export function availabilityOf(db: Catalogue, item: Item, query: Query): Availability {
  const { session, now, newDue, outNow, until, asOf } = query;
  const due = dueOf(db, session);
  const from = outNow ? now : Math.max(now, newDue === undefined ? session.startAt : due);
  // An overdue session has no days left, but what it takes now is gone now.
  const to = Math.max(from + 1, until ?? newDue ?? due);
  const claims = openLinesOf(db, item.id)
    .flatMap((line) => (line.sessionId === session.id ? [] : claimsOf(db, line, now)))
    .filter((claim) => claim.from < to && claim.to > from)
    .filter(({ made }) => !asOf || !made || made < asOf);

  // Demand rises only where a claim starts, so the peak is at one of those moments.
  let peak = { units: 0, claims: [] as Claim[] };
  for (const moment of new Set(claims.map((claim) => Math.max(from, claim.from)))) {
    const active = claims.filter((claim) => claim.from <= moment && moment < claim.to);
    const units = sumOf(active, ({ qty }) => qty);
    if (units > peak.units) peak = { units, claims: active };
  }
  return {
    item,
    free: Math.max(0, stockOf(db, item).quantity - peak.units),
    rivals: [...new Set(peak.claims.map((claim) => claim.session))],
  };
}

export function clashOver(availability: Availability, needed: number): Clash | undefined {
  const short = needed - availability.free;
  return short > 0 ? { ...availability, short } : undefined;
}

/**
 * Plans are served in the order they were made, so only the later booking is short. What is out
 * and an extension are held against every plan, since they take from all of them.
 */
export function clashOn(db: Catalogue, line: BorrowLine, query: Query): Clash | undefined {
  const { session, now, newDue } = query;
  const item = getRecord(db, 'item', line.itemId);
  const { stillOut, toLend } = countsOf(db, line);
  const isOver = isClosed(db, session.id) || (newDue ?? dueOf(db, session)) < now;
  if (!item || isOver || stillOut + toLend === 0) return undefined;
  const clashIf = (applies: boolean, needed: number, more?: Partial<Query>): Clash | undefined =>
    applies ? clashOver(availabilityOf(db, item, { ...query, ...more }), needed) : undefined;
  const startsLater = session.startAt > now;
  if (newDue !== undefined) return clashIf(true, startsLater ? stillOut + toLend : stillOut);

  const plan = planOf(db, session, line);
  const asOf = stillOut === 0 ? plan.made : undefined;
  return (
    clashIf(toLend > 0 && plan.to > now, stillOut + toLend, { until: plan.to, asOf }) ??
    clashIf(stillOut > 0, stillOut, { outNow: true })
  );
}

export function clashesOf(db: Catalogue, query: Query): Clash[] {
  return linesOf(db, query.session.id).flatMap((line) => clashOn(db, line, query) ?? []);
}
