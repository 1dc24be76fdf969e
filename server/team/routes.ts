import { z } from 'zod';
import {
  acceptInviteRequest,
  accountReply,
  createOrgRequest,
  doneReply,
  inviteReply,
  inviteRequest,
  roleRequest,
} from '@/core/account/wire';
import * as field from '@/core/records/fields';
import { spend } from '../auth/allowances';
import { Refusal } from '../http/refusal';
import { DONE, route } from '../http/route';
import { wasSent } from '../mail';
import { acceptInvite, changeMember, invite, noInvite } from './members';
import { createOrganisation } from './organisations';
import { accountOf, listSeats } from './seats';

const membershipParams = z.object({ id: field.id });

export const teamRoutes = [
  route({
    method: 'POST',
    path: '/orgs',
    summary: 'Create an organisation, become its admin and act in it',
    access: 'user',
    body: createOrgRequest,
    reply: accountReply,
    async handle(backend, { caller, body }) {
      const orgId = await createOrganisation(backend, caller, body);
      return accountOf(backend.db, { ...caller, orgId });
    },
  }),
  route({
    method: 'POST',
    path: '/invites/accept',
    summary: 'Join an organisation and act in it',
    access: 'user',
    body: acceptInviteRequest,
    reply: accountReply,
    async handle(backend, { caller, body: { inviteId } }) {
      // A named invite may be accepted again, in case the first reply was lost.
      const [seat, another] = (await listSeats(backend.db, caller.email)).filter(
        ({ id, status }) => (inviteId ? id === inviteId : status === 'invited'),
      );
      if (!seat) throw noInvite();
      if (another) throw new Refusal('invalid', 'inviteId: Name one of your invites');
      await acceptInvite(backend, caller, seat.orgId);
      return accountOf(backend.db, { ...caller, orgId: seat.orgId });
    },
  }),
  route({
    method: 'POST',
    path: '/members/invite',
    summary: 'Invite someone by e-mail',
    access: 'admin',
    body: inviteRequest,
    reply: inviteReply,
    async handle(backend, { caller, body: { email, role } }) {
      await spend(backend, 'invitesPerUser', caller.email);
      const id = await invite(backend, caller, email, role);
      const seat = (await listSeats(backend.db, email)).find((each) => each.id === id);
      if (!seat) throw noInvite();
      // The invite shows at sign-in, so it holds even if its mail does not go out.
      const sending = backend.mailer.sendInvite({ ...seat, invitedBy: caller.email });
      return { ...DONE, id, mailFailed: !(await wasSent(sending, backend.log)) };
    },
  }),
  route({
    method: 'PATCH',
    path: '/members/:id',
    summary: 'Change the role of a member or an invite',
    access: 'admin',
    params: membershipParams,
    body: roleRequest,
    reply: doneReply,
    async handle(backend, { caller, params, body }) {
      await changeMember(backend, caller, params.id, body);
      return DONE;
    },
  }),
  route({
    method: 'DELETE',
    path: '/members/:id',
    summary: 'Remove a member or withdraw an invite',
    access: 'admin',
    params: membershipParams,
    reply: doneReply,
    async handle(backend, { caller, params }) {
      await changeMember(backend, caller, params.id, { status: 'removed' });
      return DONE;
    },
  }),
];
