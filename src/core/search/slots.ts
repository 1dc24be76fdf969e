import type { Catalogue } from '../data/catalogue';

/** An item's row number. It never changes, so it can index flat arrays. */
export function slotOf(db: Catalogue, itemId: string): number {
  return db.item.slots.byKey.get(itemId)!;
}

/** State that every version of one catalogue shares. */
export function perCatalogue<State>(start: () => State): (db: Catalogue) => State {
  const states = new WeakMap<object, State>();
  return ({ item: { slots } }) => {
    if (!states.has(slots)) states.set(slots, start());
    return states.get(slots)!;
  };
}
