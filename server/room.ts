import { Refusal } from './http/refusal';
import { ORIGINALS } from './media/store';
import type { Services } from './services';

const GB = 2 ** 30;
const RECORDS_GB = 2;
/** Left free for the database, so that lending goes on when photos have filled the disk. */
const RESERVED_BYTES = GB / 4;
const MEASURE_EVERY_MS = 10 * 60_000;

/** Each refuses what would not fit. */
export interface Room {
  onDisk(): Promise<void>;
  forFile(orgId: string, bytes: number): Promise<void>;
  forRecords(orgId: string, bytes: number): Promise<void>;
}

export function createRoom({ db, media, now, log, policy }: Services): Room {
  /**
   * Measuring reads all that an organisation holds, so between times what arrives is added on.
   * The next measurement finds what other processes added, and drops what was counted twice.
   */
  function quota(
    what: 'files' | 'records',
    mostGb: number,
    measure: (orgId: string) => Promise<number>,
  ): Room['forFile'] {
    const readings = new Map<string, { at: number; measured: Promise<number>; added: number }>();
    return async (orgId, bytes) => {
      let reading = readings.get(orgId);
      if (!reading || now() - reading.at > MEASURE_EVERY_MS) {
        readings.set(orgId, (reading = { at: now(), measured: measure(orgId), added: 0 }));
        reading.measured.catch(() => readings.delete(orgId));
      }
      if ((await reading.measured) + reading.added + bytes > mostGb * GB) {
        log({ event: 'full', what, orgId });
        throw new Refusal('no_room', `An organisation can hold at most ${mostGb} GB of ${what}.`);
      }
      reading.added += bytes;
    };
  }

  return {
    async onDisk() {
      if ((await media.freeBytes()) >= RESERVED_BYTES) return;
      log({ event: 'full', what: 'disk' });
      throw new Refusal('no_room');
    },
    forFile: quota('files', policy.FILES_GB, (orgId) => media.bytesIn(`${ORIGINALS}/${orgId}`)),
    forRecords: quota('records', RECORDS_GB, async (orgId) => {
      const { size } = await db
        .selectFrom('records')
        .select(({ fn }) => fn.sum('size').as('size'))
        .where('org_id', '=', orgId)
        .executeTakeFirstOrThrow();
      return Number(size);
    }),
  };
}
