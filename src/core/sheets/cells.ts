/** Reads one cell, as people type it. */
import { cleanCode } from '../catalogue/codeKey';
import { parseCount, parseMoney, type DecimalMark, type ParsedNumber } from '../numbers';
import type { Condition, RentalUnit } from '../records/registry';
import { fail, ok, type Result } from '../result';
import { fold, nameKey, tidy } from '../text/fold';
import { proseOf, textOf, UNCALCULATED, type Cell } from './grid';
import type { CellFailure } from './problems';

const CONDITIONS: [Condition, RegExp][] = [
  [
    'ok',
    /^(?:ok|okay|(?:very )?good|fine|great|excellent|(?:like |as |brand )?new|used|fair|working)$/,
  ],
  ['damaged', /^(?:damaged|poor|worn|scratched|stained|torn|chipped|dented|(?:needs? )?repairs?)$/],
  ['broken', /^(?:broken|faulty|defective|unusable|dead|not working|out of order)$/],
  ['missing', /^(?:missing|lost|stolen|lost ?stolen)$/],
];

// Nearly every number is this plain, and is spared the full reading.
const PLAIN_COUNT = /^\d{1,5}$/;
const PLAIN_AMOUNT = /^\d{1,5}(?:\.\d\d?)?$/;

const PIECES = /^[x×] ?| ?(?:[x×]|pcs?|pieces?|units?|items?|each|ea)\.?$/gi;
const PER_PERIOD = / ?(?:\/|\bper |\ban? ) ?(day|event)$/i;

export function formulaFault(cell: Cell): CellFailure | undefined {
  if (cell === UNCALCULATED) return { kind: 'uncalculated' };
  const failed = /^#(?:REF!|VALUE!|NAME\?|DIV\/0!|N\/A|NUM!|NULL!|SPILL!|ERROR!)$/.test(`${cell}`);
  return failed ? { kind: 'formulaError' } : undefined;
}

/** The digits of a cell that a program wrote: a workbook's number, or text such as `1.2E+03`. */
export function machineNumber(cell: Cell): string | undefined {
  if (typeof cell === 'number') return cell.toFixed(6);
  return /^\d(?:[.,]\d+)?E[+-]\d+$/i.test(cell)
    ? Number(cell.replace(',', '.')).toFixed(6)
    : undefined;
}

export function readCount(cell: Cell): ParsedNumber {
  if (PLAIN_COUNT.test(`${cell}`)) return ok(Number(cell));
  return parseCount(machineNumber(cell) ?? textOf(cell).replace(PIECES, ''));
}

/** A cost worked out from a pack's price has more than two decimals, and is rounded. */
export function readMoney(cell: Cell, mark?: DecimalMark): ParsedNumber {
  if (PLAIN_AMOUNT.test(`${cell}`)) return ok(Math.round(Number(cell) * 100));
  const text = machineNumber(cell) ?? textOf(cell).replace(PER_PERIOD, '').replace(PIECES, '');
  const exact = parseMoney(text, mark);
  if (exact.ok || exact.failure.kind !== 'tooManyDecimals') return exact;
  const [, start = '', dropped = '', end = ''] = /^(.*[.,]\d\d)(\d+)(\D*)$/.exec(text) ?? [];
  const cut = parseMoney(start + end);
  return cut.ok ? ok(cut.value + Number(dropped >= '5')) : cut;
}

/** The unit of a price such as `4.50/day`. */
export function unitInPrice(cell: Cell): RentalUnit | undefined {
  return PER_PERIOD.exec(textOf(cell))?.[1]?.toLowerCase() as RentalUnit | undefined;
}

export function readRentalUnit(cell: Cell): Result<RentalUnit, { kind: 'unknownUnit' }> {
  const word = fold(textOf(cell)).replace(/^(?:per|an?) ?/, '');
  if (/^(?:days?|daily)$/.test(word)) return ok('day');
  return /^(?:events?|flat|once)$/.test(word) ? ok('event') : fail({ kind: 'unknownUnit' });
}

export function readCondition(cell: Cell): Result<Condition, { kind: 'unknownCondition' }> {
  const words = fold(textOf(cell));
  const found = CONDITIONS.find(([, spellings]) => spellings.test(words));
  return found ? ok(found[0]) : fail({ kind: 'unknownCondition' });
}

/** A spreadsheet shortens a long number to `4.00638E+12`, and keeps only 15 digits of any. */
export function readCode(cell: Cell): Result<string | null, { kind: 'damagedCode' }> {
  const code = cleanCode(typeof cell === 'number' ? textOf(cell) : cell);
  const damaged = typeof cell === 'number' ? cell >= 1e15 : /^\d(?:[.,]\d+)?E\+\d+$/i.test(code);
  return damaged ? fail({ kind: 'damagedCode' }) : ok(code || null);
}

/** Commas part tags only where nothing plainer does, so a tag may hold one. */
export function readTags(cells: readonly Cell[]): string[] {
  const tags = new Map<string, string>();
  for (const text of cells.map(proseOf)) {
    for (const name of text.split(/[;|\n]/.test(text) ? /[;|\n]/ : ',').map(tidy)) {
      if (name && !tags.has(nameKey(name))) tags.set(nameKey(name), name);
    }
  }
  return [...tags.values()];
}

export function writeTags(tags: readonly string[]): string {
  const text = tags.join('; ');
  return tags.length === 1 && text.includes(',') ? `${text};` : text;
}

/** The stroke of "Van w/ trailer" parts nothing. */
export function readPath(cell: Cell): string[] {
  return textOf(cell)
    .split(/->|(?<! w)\/|[\\>›»→|]/)
    .map(tidy)
    .filter(Boolean);
}
