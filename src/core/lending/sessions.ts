import { getLive, type Catalogue } from '../data/catalogue';
import { joinedIndex } from '../data/joinedIndex';
import { diffTable } from '../data/table';
import type { BorrowLine, BorrowSession } from '../records/registry';
import { sessionsWithUnitsOut, sessionTally } from '../stock/tally';
import { byAge, extensionsOf, standing } from './entries';
import { sessionFlags } from './flags';
import { isUsed, linesBySession } from './lines';

/** An upcoming session is a booking: it starts later, and nothing is out on it yet. */
export type SessionStatus = 'overdue' | 'open' | 'upcoming' | 'closed';

const LEDGERS = ['borrowLine', 'movement', 'extension', 'charge', 'payment', 'dismissal'] as const;

/** Work that the closing phone had not heard of opens the session again. */
function staysClosed(db: Catalogue, session: BorrowSession): boolean {
  if (session.closedAt === null) return false;
  const { out, lends } = sessionTally(db, session.id);
  return out === 0 && lends <= session.lendsAtClose && sessionFlags(db, session).length === 0;
}

interface Open {
  sessions: Map<string, BorrowSession>;
  /** The ids of each item's lines on them, so that a scan reads none of its past. */
  lines: Map<string, Set<string>>;
}

function review(open: Open, db: Catalogue, sessionId: string): void {
  const { sessions } = open;
  const wasOpen = sessions.has(sessionId);
  const session = getLive(db, 'borrowSession', sessionId);
  if (session && !staysClosed(db, session)) sessions.set(sessionId, session);
  else sessions.delete(sessionId);
  if (sessions.has(sessionId) === wasOpen) return;
  for (const line of linesBySession(db, sessionId)) reviewLine(open, line);
}

function reviewLine({ sessions, lines }: Open, { id, itemId, sessionId }: BorrowLine): void {
  if (sessions.has(sessionId)) lines.set(itemId, (lines.get(itemId) ?? new Set<string>()).add(id));
  else lines.get(itemId)?.delete(id);
}

const openIn = joinedIndex(
  (): Open => ({ sessions: new Map(), lines: new Map() }),
  (open, before, db) => {
    const touched = new Set<string | undefined>();
    diffTable(before?.borrowSession, db.borrowSession, (old, row) => touched.add((row ?? old)?.id));
    for (const type of LEDGERS) {
      if (!before) break;
      diffTable<{ sessionId: string }>(before[type], db[type], (old, row) =>
        touched.add((row ?? old)?.sessionId),
      );
    }
    for (const id of touched) if (id) review(open, db, id);
    if (!before) return;
    diffTable(before.borrowLine, db.borrowLine, (_old, line) => line && reviewLine(open, line));
  },
  'borrowSession',
);

export function isClosed(db: Catalogue, sessionId: string): boolean {
  return !openIn(db).sessions.has(sessionId);
}

/** Every session that is not closed, bookings included, in no particular order. */
export function openSessions(db: Catalogue): BorrowSession[] {
  return [...openIn(db).sessions.values()];
}

export function openLinesOf(db: Catalogue, itemId: string): BorrowLine[] {
  return [...(openIn(db).lines.get(itemId) ?? [])]
    .flatMap((id) => getLive(db, 'borrowLine', id) ?? [])
    .filter((line) => isUsed(db, line))
    .sort(byAge);
}

/** The open sessions and bookings that an item is on. While there is one, it cannot be deleted. */
export function openSessionsOf(db: Catalogue, itemId: string): BorrowSession[] {
  return openLinesOf(db, itemId).flatMap((line) => openIn(db).sessions.get(line.sessionId) ?? []);
}

/** The due date in force: the one first agreed, or the furthest extension. */
export function dueOf(db: Catalogue, session: BorrowSession, asOf = Infinity): number {
  const made = standing(extensionsOf(db, session.id)).filter(({ at }) => at <= asOf);
  return Math.max(session.dueAt, ...made.map(({ newDue }) => newDue));
}

export function statusOf(db: Catalogue, session: BorrowSession, now: number): SessionStatus {
  if (isClosed(db, session.id)) return 'closed';
  if (sessionTally(db, session.id).out > 0) return now > dueOf(db, session) ? 'overdue' : 'open';
  return session.startAt > now ? 'upcoming' : 'open';
}

/** The tab bar asks at start-up, so this leaves closed sessions unread. */
export function overdueCount(db: Catalogue, now: number): number {
  return sessionsWithUnitsOut(db)
    .flatMap((id) => getLive(db, 'borrowSession', id) ?? [])
    .filter((session) => now > dueOf(db, session)).length;
}
