import { use, useSyncExternalStore } from 'react';
import { AccountContext } from '@/providers/AccountProvider';
import type { Host } from '@/services/device/types';
import type { AccountManager, AccountState } from '@/store/account/manager';

export function useAccount(): { state: AccountState; manager: AccountManager; host: Host } {
  const context = use(AccountContext);
  if (!context) throw new Error('useAccount needs an AccountProvider');
  const { subscribe, getState } = context.manager;
  return { ...context, state: useSyncExternalStore(subscribe, getState) };
}
