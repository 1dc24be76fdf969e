import { limits } from '../../../limits';
import { isFilled, UNCALCULATED, type Cell } from '../../grid';
import { unescapeText } from '../escape';
import { scanPart, type Attributes, type Handler } from './archive';
import type { ShowNumber } from './formats';

/** What the sheets of a workbook share. */
export interface Book {
  archive: Uint8Array;
  strings: string[];
  formats: (ShowNumber | undefined)[];
  /** A program wrote it, and left the formulas for a spreadsheet to work out. */
  awaitsCalculation: boolean;
}

/** XLSX spells control characters like _x000D_. */
function plainText(stored: string): string {
  return unescapeText(
    stored.replace(/_x([\dA-Fa-f]{4})_/g, (_, hex) => String.fromCharCode(parseInt(hex, 16))),
  );
}

/** Joins the runs of a text with mixed formatting, less any Japanese reading aid. */
function textCollector(): { add: Handler; take(): string } {
  const runs: string[] = [];
  return {
    add: (_, run, within) => !within.includes('rPh') && runs.push(run),
    take: () => plainText(runs.splice(0).join('')),
  };
}

export function readStrings(archive: Uint8Array, path: string): string[] {
  const strings: string[] = [];
  const text = textCollector();
  scanPart(archive, path, { t: text.add, si: () => strings.push(text.take()) });
  return strings;
}

/** `C7` gives 2. */
function columnOf(reference: string): number {
  let column = 0;
  for (let at = 0; reference.charCodeAt(at) > 64; at++) {
    column = column * 26 + (reference.charCodeAt(at) % 32);
  }
  return column - 1;
}

/** A name merged down several rows is meant for each. A number would be counted twice. */
function fillMerged(rows: Cell[][], range: string): void {
  const column = columnOf(range);
  const [first = 0, last = 0] = range.match(/\d+/g)?.map(Number) ?? [];
  const cell = rows[first - 1]?.[column];
  if (typeof cell !== 'string') return;
  for (const row of rows.slice(first, last)) if (row.some(isFilled)) row[column] = cell;
}

export function readSheet(book: Book, path: string, mostRows: number): Cell[][] {
  const rows: Cell[][] = [];
  const merges: string[] = [];
  const text = textCollector();
  let cells: Cell[] = [];
  let [row, column, width] = [-1, -1, 0];
  let saved: string | undefined;
  let isFormula = false;

  function cellOf({ t: type, s: style }: Attributes): Cell {
    if (type === 'inlineStr') return text.take();
    if (type === 'str' && saved === '') return '';
    // Programs that cannot calculate leave the result out, or put 0 in its place.
    if (isFormula && (!saved || (saved === '0' && book.awaitsCalculation))) return UNCALCULATED;
    if (!saved) return '';
    if (type === 's') return book.strings[Number(saved)] ?? '';
    if (type === 'b') return String(saved === '1');
    const value = Number(saved);
    if (type === 'str' || Number.isNaN(value)) return plainText(saved);
    return book.formats[Number(style)]?.(value) ?? value;
  }

  scanPart(book.archive, path, {
    t: text.add,
    v: (_, value) => (saved = value),
    f: () => (isFormula = true),
    c(attributes) {
      column = attributes.r ? columnOf(attributes.r) : column + 1;
      const cell = cellOf(attributes);
      // Formatting a whole row makes a sheet 16,384 columns wide.
      if (cell !== '' && column <= limits.importColumns) cells[column] = cell;
      saved = undefined;
      isFormula = false;
    },
    row({ r }) {
      row = r ? Number(r) - 1 : row + 1;
      if (cells.length > 0 && row < mostRows) {
        rows[row] = cells;
        width = Math.max(width, cells.length);
      }
      cells = [];
      column = -1;
    },
    mergeCell: ({ ref = '' }) => merges.push(ref),
  });

  const empty = Array<Cell>(width).fill('');
  for (const [at, given] of rows.entries()) {
    rows[at] = given ? empty.map((_, each) => given[each] ?? '') : empty;
  }
  for (const range of merges) fillMerged(rows, range);
  return rows;
}
