import { listLive, type Catalogue } from '../data/catalogue';
import type { BorrowSession } from '../records/registry';
import { wordsOf } from '../search/textIndex';
import { fold, nameKey } from '../text/fold';
import { billOf } from './bill';
import { byAge } from './entries';
import { gather } from './lists';
import { hasCreditDue } from './proposals';
import { dueOf, statusOf, type SessionStatus } from './sessions';
import { stillOutByItem, type ItemOut } from './stillOut';

const REFERENCE_LENGTH = 8;
const STATUSES = ['overdue', 'open', 'upcoming', 'closed'] as const;

/** `unsettled` is a rental with a balance either way, a deposit still held or a credit to give. */
export const sessionFilters = ['all', ...STATUSES, 'unsettled'] as const;
export type SessionFilter = (typeof sessionFilters)[number];

interface Section {
  status: SessionStatus;
  sessions: BorrowSession[];
}

const foldedTexts = new WeakMap<BorrowSession, string>();

function textOf(session: BorrowSession): string {
  const text = foldedTexts.get(session) ?? fold(`${session.borrowerName} ${session.contactNote}`);
  foldedTexts.set(session, text);
  return text;
}

function matching<Row>(rows: readonly Row[], text: string, foldedOf: (row: Row) => string): Row[] {
  const terms = wordsOf(text);
  return rows.filter((row) => terms.every((term) => foldedOf(row).includes(term)));
}

/** What documents call a session by. */
export function referenceOf({ id }: BorrowSession): string {
  return id.slice(0, REFERENCE_LENGTH).toUpperCase();
}

function searchSessions(db: Catalogue, text: string): BorrowSession[] {
  const sessions = listLive(db, 'borrowSession');
  const reference = text.trim().toUpperCase();
  const named = sessions.filter((session) => referenceOf(session) === reference);
  return named.length > 0 ? named : matching(sessions, text, textOf);
}

function isUnsettled(db: Catalogue, session: BorrowSession, now: number): boolean {
  if (!session.isRental) return false;
  const { balance, deposit } = billOf(db, session);
  return balance !== 0 || deposit.held > 0 || hasCreditDue(db, session, now);
}

/** Within each status, what needs someone soonest comes first, and what closed last. */
export function sessionSections(
  db: Catalogue,
  { text, filter, now }: { text: string; filter: SessionFilter; now: number },
): Section[] {
  const rank = (session: BorrowSession, status: SessionStatus): number => {
    if (status === 'closed') return -(session.closedAt ?? 0);
    return status === 'upcoming' ? session.startAt : dueOf(db, session);
  };
  const found = searchSessions(db, text).filter(
    (session) => filter !== 'unsettled' || isUnsettled(db, session, now),
  );
  return STATUSES.filter((status) => [status, 'all', 'unsettled'].includes(filter))
    .map((status) => ({
      status,
      sessions: found
        .filter((session) => statusOf(db, session, now) === status)
        .sort((a, b) => rank(a, status) - rank(b, status) || byAge(a, b)),
    }))
    .filter(({ sessions }) => sessions.length > 0);
}

/** By the item's title or code, or by who has it. */
export function searchStillOut(db: Catalogue, text: string): ItemOut[] {
  return matching(stillOutByItem(db), text, ({ item, holdings }) => {
    const holders = holdings.map(({ session }) => textOf(session));
    return [fold(`${item.title} ${item.qrCode ?? ''}`), ...holders].join(' ');
  });
}

/** The latest session of each borrower, latest first. */
export function recentBorrowers(db: Catalogue): BorrowSession[] {
  const latestFirst = [...listLive(db, 'borrowSession')].sort(byAge).reverse();
  return gather(latestFirst, ({ borrowerName }) => nameKey(borrowerName)).map(([latest]) => latest);
}

/** A name that is already typed in full is not offered. */
export function suggestBorrowers(recent: readonly BorrowSession[], typed: string): BorrowSession[] {
  return matching(recent, typed, textOf).filter(({ borrowerName }) => borrowerName !== typed);
}
