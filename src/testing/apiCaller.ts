/** Calls the API as an outside program would, with none of the app's own client code. */
import { randomUUID } from 'node:crypto';
import { tick, ZERO_STAMP } from '@/core/clock';
import type { Fields, RecordType, Role } from '@/core/records/registry';
import type { Change } from '@/core/sync/change';
import type { CompactRecord } from '@/core/sync/compact';
import type { ChangeResult } from '@/core/sync/wire';

type Json = ReturnType<typeof JSON.parse>;

export interface Reachable {
  request(path: string, init?: RequestInit): Promise<Response>;
  codeFor(email: string): Promise<string | undefined>;
}

export interface Caller {
  token?: string;
  request: Reachable['request'];
  /** Takes a route such as `POST /orgs`. `code` is that of a refusal. */
  send(route: string, body?: unknown): Promise<{ status: number; code?: string; body: Json }>;
  /** Gives the reply's body, and throws on a refusal. */
  call(route: string, body?: unknown): Promise<Json>;
  push(...changes: object[]): Promise<ChangeResult[]>;
  /** Pulls every page. */
  records(type?: RecordType): Promise<CompactRecord[]>;
}

type Teammate = Caller & { orgId: string; memberId: string; userId: string };

export function callerOf(server: Pick<Reachable, 'request'>, token?: string): Caller {
  const bearer = token ? { Authorization: `Bearer ${token}` } : undefined;
  const caller: Caller = {
    token,
    request: (path, init) =>
      server.request(path, { ...init, headers: { ...bearer, ...init?.headers } }),
    async send(route, sent) {
      const [method, path = ''] = route.split(' ');
      const response = await caller.request(path, {
        method,
        body: sent instanceof FormData ? sent : JSON.stringify(sent),
      });
      const body = JSON.parse(await response.text());
      return { status: response.status, code: body.error?.code, body };
    },
    async call(route, sent) {
      const { status, body } = await caller.send(route, sent);
      if (status !== 200) throw new Error(`${route}: ${status} ${body.error.message}`);
      return body;
    },
    push: async (...changes) => (await caller.call('POST /sync/push', { changes })).results,
    async records(type) {
      const records: CompactRecord[] = [];
      for (let page: Json = { cursor: 0, more: true }; page.more;) {
        page = await caller.call(`GET /sync/pull?since=${page.cursor}`);
        records.push(...page.records);
      }
      return records.filter((record) => !type || record.type === type);
    },
  };
  return caller;
}

export async function signIn(server: Reachable, email: string): Promise<Caller> {
  const { call } = callerOf(server);
  await call('POST /auth/code', { email });
  const { token } = await call('POST /auth/verify', { email, code: await server.codeFor(email) });
  return callerOf(server, token);
}

async function enter(caller: Caller, route: string, body: object): Promise<Teammate> {
  const { orgId, user, memberships } = await caller.call(route, body);
  const seat = memberships.find((each: { orgId: string }) => each.orgId === orgId);
  return { ...caller, orgId, memberId: seat.id, userId: user.id };
}

/** Signs in and creates an organisation. */
export async function founder(
  server: Reachable,
  email = 'ada@example.com',
  name = 'Marquee Hire',
): Promise<Teammate> {
  return enter(await signIn(server, email), 'POST /orgs', { name });
}

export async function recruit(
  server: Reachable,
  admin: Caller,
  email: string,
  role: Role = 'member',
): Promise<Teammate> {
  const { id } = await admin.call('POST /members/invite', { email, role });
  return enter(await signIn(server, email), 'POST /invites/accept', { inviteId: id });
}

let clock = ZERO_STAMP;

/** A change that is later than every one made before it. */
export function change(type: RecordType, fields: Fields, id: string = randomUUID()): Change {
  clock = tick(clock, Date.now(), 'caller');
  return { changeId: randomUUID(), type, id, stamp: clock, fields };
}

export function newItem(fields: Fields = {}): Change {
  return change('item', { title: 'Chair', quantity: 1, ...fields });
}
