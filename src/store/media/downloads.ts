import { inBatches } from '@/core/batches';
import { getLive, listLive, type Catalogue } from '@/core/data/catalogue';
import { getRow } from '@/core/data/table';
import type { Api } from '@/services/api/client';
import type { FileStore } from '@/services/files/types';
import { fileChanged } from '../actions';
import type { Device } from '../device';
import { createWorker, type Worker } from '../sync/worker';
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
function wantedAhead(db: Catalogue): Want[] {
  const thumbs = listLive(db, 'attachment').filter(({ kind }) => kind === 'photo');
  const guides = listLive(db, 'tutorial').flatMap(({ steps, manualIds }) => [
    ...steps.flatMap(({ photoId }) => photoId ?? []),
    ...manualIds,
  ]);
  return [
    ...thumbs.map(({ id }): Want => [id, 'thumb']),
    ...guides.map((id): Want => [id, 'full']),
  ];
}

export function createDownloads(device: Device, api: Api, files: FileStore): Downloads {
  const { dispatch, getState } = device.store;
  const underWay = new Map<string, Promise<boolean>>();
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

  const worker = createWorker(async () => {
    const { db } = device.data();
    if (db.attachment === covered?.attachment && db.tutorial === covered.tutorial) return 'done';
    const missing = wantedAhead(db).filter(([id, size]) => !has(id, size) && isOnServer(id));
    let complete = true;
    for (const batch of inBatches(missing, AT_ONCE)) {
      if (getState().status.link !== 'online') return 'done';
      const fetched = await Promise.all(batch.map((want) => fetch(...want)));
      complete &&= fetched.every(Boolean);
    }
    if (complete) covered = db;
    return complete ? 'done' : 'retry';
  }, MOST_PAUSE_MS);

  return { ...worker, fetch };
}
