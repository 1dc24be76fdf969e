import type { z } from 'zod';
import * as field from '@/core/records/fields';
import { specOf } from '@/core/records/registry';
import { acceptChanges } from '@/core/sync/accept';
import { compactRecord } from '@/core/sync/compact';
import { changeSchema, type PushReply, type pushRequest } from '@/core/sync/wire';
import { userIdOf, type Member } from '../auth/callers';
import type { Reads } from './ledger';
import type { Turn } from './turn';

type PushRequest = z.infer<typeof pushRequest>;

const parentId = field.id.nullish().catch(null);

/** The ids that a push is going to look up. */
export function readsOf({ changes }: PushRequest): Reads {
  const valid = changes.flatMap((raw) => changeSchema.safeParse(raw).data ?? []);
  return {
    changeIds: valid.map(({ changeId }) => changeId),
    recordIds: valid.flatMap(({ type, id, fields }) => [
      id,
      ...(specOf(type).parents ?? []).flatMap((name) => parentId.parse(fields[name]) ?? []),
    ]),
  };
}

export async function applyPush(
  { org, draft, now }: Turn,
  { email, orgId, role }: Member,
  request: PushRequest,
): Promise<PushReply> {
  const { epoch } = org;
  // The device has yet to learn of a restore, and must offer its history before these edits to it.
  if ((request.epoch ?? epoch) !== epoch)
    return { epoch, clock: org.clock, now, results: [], records: [] };

  const { results, written, remember, corrected, clock } = await acceptChanges(draft, {
    changes: request.changes,
    actor: { userId: userIdOf(email), orgId, role },
    clock: org.clock,
    now,
    restoredAt: org.restored_at,
  });
  org.clock = clock;
  draft.store(written);
  draft.remember(remember);
  return { epoch, clock, now, results, records: corrected.map(compactRecord) };
}
