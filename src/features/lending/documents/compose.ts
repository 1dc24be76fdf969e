/** What the hand-over note and the statement say. A plain loan's name no money. */
import { settingsOf } from '@/core/catalogue/organisation';
import { getRecord } from '@/core/data/catalogue';
import { formatInstant } from '@/core/dates';
import { billOrQuoteOf, depositOf } from '@/core/lending/bill';
import type { DocumentTable, SessionDocument } from '@/core/lending/document';
import { sessionFlags } from '@/core/lending/flags';
import { countsOf, linesOf, totalsOf, type LineCounts } from '@/core/lending/lines';
import { gather } from '@/core/lending/lists';
import { referenceOf } from '@/core/lending/overview';
import { dueOf, statusOf } from '@/core/lending/sessions';
import { formatMoney } from '@/core/numbers';
import type { BorrowLine } from '@/core/records/registry';
import { lineTally } from '@/core/stock/tally';
import { formatCount } from '@/i18n/common';
import { joinParts, statusNames, termsText } from '@/i18n/lending';
import { billText } from '@/i18n/lendingBill';
import { documentText as text } from '@/i18n/lendingDocuments';
import { balanceRows, plannedRows, rentRows, totalNames, type BillRow } from '../bill/rows';
import type { SessionView } from '../SessionScope';
import { describeHarm, describeRate, titleOf } from '../wording';

function letterhead({ db, session, now }: SessionView): Omit<SessionDocument, 'title' | 'tables'> {
  const { name, businessDetails } = settingsOf(db);
  const { id, borrowerName, contactNote, startAt, timeZone, currency, isRental } = session;
  const due = dueOf(db, session);
  const dates = [
    { label: termsText.start, at: startAt },
    { label: termsText.due, at: session.dueAt },
    ...(due > session.dueAt ? [{ label: text.extendedTo, at: due }] : []),
    { label: text.issued, at: now },
  ];
  const facts = [
    ...dates.map(({ label, at }) => ({ label, value: formatInstant(at, timeZone) })),
    { label: text.status, value: statusNames[statusOf(db, session, now)] },
  ];
  const { held } = depositOf(db, id);
  if (isRental && held > 0)
    facts.push({ label: text.depositHeld, value: `${formatMoney(held)} ${currency}` });
  return {
    reference: text.reference(referenceOf(session)),
    issuer: { name, details: businessDetails },
    borrower: { label: termsText.borrower, name: borrowerName, details: contactNote },
    facts,
    caveat: sessionFlags(db, session).length > 0 ? text.provisional : undefined,
  };
}

/** Printed before anything is lent, it lists the plan, and serves as a pick list. */
function handOver(view: SessionView): SessionDocument {
  const { db, session } = view;
  const totals = totalsOf(db, session.id);
  const columns: { heading: string; cell(counts: LineCounts, line?: BorrowLine): string }[] = [];
  if (session.isRental) {
    columns.push({
      heading: text.priceIn(session.currency),
      cell: (_, line) => (line ? describeRate(line.unitPrice, line.rentalUnit) : ''),
    });
  }
  if (totals.toLend > 0) {
    columns.push({
      heading: text.planned,
      cell: ({ qtyOut, toLend }) => formatCount(qtyOut + toLend),
    });
  }
  if (totals.qtyOut > 0)
    columns.push({ heading: text.lent, cell: ({ qtyOut }) => formatCount(qtyOut) });
  columns.push({ heading: text.checked, cell: (_, line) => (line ? text.tickBox : '') });

  const rows = gather(linesOf(db, session.id), ({ containerId }) => containerId)
    .flat()
    .map((line) => ({
      label: titleOf(db, line),
      detail: joinParts(
        getRecord(db, 'container', line.containerId)?.name,
        getRecord(db, 'item', line.itemId)?.qrCode,
      ),
      cells: columns.map(({ cell }) => cell(countsOf(db, line), line)),
    }));
  const sum = { label: text.allUnits, cells: columns.map(({ cell }) => cell(totals)), total: true };
  const headings = [text.item, ...columns.map(({ heading }) => heading)];
  return {
    ...letterhead(view),
    title: text.titles.handOver,
    tables: [{ headings, rows: [...rows, sum] }],
    signatures: { statement: text.received, labels: text.signatures },
  };
}

function amountsTable(heading: string, currency: string, rows: BillRow[]): DocumentTable {
  return {
    headings: [heading, text.amountIn(currency)],
    rows: rows.map((row) => ({ ...row, cells: [formatMoney(row.amount)] })),
  };
}

/** A rental's bill has listed every line, so only those with something amiss are repeated. */
function countsTable({ db, session }: SessionView): DocumentTable {
  const rows = linesOf(db, session.id).flatMap((line) => {
    const tally = lineTally(db, line.id);
    if (tally.lend === (session.isRental ? tally.return : 0)) return [];
    const { qtyOut, qtyReturned, qtyMissing, stillOut } = countsOf(db, line);
    return {
      label: titleOf(db, line),
      detail: joinParts(...describeHarm(tally), tally.found > 0 && text.found(tally.found)),
      cells: [qtyOut, qtyReturned, qtyMissing, stillOut].map(formatCount),
    };
  });
  const first = session.isRental ? text.exceptions : text.item;
  return { headings: [first, text.lent, text.returned, text.missing, text.stillOut], rows };
}

function statement(view: SessionView): SessionDocument {
  const { db, session } = view;
  const head = { ...letterhead(view), title: text.titles.statement };
  if (!session.isRental) return { ...head, tables: [countsTable(view)] };

  const { id, currency } = session;
  const bill = billOrQuoteOf(db, session);
  const rows = [...rentRows(db, session, bill), ...balanceRows(db, session, bill)];
  const tables = [
    amountsTable(text.description, currency, rows),
    amountsTable(billText.planned, currency, plannedRows(db, bill)),
  ];
  const { stillOut, qtyOut } = totalsOf(db, id);
  if (stillOut < qtyOut) tables.push(countsTable(view));
  const balance = {
    label: totalNames(bill).balance,
    value: `${formatMoney(bill.balance)} ${currency}`,
  };
  const title = bill.isQuote ? text.titles.quote : head.title;
  return { ...head, title, facts: [...head.facts, balance], tables };
}

export const compose = { handOver, statement };
export type DocumentKind = keyof typeof compose;
