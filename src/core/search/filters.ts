import { containersIn, locationsIn, NOWHERE } from '../catalogue/places';
import type { Catalogue } from '../data/catalogue';
import { faultsOf } from '../items/faults';
import type { Condition, Item } from '../records/registry';
import { stockOf } from '../stock/stock';
import { itemTally } from '../stock/tally';
import { expiryWarning, expiryWindow, shortfall } from '../stock/warnings';

/** An item must pass every filter that is set, and within a list any one choice is enough. */
export interface ItemFilters {
  categoryIds?: readonly string[];
  tagIds?: readonly string[];
  conditions?: readonly Condition[];
  /** A location or container, with all beneath it, or `NOWHERE` for items without a place. */
  placeId?: string;
  /** Any units out, or any units available. A partly lent item is both. */
  whereabouts?: 'out' | 'in';
  /** Expired, or within the warning window. */
  expiring?: boolean;
  belowPar?: boolean;
}

type Test = (item: Item) => boolean;

export function hasFilters(filters: ItemFilters): boolean {
  return Object.values(filters).some((value) =>
    Array.isArray(value) ? value.length > 0 : value !== undefined && value !== false,
  );
}

function placesBeneath(db: Catalogue, placeId: string): Set<string> {
  const ids = new Set([placeId]);
  if (placeId === NOWHERE) return ids;
  ids.forEach((id) => {
    for (const place of [...locationsIn(db, id), ...containersIn(db, id)]) ids.add(place.id);
  });
  return ids;
}

function inCondition(db: Catalogue, item: Item, condition: Condition): boolean {
  if (item.condition === condition) return true;
  return faultsOf(db, item).some((fault) => fault.condition === condition);
}

export function applyFilters(
  db: Catalogue,
  items: readonly Item[],
  { categoryIds, tagIds, conditions, placeId, whereabouts, expiring, belowPar }: ItemFilters,
  now: number,
): readonly Item[] {
  const tests: Test[] = [];
  if (categoryIds?.length) tests.push((item) => categoryIds.includes(item.categoryId ?? ''));
  if (placeId !== undefined) {
    const places = placesBeneath(db, placeId);
    tests.push((item) => places.has(item.containerId ?? item.locationId ?? NOWHERE));
  }
  if (expiring) {
    const window = expiryWindow(db, now);
    tests.push((item) => expiryWarning(item, window) !== null);
  }
  if (belowPar) tests.push((item) => shortfall(db, item) > 0);
  if (tagIds?.length) tests.push((item) => item.tagIds.some((id) => tagIds.includes(id)));
  if (conditions?.length)
    tests.push((item) => conditions.some((one) => inCondition(db, item, one)));
  if (whereabouts === 'out') tests.push((item) => itemTally(db, item.id).out > 0);
  if (whereabouts === 'in') tests.push((item) => stockOf(db, item).available > 0);
  return tests.reduce((passed, test) => passed.filter(test), items);
}
