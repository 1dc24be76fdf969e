import sharp, { type Sharp } from 'sharp';
import { sizeWithin } from '../photo';

/** One byte a pixel, from black (0) to white (255). */
export interface Grey {
  data: Buffer;
  width: number;
  height: number;
}

const LIGHT_MAP_PIXELS = 160 * 160;

export function open({ data, width, height }: Grey): Sharp {
  return sharp(data, { raw: { width, height, channels: 1 } });
}

export async function toGrey(image: Sharp): Promise<Grey> {
  const { data, info } = await image
    .removeAlpha()
    .toColourspace('b-w')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function shrink(image: Grey, pixels: number): Promise<Grey> {
  return toGrey(open(image).resize(sizeWithin(image, pixels)));
}

/** Divides out shadows and the table beneath, which leaves dark marks on white. */
export async function evenLight(image: Grey): Promise<Grey> {
  const { width, height } = image;
  const light = await toGrey(open(await shrink(image, LIGHT_MAP_PIXELS)).median(11));
  const shade = await toGrey(open(light).resize({ width, height, fit: 'fill' }).negate());
  const raw = { width, height, channels: 1 } as const;
  return toGrey(open(image).composite([{ input: shade.data, raw, blend: 'colour-dodge' }]));
}

/** Makes faint marks three times as dark. */
export async function darken(image: Grey): Promise<Grey> {
  return toGrey(open(await evenLight(image)).linear(3, -2 * 255));
}
