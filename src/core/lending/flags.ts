import type { Catalogue } from '../data/catalogue';
import type { BorrowLine, BorrowSession, Extension } from '../records/registry';
import { duplicatesIn, isDismissed, type Duplicate } from './duplicates';
import { actionKey, byAge, extensionsOf, standing } from './entries';
import { countsOf, linesOf } from './lines';
import { gather, type Group } from './lists';
import { overloadOn, type Overload } from './overloads';

/** What offline crews left in doubt on one session. It cannot be closed until they are settled. */
export type SessionFlag = { key: string; session: BorrowSession } & (
  | { kind: 'duplicate'; pairs: Group<Duplicate> }
  | { kind: 'overReturned'; lines: BorrowLine[] }
  | { kind: 'overLoaded'; loads: Overload[] }
  | { kind: 'idleExtension'; extension: Extension }
);

/** A kit, "Return all" or a run of extensions is one question, however many entries it has. */
function questionOf({ kept, extra }: Duplicate): string {
  return kept.type === 'extension' ? kept.id : actionKey(kept) + actionKey(extra);
}

/** Fees for days that the rent covers too, since the due date was edited to take them in. */
function idleExtensions(db: Catalogue, { id, dueAt, isRental }: BorrowSession): Extension[] {
  return standing(extensionsOf(db, id))
    .filter((one) => isRental && one.fee > 0 && one.newDue <= dueAt && !isDismissed(db, one, id))
    .sort(byAge);
}

export function sessionFlags(db: Catalogue, session: BorrowSession): SessionFlag[] {
  const duplicates = duplicatesIn(db, session.id);
  const flags = gather(duplicates, questionOf).map((pairs): SessionFlag => {
    return { kind: 'duplicate', key: pairs[0].kept.id + pairs[0].extra.id, session, pairs };
  });

  const explained = new Set(
    duplicates.map(({ extra }) => extra.type === 'movement' && extra.lineId),
  );
  const others = linesOf(db, session.id).filter(({ id }) => !explained.has(id));
  const loads = others.flatMap((line) => overloadOn(db, line) ?? []);
  if (loads.length > 0)
    flags.push({ kind: 'overLoaded', key: `load ${session.id}`, session, loads });
  const lines = others.filter(
    (line) => countsOf(db, line).excess > 0 && !loads.some((load) => load.line === line),
  );
  if (lines.length > 0) flags.push({ kind: 'overReturned', key: session.id, session, lines });
  for (const extension of idleExtensions(db, session)) {
    flags.push({ kind: 'idleExtension', key: extension.id, session, extension });
  }
  return flags;
}
