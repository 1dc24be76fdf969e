import { change, founder, newItem, recruit, signIn } from '@/testing/apiCaller';
import { databaseKinds } from '@/testing/scratchData';
import { routesOn } from './harness';

const BO = 'bo@example.com';

describe.each(databaseKinds)('a team on %s', (kind) => {
  let server, ada;
  beforeEach(async () => (ada = await founder((server = await routesOn(kind)))));

  const setRole = (by, { memberId }, role) => by.send(`PATCH /members/${memberId}`, { role });
  const demote = (by, whom) => setRole(by, whom, 'member');
  const remove = (by, { memberId }) => by.send(`DELETE /members/${memberId}`);
  const invite = (by, email, role = 'member') => by.send('POST /members/invite', { email, role });

  it('starts with its founder as admin and the settings given', async () => {
    const bo = await signIn(server, BO);
    await bo.call('POST /orgs', { name: ' Stages ', currency: 'eur', timeZone: 'Europe/Paris' });
    expect(await bo.records()).toMatchObject([
      { type: 'organisation', name: 'Stages', currency: 'EUR', timeZone: 'Europe/Paris' },
      { type: 'membership', email: BO, role: 'admin', status: 'active' },
    ]);
  });

  it('lets an invitee in only once they accept, with the role of the invite', async () => {
    await invite(ada, ' Bo@Example.com ', 'admin');
    const offer = { orgName: 'Marquee Hire', role: 'admin' };
    expect(server.invitations).toMatchObject([{ ...offer, email: BO }]);
    const bo = await signIn(server, BO);
    expect(await bo.call('GET /auth/me')).toMatchObject({ memberships: [], invites: [offer] });
    expect((await bo.send('GET /sync/pull')).status).toBe(403);
    expect((await bo.send('POST /auth/org', { orgId: ada.orgId })).status).toBe(403);

    expect(await bo.call('POST /invites/accept')).toMatchObject({ memberships: [offer] });
    expect(await bo.records()).toEqual(await ada.records());
  });

  it('takes a repeated acceptance, and no role from the invitee', async () => {
    const bo = await recruit(server, ada, BO);
    const again = await bo.call('POST /invites/accept', { inviteId: bo.memberId, role: 'admin' });
    expect(again.memberships).toMatchObject([{ role: 'member' }]);
  });

  it('keeps one invite for each address, and none for a member', async () => {
    await invite(ada, BO, 'admin');
    await invite(ada, BO, 'member');
    expect((await invite(ada, 'ada@example.com')).code).toBe('already_member');
    expect(await ada.records('membership')).toMatchObject([
      { role: 'admin', status: 'active' },
      { role: 'member', status: 'invited' },
    ]);
  });

  it('refuses an invite that was withdrawn', async () => {
    const { id } = (await invite(ada, BO)).body;
    await remove(ada, { memberId: id });
    const bo = await signIn(server, BO);
    expect((await bo.send('POST /invites/accept', { inviteId: id })).status).toBe(404);
  });

  it('neither demotes nor removes the last admin, whoever else is invited', async () => {
    await invite(ada, BO, 'admin');
    expect(await demote(ada, ada)).toMatchObject({ status: 409, code: 'last_admin' });
    expect(await remove(ada, ada)).toMatchObject({ status: 409, code: 'last_admin' });
  });

  it.each([
    ['demote each other', (a, b) => [demote(a, b), demote(b, a)]],
    ['remove each other', (a, b) => [remove(a, b), remove(b, a)]],
    ['both step down', (a, b) => [demote(a, a), remove(b, b)]],
  ])('keeps one admin when two %s at once', async (_, race) => {
    const replies = await Promise.all(race(ada, await recruit(server, ada, BO, 'admin')));
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
    const team = await server.rows('memberships');
    expect(team.filter((row) => row.role === 'admin' && row.status === 'active')).toHaveLength(1);
  });

  it('applies a change of role on the next call', async () => {
    const bo = await recruit(server, ada, BO);
    await setRole(ada, bo, 'admin');
    expect((await demote(bo, ada)).status).toBe(200);
    expect((await invite(ada, 'cy@example.com')).code).toBe('forbidden');
  });

  it('refuses a removed member on the next call, and takes their work after a new invite', async () => {
    const bo = await recruit(server, ada, BO);
    const changes = [newItem()];
    await remove(ada, bo);
    await setRole(ada, bo, 'admin');
    expect((await bo.send('POST /sync/push', { changes })).code).toBe('removed');
    await invite(ada, BO);
    expect((await bo.send('POST /sync/push', { changes })).code).toBe('removed');
    await bo.call('POST /invites/accept');
    await bo.push(...changes);
    expect(await ada.records('item')).toMatchObject([{ createdBy: bo.userId }]);
  });

  it("keeps settings and the deletion of storage to admins in a push, and takes a member's other changes", async () => {
    const bo = await recruit(server, ada, BO);
    const unit = change('location', { name: 'Unit 1', kind: 'unit' });
    const box = change('container', { name: 'Box 1' });
    const adminWork = () => [
      change('organisation', { expiryWarnDays: 30 }, ada.orgId),
      change('location', { deleted: true }, unit.id),
      change('container', { deleted: true }, box.id),
    ];
    const [taken, refused] = [{ ok: true }, { ok: false, reason: 'forbidden' }];
    const changed = async () =>
      (await ada.records()).filter((record) => record.deleted || record.expiryWarnDays);

    expect(await bo.push(unit, box)).toMatchObject([taken, taken]);
    expect(await bo.push(...adminWork(), newItem())).toMatchObject([
      refused,
      refused,
      refused,
      taken,
    ]);
    expect(await changed()).toEqual([]);
    expect(await ada.push(...adminWork())).toMatchObject([taken, taken, taken]);
    expect(await changed()).toHaveLength(3);
  });

  it('lets nobody write memberships or delete the organisation in a push', async () => {
    const bo = await recruit(server, ada, BO);
    const before = await ada.records();
    for (const caller of [ada, bo]) {
      const results = await caller.push(
        change('membership', { role: 'admin' }, bo.memberId),
        change('membership', { deleted: true }, ada.memberId),
        change('organisation', { deleted: true }, ada.orgId),
        change('organisation', { name: 'A second one' }),
        change('tag', { name: 'In its place' }, ada.orgId),
      );
      expect(results.filter(({ ok }) => ok)).toEqual([]);
    }
    expect(await ada.records()).toEqual(before);
  });

  it('names the caller as the author, whatever a change says', async () => {
    const bo = await recruit(server, ada, BO);
    await bo.push({ ...newItem({ updatedBy: ada.userId }), by: ada.userId });
    await bo.push({ ...newItem(), stamp: '0000000000000-0001-desk', by: ada.userId });
    const byBo = { createdBy: bo.userId, updatedBy: bo.userId };
    expect(await ada.records('item')).toMatchObject([byBo, byBo]);
  });
});
