import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { Hono } from 'hono';
import { networkOf } from '../http/address';
import { emptyFolder, runningServer } from './harness';

it('serves HTTPS with the certificate in the settings, and no plain HTTP', async () => {
  const folder = await emptyFolder();
  const [TLS_CERT, TLS_KEY] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  const request =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  const args = [...request.split(' '), '-out', TLS_CERT, '-keyout', TLS_KEY];
  execFileSync('openssl', args, { stdio: 'ignore' });

  const { url } = await runningServer({ TLS_CERT, TLS_KEY });
  expect(url).toMatch(/^https:\/\/127\.0\.0\.1:/);
  const trusting = { ca: readFileSync(TLS_CERT), agent: false };
  const [response] = await once(get(`${url}/health`, trusting), 'response');
  expect(await text(response)).toBe('{"ok":true}');
  await expect(fetch(`${url.replace('https', 'http')}/health`)).rejects.toThrow();
});

it('serves the web app beside the API, and no file outside it', async () => {
  const DATA_DIR = await emptyFolder();
  const WEB_DIR = join(DATA_DIR, 'web');
  const script = `entry-${'a'.repeat(32)}.js`;
  mkdirSync(WEB_DIR);
  writeFileSync(join(WEB_DIR, 'index.html'), '<p>The app</p>');
  writeFileSync(join(WEB_DIR, script), 'start();'.repeat(1000));
  const server = await runningServer({ DATA_DIR, WEB_DIR });
  const read = async (path) => {
    const response = await server.request(path);
    const { status, headers } = response;
    return { status, ...Object.fromEntries(headers), text: await response.text() };
  };

  for (const path of ['/', '/sync', '/item/new?code=S-1.5']) {
    expect(await read(path)).toMatchObject({
      text: '<p>The app</p>',
      'cache-control': 'no-cache',
      'x-frame-options': 'SAMEORIGIN',
    });
  }
  expect(await read(`/${script}`)).toMatchObject({
    text: 'start();'.repeat(1000),
    'cache-control': expect.stringContaining('immutable'),
    'content-encoding': 'gzip',
  });
  expect((await read('/sync/pull')).status).toBe(401);
  for (const path of ['/gone.js', '/..%2fcatalogue.db', '/%2e%2e%5ccatalogue.db', '/%00.js']) {
    expect([path, (await read(path)).status]).toEqual([path, 404]);
  }
});

it.each([
  [0, '203.0.113.9', '192.0.2.1'],
  [1, '203.0.113.9, 198.51.100.7', '198.51.100.7'],
  [2, '203.0.113.9, 198.51.100.7', '203.0.113.9'],
  [1, '2001:db8:1:2::5', '2001:0db8:0001:0002'],
])('with %i trusted proxies counts a request for "%s" as from %s', async (proxies, hops, from) => {
  const app = new Hono().get('/', (http) => http.text(networkOf(http, proxies)));
  const connection = { incoming: { socket: { remoteAddress: '192.0.2.1' } } };
  const response = await app.request('/', { headers: { 'X-Forwarded-For': hops } }, connection);
  expect(await response.text()).toBe(from);
});
