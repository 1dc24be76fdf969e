import { itemsIn } from '../catalogue/places';
import type { Catalogue } from '../data/catalogue';
import { countsOf, linesOf } from '../lending/lines';
import { openSessionsOf } from '../lending/sessions';
import type { Item } from '../records/registry';
import { stockOf } from '../stock/stock';
import { sortByText } from '../text/fold';

export interface KitGap {
  item: Item;
  out: number;
  /** Who has the units that are out. */
  borrowers: string[];
}

function borrowersOf(db: Catalogue, itemId: string): string[] {
  const holding = openSessionsOf(db, itemId).filter(({ id }) =>
    linesOf(db, id).some((line) => line.itemId === itemId && countsOf(db, line).stillOut > 0),
  );
  return [...new Set(holding.map(({ borrowerName }) => borrowerName))];
}

/** The parts that keep a kit from being built today. None means that it is complete. */
export function kitGaps(db: Catalogue, containerId: string): KitGap[] {
  const gaps = itemsIn(db, containerId).flatMap((item): KitGap[] => {
    const { quantity, out, missing, broken } = stockOf(db, item);
    const usable = item.condition === 'ok' || item.condition === 'damaged';
    if (usable && quantity > 0 && out + missing + broken === 0) return [];
    return [{ item, out, borrowers: out > 0 ? borrowersOf(db, item.id) : [] }];
  });
  return sortByText(gaps, ({ item }) => item.title);
}
