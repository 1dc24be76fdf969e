import { formatCount, plural } from './common';
import { fieldNames, quoted } from './sheetProblems';

const items = (count: number): string => plural(count, 'item');

export const importText = {
  title: 'Import spreadsheet',
  startTitle: 'Bring in your stock list',
  startMessage:
    'Choose an XLSX, CSV or TSV file: your own, or an export from Sortly, Snipe-IT, Homebox or Shelf. You see every change before it is saved.',
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  template: 'Get a blank sheet',
  reading: 'Reading the file…',
  checking: 'Checking the rows…',
  cannotRead: (fileName: string): string => `Cannot import ${quoted(fileName)}`,
  rows: (count: number): string => plural(count, 'row'),
  change: 'Change',
  changeFile: 'Change file',
  changeAnswer: (heading: string): string => `Change the answer for ${heading}`,
  sheet: 'Sheet',
  sheetMeta: (name: string, count: number): string =>
    `${name}, one of ${count}. Import each sheet in turn.`,
  passedOver: (rows: readonly number[]): string => {
    const listed = rows.slice(0, 5).join(', ');
    const more = rows.length > 5 ? ` and ${formatCount(rows.length - 5)} more` : '';
    return rows.length === 1
      ? `Row ${listed} is left out: it is a total, heading or note.`
      : `Rows ${listed}${more} are left out: they are totals, headings or notes.`;
  },
  preview: 'What will happen',
  groups: { added: 'New', updated: 'Updated', unchanged: 'Unchanged', problems: 'Problems' },
  emptyGroups: {
    added: 'No row adds an item.',
    updated: 'No row changes an item that you already have.',
    unchanged: 'No row matches an item exactly.',
    problems: 'Every row can be read.',
  },
  problemsHint:
    'These rows are left out. Correct them in the file and import it again: nothing is added twice.',
  row: (row: number): string => `Row ${row}`,
  problemTitle: (row: number, title: string): string => `Row ${row}${title && `: ${title}`}`,
  rent: (price: string, unit: string): string => `${price} per ${unit}`,
  cost: (cost: string): string => `cost ${cost}`,
  expires: (date: string): string => `expires ${date}`,

  changed: (field: string, from: string, to: string): string =>
    `${field}: ${from || 'none'} → ${to || 'none'}`,
  confirm: (count: number): string => (count ? `Import ${items(count)}` : 'Nothing to import'),
  answerFirst: (count: number): string => `Answer ${plural(count, 'question')} first`,
  importing: 'Importing',
  undoing: 'Undoing',
  progress: (done: number, total: number): string =>
    `${formatCount(done)} of ${items(total)}. Keep the app open.`,
};

export const resultText = {
  title: 'Import finished',
  stopped: 'The import stopped early',
  summary: (fileName: string, added: number, updated: number): string =>
    `${items(added)} added and ${formatCount(updated)} updated from ${quoted(fileName)}.`,
  leftOut: (count: number): string => `${plural(count, 'row')} left out`,
  viewItems: 'View items',
  another: 'Import another file',
  undo: 'Undo import',
  undoQuestion: {
    title: 'Undo this import?',
    message:
      'Its new items are deleted and its changes are put back. Whatever has been edited or used since stays as it is.',
    confirmLabel: 'Undo',
    danger: true,
  },
  undone: 'Import undone',
  undoneMessage: ({ itemsKept, placesKept }: { itemsKept: number; placesKept: number }): string =>
    [
      itemsKept && `Kept ${items(itemsKept)} edited or lent since.`,
      placesKept && `Kept ${plural(placesKept, 'place')}, which an admin can delete once empty.`,
    ]
      .filter(Boolean)
      .join(' ') || 'Its items and changes are gone from the catalogue.',
};

export const columnText = {
  title: 'Columns',
  match: 'Match the columns',
  noQuantity: 'No column is matched to Quantity, so each new item gets a quantity of 1.',
  summary: (matched: number, inNotes: number, skipped: number): string =>
    [`${matched} matched`, inNotes && `${inNotes} kept in notes`, skipped && `${skipped} left out`]
      .filter(Boolean)
      .join(', '),
  unnamed: (position: number): string => `Column ${position}`,
  empty: 'Empty',
  hasHeader: 'The file has headings',
  hasHeaderHint: 'Turn this off if its first row is an item',
  keepOthers: 'Keep other columns in notes',
  keepOthersHint: 'Each becomes a line such as “Supplier: Acme”',
  holds: (heading: string): string => `What is in ${quoted(heading)}?`,
};

export const targetNames = {
  ...fieldNames,
  location: 'Location path',
  unit: 'Storage unit',
  bay: 'Bay',
  shelf: 'Shelf or zone',
  kit: 'Structure kit',
  dayPrice: 'Rent per day',
  eventPrice: 'Rent per event',
  price: 'Cost or rent',
  qrCode: 'QR code or barcode',
  id: 'ID from an export',
  fingerprint: 'Values as exported',
  extra: 'Kept in notes',
  skip: 'Left out',
};

export const answerNames = {
  price: { unitCost: 'What it cost', dayPrice: 'Rent per day', eventPrice: 'Rent per event' },
  order: { dayFirst: 'Day first', monthFirst: 'Month first' },
  thousands: 'Thousands',
  decimals: 'Decimals',
};

export const exportText = {
  title: 'Export spreadsheet',
  what: 'What to export',
  reports: {
    items: {
      title: 'Items',
      meta: 'Edit the file and import it again to change many items at once',
    },
    sessions: { title: 'Sessions', meta: 'Dates, totals, payments and the balance of each' },
    stillOut: { title: 'Still out', meta: 'Who has what, and when it is due back' },
  },
  format: 'Format',
  formats: { xlsx: 'Excel (XLSX)', csv: 'CSV' },
  formatHints: {
    xlsx: 'For Excel, Numbers and Google Sheets.',
    csv: 'For other programs. Text that looks like a number or a formula starts with an apostrophe.',
  },
  contents: 'The file holds what this device has now, without photos and manuals.',
  confirm: (count: number): string =>
    count ? `Export ${plural(count, 'row')}` : 'Nothing to export',
  failed: 'The file could not be saved. Check that the device has free space, and try again.',
};
