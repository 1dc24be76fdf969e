const FIRST_RETRY_MS = 1_000;

export interface Worker {
  /** Runs the job now, or once more after the run under way. Resolves when it is idle again. */
  poke(): Promise<void>;
  /** Resolves once the run under way, if any, is over. */
  idle(): Promise<void>;
  stop(): void;
}

/** Doubles with each failure. The spread keeps a crew's phones from retrying in step. */
export function backoffMs(failures: number, mostMs: number, spread = Math.random()): number {
  return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), mostMs) * (0.75 + spread / 4);
}

/** Backoff for each of a job's parts, so that being poked for one does not hurry the others. */
export function createPauses(
  now: () => number,
  mostMs: number,
): { isOver(key: string): boolean; start(key: string): void; forget(key: string): void } {
  const pauses = new Map<string, { failures: number; from: number; ms: number }>();
  return {
    isOver(key) {
      const pause = pauses.get(key);
      // The clock may have been put back meanwhile.
      return !pause || Math.abs(now() - pause.from) >= pause.ms;
    },
    start(key) {
      const failures = (pauses.get(key)?.failures ?? 0) + 1;
      pauses.set(key, { failures, from: now(), ms: backoffMs(failures, mostMs, 0) });
    },
    forget: (key) => void pauses.delete(key),
  };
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
    idle: async () => running,
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
