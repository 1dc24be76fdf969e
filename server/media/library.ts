import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { z } from 'zod';
import { derivedId } from '@/core/ids';
import * as field from '@/core/records/fields';
import { checked } from '../http/input';
import type { FilePart } from '../http/multipart';
import type { Backend } from '../http/route';
import { failure } from '../log';
import type { Services } from '../services';
import { fileTypeOf, SIGNATURE_BYTES, supportedFile, type FileType } from './fileTypes';
import { ORIGINALS, type StoredFile } from './store';

export const uploadFields = z.object({ id: field.id.optional() });

type Size = typeof ORIGINALS | 'thumb';

const keyOf = (size: Size, orgId: string, id: string): string =>
  `${size}/${orgId}/${id.toLowerCase()}`;

/** Gives the file's id: the sender's, or else one that follows from the content. */
export async function keepUpload(
  { media, room }: Backend,
  orgId: string,
  part: FilePart,
): Promise<string> {
  const content = createHash('sha256');
  // An id that comes before the file shows a repeat, which needs no room. A restore brings many.
  let id = uploadFields.safeParse(part.fields).data?.id ?? '';
  async function* admitted(): AsyncGenerator<Buffer> {
    const isRepeat = id && (await media.find(keyOf(ORIGINALS, orgId, id)));
    for await (const chunk of supportedFile(part)) {
      if (isRepeat) continue;
      await room.onDisk();
      await room.forFile(orgId, chunk.length);
      content.update(chunk);
      yield chunk;
    }
  }
  await media.put(admitted(), () => {
    id ||=
      checked(uploadFields, part.fields).id ?? derivedId('media', orgId, content.digest('hex'));
    return keyOf(ORIGINALS, orgId, id);
  });
  return id;
}

/** A thumbnail is made when first asked for. What cannot be shrunk is given as it is. */
export async function findFile(
  { media, thumbnail, log }: Services,
  orgId: string,
  id: string,
  size: Size,
): Promise<(StoredFile & FileType) | undefined> {
  const find = async (wanted: Size): Promise<(StoredFile & FileType) | undefined> => {
    const file = await media.find(keyOf(wanted, orgId, id));
    return file && { ...file, ...fileTypeOf(await buffer(file.read(SIGNATURE_BYTES))) };
  };
  const ready = await find(size);
  if (ready || size === ORIGINALS) return ready;

  const original = await find(ORIGINALS);
  if (original?.kind !== 'photo') return original;
  try {
    const small = await thumbnail(await buffer(original.read()));
    await media.put(Readable.from([small]), () => keyOf(size, orgId, id));
  } catch (error) {
    log(failure('thumbnail', error));
    return original;
  }
  return find(size);
}
