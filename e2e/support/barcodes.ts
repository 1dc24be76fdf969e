import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes, writeBarcode } from 'zxing-wasm/full';

export type Symbology = 'QRCode' | 'Code128' | 'Code39' | 'EAN13' | 'UPCA' | 'DataMatrix';

// Left alone, it fetches its engine from a CDN.
const engine = readFileSync(require.resolve('zxing-wasm/full/zxing_full.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(engine).buffer } });

/** A PNG with one pixel to a module. */
export async function drawCode(code: string, format: Symbology): Promise<Buffer> {
  const { image, error } = await writeBarcode(code, { format, scale: 1 });
  if (!image) throw new Error(error);
  return Buffer.from(await image.arrayBuffer());
}

export async function codesIn(picture: Buffer): Promise<string[]> {
  return (await readBarcodes(new Uint8Array(picture))).map(({ text }) => text);
}
