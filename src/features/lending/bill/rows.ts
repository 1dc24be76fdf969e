/** A bill in words, for the screen and the printed statement alike. */
import { getRecord, type Catalogue } from '@/core/data/catalogue';
import { formatInstant } from '@/core/dates';
import { effectOf, type Bill } from '@/core/lending/bill';
import { formatMoney, plainTaxRate } from '@/core/numbers';
import type {
  BorrowLine,
  BorrowSession,
  Charge,
  Extension,
  Payment,
} from '@/core/records/registry';
import { joinParts, unitsOf } from '@/i18n/lending';
import { billText as text, chargeNames, paymentNames, proposalText } from '@/i18n/lendingBill';
import { dayOf, titleOf } from '../wording';

export interface BillRow {
  label: string;
  /** The working, or the reason. */
  detail?: string;
  amount: number;
  total?: boolean;
  /** The record behind it, which can be changed or undone. */
  source?: BorrowLine | Extension | Charge | Payment;
}

export function describeWorking(
  { unitPrice, rentalUnit }: Pick<BorrowLine, 'unitPrice' | 'rentalUnit'>,
  qty: number,
  days: number,
): string {
  if (unitPrice === null) return text.unpriced(qty);
  const price = formatMoney(unitPrice);
  return rentalUnit === 'event' ? text.perEvent(qty, price) : text.perDay(qty, price, days);
}

/** What a proposed charge is for. A free-form one has only its note. */
export function describeReason(
  db: Catalogue,
  { sourceId, covers }: Pick<Charge, 'sourceId' | 'covers'>,
): string {
  if (sourceId === null) return '';
  const harm = getRecord(db, 'movement', sourceId);
  const reason = harm
    ? proposalText.harm(unitsOf(Math.abs(covers), titleOf(db, harm)), harm.kind)
    : proposalText.late;
  return joinParts(reason, covers < 0 && proposalText.noLongerOwed);
}

function lineRows(db: Catalogue, { lines, days }: Bill): BillRow[] {
  return lines.map(({ line, qty, amount }) => ({
    label: titleOf(db, line),
    detail: describeWorking(line, qty, days),
    amount,
    source: line,
  }));
}

/** A quote's totals have other names, since nothing is owed yet. */
export function totalNames({ isQuote }: Bill): typeof text.totals {
  return isQuote ? text.quoteTotals : text.totals;
}

/** The rest of a plan that has partly gone out. */
export function plannedRows(db: Catalogue, bill: Bill): BillRow[] {
  const rows = lineRows(db, { ...bill, lines: bill.planned });
  const sum = { label: text.quoteTotals.rentalTotal, amount: bill.plannedRent, total: true };
  return rows.length > 0 ? [...rows, sum] : [];
}

/** Lines and extensions, down to the rental total. */
export function rentRows(db: Catalogue, { timeZone }: BorrowSession, bill: Bill): BillRow[] {
  const extensions = bill.extensions.map((source) => ({
    label: text.extension,
    detail: joinParts(text.until(formatInstant(source.newDue, timeZone)), source.note),
    amount: source.fee,
    source,
  }));
  return [
    ...lineRows(db, bill),
    ...extensions,
    { label: totalNames(bill).rentalTotal, amount: bill.rentalTotal, total: true },
  ];
}

/** From below the rental total down to the balance. */
export function balanceRows(db: Catalogue, session: BorrowSession, bill: Bill): BillRow[] {
  const names = totalNames(bill);
  const charges = bill.charges.map((source): BillRow => {
    const named = source.kind === 'other' && source.note;
    return {
      label: named || chargeNames[source.kind],
      detail: joinParts(describeReason(db, source), !named && source.note),
      amount: effectOf(source),
      source,
    };
  });
  if (session.taxRate > 0) {
    const detail = text.taxOn(formatMoney(bill.subtotal));
    charges.push({ label: text.tax(plainTaxRate(session.taxRate)), detail, amount: bill.tax });
  }
  if (charges.length > 0) charges.push({ label: names.total, amount: bill.total, total: true });

  const payments = bill.payments.map((source): BillRow => ({
    label: paymentNames[source.kind],
    detail: joinParts(dayOf(source.at, session), source.note),
    amount: effectOf(source),
    source,
  }));
  const { applied } = bill.deposit;
  if (applied > 0) payments.push({ label: paymentNames.depositApplied, amount: -applied });

  const detail = bill.balance < 0 ? text.owedToBorrower : undefined;
  return [
    ...charges,
    ...payments,
    { label: names.balance, detail, amount: bill.balance, total: true },
  ];
}
