import { ensureWebBuild, webDir } from './web/build';

async function start(): Promise<void> {
  await ensureWebBuild();
  process.env.WEB_DIR = webDir;
  await import('../server/main');
}

void start();
