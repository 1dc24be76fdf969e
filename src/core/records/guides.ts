import { z } from 'zod';
import { limits } from '../limits';
import { defineRecord } from './define';
import * as field from './fields';

const step = z.object({
  id: field.id,
  order: field.count,
  text: z.string().max(limits.stepLength),
  photoId: field.optional(field.id),
});

export const tutorial = defineRecord(
  {
    title: field.name,
    steps: z.array(step).max(limits.stepsPerTutorial).default([]),
    requiredItemIds: field.ids(limits.linksPerRecord),
    manualIds: field.ids(limits.manualsPerRecord),
  },
  { lists: ['steps', 'requiredItemIds', 'manualIds'] },
);
