import { getLive, type Catalogue } from '../data/catalogue';
import { joinedIndex } from '../data/joinedIndex';
import { diffTable } from '../data/table';
import type { BorrowSession } from '../records/registry';
import { sessionTally } from '../stock/tally';
import { extensionsOf, standing } from './entries';
import { sessionFlags } from './flags';
import { linesOfItem } from './lines';

/** An upcoming session is a booking: it starts later, and nothing is out on it yet. */
export type SessionStatus = 'overdue' | 'open' | 'upcoming' | 'closed';

const LEDGERS = ['borrowLine', 'movement', 'extension', 'charge', 'payment', 'dismissal'] as const;

/** Work that the closing phone had not heard of opens the session again. */
function staysClosed(db: Catalogue, session: BorrowSession): boolean {
  if (session.closedAt === null) return false;
  const { out, lends } = sessionTally(db, session.id);
  return out === 0 && lends <= session.lendsAtClose && sessionFlags(db, session).length === 0;
}

const openById = joinedIndex(
  () => new Map<string, BorrowSession>(),
  (open, before, db) => {
    const touched = new Set<string | undefined>();
    diffTable(before?.borrowSession, db.borrowSession, (old, row) => touched.add((row ?? old)?.id));
    for (const type of LEDGERS) {
      if (!before) break;
      diffTable<{ sessionId: string }>(before[type], db[type], (old, row) =>
        touched.add((row ?? old)?.sessionId),
      );
    }
    for (const id of touched) {
      const session = getLive(db, 'borrowSession', id);
      if (session && !staysClosed(db, session)) open.set(session.id, session);
      else if (id) open.delete(id);
    }
  },
);

export function isClosed(db: Catalogue, sessionId: string): boolean {
  return !openById(db).has(sessionId);
}

/** Every session that is not closed, bookings included, in no particular order. */
export function openSessions(db: Catalogue): BorrowSession[] {
  return [...openById(db).values()];
}

/** The open sessions and bookings that an item is on. While there is one, it cannot be deleted. */
export function openSessionsOf(db: Catalogue, itemId: string): BorrowSession[] {
  return linesOfItem(db, itemId).flatMap((line) => openById(db).get(line.sessionId) ?? []);
}

/** The due date in force: the one first agreed, or the furthest extension. */
export function dueOf(db: Catalogue, session: BorrowSession): number {
  const extended = standing(extensionsOf(db, session.id)).map(({ newDue }) => newDue);
  return Math.max(session.dueAt, ...extended);
}

export function statusOf(db: Catalogue, session: BorrowSession, now: number): SessionStatus {
  if (isClosed(db, session.id)) return 'closed';
  if (sessionTally(db, session.id).out > 0) return now > dueOf(db, session) ? 'overdue' : 'open';
  return session.startAt > now ? 'upcoming' : 'open';
}

export function overdueCount(db: Catalogue, now: number): number {
  return openSessions(db).filter((session) => statusOf(db, session, now) === 'overdue').length;
}
