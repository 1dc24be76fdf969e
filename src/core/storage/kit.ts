import { itemsIn } from '../catalogue/places';
import type { Catalogue } from '../data/catalogue';
import type { Item } from '../records/registry';
import { stockOf } from '../stock/stock';
import type { ItemTally } from '../stock/tally';
import { sortByText } from '../text/fold';

export interface KitGap extends ItemTally {
  item: Item;
  /** A fault that no count explains: a condition set during a check, or a quantity of 0. */
  flag: 'missing' | 'broken' | 'noStock' | null;
}

/** The parts that keep a kit from being built today. None means that it is complete. */
export function kitGaps(db: Catalogue, containerId: string): KitGap[] {
  const gaps = itemsIn(db, containerId).flatMap((item): KitGap[] => {
    const stock = stockOf(db, item);
    const { out, missing, broken } = stock;
    const away = out + missing + broken;
    const { condition } = item;
    let flag: KitGap['flag'] = null;
    if ((condition === 'missing' || condition === 'broken') && !stock[condition]) flag = condition;
    else if (stock.quantity + away === 0) flag = 'noStock';
    return away > 0 || flag ? [{ item, out, missing, broken, flag }] : [];
  });
  return sortByText(gaps, ({ item }) => item.title);
}
