import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { callerOf, founder, newItem, recruit } from '@/testing/apiCaller';
import { databaseKinds } from '@/testing/scratchData';
import { bytesOf, emptyData, PDF, runningServer, times, upload } from './harness';

const idsOf = (records) => records.map(({ id }) => id);

/** Resolves once the server has taken the request up, with the body still to be sent. */
async function begin(url, method, token) {
  const headers = { Authorization: `Bearer ${token}`, Expect: '100-continue' };
  const sending = request(url, { method, headers });
  const reply = once(sending, 'response').then(([response]) => json(response));
  await once(sending, 'continue');
  return (body) => sending.end(JSON.stringify(body)) && reply;
}

describe.each(databaseKinds)('a server process on %s', (kind) => {
  let data, server, ada;
  beforeEach(async () => {
    data = await emptyData(kind);
    ada = await founder((server = await runningServer(data)));
  });

  it('finishes the push under way and answers long polls when asked to stop', async () => {
    const { cursor } = await ada.call('GET /sync/pull');
    const poll = (await begin(`${server.url}/sync/wait?since=${cursor}`, 'GET', ada.token))();
    const finishPush = await begin(`${server.url}/sync/push`, 'POST', ada.token);
    const exitCode = server.stop('SIGTERM');

    expect((await poll).latest).toBe(cursor);
    expect((await finishPush({ changes: [newItem()] })).results[0].ok).toBe(true);
    expect(await exitCode).toBe(0);
    expect(server.output()).not.toContain('failure');
    expect(await callerOf(await runningServer(data), ada.token).records('item')).toHaveLength(1);
  });

  it('loses no acknowledged change or file to SIGKILL under load, and keeps no half push', async () => {
    const [acknowledged, files] = [[], new Map()];
    for (const killAt of [300, 600, 900]) {
      const phone = callerOf(server, ada.token);
      const work = async () => {
        for (;;) {
          const changes = times(10, () => newItem());
          await phone.push(...changes);
          if (acknowledged.push(...idsOf(changes)) >= killAt) void server.stop('SIGKILL');
          const file = `${PDF} ${changes[0].id}`;
          files.set((await phone.call('POST /media', upload(file))).url, file);
        }
      };
      await Promise.allSettled(times(8, work));
      expect(await server.exitCode).toBeNull();
      server = await runningServer(data);
    }

    const phone = callerOf(server, ada.token);
    const kept = new Set(idsOf(await phone.records('item')));
    expect(acknowledged.filter((id) => !kept.has(id))).toEqual([]);
    expect(kept.size % 10).toBe(0);
    for (const [url, file] of files) expect(String(await bytesOf(phone.request(url)))).toBe(file);
  });

  describe('beside a second one', () => {
    let second, sides;
    beforeEach(async () => {
      second = await runningServer(data);
      sides = [ada, callerOf(second, ada.token)];
    });

    it('lets no cursor skip a change while both take writes', async () => {
      const written = [];
      let writing = true;
      const write = async (n) => {
        for (let round = 0; round < 25; round++) {
          // Pushes of very different sizes, so that they would finish out of order if they could.
          const changes = times(round % 5 === n % 5 ? 100 : 1, () => newItem());
          await sides[n % 2].push(...changes);
          written.push(...idsOf(changes));
        }
      };
      const follow = async (side) => {
        const seen = [];
        for (let page = { cursor: 0 }, last = false; !last || page.more;) {
          last = !writing;
          page = await side.call(`GET /sync/pull?since=${page.cursor}`);
          seen.push(...idsOf(page.records.filter(({ type }) => type === 'item')));
        }
        return seen;
      };
      const followers = sides.map(follow);
      await Promise.all(times(8, write)).finally(() => (writing = false));
      for (const seen of await Promise.all(followers)) expect(seen.sort()).toEqual(written.sort());
    });

    it('shares long polls, files and sign-outs', async () => {
      const { cursor } = await ada.call('GET /sync/pull');
      const poll = (await begin(`${second.url}/sync/wait?since=${cursor}`, 'GET', ada.token))();
      const { url } = await ada.call('POST /media', upload(PDF));
      expect(await bytesOf(sides[1].request(url))).toEqual(PDF);
      await ada.push(newItem());
      expect((await poll).latest).toBe(cursor + 1);
      await ada.call('POST /auth/sign-out');
      expect((await sides[1].send('GET /sync/pull')).status).toBe(401);
    });

    it('keeps codes unique and one admin when each gets one of two rival requests', async () => {
      const claims = times(40, (n) => sides[n % 2].push(newItem({ qrCode: `S-${n >> 1}` })));
      expect((await Promise.all(claims)).flat().filter(({ ok }) => ok)).toHaveLength(20);

      const admins = [ada, await recruit(second, ada, 'bo@example.com', 'admin')];
      const setRole = (by, whom, role) => by.send(`PATCH /members/${whom.memberId}`, { role });
      for (let round = 0; round < 10; round++) {
        const replies = await Promise.all(admins.map((admin) => setRole(admin, admin, 'member')));
        expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
        const stayed = replies.findIndex(({ status }) => status === 409);
        await setRole(admins[stayed], admins[1 - stayed], 'admin');
      }
    });
  });
});
