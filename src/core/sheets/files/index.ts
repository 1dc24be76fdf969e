import { limits } from '../../limits';
import { fail, ok, type Result } from '../../result';
import { isFilled, type FileFailure, type Grid } from '../grid';
import type { Report } from '../report';
import { tableOf, type Table } from '../table';
import { readDelimited, writeCsv } from './delimited';

export const mimeTypes = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};
export type FileFormat = keyof typeof mimeTypes;

/** Reading stops here. It leaves room for an empty row after every item. */
const MOST_ROWS = 2 * limits.importRows + 1000;

const ZIP = [0x50, 0x4b, 0x03, 0x04];
/** The container of both .xls files and workbooks with a password. */
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];

/** Goes by content, since files are often named for what they are not. */
async function readGrids(bytes: Uint8Array): Promise<Result<Grid[], FileFailure>> {
  const startsWith = (magic: number[]): boolean => magic.every((byte, at) => bytes[at] === byte);
  if (startsWith(COMPOUND_FILE)) return fail({ kind: 'oldOrLocked' });
  // The XLSX libraries are large, and most launches never need them.
  if (startsWith(ZIP)) return (await import('./xlsx/read')).readWorkbook(bytes, MOST_ROWS);
  return readDelimited(bytes, MOST_ROWS);
}

/** The worksheets that hold anything, with the one most like an item list first. */
export async function readSpreadsheet(file: {
  size: number;
  bytes(): Promise<Uint8Array>;
}): Promise<Result<[Table, ...Table[]], FileFailure>> {
  if (file.size > limits.fileBytes) return fail({ kind: 'fileTooLarge', most: limits.fileBytes });
  const grids = await readGrids(await file.bytes());
  if (!grids.ok) return grids;

  const tables: Table[] = [];
  for (const grid of grids.value) {
    const filledFrom = (row: number, column = 0): boolean =>
      grid.rows.slice(row).some((cells) => cells.slice(column).some(isFilled));
    if (!filledFrom(0)) continue;
    if (filledFrom(0, limits.importColumns)) {
      return fail({ kind: 'tooManyColumns', most: limits.importColumns });
    }
    const table = filledFrom(MOST_ROWS - 100) ? null : tableOf(grid);
    if (!table || table.rows.length > limits.importRows) {
      return fail({ kind: 'tooManyRows', most: limits.importRows });
    }
    tables.push(table);
  }
  const [best, ...others] = tables.sort((a, b) => b.recognised - a.recognised);
  return best ? ok([best, ...others]) : fail({ kind: 'emptyFile' });
}

export async function writeSpreadsheet(
  report: Report,
  format: FileFormat,
): Promise<string | Uint8Array> {
  return format === 'csv' ? writeCsv(report) : (await import('./xlsx/write')).writeWorkbook(report);
}
