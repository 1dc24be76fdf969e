import { createSelector } from '@reduxjs/toolkit';
import { receiptReply, type ReceiptLine } from '@/core/assist/wire';
import { selectJobs } from '../selectors';
import type { PendingJob, RootState, Status } from '../state';
import { jobState } from './job';

export interface Receipt extends Pick<PendingJob, 'id' | 'createdAt' | 'payloadPath'> {
  /** A `delayed` receipt met a busy or failing server, and will be sent again. */
  state: 'offline' | 'reading' | 'delayed' | 'failed' | 'ready';
  lines: ReceiptLine[];
}

function receiptOf(job: PendingJob, link: Status['link']): Receipt {
  const lines = receiptReply.safeParse(job.reply).data?.items ?? [];
  const as = (state: Receipt['state']): Receipt => ({ ...job, lines, state });
  if (jobState(job) !== 'pending') return as(lines.length > 0 ? 'ready' : 'failed');
  if (link !== 'online') return as('offline');
  return as(job.attempts > 0 ? 'delayed' : 'reading');
}

/** Oldest first. */
export const selectReceipts = createSelector(
  selectJobs,
  (state: RootState) => state.status.link,
  (jobs, link) =>
    jobs
      .filter(({ type }) => type === 'receipt')
      .map((job) => receiptOf(job, link))
      .sort((a, b) => a.createdAt - b.createdAt),
);

/** The server has said all that it will, so the next move is a person's. */
export function awaitsReview({ state }: Receipt): boolean {
  return state === 'ready' || state === 'failed';
}
