import { callerOf, founder, recruit, signIn } from '@/testing/apiCaller';
import { databaseKinds } from '@/testing/scratchData';
import { forgetSignIns } from '../auth/tokens';
import { DAY, MINUTE, routesOn, times } from './harness';

const ADA = 'ada@example.com';

describe.each(databaseKinds)('sign-in on %s', (kind) => {
  let server;
  beforeEach(async () => (server = await routesOn(kind)));

  const ask = (email = ADA) => callerOf(server).send('POST /auth/code', { email });
  const verify = (code, email = ADA) => callerOf(server).send('POST /auth/verify', { email, code });
  const newCode = () => ask().then(() => server.codes.get(ADA));
  const other = (code) => (code === '000000' ? '000001' : '000000');

  it('answers the same for a known and an unknown address, without the code', async () => {
    await founder(server, ADA);
    const reply = { status: 200, body: { ok: true } };
    expect([await ask(ADA), await ask('new@example.com')]).toEqual([reply, reply]);
    expect(server.codes.get('new@example.com')).toMatch(/^\d{6}$/);
  });

  it('ignores case and spaces in the address, and spaces in the code', async () => {
    const { userId, orgId } = await founder(server, ADA);
    await ask('  Ada@Example.COM ');
    const typed = server.codes.get(ADA).replace(/^(...)/, ' $1 ');
    const { body } = await verify(typed, 'ADA@example.com\n');
    expect(body).toMatchObject({ user: { id: userId, email: ADA }, orgId });
  });

  it('mails nothing to what is not one address', async () => {
    for (const email of ['', 'ada', 'a@b.co, c@d.co', 'a@b.co\r\nBcc: c@d.co', 7, null]) {
      expect(await ask(email)).toMatchObject({ status: 400, code: 'invalid' });
    }
    expect(server.codes.size).toBe(0);
  });

  it('takes a code once, even from ten requests at the same moment', async () => {
    const code = await newCode();
    const replies = await Promise.all(times(10, () => verify(code)));
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
    expect((await verify(code)).code).toBe('wrong_code');
  });

  it('takes a code for ten minutes', async () => {
    const early = await newCode();
    server.wait(9 * MINUTE);
    expect((await verify(early)).status).toBe(200);
    const late = await newCode();
    server.wait(10 * MINUTE);
    expect((await verify(late)).code).toBe('wrong_code');
  });

  it('takes only the newest code, and only for its own address', async () => {
    const [first, second] = [await newCode(), await newCode()];
    await ask('bo@example.com');
    expect((await verify(first)).code).toBe('wrong_code');
    expect((await verify(second, 'bo@example.com')).code).toBe('wrong_code');
    expect((await verify(second)).status).toBe(200);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong guesses answers the right code with %i', async (guesses, status) => {
    const code = await newCode();
    await Promise.all(times(guesses, () => verify(other(code))));
    expect((await verify(code)).status).toBe(status);
  });

  it('sends one address five unused codes in a quarter of an hour, across a restart', async () => {
    const replies = await Promise.all(times(8, () => ask()));
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(5);
    server.restart();
    const body = JSON.stringify({ email: ADA });
    const refused = await server.request('/auth/code', { method: 'POST', body });
    expect([refused.status, refused.headers.get('Retry-After')]).toEqual([429, '900']);
    server.wait(15 * MINUTE);
    expect((await ask()).status).toBe(200);
  });

  it('sends one address twenty unused codes in a day', async () => {
    const statuses = [];
    for (let hour = 0; hour < 25; hour++, server.wait(60 * MINUTE)) {
      statuses.push((await ask()).status);
    }
    expect(statuses).toEqual([...times(20, () => 200), 429, 429, 429, 429, 200]);
  });

  it('lets one address sign in on a dozen phones in a row', async () => {
    const phones = [];
    while (phones.length < 12) phones.push(await signIn(server, ADA));
    for (const phone of phones) expect((await phone.call('GET /auth/me')).user.email).toBe(ADA);
  });

  it('has room for 300 people behind one network address, and no more', async () => {
    const crew = await Promise.all(times(300, (n) => ask(`crew${n}@example.com`)));
    expect(crew.filter(({ status }) => status !== 200)).toEqual([]);
    expect((await ask()).code).toBe('rate_limited');
    const last = 'crew299@example.com';
    expect((await verify(server.codes.get(last), last)).status).toBe(200);
  });

  it('stores neither tokens nor codes, and does not take a stored hash as a token', async () => {
    const { token } = await signIn(server, ADA);
    const code = await newCode();
    const [[tokenRow], [codeRow]] = await Promise.all(['tokens', 'sign_in_codes'].map(server.rows));
    expect(JSON.stringify(tokenRow)).not.toContain(token);
    expect(codeRow.hash).not.toContain(code);
    expect((await callerOf(server, tokenRow.hash).send('GET /auth/me')).status).toBe(401);
  });

  it('revokes the token that signs out, and no other', async () => {
    const [phone, desk] = [await signIn(server, ADA), await signIn(server, ADA)];
    await phone.call('POST /auth/sign-out');
    expect(await phone.send('GET /auth/me')).toMatchObject({ status: 401, code: 'signed_out' });
    expect((await desk.send('GET /auth/me')).status).toBe(200);
  });

  it('ends and forgets a sign-in that lay unused for a year', async () => {
    const [used, idle] = [await signIn(server, ADA), await signIn(server, ADA)];
    server.wait(200 * DAY);
    await used.call('GET /auth/me');
    server.wait(200 * DAY);
    expect((await idle.send('GET /auth/me')).status).toBe(401);
    await forgetSignIns(server.services.db, server.services.now());
    expect(await server.rows('tokens')).toHaveLength(1);
    expect((await used.send('GET /auth/me')).status).toBe(200);
  });

  it('has a member of two organisations choose one for each token', async () => {
    const own = await founder(server, ADA);
    const joined = await recruit(server, await founder(server, 'bo@example.com', 'Stages'), ADA);
    const phone = await signIn(server, ADA);
    expect((await phone.send('GET /sync/pull')).code).toBe('no_organisation');
    await phone.call('POST /auth/org', { orgId: joined.orgId });
    expect(await phone.records('organisation')).toMatchObject([{ name: 'Stages' }]);
    expect(await own.records('organisation')).toMatchObject([{ name: 'Marquee Hire' }]);
    const meantForOwn = { headers: { 'X-Organisation': own.orgId } };
    expect((await phone.request('/sync/pull', meantForOwn)).status).toBe(401);
  });
});
