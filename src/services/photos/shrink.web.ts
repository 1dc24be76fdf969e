import { JPEG_QUALITY, fitWithin } from './sizes';

// expo-image-manipulator resamples in JavaScript here, which freezes the page on a large photo.
export async function shrink(uri: string, longEdge: number): Promise<string> {
  const upright = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = fitWithin(upright, longEdge);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('No canvas to draw on');
  // A JPEG would show transparent parts as black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(upright, 0, 0, width, height);
  upright.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return URL.createObjectURL(jpeg);
}
