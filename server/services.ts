import type { Assistant } from './ai/types';
import type { Database } from './db/tables';
import type { Log } from './log';
import type { Mailer } from './mail';
import type { MediaStore } from './media/store';

/** Everything that the routes need from outside the process. */
export interface Services {
  db: Database;
  media: MediaStore;
  mailer: Mailer;
  assistant: Assistant;
  log: Log;
  /** Shrinks a photo to the size of a list row. */
  thumbnail(photo: Buffer): Promise<Buffer>;
  now(): number;
  /** The source of ids, sign-in codes and tokens. */
  random: { int(below: number): number; uuid(): string };
}
