import { isFounder } from '@/core/account/founder';
import type { Account, Seat } from '@/core/account/wire';

/** Those of the earlier organisations that this user founded, and that the account now lacks. */
export function lostAmong(earlier: Seat[], { user, memberships, invites }: Account): Seat[] {
  const known = new Set([...memberships, ...invites].map(({ orgId }) => orgId));
  return earlier.filter(({ orgId }) => !known.has(orgId) && isFounder(orgId, user.email));
}
