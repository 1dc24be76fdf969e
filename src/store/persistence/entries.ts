/** How device data is laid out in storage: `<table>/<page>/<part>` entries, and `meta`. */
import { z } from 'zod';
import { STAMP_PATTERN } from '@/core/clock';
import type { Catalogue } from '@/core/data/catalogue';
import { tableFromPages, type Page, type Table } from '@/core/data/table';
import { isRecordType, recordTypes, type AnyRecord } from '@/core/records/registry';
import type { Change } from '@/core/sync/change';
import type { DeviceData } from '../state';
import { fromColumns, toColumns } from './columns';

/** Raise this, and convert the older entries in `decode`, when their layout changes. */
const FORMAT = 1;
const META_KEY = 'meta';
export const EMPTY_ENTRY = '[]';

/** At three bytes a character this stays under 1 MB. Android cannot read an entry over 2 MB. */
const ENTRY_LENGTH = 330_000;

/** SQLite on older Android takes at most 999 values in a statement. */
export const BATCH_KEYS = 990;

export class NewerFormatError extends Error {}

type Entry = [key: string, value: string];

const storedFormat = z.object({ format: z.int() });
const storedTypes = z.object({ types: z.array(z.string()) });
const storedRows = z.array(z.unknown());
const storedMeta = z.object({
  deviceId: z.string(),
  userId: z.string(),
  clock: z.string().regex(STAMP_PATTERN),
  clockOffset: z.number(),
  cursor: z.int(),
  epoch: z.string().nullable(),
  lastSyncAt: z.number().nullable(),
  locked: z.boolean(),
});

/**
 * The order of writing, for a save too big for one batch. Queued changes go first, because
 * records can be rebuilt from them; the cursor goes last, so a cut-off pull is fetched again.
 */
function tablesOf({
  db,
  queue,
  refusals,
  files,
  jobs,
}: DeviceData): Record<string, Table<unknown>> {
  return { refusals, files, jobs, queue, ...db };
}

/** The batches that take storage from `before` to `after`. A page's parts are never parted. */
export function* encode(
  before: DeviceData | undefined,
  after: DeviceData,
  storedKeys: ReadonlySet<string>,
): Generator<Entry[]> {
  const oldTables = before && tablesOf(before);
  let batch: Entry[] = [];
  for (const [name, table] of Object.entries(tablesOf(after))) {
    const oldPages = oldTables?.[name]?.pages ?? [];
    if (oldPages === table.pages) continue;
    for (let index = 0; index < Math.max(oldPages.length, table.pages.length); index++) {
      if (oldPages[index] === table.pages[index]) continue;
      const key = (part: number): string => `${name}/${index}/${part}`;
      const parts = encodePage(name, table.pages[index] ?? []);
      // A batch cannot both set and remove keys, so parts that are left over are emptied.
      while (storedKeys.has(key(parts.length))) parts.push(EMPTY_ENTRY);
      if (batch.length + parts.length >= BATCH_KEYS) {
        yield batch;
        batch = [];
      }
      parts.forEach((text, part) => batch.push([key(part), text]));
    }
  }
  if (before?.meta !== after.meta) {
    batch.push([META_KEY, JSON.stringify({ format: FORMAT, types: recordTypes, ...after.meta })]);
  }
  if (batch.length > 0) yield batch;
}

function encodePage(table: string, page: Page<unknown>): string[] {
  const rows = page.filter((row) => row !== undefined);
  if (rows.length === 0) return [EMPTY_ENTRY];
  const text = JSON.stringify(isRecordType(table) ? toColumns(table, rows as AnyRecord[]) : rows);
  if (text.length <= ENTRY_LENGTH || rows.length === 1) return [text];
  const half = Math.ceil(rows.length / 2);
  return [...encodePage(table, rows.slice(0, half)), ...encodePage(table, rows.slice(half))];
}

/** Throws on anything it cannot read in full. */
export function decode(entries: Record<string, string | null>): DeviceData {
  const { [META_KEY]: metaText, ...pageEntries } = entries;
  const meta: unknown = JSON.parse(metaText ?? '');
  if (storedFormat.parse(meta).format > FORMAT) throw new NewerFormatError();
  // A release skips the pulled records of types that it does not know. The next one fetches them.
  const { types } = storedTypes.parse(meta);
  const knewEveryType = recordTypes.every((type) => types.includes(type));

  const parts = new Map<string, unknown[][][]>();
  for (const [key, text] of Object.entries(pageEntries)) {
    if (text === EMPTY_ENTRY) continue;
    const [name = '', page, part] = key.split('/');
    const rows: unknown = JSON.parse(text ?? '');
    const pages = parts.get(name) ?? [];
    (pages[Number(page)] ??= [])[Number(part)] = isRecordType(name)
      ? fromColumns(name, rows)
      : storedRows.parse(rows);
    parts.set(name, pages);
  }

  function table<Row extends { id: string }>(
    name: string,
    keyOf = (row: Row) => row.id,
  ): Table<Row> {
    const pages = (parts.get(name) ?? []).map((page) => ([] as Row[]).concat(...(page as Row[][])));
    return tableFromPages(pages, keyOf);
  }

  return {
    db: Object.fromEntries(recordTypes.map((type) => [type, table(type)])) as Catalogue,
    queue: table<Change>('queue', ({ changeId }) => changeId),
    refusals: table('refusals'),
    files: table('files'),
    jobs: table('jobs'),
    meta: { ...storedMeta.parse(meta), ...(knewEveryType ? {} : { cursor: 0 }) },
  };
}
