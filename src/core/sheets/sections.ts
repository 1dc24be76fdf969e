/** Lists laid out for people to read: items under headings such as CHAIRS, with subtotals between. */
import { nameKey } from '../text/fold';
import { readMoney } from './cells';
import { isFilled, textOf, type Cell, type TableRow } from './grid';
import { meaningOf } from './headings';

const SUBTOTAL = /\b(?:sub|grand)[ -]?totals?\b/i;
const TOTAL = /^totals?\b[ :–-]*|[ :–-]*\btotals?:?$/i;

/** The importer reads this heading as the category, and the user can match it to anything else. */
const SECTION_HEADING = 'Group';

interface List {
  headings: string[];
  rows: TableRow[];
}

interface Section {
  name: string;
  column: number;
}

/** A heading stands alone in its row, or in a repeat of the header. */
function ownColumns({ cells }: TableRow, headings: readonly string[]): number[] {
  return cells.flatMap((cell, at) => (isFilled(cell) && textOf(cell) !== headings[at] ? at : []));
}

/** An item may have nothing but a title too, so the list has to start with a section and have two. */
function findSections({ headings, rows }: List): Map<TableRow, Section> {
  const sections = new Map<TableRow, Section>();
  const inCapitals = (text: string): boolean => text === text.toUpperCase();
  for (const [at, row] of rows.entries()) {
    const next = rows[at + 1];
    const [column = 0, ...others] = ownColumns(row, headings);
    if (next && others.length === 0 && ownColumns(next, headings).length > 1) {
      const name = textOf(row.cells[column]);
      const standsOut =
        at === 0 ||
        name.endsWith(':') ||
        row.cells.filter(isFilled).length > 1 ||
        (inCapitals(name) && !inCapitals(next.cells.join())) ||
        row.row - (rows[at - 1]?.row ?? 0) > next.row - row.row;
      if (standsOut) sections.set(row, { name: name.replace(/:$/, ''), column });
    }
    if (sections.size === 0) break;
  }
  return sections.size > 1 ? sections : new Map();
}

function figureOf(cell: Cell | undefined): number {
  const read = isFilled(cell) ? readMoney(cell, '.') : undefined;
  return read?.ok ? read.value : 0;
}

/** "Total station" is an item. A total names its section, or adds up the rows above it. */
function findTotals({ headings, rows }: List, sections: Map<TableRow, Section>): Set<TableRow> {
  const titleAt = headings.findIndex((heading) => meaningOf(heading)?.target === 'title');
  const labelOf = ({ cells }: TableRow): string =>
    textOf(cells[titleAt]) || textOf(cells.find(isFilled));
  const totals = new Set<TableRow>();
  if (!rows.some((row) => /total/i.test(labelOf(row)))) return totals;

  const tally = (): { rows: number; sums: number[] } => ({ rows: 0, sums: headings.map(() => 0) });
  const whole = tally();
  let part = tally();
  let section: Section | undefined;
  for (const row of rows) {
    const label = labelOf(row);
    const figures = headings.map((_, at) => figureOf(row.cells[at]));
    // Neighbours often share a figure, so the total of a single row has to repeat them all.
    const addsUp = ({ rows: count, sums }: typeof whole): boolean =>
      sums.some((sum, at) => sum > 0 && sum === figures[at]) &&
      (count > 1 || (totals.size > 0 && figures.every((one, at) => !one || one === sums[at])));
    const isTotal =
      SUBTOTAL.test(label) ||
      (TOTAL.test(label) &&
        row.cells.filter((cell) => /[a-z]{4}/i.test(`${cell}`)).length === 1 &&
        ((titleAt >= 0 && !isFilled(row.cells[titleAt])) ||
          nameKey(label.replace(TOTAL, '')) === nameKey(section?.name ?? '') ||
          [part, whole].some(addsUp)));
    section = sections.get(row) ?? section;
    if (isTotal) totals.add(row);
    if (isTotal || sections.has(row)) part = tally();
    else {
      for (const each of [part, whole]) {
        each.rows++;
        each.sums = each.sums.map((sum, at) => sum + (figures[at] ?? 0));
      }
    }
  }
  return totals;
}

/** Takes out the headings and subtotals, and gives each item its section's name in a column. */
export function withoutSections(list: List): List & { passedOver: number[] } {
  const sections = findSections(list);
  const totals = findTotals(list, sections);
  const [first] = sections.values();
  const inCategory = first && meaningOf(list.headings[first.column] ?? '')?.target === 'category';
  const column = inCategory ? first.column : list.headings.length;

  const rows: TableRow[] = [];
  const passedOver: number[] = [];
  let section: Section | undefined;
  for (const row of list.rows) {
    section = sections.get(row) ?? section;
    if (sections.has(row) || totals.has(row)) passedOver.push(row.row);
    else if (!section) rows.push(row);
    else {
      const cells = list.headings.map((_, at) => row.cells[at] ?? '');
      if (!isFilled(cells[column])) cells[column] = section.name;
      rows.push({ ...row, cells: cells.concat(row.cells.slice(list.headings.length)) });
    }
  }
  const headings = first && !inCategory ? [...list.headings, SECTION_HEADING] : list.headings;
  return { headings, rows, passedOver };
}
