import type { TabLock, TabState } from './types';

const NAME = 'catalogue-writer';

const listeners = new Set<() => void>();
let state: TabState = window.isSecureContext ? 'checking' : 'insecure';

function enter(next: TabState): void {
  state = next;
  for (const listener of listeners) listener();
}

/** Never settles, so the lock is held until the tab closes. */
const hold = (): Promise<never> => new Promise(() => enter('held'));

if (state === 'checking') {
  void navigator.locks.request(NAME, { ifAvailable: true }, (lock) => {
    if (lock) return hold();
    enter('waiting');
    return navigator.locks.request(NAME, hold);
  });
}

export const tabLock: TabLock = {
  getState: () => state,
  subscribe(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
