/**
 * A hybrid logical clock. A stamp is `<13-digit ms>-<4-digit counter>-<device id>`, so plain
 * string comparison orders stamps by time, then counter, then device.
 */
export type Stamp = string;

export const STAMP_PATTERN = /^\d{13}-\d{4}-[\w.:-]{1,64}$/;
export const ZERO_STAMP: Stamp = '0000000000000-0000-0';

const LAST_COUNTER = 9999;

export function makeStamp(time: number, counter: number, deviceId: string): Stamp {
  return `${String(time).padStart(13, '0')}-${String(counter).padStart(4, '0')}-${deviceId}`;
}

export function stampTime(stamp: Stamp): number {
  return Number(stamp.slice(0, 13));
}

export function stampDevice(stamp: Stamp): string {
  return stamp.slice(19);
}

/** The next stamp: later than `last` whatever the wall clock says. */
export function tick(last: Stamp, now: number, deviceId: string): Stamp {
  const time = stampTime(last);
  if (now > time) return makeStamp(now, 0, deviceId);
  const counter = Number(last.slice(14, 18));
  return counter < LAST_COUNTER
    ? makeStamp(time, counter + 1, deviceId)
    : makeStamp(time + 1, 0, deviceId);
}

export function laterStamp(a: Stamp, b: Stamp): Stamp {
  return a > b ? a : b;
}

export function compareStamps(a: Stamp, b: Stamp): number {
  return a < b ? -1 : Number(a > b);
}
