import type { Size } from './sizes';

/** Draws a picture at a size, and gives the address of the result. */
export function jpegOf(picture: CanvasImageSource, size: Size, quality: number): string {
  const canvas = Object.assign(document.createElement('canvas'), size);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('No canvas to draw on');
  // A JPEG would show transparent parts as black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, size.width, size.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(picture, 0, 0, size.width, size.height);
  // `toBlob` waits for idle time, which a live camera or a spinner can put off for seconds.
  return canvas.toDataURL('image/jpeg', quality);
}
