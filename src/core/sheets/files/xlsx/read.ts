/**
 * Keeps only the cells' values. The XLSX libraries that run on a phone either hold a model of the
 * whole workbook, half a gigabyte at our row limit, or do not tell of formulas, formats and merges.
 */
import { limits } from '../../../limits';
import { fail, ok, type Result } from '../../../result';
import type { FileFailure, Grid } from '../../grid';
import { linksOf, scanPart, unpackedSize, type Attributes } from './archive';
import { readFormats } from './formats';
import { readSheet, readStrings, type Book } from './sheet';

/** Workbooks from older Macs count their days from 1904. */
const DAYS_TO_1904 = 1462;

const isOn = (flag?: string): boolean => flag === '1' || flag === 'true';

function visibleSheets(archive: Uint8Array, mostRows: number): Grid[] {
  const main = linksOf(archive, '').find(({ kind }) => kind === 'officeDocument')?.path ?? '';
  const book: Book = { archive, strings: [], formats: [], awaitsCalculation: false };
  const sheets: Attributes[] = [];
  let daysAhead = 0;
  scanPart(archive, main, {
    sheet: (attributes) => sheets.push(attributes),
    workbookPr: ({ date1904 }) => isOn(date1904) && (daysAhead = DAYS_TO_1904),
    calcPr: ({ fullCalcOnLoad }) => (book.awaitsCalculation = isOn(fullCalcOnLoad)),
  });
  if (sheets.length === 0) throw new Error('This is another kind of document');

  const links = linksOf(archive, main);
  for (const { kind, path } of links) {
    if (kind === 'sharedStrings') book.strings = readStrings(archive, path);
    if (kind === 'styles') book.formats = readFormats(archive, path, daysAhead);
  }
  return sheets.flatMap(({ name = '', state = 'visible', ...others }) => {
    const id = Object.entries(others).find(([key]) => key.endsWith(':id'))?.[1];
    const path = links.find((link) => link.id === id)?.path ?? '';
    return state === 'visible' ? { name, rows: readSheet(book, path, mostRows) } : [];
  });
}

export function readWorkbook(archive: Uint8Array, mostRows: number): Result<Grid[], FileFailure> {
  try {
    if (unpackedSize(archive) > limits.unpackedBytes) return fail({ kind: 'hugeWorkbook' });
    return ok(visibleSheets(archive, mostRows));
  } catch {
    return fail({ kind: 'damagedWorkbook' });
  }
}
