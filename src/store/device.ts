import { memberOf } from '@/core/catalogue/organisation';
import { transact, type Command, type CommonFailure } from '@/core/data/transaction';
import type { Role } from '@/core/records/registry';
import { fail, ok, type Result } from '@/core/result';
import type { Change } from '@/core/sync/change';
import type { Host } from '@/services/device/types';
import type { KeyValueStore } from '@/services/storage/types';
import { committed } from './actions';
import { openStore, type LoadFailure, type PersistedStore } from './persistence/openStore';
import { emptyData, type DeviceData } from './state';

/** Runs a command. Its writes show at once, and are then stored and sent. */
export type Run = <Input, Value, Failure>(
  command: Command<Input, Value, Failure>,
  input: Input,
) => Result<Value, Failure | CommonFailure>;

/** One user's copy of one organisation. */
export interface Device extends PersistedStore, Pick<Host, 'now' | 'newId'> {
  data(): DeviceData;
  run: Run;
  /** What a listener writes straight away is stored in the same batch as the commit. */
  onCommit(listener: (changes: readonly Change[]) => void): () => void;
}

export function roleIn({ db, meta }: DeviceData): Role {
  return memberOf(db, meta.userId)?.role ?? 'member';
}

export async function openDevice(
  storage: KeyValueStore,
  userId: string,
  { now, newId }: Pick<Host, 'now' | 'newId'>,
): Promise<Result<Device, LoadFailure>> {
  const opened = await openStore(storage, emptyData({ userId, deviceId: newId().slice(-10) }));
  if (!opened.ok) return opened;
  const { store } = opened.value;
  const listeners = new Set<(changes: readonly Change[]) => void>();

  const run: Run = (command, input) => {
    const { data } = store.getState();
    const { deviceId, clock, clockOffset, locked } = data.meta;
    if (locked) return fail({ kind: 'forbidden' });
    const actor = { now: now(), newId, userId, deviceId, role: roleIn(data) };
    const result = transact({ db: data.db, clock, clockOffset }, actor, (tx) => command(tx, input));
    if (!result.ok) return result;
    const { value, ...commit } = result.value;
    if (commit.changes.length > 0) {
      store.dispatch(committed(commit));
      for (const listener of listeners) listener(commit.changes);
    }
    return ok(value);
  };

  return ok({
    ...opened.value,
    now,
    newId,
    run,
    data: () => store.getState().data,
    onCommit(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  });
}
