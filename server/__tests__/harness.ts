import { createMemoryServer } from '@/testing/memoryServer';
import { scratchData } from '@/testing/scratchData';
import { spawnCommand, spawnServer } from '@/testing/serverProcess';
import { folderStore } from '../media/store';
import { thumbnail } from '../media/thumbnail';
import { readSettings } from '../settings';
import { layoutOf, openDatabase } from '../system';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

const cleanUps = [];
afterEach(async () => {
  while (cleanUps.length > 0) await cleanUps.pop()();
});

export function afterTest(cleanUp) {
  cleanUps.push(cleanUp);
}

/** The settings of an empty data folder and database that last for one test. */
export async function emptyData(kind = 'SQLite') {
  const { settings, remove } = await scratchData(kind);
  afterTest(remove);
  return settings;
}

export async function emptyFolder() {
  return (await emptyData()).DATA_DIR;
}

/** The routes on a real database and folder, without a socket, and with a clock to move. */
export async function routesOn(kind, more = {}) {
  const settings = readSettings({ ...(await emptyData(kind)), ...more });
  const { media } = layoutOf(settings.DATA_DIR);
  const logged = [];
  let skipped = 0;
  const server = await createMemoryServer({
    db: await openDatabase(settings),
    media: folderStore(media),
    thumbnail,
    policy: settings,
    now: () => Date.now() + skipped,
    log: (entry) => logged.push(entry),
  });
  afterTest(server.close);
  return {
    ...server,
    logged,
    mediaFolder: media,
    codeFor: async (email) => server.codes.get(email),
    wait: (ms) => (skipped += ms),
    rows: (table) => server.services.db.selectFrom(table).selectAll().execute(),
  };
}

export async function runningServer(settings = {}) {
  const server = await spawnServer({
    DATA_DIR: settings.DATA_DIR ?? (await emptyFolder()),
    ...settings,
  });
  afterTest(() => server.stop('SIGKILL'));
  return server;
}

export async function runCommand(args, settings = {}) {
  const command = spawnCommand(args, settings);
  afterTest(() => command.stop('SIGKILL'));
  return { exitCode: await command.exitCode, output: command.output() };
}

export function times(count, make) {
  return Array.from({ length: count }, (_, index) => make(index));
}

export const PDF = Buffer.from('%PDF-1.4\nHow to raise the marquee\n%%EOF');

export function upload(bytes, { type = 'application/octet-stream', id } = {}) {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type }), 'upload');
  if (id) form.append('id', id);
  return form;
}

export async function bytesOf(response) {
  return Buffer.from(await (await response).arrayBuffer());
}
