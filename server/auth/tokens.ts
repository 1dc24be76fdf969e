import { DAY_MS } from '@/core/dates';
import type { Database } from '../db/tables';
import { digest } from '../digest';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import type { User } from './callers';

/** Long enough for a phone to sit out the off season. */
const IDLE_TOKEN_MS = 365 * DAY_MS;

export async function issueToken({ db, now, random }: Services, email: string): Promise<string> {
  const token = (random.uuid() + random.uuid()).replaceAll('-', '');
  await db
    .insertInto('tokens')
    .values({ hash: digest(token), email, org_id: null, expires_at: now() + IDLE_TOKEN_MS })
    .execute();
  return token;
}

/** Reads the role anew on each call, so that a removal or a demotion holds at once. */
export async function identify({ db, now }: Services, token: string): Promise<User> {
  const tokenHash = digest(token);
  const found = await db
    .selectFrom('tokens as t')
    .leftJoin('memberships as m', (join) =>
      join
        .onRef('m.org_id', '=', 't.org_id')
        .onRef('m.email', '=', 't.email')
        .on('m.status', '=', 'active'),
    )
    .select(['t.email', 't.org_id', 't.expires_at', 'm.role'])
    .where('t.hash', '=', tokenHash)
    .executeTakeFirst();
  if (!found || found.expires_at <= now()) throw new Refusal('signed_out');

  const expires_at = now() + IDLE_TOKEN_MS;
  if (expires_at - found.expires_at > DAY_MS) {
    await db.updateTable('tokens').set({ expires_at }).where('hash', '=', tokenHash).execute();
  }
  const user = { tokenHash, email: found.email, orgId: found.org_id, role: found.role };
  return user.orgId ? user : inOnlyOrganisation(db, user);
}

async function inOnlyOrganisation(db: Database, user: User): Promise<User> {
  const [only, another] = await db
    .selectFrom('memberships')
    .select(['org_id as orgId', 'role'])
    .where('email', '=', user.email)
    .where('status', '=', 'active')
    .execute();
  if (!only || another) return user;
  await actIn(db, user, only.orgId);
  return { ...user, ...only };
}

export async function actIn(db: Database, { tokenHash }: User, orgId: string): Promise<void> {
  await db.updateTable('tokens').set({ org_id: orgId }).where('hash', '=', tokenHash).execute();
}

export async function revokeToken(db: Database, { tokenHash }: User): Promise<void> {
  await db.deleteFrom('tokens').where('hash', '=', tokenHash).execute();
}

/** Deletes the tokens, codes and allowances that have expired by `time`. */
export async function forgetSignIns(db: Database, time: number): Promise<void> {
  for (const table of ['tokens', 'sign_in_codes', 'allowances'] as const) {
    await db.deleteFrom(table).where('expires_at', '<=', time).execute();
  }
}
