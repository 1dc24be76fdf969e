import { ensureNamed, findNamed, type Named, type NamedType } from '../catalogue/named';
import { getLive, listLive, type Catalogue } from '../data/catalogue';
import { groupBy } from '../data/indexes';
import type { Tx } from '../data/transaction';
import type { Item } from '../records/registry';
import { fail, ok, type Result } from '../result';
import { checkName, type NameFailure } from '../storage/names';
import { nameKey, sortByText } from '../text/fold';

type NamedFailure = NameFailure | { kind: 'nameTaken' };
type Target = Pick<Named, 'type' | 'id'>;

const itemIndexes = {
  category: groupBy('item', (item) => item.categoryId),
  tag: groupBy('item', (item) => item.tagIds),
};

export function itemsUnder(db: Catalogue, { type, id }: Target): readonly Item[] {
  return itemIndexes[type](db, id);
}

export function tagsOf(db: Catalogue, item: Item): Named[] {
  return item.tagIds.flatMap((id) => getLive(db, 'tag', id) ?? []);
}

/** The category or the tags that every one of these items has. */
export function sharedNames(db: Catalogue, type: NamedType, items: readonly Item[]): string[] {
  const idsOf = (item: Item): (string | null)[] =>
    type === 'tag' ? item.tagIds : [item.categoryId];
  return (items[0] ? idsOf(items[0]) : [])
    .filter((id) => items.every((item) => idsOf(item).includes(id)))
    .flatMap((id) => getLive(db, type, id)?.name ?? []);
}

const sortedLists = new WeakMap<object, readonly Named[]>();

export function listNamed(db: Catalogue, type: NamedType): readonly Named[] {
  const list = sortedLists.get(db[type]) ?? sortByText(listLive(db, type), ({ name }) => name);
  sortedLists.set(db[type], list);
  return list;
}

export function addNamed(
  tx: Tx,
  { type, name }: { type: NamedType; name: string },
): Result<Named, NamedFailure> {
  const checked = checkName(name);
  if (!checked.ok) return checked;
  return findNamed(tx.db, type, name)
    ? fail({ kind: 'nameTaken' })
    : ok(ensureNamed(tx, type, name));
}

/** Another category or tag that already has this name. */
export function namesake(db: Catalogue, { type, id }: Target, name: string): Named | undefined {
  const key = nameKey(name);
  return listNamed(db, type).find((other) => other.id !== id && nameKey(other.name) === key);
}

/** Taking another's name merges this one into it. Gives whichever is left. */
export function renameNamed(tx: Tx, target: Target & { name: string }): Result<Named, NameFailure> {
  const checked = checkName(target.name);
  if (!checked.ok) return checked;
  const other = namesake(tx.db, target, checked.value);
  if (other) mergeInto(tx, target, other.id);
  return ok(other ?? tx.edit(target.type, target.id, { name: checked.value }));
}

function mergeInto(tx: Tx, { type, id }: Target, keptId: string): void {
  const { db } = tx;
  const swap = (ids: readonly string[]): string[] => [
    ...new Set(ids.map((one) => (one === id ? keptId : one))),
  ];
  for (const item of itemsUnder(db, { type, id })) {
    tx.edit(
      'item',
      item.id,
      type === 'tag' ? { tagIds: swap(item.tagIds) } : { categoryId: keptId },
    );
  }
  for (const { id: listId, filter } of listLive(db, 'packingList')) {
    tx.edit('packingList', listId, {
      filter: { categoryIds: swap(filter.categoryIds), tagIds: swap(filter.tagIds) },
    });
  }
  tx.remove(type, id);
}

/** Items keep the id and stop showing it, so undoing this puts it back on all of them. */
export function deleteNamed(tx: Tx, { type, id }: Target): Result<void, never> {
  tx.remove(type, id);
  return ok();
}

export function restoreNamed(tx: Tx, { type, id }: Target): Result<void, never> {
  const other = findNamed(tx.db, type, tx.need(type, id).name);
  if (other && other.id !== id) mergeInto(tx, { type, id }, other.id);
  else tx.edit(type, id, { deleted: false });
  return ok();
}
