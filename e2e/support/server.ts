import { spawnServer } from '@/testing/serverProcess';
import { webDir } from '../../scripts/web/build';

export const LOOPBACK = '127.0.0.1';

/** The real server, in a process of its own. */
export interface Server {
  url: string;
  dataDir: string;
  request(path: string, init?: RequestInit): Promise<Response>;
  /** Waits for a sign-in code on the server's console that has not been read yet. */
  codeFor(email: string): Promise<string>;
  /** Starts it again after `stop`, on the same port and data. */
  start(): Promise<void>;
  /** Ends it without warning, as a power cut would. */
  stop(): Promise<void>;
}

export async function startServer(
  dataDir: string,
  settings: Record<string, string> = {},
): Promise<Server> {
  const env = { HOST: LOOPBACK, DATA_DIR: dataDir, WEB_DIR: webDir, ...settings };
  let running = await spawnServer(env);
  const { url } = running;
  return {
    url,
    dataDir,
    request: running.request,
    codeFor: (email) => running.codeFor(email),
    async start() {
      running = await spawnServer({ ...env, PORT: new URL(url).port });
    },
    async stop() {
      await running.stop('SIGKILL');
    },
  };
}
