import { ZERO_STAMP } from '@/core/clock';
import type { Database } from '../db/tables';
import type { Services } from '../services';
import type { Turn } from './turn';
import type { Watcher } from './watcher';

type Work<Value> = (turn: Turn) => Promise<Value>;

/**
 * The only way to write an organisation's records. Sequence numbers are given out under a lock
 * that is held until the commit, so they follow commit order and no cursor can skip a change.
 */
export interface Ledger {
  /** Settles once the work is durable or rolled back. */
  write<Value>(orgId: string, work: Work<Value>): Promise<Value>;
  /** The same, in an organisation made for the purpose. */
  found<Value>(work: Work<Value>): Promise<Value>;
}

export function createLedger({ db: database, now, random }: Services, watcher: Watcher): Ledger {
  async function commit<Value>(
    lock: (db: Database) => Promise<Turn['org']>,
    work: Work<Value>,
  ): Promise<Value> {
    const { org, value } = await database.transaction().execute(async (db) => {
      const turn = { db, org: await lock(db), now: now() };
      const outcome = await work(turn);
      const { id, seq, clock } = turn.org;
      await db.updateTable('organisations').set({ seq, clock }).where('id', '=', id).execute();
      return { org: turn.org, value: outcome };
    });
    watcher.announce(org);
    return value;
  }

  return {
    write: (orgId, work) =>
      commit(
        (db) =>
          db
            .updateTable('organisations')
            .set(({ ref }) => ({ seq: ref('seq') }))
            .where('id', '=', orgId)
            .returningAll()
            .executeTakeFirstOrThrow(),
        work,
      ),
    found: (work) =>
      commit(
        (db) =>
          db
            .insertInto('organisations')
            .values({
              id: random.uuid(),
              seq: 0,
              clock: ZERO_STAMP,
              epoch: random.uuid(),
              restored_at: 0,
            })
            .returningAll()
            .executeTakeFirstOrThrow(),
        work,
      ),
  };
}
