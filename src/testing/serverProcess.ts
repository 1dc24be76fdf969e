import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { resolve } from 'node:path';

type Settings = Record<string, string>;

interface CommandProcess {
  /** All that it has printed so far. */
  output(): string;
  /** Waits until `read` finds something in the output. */
  printed(read: (output: string) => string | undefined): Promise<string>;
  exitCode: Promise<number | null>;
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

export interface ServerProcess extends CommandProcess {
  url: string;
  request(path: string, init?: RequestInit): Promise<Response>;
  /** Waits until the console shows an unread code for this address, and gives the newest. */
  codeFor(email: string): Promise<string>;
}

/** Nothing is inherited, so a developer's own database or mail settings are never used. */
export function spawnCommand(args: string[], settings: Settings): CommandProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts', ...args], {
    cwd: resolve(__dirname, '../..'),
    env: { PORT: '0', ...settings, NODE_ENV: 'production' },
  });
  const events = new EventEmitter().setMaxListeners(0);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
      events.emit('printed');
    });
  }
  const exitCode = once(child, 'close').then(([code]) => code);

  return {
    exitCode,
    output: () => output,
    async printed(read) {
      for (let running = true; ;) {
        const found = read(output);
        if (found) return found;
        if (!running) throw new Error(`The server has ended:\n${output}`);
        running = Array.isArray(await Promise.race([once(events, 'printed'), exitCode]));
      }
    },
    stop(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** The real server in a process of its own, on a free loopback port unless `PORT` is given. */
export async function spawnServer(settings: Settings): Promise<ServerProcess> {
  const command = spawnCommand([], settings);
  const url = await command.printed((output) => /Listening on (\S+)\n/.exec(output)?.[1]);
  const codesRead = new Map<string, number>();
  return {
    ...command,
    url,
    request: (path, init) => fetch(url + path, init),
    codeFor: (email) =>
      command.printed((output) => {
        const sent = output.split(`Sign-in code for ${email}: `).slice(1);
        const code = sent
          .slice(codesRead.get(email))
          .at(-1)
          ?.match(/^\d{6}/)?.[0];
        if (code) codesRead.set(email, sent.length);
        return code;
      }),
  };
}
