import type { Services } from '../services';
import { createDraft } from './draft';
import type { Turn } from './turn';
import type { Watcher } from './watcher';

const WRITES_PER_COMMIT = 32;

/** May be rolled back and run again, so it changes nothing outside its turn. */
type Work<Value> = (turn: Turn) => Promise<Value>;

export interface Reads {
  recordIds: string[];
  changeIds: string[];
}

interface Write {
  reads?: () => Reads;
  work: Work<unknown>;
  resolve(value: unknown): void;
  reject(error: unknown): void;
}

/**
 * The only way to write an organisation's records. Sequence numbers are given out under a lock
 * that is held until the commit, so they follow commit order and no cursor can skip a change.
 */
export interface Ledger {
  /** Settles once the work is durable or rolled back. `reads` is only a hint, for speed. */
  write<Value>(orgId: string, work: Work<Value>, reads?: () => Reads): Promise<Value>;
}

export function createLedger({ db: database, now }: Services, watcher: Watcher): Ledger {
  async function commit<Value>(orgId: string, work: Work<Value>): Promise<Value> {
    const { head, value } = await database.transaction().execute(async (db) => {
      const org = await db
        .updateTable('organisations')
        .set(({ ref }) => ({ seq: ref('seq') }))
        .where('id', '=', orgId)
        .returningAll()
        .executeTakeFirstOrThrow();
      const draft = createDraft(db, org);
      const outcome = await work({ db, org, draft, now: now() });
      await draft.flush();
      const { id, seq, clock } = org;
      await db.updateTable('organisations').set({ seq, clock }).where('id', '=', id).execute();
      return { head: org, value: outcome };
    });
    watcher.announce(head);
    return value;
  }

  /** Writes that waited together share a commit. If it fails, each gets one of its own. */
  async function settle(orgId: string, writes: Write[]): Promise<void> {
    try {
      const values = await commit(orgId, async (turn) => {
        if (writes.length > 1) await readAhead(turn, writes);
        const done: unknown[] = [];
        for (const { work } of writes) done.push(await work(turn));
        return done;
      });
      writes.forEach((write, index) => write.resolve(values[index]));
    } catch (error) {
      if (writes.length === 1) writes[0]?.reject(error);
      else for (const write of writes) await settle(orgId, [write]);
    }
  }

  // Waiting here, and not on the lock, a busy organisation takes one connection and not the pool.
  const queues = new Map<string, Write[]>();

  async function drain(orgId: string, queue: Write[]): Promise<void> {
    queues.set(orgId, queue);
    // SQLite never yields, so pushes that arrived together would each pay for a commit.
    await new Promise((resolve) => setImmediate(resolve));
    while (queue.length > 0) await settle(orgId, queue.splice(0, WRITES_PER_COMMIT));
    queues.delete(orgId);
  }

  return {
    write: (orgId, work, reads) =>
      new Promise((resolve, reject) => {
        const write: Write = { work, reads, resolve, reject };
        const queue = queues.get(orgId);
        if (queue) queue.push(write);
        else void drain(orgId, [write]);
      }),
  };
}

async function readAhead({ draft }: Turn, writes: Write[]): Promise<void> {
  const all = writes.flatMap(({ reads }) => reads?.() ?? []);
  await draft.records(all.flatMap(({ recordIds }) => recordIds));
  await draft.remembered(all.flatMap(({ changeIds }) => changeIds));
}
