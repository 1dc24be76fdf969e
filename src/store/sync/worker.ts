const FIRST_RETRY_MS = 1_000;

export interface Worker {
  /** Runs the job now, or once more after the run under way. Resolves when it is idle again. */
  poke(): Promise<void>;
  stop(): void;
}

/** Doubles with each failure. The spread keeps a crew's phones from retrying in step. */
export function backoffMs(failures: number, mostMs: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), mostMs) * (0.75 + Math.random() / 4);
}

/** Runs one job at a time, and again after a pause for as long as it reports work left over. */
export function createWorker(job: () => Promise<'done' | 'retry'>, mostPauseMs: number): Worker {
  let running: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wanted = false;
  let stopped = false;
  let failures = 0;

  async function drain(): Promise<void> {
    while (wanted && !stopped) {
      wanted = false;
      const outcome = await job().catch((error: unknown) => console.error(error));
      failures = outcome === 'done' ? 0 : failures + 1;
    }
    running = undefined;
    if (failures > 0 && !stopped) timer = setTimeout(poke, backoffMs(failures, mostPauseMs));
  }

  function poke(): Promise<void> {
    clearTimeout(timer);
    wanted = true;
    return (running ??= Promise.resolve().then(drain));
  }

  return {
    poke,
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
