import { useRef, useState } from 'react';
import { useLatest } from '@/ui/useLatest';
import type { photoText } from '@/i18n/photos';
import { choosePhotos, shrinkPhoto, type ShrunkPhoto } from '@/services/photos/photos';

type PhotoFailure = keyof typeof photoText.failures;

interface PhotoQueue {
  waiting: number;
  failure: PhotoFailure | null;
  setFailure(failure: PhotoFailure | null): void;
  /** Settles once these and all before them are handed over, with how many of these could be read. */
  add(uris: readonly string[]): Promise<number>;
  addFromLibrary(most: number): Promise<number>;
}

/** Prepares pictures one at a time, which keeps their order and only one of them in memory. */
export function usePhotoQueue(
  onPhoto: (photo: ShrunkPhoto) => unknown,
  longEdge?: number,
): PhotoQueue {
  const handOver = useLatest(onPhoto);
  const last = useRef(Promise.resolve(0));
  const [waiting, setWaiting] = useState(0);
  const [failure, setFailure] = useState<PhotoFailure | null>(null);

  async function prepare(uris: readonly string[]): Promise<number> {
    let read = 0;
    for (const uri of uris) {
      const photo = await shrinkPhoto(uri, longEdge);
      if (photo.ok) {
        await handOver.current(photo.value);
        read++;
      } else setFailure(photo.failure.kind);
      setWaiting((count) => count - 1);
    }
    return read;
  }

  function add(uris: readonly string[]): Promise<number> {
    setWaiting((count) => count + uris.length);
    last.current = last.current.then(() => prepare(uris));
    return last.current;
  }

  async function addFromLibrary(most: number): Promise<number> {
    setFailure(null);
    const uris = await choosePhotos(most).catch(() => {
      setFailure('unreadablePhoto');
      return [];
    });
    // A browser's picker takes no limit.
    if (uris.length > most) setFailure('tooMany');
    return add(uris.slice(0, most));
  }

  return { waiting, failure, setFailure, add, addFromLibrary };
}
