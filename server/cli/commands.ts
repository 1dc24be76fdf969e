import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { version } from '../../package.json';
import { backUp, restore, type Restored } from '../backup/folder';
import { startServer } from '../listen';
import { readSettings, type Environment } from '../settings';
import { help, UsageError } from './help';

const options = {
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
  replace: { type: 'boolean' },
} as const;

export async function runCommand(args: string[], env: Environment): Promise<void> {
  const { values, positionals } = parseArgs({ args, options, strict: false });
  if (values.help) return console.log(help);
  if (values.version) return console.log(version);

  const [command = 'serve', ...operands] = positionals;
  const stray = Object.keys(values).find((name) => !Object.hasOwn(options, name));
  if (stray) throw new UsageError(`There is no option "${stray}".`);
  if (values.replace && command !== 'restore') {
    throw new UsageError(`${command} has no option "replace".`);
  }

  const folder = (): string => {
    if (operands.length !== 1 || !operands[0]) throw new UsageError(`${command} takes one folder.`);
    return resolve(operands[0]);
  };

  switch (command) {
    case 'serve':
      if (operands.length > 0) throw new UsageError('serve takes no arguments.');
      return serve(env);
    case 'backup':
      await backUp(readSettings(env), folder());
      return console.log(`Backed up to ${folder()}`);
    case 'restore':
      return reportRestore(
        await restore(readSettings(env), folder(), { replace: values.replace === true }),
      );
    default:
      throw new UsageError(`There is no command "${command}".`);
  }
}

async function serve(env: Environment): Promise<void> {
  const server = await startServer(env);
  const asked = new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
  console.log(`Listening on ${server.url}`);
  if (!readSettings(env).SMTP_URL) console.log('SMTP_URL is not set, so codes appear here.');
  await asked;
  await server.stop();
}

function reportRestore({ seats, damaged }: Restored): void {
  console.log('Restored. Everyone must sign in again; their devices then send what they hold.');
  console.log('Check these members: anyone removed since the backup has access again.');
  seats.forEach(({ orgId, orgName, email, role, status }, index) => {
    // A name is a user's text, and control characters would be the terminal's to obey.
    if (orgId !== seats[index - 1]?.orgId) console.log(`\n${orgName.replace(/\p{Cc}/gu, ' ')}`);
    console.log(`  ${email} (${status === 'invited' ? `invited as ${role}` : role})`);
  });
  if (damaged.length === 0) return;
  throw new Error(
    `\nLeft out, being damaged or missing in the backup:\n  ${damaged.join('\n  ')}\n` +
      'All else is restored. Devices that hold these files will send them again.',
  );
}
