import { z } from 'zod';
import { limits } from '../limits';
import { defineRecord } from './define';
import * as field from './fields';

export const borrowSession = defineRecord(
  {
    borrowerName: field.name,
    contactNote: field.notes,
    startAt: field.instant,
    /** The due date first agreed. Extensions move the one in force, never this one. */
    dueAt: field.instant,
    isRental: field.flag,
    currency: field.currency.default('USD'),
    timeZone: field.timeZone.default('UTC'),
    taxRate: field.taxRate,
    closedAt: field.optional(field.instant),
    /** How many lends the closing device knew of. One more reopens the session. */
    lendsAtClose: field.count.default(0),
  },
  { pairs: [{ fields: ['startAt', 'dueAt'] }, { fields: ['closedAt', 'lendsAtClose'] }] },
);

export const borrowLine = defineRecord(
  {
    sessionId: field.id,
    itemId: field.id,
    qtyPlanned: field.count.default(0),
    unitPrice: field.optional(field.amount),
    rentalUnit: field.optional(field.rentalUnit),
  },
  { pairs: [{ fields: ['unitPrice', 'rentalUnit'] }], parents: ['itemId'] },
);

/** Shared by all that adds up. An undo is a second entry that names the first and negates it. */
const entry = {
  sessionId: field.id,
  at: field.instant,
  note: field.notes,
  reverses: field.optional(field.id),
};

export const movement = defineRecord(
  {
    ...entry,
    kind: z.enum(['lend', 'return', 'damaged', 'broken', 'missing', 'found', 'repaired']),
    lineId: field.id,
    itemId: field.id,
    qty: z.int().min(-limits.quantity).max(limits.quantity),
    photoId: field.optional(field.id),
    /** The loss that a found or repaired movement makes good. */
    resolves: field.optional(field.id),
  },
  { appendOnly: true, parents: ['itemId'] },
);
