import type { Tx } from '../data/transaction';
import { derivedId } from '../ids';
import type { BorrowLine, Charge, Payment } from '../records/registry';
import { fail, ok, type Result } from '../result';
import { billOf, depositOf, effectOf } from './bill';
import { chargesOf, paymentsOf, seenOf } from './entries';
import type { OnLine } from './lend';
import { whileOpen, type OnSession } from './lifecycle';
import { lineId } from './lines';
import { sumOf } from './lists';

export type NoAmount = { kind: 'noAmount' };
export type AmountFailure =
  NoAmount | { kind: 'amountTooLarge'; of: 'discount' | 'refund'; most: number };

interface Sum<Kind> extends OnSession {
  kind: Kind;
  amount: number;
  note?: string;
}

/** Only what goes back to the borrower is held to `most`. */
function checkAmount(
  { kind, amount }: Sum<(Charge | Payment)['kind']>,
  most: number,
): Result<void, AmountFailure> {
  if (amount <= 0) return fail({ kind: 'noAmount' });
  if ((kind !== 'discount' && kind !== 'refund') || amount <= most) return ok();
  return fail({ kind: 'amountTooLarge', of: kind, most: Math.max(0, most) });
}

export const setPrice = whileOpen(
  (
    tx,
    { sessionId, itemId, ...price }: OnLine & Pick<BorrowLine, 'unitPrice' | 'rentalUnit'>,
  ): Result<BorrowLine, never> => ok(tx.edit('borrowLine', lineId(sessionId, itemId), price)),
);

export const addCharge = whileOpen(
  (tx, sum: Sum<Exclude<Charge['kind'], 'credit'>>): Result<Charge, AmountFailure> => {
    const { rentalTotal, plannedRent, charges } = billOf(
      tx.db,
      tx.need('borrowSession', sum.sessionId),
    );
    // A discount is often agreed with the booking, before anything is lent.
    const checked = checkAmount(sum, rentalTotal + plannedRent + sumOf(charges, effectOf));
    if (!checked.ok) return checked;
    const seen = seenOf(chargesOf(tx.db, sum.sessionId));
    return ok(tx.create('charge', { ...sum, at: tx.now, seen }));
  },
);

/** Money often arrives after the goods, so a closed session takes it too. */
export function addPayment(
  tx: Tx,
  sum: Sum<'payment' | 'refund' | 'deposit'>,
): Result<Payment, AmountFailure> {
  const { total, balance } = billOf(tx.db, tx.need('borrowSession', sum.sessionId));
  const checked = checkAmount(sum, total - balance);
  if (!checked.ok) return checked;
  const seen = seenOf(paymentsOf(tx.db, sum.sessionId));
  return ok(tx.create('payment', { ...sum, at: tx.now, seen }));
}

function releaseDeposit(
  tx: Tx,
  sum: Sum<'depositApplied' | 'depositRefunded'>,
): Result<Payment, NoAmount> {
  if (sum.amount <= 0) return fail({ kind: 'noAmount' });
  const turn = paymentsOf(tx.db, sum.sessionId).filter(
    ({ kind, reverses }) => kind === sum.kind && reverses === null,
  ).length;
  return ok(tx.create('payment', { ...sum, at: tx.now }, derivedId(sum.kind, sum.sessionId, turn)));
}

/** Puts the deposit towards the balance. What the balance does not need stays held. */
export function applyDeposit(tx: Tx, { sessionId }: OnSession): Result<Payment, NoAmount> {
  const { deposit, balance } = billOf(tx.db, tx.need('borrowSession', sessionId));
  const amount = Math.min(deposit.held, balance);
  return releaseDeposit(tx, { sessionId, kind: 'depositApplied', amount });
}

export function refundDeposit(tx: Tx, { sessionId }: OnSession): Result<Payment, NoAmount> {
  const amount = depositOf(tx.db, sessionId).held;
  return releaseDeposit(tx, { sessionId, kind: 'depositRefunded', amount });
}
