import { findByCode } from '../catalogue/codes';
import { compareStamps } from '../clock';
import { getRecord, listLive, type Catalogue } from '../data/catalogue';
import type { Item } from '../records/registry';
import { nameKey } from '../text/fold';
import { newValues } from './edits';
import type { SheetRow } from './rows';
import { fields, valueKey, valuesOf, type Field, type ItemValues } from './values';

type Values = Partial<ItemValues>;

interface Namesake {
  item: Item;
  values: ItemValues;
}

/** What tells namesakes apart, and stays as it is when they are counted or priced again. */
const TRAITS: readonly Field[] = ['title', 'category', 'path', 'container', 'qrCode', 'notes'];

/** Hands out the items that agree in these fields, oldest first, as an earlier import made them. */
function finderOf(
  newestFirst: readonly Namesake[],
  compared: readonly Field[],
  taken: ReadonlySet<Item>,
): (given: Values) => Item | undefined {
  const keyOf = (values: Values): string =>
    compared
      .map((field) =>
        field === 'title' ? nameKey(values.title ?? '') : valueKey(field, values[field]),
      )
      .join('\t');
  const index = new Map<string, Item[]>();
  for (const { item, values } of newestFirst) {
    const key = keyOf(values);
    if (!index.get(key)?.push(item)) index.set(key, [item]);
  }
  return (given) => {
    const candidates = index.get(keyOf(given)) ?? [];
    let item = candidates.pop();
    while (item && taken.has(item)) item = candidates.pop();
    return item;
  };
}

/** Finds an item of a row's title in the place that the row names. */
function titleFinder(
  namesakes: readonly Namesake[],
  taken: ReadonlySet<Item>,
): (given: Values) => Item | undefined {
  // One for each combination of things that rows say about their item.
  const finders = new Map<string, ReturnType<typeof finderOf>>();
  return (given) => {
    const named = (['path', 'container'] as const).filter((field) => given[field]);
    const shape = `${named} ${!given.qrCode}`;
    // Two things with different stickers are two things.
    const fits = ({ item }: Namesake): boolean => !given.qrCode || !item.qrCode;
    const find = finders.get(shape) ?? finderOf(namesakes.filter(fits), ['title', ...named], taken);
    finders.set(shape, find);
    return find(given);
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

  const titles = new Set(open.map(({ values }) => nameKey(values.title ?? '')));
  const namesakes = listLive(db, 'item')
    .filter((item) => !taken.has(item) && titles.has(nameKey(item.title)))
    .sort((a, b) => compareStamps(b.born, a.born))
    .map((item) => ({ item, values: valuesOf(db, item) }));
  if (namesakes.length === 0) return matches;

  // The closest likeness goes first, or a new row for ivory cloths would take the black ones.
  const inFile = fields.filter((field) =>
    open.some(({ values, extras }) => field in values || (field === 'notes' && extras.length > 0)),
  );
  for (const compared of [inFile, inFile.filter((field) => TRAITS.includes(field))]) {
    const find = finderOf(namesakes, compared, taken);
    matchBy((row) => find({ ...newValues(db, row), condition: row.values.condition ?? 'ok' }));
  }

  // Rows that say more go next, or one without a place could take another's item.
  const findByTitle = titleFinder(namesakes, taken);
  for (const detail of [2, 1, 0]) {
    matchBy(({ values }) => {
      const given = [values.path, values.container].filter(Boolean).length;
      return given === detail ? findByTitle(values) : undefined;
    });
  }
  return matches;
}
