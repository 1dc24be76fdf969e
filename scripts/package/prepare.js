// `prepare` is the only script that npm runs both for `npm pack` and for an install from git. It
// also runs after `npm ci`, which needs no build and may have left out tsx, hence plain JavaScript.
const { execSync } = require('node:child_process');
const { existsSync } = require('node:fs');

const packing = 'npm_package_resolved' in process.env;

if (packing && !existsSync('node_modules/tsx')) {
  console.error(
    'The build tools are missing. In a checkout, run `npm ci` first. npm leaves them out of a\n' +
      'global install from git: run `npm pack <git URL>` and install the file that it makes.',
  );
  process.exitCode = 1;
} else if (packing) {
  execSync('tsx scripts/package/build.ts', { stdio: 'inherit' });
}
