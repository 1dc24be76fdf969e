import {
  recordTypes,
  specOf,
  type AnyRecord,
  type Fields,
  type RecordType,
} from '../records/registry';

/** A record as the server stores and sends it: unedited fields at their default are left out. */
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

export function blankOf(type: RecordType): Readonly<Fields> {
  return blanks[type];
}

export function isAtDefault(value: unknown, blank: unknown): boolean {
  return value === blank || (Array.isArray(value) && value.length === 0 && Array.isArray(blank));
}

export function expandRecord(compact: CompactRecord): AnyRecord {
  return { ...blanks[compact.type], ...compact } as AnyRecord;
}

export function compactRecord(record: AnyRecord): CompactRecord {
  const blank = blanks[record.type];
  const edited = record.stamps !== NO_STAMPS;
  const compact: Fields = { type: record.type };
  for (const key in record) {
    const value = (record as Fields)[key];
    if (!isAtDefault(value, blank[key]) || (edited && key in record.stamps)) compact[key] = value;
  }
  return compact as CompactRecord;
}
