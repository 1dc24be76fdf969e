import { rowsOf, type Table } from '@/core/data/table';
import { ok } from '@/core/result';
import type { Change } from '@/core/sync/change';
import { pullReply, pushReply, type PullReply } from '@/core/sync/wire';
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
  const isOurEpoch = (epoch: string): boolean => (device.data().meta.epoch ?? epoch) === epoch;

  /** Gives null, having queued everything again, if the server has been restored from a backup. */
  async function exchange<Reply extends { epoch: string }>(
    call: ApiCall<Reply>,
  ): Promise<ApiResult<Timed<Reply> | null>> {
    const sentAt = device.now();
    const result = await api.call(call);
    if (!result.ok) return result;
    const { epoch } = result.value;
    if (isOurEpoch(epoch)) {
      return ok({ reply: result.value, sentAt, receivedAt: device.now() });
    }
    dispatch(serverRestored({ epoch, batchId: device.newId(), now: device.now() }));
    return ok(null);
  }

  const pull = (since: number): Promise<ApiResult<Timed<PullReply> | null>> =>
    exchange({ method: 'GET', path: `/sync/pull?since=${since}`, reply: pullReply });

  /**
   * Tells whether it reached the end. The next page travels while this one is applied, unless
   * something waits to be pushed: a page read before that push would undo it.
   */
  async function pullPages(): Promise<ApiResult<boolean>> {
    let since = device.data().meta.cursor;
    for (let page = pull(since); ;) {
      const result = await page;
      if (!result.ok) return result;
      if (!result.value) return ok(false);
      const { more, cursor, latest, epoch } = result.value.reply;
      const goesOn = more && device.data().queue.size === 0;
      if (goesOn) {
        page = pull(cursor);
        await new Promise((resolve) => setTimeout(resolve));
      }
      const followsOn = device.data().meta.cursor === since && isOurEpoch(epoch);
      if (!followsOn) return page.then(() => ok(false));
      dispatch(pulled(result.value));
      dispatch(statusChanged({ progress: more ? cursor / latest : null }));
      if (!goesOn) return ok(!more);
      since = cursor;
    }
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

    const ended = await pullPages();
    if (!ended.ok) return ended;
    if (ended.value && device.data().queue.size === 0) return ok();
  }
}

function nextBatch(queue: Table<Change>, length: number): Change[] {
  let batch = rowsOf(queue, BATCH_CHANGES);
  while (batch.length > 1 && JSON.stringify(batch).length > length) {
    batch = batch.slice(0, Math.ceil(batch.length / 2));
  }
  return batch;
}
