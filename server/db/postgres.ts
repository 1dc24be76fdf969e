import { Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import { migrated } from './migrations';
import type { Database } from './tables';

const CONNECT_TIMEOUT_MS = 10_000;

export function openPostgres(url: string): Promise<Database> {
  // Times and sequence numbers stay far below 2^53.
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    types: parsers,
  });
  // A lost connection fails its own query and is replaced. Unheard, it would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return migrated(new Kysely({ dialect: new PostgresDialect({ pool }) }));
}
