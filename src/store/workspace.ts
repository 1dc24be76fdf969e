import { ok, type Result } from '@/core/result';
import type { Api } from '@/services/api/client';
import type { Host } from '@/services/device/types';
import type { FileStore } from '@/services/files/types';
import { statusChanged } from './actions';
import { openDevice, type Device } from './device';
import { createDownloads, type Downloads } from './media/downloads';
import { watchDrafts, type Drafts } from './media/drafts';
import { createJobs, type Jobs } from './media/jobs';
import type { LoadFailure } from './persistence/openStore';
import { retryFailedSaves } from './persistence/retry';
import { startSyncLoop } from './sync/loop';

/** The records and files that one user holds of one organisation. */
export interface LocalCopy {
  device: Device;
  files: FileStore;
  drafts: Drafts;
}

/** A local copy that is signed in, and keeps itself in step with the server. */
export interface Workspace extends LocalCopy {
  api: Api;
  jobs: Jobs;
  downloads: Downloads;
  syncNow(): Promise<void>;
  disconnect(): void;
}

export async function openLocalCopy(
  host: Host,
  name: string,
  userId: string,
): Promise<Result<LocalCopy, LoadFailure>> {
  const opened = await openDevice(host.openStorage(name), userId, host);
  if (!opened.ok) return opened;
  const files = host.openFiles(name);
  return ok({ device: opened.value, files, drafts: watchDrafts(opened.value, files) });
}

export function connectWorkspace(
  host: Host,
  copy: LocalCopy,
  api: Api,
  onSignedOut: () => void,
): Workspace {
  const jobs = createJobs(copy.device, api, copy.files);
  const downloads = createDownloads(copy.device, api, copy.files);
  const sync = startSyncLoop(copy.device, api, {
    onSignedOut,
    onSynced() {
      void jobs.poke();
      void downloads.poke();
    },
  });
  const stopWatching = host.onWake(() => void sync.syncNow());
  const saver = retryFailedSaves(copy.device);

  return {
    ...copy,
    api,
    jobs,
    downloads,
    syncNow: sync.syncNow,
    disconnect() {
      stopWatching();
      for (const worker of [sync, jobs, downloads, saver]) worker.stop();
      copy.device.store.dispatch(statusChanged({ link: 'unknown' }));
    },
  };
}
