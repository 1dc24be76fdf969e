import { codeKey, heldCodeKey } from '../catalogue/codeKey';
import { parentIdOf, specOf, type AnyRecord } from '../records/registry';
import type { Change } from './change';

/** How a push reads one organisation's stored records. Each call is one batch. */
export interface RecordSource {
  records(ids: string[]): Promise<AnyRecord[]>;
  /** The records whose `heldCodeKey` is one of these. */
  codeHolders(keys: string[]): Promise<AnyRecord[]>;
  /** The records whose `parentIdOf` is one of these. */
  children(parentIds: string[]): Promise<AnyRecord[]>;
}

/** The records that one push reads and writes, with its own writes on top of the stored ones. */
export interface WorkingSet {
  get(id: string): AnyRecord | undefined;
  /** Also finds records that the push does not name. */
  fetch(id: string): Promise<AnyRecord | undefined>;
  put(record: AnyRecord): void;
  codeHolder(key: string): AnyRecord | undefined;
  /** Complete for the records that the push deletes. */
  childrenOf(id: string): AnyRecord[];
  written(): AnyRecord[];
}

export async function loadWorkingSet(
  source: RecordSource,
  changes: readonly Change[],
): Promise<WorkingSet> {
  const records = new Map<string, AnyRecord>();
  const written = new Map<string, AnyRecord>();
  const holders = new Map<string | null, AnyRecord>();
  const children = new Map<string | null, Set<AnyRecord>>();

  const hold = (record: AnyRecord): void => {
    const old = records.get(record.id);
    if (old) {
      holders.delete(heldCodeKey(old));
      children.get(parentIdOf(old))?.delete(old);
    }
    records.set(record.id, record);
    holders.set(heldCodeKey(record), record);
    children.get(parentIdOf(record))?.add(record);
  };

  const asked = new Set<string>();
  const codes = new Set<string>();
  const deletedIds = new Set<string>();
  for (const { type, id, fields } of changes) {
    asked.add(id);
    for (const name of specOf(type).parents ?? []) {
      if (typeof fields[name] === 'string') asked.add(fields[name]);
    }
    if (typeof fields.qrCode === 'string') codes.add(codeKey(fields.qrCode));
    if (fields.deleted === true) deletedIds.add(id);
  }
  for (const id of deletedIds) children.set(id, new Set());

  const take = (stored: AnyRecord[]): AnyRecord[] => {
    for (const record of stored) if (!records.has(record.id)) hold(record);
    return stored;
  };
  // A deleted record may come back, and by then another may hold its code.
  const load = async (ids: string[], keys: string[] = []): Promise<void> => {
    for (const record of take(await source.records(ids))) {
      if (record.deleted && 'qrCode' in record && record.qrCode) keys.push(codeKey(record.qrCode));
    }
    if (keys.length > 0) take(await source.codeHolders(keys));
  };

  if (deletedIds.size > 0) take(await source.children([...deletedIds]));
  if (asked.size > 0) await load([...asked], [...codes]);

  return {
    get: (id) => records.get(id),
    async fetch(id) {
      if (!asked.has(id)) {
        asked.add(id);
        await load([id]);
      }
      return records.get(id);
    },
    put(record) {
      hold(record);
      written.set(record.id, record);
    },
    codeHolder: (key) => holders.get(key),
    childrenOf: (id) => [...(children.get(id) ?? [])],
    written: () => [...written.values()],
  };
}
