import { join } from 'node:path';
import { version } from '../../package.json';
import * as commands from '../cli/commands';
import { readSettings, settingsSchema } from '../settings';
import { emptyFolder, runCommand, runningServer } from './harness';

describe('the command', () => {
  it('explains its commands and every setting', async () => {
    const { exitCode, output } = await runCommand(['--help']);
    expect(exitCode).toBe(0);
    for (const word of ['serve', 'backup', 'restore', ...Object.keys(settingsSchema.shape)]) {
      expect(output).toContain(`\n  ${word} `);
    }
    expect(output).not.toContain('undefined');
  });

  it('tells its version', async () => {
    expect(await runCommand(['-v'])).toEqual({ exitCode: 0, output: `${version}\n` });
  });

  it('ends with 2 and points to the help after a typing mistake', async () => {
    const output = expect.stringMatching(/^There is no command "bakcup".\nSee .* --help\n$/);
    expect(await runCommand(['bakcup'])).toEqual({ exitCode: 2, output });
  });

  it.each([
    ['backup', 'backup takes one folder.'],
    ['restore a b', 'restore takes one folder.'],
    ['backup a --replace', 'backup has no option "replace".'],
    ['--port 80', 'There is no option "port".'],
    ['serve data', 'serve takes no arguments.'],
  ])('refuses "%s"', async (line, message) => {
    await expect(commands.runCommand(line.split(' '), {})).rejects.toThrow(message);
  });

  it('says in one line why it cannot start', async () => {
    const DATA_DIR = await emptyFolder();
    const missing = join(DATA_DIR, 'missing');
    const cases = [
      [{ PORT: new URL((await runningServer()).url).port }, /^Cannot use HOST and PORT: .*in use/],
      [{ DATA_DIR: __filename }, /^Cannot use DATA_DIR: /],
      [{ TLS_CERT: __filename, TLS_KEY: __filename }, /^Cannot use TLS_CERT and TLS_KEY: /],
      [{ WEB_DIR: missing }, /^Cannot use WEB_DIR: /],
      [
        { DATABASE_URL: `postgres://a:hush@localhost/b?host=${missing}` },
        /^Cannot use DATABASE_URL: /,
      ],
    ];
    for (const [settings, message] of cases) {
      const { exitCode, output } = await runCommand([], { DATA_DIR, ...settings });
      expect([exitCode, ...output.split('\n')]).toEqual([1, expect.stringMatching(message), '']);
      expect(output).not.toContain('hush');
    }
  });
});

describe('settings', () => {
  it('keep the server on loopback unless told otherwise, and count blank as unset', () => {
    expect(readSettings({ HOST: ' ', PORT: '' })).toMatchObject({ HOST: '127.0.0.1', PORT: 8080 });
  });

  it.each([
    [{ PORT: 'eighty' }, 'PORT: '],
    [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL: Must start with postgres://'],
    [{ SMTP_URL: 'mail.example.com' }, 'SMTP_URL: Must start with smtp://'],
    [{ TLS_CERT: 'cert.pem' }, 'TLS_CERT and TLS_KEY: Set both or neither'],
  ])('refuse %j by name', (env, message) => {
    expect(() => readSettings(env)).toThrow(message);
  });
});
