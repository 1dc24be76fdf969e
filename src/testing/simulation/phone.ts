/** A real device store whose network, disk and clock are in the simulation's hands. */
import type { Change } from '@/core/sync/change';
import { createApi, type ApiResult } from '@/services/api/client';
import type { KeyValueStore } from '@/services/storage/types';
import { openDevice, type Device } from '@/store/device';
import { syncOnce } from '@/store/sync/syncOnce';
import { unwrap } from '../crew';
import { adapterFor } from '../fakeHost';
import { memoryStorage } from '../memoryStorage';
import type { Journal } from './journal';

export interface Request {
  url: string;
  init: RequestInit;
  /** An answer that has left the server and not arrived yet. */
  reply?: Response;
}

export interface Owner {
  email: string;
  userId: string;
  token?: string;
}

/** A stuck disk never answers. Its last batch lands whole or not at all, as a transaction does. */
type Disk = 'working' | 'failing' | 'stuckBefore' | 'stuckAfter';

/** One run of the app. Each call returns once the app is at rest, so a seed always replays. */
export interface Phone {
  device: Device;
  disk: Disk;
  request: Request | null;
  /** How the last sync ended. */
  outcome: ApiResult<void> | null;
  /** Tells whether all is stored. */
  save(): Promise<boolean>;
  /** Runs up to the first request. */
  startSync(): Promise<void>;
  /** Null breaks the connection. Runs up to the next request, or to the end of the sync. */
  answer(response: Response | null): Promise<void>;
}

interface Setting {
  owner: Owner;
  stored: Map<string, string>;
  journal: Journal;
  now(): number;
  newId(): string;
}

export async function launch({ owner, stored, journal, now, newId }: Setting): Promise<Phone> {
  const memory = memoryStorage(stored);
  const state: Pick<Phone, 'disk'> = { disk: 'working' };
  let stick = (): void => undefined;
  const stuck = new Promise<void>((resolve) => (stick = resolve));
  const storage: KeyValueStore = {
    ...memory,
    async setMany(batch) {
      const { disk } = state;
      if (disk === 'failing') throw new Error('The disk is full');
      if (disk !== 'stuckBefore') await memory.setMany(batch);
      if (disk !== 'working') await new Promise(() => stick());
    },
  };

  const device = unwrap(await openDevice(storage, owner.userId, { now, newId }));
  let unsaved: Change[] = [];
  device.onCommit((changes) => {
    journal.wrote(changes);
    unsaved.push(...changes);
  });

  let endRequest = (_response: Response | null): void => undefined;
  let rest = (): void => undefined;
  async function untilAtRest(start: () => void): Promise<void> {
    phone.request = null;
    await new Promise<void>((resolve) => {
      rest = resolve;
      start();
    });
    await phone.save();
  }

  const adapter = adapterFor(
    (url, init) =>
      new Promise((resolve, reject) => {
        endRequest = (reply) => (reply ? resolve(reply) : reject(new Error('Lost')));
        phone.request = { url, init };
        rest();
      }),
  );

  const phone: Phone = Object.assign(state, {
    device,
    request: null,
    outcome: null,
    async save() {
      if (!(await Promise.race([device.saved(), stuck]))) return false;
      journal.saved(unsaved);
      unsaved = [];
      return true;
    },
    startSync: () =>
      untilAtRest(async () => {
        const api = createApi({ serverUrl: 'http://localhost', token: owner.token }, adapter);
        phone.outcome = await syncOnce(device, api);
        rest();
      }),
    answer: (response: Response | null) => untilAtRest(() => endRequest(response)),
  });
  await phone.save();
  return phone;
}
