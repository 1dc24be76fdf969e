import { rowsOf } from '@/core/data/table';
import type { Note } from '@/core/guides/manuals';
import { fail, ok, type Result } from '@/core/result';
import type { FileStore } from '@/services/files/types';
import { fileChanged, jobChanged } from '../actions';
import type { Device } from '../device';
import type { LocalFile } from '../state';
import { newJob } from './job';
import { mediaPath } from './paths';

export interface PickedFile {
  kind: 'photo' | 'pdf';
  fileName: string;
  mimeType: string;
  uri: string;
  thumbnailUri?: string;
}

export interface Drafts {
  /**
   * Keeps a file on this device and gives its id. Once a command saves a record that names the id,
   * the file becomes an attachment and is uploaded. A discarded one never leaves the device.
   */
  stage(file: PickedFile): Promise<Result<string, { kind: 'cannotStore' }>>;
  /** The same for a written note. With an `id` it replaces that draft. */
  stageNote(note: Note, id?: string): string;
  noteOf(id: string): Note | undefined;
}

export function watchDrafts(device: Device, files: FileStore): Drafts {
  const { dispatch } = device.store;
  const staged = new Set<LocalFile>();
  const notes = new Map<string, Note>();

  // No form outlives the app, so the drafts of its last run were abandoned.
  for (const { id, draft, localPath, thumbPath } of rowsOf(device.data().files)) {
    if (!draft) continue;
    for (const path of [localPath, thumbPath]) if (path) files.remove(path).catch(() => undefined);
    dispatch(fileChanged([id, undefined]));
  }

  device.onCommit((changes) => {
    if (staged.size + notes.size === 0) return;
    const written = JSON.stringify(changes.map(({ fields }) => fields));
    for (const [id, note] of notes) {
      if (!written.includes(id)) continue;
      notes.delete(id);
      device.run((tx) => ok(tx.create('attachment', { kind: 'note', ...note }, id)), undefined);
    }
    for (const file of staged) {
      const { id, draft, localPath, thumbPath } = file;
      if (!draft || !localPath || !written.includes(id)) continue;
      staged.delete(file);
      const { mimeType, ...fields } = draft;
      dispatch(fileChanged([id, { id, localPath, thumbPath }]));
      dispatch(
        jobChanged([
          id,
          newJob(device.now(), { id, type: 'upload', payloadPath: localPath, mimeType }),
        ]),
      );
      device.run((tx) => ok(tx.create('attachment', fields, id)), undefined);
    }
  });

  return {
    stageNote(note, id = device.newId()) {
      notes.set(id, note);
      return id;
    },
    noteOf: (id) => notes.get(id),
    async stage({ uri, thumbnailUri, ...draft }) {
      const id = device.newId();
      const localPath = mediaPath(id, draft.kind);
      const thumbPath = thumbnailUri && mediaPath(id, 'thumb');
      try {
        await files.keep(uri, localPath);
        if (thumbnailUri && thumbPath) await files.keep(thumbnailUri, thumbPath);
      } catch {
        return fail({ kind: 'cannotStore' });
      }
      const file = { id, localPath, thumbPath, draft };
      staged.add(file);
      dispatch(fileChanged([id, file]));
      return ok(id);
    },
  };
}
