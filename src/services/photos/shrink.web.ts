import { jpegOf } from './jpegOf.web';
import { JPEG_QUALITY, fitWithin } from './sizes';

// expo-image-manipulator resamples in JavaScript here, which freezes the page on a large photo.
export async function shrink(uri: string, longEdge: number): Promise<string> {
  const upright = await createImageBitmap(await (await fetch(uri)).blob());
  try {
    return jpegOf(upright, fitWithin(upright, longEdge), JPEG_QUALITY);
  } finally {
    upright.close();
  }
}

export async function discardOriginal(uri: string): Promise<void> {
  URL.revokeObjectURL(uri);
}
