import { limits } from './limits';
import { fail, ok, type Result } from './result';

export type DecimalMark = '.' | ',';
export interface NumberFailure {
  kind: 'notANumber' | 'ambiguousNumber' | 'tooManyDecimals' | 'negativeNumber' | 'numberTooLarge';
}
export type ParsedNumber = Result<number, NumberFailure>;

const GROUPED = /^[1-9]\d{0,2}([.,])(?:\d{2,3}\1)*\d{3}$/;
const SIGN = String.raw`(?:[A-Z]{0,2}[$€£¥₹₩₪₺₽]|[A-Z]{3}|[Kk]r\.?|Fr\.|zł|Kč)`;
const CURRENCY = new RegExp(`^(-?)\\s*${SIGN}|${SIGN}$|[.,]-$`, 'g');

/** Which mark sets off the decimals. `1,234` could be read either way, and gives null. */
export function decimalMarkOf(digits: string): DecimalMark | null {
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) return null;
  const groupMark = GROUPED.exec(digits)?.[1];
  if (groupMark) return groupMark === ',' ? '.' : ',';
  return digits.lastIndexOf(',') > digits.lastIndexOf('.') ? ',' : '.';
}

/** Reads a number as people type it, as a whole count of its smallest unit. */
function parseScaled(
  text: string,
  { decimals, most, mark }: { decimals: number; most: number; mark?: DecimalMark },
): ParsedNumber {
  const digits = text.normalize('NFKC').replace(/[\s'’]/g, '');
  if (/^[-−][\d.,]+$/.test(digits)) return fail({ kind: 'negativeNumber' });
  if (!/^[\d.,]+$/.test(digits) || !/\d/.test(digits)) return fail({ kind: 'notANumber' });

  const decimalMark = decimalMarkOf(digits) ?? mark;
  if (!decimalMark) return fail({ kind: 'ambiguousNumber' });
  const [whole = '', fraction = '', extra] = digits.split(decimalMark);
  const wellFormed = /^\d*$/.test(fraction) && (/^\d*$/.test(whole) || GROUPED.test(whole));
  if (extra !== undefined || !wellFormed) return fail({ kind: 'notANumber' });
  if (/[1-9]/.test(fraction.slice(decimals))) return fail({ kind: 'tooManyDecimals' });

  const value = Number(
    whole.replace(/\D/g, '') + fraction.slice(0, decimals).padEnd(decimals, '0'),
  );
  return value > most ? fail({ kind: 'numberTooLarge' }) : ok(value);
}

/** An amount in whole hundredths. `mark` settles amounts such as `1,234`. */
export function parseMoney(text: string, mark?: DecimalMark): ParsedNumber {
  return parseScaled(text.trim().replace(CURRENCY, '$1'), {
    decimals: 2,
    most: limits.amount,
    mark,
  });
}

/** A count of units. Counts are whole, so `1,200` and `1.200` both mean twelve hundred. */
export function parseCount(text: string): ParsedNumber {
  const mark = text.includes(',') ? '.' : ',';
  return parseScaled(text, { decimals: 0, most: limits.quantity, mark });
}

/** `2801.00`: for a field that will be edited, or a file that will be read back. */
export function plainMoney(hundredths: number): string {
  return (hundredths / 100).toFixed(2);
}

/** `2,801.00` */
export function formatMoney(hundredths: number): string {
  return plainMoney(hundredths)
    .replace(/\B(?=(\d{3})+\.)/g, ',')
    .replace('-', '−');
}

/** A percentage, in thousandths. No rate reaches 1,000, so any mark is the decimal one. Blank is 0. */
export function parseTaxRate(text: string): ParsedNumber {
  const mark = text.includes(',') ? ',' : '.';
  return parseScaled(text.replace('%', '').trim() || '0', { decimals: 3, most: 100_000, mark });
}

/** `8.875`, or nothing for no tax. */
export function plainTaxRate(thousandths: number): string {
  return thousandths === 0 ? '' : String(thousandths / 1000);
}
