import { createWorker } from '../sync/worker';
import type { PersistedStore } from './openStore';

const MOST_PAUSE_MS = 15_000;

/** Without this, room made on a full phone would go unused until the next write. */
export function retryFailedSaves({ store, saved }: PersistedStore): { stop(): void } {
  const worker = createWorker(async () => ((await saved()) ? 'done' : 'retry'), MOST_PAUSE_MS);
  let failing = false;
  const unsubscribe = store.subscribe(() => {
    const { saveFailed } = store.getState().status;
    if (saveFailed && !failing) void worker.poke();
    failing = saveFailed;
  });
  return {
    stop() {
      unsubscribe();
      worker.stop();
    },
  };
}
