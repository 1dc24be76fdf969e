import { doneReply } from '@/core/account/wire';
import type { Host } from '@/services/device/types';
import { createWorker, type Worker } from '../sync/worker';
import type { RetiredToken, Vault } from './vault';

const MOST_PAUSE_MS = 5 * 60_000;

export type Revoker = Omit<Worker, 'idle'>;

/** Ends each retired token at its own server, as soon as that can be reached. */
export function createRevoker(host: Host, vault: Vault): Revoker {
  async function revoke(retired: RetiredToken): Promise<boolean> {
    const result = await host
      .connect(retired)
      .call({ method: 'POST', path: '/auth/sign-out', body: {}, reply: doneReply });
    const ended = result.ok || result.failure.kind === 'signedOut';
    if (ended) await vault.forget(retired);
    return ended;
  }

  const worker = createWorker(async () => {
    const ended = await Promise.all((await vault.retired()).map(revoke));
    return ended.every(Boolean) ? 'done' : 'retry';
  }, MOST_PAUSE_MS);
  const stopWatching = host.onWake(() => void worker.poke());

  return {
    poke: worker.poke,
    stop() {
      stopWatching();
      worker.stop();
    },
  };
}
