import type { Item } from '../records/registry';
import { sortByKey, sortKey } from '../text/fold';

const keys = new WeakMap<Item, string>();

function keyOf(item: Item): string {
  let key = keys.get(item);
  // Namesakes go by age, or they would swap places whenever one of them changed.
  if (key === undefined) keys.set(item, (key = `${sortKey(item.title)}\0${item.born}`));
  return key;
}

/** For lists that are sorted again after each tick or scan: a title is folded only once. */
export function byTitle<Row extends { item: Item }>(rows: readonly Row[]): Row[] {
  return sortByKey(rows, ({ item }) => keyOf(item));
}
