import { build } from 'esbuild';
import { bin, name } from '../../package.json';
import { projectRoot } from '../expo';
import { ensureWebBuild } from '../web/build';

async function buildPackage(): Promise<void> {
  await ensureWebBuild();
  await build({
    absWorkingDir: projectRoot,
    entryPoints: ['scripts/package/command.ts'],
    outfile: bin[name as keyof typeof bin],
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
  });
}

void buildPackage();
