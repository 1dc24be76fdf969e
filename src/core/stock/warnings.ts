import { settingsOf } from '../catalogue/organisation';
import type { Catalogue } from '../data/catalogue';
import { addDays, calendarDate, MINUTE_MS, type CalendarDate } from '../dates';
import type { Item } from '../records/registry';
import { stockOf } from './stock';

interface ExpiryWindow {
  today: CalendarDate;
  warnUntil: CalendarDate;
}

/** The tab bar and each row ask again at every change, and time zones are slow. */
let last: { key: string; window: ExpiryWindow } | undefined;

/** "Today" is the organisation's. */
export function expiryWindow(db: Catalogue, now: number): ExpiryWindow {
  const { timeZone, expiryWarnDays } = settingsOf(db);
  const key = `${Math.floor(now / MINUTE_MS)} ${timeZone} ${expiryWarnDays}`;
  if (last?.key !== key) {
    const today = calendarDate(now, timeZone);
    last = { key, window: { today, warnUntil: addDays(today, expiryWarnDays) } };
  }
  return last.window;
}

export function expiryWarning(
  { expiryDate }: Item,
  { today, warnUntil }: ExpiryWindow,
): 'expired' | 'expiring' | null {
  if (expiryDate === null || expiryDate > warnUntil) return null;
  return expiryDate < today ? 'expired' : 'expiring';
}

/** How far the units on hand fall below the par level, or 0. */
export function shortfall(db: Catalogue, item: Item): number {
  if (item.parLevel === null) return 0;
  const { quantity, out } = stockOf(db, item);
  return Math.max(0, item.parLevel - (quantity - out));
}
