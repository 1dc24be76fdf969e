import * as field from '../records/fields';
import { readCondition, readCount, readMoney, readRentalUnit } from './cells';
import { hasValue, textOf, UNCALCULATED, type Cell } from './grid';
import { headingKey, meaningOf, type Target } from './headings';
import type { Table } from './table';

/** Several columns may feed these. For any other field the likeliest column is taken. */
const SHARED: readonly Target[] = ['title', 'tags', 'shelf', 'qrCode', 'notes'];

/** Exported for the reader's sake. They follow from the lending, so they are not read back. */
const DERIVED = /^(?:out|available)$/;
/** Address books and bank statements have a Name or a Description too. */
const OTHER_RECORDS =
  /^(?:e?mail(?:address)?|(?:tele)?phone(?:number)?|(?:first|last|sur)name|debit|credit|balance|iban|salary)$/;

export function cellsIn({ rows }: Pick<Table, 'rows'>, column: number): Cell[] {
  const given = rows.map(({ cells }) => cells[column]).filter(hasValue);
  return given.filter((cell) => cell !== UNCALCULATED);
}

function fits(target: Target, cells: readonly Cell[]): boolean {
  const mostly = (read: (cell: Cell) => { ok: boolean }): boolean => {
    const sample = cells.slice(0, 200);
    return sample.filter((cell) => read(cell).ok).length >= sample.length * 0.6;
  };
  switch (target) {
    case 'id':
      return cells.length === 0 || cells.some((cell) => field.id.safeParse(textOf(cell)).success);
    case 'qrCode':
      return new Set(cells).size === cells.length;
    case 'condition':
      return cells.every((cell) => readCondition(cell).ok);
    case 'rentalUnit':
      return cells.length > 0 && mostly(readRentalUnit);
    case 'rentalPrice':
      return mostly((cell) => readMoney(cell, '.'));
    default:
      return mostly(readCount);
  }
}

/** What each column seems to hold. One that matches nothing goes into the notes. */
export function matchColumns(table: Table): Target[] {
  const keys = table.headings.map(headingKey);
  const meanings = table.headings.map((heading, at) => {
    const meaning = meaningOf(heading);
    return meaning?.doubtful && !fits(meaning.target, cellsIn(table, at)) ? undefined : meaning;
  });
  const matched = meanings.map((meaning, at): Target => {
    if (!meaning) return 'extra';
    const { target, rank } = meaning;
    const outranked = meanings.some((other) => other?.target === target && other.rank < rank);
    const isFirst = !outranked && meanings.indexOf(meaning) === at;
    return isFirst || SHARED.includes(target) ? target : 'extra';
  });
  const has = (...wanted: Target[]): boolean => wanted.some((one) => matched.includes(one));
  const assign = (heading: RegExp, target: Target): void =>
    keys.forEach((key, at) => heading.test(key) && (matched[at] = target));

  // "Unit" is a storage unit, what a price is per, or a measure such as "pcs".
  if (fits('rentalUnit', cellsIn(table, keys.indexOf('unit')))) assign(/^unit$/, 'rentalUnit');
  else if (has('bay', 'shelf') && !has('unit', 'location')) assign(/^unit$/, 'unit');

  // "Total" is mostly a value, but before what is out or available it is the number owned.
  const totalAt = keys.indexOf('total');
  const isSplit = totalAt >= 0 && DERIVED.test(keys[totalAt + 1] ?? '');
  if (isSplit && fits('quantity', cellsIn(table, totalAt))) {
    assign(DERIVED, 'extra');
    if (!has('quantity')) matched[totalAt] = 'quantity';
  }

  // Beside a description, "Item" is often a line number and "Model" a part number.
  const names = (at: number): boolean =>
    !keys[at]?.startsWith('model') && cellsIn(table, at).some((cell) => /[^\d.]/.test(`${cell}`));
  const describes = keys.some((key) => key.endsWith('description'));
  if (describes && !matched.some((target, at) => target === 'title' && names(at))) {
    matched.forEach((target, at) => target === 'title' && (matched[at] = 'extra'));
    assign(/description$/, 'title');
  }

  if (has('fingerprint')) assign(DERIVED, 'skip');
  if (keys.some((key) => OTHER_RECORDS.test(key)) && !has('quantity', 'qrCode', 'unitCost')) {
    assign(/^(?:name|title|description)$/, 'extra');
  }
  return matched;
}
