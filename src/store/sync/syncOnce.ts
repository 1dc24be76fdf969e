import { rowsOf, type Table } from '@/core/data/table';
import { ok } from '@/core/result';
import type { Change } from '@/core/sync/change';
import { pullReply, pushReply } from '@/core/sync/wire';
import type { Api, ApiCall, ApiResult } from '@/services/api/client';
import { pulled, pushed, serverRestored, statusChanged, type Timed } from '../actions';
import type { Device } from '../device';

const BATCH_CHANGES = 2_000;
/** Characters of JSON. */
const BATCH_LENGTH = { least: 16_000, most: 750_000 };

/** Halves with each push that fails and grows with each that works, to suit a weak signal. */
const batchLengths = new WeakMap<Device, number>();

/** Pushes the whole queue and pulls to the end. Run one at a time. */
export async function syncOnce(device: Device, api: Api): Promise<ApiResult<void>> {
  const { dispatch } = device.store;

  /** Gives null, having queued everything again, if the server has been restored from a backup. */
  async function exchange<Reply extends { epoch: string }>(
    call: ApiCall<Reply>,
  ): Promise<ApiResult<Timed<Reply> | null>> {
    const sentAt = device.now();
    const result = await api.call(call);
    if (!result.ok) return result;
    const { epoch } = result.value;
    if ((device.data().meta.epoch ?? epoch) === epoch) {
      return ok({ reply: result.value, sentAt, receivedAt: device.now() });
    }
    dispatch(serverRestored({ epoch, batchId: device.newId(), now: device.now() }));
    return ok(null);
  }

  for (;;) {
    const { queue, meta } = device.data();
    if (queue.size > 0) {
      const { least, most } = BATCH_LENGTH;
      const length = batchLengths.get(device) ?? most;
      const body = { changes: nextBatch(queue, length), epoch: meta.epoch };
      const result = await exchange({ method: 'POST', path: '/sync/push', body, reply: pushReply });
      batchLengths.set(
        device,
        result.ok ? Math.min(length * 1.25, most) : Math.max(length / 2, least),
      );
      if (!result.ok) return result;
      if (result.value) dispatch(pushed(result.value));
      // What was written meanwhile waits for one pull, so that steady scanning cannot starve it.
      if (!result.value || queue.size > body.changes.length) continue;
    }

    const since = device.data().meta.cursor;
    const result = await exchange({
      method: 'GET',
      path: `/sync/pull?since=${since}`,
      reply: pullReply,
    });
    if (!result.ok) return result;
    if (!result.value || device.data().meta.cursor !== since) continue;
    const { more, cursor, latest } = result.value.reply;
    dispatch(pulled(result.value));
    dispatch(statusChanged({ progress: more ? cursor / latest : null }));
    if (!more && device.data().queue.size === 0) return ok();
  }
}

function nextBatch(queue: Table<Change>, length: number): Change[] {
  let batch = rowsOf(queue, BATCH_CHANGES);
  while (batch.length > 1 && JSON.stringify(batch).length > length) {
    batch = batch.slice(0, Math.ceil(batch.length / 2));
  }
  return batch;
}
