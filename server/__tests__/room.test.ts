import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { founder, newItem, recruit, signIn } from '@/testing/apiCaller';
import { databaseKinds } from '@/testing/scratchData';
import { readSettings } from '../settings';
import { DAY, emptyData, MINUTE, PDF, routesOn, runningServer, times, upload } from './harness';

const KB = 1024;
const ONE_MB = { FILES_GB: String(1 / 1024) };
const send = (caller, size) =>
  caller.send('POST /media', upload(Buffer.concat([PDF], size), { id: randomUUID() }));

describe.each(databaseKinds)('room on %s', (kind) => {
  it("refuses files past an organisation's quota, even at once, and no other's", async () => {
    const server = await routesOn(kind, ONE_MB);
    const ada = await founder(server);
    const replies = await Promise.all(times(5, () => send(ada, 300 * KB)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 413, 413]);
    expect(readdirSync(join(server.mediaFolder, 'partial'))).toEqual([]);
    expect(server.logged).toContainEqual({ event: 'full', what: 'files', orgId: ada.orgId });

    server.restart();
    expect((await send(ada, 300 * KB)).code).toBe('no_room');
    expect((await send(ada, 100 * KB)).status).toBe(200);
    expect((await send(await founder(server, 'bo@example.com'), 300 * KB)).status).toBe(200);
  });

  it('takes a file again that it already holds, however full it is', async () => {
    const ada = await founder(await routesOn(kind, ONE_MB));
    const form = new FormData();
    form.append('id', randomUUID());
    form.append('file', new Blob([Buffer.concat([PDF], 1000 * KB)]));
    expect(await ada.call('POST /media', form)).toEqual(await ada.call('POST /media', form));
  });

  it('keeps the last of the disk for the records', async () => {
    const server = await routesOn(kind);
    const ada = await founder(server);
    jest.spyOn(server.services.media, 'freeBytes').mockResolvedValue(255 * KB * KB);
    expect((await send(ada, KB)).code).toBe('no_room');
    expect((await ada.send('POST /orgs', { name: 'Stages' })).code).toBe('no_room');
    expect(await ada.push(newItem())).toMatchObject([{ ok: true }]);
  });

  it('refuses a push past 2 GB of records', async () => {
    const server = await routesOn(kind);
    const ada = await founder(server);
    await ada.push(newItem());
    await server.services.db
      .updateTable('records')
      .set({ size: 2 ** 30 })
      .execute();
    server.wait(11 * MINUTE);
    expect((await ada.send('POST /sync/push', { changes: [newItem()] })).body.error).toEqual({
      code: 'no_room',
      message: 'An organisation can hold at most 2 GB of records.',
    });
  });

  it('lets nobody create organisations without end', async () => {
    const server = await routesOn(kind);
    const ada = await signIn(server, 'ada@example.com');
    for (let made = 0; made < 20; made++) {
      await ada.call('POST /orgs', { name: 'Stages' });
      server.wait(DAY);
    }
    expect((await ada.send('POST /orgs', { name: 'Stages' })).code).toBe('forbidden');
  });
});

it('a sender who is still sending hears that there is no room', async () => {
  const ada = await founder(await runningServer({ ...(await emptyData()), ...ONE_MB }));
  expect((await send(ada, 20_000 * KB)).code).toBe('no_room');
});

describe('FOUNDERS', () => {
  it('names who may create an organisation, and they may invite anyone', async () => {
    const server = await routesOn('SQLite', { FOUNDERS: 'Ada@example.com, @hire.test crew.test,' });
    const create = async (email) =>
      (await (await signIn(server, email)).send('POST /orgs', { name: 'Stages' })).status;
    for (const email of ['bo@hire.test', 'cy@crew.test']) expect(await create(email)).toBe(200);
    for (const email of ['nada@example.com', 'bo@nothire.test', 'hire.test@example.com']) {
      expect(await create(email)).toBe(403);
    }
    const guest = await recruit(server, await founder(server), 'guest@example.org');
    expect(await guest.push(newItem())).toMatchObject([{ ok: true }]);
  });

  it('stops the server when mistyped', () => {
    expect(() => readSettings({ FOUNDERS: 'https://hire.test' })).toThrow(/^FOUNDERS: /);
  });
});
