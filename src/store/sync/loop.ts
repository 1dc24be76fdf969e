import { waitReply } from '@/core/sync/wire';
import type { Api, ApiFailure } from '@/services/api/client';
import { lockChanged, statusChanged } from '../actions';
import type { Device } from '../device';
import { syncOnce } from './syncOnce';
import { createWorker, type Worker } from './worker';

const MOST_PAUSE_MS = 30_000;

interface LoopEvents {
  onSynced(): void;
  onSignedOut(): void;
}

/** Syncs on each write, when poked, and when the server says that someone else has written. */
export function startSyncLoop(device: Device, server: Api, events: LoopEvents): Worker {
  const { dispatch, getState } = device.store;
  const abort = new AbortController();
  const api: Api = { ...server, call: (call) => server.call({ ...call, signal: abort.signal }) };

  function report({ kind }: ApiFailure): 'done' | 'retry' {
    dispatch(statusChanged({ link: kind === 'offline' ? kind : 'serverError' }));
    if (kind === 'signedOut') events.onSignedOut();
    else if (kind === 'removed') dispatch(lockChanged(true));
    else return 'retry';
    return 'done';
  }

  const syncer = createWorker(async () => {
    const result = await syncOnce(device, api);
    if (abort.signal.aborted) return 'done';
    if (!result.ok) return report(result.failure);
    dispatch(statusChanged({ link: 'online' }));
    events.onSynced();
    void listener.poke();
    return 'done';
  }, MOST_PAUSE_MS);

  const listener: Worker = createWorker(async () => {
    while (getState().status.link === 'online') {
      const path = `/sync/wait?since=${device.data().meta.cursor}`;
      const result = await api.call({ method: 'GET', path, reply: waitReply });
      if (abort.signal.aborted) break;
      const { cursor, epoch } = device.data().meta;
      if (result.ok && result.value.latest <= cursor && result.value.epoch === epoch) continue;
      // A proxy may cut long polls while plain calls get through: this must not become a busy loop.
      if (!result.ok) await new Promise((resolve) => setTimeout(resolve, 1_000));
      await syncer.poke();
    }
    return 'done';
  }, MOST_PAUSE_MS);

  const unsubscribe = device.onCommit(() => void syncer.poke());
  void syncer.poke();

  return {
    poke: syncer.poke,
    stop() {
      unsubscribe();
      syncer.stop();
      listener.stop();
      abort.abort();
    },
  };
}
