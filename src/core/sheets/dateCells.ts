import { DAY_MS, type CalendarDate } from '../dates';
import { fail, ok, type Result } from '../result';
import { textOf, type Cell } from './grid';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The day from which spreadsheets count. */
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);
const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const TIME = /(?:t|,? )\d{1,2}:\d\d.*$/;
const FILLERS = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|\bof\b/g;

export function momentOfSerial(days: number): Date {
  return new Date(SERIAL_EPOCH + Math.round(days * DAY_MS));
}

/** The numbers and month names of a date, without its weekday or time. */
function partsOf(cell: Cell): string[] {
  const text = textOf(cell)
    .toLowerCase()
    .replace(TIME, '')
    .replace(FILLERS, '')
    .replace(/(\d)(?:st|nd|rd|th)\b/, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  return text.match(/\d+|[a-z]+/g) ?? [];
}

function monthOf(part: string): number {
  if (/\d/.test(part)) return Number(part);
  return part.length < 3 ? 0 : MONTHS.findIndex((name) => name.startsWith(part)) + 1;
}

/** Without a day it is the month's last, as on a packet marked `03/2027`. */
function dateOf(yearPart: string, monthPart: string, day?: string): CalendarDate | null {
  if (!/^(?:19|[2-9]\d)?\d\d$/.test(yearPart)) return null;
  const year = Number(yearPart.padStart(4, '20'));
  const month = monthOf(monthPart);
  const date = new Date(day ? Date.UTC(year, month - 1, Number(day)) : Date.UTC(year, month, 0));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCFullYear() === year;
  return exists ? date.toISOString().slice(0, 10) : null;
}

/** The date as each order reads it. Most spellings give the same for both. */
export function dateReadings(cell: Cell): Record<DateOrder, CalendarDate | null> {
  const both = (date: CalendarDate | null): Record<DateOrder, CalendarDate | null> => ({
    dayFirst: date,
    monthFirst: date,
  });
  if (/^[3-7]\d{4}(?:\.\d+)?$/.test(textOf(cell))) {
    return both(
      momentOfSerial(Number(textOf(cell)))
        .toISOString()
        .slice(0, 10),
    );
  }
  const [a, b, c, more] = partsOf(cell);
  if (!a || !b || more) return both(null);
  const isYear = (part: string): boolean => /^\d{4}$/.test(part);
  if (isYear(a)) return both(dateOf(a, b, c));
  if (!c) return both(isYear(b) ? dateOf(b, a) : null);
  const readings = { dayFirst: dateOf(c, b, a), monthFirst: dateOf(c, a, b) };
  // "3 April" says nothing of how the same person writes 03/04.
  return /[a-z]/.test(a + b) ? both(readings.dayFirst ?? readings.monthFirst) : readings;
}

export function readDate(
  cell: Cell,
  order?: DateOrder,
): Result<CalendarDate, { kind: 'notADate' }> {
  const readings = dateReadings(cell);
  const date = readings[order ?? 'dayFirst'] ?? readings.dayFirst ?? readings.monthFirst;
  return date ? ok(date) : fail({ kind: 'notADate' });
}
