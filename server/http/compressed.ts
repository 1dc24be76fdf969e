import type { Context } from 'hono';
import { accepts } from 'hono/accepts';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

/** Below this, a reply fits the first packets of a connection anyway. */
const WORTH_COMPRESSING = 4096;
const chunkSize = 256 * 1024;

// The quickest levels: on records, which are mostly ids, higher ones cost much and save little.
const encoders: Record<string, (text: string) => Promise<Buffer>> = {
  br: (text) =>
    promisify(brotliCompress)(text, { chunkSize, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } }),
  gzip: (text) => promisify(gzip)(text, { chunkSize, level: 1 }),
};

/** Replies with text that is already JSON. */
export async function compressedJson(http: Context, text: string): Promise<Response> {
  const headers = { 'Content-Type': 'application/json', Vary: 'Accept-Encoding' };
  const supports = text.length < WORTH_COMPRESSING ? [] : Object.keys(encoders);
  const encoding = accepts(http, { header: 'Accept-Encoding', supports, default: 'identity' });
  const packed = await encoders[encoding]?.(text);
  return packed
    ? http.body(new Uint8Array(packed), 200, { ...headers, 'Content-Encoding': encoding })
    : http.body(text, 200, headers);
}
