import { launchImageLibraryAsync } from 'expo-image-picker';
import { fail, ok, type Result } from '@/core/result';
import { discardOriginal, shrink } from './shrink';
import { PHOTO_EDGE, THUMBNAIL_EDGE } from './sizes';

/** Resized, upright and without a position, but not yet kept. */
export interface ShrunkPhoto {
  kind: 'photo';
  fileName: string;
  mimeType: string;
  uri: string;
  thumbnailUri: string;
}

/** The addresses of up to `most` pictures from the system's picker, which needs no permission. */
export async function choosePhotos(most: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
  });
  return assets?.map(({ uri }) => uri) ?? [];
}

export async function shrinkPhoto(
  sourceUri: string,
  longEdge: number = PHOTO_EDGE,
): Promise<Result<ShrunkPhoto, { kind: 'unreadablePhoto' }>> {
  try {
    const uri = await shrink(sourceUri, longEdge);
    const thumbnailUri = await shrink(uri, THUMBNAIL_EDGE);
    discardOriginal(sourceUri).catch(() => undefined);
    return ok({ kind: 'photo', fileName: 'photo.jpg', mimeType: 'image/jpeg', uri, thumbnailUri });
  } catch {
    return fail({ kind: 'unreadablePhoto' });
  }
}
