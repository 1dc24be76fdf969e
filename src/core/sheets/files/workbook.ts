import { strFromU8, unzipSync } from 'fflate';
import { rangeRef, readXlsx, XlsxStreamWriter } from 'hucre/xlsx';
import type { CellValue, Sheet } from 'hucre';
import { limits } from '../../limits';
import { fail, ok, type Result } from '../../result';
import { isFilled, type Cell, type FileFailure, type Grid } from '../grid';
import type { Format, Report, ReportValue } from '../report';
import { escapeText, unescapeText } from './escape';

const NUMBER_FORMATS: Record<Format, string> = {
  text: '@',
  count: '0',
  money: '#,##0.00',
  date: 'yyyy-mm-dd',
  time: 'yyyy-mm-dd hh:mm',
};

function cellOf(value: CellValue): Cell {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#####';
  return typeof value === 'number' ? value : unescapeText(String(value ?? ''));
}

/** A barcode is often a number, with a format that draws its leading zeros. */
function restoreZeros(rows: Cell[][], { cells }: Sheet): void {
  cells?.forEach(({ value, style }, position) => {
    const digits = /^00+$/.exec(style?.numFmt ?? '')?.[0].length ?? 0;
    if (!Number.isInteger(value) || `${value}`.length >= digits) return;
    const [row = 0, column = 0] = position.split(',').map(Number);
    rows[row]?.splice(column, 1, `${value}`.padStart(digits, '0'));
  });
}

/** A name merged down several rows is meant for each. A number would be counted twice. */
function fillMerged(rows: Cell[][], { merges = [] }: Sheet): void {
  for (const { startRow, endRow, startCol } of merges) {
    const cell = rows[startRow]?.[startCol];
    if (typeof cell !== 'string') continue;
    for (const row of rows.slice(startRow + 1, endRow + 1)) {
      if (row.some(isFilled)) row[startCol] = cell;
    }
  }
}

function gridOf(sheet: Sheet): Grid {
  // Columns at the right that hold only formatting are left off.
  let width = 0;
  for (const row of sheet.rows) {
    for (let at = width; at < row.length; at++) if (row[at] !== null) width = at + 1;
  }
  const rows = sheet.rows.map((row) => row.slice(0, width).map(cellOf));
  restoreZeros(rows, sheet);
  fillMerged(rows, sheet);
  return { name: sheet.name, rows };
}

/** A look at the archive's directory and its styles, before any sheet is unpacked. */
function survey(bytes: Uint8Array): { size: number; padsNumbers: boolean } {
  let size = 0;
  const files = unzipSync(bytes, {
    filter({ name, originalSize }) {
      size += originalSize;
      return name === 'xl/styles.xml' && size <= limits.unpackedBytes;
    },
  });
  const padsNumbers = Object.values(files).some((styles) =>
    /formatCode="00+"/.test(strFromU8(styles)),
  );
  return { size, padsNumbers };
}

export async function readWorkbook(
  bytes: Uint8Array,
  maxRows: number,
): Promise<Result<Grid[], FileFailure>> {
  try {
    const { size, padsNumbers } = survey(bytes);
    if (size > limits.unpackedBytes) return fail({ kind: 'hugeWorkbook' });
    const { sheets } = await readXlsx(bytes, {
      maxRows,
      // Formatting a whole row makes a sheet 16,384 columns wide.
      range: rangeRef(0, 0, maxRows - 1, limits.importColumns),
      readStyles: padsNumbers,
      sheets: ({ hidden, veryHidden }) => !hidden && !veryHidden,
    });
    return ok(sheets.map(gridOf));
  } catch {
    return fail({ kind: 'damagedWorkbook' });
  }
}

function valueFor(value: ReportValue, format: Format | undefined): CellValue {
  if (typeof value !== 'string') return value;
  if (format === 'date') return new Date(value);
  if (format === 'time') return new Date(`${value.replace(' ', 'T')}:00Z`);
  // A text cell needs no escape, but its own apostrophe must not be taken for one.
  const text = value.startsWith("'") ? escapeText(value) : value;
  // XLSX spells control characters like _x000D_, and the library leaves such text unescaped.
  return text.replace(/_(?=x[\dA-Fa-f]{4}_)/g, '_x005F_');
}

/** A row at a time, which needs far less memory than a whole workbook does. */
export function writeWorkbook({ name, columns, rows }: Report): Promise<Uint8Array> {
  const writer = new XlsxStreamWriter({
    name,
    columns: columns.map(({ heading, format, width }) => {
      return { header: heading, width, style: { numFmt: NUMBER_FORMATS[format] } };
    }),
    freezePane: { rows: 1 },
  });
  for (const row of rows)
    writer.addRow(row.map((value, at) => valueFor(value, columns[at]?.format)));
  return writer.finish();
}
