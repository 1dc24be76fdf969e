import { settingsOf } from '../catalogue/organisation';
import type { Command, Tx } from '../data/transaction';
import type { BorrowSession, DraftOf } from '../records/registry';
import { fail, ok, type Result } from '../result';
import { sessionTally } from '../stock/tally';
import { paymentsOf, standing } from './entries';
import { sessionFlags } from './flags';
import { isClosed } from './sessions';

export interface OnSession {
  sessionId: string;
}
export type SessionClosed = { kind: 'sessionClosed' };
export type TermsFailure = { kind: 'dueBeforeStart' };
export type EditFailure = TermsFailure | SessionClosed | { kind: 'hasMoney' };
export type CloseFailure = { kind: 'unitsStillOut'; out: number } | { kind: 'flagged' };
export type SessionTerms = Pick<
  DraftOf<'borrowSession'>,
  'borrowerName' | 'contactNote' | 'startAt' | 'dueAt' | 'isRental' | 'taxRate'
>;

/** A command that a closed session refuses: it has to be reopened to be corrected. */
export function whileOpen<Input extends OnSession, Value, Failure>(
  command: Command<Input, Value, Failure>,
): Command<Input, Value, Failure | SessionClosed> {
  return (tx, input) =>
    isClosed(tx.db, tx.need('borrowSession', input.sessionId).id)
      ? fail({ kind: 'sessionClosed' })
      : command(tx, input);
}

/** It copies the organisation's settings, so that changing them never changes an old bill. */
export function startSession(tx: Tx, terms: SessionTerms): Result<BorrowSession, TermsFailure> {
  if (terms.dueAt <= terms.startAt) return fail({ kind: 'dueBeforeStart' });
  const { currency, timeZone, taxRate } = settingsOf(tx.db);
  return ok(tx.create('borrowSession', { currency, timeZone, taxRate, ...terms }));
}

/** `base` is the session as the editor first showed it. */
export function editSession(
  tx: Tx,
  { base, terms }: { base: BorrowSession; terms: SessionTerms },
): Result<BorrowSession, EditFailure> {
  if (isClosed(tx.db, base.id)) return fail({ kind: 'sessionClosed' });
  if (terms.dueAt <= terms.startAt) return fail({ kind: 'dueBeforeStart' });
  // A plain loan shows no money, so a deposit on one would be forgotten.
  const paid = standing(paymentsOf(tx.db, base.id)).length > 0;
  if (paid && base.isRental && terms.isRental === false) return fail({ kind: 'hasMoney' });
  return ok(tx.edit('borrowSession', base.id, terms, { base }));
}

/** Closing a booking cancels it, and frees what it had planned. */
export function closeSession(tx: Tx, { sessionId }: OnSession): Result<void, CloseFailure> {
  const session = tx.need('borrowSession', sessionId);
  const { out, lends } = sessionTally(tx.db, sessionId);
  if (out > 0) return fail({ kind: 'unitsStillOut', out });
  if (sessionFlags(tx.db, session).length > 0) return fail({ kind: 'flagged' });
  tx.edit('borrowSession', sessionId, { closedAt: tx.now, lendsAtClose: lends });
  return ok();
}

export function reopenSession(tx: Tx, { sessionId }: OnSession): Result<void, never> {
  tx.edit('borrowSession', sessionId, { closedAt: null, lendsAtClose: 0 });
  return ok();
}
