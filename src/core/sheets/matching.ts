import { findByCode } from '../catalogue/codes';
import { compareStamps } from '../clock';
import { getRecord, listLive, type Catalogue } from '../data/catalogue';
import type { Item } from '../records/registry';
import { nameKey } from '../text/fold';
import type { SheetRow } from './rows';
import { valueKey, valuesOf, type ItemValues } from './values';

/**
 * Finds, for rows with neither a known id nor a known code, an item of the same title in the place
 * that the row names. Namesakes are handed out oldest first, as an earlier import made them.
 */
function namesakeFinder(
  db: Catalogue,
  rows: readonly SheetRow[],
  taken: Set<Item>,
): (row: SheetRow) => Item | undefined {
  const titles = new Set(rows.map(({ values }) => nameKey(values.title ?? '')));
  const namesakes = listLive(db, 'item')
    .filter((item) => !taken.has(item) && titles.has(nameKey(item.title)))
    .sort((a, b) => compareStamps(b.born, a.born))
    .map((item) => ({ item, values: valuesOf(db, item) }));
  // One index for each combination of things that rows say about their item.
  const indexes = new Map<string, Map<string, Item[]>>();

  return ({ values: given }) => {
    const named = (['path', 'container'] as const).filter((field) => given[field]);
    const keyOf = (values: Partial<ItemValues>): string =>
      [nameKey(values.title ?? ''), ...named.map((field) => valueKey(field, values[field]))].join(
        '\t',
      );
    const shape = `${named} ${!given.qrCode}`;
    let index = indexes.get(shape);
    if (!index) {
      indexes.set(shape, (index = new Map()));
      for (const { item, values } of namesakes) {
        // Two things with different stickers are two things.
        if (given.qrCode && item.qrCode) continue;
        const key = keyOf(values);
        if (!index.get(key)?.push(item)) index.set(key, [item]);
      }
    }
    const candidates = index.get(keyOf(given)) ?? [];
    let item = candidates.pop();
    while (item && taken.has(item)) item = candidates.pop();
    return item;
  };
}

/** The item that each row describes, so that importing a file twice adds nothing twice. */
export function matchItems(db: Catalogue, rows: readonly SheetRow[]): Map<SheetRow, Item> {
  const matches = new Map<SheetRow, Item>();
  const taken = new Set<Item>();
  let open = rows;
  const matchBy = (find: (row: SheetRow) => Item | undefined): void => {
    open = open.filter((row) => {
      const item = find(row);
      if (!item) return true;
      matches.set(row, item);
      taken.add(item);
      return false;
    });
  };

  matchBy(({ id }) => getRecord(db, 'item', id));
  matchBy(({ values: { qrCode } }) => {
    const holder = qrCode ? findByCode(db, qrCode) : undefined;
    return holder?.type === 'item' && !taken.has(holder) ? holder : undefined;
  });
  if (open.length === 0) return matches;

  // Rows that say more go first, or one without a place could take another's item.
  const findNamesake = namesakeFinder(db, open, taken);
  for (const detail of [2, 1, 0]) {
    matchBy((row) => {
      const given = [row.values.path, row.values.container].filter(Boolean).length;
      return given === detail ? findNamesake(row) : undefined;
    });
  }
  return matches;
}
