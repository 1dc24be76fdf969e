/**
 * Keeps one invariant: a record on this device is the server's copy, with the queued changes
 * applied on top. Whatever the server capped or refused is thereby undone here too.
 */
import equal from 'fast-deep-equal';
import { laterStamp } from '@/core/clock';
import {
  allRecords,
  dropRecord,
  getRecord,
  putRecords,
  type Catalogue,
} from '@/core/data/catalogue';
import { emptyTable, getRow, putRows, removeRows, rowsOf, type Table } from '@/core/data/table';
import { isRecordType, specOf, type AnyRecord } from '@/core/records/registry';
import type { Change } from '@/core/sync/change';
import type { CompactRecord } from '@/core/sync/compact';
import { applyChange } from '@/core/sync/merge';
import { offerRecords } from '@/core/sync/offer';
import type { PullReply, PushReply } from '@/core/sync/wire';
import type { Restore, Timed } from '../actions';
import { withAllUploads } from '../media/job';
import { expandToKeep } from '../pool';
import type { DeviceData, Meta, Refusal } from '../state';

export function enqueue(queue: Table<Change>, changes: readonly Change[]): Table<Change> {
  // An emptied queue starts again from its first page.
  const table = queue.size === 0 ? emptyTable<Change>() : queue;
  return putRows(
    table,
    changes.map((change) => [change.changeId, change] as const),
  );
}

export function afterPush(data: DeviceData, timed: Timed<PushReply>): DeviceData {
  const { results, records } = timed.reply;
  const onServer = new Set(records.map(({ id }) => id));
  const refused: [string, Refusal][] = [];
  const again: Change[] = [];

  for (const { changeId, ok, reason = 'invalid', field, detail } of results) {
    const change = ok ? undefined : getRow(data.queue, changeId);
    if (!change) continue;
    const { type, id, stamp, fields } = change;
    const localOnly = !onServer.has(id);
    if (!change.by || localOnly) {
      refused.push([changeId, { id: changeId, change, reason, field, detail, localOnly }]);
    } else if (field && field in fields) {
      // Offered history can clash with a state that the rest of the offer then clears.
      again.push({
        changeId: `${changeId}.again`,
        type,
        id,
        stamp,
        fields: { [field]: fields[field] },
      });
    }
  }

  const unanswered = removeRows(
    data.queue,
    results.map(({ changeId }) => changeId),
  );
  const next = {
    ...data,
    queue: enqueue(unanswered, again),
    refusals: putRows(data.refusals, refused),
  };
  return { ...next, db: rebase(next, records), meta: heard(next, timed) };
}

export function afterPull(data: DeviceData, timed: Timed<PullReply>): DeviceData {
  const { records, cursor, more } = timed.reply;
  const lastSyncAt = more ? data.meta.lastSyncAt : timed.receivedAt;
  return {
    ...data,
    db: rebase(data, records),
    meta: { ...heard(data, timed), cursor, lastSyncAt },
  };
}

export function afterRestore(data: DeviceData, { epoch, batchId, now }: Restore): DeviceData {
  const serverOwned = allRecords(data.db).filter(({ type }) => specOf(type).writers === 'server');
  const db = serverOwned.reduce(dropRecord, data.db);
  const unsent = rowsOf(data.queue).filter((change) => !change.by);
  const queue = enqueue(emptyTable(), offerRecords(allRecords(db), batchId, unsent));
  const jobs = withAllUploads(data, now);
  return { ...data, db, queue, jobs, meta: { ...data.meta, epoch, cursor: 0 } };
}

/** Stored queue entries can be ahead of stored records, if the app was killed in a long write. */
export function replayQueue(data: DeviceData): DeviceData {
  const records = new Map<string, AnyRecord>();
  let { clock } = data.meta;
  for (const change of rowsOf(data.queue)) {
    const current = records.get(change.id) ?? getRecord(data.db, change.type, change.id);
    if (current ?? change.create) records.set(change.id, replay(current, change, data.meta));
    clock = laterStamp(clock, change.stamp);
  }
  return { ...data, db: putRecords(data.db, records.values()), meta: { ...data.meta, clock } };
}

function replay(current: AnyRecord | undefined, change: Change, { userId }: Meta): AnyRecord {
  return applyChange(current, change, change.by ?? userId);
}

function rebase({ db, queue, meta }: DeviceData, incoming: readonly CompactRecord[]): Catalogue {
  let records = incoming.filter(({ type }) => isRecordType(type)).map(expandToKeep);
  if (queue.size > 0 && records.length > 0) {
    const byId = new Map(records.map((record) => [record.id, record]));
    for (const change of rowsOf(queue)) {
      if (byId.has(change.id)) byId.set(change.id, replay(byId.get(change.id), change, meta));
    }
    records = [...byId.values()];
  }
  // The echo of this device's own push changes nothing, so it is neither stored nor drawn again.
  const isNews = (record: AnyRecord): boolean =>
    !equal(record, getRecord(db, record.type, record.id));
  return putRecords(db, records.filter(isNews));
}

function heard(
  { meta, queue }: DeviceData,
  { reply, sentAt, receivedAt }: Timed<PushReply | PullReply>,
): Meta {
  return {
    ...meta,
    epoch: reply.epoch,
    locked: false,
    // With nothing queued, no stamp here is ahead of the server's, and a runaway clock can let go.
    clock: queue.size === 0 ? reply.clock : laterStamp(meta.clock, reply.clock),
    // The smallest correction that puts the server's reading between the two of this device.
    clockOffset: Math.min(Math.max(0, reply.now - receivedAt), reply.now - sentAt),
  };
}
