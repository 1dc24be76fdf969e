import { expect } from '@playwright/test';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { projectRoot } from '../../scripts/expo';
import { webDir } from '../../scripts/web/build';

export const LOOPBACK = '127.0.0.1';

/** The real server, in a process of its own. */
export interface Server {
  url: string;
  dataDir: string;
  /** Waits for a sign-in code on the server's console that has not been read yet. */
  codeFor(email: string): Promise<string>;
  /** Starts it again after `stop`, on the same port and data. */
  start(): Promise<void>;
  /** Ends it without warning, as a power cut would. */
  stop(): Promise<void>;
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, LOOPBACK);
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export async function startServer(
  dataDir: string,
  settings: Record<string, string> = {},
): Promise<Server> {
  const port = await freePort();
  const url = `http://${LOOPBACK}:${port}`;
  // Nothing is inherited, so a developer's own database or mail settings are never used.
  const env = { HOST: LOOPBACK, PORT: String(port), DATA_DIR: dataDir, WEB_DIR: webDir };
  let child: ChildProcess;
  let exited: Promise<unknown>;
  let output = '';

  const server: Server = {
    url,
    dataDir,
    async codeFor(email) {
      const lead = `Sign-in code for ${email}: `;
      await expect.poll(() => output).toContain(lead);
      const code = output.slice(output.lastIndexOf(lead) + lead.length).slice(0, 6);
      output = output.replaceAll(lead, '');
      return code;
    },
    async start() {
      child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
        cwd: projectRoot,
        env: { ...env, ...settings, NODE_ENV: 'production' },
      });
      exited = once(child, 'exit');
      for (const stream of [child.stdout, child.stderr]) {
        stream?.on('data', (chunk) => (output += chunk));
      }
      const health = (): Promise<number | string> =>
        fetch(`${url}/health`).then(
          ({ status }) => status,
          () => output,
        );
      await expect.poll(health, { intervals: [100], timeout: 60_000 }).toBe(200);
    },
    async stop() {
      child.kill('SIGKILL');
      await exited;
    },
  };
  await server.start();
  return server;
}
