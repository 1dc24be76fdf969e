import { randomUUID } from 'node:crypto';
import { callerOf, change, founder, newItem, recruit, signIn } from '@/testing/apiCaller';
import { databaseKinds } from '@/testing/scratchData';
import { routes } from '../routes';
import { bytesOf, PDF, routesOn, upload } from './harness';

const visitors = {
  'a stranger': (server) => callerOf(server),
  'a made-up token': (server) => callerOf(server, 'f'.repeat(64)),
  'a user without an organisation': (server) => signIn(server, 'bo@example.com'),
  'a removed admin': async (server, owner) => {
    const bo = await recruit(server, owner, 'bo@example.com', 'admin');
    await owner.call(`DELETE /members/${bo.memberId}`);
    return bo;
  },
  "another organisation's admin": (server) => founder(server, 'bo@example.com', 'Rival'),
};

/** The status for each visitor above. The routes that change what a token is come last. */
const statuses = {
  'GET /health': [200, 200, 200, 200, 200],
  'GET /openapi.json': [200, 200, 200, 200, 200],
  'POST /auth/code': [200, 200, 200, 200, 200],
  'POST /auth/verify': [400, 400, 400, 400, 400],
  'POST /auth/org': [401, 401, 403, 403, 403],
  'POST /invites/accept': [401, 401, 404, 404, 404],
  'GET /auth/me': [401, 401, 200, 200, 200],
  'POST /members/invite': [401, 401, 403, 403, 200],
  'PATCH /members/:id': [401, 401, 403, 403, 404],
  'DELETE /members/:id': [401, 401, 403, 403, 404],
  'POST /sync/push': [401, 401, 403, 403, 200],
  'GET /sync/pull': [401, 401, 403, 403, 200],
  'GET /sync/wait': [401, 401, 403, 403, 200],
  'GET /media/:id': [401, 401, 403, 403, 404],
  'POST /media': [401, 401, 403, 403, 200],
  'POST /ai/suggest': [401, 401, 403, 403, 415],
  'POST /ai/receipt': [401, 401, 403, 403, 415],
  'POST /orgs': [401, 401, 200, 200, 200],
  'POST /auth/sign-out': [401, 401, 200, 200, 200],
};

const routesByName = new Map(routes.map((route) => [`${route.method} ${route.path}`, route]));

it('the walk covers every route', () => {
  expect(Object.keys(statuses).sort()).toEqual([...routesByName.keys()].sort());
});

describe.each(databaseKinds)('isolation on %s', (kind) => {
  let server, owner, item, inviteId;
  const fileId = randomUUID();

  beforeEach(async () => {
    server = await routesOn(kind);
    owner = await founder(server, 'hidden@example.com', 'Hidden Hire');
    await owner.push((item = newItem({ title: 'Hidden chair', qrCode: 'S-100' })));
    await owner.call('POST /media', upload(PDF, { id: fileId }));
    const invitee = { email: 'hidden.too@example.com', role: 'member' };
    inviteId = (await owner.call('POST /members/invite', invitee)).id;
  });

  /** Sends a valid request that names the owner's organisation in every way it can. */
  function visit(visitor, name) {
    const { body, form } = routesByName.get(name);
    const { orgId } = owner;
    const json = {
      orgId,
      inviteId,
      id: orgId,
      name: 'Mine',
      email: 'cy@example.com',
      code: 'none',
      role: 'admin',
      changes: [
        change('item', { deleted: true, orgId }, item.id),
        change('item', { title: 'Mine', quantity: 0, orgId }, item.id),
        change('organisation', { name: 'Mine' }, orgId),
      ],
    };
    const route = `${name.replace(':id', name.includes('media') ? fileId : inviteId)}?orgId=${orgId}`;
    return visitor.send(route, form ? upload('%PDF-1.7 Mine', { id: fileId }) : body && json);
  }

  it.each(Object.keys(visitors).map((who, column) => [who, column]))(
    'no route lets %s read or change an organisation',
    async (who, column) => {
      const visitor = await visitors[who](server, owner);
      const before = await owner.records();
      for (const [name, row] of Object.entries(statuses)) {
        const { status, body } = await visit(visitor, name);
        expect([name, status]).toEqual([name, row[column]]);
        expect(JSON.stringify(body)).not.toMatch(/hidden/i);
      }
      expect(await owner.records()).toEqual(before);
      expect(await bytesOf(owner.request(`/media/${fileId}`))).toEqual(PDF);
    },
  );

  it('no team route is open to a member', async () => {
    const member = await recruit(server, owner, 'bo@example.com');
    for (const name of Object.keys(statuses).filter((each) => each.includes('/members'))) {
      expect(await visit(member, name)).toMatchObject({ status: 403, code: 'forbidden' });
    }
  });

  it("another organisation's ids and codes are free to use", async () => {
    const rival = await founder(server, 'bo@example.com');
    expect(await rival.push(item)).toMatchObject([{ ok: true }]);
    expect(await rival.records('item')).toMatchObject([{ createdBy: rival.userId }]);
  });
});
