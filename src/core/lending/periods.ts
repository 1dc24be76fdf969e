import moment from 'moment-timezone';
import { calendarDate, type CalendarDate } from '../dates';
import { instantAt, timeOfDay } from '../timeOfDay';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const DAY_END = '23:59';

function wallClock(instant: number, timeZone: string): number {
  return instant + moment.tz(instant, timeZone).utcOffset() * MINUTE_MS;
}

/** By the wall clock, so a change of the clocks adds no day. Rounded up, and at least 1. */
export function rentalDays(from: number, to: number, timeZone: string): number {
  return Math.max(1, Math.ceil((wallClock(to, timeZone) - wallClock(from, timeZone)) / DAY_MS));
}

/** Keeps the time of day, so three days on is three days. The same day runs to its end. */
export function dueOn(date: CalendarDate, from: number, timeZone: string): number {
  const sameDay = date === calendarDate(from, timeZone);
  return instantAt(date, sameDay ? DAY_END : timeOfDay(from, timeZone), timeZone);
}
