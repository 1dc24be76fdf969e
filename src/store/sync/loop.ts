import { waitReply } from '@/core/sync/wire';
import type { Api, ApiFailure } from '@/services/api/client';
import { lockChanged, statusChanged } from '../actions';
import type { Device } from '../device';
import { syncOnce } from './syncOnce';
import { backoffMs, createWorker, type Worker } from './worker';

const MOST_PAUSE_MS = 30_000;
const MOST_POLL_PAUSE_MS = 5_000;

interface LoopEvents {
  onSynced(): void;
  onSignedOut(): void;
}

interface SyncLoop {
  /** Also renews the long poll, whose connection dies unnoticed when the network changes. */
  syncNow(): Promise<void>;
  stop(): void;
}

/** Syncs on each write, when asked, and when the server says that someone else has written. */
export function startSyncLoop(device: Device, server: Api, events: LoopEvents): SyncLoop {
  const { dispatch, getState } = device.store;
  const abort = new AbortController();
  let poll: AbortController | undefined;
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
    let failures = 0;
    while (!abort.signal.aborted && getState().status.link === 'online') {
      const { signal } = (poll = new AbortController());
      const path = `/sync/wait?since=${device.data().meta.cursor}`;
      const result = await server.call({ method: 'GET', path, reply: waitReply, signal });
      if (signal.aborted) continue;
      // The news may be this device's own push, whose pull is still under way.
      await syncer.idle();
      const { cursor, epoch } = device.data().meta;
      const inStep = result.ok && result.value.latest <= cursor && result.value.epoch === epoch;
      if (!inStep) await syncer.poke();
      // A proxy may cut long polls while plain calls get through: this must not become a busy loop.
      failures = result.ok ? 0 : failures + 1;
      if (failures > 0) await pause(backoffMs(failures, MOST_POLL_PAUSE_MS), signal);
    }
    return 'done';
  }, MOST_PAUSE_MS);

  const unsubscribe = device.onCommit(() => void syncer.poke());
  void syncer.poke();

  return {
    syncNow() {
      poll?.abort();
      return syncer.poke();
    },
    stop() {
      unsubscribe();
      syncer.stop();
      listener.stop();
      abort.abort();
      poll?.abort();
    },
  };
}

function pause(ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) return resolve();
    const timer = setTimeout(resolve, ms);
    signal.addEventListener('abort', () => resolve(clearTimeout(timer)));
  });
}
