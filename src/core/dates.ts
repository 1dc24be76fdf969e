import moment from 'moment-timezone';

/** `YYYY-MM-DD`: a day on the calendar, the same in every time zone. */
export type CalendarDate = string;

export const MINUTE_MS = 60_000;
/** A day on the calendar may be an hour more or less. */
export const DAY_MS = 24 * 60 * MINUTE_MS;

const CALENDAR = 'YYYY-MM-DD';

export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

export function calendarDate(instant: number, timeZone: string): CalendarDate {
  return moment.tz(instant, timeZone).format(CALENDAR);
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return moment.utc(date).add(days, 'days').format(CALENDAR);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return moment.utc(to).diff(moment.utc(from), 'days');
}

/** `1 Mar 2027`. The month is a word, so no reader can take it for the day. */
export function formatDate(date: CalendarDate): string {
  return moment.utc(date).format('D MMM YYYY');
}

/** `Fri 30 Oct 2026, 10:00` */
export function formatInstant(instant: number, timeZone: string): string {
  return moment.tz(instant, timeZone).format('ddd D MMM YYYY, HH:mm');
}

/** Zones that are named after a place, and UTC. */
export function timeZoneNames(): string[] {
  return ['UTC', ...moment.tz.names().filter((name) => /^(?!Etc).*\//.test(name))];
}
