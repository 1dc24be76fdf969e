import type { Catalogue } from '../data/catalogue';

/** An item's row number. It never changes, so it can index flat arrays. */
export function slotOf(db: Catalogue, itemId: string): number {
  return db.item.slots.byKey.get(itemId)!;
}
