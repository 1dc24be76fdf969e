import type { FileFailure } from '@/core/sheets/grid';
import type { Cause } from '@/core/sheets/problems';
import type { Question } from '@/core/sheets/questions';
import { formatCount } from './common';

export const fieldNames = {
  title: 'Title',
  quantity: 'Quantity',
  category: 'Category',
  tags: 'Tags',
  path: 'Location',
  container: 'Container',
  condition: 'Condition',
  expiryDate: 'Expiry date',
  parLevel: 'Par level',
  rentalPrice: 'Rental price',
  rentalUnit: 'Rental unit',
  unitCost: 'Unit cost',
  qrCode: 'Code',
  notes: 'Notes',
};

export function quoted(text: string): string {
  return `“${text.length > 40 ? `${text.slice(0, 39)}…` : text}”`;
}

const fileFailures = {
  emptyFile: 'This file is empty.',
  unreadable: 'This file could not be opened. If it is in a cloud drive, download it first.',
  notASpreadsheet: 'This is not a spreadsheet. Choose a CSV, TSV or XLSX file.',
  oldOrLocked:
    'This workbook has a password, or is in the old XLS format. Save it as XLSX or CSV, without a password.',
  damagedWorkbook: 'This file is damaged, or is no XLSX workbook. Save it again as XLSX or CSV.',
  hugeWorkbook: 'This workbook is too large to open. Save the sheet with your items as CSV.',
  noTitleColumn:
    'This does not look like an item list: no column has a heading such as Title, Name or Item.',
  noRows: 'There are no items under the headings.',
};

export function describeFileFailure(
  failure: FileFailure | { kind: keyof typeof fileFailures },
): string {
  switch (failure.kind) {
    case 'fileTooLarge':
      return `This file is larger than ${failure.most / 2 ** 20} MB. Split it, or save it as CSV without pictures.`;
    case 'tooManyRows':
      return `This file has more than ${formatCount(failure.most)} rows. Split it, and import each part.`;
    case 'tooManyColumns':
      return `This file has more than ${failure.most} columns. An item list has one row for each item.`;
    case 'strayQuote':
      return `Row ${failure.row} has a quotation mark that is not closed at the end of its cell. Remove it, or save the file again from a spreadsheet.`;
    default:
      return fileFailures[failure.kind];
  }
}

const cellFailures = {
  notANumber: 'is not a number.',
  ambiguousNumber: 'can be read in two ways. Write it without a thousands mark.',
  tooManyDecimals: 'is not a whole number.',
  negativeNumber: 'is below 0.',
  numberTooLarge: 'is too large.',
  notADate: 'is not a date. Write it like 2027-03-01.',
  unknownCondition: 'is not OK, damaged, broken or missing.',
  unknownUnit: 'is not day or event.',
  damagedCode:
    'was damaged by the spreadsheet, which took it for a number. Format the column as text and enter the code again.',
  formulaError: 'is the error of a formula.',
  uncalculated:
    'is a formula with no saved result. Open the file in a spreadsheet, recalculate it and save it.',
};

export function describeCause(cause: Cause): string {
  switch (cause.kind) {
    case 'noTitle':
      return 'The title is empty.';
    case 'extraCells':
      return 'The row has more cells than there are headings. Put quotation marks around any value with a comma in it.';
    case 'deletedSince':
      return 'This item has been deleted. To add it again, empty its ID cell.';
    case 'tooLong':
      return `${fieldNames[cause.field]}: use at most ${formatCount(cause.most)} characters.`;
    case 'tooManyTags':
      return `An item can have at most ${cause.most} tags.`;
    case 'sameId':
      return `Row ${cause.as} has the same ID. Empty the ID cell of whichever is a new item.`;
    case 'sameCode':
      return `Row ${cause.as} has the same code. A code can name only one thing.`;
    case 'codeTaken':
      return `Code ${quoted(cause.value)} already belongs to ${quoted(cause.holder)}.`;
    case 'fewerThanOut':
      return `The quantity has to include the ${formatCount(cause.out)} lent out.`;
    default:
      return `${fieldNames[cause.field]} ${quoted(cause.value)} ${cellFailures[cause.kind]}`;
  }
}

const questions = {
  price: 'Is this price a cost or rent?',
  mark: 'Thousands or decimals?',
  order: 'Day or month first?',
};

export function describeQuestion({ kind, heading, row, value }: Question): {
  title: string;
  message: string;
} {
  return {
    title: questions[kind],
    message: `Row ${row} has ${quoted(value)}${heading && ` under ${quoted(heading)}`}.`,
  };
}
