import { getLive, type Catalogue } from '../data/catalogue';
import type { BorrowLine, BorrowSession, Movement } from '../records/registry';
import { lineTally, stillLost } from '../stock/tally';
import { byAge } from './entries';
import { linesOfItem, movementsOn } from './lines';
import { isClosed } from './sessions';

export interface Outing {
  session: BorrowSession;
  line: BorrowLine;
}

interface ItemHistory {
  /** Open sessions and bookings, earliest first. */
  current: Outing[];
  /** Latest first. A booking that was cancelled is left out. */
  past: Outing[];
  losses: Movement[];
}

/** The missing and broken movements on these lines that are not yet made good. */
export function lossesOn(db: Catalogue, lines: readonly BorrowLine[]): Movement[] {
  return lines
    .filter(({ id }) => lineTally(db, id).missing + lineTally(db, id).broken > 0)
    .flatMap((line) => movementsOn(db, line))
    .filter(({ id }) => stillLost(db, id) > 0)
    .sort(byAge);
}

export function historyOf(db: Catalogue, itemId: string): ItemHistory {
  const lines = linesOfItem(db, itemId);
  const outings = lines
    .flatMap((line) => {
      const session = getLive(db, 'borrowSession', line.sessionId);
      return session ? { session, line } : [];
    })
    .sort((a, b) => a.session.startAt - b.session.startAt);
  return {
    current: outings.filter(({ session }) => !isClosed(db, session.id)),
    past: outings
      .filter(({ session, line }) => isClosed(db, session.id) && lineTally(db, line.id).lend > 0)
      .reverse(),
    losses: lossesOn(db, lines),
  };
}
