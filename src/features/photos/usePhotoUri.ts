import { useEffect, useState } from 'react';
import { getLive } from '@/core/data/catalogue';
import { getRow } from '@/core/data/table';
import { useStoreSelector, useWorkspace } from '@/hooks/useWorkspace';
import { pathField, type FileSize } from '@/store/media/downloads';

/**
 * The best copy of a photo on this device, while the size asked for is fetched. Null when there is
 * no copy, and undefined for the moment that it takes to open one.
 */
export function usePhotoUri(
  id: string | null | undefined,
  size: FileSize,
): string | null | undefined {
  const { files, downloads } = useWorkspace();
  const file = useStoreSelector(({ data }) => (id ? getRow(data.files, id) : undefined));
  const wanted = file?.[pathField[size]];
  const path = wanted ?? file?.thumbPath ?? file?.localPath;
  const shouldFetch = useStoreSelector(
    ({ data, status }) =>
      !wanted && status.link === 'online' && !!getLive(data.db, 'attachment', id)?.remoteUrl,
  );
  const [opened, setOpened] = useState<{ id: typeof id; uri: string | null }>();

  useEffect(() => {
    if (id && shouldFetch) void downloads.fetch(id, size);
  }, [downloads, id, shouldFetch, size]);

  useEffect(() => {
    if (!path) return;
    let current = true;
    void files
      .uri(path)
      .catch(() => null)
      .then((uri) => current && setOpened({ id, uri }));
    return () => {
      current = false;
    };
  }, [files, id, path]);

  if (!path) return null;
  // A recycled row must never show the last item's photo.
  return opened && opened.id === id ? opened.uri : undefined;
}
