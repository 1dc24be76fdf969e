import { inBatches } from '@/core/batches';
import { heldCodeKey } from '@/core/catalogue/codeKey';
import { tick } from '@/core/clock';
import { parentIdOf, type AnyRecord } from '@/core/records/registry';
import type { PushSource } from '@/core/sync/accept';
import type { Change } from '@/core/sync/change';
import { compactRecord, expandRecord, type CompactRecord } from '@/core/sync/compact';
import { applyChange } from '@/core/sync/merge';
import type { ChangeResult } from '@/core/sync/wire';
import { ROWS_PER_STATEMENT, type Database, type Tables } from '../db/tables';
import { digest } from '../digest';

/** A transaction that holds one organisation's lock. What it changes in `org` is saved with it. */
export interface Turn {
  db: Database;
  org: Tables['organisations'];
  now: number;
}

export function sourceOf({ db, org }: Turn): PushSource {
  async function find<Row>(
    table: 'records' | 'change_results',
    column: 'id' | 'code_hash' | 'parent_id',
    values: string[],
  ): Promise<Row[]> {
    const found: Row[] = [];
    for (const batch of inBatches(values, ROWS_PER_STATEMENT)) {
      const rows = await db
        .selectFrom(table)
        .select('json')
        .where('org_id', '=', org.id)
        .where(column, 'in', batch)
        .execute();
      for (const { json } of rows) found.push(JSON.parse(json));
    }
    return found;
  }
  const expanded = (rows: CompactRecord[]): AnyRecord[] => rows.map(expandRecord);
  return {
    records: async (ids) => expanded(await find('records', 'id', ids)),
    codeHolders: async (keys) => expanded(await find('records', 'code_hash', keys.map(digest))),
    children: async (ids) => expanded(await find('records', 'parent_id', ids)),
    remembered: (changeIds) => find('change_results', 'id', changeIds),
  };
}

/** Stores each record under the organisation's next sequence number. */
export async function storeRecords({ db, org }: Turn, records: AnyRecord[]): Promise<void> {
  const rows = records.map((record): Tables['records'] => {
    const json = JSON.stringify(compactRecord(record));
    const code = heldCodeKey(record);
    return {
      org_id: org.id,
      id: record.id,
      type: record.type,
      seq: ++org.seq,
      parent_id: parentIdOf(record),
      // A scanned code can be longer than an index entry, and hold bytes that PostgreSQL refuses.
      code_hash: code === null ? null : digest(code),
      size: json.length,
      json,
    };
  });
  for (const batch of inBatches(rows, ROWS_PER_STATEMENT)) {
    await db
      .insertInto('records')
      .values(batch)
      .onConflict((conflict) =>
        conflict.columns(['id', 'org_id']).doUpdateSet(({ ref }) => ({
          seq: ref('excluded.seq'),
          parent_id: ref('excluded.parent_id'),
          code_hash: ref('excluded.code_hash'),
          size: ref('excluded.size'),
          json: ref('excluded.json'),
        })),
      )
      .execute();
  }
}

export async function storeResults({ db, org }: Turn, results: ChangeResult[]): Promise<void> {
  const rows = results.map((result) => ({
    org_id: org.id,
    id: result.changeId,
    json: JSON.stringify(result),
  }));
  for (const batch of inBatches(rows, ROWS_PER_STATEMENT)) {
    await db.insertInto('change_results').values(batch).execute();
  }
}

export async function writeAsServer(
  turn: Turn,
  write: Pick<Change, 'type' | 'id' | 'fields'>,
  author: string,
): Promise<void> {
  const [current] = await sourceOf(turn).records([write.id]);
  turn.org.clock = tick(turn.org.clock, turn.now, 'server');
  const change = { ...write, changeId: '', stamp: turn.org.clock, create: !current };
  await storeRecords(turn, [applyChange(current, change, author)]);
}
