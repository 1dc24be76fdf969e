import { randomInt, randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { openPostgres } from './db/postgres';
import { openSqlite } from './db/sqlite';
import type { Database } from './db/tables';
import { explained } from './explain';
import type { Services } from './services';
import type { Settings } from './settings';

/** The real clock, and randomness that nobody can predict. */
export const system: Pick<Services, 'now' | 'random'> = {
  now: () => Date.now(),
  random: { int: (below) => randomInt(below), uuid: () => randomUUID() },
};

export const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };

export const DATABASE_FILE = 'catalogue.db';
export const MEDIA_FOLDER = 'media';

/** A data folder and a backup are laid out alike. */
export function layoutOf(folder: string): { database: string; media: string } {
  return { database: join(folder, DATABASE_FILE), media: join(folder, MEDIA_FOLDER) };
}

export async function openDatabase({ DATA_DIR, DATABASE_URL }: Settings): Promise<Database> {
  await explained('Cannot use DATA_DIR', () => mkdir(DATA_DIR, PRIVATE_FOLDER));
  const { database } = layoutOf(DATA_DIR);
  return DATABASE_URL
    ? explained('Cannot use DATABASE_URL', () => openPostgres(DATABASE_URL))
    : explained(`Cannot use ${database}`, () => openSqlite(database));
}
