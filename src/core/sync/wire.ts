import { z } from 'zod';
import { STAMP_PATTERN } from '../clock';
import * as field from '../records/fields';
import { recordTypes } from '../records/registry';
import type { CompactRecord } from './compact';

const stamp = z.string().regex(STAMP_PATTERN);
const changeId = z
  .string()
  .min(1)
  .max(128)
  .regex(/^[ -~]+$/);

export const changeSchema = z.object({
  changeId,
  type: z.enum(recordTypes),
  id: field.id,
  stamp,
  fields: z.record(z.string(), z.unknown()),
  create: z.boolean().optional(),
  by: field.id.optional(),
});

/** Each change is checked on its own, so that one bad change cannot hold up the rest. */
export const pushRequest = z.object({
  changes: z.array(z.looseObject({ changeId })),
  /** The epoch that the device last saw. If it is not the server's, nothing is applied. */
  epoch: z.string().nullish(),
});

export const refusalReason = z.enum([
  'duplicate_code',
  'in_use',
  'forbidden',
  'invalid',
  'unknown_record',
  'too_large',
]);

const changeResult = z.object({
  changeId,
  ok: z.boolean(),
  reason: refusalReason.optional(),
  /** Set when this field alone was refused and the rest of the change holds. */
  field: z.string().optional(),
  detail: z.string().optional(),
  /** Set when the stamp lay in the future and was capped. */
  stamp: stamp.optional(),
});

// The server checked every field on the way in. Checking them again would double a first sync.
export const compactRecords = z.custom<CompactRecord[]>(
  (rows) =>
    Array.isArray(rows) &&
    rows.every((row) => typeof row?.type === 'string' && typeof row.id === 'string'),
);

const serverState = { epoch: z.string(), clock: stamp, now: field.instant };

export const pushReply = z.object({
  ...serverState,
  results: z.array(changeResult),
  /** The server's copy of each record whose change was capped or refused. */
  records: compactRecords,
});

export const pullReply = z.object({
  ...serverState,
  records: compactRecords,
  cursor: z.int(),
  more: z.boolean(),
  /** The cursor that the last page will end on. */
  latest: z.int(),
});

/** `GET /sync/wait?since=` answers once the organisation has moved past `since`, or after 25 s. */
export const waitReply = z.object({ latest: z.int(), epoch: z.string() });

export const errorReply = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

export type RefusalReason = z.infer<typeof refusalReason>;
export type ChangeResult = z.infer<typeof changeResult>;
export type PushReply = z.infer<typeof pushReply>;
export type PullReply = z.infer<typeof pullReply>;
