import { spend } from '../auth/allowances';
import type { User } from '../auth/callers';
import { Refusal } from '../http/refusal';
import type { Backend } from '../http/route';
import { accountOf } from './seats';

const ORGANISATIONS_PER_ADMIN = 20;

export async function admitFounder(backend: Backend, user: User): Promise<void> {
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
