import Sqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect, type SqliteStatement } from 'kysely';
import { migrated } from './migrations';
import type { Database } from './tables';

/** Kysely migrates SQLite outside a transaction, where a crash would leave half a step. */
class AtomicAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** Opens a file, or `:memory:`. */
export function openSqlite(file: string): Promise<Database> {
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  // A commit reaches the disk before it is acknowledged.
  connection.pragma('synchronous = FULL');
  // At the default of 1,000 pages, every bulk edit would wait for its pages to be written twice.
  connection.pragma('wal_autocheckpoint = 8000');
  // A statement that writes many rows keeps their old pages, by default in a file.
  connection.pragma('temp_store = MEMORY');

  const statements = new Map<string, SqliteStatement>();
  const prepare = (text: string): SqliteStatement => {
    const statement = statements.get(text) ?? connection.prepare(text);
    statements.set(text, statement);
    return statement;
  };
  const dialect = new SqliteDialect({
    database: {
      prepare,
      close: () => connection.close(),
      get inTransaction() {
        return connection.inTransaction;
      },
    },
  });
  dialect.createAdapter = () => new AtomicAdapter();
  return migrated(new Kysely({ dialect }));
}
