import { inBatches } from '@/core/batches';
import type { KeyValueStore } from '@/services/storage/types';
import type { DeviceData } from '../state';
import { replayQueue } from '../sync/rebase';
import { BATCH_KEYS, decode, EMPTY_ENTRY, encode } from './entries';

/** A redux-persist storage engine that writes only the pages that changed. */
interface Engine {
  getItem(): Promise<{ data: DeviceData }>;
  setItem(key: string, state: { data: DeviceData }): Promise<void>;
  removeItem(): Promise<void>;
  /** Why the load failed, if it did. */
  loadError(): unknown;
  /** Writes whatever is outstanding, and tells whether it is now stored. */
  save(): Promise<boolean>;
}

export function createEngine(
  storage: KeyValueStore,
  fresh: DeviceData,
  onSaved: (succeeded: boolean) => void,
): Engine {
  const storedKeys = new Set<string>();
  /** What storage is known to hold. Nothing is written until a good load has set it. */
  let stored: DeviceData | undefined;
  /** A save that failed part of the way. It is finished first, so `stored` stays the truth. */
  let unfinished: DeviceData | undefined;
  let wanted: DeviceData | undefined;
  let writing = Promise.resolve(true);
  let loadError: unknown;

  async function write(data: DeviceData): Promise<void> {
    let batches = 0;
    for (const batch of encode(stored, data, storedKeys)) {
      if (batches++ > 0) unfinished = data;
      await storage.setMany(Object.fromEntries(batch));
      for (const [key] of batch) storedKeys.add(key);
    }
    stored = data;
    unfinished = undefined;
  }

  async function load(): Promise<DeviceData> {
    const entries: Record<string, string | null> = {};
    const keys = await storage.getAllKeys();
    if (keys.length === 0) return write(fresh).then(() => fresh);
    for (const batch of inBatches(keys, BATCH_KEYS))
      Object.assign(entries, await storage.getMany(batch));
    const data = decode(entries);
    for (const key of keys) if (entries[key] !== EMPTY_ENTRY) storedKeys.add(key);
    const emptied = keys.filter((key) => !storedKeys.has(key)).slice(0, BATCH_KEYS);
    // Only tidying: an emptied entry that stays does no harm.
    if (emptied.length > 0) await storage.removeMany(emptied).catch(() => undefined);
    const replayed = replayQueue(data);
    stored = data;
    return replayed;
  }

  async function catchUp(): Promise<boolean> {
    if (!stored) return false;
    try {
      if (unfinished) await write(unfinished);
      if (wanted && wanted !== stored) await write(wanted);
    } catch {
      onSaved(false);
      return false;
    }
    onSaved(true);
    return true;
  }

  const save = (): Promise<boolean> => (writing = writing.then(catchUp));

  return {
    getItem: () =>
      load().then(
        (data) => ({ data }),
        (error: unknown) => Promise.reject((loadError = error ?? new Error('Unreadable'))),
      ),
    async setItem(_key, { data }) {
      wanted = data;
      await save();
    },
    removeItem: () => Promise.reject(new Error('Stored work is never purged')),
    loadError: () => loadError,
    save,
  };
}
