import { receiptLine, type ReceiptReply } from '@/core/assist/wire';
import { limits } from '@/core/limits';
import type { Purchase } from './purchases';

/** Prices each purchase by the unit. Null if none of them could be an item. */
export function receiptOf(
  purchases: readonly (Purchase & { category: string | null })[],
): ReceiptReply | null {
  const items = purchases.flatMap(({ amount, ...line }) => {
    const price = amount === null ? null : Math.round(amount / line.quantity) / 100;
    return receiptLine.safeParse({ ...line, price }).data ?? [];
  });
  return items.length > 0 && items.length <= limits.linesPerReceipt ? { items } : null;
}
