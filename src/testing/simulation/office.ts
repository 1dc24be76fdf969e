/** The real server, and what its operator and the organisation's founder do to it. */
import type { Role } from '@/core/records/registry';
import { callerOf, signIn, type Reachable } from '../apiCaller';
import { createStandIn, type StandIn } from '../standIn';
import type { Journal } from './journal';
import type { Owner, Request } from './phone';

export interface Office extends Pick<StandIn, 'restart' | 'backUp' | 'close'> {
  founder: Owner;
  hire(email: string, role: Role): Promise<Owner>;
  /** Signs in again, with a new invite if the user has been removed. */
  readmit(owner: Owner): Promise<void>;
  /** Gives someone another role, or with none removes them. */
  changeRole(owner: Owner, role: Role | null): Promise<void>;
  deliver(request: Request): Promise<Response>;
}

export async function openOffice(now: () => number, journal: Journal): Promise<Office> {
  const server = await createStandIn({ now });
  const reachable: Reachable = { request: server.request, codeFor: async () => '000000' };
  const seats = new Map<Owner, string>();

  const first = await signIn(reachable, 'founder@example.com');
  const { user } = await first.call('POST /orgs', { name: 'Marquee Hire' });
  const founder = { email: user.email, userId: user.id, token: first.token };

  async function asFounder(route: string, body?: object): Promise<{ id: string }> {
    const reply = await callerOf(server, founder.token).send(route, body);
    if (reply.code !== 'signed_out') return reply.body;
    founder.token = (await signIn(reachable, founder.email)).token;
    return asFounder(route, body);
  }

  async function admit(owner: Owner, role: Role): Promise<void> {
    const caller = await signIn(reachable, owner.email);
    const account = await caller.call('GET /auth/me');
    Object.assign(owner, { userId: account.user.id, token: caller.token });
    if (account.orgId) return;
    seats.set(owner, (await asFounder('POST /members/invite', { email: owner.email, role })).id);
    await caller.call('POST /invites/accept', {});
  }

  return {
    ...server,
    founder,
    async hire(email, role) {
      const owner = { email, userId: '' };
      await admit(owner, role);
      return owner;
    },
    readmit: (owner) => admit(owner, 'member'),
    async changeRole(owner, role) {
      const seat = seats.get(owner);
      if (seat) await asFounder(`${role ? 'PATCH' : 'DELETE'} /members/${seat}`, { role });
    },
    async deliver({ url, init }) {
      const response = await server.request(url, init);
      if (response.status >= 500) throw new Error(`The server failed on ${url}`);
      if (!response.ok || !init.body) return response;
      const reply = await response.text();
      journal.answered(JSON.parse(String(init.body)).changes, JSON.parse(reply).results);
      return new Response(reply);
    },
  };
}
