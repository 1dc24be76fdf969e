export const PHOTO_EDGE = 1400;
export const THUMBNAIL_EDGE = 320;
export const JPEG_QUALITY = 0.8;

export interface Size {
  width: number;
  height: number;
}

/** Scales down to a long edge, and never up. */
export function fitWithin({ width, height }: Size, longEdge: number): Size {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  const scaled = (edge: number): number => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}
