/** Phrases that several lending screens and documents put together from records. */
import { getRecord, type Catalogue } from '@/core/data/catalogue';
import { calendarDate, formatDate, formatInstant } from '@/core/dates';
import type { Clash } from '@/core/lending/availability';
import { countsOf, type LineCounts } from '@/core/lending/lines';
import { cautionsFor } from '@/core/lending/scan';
import { dueOf, statusOf, type SessionStatus } from '@/core/lending/sessions';
import { formatMoney } from '@/core/numbers';
import type { BorrowLine, BorrowSession, Item, RentalUnit } from '@/core/records/registry';
import type { LineTally } from '@/core/stock/tally';
import { countText, joinParts, outText, planText, sessionText } from '@/i18n/lending';
import { priceText } from '@/i18n/lendingBill';
import { scanText } from '@/i18n/lendingScan';

export function titleOf(db: Catalogue, { itemId }: { itemId: string }): string {
  return getRecord(db, 'item', itemId)?.title ?? sessionText.unknownItem;
}

export function dayOf(instant: number, { timeZone }: BorrowSession): string {
  return formatDate(calendarDate(instant, timeZone));
}

/** The date that matters now: when it starts, is due or was closed. */
export function keyDateOf(db: Catalogue, session: BorrowSession, status: SessionStatus): string {
  const { startAt, closedAt, timeZone } = session;
  if (status === 'closed') return outText.closed(dayOf(closedAt ?? startAt, session));
  if (status === 'upcoming') return outText.starts(formatInstant(startAt, timeZone));
  return outText.due(formatInstant(dueOf(db, session), timeZone));
}

/** What is out or, failing that, what is still to go. */
export function describeOutstanding(
  { stillOut, toLend }: LineCounts,
  status: SessionStatus,
): string | null {
  if (stillOut > 0) return countText.out(stillOut);
  return toLend > 0 && status !== 'closed' ? countText.planned(toLend) : null;
}

export function describeCounts(db: Catalogue, line: BorrowLine): string {
  const { qtyOut, qtyReturned, toLend } = countsOf(db, line);
  const moved = qtyOut + qtyReturned > 0;
  return joinParts(
    toLend > 0 && countText.planned(line.qtyPlanned),
    moved && countText.lent(qtyOut),
    moved && countText.returned(qtyReturned),
  );
}

export function describeHarm(units: Record<'damaged' | 'broken' | 'missing', number>): string[] {
  return (['damaged', 'broken', 'missing'] as const)
    .filter((state) => units[state] > 0)
    .map((state) => countText[state](units[state]));
}

/** A line's harm as it stands now, with what has since been made good. */
export function describeHarmLeft(tally: LineTally): string[] {
  const { damaged, broken, missing, found, repaired } = tally;
  const madeGood = (['found', 'repaired'] as const).filter((kind) => tally[kind] > 0);
  return [
    ...describeHarm({ damaged, broken: broken - repaired, missing: missing - found }),
    ...madeGood.map((kind) => countText[kind](tally[kind])),
  ];
}

export function describeRate(price: number | null, unit: RentalUnit | null): string {
  return price === null ? priceText.none : priceText.rate(formatMoney(price), unit ?? 'day');
}

export function describeCautions(db: Catalogue, item: Item, now: number): string[] {
  return cautionsFor(db, item, now).map((caution) => scanText.cautions[caution](item.title));
}

export function describeClash(db: Catalogue, { item, short, rivals }: Clash, now: number): string {
  const names = rivals.map((rival) => {
    const days = new Set([rival.startAt, dueOf(db, rival)].map((at) => dayOf(at, rival)));
    const overdue = statusOf(db, rival, now) === 'overdue';
    return planText.rival(
      rival.borrowerName,
      overdue ? planText.overdueRival : [...days].join(' – '),
    );
  });
  return planText.clash(item.title, short, names);
}
