import { unzipSync } from 'fflate';
import { readXlsx, writeXlsx } from 'hucre/xlsx';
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

function gridOf({ name, rows: values, merges = [] }: Sheet): Grid {
  const rows = values.map((row) => row.map(cellOf));
  // A name merged down several rows is meant for each. A number would be counted twice.
  for (const { startRow, endRow, startCol } of merges) {
    const cell = rows[startRow]?.[startCol];
    if (typeof cell !== 'string') continue;
    for (const row of rows.slice(startRow + 1, endRow + 1)) {
      if (row.some(isFilled)) row[startCol] = cell;
    }
  }
  return { name, rows };
}

/** From the archive's directory, without unpacking anything. */
function unpackedSize(bytes: Uint8Array): number {
  let size = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      size += originalSize;
      return false;
    },
  });
  return size;
}

export async function readWorkbook(
  bytes: Uint8Array,
  maxRows: number,
): Promise<Result<Grid[], FileFailure>> {
  try {
    if (unpackedSize(bytes) > limits.unpackedBytes) return fail({ kind: 'hugeWorkbook' });
    const { sheets } = await readXlsx(bytes, {
      maxRows,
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

export function writeWorkbook({ name, columns, rows }: Report): Promise<Uint8Array> {
  const style = { font: { bold: true } };
  const sheet = {
    name,
    columns: columns.map(({ heading, format, width }, at) => {
      return { key: `${at}`, header: heading, width, numFmt: NUMBER_FORMATS[format] };
    }),
    data: rows.map((row) =>
      Object.fromEntries(row.map((value, at) => [at, valueFor(value, columns[at]?.format)])),
    ),
    cells: new Map(columns.map(({ heading }, at) => [`0,${at}`, { value: heading, style }])),
    freezePane: { rows: 1 },
  };
  return writeXlsx({ sheets: [sheet] });
}
