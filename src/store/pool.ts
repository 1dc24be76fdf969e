/** Parsing copies an id for each mention of it, which would be a quarter of the store's memory. */
import { recordTypes, type AnyRecord, type Fields } from '@/core/records/registry';
import { blankOf, expandRecord, type CompactRecord } from '@/core/sync/compact';

const POOLED_IDS = 20_000;
const pool = new Map<string, string>();

/** The links that name the same few records over and over. */
export function isLink(field: string): boolean {
  return /^(category|tag|location|container|session)Ids?$|By$/.test(field);
}

/** The value of a link field, with the copy of each id that is already in memory. */
export function pooled(link: unknown): unknown {
  if (typeof link !== 'string') return Array.isArray(link) ? link.map(pooled) : link;
  const known = pool.get(link);
  if (known) return known;
  if (pool.size >= POOLED_IDS) pool.clear();
  pool.set(link, link);
  return link;
}

const linkFields = new Map(
  recordTypes.map((type) => [type, Object.keys(blankOf(type)).filter(isLink)]),
);

/** For a record that stays in memory. */
export function expandToKeep(compact: CompactRecord): AnyRecord {
  const record: Fields = expandRecord(compact);
  for (const field of linkFields.get(compact.type) ?? []) {
    if (compact[field]) record[field] = pooled(compact[field]);
  }
  return record as AnyRecord;
}
