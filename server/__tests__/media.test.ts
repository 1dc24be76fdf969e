import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import sharp from 'sharp';
import { founder, recruit } from '@/testing/apiCaller';
import { databaseKinds } from '@/testing/scratchData';
import { removeAbandonedUploads } from '../media/store';
import { bytesOf, DAY, PDF, routesOn, times, upload } from './harness';

const picture = (format) =>
  sharp({ create: { width: 1600, height: 800, channels: 3, background: 'teal' } })
    .toFormat(format)
    .toBuffer();

describe.each(databaseKinds)('media on %s', (kind) => {
  let server, ada;
  beforeEach(async () => {
    ada = await founder((server = await routesOn(kind)));
    mkdirSync(join(server.mediaFolder, 'partial'), { recursive: true });
  });

  const send = (bytes, options) => ada.send('POST /media', upload(bytes, options));
  const store = async (bytes, options) => (await send(bytes, options)).body.url;
  const sizesOnDisk = () =>
    readdirSync(server.mediaFolder, { recursive: true })
      .map((name) => statSync(join(server.mediaFolder, name)))
      .flatMap((entry) => (entry.isFile() ? entry.size : []));

  it("gives a colleague the same bytes, typed by their content and not by the sender's word", async () => {
    const bo = await recruit(server, ada, 'bo@example.com');
    for (const [bytes, type] of [
      [await picture('jpeg'), 'image/jpeg'],
      [await picture('png'), 'image/png'],
      [await picture('webp'), 'image/webp'],
      [PDF, 'application/pdf'],
      [Buffer.from('Zuerst die Füße'), 'text/plain; charset=utf-8'],
    ]) {
      const response = await bo.request(await store(bytes, { type: 'text/plain' }));
      expect(response.headers.get('Content-Type')).toBe(type);
      expect((await bytesOf(response)).equals(bytes)).toBe(true);
    }
  });

  it.each([randomUUID(), undefined].map((id) => [id ? 'with' : 'without', id]))(
    'keeps one file when an upload %s an id is repeated',
    async (_, id) => {
      const urls = await Promise.all(times(4, () => store(PDF, { id })));
      expect(new Set(urls).size).toBe(1);
      expect(sizesOnDisk()).toEqual([PDF.length]);
    },
  );

  it('never replaces a file', async () => {
    const id = randomUUID();
    await store(PDF, { id });
    expect(await bytesOf(ada.request(await store('%PDF-1.7 Another', { id })))).toEqual(PDF);
  });

  it("keeps two organisations' files of one id apart", async () => {
    const [id, rival] = [randomUUID(), await founder(server, 'rival@example.com')];
    const url = await store(PDF, { id });
    expect((await rival.request(url)).status).toBe(404);
    expect((await rival.request(`${url}?size=thumb`)).status).toBe(404);
    await rival.call('POST /media', upload('%PDF-1.7 Theirs', { id }));
    expect(String(await bytesOf(rival.request(url)))).toBe('%PDF-1.7 Theirs');
    expect(await bytesOf(ada.request(url))).toEqual(PDF);
  });

  it('refuses pages, programs, empty files and ids that are paths, and keeps none', async () => {
    const replies = [
      await send('<script>alert(1)</script>', { type: 'text/html' }),
      await send('<script>alert(1)</script>', { type: 'image/jpeg' }),
      await send('<svg onload="alert(1)"/>', { type: 'image/svg+xml' }),
      await send('MZ\0\0', { type: 'text/plain' }),
      await send(''),
      await send(PDF, { id: '../../catalogue.db' }),
      await ada.send('POST /media', new FormData()),
      await ada.send('POST /media', { file: 'not multipart' }),
    ];
    expect(replies.map(({ status }) => status)).toEqual([415, 415, 415, 415, 400, 400, 400, 400]);
    expect(sizesOnDisk()).toEqual([]);
  });

  it('never serves a file as a page', async () => {
    const url = await store('<!doctype html><script>alert(1)</script>', { type: 'text/plain' });
    expect(Object.fromEntries((await ada.request(url, { method: 'HEAD' })).headers)).toMatchObject({
      'content-type': 'text/plain; charset=utf-8',
      'content-disposition': 'attachment',
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });

  it('shrinks a photo for a list row, and gives what it cannot shrink as it is', async () => {
    const thumbOf = async (bytes) => bytesOf(ada.request(`${await store(bytes)}?size=thumb`));
    const thumb = await sharp(await thumbOf(await picture('jpeg'))).metadata();
    expect(thumb).toMatchObject({ width: 320, height: 160 });
    const torn = (await picture('jpeg')).subarray(0, 40);
    expect(await thumbOf(torn)).toEqual(torn);
  });

  it('writes an upload to disk as it arrives, and drops one that is cut short', async () => {
    const body = new PassThrough();
    const headers = { 'Content-Type': 'multipart/form-data; boundary=edge' };
    const reply = ada.request('/media', { method: 'POST', headers, body, duplex: 'half' });
    body.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
    body.write(Buffer.concat([PDF], 200_000));
    while (!sizesOnDisk().some((size) => size > 100_000)) await setTimeout(10);
    body.end();
    expect((await reply).status).toBe(400);
    expect(sizesOnDisk()).toEqual([]);
  });

  it('clears away what a killed server left of an upload, and spares one under way', async () => {
    const [old, fresh] = ['old', 'fresh'].map((name) => join(server.mediaFolder, 'partial', name));
    writeFileSync(old, '1');
    writeFileSync(fresh, '22');
    utimesSync(old, 0, (Date.now() - 2 * DAY) / 1000);
    await removeAbandonedUploads(server.mediaFolder, Date.now());
    expect(sizesOnDisk()).toEqual([2]);
  });
});
