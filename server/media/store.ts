import { randomUUID } from 'node:crypto';
import { createReadStream, existsSync, statSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat, statfs, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';

/** The folder of uploads within the store. All else there can be made again. */
export const ORIGINALS = 'full';

const PARTIAL = 'partial';
const ABANDONED_AFTER_MS = 24 * 60 * 60_000;

export interface StoredFile {
  size: number;
  /** The whole file, or its first `length` bytes. */
  read(length?: number): Readable;
}

/** Files by key. A file appears whole or not at all, and the first one under a key stays. */
export interface MediaStore {
  /** The key is asked for last, since it may depend on the content or follow it in a request. */
  put(chunks: AsyncIterable<Uint8Array>, key: () => string): Promise<void>;
  find(key: string): Promise<StoredFile | undefined>;
  /** The size of the files directly under a key. */
  bytesIn(key: string): Promise<number>;
  freeBytes(): Promise<number>;
}

export function folderStore(folder: string): MediaStore {
  return {
    async put(chunks, key) {
      const partial = join(folder, PARTIAL, randomUUID());
      await mkdir(dirname(partial), { recursive: true });
      try {
        await writeFile(partial, chunks, { flush: true });
        const path = join(folder, key());
        if (existsSync(path)) return;
        await mkdir(dirname(path), { recursive: true });
        await rename(partial, path);
        await flushFolder(dirname(path));
      } finally {
        await rm(partial, { force: true });
      }
    },
    async find(key) {
      const path = join(folder, key);
      const size = statSync(path, { throwIfNoEntry: false })?.size;
      if (size === undefined) return undefined;
      return { size, read: (length = Infinity) => createReadStream(path, { end: length - 1 }) };
    },
    async bytesIn(key) {
      const path = join(folder, key);
      if (!existsSync(path)) return 0;
      let bytes = 0;
      for (const name of await readdir(path)) bytes += (await stat(join(path, name))).size;
      return bytes;
    },
    async freeBytes() {
      const { bavail, bsize } = await statfs(existsSync(folder) ? folder : dirname(folder));
      return bavail * bsize;
    },
  };
}

/** Goes by age, since another process may be receiving a file into the same folder. */
export async function removeAbandonedUploads(folder: string, now: number): Promise<void> {
  const partials = join(folder, PARTIAL);
  if (!existsSync(partials)) return;
  for (const name of await readdir(partials)) {
    const path = join(partials, name);
    const writtenAt = statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? now;
    if (now - writtenAt > ABANDONED_AFTER_MS) await rm(path, { force: true });
  }
}

/** Makes a new name survive a power cut. Windows has no such call. */
async function flushFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}
