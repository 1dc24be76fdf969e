import { memberOf } from '@/core/catalogue/organisation';
import type { Catalogue } from '@/core/data/catalogue';
import { formatInstant } from '@/core/dates';
import type { Entry } from '@/core/lending/entries';
import { gather, sumOf, type Group } from '@/core/lending/lists';
import { formatMoney } from '@/core/numbers';
import type { BorrowSession } from '@/core/records/registry';
import { extendText, firstFew, joinParts, sessionText, unitsOf } from '@/i18n/lending';
import { chargeNames, paymentNames, proposalText } from '@/i18n/lendingBill';
import { historyText as text } from '@/i18n/lendingHistory';
import { describeReason } from '../bill/rows';
import { titleOf } from '../wording';

const unitsIn = (entries: readonly Entry[]): number =>
  sumOf(entries, (entry) => (entry.type === 'movement' ? entry.qty : 0));

/** One entry, or several movements of one kind on one line. */
function describeAlike(db: Catalogue, session: BorrowSession, alike: Group<Entry>): string {
  const [entry] = alike;
  switch (entry.type) {
    case 'movement':
      return text.movements[entry.kind](unitsOf(unitsIn(alike), titleOf(db, entry)));
    case 'extension': {
      const extended = extendText.done(formatInstant(entry.newDue, session.timeZone));
      return session.isRental ? text.withFee(extended, formatMoney(entry.fee)) : extended;
    }
    case 'charge': {
      const name = chargeNames[entry.kind];
      const sum =
        entry.amount > 0 ? text.sum(name, formatMoney(entry.amount)) : proposalText.waived(name);
      return joinParts(sum, describeReason(db, entry));
    }
    case 'payment':
      return text.sum(paymentNames[entry.kind], formatMoney(entry.amount));
  }
}

function sumUp(first: Entry, entries: readonly Entry[]): string {
  if (first.type === 'movement') {
    return (first.kind === 'lend' ? text.lentMany : text.checkedInMany)(unitsIn(entries));
  }
  const wordings = {
    extension: sessionText.extended,
    charge: proposalText.accepted,
    payment: text.paidMany,
  };
  return wordings[first.type](entries.length);
}

/** What one tap recorded: a title and, if that has to sum up, the parts. */
export function describeEntries(
  db: Catalogue,
  session: BorrowSession,
  entries: readonly Entry[],
): { title: string; parts: string[] } {
  const groups = gather(entries, (entry) =>
    entry.type === 'movement' ? entry.lineId + entry.kind : entry.id,
  );
  const [first] = entries;
  if (!first || groups.length < 2) {
    return { title: groups.map((alike) => describeAlike(db, session, alike)).join(), parts: [] };
  }
  const parts = groups.map((alike) => {
    const [entry] = alike;
    if (entry.type !== 'movement') return describeAlike(db, session, alike);
    const units = unitsOf(unitsIn(alike), titleOf(db, entry));
    return entry.kind === 'lend' || entry.kind === 'return'
      ? units
      : proposalText.harm(units, entry.kind);
  });
  return { title: sumUp(first, entries), parts: firstFew(parts) };
}

export function whoAndWhen(
  db: Catalogue,
  { timeZone }: BorrowSession,
  { createdBy, at }: Pick<Entry, 'createdBy' | 'at'>,
): string {
  return `${memberOf(db, createdBy)?.email ?? text.someone}\n${formatInstant(at, timeZone)}`;
}
