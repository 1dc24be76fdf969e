import { XlsxStreamWriter, type CellValue } from 'hucre/xlsx';
import type { Format, Report, ReportValue } from '../../report';
import { escapeText } from '../escape';

const NUMBER_FORMATS: Record<Format, string> = {
  text: '@',
  count: '0',
  money: '#,##0.00',
  date: 'yyyy-mm-dd',
  time: 'yyyy-mm-dd hh:mm',
};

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
