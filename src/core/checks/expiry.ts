import type { Catalogue } from '../data/catalogue';
import { defineIndex } from '../data/indexes';
import type { CalendarDate } from '../dates';
import type { Item } from '../records/registry';
import { sortByText } from '../text/fold';

const byExpiryDate = defineIndex('item', {
  start: () => new Map<CalendarDate, Set<Item>>(),
  add(dates, item) {
    if (!item.expiryDate) return;
    dates.set(item.expiryDate, (dates.get(item.expiryDate) ?? new Set<Item>()).add(item));
  },
  remove(dates, item) {
    if (item.expiryDate) dates.get(item.expiryDate)?.delete(item);
  },
});

export function expiringCount(db: Catalogue, warnUntil: CalendarDate): number {
  let count = 0;
  byExpiryDate(db).forEach((items, date) => {
    if (date <= warnUntil) count += items.size;
  });
  return count;
}

/** Items that have expired or will by `warnUntil`, the earliest first. */
export function expiringItems(db: Catalogue, warnUntil: CalendarDate): Item[] {
  return [...byExpiryDate(db)]
    .filter(([date]) => date <= warnUntil)
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .flatMap(([, items]) => sortByText([...items], ({ title }) => title));
}
