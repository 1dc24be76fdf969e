/**
 * A page of records as a column for each field. Names, defaults and repeated values are most of
 * a record's JSON, so this is less than half as much to write at a save and to read at a start.
 */
import { z } from 'zod';
import type { AnyRecord, Fields, RecordType } from '@/core/records/registry';
import { blankOf, isAtDefault } from '@/core/sync/compact';
import { isLink, pooled } from '../pool';

const storedColumn = z.object({
  /** Each value once. */
  values: z.custom<unknown[]>(Array.isArray),
  /** Which value each record has, counted from 1, or 0 for the default. Left out for 1, 2, 3… */
  picks: z.custom<number[]>(Array.isArray).optional(),
});
const storedColumns = z.object({ id: storedColumn }).catchall(storedColumn);

type Column = z.infer<typeof storedColumn>;

export function toColumns(type: RecordType, records: readonly AnyRecord[]): Record<string, Column> {
  const blank = blankOf(type);
  const columns: Record<string, Column> = {};
  for (const field of fieldsOf(blank, records)) {
    const unset = blank[field];
    const numbers = new Map<unknown, number>();
    const picks = records.map((record: Fields) => {
      const value = record[field];
      if (isAtDefault(value, unset)) return 0;
      return numbers.get(value) ?? numbers.set(value, numbers.size + 1).size;
    });
    const values = [...numbers.keys()];
    if (values.length === records.length) columns[field] = { values };
    else if (values.length > 0) columns[field] = { values, picks };
  }
  return columns;
}

/** Fields that only a newer server knows are kept too, for the app's next release. */
function fieldsOf(blank: Fields, records: readonly AnyRecord[]): Set<string> {
  const fields = new Set(Object.keys(blank));
  const known = fields.size;
  for (const record of records) {
    const own = Object.keys(record);
    if (own.length > known) own.forEach((field) => fields.add(field));
  }
  return fields;
}

/** Throws on anything it cannot read in full. */
export function fromColumns(type: RecordType, stored: unknown): AnyRecord[] {
  const columns = storedColumns.parse(stored);
  const blank = blankOf(type);
  const records: Fields[] = columns.id.values.map(() => ({ ...blank }));
  for (const [field, column] of Object.entries(columns)) {
    const values = isLink(field) ? column.values.map(pooled) : column.values;
    records.forEach((record, row) => {
      const pick = column.picks ? column.picks[row]! : row + 1;
      if (pick === 0) return;
      const value = values[pick - 1];
      if (value === undefined) throw new Error(`A stored ${type} lacks its ${field}`);
      record[field] = value;
    });
  }
  return records as AnyRecord[];
}
