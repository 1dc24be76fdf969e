import { useSyncExternalStore } from 'react';
import { tabLock } from '@/services/device/tabLock';
import type { TabState } from '@/services/device/types';

export function useTabLock(): TabState {
  return useSyncExternalStore(tabLock.subscribe, tabLock.getState);
}
