import { inBatches } from '@/core/batches';
import { ROWS_PER_STATEMENT, type Tables } from '../db/tables';
import { Refusal } from '../http/refusal';
import { failure } from '../log';
import type { Services } from '../services';

const LONGEST_WAIT_MS = 25_000;
const LOOK_EVERY_MS = 250;
const pacing = { freePolls: 10, msPerPoll: 4, longestMs: 750 };

type Head = Pick<Tables['organisations'], 'id' | 'seq' | 'epoch'>;

/**
 * Holds long polls. A write by this process wakes them at once. Writes by other processes are
 * found by one query for all waiters, which, unlike LISTEN, also works through a pooler.
 */
export interface Watcher {
  /** Answers once the organisation has moved past `since`, or it has waited long enough. */
  wait(orgId: string, since: number, signal: AbortSignal): Promise<Head>;
  announce(head: Head): void;
  /** Answers everyone, now and from now on. */
  close(): void;
}

interface Waiter {
  seen: Head;
  answer(head: Head): void;
}

export function createWatcher({ db, log }: Services): Watcher {
  const waiting = new Map<string, Set<Waiter>>();
  let nextLook: ReturnType<typeof setTimeout> | undefined;
  let lastTurn = -Infinity;
  let closed = false;

  const headsOf = (ids: string[]): Promise<Head[]> =>
    db.selectFrom('organisations').select(['id', 'seq', 'epoch']).where('id', 'in', ids).execute();

  function announce(head: Head): void {
    for (const { seen, answer } of waiting.get(head.id) ?? []) {
      if (head.seq > seen.seq || head.epoch !== seen.epoch) answer(head);
    }
  }

  async function look(): Promise<void> {
    try {
      for (const ids of inBatches([...waiting.keys()], ROWS_PER_STATEMENT)) {
        (await headsOf(ids)).forEach(announce);
      }
    } catch (error) {
      log(failure('watch', error));
    }
    nextLook = waiting.size > 0 ? setTimeout(look, LOOK_EVERY_MS) : undefined;
  }

  const hold: Watcher['wait'] = async (orgId, since, signal) => {
    const [seen] = await headsOf([orgId]);
    if (!seen) throw new Refusal('signed_out');
    if (seen.seq !== since || closed || signal.aborted) return seen;

    return new Promise((resolve) => {
      const waiters = waiting.get(orgId) ?? new Set();
      const giveUp = (): void => waiter.answer(seen);
      const timer = setTimeout(giveUp, LONGEST_WAIT_MS);
      const waiter: Waiter = {
        seen,
        answer(head) {
          clearTimeout(timer);
          signal.removeEventListener('abort', giveUp);
          waiters.delete(waiter);
          if (waiters.size === 0) waiting.delete(orgId);
          resolve(head);
        },
      };
      signal.addEventListener('abort', giveUp);
      waiting.set(orgId, waiters.add(waiter));
      nextLook ??= setTimeout(look, LOOK_EVERY_MS);
    });
  };

  return {
    announce,
    async wait(orgId, since, signal) {
      // Each answer brings a pull and a new poll, so a write costs as much as the crew is large.
      // In a crowd, new polls therefore take turns, and one pull collects several writes.
      const arrived = performance.now();
      const ahead = Math.max(lastTurn - arrived, -pacing.freePolls * pacing.msPerPoll);
      const rest = Math.min(ahead + pacing.msPerPoll, pacing.longestMs);
      lastTurn = arrived + rest;
      if (rest > 0) await new Promise((resolve) => setTimeout(resolve, rest));
      return hold(orgId, since, signal);
    },
    close() {
      closed = true;
      clearTimeout(nextLook);
      for (const waiters of waiting.values()) for (const { seen, answer } of waiters) answer(seen);
    },
  };
}
