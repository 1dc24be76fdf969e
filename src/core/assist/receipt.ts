import type { Tx } from '../data/transaction';
import { createItem } from '../items/save';
import { ok, type Result } from '../result';
import { tidy } from '../text/fold';

/** A line of a receipt, as a person confirmed it. */
export interface Purchase {
  title: string;
  quantity: number;
  /** What was paid for one. It is never the rental price. */
  unitCost: number | null;
  category: string;
  aiSuggested: boolean;
}

export function addPurchases(tx: Tx, purchases: readonly Purchase[]): Result<number, never> {
  for (const purchase of purchases) createItem(tx, { ...purchase, title: tidy(purchase.title) });
  return ok(purchases.length);
}
