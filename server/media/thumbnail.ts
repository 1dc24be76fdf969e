import sharp from 'sharp';

const EDGE = 320;
const MOST_PIXELS = 120_000_000;

export function thumbnail(photo: Buffer): Promise<Buffer> {
  return sharp(photo, { autoOrient: true, limitInputPixels: MOST_PIXELS })
    .resize(EDGE, EDGE, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 70 })
    .toBuffer();
}
