import { sql } from 'kysely';
import { MINUTE_MS } from '@/core/dates';
import { digest } from '../digest';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';

/** Counted in the database, so that every server process shares them. */
const allowances = {
  codesPerEmail: { most: 5, minutes: 15 },
  codesPerEmailDaily: { most: 20, minutes: 24 * 60 },
  codesPerNetwork: { most: 300, minutes: 15 },
  invitesPerUser: { most: 300, minutes: 24 * 60 },
  organisationsPerUser: { most: 10, minutes: 24 * 60 },
};

type Allowance = keyof typeof allowances;

const keyOf = (name: Allowance, subject: string): string => digest(`${name} ${subject}`);

/** Counts one use, and refuses it once the allowance is spent. */
export async function spend(
  { db, now }: Services,
  name: Allowance,
  subject: string,
): Promise<void> {
  const { most, minutes } = allowances[name];
  const lapsed = sql`allowances.expires_at <= ${now()}`;
  const { used, expires_at } = await db
    .insertInto('allowances')
    .values({ key: keyOf(name, subject), used: 1, expires_at: now() + minutes * MINUTE_MS })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        used: sql`case when ${lapsed} then 1 else allowances.used + 1 end`,
        expires_at: sql`case when ${lapsed} then excluded.expires_at else allowances.expires_at end`,
      }),
    )
    .returning(['used', 'expires_at'])
    .executeTakeFirstOrThrow();
  if (used <= most) return;
  const wait = Math.max(1, Math.ceil((expires_at - now()) / MINUTE_MS));
  throw new Refusal('rate_limited', `Too many requests. Try again in ${wait} min.`, {
    'Retry-After': String(wait * 60),
  });
}

export async function renew({ db }: Services, names: Allowance[], subject: string): Promise<void> {
  const keys = names.map((name) => keyOf(name, subject));
  await db.deleteFrom('allowances').where('key', 'in', keys).execute();
}
