import type { Catalogue } from '../data/catalogue';
import type { BorrowLine, BorrowSession } from '../records/registry';
import { duplicatesIn, type Duplicate } from './duplicates';
import { actionKey } from './entries';
import { countsOf, linesOf } from './lines';
import { gather, type Group } from './lists';

/** What offline crews left in doubt on one session. It cannot be closed until they are settled. */
export type SessionFlag = { key: string; session: BorrowSession } & (
  { kind: 'duplicate'; pairs: Group<Duplicate> } | { kind: 'overReturned'; lines: BorrowLine[] }
);

export function sessionFlags(db: Catalogue, session: BorrowSession): SessionFlag[] {
  const duplicates = duplicatesIn(db, session.id);
  // A kit or "Return all" recorded twice is one question, however many lines it has.
  const flags = gather(duplicates, ({ kept, extra }) => actionKey(kept) + actionKey(extra)).map(
    (pairs): SessionFlag => {
      const key = pairs[0].kept.id + pairs[0].extra.id;
      return { kind: 'duplicate', key, session, pairs };
    },
  );

  const explained = new Set(
    duplicates.map(({ extra }) => extra.type === 'movement' && extra.lineId),
  );
  const lines = linesOf(db, session.id).filter(
    (line) => countsOf(db, line).excess > 0 && !explained.has(line.id),
  );
  if (lines.length > 0) flags.push({ kind: 'overReturned', key: session.id, session, lines });
  return flags;
}
