import { TextDecoder } from 'node:util';
import type { FilePart } from '../http/multipart';
import { Refusal } from '../http/refusal';

export const SIGNATURE_BYTES = 1024;

export interface FileType {
  kind: 'photo' | 'pdf' | 'note';
  mimeType: string;
}

const NOTE: FileType = { kind: 'note', mimeType: 'text/plain; charset=utf-8' };

const signatures: [RegExp, FileType][] = [
  [/^\xff\xd8\xff/, { kind: 'photo', mimeType: 'image/jpeg' }],
  [/^\x89PNG\r\n/, { kind: 'photo', mimeType: 'image/png' }],
  [/^RIFF.{4}WEBP/s, { kind: 'photo', mimeType: 'image/webp' }],
  [/^GIF8[79]a/, { kind: 'photo', mimeType: 'image/gif' }],
  [/^.{4}ftypavif/s, { kind: 'photo', mimeType: 'image/avif' }],
  [/^.{4}ftyp(hei[cx]|mif1)/s, { kind: 'photo', mimeType: 'image/heic' }],
  // Readers accept a PDF whose header is anywhere in its first kilobyte.
  [/%PDF-\d/, { kind: 'pdf', mimeType: 'application/pdf' }],
];

/** Goes by a file's first bytes. Notes have no signature, so whatever else it is counts as one. */
export function fileTypeOf(start: Buffer): FileType {
  const text = start.toString('latin1', 0, SIGNATURE_BYTES);
  return signatures.find(([signature]) => signature.test(text))?.[1] ?? NOTE;
}

/** Passes a photo, a PDF or a note through, and refuses anything else as soon as that shows. */
export async function* supportedFile({ chunks, declaredType }: FilePart): AsyncGenerator<Buffer> {
  const text = new TextDecoder('utf-8', { fatal: true });
  const readsAsText = (chunk: Buffer): boolean => {
    try {
      return !text.decode(chunk, { stream: true }).includes('\0');
    } catch {
      return false;
    }
  };
  const sentAsNote = /^text\/(plain|markdown)$/.test(declaredType);

  let type: FileType | undefined;
  for await (const chunk of withWholeSignature(chunks)) {
    type ??= fileTypeOf(chunk);
    if (type === NOTE && !(sentAsNote && readsAsText(chunk))) throw new Refusal('unsupported_file');
    yield chunk;
  }
  if (!type) throw new Refusal('invalid', 'The file is empty.');
}

/** Joins the first chunks until they can hold any signature. */
async function* withWholeSignature(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let start = Buffer.alloc(0);
  for await (const chunk of chunks) {
    if (start.length >= SIGNATURE_BYTES) yield chunk;
    else if ((start = Buffer.concat([start, chunk])).length >= SIGNATURE_BYTES) yield start;
  }
  if (start.length > 0 && start.length < SIGNATURE_BYTES) yield start;
}
