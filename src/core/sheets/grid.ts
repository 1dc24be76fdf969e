import { tidy } from '../text/fold';

/** A workbook's numbers stay numbers, so that no decimal mark has to be guessed for them. */
export type Cell = string | number;

/** Stands for a formula whose result the file does not hold. */
export const UNCALCULATED = '=…';

/** One worksheet, or a whole CSV file. Empty rows are kept, so an index gives the row's number. */
export interface Grid {
  name: string;
  rows: Cell[][];
}

export interface TableRow {
  /** As the spreadsheet numbers it. */
  row: number;
  cells: readonly Cell[];
}

export type FileFailure =
  | { kind: 'emptyFile' | 'notASpreadsheet' | 'oldOrLocked' | 'damagedWorkbook' | 'hugeWorkbook' }
  | { kind: 'fileTooLarge' | 'tooManyRows' | 'tooManyColumns'; most: number }
  | { kind: 'strayQuote'; row: number };

export function isFilled(cell: Cell | undefined): cell is Cell {
  return typeof cell === 'number' || (cell !== undefined && /[^\s\u200b]/.test(cell));
}

/** What people type in place of leaving a cell empty. */
export function hasValue(cell: Cell | undefined): cell is Cell {
  return isFilled(cell) && !/^\s*(?:[-–—]+|#?n\/a|n\.?a\.?|null|none|nan)\s*$/i.test(`${cell}`);
}

/** A cell's text, with its line breaks. */
export function proseOf(cell: Cell): string {
  // A sum such as 0.1 + 0.2 is stored with a tail that the spreadsheet never shows.
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  if (!/[^ -~]/.test(cell)) return cell.trim();
  return cell
    .normalize('NFC')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\r\n?/g, '\n')
    .trim();
}

export function textOf(cell: Cell = ''): string {
  return tidy(proseOf(cell));
}
