import sharp from 'sharp';
import { seededRandom } from './random';

// A font that is installed with the project, so that every machine draws the same picture.
const fontfile = require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');

/** Pango markup, in black on white paper. */
export async function printed(markup: string, font = 'Inter Medium'): Promise<Buffer> {
  const text = sharp({ text: { text: markup, font, fontfile, dpi: 170, spacing: 6, rgba: true } });
  return sharp(await text.png().toBuffer())
    .flatten({ background: 'white' })
    .extend({ top: 70, bottom: 70, left: 40, right: 40, background: 'white' })
    .png()
    .toBuffer();
}

export function tillRoll(text: string, font?: string): Promise<Buffer> {
  const columns = text.replace(/ {2,}/g, (gap) => '\u2007'.repeat(gap.length));
  return printed(columns.replaceAll('&', '&amp;').replaceAll('<', '&lt;'), font);
}

/** The paper as a phone sees it: turned, on a grained table, half in shadow, soft and noisy. */
export async function photographed(paper: Buffer, { turn = 0, table = 90 } = {}): Promise<Buffer> {
  const background = { r: 0, g: 0, b: 0, alpha: 0 };
  const { data, info } = await sharp(await sharp(paper).ensureAlpha().png().toBuffer())
    .rotate(turn, { background })
    .extend({ top: 120, bottom: 180, left: 200, right: 140, background })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const random = seededRandom(width);
  const pixels = new Uint8ClampedArray(width * height);
  const { sin, tanh } = Math;
  for (let at = 0; at < pixels.length; at++) {
    const x = at % width;
    const y = (at - x) / width;
    const cover = data.readUInt8(at * 4 + 3) / 255;
    const wood = table * (1 + 0.25 * sin(x / 3 + 4 * sin(y / 40)) * sin(y / 9 + x / 50));
    const light = 0.78 + 0.2 * tanh((x + y / 2 - width * 0.8) / 60);
    pixels[at] =
      (cover * (60 + data.readUInt8(at * 4) * 0.72) + (1 - cover) * wood) * light + random.int(20);
  }
  return sharp(pixels, { raw: { width, height, channels: 1 } })
    .blur(0.8)
    .jpeg({ quality: 75 })
    .toBuffer();
}
