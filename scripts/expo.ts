import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

export const projectRoot = resolve(__dirname, '..');

/** Runs `expo export`, which then needs no network and reports to no one. */
export function expoExport(outputDir: string, options: string[]): void {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--output-dir', outputDir, ...options],
    {
      cwd: projectRoot,
      // Progress goes to stderr, since `npm pack` gives its result on stdout.
      stdio: ['ignore', process.stderr, process.stderr],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
    },
  );
}
