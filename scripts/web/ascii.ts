import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const escaped = (letter: string): string =>
  `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`;

/**
 * One letter outside ASCII doubles the time that a browser takes to read a script. The minifier
 * leaves them only in comments and tagged templates. In markup or a pattern an escape is the same.
 */
export async function escapeScripts(folder: string): Promise<void> {
  const scripts = join(folder, '_expo', 'static', 'js', 'web');
  for (const name of await readdir(scripts)) {
    const file = join(scripts, name);
    await writeFile(file, (await readFile(file, 'utf8')).replace(/[\u0080-\uffff]/g, escaped));
  }
}
