import { decimalMarkOf, type DecimalMark } from '../numbers';
import { machineNumber } from './cells';
import { dateReadings, type DateOrder } from './dateCells';
import { hasValue, textOf, type Cell } from './grid';
import type { Target } from './headings';
import type { Table } from './table';

/** How to read a column: matched from its heading, and then the user's to change. */
export interface ColumnChoice {
  target: Target;
  /** What a column headed only "Price" holds. */
  price?: 'unitCost' | 'dayPrice' | 'eventPrice';
  mark?: DecimalMark;
  order?: DateOrder;
}

/** Something that a column's own cells cannot settle, with the first cell that shows it. */
export interface Question {
  kind: 'price' | 'mark' | 'order';
  column: number;
  heading: string;
  row: number;
  value: string;
}

const MONEY: readonly Target[] = ['unitCost', 'rentalPrice', 'dayPrice', 'eventPrice'];

/** What a cell shows of its column's convention: nothing, which it is, or that it depends on it. */
type Clue<Convention> = Convention | 'either' | undefined;

function markClue(cell: Cell): Clue<DecimalMark> {
  const digits = machineNumber(cell) ? undefined : /\d[\d.,\s'’]*\d/.exec(`${cell}`)?.[0];
  if (!digits || !/[.,]/.test(digits)) return undefined;
  return decimalMarkOf(digits.replace(/[^\d.,]/g, '')) ?? 'either';
}

function orderClue(cell: Cell): Clue<DateOrder> {
  const { dayFirst, monthFirst } = dateReadings(cell);
  if (dayFirst === monthFirst) return undefined;
  if (dayFirst && monthFirst) return 'either';
  return dayFirst ? 'dayFirst' : 'monthFirst';
}

/** Fills in what each column's cells show, and asks once for a column where they do not. */
export function settleColumns(
  table: Table,
  choices: readonly ColumnChoice[],
): { columns: ColumnChoice[]; questions: Question[] } {
  const questions: Question[] = [];

  function conventionOf<Convention>(
    kind: Question['kind'],
    column: number,
    clueIn: (cell: Cell) => Clue<Convention>,
  ): Convention | undefined {
    const shown = new Set<Convention>();
    let doubt: Question | undefined;
    for (const { row, cells } of table.rows) {
      const cell = cells[column];
      const clue = hasValue(cell) ? clueIn(cell) : undefined;
      if (clue === 'either') {
        doubt ??= { kind, column, row, heading: table.headings[column] ?? '', value: textOf(cell) };
      } else if (clue) shown.add(clue);
    }
    if (shown.size === 1) return [...shown][0];
    if (doubt) questions.push(doubt);
    return undefined;
  }

  const columns = choices.map(({ target, price, mark, order }, at): ColumnChoice => {
    if (target === 'price' && price) target = price;
    if (target === 'price') conventionOf('price', at, () => 'either');
    if (target === 'expiryDate') order ??= conventionOf<DateOrder>('order', at, orderClue);
    if (MONEY.includes(target)) mark ??= conventionOf<DecimalMark>('mark', at, markClue);
    return { target, mark, order };
  });
  return { columns, questions };
}
