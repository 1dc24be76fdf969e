import { createSelector } from '@reduxjs/toolkit';
import { rowsOf } from '@/core/data/table';
import { jobState } from './media/job';
import type { RootState } from './state';

export type SyncLight = 'red' | 'amber' | 'green';

export const selectRefusals = createSelector(
  (state: RootState) => state.data.refusals,
  (refusals) => rowsOf(refusals),
);

export const selectJobs = createSelector(
  (state: RootState) => state.data.jobs,
  (jobs) => rowsOf(jobs),
);

export const selectUploads = createSelector(selectJobs, (jobs) => {
  const uploads = jobs.filter(({ type }) => type === 'upload');
  return {
    pending: uploads.filter((job) => jobState(job) === 'pending'),
    failed: uploads.filter((job) => jobState(job) === 'failed'),
  };
});

/** Red needs a person, amber needs only time or a signal, and green means all is on the server. */
export function selectSyncLight(state: RootState): SyncLight {
  const { data, status } = state;
  const uploads = selectUploads(state);
  if (status.saveFailed || data.refusals.size > 0 || uploads.failed.length > 0) return 'red';
  const waiting = data.queue.size > 0 || uploads.pending.length > 0 || status.progress !== null;
  return waiting || status.link !== 'online' ? 'amber' : 'green';
}
