import { serveStatic } from '@hono/node-server/serve-static';
import type { MiddlewareHandler } from 'hono';
import { every } from 'hono/combine';
import { compress } from 'hono/compress';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const FILE_NAME = /\.\w+$/;

/** Serves the exported web app. Any path that names no file is one of the app's own pages. */
export function webApp(root: string): MiddlewareHandler {
  const file = serveStatic({ root });
  const page = serveStatic({ root, path: 'index.html' });

  return every(compress(), async (http, next) => {
    const { path } = http.req;
    const isPage = !FILE_NAME.test(path) || http.req.header('Sec-Fetch-Mode') === 'navigate';
    const pass = async (): Promise<void> => undefined;
    const asFile = await file(http, pass);
    const response = asFile ?? (isPage ? await page(http, pass) : undefined);
    if (!response) return next();
    const lasting = asFile && HASHED_NAME.test(path);
    response.headers.set(
      'Cache-Control',
      lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
    );
    response.headers.set('X-Frame-Options', 'SAMEORIGIN');
    response.headers.set('X-Content-Type-Options', 'nosniff');
    response.headers.set('Referrer-Policy', 'no-referrer');
    return response;
  });
}
