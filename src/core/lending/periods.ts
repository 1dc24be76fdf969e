import moment from 'moment-timezone';
import { addDays, calendarDate, DAY_MS, daysBetween, MINUTE_MS, type CalendarDate } from '../dates';
import { instantAt, timeOfDay } from '../timeOfDay';

const DAY_END = '23:59';

function offsetAt(instant: number, timeZone: string): number {
  return moment.tz(instant, timeZone).utcOffset() * MINUTE_MS;
}

/** By the wall clock, so a change of the clocks adds no day. Rounded up, and at least 1. */
export function rentalDays(from: number, to: number, timeZone: string): number {
  const shift = offsetAt(to, timeZone) - offsetAt(from, timeZone);
  const days = Math.max(1, Math.ceil((to - from + shift) / DAY_MS));
  // A day that would end in the hour that the clocks skip ends an hour later.
  return shift > 0 && days > 1 && daysOn(from, days - 1, timeZone) >= to ? days - 1 : days;
}

/** Keeps the time of day, so three days on is three days. The same day runs to its end. */
export function dueOn(date: CalendarDate, from: number, timeZone: string): number {
  const sameDay = date === calendarDate(from, timeZone);
  return instantAt(date, sameDay ? DAY_END : timeOfDay(from, timeZone), timeZone);
}

interface Dates {
  startAt: number;
  dueAt: number;
}

/** From this minute until the same time tomorrow. Seconds would tip three days into four. */
export function defaultDates(now: number, timeZone: string): Dates {
  const startAt = now - (now % MINUTE_MS);
  return { startAt, dueAt: daysOn(startAt, 1, timeZone) };
}

export function daysOn(from: number, days: number, timeZone: string): number {
  return dueOn(addDays(calendarDate(from, timeZone), days), from, timeZone);
}

/**
 * The due date after a change of start. It keeps its day while that is still ahead, and otherwise
 * the session keeps its length. A time of day that followed the start's goes on following it.
 */
export function dueAfterMove(
  { startAt, dueAt }: Dates,
  newStart: number,
  timeZone: string,
): number {
  const dueDate = calendarDate(dueAt, timeZone);
  const follows = timeOfDay(dueAt, timeZone) === timeOfDay(startAt, timeZone);
  const kept = follows ? instantAt(dueDate, timeOfDay(newStart, timeZone), timeZone) : dueAt;
  if (kept > newStart) return kept;
  return daysOn(newStart, daysBetween(calendarDate(startAt, timeZone), dueDate), timeZone);
}
