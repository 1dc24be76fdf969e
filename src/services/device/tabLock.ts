import type { TabLock } from './types';

/** A phone runs one copy of the app. */
export const tabLock: TabLock = {
  getState: () => 'held',
  subscribe: () => () => undefined,
};
