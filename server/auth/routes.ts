import {
  accountReply,
  chooseOrgRequest,
  codeRequest,
  doneReply,
  verifyReply,
  verifyRequest,
} from '@/core/account/wire';
import { Refusal } from '../http/refusal';
import { DONE, route } from '../http/route';
import { wasSent } from '../mail';
import { accountOf } from '../team/seats';
import { renew, spend } from './allowances';
import { issueCode, redeemCode } from './codes';
import { actIn, identify, issueToken, revokeToken } from './tokens';

export const authRoutes = [
  route({
    method: 'POST',
    path: '/auth/code',
    summary: 'Send a one-time sign-in code',
    access: 'anyone',
    body: codeRequest,
    reply: doneReply,
    async handle(backend, { body: { email }, http }) {
      await spend(backend, 'codesPerNetwork', backend.addressOf(http));
      await spend(backend, 'codesPerEmail', email);
      await spend(backend, 'codesPerEmailDaily', email);
      const sending = backend.mailer.sendCode(email, await issueCode(backend, email));
      if (!(await wasSent(sending, backend.log))) throw new Refusal('mail_failed');
      return DONE;
    },
  }),
  route({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a code for a token',
    access: 'anyone',
    body: verifyRequest,
    reply: verifyReply,
    async handle(backend, { body: { email, code } }) {
      if (!(await redeemCode(backend, email, code))) throw new Refusal('wrong_code');
      await renew(backend, ['codesPerEmail', 'codesPerEmailDaily'], email);
      const token = await issueToken(backend, email);
      return { token, ...(await accountOf(backend.db, await identify(backend, token))) };
    },
  }),
  route({
    method: 'GET',
    path: '/auth/me',
    summary: 'Read the user, their memberships and their invites',
    access: 'user',
    reply: accountReply,
    handle: ({ db }, { caller }) => accountOf(db, caller),
  }),
  route({
    method: 'POST',
    path: '/auth/org',
    summary: 'Choose the organisation that the token acts in',
    access: 'user',
    body: chooseOrgRequest,
    reply: accountReply,
    async handle({ db }, { caller, body: { orgId } }) {
      const account = await accountOf(db, { ...caller, orgId });
      if (!account.orgId)
        throw new Refusal('forbidden', 'You are not a member of this organisation.');
      await actIn(db, caller, orgId);
      return account;
    },
  }),
  route({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke the token',
    access: 'user',
    reply: doneReply,
    async handle({ db }, { caller }) {
      await revokeToken(db, caller);
      return DONE;
    },
  }),
];
