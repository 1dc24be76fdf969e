import { sql } from 'kysely';
import { forgetSignIns } from '../auth/tokens';
import { ROWS_PER_STATEMENT, type Database, type Tables } from '../db/tables';
import type { Services } from '../services';

/** What a backup holds, with each table's primary key. Sign-ins are left out on purpose. */
const KEPT = {
  organisations: ['id'],
  memberships: ['id'],
  records: ['id', 'org_id'],
  change_results: ['id', 'org_id'],
} satisfies { [Table in keyof Tables]?: (keyof Tables[Table])[] };

type KeptTable = keyof typeof KEPT;

/** Copies one moment of `live`, which may be in use, into `backup`. Either may be of either kind. */
export function backUpDatabase(live: Database, backup: Database): Promise<void> {
  return live
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((from) => backup.transaction().execute((to) => replaceTables(from, to)));
}

/**
 * Replaces everything, in one transaction. The new epoch makes devices offer what they hold again.
 * Sign-ins end, since the backup may bring back someone who was removed after it.
 */
export function restoreDatabase(
  { db, now, random }: Pick<Services, 'db' | 'now' | 'random'>,
  backup: Database,
): Promise<void> {
  return db.transaction().execute(async (to) => {
    await replaceTables(backup, to);
    await to
      .updateTable('organisations')
      .set({ epoch: random.uuid(), restored_at: now() })
      .execute();
    await forgetSignIns(to, Number.MAX_SAFE_INTEGER);
  });
}

async function replaceTables(from: Database, to: Database): Promise<void> {
  for (const table of Object.keys(KEPT) as KeptTable[]) {
    await to.deleteFrom(table).execute();
    const key = sql.join(KEPT[table].map(sql.ref));
    const first = from.selectFrom(table).selectAll().orderBy(key).limit(ROWS_PER_STATEMENT);
    for (let rows = await first.execute(); rows.length > 0;) {
      await to.insertInto(table).values(rows).execute();
      const last = sql.join(KEPT[table].map((column) => rows.at(-1)?.[column]));
      rows = await first.where(sql<boolean>`(${key}) > (${last})`).execute();
    }
  }
}
