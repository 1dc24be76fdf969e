import { getLive, listLive, type Catalogue } from '../data/catalogue';
import { stockOf, type Stock } from '../stock/stock';
import { sortByText } from '../text/fold';
import { writeTags } from './cells';
import { fingerprintOf } from './fingerprint';
import { meaningOf } from './headings';
import { column, reportOf, type Report, type ReportColumn } from './report';
import { rowReader } from './rows';
import { valuesOf, type ItemValues } from './values';

interface Row {
  id: string;
  values: ItemValues;
  stock: Stock;
  inKit: boolean;
}

// The importer knows these headings: they are part of the file format, and are not translated.
const COLUMNS: ReportColumn<Row>[] = [
  column('Title', 'text', ({ values }) => values.title, 36),
  column('Quantity', 'count', ({ values }) => values.quantity),
  column('Out', 'count', ({ stock }) => stock.out),
  column('Available', 'count', ({ stock }) => stock.available),
  column('Category', 'text', ({ values }) => values.category),
  column('Tags', 'text', ({ values }) => writeTags(values.tags ?? [])),
  column('Storage unit', 'text', ({ values }) => values.path?.[0]),
  column('Bay', 'text', ({ values }) => values.path?.[1]),
  column('Shelf or zone', 'text', ({ values }) => values.path?.[2]),
  column('Container', 'text', ({ values, inKit }) => (inKit ? null : values.container)),
  column('Kit', 'text', ({ values, inKit }) => (inKit ? values.container : null)),
  column('Condition', 'text', ({ values }) => values.condition, 12),
  column('Expiry date', 'date', ({ values }) => values.expiryDate),
  column('Par level', 'count', ({ values }) => values.parLevel),
  column('Rental price', 'money', ({ values }) => values.rentalPrice),
  column('Rental unit', 'text', ({ values }) => values.rentalUnit, 12),
  column('Unit cost', 'money', ({ values }) => values.unitCost),
  column('QR code', 'text', ({ values }) => values.qrCode),
  column('Notes', 'text', ({ values }) => values.notes, 36),
  column('ID', 'text', ({ id }) => id, 10),
  column('As exported', 'text', () => null, 10),
];

/** The columns that a person fills in, with no rows. */
export function blankReport(): Report {
  const typed = COLUMNS.filter(
    ({ heading }) => !/^(?:Out|Available|ID|As exported)$/.test(heading),
  );
  return reportOf('Items', [], typed);
}

export function itemReport(db: Catalogue): Report {
  const rows = sortByText(listLive(db, 'item'), ({ title }) => title).map((item) => ({
    id: item.id,
    values: valuesOf(db, item),
    stock: stockOf(db, item),
    inKit: getLive(db, 'container', item.containerId)?.kind === 'structureKit',
  }));
  const report = reportOf('Items', rows, COLUMNS);

  // The fingerprint is of the row as it will be read back, so that tidying is not taken for an edit.
  const headings = COLUMNS.map(({ heading }) => heading);
  const targets = headings.map((heading) => {
    const meaning = meaningOf(heading);
    return { target: meaning && !meaning.doubtful ? meaning.target : 'skip' };
  });
  const read = rowReader(headings, targets);
  for (const cells of report.rows) {
    const { values } = read({ row: 0, cells: cells.map((cell) => cell ?? '') });
    cells[cells.length - 1] = fingerprintOf(values);
  }
  return report;
}
