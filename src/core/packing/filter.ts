import { listLive, type Catalogue } from '../data/catalogue';
import type { Tx } from '../data/transaction';
import type { Item, PackingList, PackingRow } from '../records/registry';
import type { Result } from '../result';
import { stockOf } from '../stock/stock';
import { addPackingRows, rowsOfList } from './rows';

type PackingFilter = PackingList['filter'];

/** Items not yet on the list that are in any of the categories or carry any of the tags. */
export function unlistedMatches(db: Catalogue, listId: string, filter: PackingFilter): Item[] {
  const wanted = new Set<string | null>([...filter.categoryIds, ...filter.tagIds]);
  if (wanted.size === 0) return [];
  const listed = new Set(rowsOfList(db, listId).map(({ itemId }) => itemId));
  return listLive(db, 'item').filter(
    ({ id, categoryId, tagIds }) =>
      (wanted.has(categoryId) || tagIds.some((tagId) => wanted.has(tagId))) && !listed.has(id),
  );
}

/** The list keeps the filter, so that it can be run again for items catalogued since. */
export function addByFilter(
  tx: Tx,
  { listId, filter, amount }: { listId: string; filter: PackingFilter; amount: 'one' | 'all' },
): Result<PackingRow[], { kind: 'notFound' }> {
  const { db } = tx;
  const items = unlistedMatches(db, listId, filter).map((item) => ({
    itemId: item.id,
    qtyNeeded: amount === 'all' ? stockOf(db, item).quantity : 1,
  }));
  tx.edit('packingList', listId, { filter });
  return addPackingRows(tx, { listId, items });
}
