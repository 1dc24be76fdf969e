import { limits } from '@/core/limits';
import { founder, newItem } from '@/testing/apiCaller';
import { scratchData } from '@/testing/scratchData';
import { spawnServer } from '@/testing/serverProcess';
import { bytesOf, PDF, times, upload } from './harness';

// Over a real socket, where a refusal must reach a sender who is still sending.
describe('the stated limits', () => {
  let data, server, ada;
  beforeAll(async () => {
    data = await scratchData('SQLite');
    ada = await founder((server = await spawnServer(data.settings)));
  });
  afterAll(() => server.stop('SIGKILL').then(data.remove));

  const refusal = (message) => ({ status: 413, body: { error: { code: 'too_large', message } } });

  it('take a push of 5,000 changes and refuse one more', async () => {
    const changes = times(limits.changesPerPush + 1, () => newItem());
    expect(await ada.send('POST /sync/push', { changes })).toMatchObject(
      refusal('A push can hold at most 5000 changes.'),
    );
    expect((await ada.push(...changes.slice(1))).filter(({ ok }) => ok)).toHaveLength(5000);
  });

  it('refuse a push over 16 MB, and any other body over 16 KB', async () => {
    const changes = [newItem({ notes: 'n'.repeat(limits.pushBytes) })];
    expect(await ada.send('POST /sync/push', { changes })).toMatchObject(
      refusal('This request can be at most 16 MB.'),
    );
    expect(await ada.send('POST /auth/code', { email: 'e'.repeat(20_000) })).toMatchObject(
      refusal('This request can be at most 16 KB.'),
    );
  });

  it('refuse a body that states no length and never ends', async () => {
    const stop = new AbortController();
    const body = new ReadableStream({ start: (stream) => stream.enqueue(new Uint8Array(20_000)) });
    const init = { method: 'POST', body, duplex: 'half', signal: stop.signal };
    expect((await server.request('/auth/code', init)).status).toBe(413);
    stop.abort();
  });

  it('name the field that is too long', async () => {
    const results = await ada.push(
      newItem({ title: 't'.repeat(limits.nameLength) }),
      newItem({ title: 't'.repeat(limits.nameLength + 1) }),
    );
    const detail = expect.stringMatching(/^title: .*120/);
    expect(results).toMatchObject([{ ok: true }, { reason: 'invalid', detail }]);
  });

  it('take a file of 50 MB and refuse one byte more', async () => {
    const send = (size) => ada.send('POST /media', upload(Buffer.concat([PDF], size)));
    expect(await send(limits.fileBytes + 1)).toMatchObject(refusal('A file can be at most 50 MB.'));
    const { body } = await send(limits.fileBytes);
    expect((await bytesOf(ada.request(body.url))).length).toBe(limits.fileBytes);
  });

  it('let the sender of a large file of the wrong type hear why', async () => {
    const { code } = await ada.send('POST /media', upload(Buffer.alloc(20_000_000)));
    expect(code).toBe('unsupported_file');
  });

  it.each(['{"changes": [', 'null', '[]', '{"changes": [null]}', '['.repeat(100_000)])(
    'answer a malformed push (%#) with 400',
    async (body) => {
      const response = await ada.request('/sync/push', { method: 'POST', body });
      expect([response.status, (await response.json()).error.code]).toEqual([400, 'invalid']);
    },
  );

  it.each(['-1', '1.5', 'monday', '1e30'])('answer the cursor %s with 400', async (since) => {
    const { status, body } = await ada.send(`GET /sync/pull?since=${since}`);
    expect([status, body.error.message]).toEqual([400, expect.stringMatching(/^since: /)]);
  });
});
