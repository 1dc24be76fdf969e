import { laterStamp, ZERO_STAMP } from '@/core/clock';
import { emptyCatalogue, getRecord, putRecords, type Catalogue } from '@/core/data/catalogue';
import { transact, type Command } from '@/core/data/transaction';
import type { DraftOf, RecordOf, RecordType, Role } from '@/core/records/registry';
import { ok, type Result } from '@/core/result';
import type { Change } from '@/core/sync/change';
import { applyChange } from '@/core/sync/merge';
import type { Run } from '@/store/device';
import { seededRandom } from './random';

/** A catalogue and a clock, for testing rules without a store or a server. */
export interface Phone {
  db: Catalogue;
  role: Role;
  run: Run;
  /** Runs a command that has to succeed. */
  must<Input, Value, Failure>(command: Command<Input, Value, Failure>, input: Input): Value;
  create<Type extends RecordType>(type: Type, draft: DraftOf<Type>): RecordOf<Type>;
  /** Sends this phone's changes, and takes in those that others have sent. */
  sync(): void;
}

interface Crew {
  /** Shared by all phones. It moves on by a millisecond with each command. */
  now: number;
  /** Every change sent so far. */
  sent: readonly Change[];
  /** A new phone, which has synced once. */
  phone(role?: Role): Phone;
  syncAll(): void;
}

export function unwrap<Value>(result: Result<Value, unknown>): Value {
  if (!result.ok) throw new Error(`Refused: ${JSON.stringify(result.failure)}`);
  return result.value;
}

export function createCrew(now = Date.UTC(2027, 0, 4, 12)): Crew {
  const { uuid: newId } = seededRandom(1);
  const sent: Change[] = [];
  const phones: Phone[] = [];

  function addPhone(role: Role = 'admin'): Phone {
    const who = { newId, userId: newId(), deviceId: `phone${phones.length}` };
    let unsent: Change[] = [];
    let clock = ZERO_STAMP;
    let cursor = 0;
    const phone: Phone = {
      db: emptyCatalogue(),
      role,
      run(command, input) {
        const actor = { ...who, role: phone.role, now: crew.now++ };
        const result = transact({ db: phone.db, clock, clockOffset: 0 }, actor, (tx) =>
          command(tx, input),
        );
        if (!result.ok) return result;
        ({ db: phone.db, clock } = result.value);
        for (const change of result.value.changes) unsent.push(change);
        return ok(result.value.value);
      },
      must: (command, input) => unwrap(phone.run(command, input)),
      create: (type, draft) => phone.must((tx) => ok(tx.create(type, draft)), undefined),
      sync() {
        for (const change of sent.slice(cursor)) {
          const current = getRecord(phone.db, change.type, change.id);
          phone.db = putRecords(phone.db, [applyChange(current, change, change.by ?? '')]);
          clock = laterStamp(clock, change.stamp);
        }
        for (const change of unsent) sent.push({ ...change, by: who.userId });
        unsent = [];
        cursor = sent.length;
      },
    };
    phones.push(phone);
    phone.sync();
    return phone;
  }

  const crew: Crew = {
    now,
    sent,
    phone: addPhone,
    syncAll: () => [...phones, ...phones].forEach((phone) => phone.sync()),
  };
  return crew;
}
