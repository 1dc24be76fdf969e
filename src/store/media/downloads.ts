import { inBatches } from '@/core/batches';
import { getLive, listLive, type Catalogue } from '@/core/data/catalogue';
import { diffTable, getRow } from '@/core/data/table';
import type { Api } from '@/services/api/client';
import type { FileStore } from '@/services/files/types';
import { fileChanged } from '../actions';
import type { Device } from '../device';
import { createPauses, createWorker, type Worker } from '../sync/worker';
import { mediaPath } from './paths';

const AT_ONCE = 3;
const MOST_PAUSE_MS = 5 * 60_000;

export type FileSize = 'thumb' | 'full';
type Want = [id: string, size: FileSize];

export interface Downloads extends Worker {
  /** Fetches a copy unless there is one, and tells whether there is one now. */
  fetch(id: string, size: FileSize): Promise<boolean>;
}

export const pathField = { thumb: 'thumbPath', full: 'localPath' } as const;

/** Lists need every thumbnail offline, and tutorials their photos and manuals. */
function wantedSince(before: Catalogue | undefined, db: Catalogue): Want[] {
  if (db.attachment === before?.attachment && db.tutorial === before.tutorial) return [];
  const wants: Want[] = [];
  diffTable(before?.attachment, db.attachment, (_old, row) => {
    if (row?.kind === 'photo') wants.push([row.id, 'thumb']);
  });
  for (const { steps, manualIds } of listLive(db, 'tutorial')) {
    const ids = [...steps.flatMap(({ photoId }) => photoId ?? []), ...manualIds];
    for (const id of ids) wants.push([id, 'full']);
  }
  return wants;
}

export function createDownloads(device: Device, api: Api, files: FileStore): Downloads {
  const { dispatch, getState } = device.store;
  const underWay = new Map<string, Promise<boolean>>();
  const missing = new Map<string, Want>();
  const pauses = createPauses(device.now, MOST_PAUSE_MS);
  let covered: Catalogue | undefined;

  const has = (id: string, size: FileSize): boolean =>
    getRow(device.data().files, id)?.[pathField[size]] !== undefined;
  const isOnServer = (id: string): boolean =>
    Boolean(getLive(device.data().db, 'attachment', id)?.remoteUrl);

  async function download(id: string, size: FileSize, path: string): Promise<boolean> {
    try {
      await files.download(
        api.endpoint(`/media/${id}${size === 'thumb' ? '?size=thumb' : ''}`),
        path,
      );
    } catch {
      return false;
    }
    dispatch(
      fileChanged([id, { ...getRow(device.data().files, id), id, [pathField[size]]: path }]),
    );
    return true;
  }

  async function fetch(id: string, size: FileSize): Promise<boolean> {
    if (has(id, size) || !isOnServer(id)) return has(id, size);
    const kind = getLive(device.data().db, 'attachment', id)?.kind === 'pdf' ? 'pdf' : 'photo';
    const path = mediaPath(id, size === 'thumb' ? size : kind);
    const transfer =
      underWay.get(path) ?? download(id, size, path).finally(() => underWay.delete(path));
    underWay.set(path, transfer);
    return transfer;
  }

  async function fetchAhead([key, want]: [string, Want]): Promise<void> {
    if ((await fetch(...want)) || !isOnServer(want[0])) missing.delete(key);
    else pauses.start(key);
  }

  const worker = createWorker(async () => {
    const { db } = device.data();
    for (const want of wantedSince(covered, db)) {
      if (!has(...want) && isOnServer(want[0])) missing.set(want.join(), want);
    }
    covered = db;
    const due = [...missing].filter(([key]) => pauses.isOver(key));
    for (const batch of inBatches(due, AT_ONCE)) {
      if (getState().status.link !== 'online') return 'done';
      await Promise.all(batch.map(fetchAhead));
    }
    return missing.size > 0 ? 'retry' : 'done';
  }, MOST_PAUSE_MS);

  return { ...worker, fetch };
}
