import type { z } from 'zod';
import { acceptChanges } from '@/core/sync/accept';
import { compactRecord } from '@/core/sync/compact';
import type { PushReply, pushRequest } from '@/core/sync/wire';
import { userIdOf, type Member } from '../auth/callers';
import { sourceOf, storeRecords, storeResults, type Turn } from './turn';

export async function applyPush(
  turn: Turn,
  { email, orgId, role }: Member,
  request: z.infer<typeof pushRequest>,
): Promise<PushReply> {
  const { org, now } = turn;
  const { epoch } = org;
  // The device has yet to learn of a restore, and must offer its history before these edits to it.
  if ((request.epoch ?? epoch) !== epoch)
    return { epoch, clock: org.clock, now, results: [], records: [] };

  const { results, written, remember, corrected, clock } = await acceptChanges(sourceOf(turn), {
    changes: request.changes,
    actor: { userId: userIdOf(email), orgId, role },
    clock: org.clock,
    now,
    restoredAt: org.restored_at,
  });
  org.clock = clock;
  await storeRecords(turn, written);
  await storeResults(turn, remember);
  return { epoch, clock, now, results, records: corrected.map(compactRecord) };
}
