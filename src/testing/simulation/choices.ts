import type { Catalogue } from '@/core/data/catalogue';
import { rowsOf } from '@/core/data/table';
import type { Tx } from '@/core/data/transaction';
import type { RecordOf, RecordType } from '@/core/records/registry';
import type { Result } from '@/core/result';
import type { Random } from '../random';

type Outcome = Result<unknown, unknown>;

/** Something a user does: a real command, with random input. */
export type Action = (tx: Tx, choose: Choices) => Outcome;

/** Ends an action that has nothing to act on yet. */
export class NothingToChoose extends Error {}

export interface Choices extends Random {
  live<Type extends RecordType>(...types: Type[]): RecordOf<Type>;
  deleted<Type extends RecordType>(...types: Type[]): RecordOf<Type>;
  /** From a few, so that devices often choose the same one. */
  name(): string;
  code(): string;
  /** From so many that a value shows which write it came from. */
  text(): string;
  /** Leaves something for this device to do after it may have synced, such as saving an editor. */
  later(action: (tx: Tx) => Outcome): void;
}

export function choicesIn(db: Catalogue, random: Random, later: Choices['later']): Choices {
  const pick: Random['pick'] = (values) => {
    if (values.length === 0) throw new NothingToChoose();
    return random.pick(values);
  };
  const record = <Type extends RecordType>(types: Type[], deleted: boolean): RecordOf<Type> =>
    pick(
      types
        .flatMap((type) => rowsOf<RecordOf<Type>>(db[type]))
        .filter((row) => row.deleted === deleted),
    );
  return {
    ...random,
    pick,
    later,
    live: (...types) => record(types, false),
    deleted: (...types) => record(types, true),
    name: () => pick(['Gold', 'gold ', 'Linen', 'Décor', 'Stage']),
    code: () => `S-${random.int(6)}`,
    text: () => `Text ${random.int(1e9).toString(26).replace(/\d/g, 'z')}`,
  };
}

/** Runs a command, and leaves its Undo for later. */
export function undoable<Value>(
  choose: Choices,
  result: Result<Value, unknown>,
  undo: (tx: Tx, value: Value) => Outcome,
): Outcome {
  if (result.ok) choose.later((tx) => undo(tx, result.value));
  return result;
}
