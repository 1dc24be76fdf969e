import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expoExport, projectRoot } from '../expo';
import { escapeScripts } from './ascii';
import { sourceFingerprint } from './fingerprint';
import { writeManifest, writeServiceWorker } from './installable';

export const webDir = join(projectRoot, 'dist', 'web');

const FINGERPRINT_FILE = '.fingerprint';

/** Builds the web app, unless the build is already that of these sources. */
export async function ensureWebBuild(): Promise<void> {
  const fingerprint = sourceFingerprint();
  const built = await readFile(join(webDir, FINGERPRINT_FILE), 'utf8').catch(() => null);
  if (built === fingerprint) return;

  console.error('Building the web app. The first time takes a minute or two.');
  // Built aside, so that a failure leaves the last build in place.
  const draft = `${webDir}-next`;
  expoExport(draft, ['--platform=web']);
  await escapeScripts(draft);
  await writeManifest(draft);
  await writeServiceWorker(draft);
  await writeFile(join(draft, FINGERPRINT_FILE), fingerprint);
  await rm(webDir, { recursive: true, force: true });
  await rename(draft, webDir);
}
