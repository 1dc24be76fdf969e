import { derivedId } from '@/core/ids';
import type { Role } from '@/core/records/registry';
import { Refusal } from '../http/refusal';

/** Whoever holds a valid token. */
export interface User {
  tokenHash: string;
  email: string;
  /** The organisation that the token acts in. */
  orgId: string | null;
  /** Null unless the user is an active member of it. */
  role: Role | null;
}

export interface Member extends User {
  orgId: string;
  role: Role;
}

/** Follows from the address, so that records keep their authors when a backup is restored. */
export function userIdOf(email: string): string {
  return derivedId('user', email);
}

export function asMember(user: User, needed: Role): Member {
  const { orgId, role } = user;
  if (!orgId) throw new Refusal('no_organisation');
  if (!role) throw new Refusal('removed');
  if (needed === 'admin' && role !== 'admin') throw new Refusal('forbidden');
  return { ...user, orgId, role };
}
