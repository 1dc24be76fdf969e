import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import { access, readFile } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import { createServer as createSecureServer } from 'node:https';
import { isIPv6, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { createAssistant } from './ai';
import { createApp } from './app';
import { forgetSignIns } from './auth/tokens';
import { explained } from './explain';
import { networkOf } from './http/address';
import { webApp } from './http/web';
import { consoleLog, failure } from './log';
import { consoleMailer, smtpMailer } from './mail';
import { folderStore, removeAbandonedUploads } from './media/store';
import { thumbnail } from './media/thumbnail';
import type { Services } from './services';
import { readSettings, type Environment, type Settings } from './settings';
import { layoutOf, openDatabase, system } from './system';

const TIDY_EVERY_MS = 60 * 60_000;
const SHUTDOWN_GRACE_MS = 10_000;
const timeouts = {
  // As long as the app gives an upload.
  requestTimeout: 10 * 60_000,
  // Longer than proxies keep an idle connection, so that they never reuse a closing one.
  keepAliveTimeout: 125_000,
};

interface RunningServer {
  url: string;
  /** Lets the requests under way finish, then closes the database. */
  stop(): Promise<void>;
}

export async function startServer(env: Environment): Promise<RunningServer> {
  const settings = readSettings(env);
  const { HOST, PORT, TLS_CERT, WEB_DIR } = settings;
  const server = await explained('Cannot use TLS_CERT and TLS_KEY', () => httpServer(settings));
  if (WEB_DIR) await explained('Cannot use WEB_DIR', () => access(join(WEB_DIR, 'index.html')));
  const services = await openServices(settings);
  const app = createApp(services, {
    addressOf: (http) => networkOf(http, settings.TRUSTED_PROXIES),
    pages: WEB_DIR ? webApp(WEB_DIR) : undefined,
  });

  server.on('request', getRequestListener(app.hono.fetch));
  await explained('Cannot use HOST and PORT', () => once(server.listen(PORT, HOST), 'listening'));
  const { port } = server.address() as AddressInfo;

  const tidying = setInterval(() => {
    Promise.all([
      forgetSignIns(services.db, services.now()),
      removeAbandonedUploads(layoutOf(settings.DATA_DIR).media, services.now()),
    ]).catch((error) => services.log(failure('tidy', error)));
  }, TIDY_EVERY_MS);

  return {
    url: `${TLS_CERT ? 'https' : 'http'}://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${port}`,
    async stop() {
      const closed = once(server.close(), 'close');
      app.release();
      // A kept-alive connection falls idle only once its reply has gone out.
      const closing = setInterval(() => server.closeIdleConnections(), 20);
      server.prependListener('request', (_, response) => response.setHeader('Connection', 'close'));
      const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await closed;
      [tidying, closing, deadline].forEach(clearTimeout);
      await services.assistant.close();
      await services.db.destroy();
    },
  };
}

async function httpServer({ TLS_CERT, TLS_KEY }: Settings): Promise<Server> {
  if (!TLS_CERT || !TLS_KEY) return createServer(timeouts);
  const [cert, key] = await Promise.all([readFile(TLS_CERT), readFile(TLS_KEY)]);
  return createSecureServer({ ...timeouts, cert, key });
}

async function openServices(settings: Settings): Promise<Services> {
  const { SMTP_URL: url, MAIL_FROM: from, PUBLIC_URL: appUrl } = settings;
  return {
    ...system,
    thumbnail,
    policy: settings,
    assistant: createAssistant(settings),
    log: consoleLog(settings.LOG_REQUESTS),
    mailer: url ? smtpMailer({ url, from, appUrl }) : consoleMailer,
    media: folderStore(layoutOf(settings.DATA_DIR).media),
    db: await openDatabase(settings),
  };
}
