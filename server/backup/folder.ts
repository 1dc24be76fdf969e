import { constants, existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { openSqlite } from '../db/sqlite';
import type { Database } from '../db/tables';
import { explained } from '../explain';
import { ORIGINALS } from '../media/store';
import type { Settings } from '../settings';
import {
  DATABASE_FILE,
  layoutOf,
  MEDIA_FOLDER,
  openDatabase,
  PRIVATE_FOLDER,
  system,
} from '../system';
import { listSeats, type Seat } from '../team/seats';
import { checkFiles, CHECKSUMS, writeChecksums } from './checksums';
import { backUpDatabase, restoreDatabase } from './database';

const UPLOADS = `${MEDIA_FOLDER}/${ORIGINALS}`;

export interface Restored {
  /** The members and invites that now hold. */
  seats: Seat[];
  /** The uploads that the backup has lost. */
  damaged: string[];
}

/** The database's checksum is written last, so a backup that was cut short cannot be restored. */
export async function backUp(settings: Settings, folder: string): Promise<void> {
  const nothing = new Error('There is nothing to back up. Check DATA_DIR and DATABASE_URL.');
  const { DATA_DIR, DATABASE_URL } = settings;
  if (!existsSync(DATABASE_URL ? DATA_DIR : layoutOf(DATA_DIR).database)) throw nothing;

  await closing(await openDatabase(settings), async (live) => {
    if (await isEmpty(live)) throw nothing;
    await explained(`Cannot back up to ${folder}`, async () => {
      await mkdir(folder, PRIVATE_FOLDER);
      if ((await readdir(folder)).length > 0) {
        throw new Error('It is not empty. Give each backup a new folder.');
      }
      const backup = await openSqlite(layoutOf(folder).database);
      await closing(backup, () => backUpDatabase(live, backup));
      // Files are only ever added, so by now they include all that the copied records name.
      const uploads = await uploadsIn(DATA_DIR);
      await copyFiles(uploads, DATA_DIR, folder);
      await writeChecksums(folder, [...uploads, DATABASE_FILE]);
    });
  });
}

export async function restore(
  settings: Settings,
  folder: string,
  { replace }: { replace: boolean },
): Promise<Restored> {
  const { database } = layoutOf(folder);
  if (folder === settings.DATA_DIR) throw new Error(`${folder} is DATA_DIR, not a backup.`);
  if (!existsSync(folder)) throw new Error(`There is no folder ${folder}.`);
  if (!existsSync(join(folder, CHECKSUMS))) {
    throw new Error(`${folder} is not a backup, or not a finished one: it has no ${CHECKSUMS}.`);
  }
  const { sound, damaged } = await checkFiles(folder);
  if (!sound.includes(DATABASE_FILE)) {
    throw new Error(`${database} is damaged or missing. Nothing was changed. Try another backup.`);
  }
  const uploads = sound.filter((name) => name.startsWith(UPLOADS));

  return withDraft(settings.DATA_DIR, async (draft) => {
    // Opening a database upgrades it, and a backup may be read-only.
    await copyFile(database, draft);
    await chmod(draft, 0o600);
    const opened = await explained(`Cannot read ${database}`, () => openSqlite(draft));
    return closing(opened, async (backup) => {
      return closing(await openDatabase(settings), async (db) => {
        if (!replace && !(await isEmpty(db))) {
          throw new Error('This server already holds data. Add --replace to overwrite it.');
        }
        await copyFiles(uploads, folder, settings.DATA_DIR);
        await restoreDatabase({ ...system, db }, backup);
        return { seats: await listSeats(db), damaged };
      });
    });
  });
}

async function isEmpty(db: Database): Promise<boolean> {
  return !(await db.selectFrom('organisations').select('id').limit(1).executeTakeFirst());
}

async function uploadsIn(folder: string): Promise<string[]> {
  if (!existsSync(join(folder, UPLOADS))) return [];
  const names: string[][] = [];
  for (const org of await readdir(join(folder, UPLOADS), { withFileTypes: true })) {
    const files = org.isFile() ? [] : await readdir(join(folder, UPLOADS, org.name));
    names.push(files.map((file) => `${UPLOADS}/${org.name}/${file}`));
  }
  return names.flat();
}

/** A copy that is cut short never takes the place of a whole file. */
function copyFiles(names: string[], from: string, to: string): Promise<void> {
  return withDraft(to, async (draft) => {
    for (const name of names) {
      await mkdir(dirname(join(to, name)), PRIVATE_FOLDER);
      await copyFile(join(from, name), draft, constants.COPYFILE_FICLONE);
      await rename(draft, join(to, name));
    }
  });
}

function closing<Value>(db: Database, work: (db: Database) => Promise<Value>): Promise<Value> {
  return work(db).finally(() => db.destroy());
}

/** Lends a path for a file on the same disk as `folder`. */
async function withDraft<Value>(
  folder: string,
  work: (file: string) => Promise<Value>,
): Promise<Value> {
  await mkdir(folder, PRIVATE_FOLDER);
  const scratch = await mkdtemp(join(folder, 'partial-'));
  return work(join(scratch, 'draft')).finally(() => rm(scratch, { recursive: true }));
}
