import { getLive, type Catalogue } from '../data/catalogue';
import { joinedIndex } from '../data/joinedIndex';
import { diffTable, slotOf } from '../data/table';
import { newestStamp, type Item } from '../records/registry';
import { stockOf } from '../stock/stock';
import { sortKey } from '../text/fold';

export const itemSorts = ['title', 'newest', 'changed', 'most', 'fewest', 'expiry'] as const;
export type ItemSort = (typeof itemSorts)[number];

/** The live items in one order. `slots` runs parallel to `items`, and is changed in place. */
export interface Order {
  items: readonly Item[];
  slots: number[];
}

interface Sorting {
  keyOf(item: Item, db: Catalogue): string;
  descending?: boolean;
  /** The key changes with lends and returns, which leave the item itself alone. */
  followsStock?: boolean;
}

interface KeptOrder extends Order {
  keyBySlot: string[];
  itemBySlot: (Item | undefined)[];
}

/** Counting up or down from here keeps every figure ten digits long, so it sorts as text. */
const MIDPOINT = 5e9;
/** Past this many changes, one sort costs less than moving each item. */
const FEW = 200;

const orders: Record<ItemSort, (db: Catalogue) => Order> = {
  title: keepInOrder({ keyOf: (item) => sortKey(item.title) }),
  newest: keepInOrder({ keyOf: (item) => item.born, descending: true }),
  changed: keepInOrder({ keyOf: newestStamp, descending: true }),
  most: keepInOrder({
    keyOf: (item, db) => MIDPOINT - stockOf(db, item).quantity + sortKey(item.title),
    followsStock: true,
  }),
  fewest: keepInOrder({
    keyOf: (item, db) => MIDPOINT + stockOf(db, item).available + sortKey(item.title),
    followsStock: true,
  }),
  expiry: keepInOrder({ keyOf: (item) => (item.expiryDate ?? 'never') + sortKey(item.title) }),
};

export function orderOf(db: Catalogue, sort: ItemSort): Order {
  return orders[sort](db);
}

/** Sorts once. After that only the items that changed are put in their places. */
function keepInOrder(sorting: Sorting): (db: Catalogue) => Order {
  return joinedIndex<KeptOrder>(
    () => ({ items: [], slots: [], keyBySlot: [], itemBySlot: [] }),
    (order, before, db) => {
      const changed = new Map<number, Item | undefined>();
      diffTable(before?.item, db.item, (_old, item, slot) =>
        changed.set(slot, item?.deleted ? undefined : item),
      );
      if (sorting.followsStock && before) {
        diffTable(before.movement, db.movement, (old, movement) => {
          const item = getLive(db, 'item', (movement ?? old)?.itemId);
          if (item) changed.set(slotOf(db.item, item.id)!, item);
        });
      }
      if (changed.size > 0) rearrange(order, changed, sorting, db);
    },
  );
}

function rearrange(
  order: KeptOrder,
  changed: Map<number, Item | undefined>,
  { keyOf, descending }: Sorting,
  db: Catalogue,
): void {
  const { keyBySlot, itemBySlot } = order;
  const direction = descending ? -1 : 1;
  const compare = (a: number, b: number): number =>
    keyBySlot[a]! < keyBySlot[b]! ? -direction : keyBySlot[a] === keyBySlot[b] ? a - b : direction;
  const keep = (slot: number, item: Item | undefined): void => {
    itemBySlot[slot] = item;
    keyBySlot[slot] = item ? keyOf(item, db) : '';
  };

  if (changed.size > FEW) {
    const slots = order.slots.filter((slot) => !changed.has(slot));
    changed.forEach((item, slot) => {
      keep(slot, item);
      if (item) slots.push(slot);
    });
    order.slots = slots.sort(compare);
    order.items = slots.map((slot) => itemBySlot[slot]!);
    return;
  }

  const { slots } = order;
  const items = order.items.slice();
  const positionOf = (slot: number): number => {
    let low = 0;
    for (let high = slots.length; low < high;) {
      const middle = (low + high) >>> 1;
      if (compare(slots[middle]!, slot) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  };
  changed.forEach((item, slot) => {
    if (itemBySlot[slot]) {
      const from = positionOf(slot);
      slots.splice(from, 1);
      items.splice(from, 1);
    }
    keep(slot, item);
    if (!item) return;
    const to = positionOf(slot);
    slots.splice(to, 0, slot);
    items.splice(to, 0, item);
  });
  order.items = items;
}
