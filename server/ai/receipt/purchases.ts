import type { Row } from './row';

export interface Purchase {
  title: string;
  quantity: number;
  /** For the whole line after its discount, in hundredths. Null if it could not be read. */
  amount: number | null;
}

interface Reading {
  purchases: Purchase[];
  /** The lines add up to a printed sum, so they were most likely read right. */
  balanced: boolean;
}

/** A product's row, with what the rows around it add. */
interface Entry extends Row {
  discounts: Row[];
}

/** How much a discount row's amount takes off. */
type Habit = (amount: number) => number;

const whenNegative: Habit = (amount) => Math.max(0, -amount);
/** Some tills print a saving without a minus, and some print one that is already in the price. */
const DISCOUNT_HABITS: Habit[] = [whenNegative, Math.abs, () => 0];

export function readPurchases(rows: readonly Row[]): Reading {
  const entries = withDiscounts(withCounts(belowHeadings(rows)));
  const first = entries.findIndex((entry) => entry.title && entry.amount !== undefined);
  if (first < 0) return { purchases: [], balanced: false };
  const listed = entries.slice(first);

  for (const end of possibleEnds(listed)) {
    for (const habit of DISCOUNT_HABITS) {
      const purchases = balance(listed.slice(0, end), habit, listed[end]?.amount);
      if (purchases) return { purchases, balanced: true };
    }
  }
  // What follows a sum and adds up to nothing is the tax summary.
  const late = entries.slice(0, first).some((entry) => isSum(entry) && entry.amount !== undefined);
  if (late) return { purchases: [], balanced: false };
  const named = listed.findIndex((entry) => isSum(entry) || entry.topic === 'payment');
  const end = named < 0 ? listed.findLastIndex(({ amount }) => amount !== undefined) + 1 : named;
  return { purchases: purchasesIn(listed.slice(0, end), whenNegative), balanced: false };
}

/** The shop's name and address, above the table's headings, could pass for a product's name. */
function belowHeadings(rows: readonly Row[]): readonly Row[] {
  const priced = rows.findIndex(({ amount }) => amount !== undefined);
  return rows.slice(rows.findLastIndex(({ topic }, at) => topic === 'heading' && at < priced) + 1);
}

/** Joins each row that has only figures to the product that it is about. */
function withCounts(printed: readonly Row[]): Row[] {
  const rows = printed
    .filter((row) => row.topic !== 'remark' || row.unitPrice !== undefined)
    .filter((row) => row.title || (row.amount ?? row.quantity) !== undefined || isSum(row))
    .map((row) => ({ ...row }));
  const joined = new Set<Row | undefined>();
  return rows.filter((row, at) => {
    const { quantity = 1, unitPrice } = row;
    const amount = row.amount ?? (unitPrice === undefined ? undefined : quantity * unitPrice);
    if (row.title) row.amount = amount;
    if (row.title || !isFigures(row) || (amount ?? 0) < 0) return true;

    const products = [rows[at - 1], rows[at + 1]].filter(
      (other): other is Row =>
        Boolean(other?.title) && other?.unitPrice === undefined && !joined.has(other),
    );
    const product =
      products.find((other) => amount === undefined || other.amount === amount) ??
      products.find((other) => row.amount === undefined && countIn(other.amount, unitPrice) > 1) ??
      products.find((other) => other.amount === undefined || other.amount === unitPrice);
    if (!product) {
      row.title = row.code ?? '';
      joined.add(row);
      return row.amount !== undefined;
    }

    if (row.amount !== undefined) joined.add(product);
    if (product.amount === undefined || product.amount === unitPrice) product.amount = amount;
    product.quantity = countIn(product.amount, unitPrice) || (row.quantity ?? product.quantity);
    product.unitPrice = unitPrice;
    return false;
  });
}

function withDiscounts(rows: readonly Row[]): Entry[] {
  const entries: Entry[] = [];
  for (const row of rows) {
    if (isDiscount(row) || (row.amount ?? 0) < 0) entries.at(-1)?.discounts.push(row);
    else entries.push({ ...row, discounts: [] });
  }
  return entries;
}

/** The rows that are called a sum, then any other: its name may be misread, or in another language. */
function possibleEnds(entries: readonly Entry[]): number[] {
  const places = entries.map((_, at) => at);
  const named = places.filter((at) => isSum(entries[at]));
  const total = named.find((at) => entries[at]?.topic === 'total') ?? entries.length;
  // Far above a named sum, a row that equals those before it is a coincidence.
  const earliest = Math.max(2, (named[0] ?? 0) - 2);
  return [...named.filter((at) => at <= total).reverse(), ...places.slice(earliest)];
}

function balance(
  entries: readonly Entry[],
  habit: Habit,
  sum: number | undefined,
): Purchase[] | null {
  if (sum === undefined) return null;
  const rest = entries
    .filter(({ title, topic }) => title || topic === 'charge')
    .reduce((left, entry) => left - (entry.amount ?? 0) + savingOn(entry, habit), sum);
  if (rest === 0) return purchasesIn(entries, habit).filter(({ amount }) => amount !== null);

  const smudged = entries.find(
    ({ title, amount, smudge }) =>
      title && amount === undefined && smudge?.startsWith(String(rest).padStart(3, '0')),
  );
  const mended = entries.map((entry) => (entry === smudged ? { ...entry, amount: rest } : entry));
  return smudged ? balance(mended, habit, sum) : null;
}

function purchasesIn(entries: readonly Entry[], habit: Habit): Purchase[] {
  return entries.flatMap((entry): Purchase | [] => {
    const { title, amount, smudge } = entry;
    const quantity = entry.quantity || 1;
    if (!title) return [];
    if (amount === undefined) return smudge ? { title, quantity, amount: null } : [];
    const saving = savingOn(entry, habit);
    // The whole amount taken off is a void. More than that is a discount on the whole receipt.
    if (saving > 0 && saving === amount && !entry.discounts.some(isDiscount)) return [];
    return { title, quantity, amount: saving > amount ? amount : amount - saving };
  });
}

function savingOn({ discounts }: Entry, habit: Habit): number {
  return discounts.reduce((sum, { amount = 0 }) => sum + habit(amount), 0);
}

/** How many units make this amount exactly, or else 0. */
function countIn(amount = 0, unitPrice = 0): number {
  return unitPrice > 0 && amount % unitPrice === 0 ? amount / unitPrice : 0;
}

function isSum(row: Row | undefined): boolean {
  return row?.topic === 'total' || row?.topic === 'subtotal';
}

function isDiscount({ topic }: Row): boolean {
  return topic === 'discount';
}

function isFigures({ topic }: Row): boolean {
  return topic === null || topic === 'measure' || topic === 'remark';
}
