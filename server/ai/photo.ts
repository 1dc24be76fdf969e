import sharp, { type ResizeOptions, type Sharp } from 'sharp';

/** The photo as a viewer shows it, on white, within this many pixels. Null if it is damaged. */
export async function decodePhoto<Decoded>(
  photo: Buffer,
  pixels: number,
  output: (image: Sharp) => Promise<Decoded>,
): Promise<Decoded | null> {
  try {
    const image = sharp(photo, { autoOrient: true, failOn: 'error' });
    const { autoOrient: size } = await image.metadata();
    return await output(image.flatten({ background: 'white' }).resize(sizeWithin(size, pixels)));
  } catch {
    return null;
  }
}

export function sizeWithin(
  { width, height }: { width: number; height: number },
  pixels: number,
): ResizeOptions {
  const scale = Math.min(1, Math.sqrt(pixels / (width * height)));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale), fit: 'fill' };
}
