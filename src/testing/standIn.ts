import { verifyRequest } from '@/core/account/wire';
import { issueCode } from '@server/auth/codes';
import { refusals } from '@server/http/refusal';
import type { Services } from '@server/services';
import { createMemoryServer, type MemoryServer } from './memoryServer';

type Trouble = () => Promise<Response | void>;

/**
 * The server in memory, accepting any sign-in code. Each switch holds for every path that starts
 * with `path`, until `recover`. It is kept out of server/, so no setting can turn it on there.
 */
export interface StandIn extends MemoryServer {
  delay(path: string, ms: number): void;
  /** Answers 500, or with `unreachable` does not answer at all. */
  fail(path: string, how?: 'serverError' | 'unreachable'): void;
  refuse(path: string, code: keyof typeof refusals): void;
  recover(): void;
}

export async function createStandIn(given: Partial<Services> = {}): Promise<StandIn> {
  const server = await createMemoryServer(given);
  let troubles: [path: string, Trouble][] = [];

  const refuse: StandIn['refuse'] = (path, code) => {
    const [status, message] = refusals[code];
    troubles.push([path, async () => Response.json({ error: { code, message } }, { status })]);
  };

  async function withRightCode(init?: RequestInit): Promise<RequestInit | undefined> {
    const email = verifyRequest.safeParse(JSON.parse(String(init?.body))).data?.email;
    if (!email) return init;
    return {
      ...init,
      body: JSON.stringify({ email, code: await issueCode(server.services, email) }),
    };
  }

  return {
    ...server,
    async request(url, init) {
      const { pathname } = new URL(url, 'http://localhost');
      for (const [path, trouble] of troubles) {
        const response = pathname.startsWith(path) && (await trouble());
        if (response) return response;
      }
      return server.request(url, pathname === '/auth/verify' ? await withRightCode(init) : init);
    },
    refuse,
    delay(path, ms) {
      troubles.push([path, () => new Promise((resolve) => setTimeout(resolve, ms))]);
    },
    fail(path, how = 'serverError') {
      if (how === 'serverError') refuse(path, 'server_error');
      else troubles.push([path, () => Promise.reject(new Error('The server is unreachable'))]);
    },
    recover() {
      troubles = [];
    },
  };
}
