import type { Role } from '@/core/records/registry';
import { asMember, userIdOf, type Member, type User } from '../auth/callers';
import { actIn } from '../auth/tokens';
import type { Tables } from '../db/tables';
import { Refusal } from '../http/refusal';
import type { Backend } from '../http/route';
import { writeAsServer, type Turn } from '../sync/turn';

type Row = Tables['memberships'];

const isAdmin = ({ role, status }: Row): boolean => role === 'admin' && status === 'active';

export async function seatFounder(turn: Turn, user: User, id: string): Promise<void> {
  if ((await teamOf(turn)).length > 0) {
    throw new Refusal('forbidden', 'The server has this organisation. Ask an admin for an invite.');
  }
  const { email } = user;
  await save(turn, user, { id, org_id: turn.org.id, email, role: 'admin', status: 'active' });
  await actIn(turn.db, user, turn.org.id);
}

/** Gives the membership's id. Inviting again changes the role of an open invite. */
export function invite(
  backend: Backend,
  admin: Member,
  email: string,
  role: Role,
): Promise<string> {
  return asAdmin(backend, admin, async (turn, team) => {
    const known = team.find((row) => row.email === email);
    if (known?.status === 'active') throw new Refusal('already_member');
    const id = known?.id ?? backend.random.uuid();
    await save(turn, admin, { id, org_id: admin.orgId, email, role, status: 'invited' });
    return id;
  });
}

export function acceptInvite({ ledger }: Backend, user: User, orgId: string): Promise<void> {
  return ledger.write(orgId, async (turn) => {
    const row = (await teamOf(turn)).find(({ email }) => email === user.email);
    if (!row || row.status === 'removed') throw noInvite();
    await save(turn, user, { ...row, status: 'active' });
    await actIn(turn.db, user, orgId);
  });
}

export function noInvite(): Refusal {
  return new Refusal('not_found', 'This invite is no longer open. Ask an admin for a new one.');
}

export function changeMember(
  backend: Backend,
  admin: Member,
  id: string,
  change: { role: Role } | { status: 'removed' },
): Promise<void> {
  return asAdmin(backend, admin, async (turn, team) => {
    const row = team.find((each) => each.id === id);
    if (!row) throw new Refusal('not_found', 'This organisation has no such member.');
    const next = { ...row, ...change };
    if (!team.some((each) => isAdmin(each === row ? next : each))) throw new Refusal('last_admin');
    await save(turn, admin, next);
  });
}

/** Checks the role again under the organisation's lock: another admin may just have taken it. */
function asAdmin<Value>(
  { ledger }: Backend,
  admin: Member,
  work: (turn: Turn, team: Row[]) => Promise<Value>,
): Promise<Value> {
  return ledger.write(admin.orgId, async (turn) => {
    const team = await teamOf(turn);
    const own = team.find(({ email, status }) => email === admin.email && status === 'active');
    asMember({ ...admin, role: own?.role ?? null }, 'admin');
    return work(turn, team);
  });
}

function teamOf({ db, org }: Turn): Promise<Row[]> {
  return db.selectFrom('memberships').selectAll().where('org_id', '=', org.id).execute();
}

/** Writes the row that decides access, and the copy of it that devices pull. */
async function save(turn: Turn, by: User, row: Row): Promise<void> {
  const { id, email, role, status } = row;
  await turn.db
    .insertInto('memberships')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ role, status }))
    .execute();
  const fields = { userId: userIdOf(email), email, role, status };
  await writeAsServer(turn, { type: 'membership', id, fields }, userIdOf(by.email));
}
