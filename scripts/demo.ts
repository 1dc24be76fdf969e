import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { startServer } from '@server/listen';
import { demo, seedDemo } from './demo/seed';
import { projectRoot } from './expo';
import { ensureWebBuild, webDir } from './web/build';

const dataDir = join(projectRoot, 'demo-data');

async function main(): Promise<void> {
  const { reset } = parseArgs({ options: { reset: { type: 'boolean' } } }).values;
  await ensureWebBuild();
  if (reset || !existsSync(dataDir)) {
    console.log('Stocking the demo warehouse…');
    // Filled aside, so that an interrupted run leaves no half-made demo.
    const draft = `${dataDir}-next`;
    for (const folder of [draft, dataDir]) await rm(folder, { recursive: true, force: true });
    await seedDemo(draft);
    await rename(draft, dataDir);
  }

  // Nothing else is inherited, so the demo never reaches a real database or mail server.
  const address = { HOST: process.env.HOST, PORT: process.env.PORT ?? '8090' };
  const { url } = await startServer({ ...address, DATA_DIR: dataDir, WEB_DIR: webDir });
  console.log(`
${demo.name} is open at ${url}

Sign in as ${demo.admin} (admin) or ${demo.member} (member).
The sign-in code appears below when you ask for it.
Your changes are kept in demo-data. To start afresh: npm run demo -- --reset
`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
