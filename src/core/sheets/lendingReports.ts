import moment from 'moment-timezone';
import { placeTrail } from '../catalogue/places';
import { listLive, type Catalogue } from '../data/catalogue';
import { billOf, effectOf, type Bill } from '../lending/bill';
import { countsOf, linesOf, type LineCounts } from '../lending/lines';
import { sumOf } from '../lending/lists';
import { dueOf, statusOf } from '../lending/sessions';
import { stillOutByItem } from '../lending/stillOut';
import type { BorrowSession, Charge } from '../records/registry';
import { column, reportOf, type Report, type ReportColumn } from './report';

/** A spreadsheet's times have no zone, so they are the session's own wall clock. */
function clockTime({ timeZone }: BorrowSession, instant: number | null): string | null {
  return instant === null ? null : moment.tz(instant, timeZone).format('YYYY-MM-DD HH:mm');
}

function units(heading: string, count: keyof LineCounts): ReportColumn<{ lines: LineCounts[] }> {
  return column(heading, 'count', ({ lines }) => sumOf(lines, (line) => line[count]));
}

function money(heading: string, amountOf: (bill: Bill) => number): ReportColumn<{ bill: Bill }> {
  return column(heading, 'money', ({ bill }) => amountOf(bill));
}

function charges(heading: string, ...kinds: Charge['kind'][]): ReportColumn<{ bill: Bill }> {
  return money(heading, (bill) =>
    sumOf(bill.charges, (charge) => (kinds.includes(charge.kind) ? effectOf(charge) : 0)),
  );
}

/** One row for each session, newest first, with the figures of its bill. */
export function sessionReport(db: Catalogue, now: number): Report {
  const rows = [...listLive(db, 'borrowSession')]
    .sort((a, b) => b.startAt - a.startAt)
    .map((session) => ({
      session,
      status: statusOf(db, session, now),
      bill: billOf(db, session),
      lines: linesOf(db, session.id).map((line) => countsOf(db, line)),
    }));
  return reportOf<(typeof rows)[number]>('Sessions', rows, [
    column('Borrower', 'text', ({ session }) => session.borrowerName, 28),
    column('Contact', 'text', ({ session }) => session.contactNote, 28),
    column('Status', 'text', ({ status }) => status, 12),
    column('Start', 'time', ({ session }) => clockTime(session, session.startAt)),
    column('Due', 'time', ({ session }) => clockTime(session, dueOf(db, session))),
    column('Closed', 'time', ({ session, status }) =>
      clockTime(session, status === 'closed' ? session.closedAt : null),
    ),
    column('Time zone', 'text', ({ session }) => session.timeZone),
    units('Lent', 'qtyOut'),
    units('Returned', 'qtyReturned'),
    units('Missing', 'qtyMissing'),
    units('Still out', 'stillOut'),
    column('Kind', 'text', ({ session }) => (session.isRental ? 'rental' : 'loan'), 10),
    column('Currency', 'text', ({ session }) => session.currency, 10),
    money('Rent', (bill) => sumOf(bill.lines, ({ amount }) => amount)),
    money('Extension fees', (bill) => sumOf(bill.extensions, ({ fee }) => fee)),
    money('Rental total', (bill) => bill.rentalTotal),
    charges('Late charges', 'late'),
    charges('Damage and loss', 'damage', 'loss'),
    charges('Other charges', 'other'),
    charges('Discounts and credits', 'discount', 'credit'),
    money('Tax', (bill) => bill.tax),
    money('Total', (bill) => bill.total),
    money('Paid', (bill) => 0 - sumOf(bill.payments, effectOf)),
    money('Deposit applied', (bill) => bill.deposit.applied),
    money('Balance', (bill) => bill.balance),
    money('Deposit held', (bill) => bill.deposit.held),
    column('ID', 'text', ({ session }) => session.id),
  ]);
}

/** One row for each item that a borrower still has, with whatever is due soonest first. */
export function stillOutReport(db: Catalogue, now: number): Report {
  const rows = stillOutByItem(db)
    .flatMap(({ item, holdings }) => holdings.map((holding) => ({ ...holding, item })))
    .sort((a, b) => a.due - b.due);
  return reportOf<(typeof rows)[number]>('Still out', rows, [
    column('Item', 'text', ({ item }) => item.title, 36),
    column('Still out', 'count', ({ qty }) => qty),
    column('Borrower', 'text', ({ session }) => session.borrowerName, 28),
    column('Contact', 'text', ({ session }) => session.contactNote, 28),
    column('Due', 'time', ({ session, due }) => clockTime(session, due)),
    column('Overdue', 'text', ({ due }) => (now > due ? 'yes' : 'no'), 10),
    column('QR code', 'text', ({ item }) => item.qrCode),
    column(
      'Goes back to',
      'text',
      ({ item }) =>
        placeTrail(db, item)
          .map(({ name }) => name)
          .join(' / '),
      36,
    ),
  ]);
}
