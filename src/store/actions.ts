import { createAction } from '@reduxjs/toolkit';
import type { Committed } from '@/core/data/transaction';
import type { PullReply, PushReply } from '@/core/sync/wire';
import type { LocalFile, PendingJob, Status } from './state';

/** When a request left and its reply came, by this device's clock. */
export interface Timed<Reply> {
  reply: Reply;
  sentAt: number;
  receivedAt: number;
}

export interface Restore {
  epoch: string;
  batchId: string;
  now: number;
}

export const committed = createAction<Omit<Committed<unknown>, 'value'>>('data/committed');
export const pushed = createAction<Timed<PushReply>>('data/pushed');
export const pulled = createAction<Timed<PullReply>>('data/pulled');
export const serverRestored = createAction<Restore>('data/serverRestored');
export const refusalDiscarded = createAction<string>('data/refusalDiscarded');
export const lockChanged = createAction<boolean>('data/lockChanged');
export const fileChanged =
  createAction<[id: string, file: LocalFile | undefined]>('data/fileChanged');
export const jobChanged =
  createAction<[id: string, job: PendingJob | undefined]>('data/jobChanged');
export const statusChanged = createAction<Partial<Status>>('status/changed');
