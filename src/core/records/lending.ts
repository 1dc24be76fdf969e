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
    /** The box or kit that it went out with, as a group. */
    containerId: field.optional(field.id),
    qtyPlanned: field.count.default(0),
    /** The most that it can have lent: the units owned, and again those that came back. 0 if unknown. */
    qtyPossible: field.count.default(0),
    unitPrice: field.optional(field.amount),
    rentalUnit: field.optional(field.rentalUnit),
  },
  { pairs: [{ fields: ['unitPrice', 'rentalUnit'] }], parents: ['itemId'], deleters: 'server' },
);

/** Shared by all that adds up. An undo is a second entry that names the first and negates it. */
const entry = {
  sessionId: field.id,
  at: field.instant,
  note: field.notes,
  reverses: field.optional(field.id),
  /** A version vector: how many entries of its line or ledger it had seen from each device. */
  seen: z
    .array(z.tuple([z.string().max(64), field.count]))
    .max(limits.linksPerRecord)
    .default([]),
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
    /** On an undo: a corrected movement takes the place of the one undone. */
    retyped: field.flag,
    /** On an undo: it settles a flag, so what is entered next is no correction of it. */
    remedy: field.flag,
  },
  { appendOnly: true, parents: ['itemId'] },
);

export const extension = defineRecord(
  {
    ...entry,
    /** The due date that its fee runs from. */
    oldDue: field.optional(field.instant),
    newDue: field.instant,
    fee: field.signedAmount.default(0),
  },
  { appendOnly: true },
);

export const charge = defineRecord(
  {
    ...entry,
    kind: z.enum(['late', 'damage', 'loss', 'other', 'discount', 'credit']),
    amount: field.signedAmount,
    /** What it was proposed for: a movement, or the session itself when it ran late. */
    sourceId: field.optional(field.id),
    /** How much of its source it settles, whatever was charged: units, or late rent. */
    covers: z.int().default(0),
    /** A charge that another phone may have made on less knowledge, and that this one voids. */
    supersedes: field.optional(field.id),
    /** The charge before it for the same source. If that one is voided, so is this. */
    follows: field.optional(field.id),
  },
  { appendOnly: true },
);

export const payment = defineRecord(
  {
    ...entry,
    kind: z.enum(['payment', 'refund', 'deposit', 'depositApplied', 'depositRefunded']),
    amount: field.signedAmount,
  },
  { appendOnly: true },
);

/** Someone has looked at two entries that seemed to be one, so they are flagged no more. */
export const dismissal = defineRecord(
  { sessionId: field.id, entryIds: z.tuple([field.id, field.id]) },
  { appendOnly: true },
);
