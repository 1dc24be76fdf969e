import { inBatches } from '@/core/batches';
import { heldCodeKey } from '@/core/catalogue/codeKey';
import { parentIdOf, type AnyRecord } from '@/core/records/registry';
import type { PushSource } from '@/core/sync/accept';
import { compactRecord, expandRecord } from '@/core/sync/compact';
import type { ChangeResult } from '@/core/sync/wire';
import { ROWS_PER_STATEMENT, type Database, type Tables } from '../db/tables';
import { digest } from '../digest';

/**
 * An organisation's records as one transaction sees them. It reads each row once and writes at the
 * end, so that pushes which share a commit also share their trips to the database.
 */
export interface Draft extends PushSource {
  /** Gives each record the organisation's next sequence number. */
  store(records: AnyRecord[]): void;
  remember(results: ChangeResult[]): void;
  flush(): Promise<void>;
}

type Table = 'records' | 'change_results';
type RecordRow = Tables['records'];
type Row = Pick<RecordRow, 'id' | 'json'> & Partial<RecordRow>;

const CONTENT = ['seq', 'size', 'json'] as const;
/** Naming one of these in an update rewrites its index entry, even if the value stays the same. */
const LOOKUPS = ['parent_id', 'code_hash'] as const;

export function createDraft(db: Database, org: Tables['organisations']): Draft {
  const known: Record<Table, Map<string, Row | null>> = {
    records: new Map(),
    change_results: new Map(),
  };
  const newRecords = new Map<string, RecordRow>();
  const withNewLookups = new Set<string>();
  const newResults: Tables['change_results'][] = [];

  async function select(
    table: Table,
    column: 'id' | 'code_hash' | 'parent_id',
    values: string[],
  ): Promise<Row[]> {
    const own = db
      .selectFrom(table)
      .select(['id', 'json', ...(table === 'records' ? LOOKUPS : [])])
      .where('org_id', '=', org.id);
    const found: Row[][] = [];
    for (const batch of inBatches(values, ROWS_PER_STATEMENT)) {
      found.push(await own.where(column, 'in', batch).execute());
    }
    return found.flat();
  }

  async function byId(table: Table, ids: string[]): Promise<Row[]> {
    const rows = known[table];
    const unread = ids.filter((id) => !rows.has(id));
    for (const id of unread) rows.set(id, null);
    for (const row of await select(table, 'id', unread)) rows.set(row.id, row);
    return ids.flatMap((id) => rows.get(id) ?? []);
  }

  async function search(column: 'code_hash' | 'parent_id', values: string[]): Promise<AnyRecord[]> {
    await flush();
    return (await select('records', column, values)).map(recordOf);
  }

  async function flush(): Promise<void> {
    for (const rows of inBatches([...newRecords.values()], ROWS_PER_STATEMENT)) {
      const moved = rows.some(({ id }) => withNewLookups.has(id));
      await upsertRecords(db, rows, moved ? [...CONTENT, ...LOOKUPS] : CONTENT);
    }
    newRecords.clear();
    withNewLookups.clear();
    for (const rows of inBatches(newResults.splice(0), ROWS_PER_STATEMENT)) {
      await db.insertInto('change_results').values(rows).execute();
    }
  }

  return {
    flush,
    records: async (ids) => (await byId('records', ids)).map(recordOf),
    codeHolders: (keys) => search('code_hash', keys.map(digest)),
    children: (ids) => search('parent_id', ids),
    remembered: async (ids) =>
      (await byId('change_results', ids)).map(({ json }) => JSON.parse(json)),
    store(records) {
      for (const record of records) {
        const row = rowOf(record, org.id, ++org.seq);
        const old = known.records.get(row.id);
        if (LOOKUPS.some((column) => old?.[column] !== row[column])) withNewLookups.add(row.id);
        newRecords.set(row.id, row);
        known.records.set(row.id, row);
      }
    },
    remember(results) {
      for (const result of results) {
        const row = { org_id: org.id, id: result.changeId, json: JSON.stringify(result) };
        newResults.push(row);
        known.change_results.set(row.id, row);
      }
    },
  };
}

function recordOf({ json }: Row): AnyRecord {
  return expandRecord(JSON.parse(json));
}

function rowOf(record: AnyRecord, orgId: string, seq: number): RecordRow {
  const json = JSON.stringify(compactRecord(record));
  const code = heldCodeKey(record);
  return {
    org_id: orgId,
    id: record.id,
    type: record.type,
    seq,
    parent_id: parentIdOf(record),
    // A scanned code can be longer than an index entry, and hold bytes that PostgreSQL refuses.
    code_hash: code === null ? null : digest(code),
    size: json.length,
    json,
  };
}

async function upsertRecords(
  db: Database,
  rows: RecordRow[],
  updated: readonly (keyof RecordRow)[],
): Promise<void> {
  await db
    .insertInto('records')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['id', 'org_id'])
        .doUpdateSet(({ ref }) =>
          Object.fromEntries(updated.map((column) => [column, ref(`excluded.${column}`)])),
        ),
    )
    .execute();
}
