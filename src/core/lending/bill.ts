import type { Catalogue } from '../data/catalogue';
import type { BorrowLine, BorrowSession, Charge, Extension, Payment } from '../records/registry';
import { byAge, chargesOf, extensionsOf, paymentsOf, standing } from './entries';
import { countsOf, linesOf } from './lines';
import { sumOf } from './lists';
import { rentalDays } from './periods';
import { isClosed } from './sessions';

const TAX_SCALE = 100_000;

export interface BillLine {
  line: BorrowLine;
  qty: number;
  amount: number;
}

export interface Deposit {
  taken: number;
  applied: number;
  refunded: number;
  held: number;
}

/** Amounts are whole hundredths. */
export interface Bill {
  /** It prices a plan of which nothing has been lent, so none of it is owed yet. */
  isQuote: boolean;
  days: number;
  lines: BillLine[];
  /** What is planned and not lent yet. Its rent is no part of any total. */
  planned: BillLine[];
  plannedRent: number;
  extensions: Extension[];
  rentalTotal: number;
  charges: Charge[];
  subtotal: number;
  tax: number;
  total: number;
  /** Payments and refunds. The deposit stands apart until it is applied. */
  payments: Payment[];
  deposit: Deposit;
  /** Below 0, it is owed to the borrower. */
  balance: number;
}

export function rentFor(line: BorrowLine, qty: number, days: number): number {
  return qty * (line.unitPrice ?? 0) * (line.rentalUnit === 'event' ? 1 : days);
}

/** What more days cost. A price per event is paid once, however long the event runs. */
export function extraRent(line: BorrowLine, qty: number, days: number): number {
  return line.rentalUnit === 'event' ? 0 : rentFor(line, qty, days);
}

/** What a charge or payment adds to the balance. */
export function effectOf({ kind, amount }: Pick<Charge | Payment, 'kind' | 'amount'>): number {
  return kind === 'discount' || kind === 'credit' || kind === 'payment' ? 0 - amount : amount;
}

export function depositOf(db: Catalogue, sessionId: string): Deposit {
  const payments = standing(paymentsOf(db, sessionId));
  const total = (wanted: Payment['kind']): number =>
    sumOf(payments, ({ kind, amount }) => (kind === wanted ? amount : 0));
  const taken = total('deposit');
  const refunded = total('depositRefunded');
  // One phone may apply what another has handed back. The cash that left is the fact.
  const kept = Math.max(0, taken - refunded);
  const applied = Math.min(total('depositApplied'), kept);
  return { taken, applied, refunded, held: kept - applied };
}

function drawUp(db: Catalogue, session: BorrowSession, mayQuote: boolean): Bill {
  const days = rentalDays(session.startAt, session.dueAt, session.timeZone);
  const rentOn = (units: 'qtyOut' | 'toLend'): BillLine[] =>
    linesOf(db, session.id).flatMap((line) => {
      const qty = countsOf(db, line)[units];
      return qty > 0 ? { line, qty, amount: rentFor(line, qty, days) } : [];
    });
  const lent = rentOn('qtyOut');
  const unlent = isClosed(db, session.id) ? [] : rentOn('toLend');
  const isQuote = mayQuote && lent.length === 0 && unlent.length > 0;
  const [lines, planned] = isQuote ? [unlent, []] : [lent, unlent];
  const extensions = standing(extensionsOf(db, session.id)).sort(byAge);
  const rentalTotal = sumOf(lines, ({ amount }) => amount) + sumOf(extensions, ({ fee }) => fee);

  const charges = standing(chargesOf(db, session.id))
    .filter(({ amount }) => amount > 0)
    .sort(byAge);
  // A discount on rent that is not on the bill, such as a booking's, is no debt to the borrower.
  const subtotal = Math.max(0, rentalTotal + sumOf(charges, effectOf));
  const tax = Math.round((subtotal * session.taxRate) / TAX_SCALE);
  const total = subtotal + tax;

  const payments = standing(paymentsOf(db, session.id))
    .filter(({ kind }) => kind === 'payment' || kind === 'refund')
    .sort(byAge);
  const deposit = depositOf(db, session.id);
  return {
    isQuote,
    days,
    lines,
    planned,
    plannedRent: sumOf(planned, ({ amount }) => amount),
    extensions,
    rentalTotal,
    charges,
    subtotal,
    tax,
    total,
    payments,
    deposit,
    balance: total + sumOf(payments, effectOf) - deposit.applied,
  };
}

export function billOf(db: Catalogue, session: BorrowSession): Bill {
  return drawUp(db, session, false);
}

/** Until something is lent, what the bill will come to once the whole plan has been. */
export function billOrQuoteOf(db: Catalogue, session: BorrowSession): Bill {
  return drawUp(db, session, true);
}
