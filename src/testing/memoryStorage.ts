import type { KeyValueStore } from '@/services/storage/types';

export function memoryStorage(entries = new Map<string, string>()): KeyValueStore {
  return {
    getAllKeys: async () => [...entries.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, entries.get(key) ?? null])),
    async setMany(batch) {
      for (const [key, value] of Object.entries(batch)) entries.set(key, value);
    },
    async removeMany(keys) {
      for (const key of keys) entries.delete(key);
    },
  };
}
