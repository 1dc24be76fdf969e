import { itemsIn } from '../catalogue/places';
import { getLive, type Catalogue } from '../data/catalogue';
import { byTitle } from '../items/byTitle';
import { faultsOf } from '../items/faults';
import { countsOf, linesOfItem } from '../lending/lines';
import type { Item } from '../records/registry';
import { stockOf } from '../stock/stock';

export interface KitGap {
  item: Item;
  out: number;
  /** Who has the units that are out. */
  borrowers: string[];
}

function borrowersOf(db: Catalogue, itemId: string): string[] {
  const names = linesOfItem(db, itemId)
    .filter((line) => countsOf(db, line).stillOut > 0)
    .flatMap(({ sessionId }) => getLive(db, 'borrowSession', sessionId)?.borrowerName ?? []);
  return [...new Set(names)];
}

/** The parts that keep a kit from being built today. None means that it is complete. */
export function kitGaps(db: Catalogue, containerId: string): KitGap[] {
  const gaps = itemsIn(db, containerId).flatMap((item): KitGap[] => {
    const { quantity, out } = stockOf(db, item);
    const usable = faultsOf(db, item).every(({ condition }) => condition === 'damaged');
    if (usable && quantity > 0 && out === 0) return [];
    return [{ item, out, borrowers: out > 0 ? borrowersOf(db, item.id) : [] }];
  });
  return byTitle(gaps);
}
