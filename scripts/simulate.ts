import { setImmediate } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { repertoire } from '@/testing/simulation/events';
import { simulate } from '@/testing/simulation/simulate';

/** Enough for every action and event to have had its turn. */
const USUAL_SEEDS = 200;

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { seeds: { type: 'string' }, from: { type: 'string' } },
  });
  const seeds = Number(values.seeds ?? USUAL_SEEDS);
  const from = Number(values.from ?? 1);
  if (!Number.isInteger(seeds) || !Number.isInteger(from) || seeds < 1) {
    throw new Error('Usage: npm run simulate -- [--seeds COUNT] [--from FIRST_SEED]');
  }

  const untried = new Set(seeds < USUAL_SEEDS ? [] : repertoire);
  let failed = 0;
  for (let seed = from; seed < from + seeds; seed++) {
    // A run is all promises. Without a turn of the event loop, memory and Ctrl-C would go unattended.
    await setImmediate();
    const { faults, happened } = await simulate(seed);
    for (const name of happened) untried.delete(name);
    if (faults.length === 0) continue;
    failed++;
    console.error(`Seed ${seed} fails (replay it with --from ${seed} --seeds 1):\n  ${faults[0]}`);
  }

  console.log(`${seeds - failed} of ${seeds} seeds passed.`);
  if (untried.size > 0) console.error(`Never took effect: ${[...untried].join(', ')}`);
  process.exitCode = Number(failed + untried.size > 0);
}

// A run that hangs on a promise ends with nothing left to do, and must not count as a pass.
process.exitCode = 1;
main().catch((error) => console.error(error.message));
