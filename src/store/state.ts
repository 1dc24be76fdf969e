import { ZERO_STAMP, type Stamp } from '@/core/clock';
import { emptyCatalogue, type Catalogue } from '@/core/data/catalogue';
import { emptyTable, type Table } from '@/core/data/table';
import type { Change } from '@/core/sync/change';
import type { RefusalReason } from '@/core/sync/wire';

/** A change that the server would not take, kept until someone fixes or discards it. */
export interface Refusal {
  id: string;
  change: Change;
  reason: RefusalReason;
  /** Set when this field alone was refused. */
  field?: string;
  detail?: string;
  /** The record exists only on this device. */
  localOnly: boolean;
}

/** This device's copies of an attachment. */
export interface LocalFile {
  id: string;
  localPath?: string;
  thumbPath?: string;
  /** Set until a saved record names the file. Only then does it become an attachment. */
  draft?: { kind: 'photo' | 'pdf'; fileName: string; mimeType: string };
}

/** Work on a file that waits for the server. An upload has its attachment's id. */
export interface PendingJob {
  id: string;
  type: 'receipt' | 'upload';
  payloadPath: string;
  mimeType: string;
  createdAt: number;
  attempts: number;
  lastError: string | null;
  /** The server's answer to a receipt, awaiting review. */
  reply?: unknown;
}

export interface Meta {
  deviceId: string;
  userId: string;
  clock: Stamp;
  /** How far the server's clock is ahead of this device's. */
  clockOffset: number;
  cursor: number;
  epoch: string | null;
  lastSyncAt: number | null;
  /** The user was removed from the organisation. */
  locked: boolean;
}

/** All that is stored for one server, organisation and user. */
export interface DeviceData {
  db: Catalogue;
  queue: Table<Change>;
  refusals: Table<Refusal>;
  files: Table<LocalFile>;
  jobs: Table<PendingJob>;
  meta: Meta;
}

export interface Status {
  /** How the last attempt to reach the server ended. */
  link: 'unknown' | 'online' | 'offline' | 'serverError';
  /** From 0 to 1, while a pull has more pages to come. */
  progress: number | null;
  saveFailed: boolean;
}

export interface RootState {
  data: DeviceData;
  status: Status;
}

export function emptyData(who: Pick<Meta, 'deviceId' | 'userId'>): DeviceData {
  return {
    db: emptyCatalogue(),
    queue: emptyTable(),
    refusals: emptyTable(),
    files: emptyTable(),
    jobs: emptyTable(),
    meta: {
      ...who,
      clock: ZERO_STAMP,
      clockOffset: 0,
      cursor: 0,
      epoch: null,
      lastSyncAt: null,
      locked: false,
    },
  };
}
