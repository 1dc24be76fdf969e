import { z } from 'zod';
import { limits } from '../limits';
import { defineRecord } from './define';
import * as field from './fields';

export const location = defineRecord(
  {
    name: field.name,
    kind: z.enum(['unit', 'bay', 'shelf', 'zone']),
    parentId: field.optional(field.id),
    qrCode: field.code,
  },
  { parents: ['parentId'], deleters: 'admin' },
);

export const container = defineRecord(
  {
    name: field.name,
    // Not `type`, which names the record type.
    kind: z.enum(['box', 'structureKit']).default('box'),
    locationId: field.optional(field.id),
    qrCode: field.code,
    photoIds: field.ids(limits.photosPerRecord),
  },
  { lists: ['photoIds'], parents: ['locationId'], deleters: 'admin' },
);

const lossesKnown = z.object({
  /** The units that each device had marked missing or broken. */
  byDevice: z.array(z.tuple([z.string().max(64), z.int().min(0)])).max(limits.linksPerRecord),
  /** How many of those had been found or repaired. */
  recovered: z.int().min(0),
  /** How far the count passed the records, up to the units still lost. */
  surplus: z.int(),
});

export const item = defineRecord(
  {
    title: field.name,
    /** The last count. Losses since then come off it: read it through `stockOf`. */
    quantity: field.count,
    /** The lost units that the count leaves out: their number, or all that its device knew of them. */
    lossesCounted: z.union([z.int().min(0), lossesKnown]).default(0),
    categoryId: field.optional(field.id),
    tagIds: field.ids(limits.tagsPerItem),
    locationId: field.optional(field.id),
    containerId: field.optional(field.id),
    condition: field.condition.default('ok'),
    expiryDate: field.optional(z.iso.date()),
    parLevel: field.optional(field.count),
    rentalPrice: field.optional(field.amount),
    rentalUnit: field.optional(field.rentalUnit),
    unitCost: field.optional(field.amount),
    notes: field.notes,
    qrCode: field.code,
    photoIds: field.ids(limits.photosPerRecord),
    manualIds: field.ids(limits.manualsPerRecord),
    aiSuggested: field.flag,
  },
  {
    pairs: [
      { fields: ['locationId', 'containerId'], exclusive: true },
      { fields: ['rentalPrice', 'rentalUnit'] },
      { fields: ['quantity', 'lossesCounted'] },
    ],
    lists: ['tagIds', 'photoIds', 'manualIds'],
    parents: ['containerId', 'locationId'],
  },
);

export const category = defineRecord({ name: field.name });
export const tag = defineRecord({ name: field.name });

export const attachment = defineRecord({
  kind: z.enum(['photo', 'pdf', 'note']),
  fileName: z.string().trim().max(255).default(''),
  /** Set once the server has the file. */
  remoteUrl: field.optional(z.string().max(255)),
  noteText: field.optional(z.string().max(limits.noteManualLength)),
});

export const conditionEvent = defineRecord(
  { itemId: field.id, from: field.condition, to: field.condition, at: field.instant },
  { appendOnly: true },
);
