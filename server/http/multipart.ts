import { Busboy } from '@fastify/busboy';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { bodyWithin } from './input';
import { Refusal, tooLarge } from './refusal';

/** Room for the boundaries, headers and fields around the file. */
const WRAPPING_BYTES = 64 * 1024;

export interface FilePart {
  declaredType: string;
  /** Ends only once the whole request has arrived, and throws if it is cut short or too large. */
  chunks: AsyncIterable<Buffer>;
  /** Complete once `chunks` has ended, since a field may follow the file. */
  fields: Record<string, string>;
}

/** Finds the part named `file`, without holding it in memory. */
export function filePart(request: Request, limit: number): Promise<FilePart> {
  const malformed = (): Refusal =>
    new Refusal('invalid', 'Send multipart/form-data with the file in a part named "file".');
  const oversized = (): Refusal => tooLarge('A file', limit);
  const asRefusal = (error: unknown): Refusal => (error instanceof Refusal ? error : malformed());

  return new Promise<FilePart>((resolve, reject) => {
    const fields: FilePart['fields'] = {};
    const chunks = new PassThrough().on('error', reject);
    const fail = (error?: unknown): void => void chunks.destroy(asRefusal(error));
    let found = false;

    const parser = new Busboy({
      headers: { 'content-type': request.headers.get('content-type') ?? '' },
      limits: { fileSize: limit, fields: 16, fieldSize: 1024 },
    });
    parser.on('field', (name, value) => void (fields[name] = value));
    parser.on('file', (name, file, _fileName, _encoding, declaredType) => {
      file.on('error', fail);
      if (name !== 'file' || found) return void file.resume();
      found = true;
      file.on('limit', () => fail(oversized())).pipe(chunks, { end: false });
      // What a refusal leaves unread is let through, so that the sender gets to read the reply.
      chunks.on('close', () => file.unpipe().resume());
      resolve({ declaredType, chunks, fields });
    });
    pipeline(bodyWithin(request, limit + WRAPPING_BYTES, oversized), parser).then(
      () => (found ? chunks.end() : fail()),
      fail,
    );
  }).catch((error) => Promise.reject(asRefusal(error)));
}
