import { dropRecord } from '@/core/data/catalogue';
import { getRow, removeRows, rowsOf, type Table } from '@/core/data/table';
import type { Change } from '@/core/sync/change';
import type { DeviceData, Refusal } from '../state';

/** Writing a refused field again, or deleting its record, is the fix. */
export function withoutFixedRefusals(
  refusals: Table<Refusal>,
  changes: readonly Change[],
): Table<Refusal> {
  if (refusals.size === 0) return refusals;
  const written = new Set(
    changes.flatMap(({ id, fields }) => Object.keys(fields).map((field) => `${id} ${field}`)),
  );
  const fixed = rowsOf(refusals).filter(
    ({ change: { id }, field }) =>
      field && (written.has(`${id} ${field}`) || written.has(`${id} deleted`)),
  );
  return removeRows(
    refusals,
    fixed.map(({ id }) => id),
  );
}

/** A record that the server never took goes too, with all that was waiting on it. */
export function discardRefusal(data: DeviceData, id: string): DeviceData {
  const refusal = getRow(data.refusals, id);
  if (!refusal?.localOnly) return { ...data, refusals: removeRows(data.refusals, [id]) };
  const idsOf = (changes: Change[]): string[] =>
    changes.filter((change) => change.id === refusal.change.id).map(({ changeId }) => changeId);
  return {
    ...data,
    db: dropRecord(data.db, refusal.change),
    queue: removeRows(data.queue, idsOf(rowsOf(data.queue))),
    refusals: removeRows(data.refusals, idsOf(rowsOf(data.refusals).map(({ change }) => change))),
    // Another device may have supplied the record since, and this one may have pulled it.
    meta: { ...data.meta, cursor: 0 },
  };
}
