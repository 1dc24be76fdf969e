import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL ?? '';

export type DatabaseKind = 'SQLite' | 'PostgreSQL';

/** PostgreSQL takes part when TEST_DATABASE_URL names a server on which databases can be made. */
export const databaseKinds: DatabaseKind[] = TEST_DATABASE_URL
  ? ['SQLite', 'PostgreSQL']
  : ['SQLite'];

interface ScratchData {
  settings: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

/** An empty data folder and database for a server. */
export async function scratchData(kind: DatabaseKind): Promise<ScratchData> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'catalogue-'));
  const removeFolder = (): Promise<void> => rm(DATA_DIR, { recursive: true, force: true });
  if (kind === 'SQLite') return { settings: { DATA_DIR }, remove: removeFolder };

  const name = `scratch_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(TEST_DATABASE_URL);
  url.pathname = name;
  return {
    settings: { DATA_DIR, DATABASE_URL: url.href },
    remove: () => administer(`drop database ${name} with (force)`).then(removeFolder),
  };
}

async function administer(statement: string): Promise<void> {
  const client = new Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
