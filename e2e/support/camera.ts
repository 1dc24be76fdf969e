import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { drawCode, type Symbology } from './barcodes';

const WIDTH = 640;
const HEIGHT = 480;
const HEADER = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
const NO_COLOUR = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
const BARE_WALL = Buffer.alloc(WIDTH * HEIGHT, 110);

/** A video file of one frame, which Chromium takes for a camera and reads anew for each frame. */
export interface FakeCamera {
  flags: string[];
  /** Holds a label of `code` before the lens, or with null takes it away. */
  show(code: string | null, format?: Symbology): Promise<void>;
}

async function pictureOf(code: string, format: Symbology = 'QRCode'): Promise<Buffer> {
  const margin = HEIGHT / 4;
  return sharp(await drawCode(code, format))
    .resize(WIDTH, HEIGHT / 2, { fit: 'contain', background: 'white', kernel: 'nearest' })
    .extend({ top: margin, bottom: margin, background: 'white' })
    .extractChannel(0)
    .raw()
    .toBuffer();
}

export async function createCamera(file: string): Promise<FakeCamera> {
  const write = (picture: Buffer, flag: string): Promise<void> =>
    writeFile(file, Buffer.concat([HEADER, picture, NO_COLOUR]), { flag });
  await write(BARE_WALL, 'w');
  return {
    flags: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`],
    // Written in place, since Chromium holds the file open.
    show: async (code, format) =>
      write(code === null ? BARE_WALL : await pictureOf(code, format), 'r+'),
  };
}
