import { compareStamps, type Stamp } from '../clock';
import { specOf, type AnyRecord, type Fields } from '../records/registry';
import { elementKey, pairOf, splitKey, type Change, type ListElement } from './change';

type Step = Omit<Change, 'changeId'>;

/**
 * Takes records apart into changes that rebuild them with their own stamps. A server restored
 * from a backup merges these like any others, so the newest copy on any device wins.
 * The `unsent` changes follow under their own ids, by which the server knows any that it has had.
 */
export function offerRecords(
  records: readonly AnyRecord[],
  batchId: string,
  unsent: readonly Change[] = [],
): Change[] {
  const unsentStamps = new Set(unsent.map(({ stamp }) => stamp));
  const history = records.flatMap(historyOf).sort((a, b) => compareStamps(a.stamp, b.stamp));
  const creations = history.filter(({ create }) => create);
  const edits = history.filter(({ create, stamp }) => !create && !unsentStamps.has(stamp));
  return [...creations, ...edits.flatMap(releaseOf), ...edits]
    .map((step, index): Change => ({ ...step, changeId: `${batchId}.${index}` }))
    .concat(unsent);
}

/**
 * A record gave up its old code just before it took its new one. Unless that is said first, two
 * records that swapped stickers block each other. A stamp cut short sorts just before itself.
 */
function releaseOf(edit: Step): Step[] {
  if (!edit.fields.qrCode) return [];
  return [{ ...edit, stamp: edit.stamp.slice(0, -1), fields: { qrCode: null } }];
}

function historyOf(record: AnyRecord): Step[] {
  const { type, id, stamps } = record;
  const spec = specOf(type);
  const edits = new Map<Stamp, Fields>();
  const write = (stamp: Stamp, key: string, value: unknown): void => {
    edits.set(stamp, { ...edits.get(stamp), [key]: value });
  };

  const values: Fields = { ...record };
  for (const list of spec.lists ?? []) {
    values[list] = (values[list] as ListElement[]).filter((element) => {
      const stamp = stamps[elementKey(list, element)];
      if (stamp) write(stamp, elementKey(list, element), element);
      return !stamp;
    });
  }
  for (const [key, stamp] of Object.entries(stamps)) {
    if (splitKey(key)[1]) write(stamp, key, edits.get(stamp)?.[key] ?? null);
    else for (const half of pairOf(spec, key)?.fields ?? [key]) write(stamp, half, values[half]);
  }

  const start = Object.keys(spec.fields)
    .filter((field) => values[field] !== spec.defaults[field])
    .map((field): [string, unknown] => [field, values[field]]);
  const by = record.updatedBy ?? record.createdBy;
  return [
    {
      type,
      id,
      stamp: record.born,
      fields: Object.fromEntries(start),
      create: true,
      by: record.createdBy,
    },
    ...[...edits].map(([stamp, fields]) => ({ type, id, stamp, fields, by })),
  ];
}
