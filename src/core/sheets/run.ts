/** An import or its undo, a batch at a time. Each batch is whole, so stopping midway is safe. */
import { inBatches } from '../batches';
import type { Command, CommonFailure } from '../data/transaction';
import type { Result } from '../result';
import { applySteps, type Applied } from './apply';
import type { Plan } from './plan';
import { removeUnused, undoWrites } from './undo';

const BATCH_ROWS = 1000;

export interface Runner {
  run<Input, Value>(
    command: Command<Input, Value, never>,
    input: Input,
  ): Result<Value, CommonFailure>;
  /** Awaited between batches, so that the screen can draw. */
  onProgress(done: number, total: number): Promise<void> | void;
}

export interface Imported extends Applied {
  /** Why it stopped before the end. */
  failure?: CommonFailure;
}

export interface Undone {
  itemsKept: number;
  placesKept: number;
  failure?: CommonFailure;
}

async function runBatches<Row, Value>(
  { run, onProgress }: Runner,
  command: Command<Row[], Value, never>,
  rows: readonly Row[],
): Promise<{ values: Value[]; failure?: CommonFailure }> {
  const values: Value[] = [];
  let done = 0;
  await onProgress(done, rows.length);
  for (const batch of inBatches(rows, BATCH_ROWS)) {
    const result = run(command, batch);
    if (!result.ok) return { values, failure: result.failure };
    values.push(result.value);
    await onProgress((done += batch.length), rows.length);
  }
  return { values };
}

export async function carryOutImport(runner: Runner, plan: Plan): Promise<Imported> {
  const { values, failure } = await runBatches(runner, applySteps, [
    ...plan.updated,
    ...plan.added,
  ]);
  return {
    written: values.flatMap(({ written }) => written),
    made: values.flatMap(({ made }) => made),
    problems: [plan, ...values].flatMap(({ problems }) => problems).sort((a, b) => a.row - b.row),
    failure,
  };
}

export async function undoImport(runner: Runner, { written, made }: Applied): Promise<Undone> {
  const sum = (counts: number[]): number => counts.reduce((a, b) => a + b, 0);
  const items = await runBatches(runner, undoWrites, written);
  const atEnd = { ...runner, onProgress: () => runner.onProgress(written.length, written.length) };
  const places = await runBatches(atEnd, removeUnused, [...made].reverse());
  return {
    itemsKept: sum(items.values),
    placesKept: sum(places.values),
    failure: items.failure ?? places.failure,
  };
}
