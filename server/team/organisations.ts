import { isFounder, organisationId } from '@/core/account/founder';
import type { NewOrganisation } from '@/core/account/wire';
import { ZERO_STAMP } from '@/core/clock';
import { spend } from '../auth/allowances';
import { userIdOf, type User } from '../auth/callers';
import { Refusal } from '../http/refusal';
import type { Backend } from '../http/route';
import { writeAsServer } from '../sync/turn';
import { seatFounder } from './members';
import { accountOf } from './seats';

const ORGANISATIONS_PER_ADMIN = 20;

/** Gives the id of the new organisation, in which the user's token now acts. */
export async function createOrganisation(
  backend: Backend,
  user: User,
  { lostId, ...fields }: NewOrganisation,
): Promise<string> {
  const { db, ledger, random, now } = backend;
  const id = lostId ?? organisationId(random.uuid(), user.email);
  if (!isFounder(id, user.email)) {
    throw new Refusal('forbidden', 'Only whoever created this organisation can bring it back.');
  }
  await admitFounder(backend, user);

  // Until it has a member, nobody can reach it. To devices, its new epoch tells of a restore.
  await db
    .insertInto('organisations')
    .values({
      id,
      seq: 0,
      clock: ZERO_STAMP,
      epoch: random.uuid(),
      restored_at: lostId ? now() : 0,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await ledger.write(id, async (turn) => {
    await writeAsServer(turn, { type: 'organisation', id, fields }, userIdOf(user.email));
    await seatFounder(turn, user, random.uuid());
  });
  return id;
}

async function admitFounder(backend: Backend, user: User): Promise<void> {
  const { email } = user;
  const listed = backend.policy.FOUNDERS?.some((one) => one === email || email.endsWith(`@${one}`));
  if (listed === false) {
    const message = `${email} may not create an organisation on this server. Ask an admin for an invite.`;
    throw new Refusal('forbidden', message);
  }
  const { memberships } = await accountOf(backend.db, user);
  if (memberships.filter(({ role }) => role === 'admin').length >= ORGANISATIONS_PER_ADMIN) {
    const message = `An admin of ${ORGANISATIONS_PER_ADMIN} organisations cannot create another.`;
    throw new Refusal('forbidden', message);
  }
  await backend.room.onDisk();
  await spend(backend, 'organisationsPerUser', email);
}
