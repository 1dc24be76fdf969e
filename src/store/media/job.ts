import { getLive } from '@/core/data/catalogue';
import { putRows, rowsOf, type Table } from '@/core/data/table';
import { limits } from '@/core/limits';
import type { DeviceData, PendingJob } from '../state';

export function newJob(
  now: number,
  job: Pick<PendingJob, 'id' | 'type' | 'payloadPath' | 'mimeType'>,
): PendingJob {
  return { ...job, createdAt: now, attempts: 0, lastError: null };
}

export function jobState(job: PendingJob): 'pending' | 'failed' | 'answered' {
  if (job.reply !== undefined) return 'answered';
  return job.attempts < limits.uploadAttempts ? 'pending' : 'failed';
}

/** Queues every file held here, for a server that may have lost some. */
export function withAllUploads({ db, files, jobs }: DeviceData, now: number): Table<PendingJob> {
  const uploads = rowsOf(files).flatMap(({ id, localPath: payloadPath }) => {
    const attachment = getLive(db, 'attachment', id);
    if (!attachment || !payloadPath) return [];
    const mimeType = attachment.kind === 'pdf' ? 'application/pdf' : 'image/jpeg';
    return [[id, newJob(now, { id, type: 'upload', payloadPath, mimeType })] as const];
  });
  return putRows(jobs, uploads);
}
