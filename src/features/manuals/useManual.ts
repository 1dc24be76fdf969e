import { getLive } from '@/core/data/catalogue';
import { getRow } from '@/core/data/table';
import type { Note } from '@/core/guides/manuals';
import { useStoreSelector, useWorkspace } from '@/hooks/useWorkspace';

type Manual =
  | ({ state: 'note' } & Note)
  | { state: 'here'; fileName: string; path: string }
  | { state: 'onServer' | 'notUploaded'; fileName: string };

/** Finds a saved manual, or one that an open form has not saved yet. */
export function useManual(id: string): Manual | undefined {
  const { drafts } = useWorkspace();
  const saved = useStoreSelector(({ data }) => getLive(data.db, 'attachment', id));
  const file = useStoreSelector(({ data }) => getRow(data.files, id));

  const note = saved?.kind === 'note' ? saved : drafts.noteOf(id);
  if (note) return { state: 'note', fileName: note.fileName, noteText: note.noteText ?? '' };
  const pdf = saved ?? file?.draft;
  if (pdf?.kind !== 'pdf') return undefined;
  const { fileName } = pdf;
  if (file?.localPath) return { state: 'here', fileName, path: file.localPath };
  return { state: saved?.remoteUrl ? 'onServer' : 'notUploaded', fileName };
}
