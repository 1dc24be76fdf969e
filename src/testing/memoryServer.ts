import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createAssistant } from '@server/ai';
import { createApp, type AppOptions } from '@server/app';
import { backUpDatabase, restoreDatabase } from '@server/backup/database';
import { openSqlite } from '@server/db/sqlite';
import type { Database } from '@server/db/tables';
import type { Invitation } from '@server/mail';
import type { MediaStore } from '@server/media/store';
import type { Services } from '@server/services';
import { readSettings } from '@server/settings';
import { seededRandom } from './random';

/** The real routes and rules, with nothing outside this process. */
export interface MemoryServer {
  /** Takes a path or any address. It keeps working after `restart`. */
  request(url: string, init?: RequestInit): Promise<Response>;
  services: Services;
  /** The last sign-in code mailed to each address. */
  codes: Map<string, string>;
  invitations: Invitation[];
  /** Forgets all that a process holds, and keeps the database and the files. */
  restart(): void;
  /** Gives the function that restores this backup. */
  backUp(): Promise<() => Promise<void>>;
  close(): Promise<void>;
}

export async function createMemoryServer(
  given: Partial<Services> & AppOptions = {},
): Promise<MemoryServer> {
  const codes = new Map<string, string>();
  const invitations: Invitation[] = [];
  const files = new Map<string, Buffer>();
  const backups: Database[] = [];
  const services: Services = {
    now: () => Date.now(),
    // Far from the seeds that tests give their devices, whose ids must differ from the server's.
    random: seededRandom(-7_654_321),
    media: memoryMedia(files),
    assistant: createAssistant({}),
    policy: readSettings({}),
    thumbnail: async (photo) => photo,
    log: (entry) => entry.event === 'failure' && console.error(entry),
    mailer: {
      sendCode: async (email, code) => void codes.set(email, code),
      sendInvite: async (invitation) => void invitations.push(invitation),
    },
    ...given,
    db: given.db ?? (await openSqlite(':memory:')),
  };
  let app = createApp(services, given);
  let closed = false;

  return {
    services,
    codes,
    invitations,
    async request(url, init) {
      if (closed) throw new Error('The server is closed');
      return app.hono.request(url, init);
    },
    restart() {
      app.release();
      app = createApp(services, given);
    },
    async backUp() {
      const backup = await openSqlite(':memory:');
      backups.push(backup);
      await backUpDatabase(services.db, backup);
      const kept = new Set(files.keys());
      return async () => {
        await restoreDatabase(services, backup);
        for (const key of files.keys()) if (!kept.has(key)) files.delete(key);
      };
    },
    async close() {
      closed = true;
      app.release();
      await services.assistant.close();
      for (const db of [services.db, ...backups]) await db.destroy();
    },
  };
}

function memoryMedia(files: Map<string, Buffer>): MediaStore {
  return {
    async put(chunks, keyOf) {
      const bytes = await buffer(chunks);
      const key = keyOf();
      if (!files.has(key)) files.set(key, bytes);
    },
    async find(key) {
      const bytes = files.get(key);
      return (
        bytes && {
          size: bytes.length,
          read: (length) => Readable.from([bytes.subarray(0, length)]),
        }
      );
    },
    bytesIn: async (folder) =>
      [...files].reduce((sum, [key, { length }]) => sum + (key.startsWith(folder) ? length : 0), 0),
    freeBytes: async () => Infinity,
  };
}
