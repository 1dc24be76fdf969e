import { constants, existsSync } from 'node:fs';
import { chmod, copyFile, cp, mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { openSqlite } from '../db/sqlite';
import type { Database } from '../db/tables';
import { explained } from '../explain';
import { ORIGINALS } from '../media/store';
import type { Settings } from '../settings';
import { layoutOf, openDatabase, PRIVATE_FOLDER, system } from '../system';
import { listSeats, type Seat } from '../team/seats';
import { backUpDatabase, restoreDatabase } from './database';

/** The database gets its name last, so a backup that was cut short cannot be restored. */
export async function backUp(settings: Settings, folder: string): Promise<void> {
  const nothing = new Error('There is nothing to back up. Check DATA_DIR and DATABASE_URL.');
  const { DATA_DIR, DATABASE_URL } = settings;
  if (!existsSync(DATABASE_URL ? DATA_DIR : layoutOf(DATA_DIR).database)) throw nothing;

  await closing(await openDatabase(settings), async (live) => {
    if (await isEmpty(live)) throw nothing;
    if (existsSync(folder) && (await readdir(folder)).length > 0) {
      throw new Error(`${folder} is not empty. Give each backup a new folder.`);
    }
    await withDraft(folder, async (draft) => {
      await closing(await openSqlite(draft), (backup) => backUpDatabase(live, backup));
      // Files are only ever added, so by now they include all that the copied records name.
      await copyUploads(DATA_DIR, folder);
      await rename(draft, layoutOf(folder).database);
    });
  });
}

/** Gives the members and invites that now hold. */
export async function restore(
  settings: Settings,
  folder: string,
  { replace }: { replace: boolean },
): Promise<Seat[]> {
  const { database } = layoutOf(folder);
  if (!existsSync(database)) throw new Error(`${folder} is not a backup: ${database} is missing.`);
  if (folder === settings.DATA_DIR) throw new Error(`${folder} is DATA_DIR, not a backup.`);

  return withDraft(settings.DATA_DIR, async (draft) => {
    // Opening a database upgrades it, and a backup may be read-only.
    await copyFile(database, draft);
    await chmod(draft, 0o600);
    const opened = await explained(`Cannot read ${database}`, () => openSqlite(draft));
    return closing(opened, async (backup) => {
      if (await isEmpty(backup)) throw new Error(`${database} holds no organisation.`);
      return closing(await openDatabase(settings), async (db) => {
        if (!replace && !(await isEmpty(db))) {
          throw new Error('This server already holds data. Add --replace to overwrite it.');
        }
        await copyUploads(folder, settings.DATA_DIR);
        await restoreDatabase({ ...system, db }, backup);
        return listSeats(db);
      });
    });
  });
}

async function isEmpty(db: Database): Promise<boolean> {
  return !(await db.selectFrom('organisations').select('id').limit(1).executeTakeFirst());
}

async function copyUploads(from: string, to: string): Promise<void> {
  const uploadsIn = (folder: string): string => join(layoutOf(folder).media, ORIGINALS);
  if (!existsSync(uploadsIn(from))) return;
  await cp(uploadsIn(from), uploadsIn(to), { recursive: true, mode: constants.COPYFILE_FICLONE });
}

function closing<Value>(db: Database, work: (db: Database) => Promise<Value>): Promise<Value> {
  return work(db).finally(() => db.destroy());
}

/** Lends a path for a database on the same disk as `folder`. */
async function withDraft<Value>(
  folder: string,
  work: (file: string) => Promise<Value>,
): Promise<Value> {
  await mkdir(folder, PRIVATE_FOLDER);
  const scratch = await mkdtemp(join(folder, 'partial-'));
  return work(layoutOf(scratch).database).finally(() => rm(scratch, { recursive: true }));
}
