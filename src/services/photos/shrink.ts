import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, fitWithin } from './sizes';

/** Draws the picture upright into a new JPEG, which therefore carries no EXIF data or position. */
export async function shrink(uri: string, longEdge: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded photo takes about 50 MB, too much to leave to the garbage collector.
  const held: { release(): void }[] = [context];
  try {
    const upright = await context.renderAsync();
    held.push(upright);
    const small = await context.resize(fitWithin(upright, longEdge)).renderAsync();
    held.push(small);
    return (await small.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    for (const native of held) native.release();
  }
}

/** The camera and the picker leave a full-size copy in the cache: gigabytes over a warehouse. */
export async function discardOriginal(uri: string): Promise<void> {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}
