import { Hono, type Context, type MiddlewareHandler } from 'hono';
import { ORGANISATION_HEADER } from '@/core/account/wire';
import { asMember, type User } from './auth/callers';
import { identify } from './auth/tokens';
import { checked, parseJson, readBody } from './http/input';
import { Refusal, refusals } from './http/refusal';
import type { Access, Backend, Route } from './http/route';
import { failure } from './log';
import { createRoom } from './room';
import { routes } from './routes';
import type { Services } from './services';
import { createLedger } from './sync/ledger';
import { createWatcher } from './sync/watcher';

interface App {
  hono: Hono;
  /** Answers the long polls, so that nothing holds up a shutdown. */
  release(): void;
}

export interface AppOptions {
  addressOf?: Backend['addressOf'];
  /** Gets the GET requests that no route takes. */
  pages?: MiddlewareHandler;
}

/** The whole API. It opens no file or socket of its own. */
export function createApp(
  services: Services,
  { addressOf = () => 'local', pages }: AppOptions = {},
): App {
  const watcher = createWatcher(services);
  const ledger = createLedger(services, watcher);
  const backend = { ...services, watcher, ledger, room: createRoom(services), addressOf };
  const hono = new Hono();

  for (const route of routes) {
    const name = `${route.method} ${route.path}`;
    hono.on(route.method, route.path, async (http) => {
      const start = services.now();
      http.header('Cache-Control', 'no-store');
      http.header('X-Content-Type-Options', 'nosniff');
      const response = await serve(backend, route, http).catch((error) =>
        refuse(http, name, error),
      );
      services.log({
        event: 'request',
        route: name,
        status: response.status,
        ms: services.now() - start,
      });
      return response;
    });
  }
  if (pages) hono.get('*', pages);
  hono.notFound((http) => refuse(http, 'page', new Refusal('not_found')));
  hono.onError((error, http) => refuse(http, 'page', error));

  function refuse(http: Context, during: string, error: unknown): Response {
    if (!(error instanceof Refusal)) services.log(failure(during, error));
    const { code, message, headers } =
      error instanceof Refusal ? error : new Refusal('server_error');
    return http.json({ error: { code, message } }, refusals[code][0], headers);
  }

  return { hono, release: watcher.close };
}

/** The caller is known before any of the body is read. */
async function serve(backend: Backend, route: Route, http: Context): Promise<Response> {
  const caller = await admit(backend, route.access, http);
  const params =
    route.params && checked(route.params, { ...http.req.query(), ...http.req.param() });
  const sent = route.body && (await readBody(http.req.raw, route.bodyBytes));
  // Whatever is sent to an organisation may end up among its records.
  const orgId = route.access !== 'user' && caller?.orgId;
  if (sent && orgId) await backend.room.forRecords(orgId, sent.length);
  const body = sent && route.body && checked(route.body, parseJson(sent));
  const reply = await route.handle(backend, { caller, params, body, http });
  return reply instanceof Response ? reply : http.json(reply);
}

async function admit(backend: Backend, access: Access, http: Context): Promise<User | undefined> {
  if (access === 'anyone') return undefined;
  const token = /^Bearer +(\S+)$/i.exec(http.req.header('Authorization') ?? '')?.[1];
  if (!token) throw new Refusal('signed_out');
  const user = await identify(backend, token);
  const meant = http.req.header(ORGANISATION_HEADER);
  if (meant && meant !== user.orgId) throw new Refusal('signed_out');
  return access === 'user' ? user : asMember(user, access);
}
