import { z } from 'zod';
import * as field from '../records/fields';

/** Optional. A call that names an organisation other than its token's gets a 401. */
export const ORGANISATION_HEADER = 'X-Organisation';

const seat = z.object({ id: field.id, orgId: field.id, orgName: z.string(), role: field.role });

/** The reply of `/auth/me`, `/auth/org`, `/orgs` and `/invites/accept`. */
export const accountReply = z.object({
  user: z.object({ id: field.id, email: z.string() }),
  /** The organisation that the token acts in. */
  orgId: field.id.nullable(),
  memberships: z.array(seat),
  invites: z.array(seat),
});
export const verifyReply = accountReply.extend({ token: z.string() });
/** The reply of `/health`, `/auth/code`, `/auth/sign-out` and the `/members` routes. */
export const doneReply = z.object({ ok: z.literal(true) });
export const inviteReply = doneReply.extend({
  id: field.id,
  /** The invite holds, but its e-mail did not go out. */
  mailFailed: z.boolean().default(false),
});
export const mediaReply = z.object({ id: field.id, url: z.string() });

export const codeRequest = z.object({ email: field.email });
export const verifyRequest = z.object({ email: field.email, code: z.string().max(32) });
export const chooseOrgRequest = z.object({ orgId: field.id });
export const createOrgRequest = z.object({
  /** Brings back an organisation of the caller's that a restore has lost. */
  lostId: field.id.optional(),
  name: field.name,
  currency: field.currency.optional(),
  timeZone: field.timeZone.optional(),
});
/** Someone with a single invite need not name it. */
export const acceptInviteRequest = z.object({ inviteId: field.id.optional() });
export const inviteRequest = z.object({ email: field.email, role: field.role });
export const roleRequest = z.object({ role: field.role });

export type Account = z.infer<typeof accountReply>;
export type Seat = z.infer<typeof seat>;
export type NewOrganisation = z.input<typeof createOrgRequest>;
