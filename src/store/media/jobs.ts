import { z } from 'zod';
import { doneReply, mediaReply } from '@/core/account/wire';
import { getRow, rowsOf } from '@/core/data/table';
import { limits } from '@/core/limits';
import { fail, ok, type Result } from '@/core/result';
import { readReply, type Api, type ApiResult } from '@/services/api/client';
import type { FileStore } from '@/services/files/types';
import { jobChanged } from '../actions';
import type { Device } from '../device';
import type { PendingJob } from '../state';
import { createPauses, createWorker, type Worker } from '../sync/worker';
import { jobState, newJob } from './job';
import { mediaPath } from './paths';

const MOST_PAUSE_MS = 30_000;

const routes = {
  upload: { path: '/media', reply: mediaReply, timeoutMs: 10 * 60_000 },
  receipt: {
    path: '/ai/receipt',
    reply: z.looseObject({ items: z.array(z.unknown()) }),
    timeoutMs: limits.aiTimeoutMs,
  },
};

export interface Jobs extends Omit<Worker, 'idle'> {
  /** Keeps a receipt's photo until the server has read it, and gives the job's id. */
  queueReceipt(photo: {
    uri: string;
    mimeType: string;
  }): Promise<Result<string, { kind: 'cannotStore' }>>;
  /** Gives a failed job its attempts back. */
  retry(id: string): Promise<void>;
  /** Gives up on an upload. The file stays on this device alone. */
  abandonUpload(id: string): void;
  /** Forgets a receipt and its photo. */
  dismissReceipt(id: string): void;
}

export function createJobs(device: Device, api: Api, files: FileStore): Jobs {
  const { dispatch, getState } = device.store;
  const pauses = createPauses(device.now, MOST_PAUSE_MS);
  const find = (id: string): PendingJob | undefined => getRow(device.data().jobs, id);

  async function send(job: PendingJob): Promise<ApiResult<unknown>> {
    const { path, reply, timeoutMs } = routes[job.type];
    try {
      const uri = await files.uri(job.payloadPath);
      if (!uri) return fail({ kind: 'refused', status: 410, code: 'file_gone', message: '' });
      const upload = {
        ...api.endpoint(path),
        mimeType: job.mimeType,
        fields: { id: job.id },
        timeoutMs,
      };
      const { status, body } = await files.upload(uri, upload);
      return readReply<unknown>(reply, status, body);
    } catch {
      return fail({ kind: 'offline' });
    }
  }

  function finish(job: PendingJob, reply: unknown): void {
    if (job.type === 'receipt') return void dispatch(jobChanged([job.id, { ...job, reply }]));
    // A locked copy cannot note the upload, so the job waits for a new invite.
    if (device.data().meta.locked) return;
    dispatch(jobChanged([job.id, undefined]));
    const patch = { remoteUrl: `/media/${job.id}` };
    device.run((tx) => ok(tx.edit('attachment', job.id, patch)), undefined);
  }

  /** Tells whether the server can still be reached. */
  async function attempt(job: PendingJob): Promise<boolean> {
    const result = await send(job);
    // Dismissed meanwhile, or queued anew for a restored server.
    if (find(job.id) !== job) return true;
    if (result.ok) {
      finish(job, result.value);
      return true;
    }

    const { failure } = result;
    if (failure.kind === 'signedOut' || failure.kind === 'removed') return false;
    // Time offline uses no attempts. A transfer that breaks while the server answers does.
    if (failure.kind === 'offline') {
      const health = await api.call({ method: 'GET', path: '/health', reply: doneReply });
      if (!health.ok || find(job.id) !== job) return health.ok;
    }
    const unreadable =
      job.type === 'receipt' && failure.kind === 'refused' && failure.status !== 429;
    const attempts = unreadable ? limits.uploadAttempts : job.attempts + 1;
    const lastError = failure.kind === 'refused' ? failure.code : failure.kind;
    pauses.start(job.id);
    dispatch(jobChanged([job.id, { ...job, attempts, lastError }]));
    return true;
  }

  // Someone may be waiting on a receipt, so those never queue behind photos.
  const [uploads, receipts] = [workerFor('upload'), workerFor('receipt')];
  const poke = async (): Promise<void> =>
    void (await Promise.all([uploads.poke(), receipts.poke()]));

  function workerFor(type: PendingJob['type']): Worker {
    const pending = (): PendingJob[] =>
      rowsOf(device.data().jobs).filter((job) => job.type === type && jobState(job) === 'pending');
    return createWorker(async () => {
      for (const job of pending()) {
        if (getState().status.link !== 'online') return 'done';
        if (pauses.isOver(job.id) && find(job.id) === job && !(await attempt(job))) break;
      }
      return pending().length > 0 ? 'retry' : 'done';
    }, MOST_PAUSE_MS);
  }

  return {
    poke,
    stop: () => [uploads, receipts].forEach((worker) => worker.stop()),
    async queueReceipt({ uri, mimeType }) {
      const id = device.newId();
      const payloadPath = mediaPath(id, 'photo');
      try {
        await files.keep(uri, payloadPath);
      } catch {
        return fail({ kind: 'cannotStore' });
      }
      dispatch(
        jobChanged([id, newJob(device.now(), { id, type: 'receipt', payloadPath, mimeType })]),
      );
      void receipts.poke();
      return ok(id);
    },
    retry(id) {
      const job = find(id);
      if (job) dispatch(jobChanged([id, { ...job, attempts: 0, lastError: null }]));
      pauses.forget(id);
      return poke();
    },
    abandonUpload: (id) => void dispatch(jobChanged([id, undefined])),
    dismissReceipt(id) {
      const job = find(id);
      if (job?.type !== 'receipt') return;
      dispatch(jobChanged([id, undefined]));
      files.remove(job.payloadPath).catch(() => undefined);
    },
  };
}
