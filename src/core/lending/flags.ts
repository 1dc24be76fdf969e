import type { Catalogue } from '../data/catalogue';
import type { BorrowLine, BorrowSession, Extension } from '../records/registry';
import { duplicatesIn, isDismissed, type Duplicate } from './duplicates';
import { actionKey, byAge, extensionsOf, standing } from './entries';
import { countsOf, linesOf } from './lines';
import { gather, type Group } from './lists';
import { overloadOn, type Overload } from './overloads';
import { rentalDays } from './periods';

/** What offline crews left in doubt on one session. It cannot be closed until they are settled. */
export type SessionFlag = { key: string; session: BorrowSession } & (
  | { kind: 'duplicate'; pairs: Group<Duplicate> }
  | { kind: 'overReturned'; lines: BorrowLine[] }
  | { kind: 'overLoaded'; loads: Overload[] }
  | { kind: 'idleExtension'; extension: Extension; feeLeft: number }
);

/** A kit, "Return all" or a run of extensions is one question, however many entries it has. */
function questionOf({ kept, extra }: Duplicate): string {
  return kept.type === 'extension' ? kept.id : actionKey(kept) + actionKey(extra);
}

/** The share of an extension's fee that is for days which the rent does not cover. */
function feeBeyondRent(
  { dueAt, timeZone }: BorrowSession,
  { oldDue, newDue, fee }: Extension,
): number {
  if (newDue <= dueAt) return 0;
  if (oldDue === null || dueAt <= oldDue) return fee;
  const daysFrom = (due: number): number => rentalDays(due, newDue, timeZone);
  return Math.round((fee * daysFrom(dueAt)) / daysFrom(oldDue));
}

/** Fees for days that the rent covers too, since the due date was edited to take them in. */
function idleExtensions(db: Catalogue, session: BorrowSession): SessionFlag[] {
  return standing(extensionsOf(db, session.id))
    .sort(byAge)
    .flatMap((extension): SessionFlag[] => {
      const feeLeft = feeBeyondRent(session, extension);
      if (feeLeft >= extension.fee || isDismissed(db, extension, session.id)) return [];
      return [{ kind: 'idleExtension', key: extension.id, session, extension, feeLeft }];
    });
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
  const extensionsInDoubt = duplicates.some(({ extra }) => extra.type === 'extension');
  if (session.isRental && !extensionsInDoubt) flags.push(...idleExtensions(db, session));
  return flags;
}
