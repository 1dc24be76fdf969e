import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

/** In the format that `sha256sum --check` reads. */
export const CHECKSUMS = 'SHA256SUMS';

async function checksumOf(file: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
}

export async function writeChecksums(folder: string, names: string[]): Promise<void> {
  let lines = '';
  for (const name of names) lines += `${await checksumOf(join(folder, name))}  ${name}\n`;
  await writeFile(join(folder, CHECKSUMS), lines);
}

/** Sorts the listed files. One that is missing counts as damaged. */
export async function checkFiles(folder: string): Promise<Record<'sound' | 'damaged', string[]>> {
  const lines = await readFile(join(folder, CHECKSUMS), 'utf8');
  const sound: string[] = [];
  const damaged: string[] = [];
  for (const [, listed, name = ''] of lines.matchAll(/^(\w{64}) {2}([\w/-]+(?:\.db)?)$/gm)) {
    const found = await checksumOf(join(folder, name)).catch(() => undefined);
    (found === listed ? sound : damaged).push(name);
  }
  return { sound, damaged };
}
