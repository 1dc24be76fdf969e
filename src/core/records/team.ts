import { z } from 'zod';
import { defineRecord } from './define';
import * as field from './fields';

/** Its id is the organisation's id. */
export const organisation = defineRecord(
  {
    name: field.name,
    expiryWarnDays: field.warnDays,
    lowStockWarn: z.boolean().default(true),
    currency: field.currency.default('USD'),
    timeZone: field.timeZone.default('UTC'),
    taxRate: field.taxRate,
    /** Address, phone and tax number, as printed on documents. */
    businessDetails: field.notes,
  },
  { writers: 'admin', deleters: 'server' },
);

/** A copy of the server's list, so that names and roles are known offline. */
export const membership = defineRecord(
  {
    userId: field.id,
    email: field.email,
    role: field.role,
    status: z.enum(['invited', 'active', 'removed']),
  },
  { writers: 'server' },
);
