import { recordTypes, type AnyRecord, type RecordOf, type RecordType } from '../records/registry';
import { emptyTable, getRow, putRows, removeRows, rowsOf, type Table } from './table';

/** One organisation's records at one moment. */
export type Catalogue = { readonly [Type in RecordType]: Table<RecordOf<Type>> };

export function emptyCatalogue(): Catalogue {
  return Object.fromEntries(recordTypes.map((type) => [type, emptyTable()])) as Catalogue;
}

/** Finds deleted records too, which history and bills still name. */
export function getRecord<Type extends RecordType>(
  db: Catalogue,
  type: Type,
  id: string | null | undefined,
): RecordOf<Type> | undefined {
  return id ? getRow<RecordOf<Type>>(db[type], id) : undefined;
}

export function getLive<Type extends RecordType>(
  db: Catalogue,
  type: Type,
  id: string | null | undefined,
): RecordOf<Type> | undefined {
  const record = getRecord(db, type, id);
  return record?.deleted ? undefined : record;
}

const liveLists = new WeakMap<object, readonly AnyRecord[]>();

/** Gives the same array until the table changes. */
export function listLive<Type extends RecordType>(
  db: Catalogue,
  type: Type,
): readonly RecordOf<Type>[] {
  const table: Table<RecordOf<Type>> = db[type];
  const list = liveLists.get(table) ?? rowsOf(table).filter((record) => !record.deleted);
  liveLists.set(table, list);
  return list as readonly RecordOf<Type>[];
}

export function allRecords(db: Catalogue): AnyRecord[] {
  return recordTypes.flatMap((type) => rowsOf<AnyRecord>(db[type]));
}

export function putRecords(db: Catalogue, records: Iterable<AnyRecord>): Catalogue {
  const byType = new Map<RecordType, [string, AnyRecord][]>();
  for (const record of records) {
    const entries = byType.get(record.type);
    if (entries) entries.push([record.id, record]);
    else byType.set(record.type, [[record.id, record]]);
  }
  let next = db;
  for (const [type, entries] of byType) {
    const table = putRows<AnyRecord>(db[type], entries);
    if (table !== db[type]) next = { ...next, [type]: table };
  }
  return next;
}

/** Forgets a record that the server does not have. Users' deletions set `deleted` instead. */
export function dropRecord(db: Catalogue, { type, id }: Pick<AnyRecord, 'type' | 'id'>): Catalogue {
  return { ...db, [type]: removeRows<AnyRecord>(db[type], [id]) };
}
