import { placeTrail } from '../catalogue/places';
import { getLive, type Catalogue } from '../data/catalogue';
import { tagsOf } from '../items/taxonomy';
import type { Item } from '../records/registry';
import { stockOf } from '../stock/stock';
import { nameKey } from '../text/fold';

type Nullable<Shape> = { -readonly [Key in keyof Shape]: Shape[Key] | null };
type OwnField = Exclude<(typeof fields)[number], 'category' | 'path' | 'container' | 'tags'>;

/** An item as a spreadsheet holds it: names in place of ids, and null for an empty cell. */
export type ItemValues = Nullable<
  Pick<Item, OwnField> & { category: string; path: string[]; container: string; tags: string[] }
>;
export type Field = keyof ItemValues;

/** Exported files record their fields in this order, so add to the end. */
export const fields = [
  'title',
  'quantity',
  'category',
  'tags',
  'path',
  'container',
  'condition',
  'expiryDate',
  'parLevel',
  'rentalPrice',
  'rentalUnit',
  'unitCost',
  'qrCode',
  'notes',
] as const;

export function orNull<Value extends string | string[]>(value: Value): Value | null {
  return value.length > 0 ? value : null;
}

export function valuesOf(db: Catalogue, item: Item): ItemValues {
  const trail = placeTrail(db, item);
  const { title, condition, expiryDate, parLevel, rentalPrice, rentalUnit, unitCost, qrCode } =
    item;
  return {
    title,
    quantity: stockOf(db, item).quantity,
    category: getLive(db, 'category', item.categoryId)?.name ?? null,
    tags: orNull(tagsOf(db, item).map(({ name }) => name)),
    path: orNull(trail.filter(({ type }) => type === 'location').map(({ name }) => name)),
    container: trail.find(({ type }) => type === 'container')?.name ?? null,
    condition,
    expiryDate,
    parLevel,
    rentalPrice,
    rentalUnit,
    unitCost,
    qrCode,
    notes: orNull(item.notes),
  };
}

/** Values with one key mean the same. A name in another case still names the same record. */
export function valueKey(field: Field, value: ItemValues[Field] | undefined): string {
  if (Array.isArray(value)) {
    const names = value.map(nameKey);
    return (field === 'tags' ? names.sort() : names).join('\n');
  }
  const text = String(value ?? '');
  return field === 'category' || field === 'container' ? nameKey(text) : text;
}
