export const TICK_MS = 250;

/** Longer than a camera takes to find its focus again. */
const TICKS_TO_FORGET = 6;

export interface Sightings {
  /** Tells whether the code has newly come into view. Of several new ones, each waits its tick. */
  isNew(code: string): boolean;
  /** Notes that a code is still in view, and lets a new one wait. */
  hold(code: string): void;
  tick(): void;
}

/**
 * A camera reports a label many times a second, and this makes one scan of them. Time is counted
 * in ticks of a timer, not by the clock, so that a stalled phone does not take it for a new label.
 */
export function watchSightings(): Sightings {
  const lastSeen = new Map<string, number>();
  let now = 0;
  let lastScan = -1;

  function hold(code: string): void {
    if (lastSeen.has(code)) lastSeen.set(code, now);
  }

  return {
    hold,
    isNew(code) {
      hold(code);
      if (lastSeen.has(code) || lastScan === now) return false;
      lastSeen.set(code, now);
      lastScan = now;
      return true;
    },
    tick() {
      now++;
      for (const [code, seen] of lastSeen) if (now - seen > TICKS_TO_FORGET) lastSeen.delete(code);
    },
  };
}
