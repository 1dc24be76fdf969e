import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { mintCode } from '@/core/catalogue/codes';
import type { Tx } from '@/core/data/transaction';
import { addDays, type CalendarDate } from '@/core/dates';
import { createItem } from '@/core/items/save';
import { parseMoney } from '@/core/numbers';
import type { Item, RentalUnit } from '@/core/records/registry';
import { ensurePlace } from '@/core/storage/paths';
import { unwrap } from '@/testing/crew';
import type { Picture } from './pictures/render';

type Column =
  | 'key'
  | 'title'
  | 'quantity'
  | 'category'
  | 'tags'
  | 'place'
  | 'container'
  | 'rent'
  | 'cost'
  | 'par'
  | 'expiresIn'
  | 'notes';

export const stockRows = Papa.parse<Record<Column, string> & { picture: Picture }>(
  readFileSync(join(__dirname, 'stock.csv'), 'utf8'),
  { header: true, skipEmptyLines: true },
).data;

/** Finds an item by the `key` column of stock.csv. */
export type Stock = (key: string) => Item;

const money = (text: string): number | null => (text ? unwrap(parseMoney(text)) : null);

export function addStock(
  tx: Tx,
  today: CalendarDate,
  photoOf: (picture: Picture) => string,
): Stock {
  const items = new Map<string, Item>();
  for (const row of stockRows) {
    const [rent = '', rentalUnit] = row.rent.split('/');
    const item = createItem(tx, {
      title: row.title,
      quantity: Number(row.quantity),
      category: row.category,
      tags: row.tags.split(';').filter(Boolean),
      ...ensurePlace(tx, {
        path: row.place.split('/'),
        container: row.container,
        kind: row.container.endsWith(' kit') ? 'structureKit' : 'box',
      }),
      rentalPrice: money(rent),
      rentalUnit: (rentalUnit as RentalUnit | undefined) ?? null,
      unitCost: money(row.cost),
      parLevel: row.par ? Number(row.par) : null,
      expiryDate: row.expiresIn ? addDays(today, Number(row.expiresIn)) : null,
      notes: row.notes,
      qrCode: row.place ? mintCode('item', tx.newId()) : null,
      photoIds: [photoOf(row.picture)],
    });
    items.set(row.key, unwrap(item));
  }
  return (key) => {
    const item = items.get(key);
    if (!item) throw new Error(`stock.csv has no row with the key ${key}`);
    return item;
  };
}
