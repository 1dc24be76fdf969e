import { ensureString } from 'ensure-string';
import Papa from 'papaparse';
import { fail, ok, type Result } from '../../result';
import type { FileFailure, Grid } from '../grid';
import type { Report } from '../report';
import { findHeader, HEADER_SEARCH_ROWS } from '../table';
import { escapeText, unescapeText } from './escape';

const SEPARATORS = [',', ';', '\t', '|'];

/** PDF, RTF, JSON, HTML, XML, or anything binary. */
const OTHER_FORMAT = /^\s*(?:%PDF|\[?\s*\{|<[?!a-z])|^.*\0|\0\0/i;

function parse(text: string, config: Papa.ParseConfig<string[]>): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text, { ...config, newline: '\n', transform: unescapeText });
}

/** Titles above the header and decimal commas mislead a count of separators. Headings do not. */
function separatorOf(text: string): string {
  const start = text.slice(0, 100_000);
  const scores = SEPARATORS.map(
    (delimiter) => findHeader(parse(start, { delimiter, preview: HEADER_SEARCH_ROWS }).data).score,
  );
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

export function readDelimited(bytes: Uint8Array, mostRows: number): Result<Grid[], FileFailure> {
  const given = ensureString(bytes);
  if (OTHER_FORMAT.test(given.slice(0, 1000))) return fail({ kind: 'notASpreadsheet' });
  // Exports from old databases hold the odd NUL.
  const text = given.replace(/\r*\n|\r/g, '\n').replaceAll('\0', '');
  const config = { delimiter: separatorOf(text), preview: mostRows };
  const { data, errors } = parse(text, config);
  const stray = errors.find(({ type }) => type === 'Quotes');
  if (!stray) return ok([{ name: '', rows: data }]);
  // Plain TSV has no quoting, so there a quotation mark is part of the text.
  if (config.delimiter === '\t') {
    return ok([{ name: '', rows: parse(text, { ...config, fastMode: true }).data }]);
  }
  // Elsewhere it swallows the rows after it, so none of them can be trusted.
  return fail({ kind: 'strayQuote', row: (stray.row ?? 0) + 1 });
}

export function writeCsv({ columns, rows }: Report): string {
  const data = rows.map((row) =>
    row.map((value, at) => {
      const format = columns[at]?.format;
      if (typeof value === 'string') return format === 'text' ? escapeText(value) : value;
      return value !== null && format === 'money' ? value.toFixed(2) : value;
    }),
  );
  // Without the byte order mark, Excel does not read the file as UTF-8.
  return `\ufeff${Papa.unparse([columns.map(({ heading }) => heading), ...data])}\r\n`;
}
