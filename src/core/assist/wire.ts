import { z } from 'zod';
import { limits } from '../limits';
import * as field from '../records/fields';

/** The name of one of the organisation's categories. */
const category = field.name.nullable();

export const suggestReply = z.object({
  title: field.name,
  category,
  details: z.string().max(limits.notesLength),
});

export const receiptLine = z.object({
  title: field.name,
  quantity: field.count.min(1),
  /** Per unit, as a decimal. Null where it could not be read. */
  price: z
    .number()
    .min(0)
    .max(limits.amount / 100)
    .nullable(),
  category,
});

export const receiptReply = z.object({ items: z.array(receiptLine).max(limits.linesPerReceipt) });

export type SuggestReply = z.output<typeof suggestReply>;
export type ReceiptLine = z.output<typeof receiptLine>;
export type ReceiptReply = z.output<typeof receiptReply>;
