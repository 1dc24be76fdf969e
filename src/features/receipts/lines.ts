import type { Purchase } from '@/core/assist/receipt';
import type { ReceiptLine } from '@/core/assist/wire';
import * as field from '@/core/records/fields';
import { ok, type Result } from '@/core/result';
import { rules } from '@/ui';

/** A row of the review table, as typed. */
export interface Line {
  key: number;
  title: string;
  quantity: string;
  quantityChosen: boolean;
  price: string;
  category: string;
  aiSuggested: boolean;
}

export type LineErrors = Partial<Record<'title' | 'quantity' | 'price', string>>;

/** Blank, unless the server read it. */
export function newLine(read: ReceiptLine | undefined, key: number): Line {
  return {
    key,
    title: read?.title ?? '',
    quantity: String(read?.quantity ?? 1),
    quantityChosen: false,
    price: read?.price?.toFixed(2) ?? '',
    category: read?.category ?? '',
    aiSuggested: read !== undefined,
  };
}

export function readLine(line: Line): Result<Purchase, LineErrors> {
  const title = rules.schema(field.name)(line.title);
  const quantity = rules.count(line.quantity);
  const price = rules.optional(rules.money)(line.price);
  if (!title.ok || !quantity.ok || !price.ok) {
    const failure = { title: errorOf(title), quantity: errorOf(quantity), price: errorOf(price) };
    return { ok: false, failure };
  }
  const { category, aiSuggested } = line;
  return ok({
    title: title.value,
    quantity: quantity.value,
    unitCost: price.value,
    category,
    aiSuggested,
  });
}

function errorOf(read: Result<unknown, string>): string | undefined {
  return read.ok ? undefined : read.failure;
}
