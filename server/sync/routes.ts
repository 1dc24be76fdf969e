import { z } from 'zod';
import { limits } from '@/core/limits';
import { pullReply, pushReply, pushRequest, waitReply } from '@/core/sync/wire';
import { compressedJson } from '../http/compressed';
import { Refusal } from '../http/refusal';
import { route } from '../http/route';
import { inFull, pullPage } from './pull';
import { applyPush, readsOf } from './push';

const since = z.coerce.number().int().min(0).default(0);

/** Counts the changes before any is checked. */
const boundedPush = z.preprocess((body: { changes?: unknown } | null) => {
  if (Array.isArray(body?.changes) && body.changes.length > limits.changesPerPush) {
    throw new Refusal('too_large', `A push can hold at most ${limits.changesPerPush} changes.`);
  }
  return body;
}, pushRequest);

export const syncRoutes = [
  route({
    method: 'POST',
    path: '/sync/push',
    summary: 'Apply changes; the reply means that they are on disk',
    access: 'member',
    body: boundedPush,
    bodyBytes: limits.pushBytes,
    reply: pushReply,
    handle: ({ ledger }, { caller, body }) =>
      ledger.write(
        caller.orgId,
        (turn) => applyPush(turn, caller, body),
        () => readsOf(body),
      ),
  }),
  route({
    method: 'GET',
    path: '/sync/pull',
    summary: 'Read a page of the records written after a cursor',
    access: 'member',
    params: z.object({ since, form: z.enum(['compact', 'full']).default('compact') }),
    reply: pullReply,
    async handle(backend, { caller: { orgId }, params, http }) {
      const page = await pullPage(backend, orgId, params.since);
      return compressedJson(http, params.form === 'full' ? inFull(page, orgId) : page);
    },
  }),
  route({
    method: 'GET',
    path: '/sync/wait',
    summary: 'Wait up to 25 seconds for a write after a cursor',
    access: 'member',
    params: z.object({ since }),
    reply: waitReply,
    async handle({ watcher }, { caller, params, http }) {
      const { seq, epoch } = await watcher.wait(caller.orgId, params.since, http.req.raw.signal);
      return { latest: seq, epoch };
    },
  }),
];
