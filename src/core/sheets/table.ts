import { isFingerprint } from './fingerprint';
import { isFilled, textOf, type Cell, type Grid, type TableRow } from './grid';
import { headingKey, meaningOf } from './headings';
import { withoutSections } from './sections';

export const HEADER_SEARCH_ROWS = 50;

export interface Table {
  grid: Grid;
  headings: string[];
  /** How many kinds of column the headings name. */
  recognised: number;
  rows: TableRow[];
  /** Rows that are no items: totals, footnotes, rules, units, folders and repeats of the header. */
  passedOver: number[];
}

const TOTALS =
  /^(?:(?:grand|sub)[ -]?)?(?:totals?|sum)(?:[ :(]+(?:\d+ )?(?:items|units|rows|quantity|stock|value|cost)\)?)?(?: ?:[\d., ]*)?$/i;
const FOOTNOTE =
  /^(?:[*#] |(?:report )?(?:generated|exported|printed|prepared|last updated)(?::| (?:by|on|at|from|\d))|(?:source|notes?):|page \d|end of |\d+ (?:rows|records)\b)/i;

const RULE = /^[-=_*~`#. ]{3,}$/;
/** What a second header row holds. */
const MEASURE = /^[([]?(?:[-$€£¥#%]|[A-Z]{3}|pcs|units|each)?[)\]]?$/;

/** The row that names the most kinds of column, or else the first of the widest rows. */
export function findHeader(rows: readonly Cell[][]): { at: number; score: number } {
  let best = { at: 0, score: 0 };
  rows.slice(0, HEADER_SEARCH_ROWS).forEach((cells, at) => {
    const filled = cells.filter(isFilled);
    const named = new Set(filled.flatMap((cell) => meaningOf(textOf(cell))?.target ?? [])).size;
    // An item may be called "Box" or "Rack", but no header holds a bare number beside one name.
    const isItem = named < 3 && filled.some((cell) => /^\d{1,3}$/.test(textOf(cell)));
    const score = (isItem ? 0 : named) + filled.length / (filled.length + 1);
    if (score > best.score) best = { at, score };
  });
  return best;
}

/** Tells the rows under these headings that are no items. */
function nonItemTest(headings: readonly string[]): (cells: readonly Cell[]) => boolean {
  const entryTypeAt = headings.findIndex((heading) => headingKey(heading) === 'entrytype');
  const titleAt = headings.findIndex((heading) => meaningOf(heading)?.target === 'title');
  return (cells) => {
    if (cells.some(isFingerprint)) return false;
    const title = textOf(cells[titleAt]);
    const first = textOf(cells.find(isFilled));
    return (
      TOTALS.test(title || first) ||
      RULE.test(title || first) ||
      (titleAt >= 0 && !title && cells.every((cell) => MEASURE.test(textOf(cell)))) ||
      (FOOTNOTE.test(first) && cells.filter(isFilled).length === 1) ||
      /^folder$/i.test(textOf(cells[entryTypeAt]))
    );
  };
}

/** Where each heading stands in a row that repeats the header, perhaps in another order. */
function repeatedAt(headings: readonly string[], cells: readonly Cell[]): number[] | undefined {
  if (!headings.includes(textOf(cells.find(isFilled)))) return undefined;
  const texts: (string | null)[] = headings.map((_, at) => textOf(cells[at]));
  const order = headings.map((heading) => {
    const at = texts.indexOf(heading);
    if (at >= 0) texts[at] = null;
    return at;
  });
  return order.includes(-1) ? undefined : order;
}

export function tableOf(grid: Grid, { hasHeader = true } = {}): Table {
  const { at, score } = hasHeader ? findHeader(grid.rows) : { at: -1, score: 0 };
  const widest = (): Cell[] => grid.rows.reduce((a, b) => (b.length > a.length ? b : a), []);
  const headings = grid.rows[at]?.map(textOf) ?? widest().map(() => '');
  const table: Table = { grid, headings, recognised: Math.floor(score), rows: [], passedOver: [] };
  const isNoItem = nonItemTest(headings);
  let order: number[] | undefined;
  grid.rows.forEach((given, index) => {
    if (index <= at || !given.some(isFilled)) return;
    const repeated = repeatedAt(headings, given);
    order = repeated ?? order;
    const cells =
      order?.map((from) => given[from] ?? '').concat(given.slice(order.length)) ?? given;
    if (repeated || isNoItem(cells)) table.passedOver.push(index + 1);
    else table.rows.push({ row: index + 1, cells });
  });
  // Every row of an export is an item, whatever it is called.
  const isExport = headings.some((heading) => meaningOf(heading)?.target === 'fingerprint');
  if (isExport || !hasHeader) return table;
  const flat = withoutSections(table);
  const passedOver = [...table.passedOver, ...flat.passedOver].sort((a, b) => a - b);
  return { ...table, ...flat, passedOver };
}
