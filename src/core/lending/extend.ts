import type { Catalogue } from '../data/catalogue';
import type { BorrowSession, Extension } from '../records/registry';
import { fail, ok, type Result } from '../result';
import { extensionsOf, seenOf } from './entries';
import { whileOpen, type OnSession } from './lifecycle';
import type { NoAmount } from './money';
import { rentToKeep } from './overtime';
import { daysOn, rentalDays } from './periods';
import { dueOf } from './sessions';

export type ExtendFailure = NoAmount | { kind: 'notLater' };

/** A day more, or as many days as it takes to be overdue no longer. */
export function proposedDue(db: Catalogue, session: BorrowSession, now: number): number {
  const due = dueOf(db, session);
  return daysOn(due, rentalDays(due, now + 1, session.timeZone), session.timeZone);
}

/** The rent on what is still out, for the added days. */
export function proposedFee(db: Catalogue, session: BorrowSession, newDue: number): number {
  return session.isRental ? rentToKeep(db, session, newDue) : 0;
}

/** An extension adds its fee and nothing else: the days first agreed stay as they were billed. */
export const extend = whileOpen(
  (
    tx,
    terms: OnSession & { newDue: number; fee: number; note?: string },
  ): Result<Extension, ExtendFailure> => {
    const session = tx.need('borrowSession', terms.sessionId);
    const oldDue = dueOf(tx.db, session);
    if (terms.newDue <= oldDue) return fail({ kind: 'notLater' });
    if (terms.fee < 0) return fail({ kind: 'noAmount' });
    const seen = seenOf(extensionsOf(tx.db, session.id));
    return ok(tx.create('extension', { ...terms, oldDue, at: tx.now, seen }));
  },
);
