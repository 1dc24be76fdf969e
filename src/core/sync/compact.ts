import {
  recordTypes,
  specOf,
  type AnyRecord,
  type Fields,
  type RecordType,
} from '../records/registry';

/** A record as it is sent and stored: unedited fields at their default are left out. */
export type CompactRecord = { type: RecordType; id: string } & Fields;

const NO_STAMPS = Object.freeze({});

/** Every key of each type, in one order, so that the engine gives its records one shape. */
const blanks = Object.fromEntries(
  recordTypes.map((type): [RecordType, Fields] => [
    type,
    {
      type,
      id: undefined,
      born: undefined,
      createdBy: undefined,
      updatedBy: null,
      deleted: false,
      stamps: NO_STAMPS,
      ...Object.fromEntries(specOf(type).required.map((name) => [name, undefined])),
      ...specOf(type).defaults,
    },
  ]),
) as Record<RecordType, Fields>;

export function expandRecord(compact: CompactRecord): AnyRecord {
  return { ...blanks[compact.type], ...compact } as AnyRecord;
}

const POOLED_IDS = 20_000;
const idPool = new Map<string, string>();

const linkFields = new Map(
  recordTypes.map((type) => [
    type,
    Object.keys(blanks[type]).filter((key) => /(Ids?|By)$/.test(key)),
  ]),
);

function pooled(id: string): string {
  const known = idPool.get(id);
  if (known) return known;
  if (idPool.size >= POOLED_IDS) idPool.clear();
  idPool.set(id, id);
  return id;
}

/** For a record that stays in memory. Parsing copies an id for each mention: a quarter of a store. */
export function expandToKeep(compact: CompactRecord): AnyRecord {
  const record: Fields = expandRecord(compact);
  for (const key of linkFields.get(compact.type) ?? []) {
    const value = record[key];
    if (typeof value === 'string') record[key] = pooled(value);
    else if (Array.isArray(value) && value.length > 0) record[key] = value.map(pooled);
  }
  return record as AnyRecord;
}

export function compactRecord(record: AnyRecord): CompactRecord {
  const blank = blanks[record.type];
  const edited = record.stamps !== NO_STAMPS;
  const compact: Fields = { type: record.type };
  for (const key in record) {
    const value = (record as Fields)[key];
    const atDefault = value === blank[key] || (Array.isArray(value) && value.length === 0);
    if (!atDefault || (edited && key in record.stamps)) compact[key] = value;
  }
  return compact as CompactRecord;
}
