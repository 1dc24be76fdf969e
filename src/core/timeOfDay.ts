import moment from 'moment-timezone';
import type { CalendarDate } from './dates';

const TYPED_TIME = /^(\d{1,2})[:.h]?(\d{2})?(?:([ap])\.?m?\.?)?$/;

/** Reads `14:30`, `1430`, `14.30`, `9` or `2:30 pm`, and gives `HH:mm`. */
export function parseTimeOfDay(text: string): string | null {
  const match = TYPED_TIME.exec(text.normalize('NFKC').toLowerCase().replace(/\s/g, ''));
  if (!match) return null;
  const [, hours, minutes = '00', half] = match;
  if (Number(hours) > (half ? 12 : 23) || Number(minutes) > 59) return null;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

export function timeOfDay(instant: number, timeZone: string): string {
  return moment.tz(instant, timeZone).format('HH:mm');
}

export function instantAt(date: CalendarDate, time: string, timeZone: string): number {
  return moment.tz(`${date}T${time}`, timeZone).valueOf();
}
