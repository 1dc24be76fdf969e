import { fold } from '../text/fold';

/**
 * What a column can hold, with the headings that people and other apps give it, likeliest first.
 * A heading ending in `?` has other meanings too, and counts only if the column's cells fit.
 */
const HEADINGS = {
  title: `title, item name, asset name, entry name, product name, equipment name, item title, name,
    item, items, product, equipment, article, asset, accessory name, consumable name,
    component name, part name, inventory item, stock item, rental item, hire item, gear, prop,
    model, model name`,
  quantity: `quantity, qty, qnty, quantity on hand, qty on hand, on hand, quantity in stock,
    qty in stock, stock quantity, stock qty, item quantity, total quantity, total qty,
    quantity owned, qty owned, total owned, number owned, units owned, total stock, total units,
    stock on hand, stock level, stock count, inventory count, current stock, count, in stock?,
    stock?, inventory?, owned?, units?, pieces?, pcs?, how many, amount?, qty available,
    quantity available, available?`,
  category: 'category, category name, item category, product category, categories, group, type',
  tags: 'tags, labels, keywords, tag',
  location: `location, location path, storage location, location name, default location, place,
    storage, storage area, warehouse location, where, stored at, stored in, folder, room, area`,
  unit: 'storage unit, primary folder, warehouse, site, building',
  bay: 'bay, subfolder level 1, aisle, rack',
  shelf: `shelf or zone, shelf zone, shelf, zone, floor zone, subfolder level 2, subfolder level 3,
    subfolder level 4`,
  container: 'container, container name, box, box name, bin, crate, case, flight case, tote',
  kit: 'kit, structure kit, kit name',
  condition: 'condition, item condition, state?, status?',
  expiryDate: `expiry date, expiry, expires, expires on, expiration date, expiration, exp date, exp,
    best before, best before date, use by, use by date`,
  parLevel: `par level, par, min amount, min amt, min quantity, min qty, min level, min stock,
    minimum quantity, minimum qty, minimum level, minimum stock, reorder level, reorder point,
    reorder at, minimum?, min?`,
  rentalPrice: `rental price, rental rate, rental fee, hire price, hire rate, hire fee, hire charge,
    rent, rental?, rate?`,
  dayPrice: `day rate, daily rate, day price, daily price, per day, daily rental, daily rental rate,
    daily rental price, daily hire, daily rent`,
  eventPrice: 'event rate, event price, per event, flat rate',
  rentalUnit: 'rental unit, rental period, rate unit, price unit?, price per?, per?',
  unitCost: `unit cost, purchase cost, purchase price, cost, cost each, cost per unit, cost per item,
    cost price, item cost, buy price, price paid, replacement cost, replacement value, valuation,
    unit value, replacement price`,
  /** A cost or a rental price: the user is asked which. */
  price: `price, unit price, price each, price per unit, item price, rental cost, hire cost,
    cost per day, cost per event`,
  qrCode: `qr code, qr, qr id, asset tag, asset id, barcode qr1 data, barcode, barcode qr2 data, ean,
    upc, gtin, code?, item code?, sku?`,
  notes:
    'notes, note, description, item description, product description, details, comments, comment, remarks',
  id: 'id?',
  fingerprint: 'as exported',
  /** Kept in the notes, under its heading. */
  extra: '',
  skip: '',
};

export type Target = keyof typeof HEADINGS;
export const targets = Object.keys(HEADINGS) as Target[];

interface Meaning {
  target: Target;
  /** Of two columns for one field, the lower rank is read first. */
  rank: number;
  doubtful: boolean;
}

/** `HB.asset_id`, `Asset ID` and `assetId` have one key. */
export function headingKey(heading: string): string {
  return fold(heading.replace(/^\s*HB\.|[€£¥₹]/gi, '')).replace(/ /g, '');
}

const meanings = new Map<string, Meaning>();
for (const target of targets) {
  for (const heading of HEADINGS[target].split(',').filter(Boolean)) {
    const doubtful = heading.endsWith('?');
    meanings.set(headingKey(heading), { target, doubtful, rank: meanings.size });
  }
}

const PRICE_PER = /^(?:rental|rent|hire|price|rate|fee|charge)+(?:per|a|1|one)?(day|event)$/;
/** Shelf.nu has a column for each kind of barcode, and lists several codes in a cell. */
export const BARCODE_LIST = /^barcode(?:code\d+|datamatrix|externalqr|ean\d+)$/;
const CURRENCY_CODE = /\b(?:in )?(?:USD|EUR|GBP|CAD|AUD|NZD|CHF|ZAR|INR|SEK|NOK|DKK|PLN)\b/i;
const TAX = /\b(?:(?:ex|exc|inc)(?:l|luding)?\.?|plus) ?(?:VAT|GST|tax)\b/i;
const BRACKETS = /\(.*\)|\[.*\]/;
/** A figure headed with one of these is not the number owned, or the price of one for one period. */
const OTHER_FIGURE =
  /\b(?:total|out|lent|loan(?:ed)?|hired?|rent(?:al|ed)?|booked|reserved|damaged|broken|missing|lost|sold|needed|(?:re)?order(?:ed)?|min|max|(?:hour|day|week|weekend|month|event|pack|case)(?:s|ly)?|box)\b/i;
const FIGURES: readonly Target[] = ['quantity', 'rentalPrice', 'unitCost'];

function lookUp(heading: string): Meaning | undefined {
  const key = headingKey(heading.replace(CURRENCY_CODE, '').replace(TAX, ''));
  const meaning = meanings.get(key.replace(PRICE_PER, 'per$1').replace(BARCODE_LIST, 'barcode'));
  // "Box #" names a box, but "Item #" does not name an item.
  return meaning?.target === 'title' && heading.includes('#') ? undefined : meaning;
}

/** What is in brackets counts in `Price (per day)` and `Qty (out)`, but not in `Quantity (pcs)`. */
export function meaningOf(heading: string): Meaning | undefined {
  if (heading.length > 100) return undefined;
  const remark = BRACKETS.exec(heading)?.[0];
  if (!remark) return lookUp(heading);
  const bare = heading.replace(BRACKETS, '');
  const plain = lookUp(bare);
  const isOther = plain && FIGURES.includes(plain.target) && OTHER_FIGURE.test(remark);
  return lookUp(heading) ?? lookUp(remark + bare) ?? (isOther ? undefined : plain);
}
