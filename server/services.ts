import type { Assistant } from './ai/types';
import type { Database } from './db/tables';
import type { Log } from './log';
import type { Mailer } from './mail';
import type { MediaStore } from './media/store';
import type { Settings } from './settings';

/** Everything that the routes need from outside the process. */
export interface Services {
  db: Database;
  media: MediaStore;
  mailer: Mailer;
  assistant: Assistant;
  log: Log;
  policy: Pick<Settings, 'FOUNDERS' | 'FILES_GB'>;
  /** Shrinks a photo to the size of a list row. */
  thumbnail(photo: Buffer): Promise<Buffer>;
  now(): number;
  /** The source of ids, sign-in codes and tokens. */
  random: { int(below: number): number; uuid(): string };
}
