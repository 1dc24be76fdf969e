import { z } from 'zod';
import { isTimeZone } from '../dates';
import { limits } from '../limits';

export const id = z.guid();
export const name = z.string().trim().min(1).max(limits.nameLength);
export const label = z.string().trim().max(limits.nameLength).default('');
export const notes = z.string().max(limits.notesLength).default('');
export const count = z.int().min(0).max(limits.quantity);
/** Whole hundredths. */
export const amount = z.int().min(0).max(limits.amount);
export const signedAmount = z.int().min(-limits.amount).max(limits.amount);
/** Milliseconds since 1970. */
export const instant = z.int().min(0).max(9_999_999_999_999);
export const flag = z.boolean().default(false);
export const code = optional(z.string().trim().min(1).max(limits.codeLength));
export const currency = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/);
export const timeZone = z.string().max(64).refine(isTimeZone, 'Unknown time zone');
export const email = z.string().trim().toLowerCase().max(254).regex(z.regexes.html5Email);
export const role = z.enum(['admin', 'member']);
export const condition = z.enum(['ok', 'damaged', 'broken', 'missing']);
export const rentalUnit = z.enum(['day', 'event']);
export const warnDays = z.int().min(0).max(3650).default(14);
/** Thousandths of a percent: 8.875% is 8875. */
export const taxRate = z.int().min(0).max(100_000).default(0);

export function optional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export function ids(most: number): z.ZodDefault<z.ZodArray<typeof id>> {
  return z.array(id).max(most).default([]);
}
