const EDGE = 320;
const MOST_PIXELS = 120_000_000;

export async function thumbnail(photo: Buffer): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  return sharp(photo, { autoOrient: true, limitInputPixels: MOST_PIXELS })
    .resize(EDGE, EDGE, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 70 })
    .toBuffer();
}
