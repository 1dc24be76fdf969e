import { z } from 'zod';
import { limits } from '../limits';
import { defineRecord } from './define';
import * as field from './fields';

const links = field.ids(limits.linksPerRecord);

export const packingList = defineRecord({
  name: field.name,
  eventLabel: field.label,
  filter: z.object({ categoryIds: links, tagIds: links }).default({ categoryIds: [], tagIds: [] }),
});

export const packingRow = defineRecord({
  listId: field.id,
  itemId: field.id,
  qtyNeeded: field.count.default(1),
  packed: field.flag,
});
