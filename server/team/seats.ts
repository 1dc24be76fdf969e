import type { Account } from '@/core/account/wire';
import type { Membership, Organisation } from '@/core/records/registry';
import { userIdOf, type User } from '../auth/callers';
import type { Database } from '../db/tables';

export type Seat = Account['memberships'][number] & Pick<Membership, 'email' | 'status'>;

/** The memberships and open invites of one user, or of everyone. */
export async function listSeats(db: Database, email?: string): Promise<Seat[]> {
  const everyone = db
    .selectFrom('memberships as m')
    .innerJoin('records as r', (join) =>
      join.onRef('r.org_id', '=', 'm.org_id').onRef('r.id', '=', 'm.org_id'),
    )
    .select(['m.id', 'm.org_id as orgId', 'm.email', 'm.role', 'm.status', 'r.json'])
    .where('m.status', '!=', 'removed')
    .orderBy('m.org_id')
    .orderBy('m.email');
  const rows = await (email ? everyone.where('m.email', '=', email) : everyone).execute();
  return rows.map(({ json, ...seat }) => ({
    ...seat,
    orgName: (JSON.parse(json) as Organisation).name,
  }));
}

export async function accountOf(db: Database, { email, orgId }: User): Promise<Account> {
  const seats = await listSeats(db, email);
  const memberships = seats.filter(({ status }) => status === 'active');
  return {
    user: { id: userIdOf(email), email },
    orgId: memberships.some((seat) => seat.orgId === orgId) ? orgId : null,
    memberships,
    invites: seats.filter(({ status }) => status === 'invited'),
  };
}
