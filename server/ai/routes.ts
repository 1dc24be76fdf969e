import { sql } from 'kysely';
import { buffer } from 'node:stream/consumers';
import { z } from 'zod';
import { receiptReply, suggestReply } from '@/core/assist/wire';
import { limits } from '@/core/limits';
import { expandRecord } from '@/core/sync/compact';
import type { Database } from '../db/tables';
import { filePart } from '../http/multipart';
import { Refusal } from '../http/refusal';
import { route, type Route } from '../http/route';
import { fileTypeOf } from '../media/fileTypes';
import { AssistantUnavailable } from './types';

/** The server gives up first, so that the app hears why. */
const DEADLINE_MS = limits.aiTimeoutMs - 2_000;

export const assistRoutes = [
  photoRoute('suggest', {
    path: '/ai/suggest',
    summary: 'Propose a title, category and details from a photo of an item',
    reply: suggestReply,
  }),
  photoRoute('readReceipt', {
    path: '/ai/receipt',
    summary: 'Read the purchases on a photo of a receipt',
    reply: receiptReply,
  }),
];

function photoRoute(
  question: 'suggest' | 'readReceipt',
  declared: Pick<Route, 'path' | 'summary' | 'reply'>,
): Route {
  return route({
    ...declared,
    method: 'POST',
    access: 'member',
    form: z.object({ file: z.file() }),
    async handle({ assistant, db, log }, { caller, http }) {
      const request = http.req.raw;
      const stop = new AbortController();
      const deadline = setTimeout(() => stop.abort(), DEADLINE_MS);
      request.signal.addEventListener('abort', () => stop.abort());
      try {
        const photo = await photoIn(request);
        const categories = await categoriesOf(db, caller.orgId);
        const reply = await assistant[question](photo, { categories, signal: stop.signal });
        if (!reply) throw new Refusal('no_suggestions');
        return reply;
      } catch (error) {
        if (!(error instanceof AssistantUnavailable)) throw error;
        log({ event: 'failure', during: `POST ${declared.path}`, error: error.message });
        throw new Refusal('assistant_unavailable');
      } finally {
        clearTimeout(deadline);
      }
    },
  });
}

async function photoIn(request: Request): Promise<Buffer> {
  const photo = await buffer((await filePart(request, limits.assistPhotoBytes)).chunks);
  if (fileTypeOf(photo).kind !== 'photo') throw new Refusal('unsupported_file', 'Send a photo.');
  return photo;
}

async function categoriesOf(db: Database, orgId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('records')
    .select('json')
    .where('org_id', '=', orgId)
    // A literal, since a parameter would not match the partial index.
    .where('type', '=', sql.lit('category'))
    .execute();
  return rows.flatMap(({ json }) => {
    const record = expandRecord(JSON.parse(json));
    return record.type === 'category' && !record.deleted ? record.name : [];
  });
}
