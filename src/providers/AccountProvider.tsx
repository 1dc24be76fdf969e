import { createContext, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import type { Host } from '@/services/device/types';
import { createAccountManager, type AccountManager } from '@/store/account/manager';

export const AccountContext = createContext<{ host: Host; manager: AccountManager } | null>(null);

export function AccountProvider({
  host,
  children,
}: {
  host: Host;
  children: ReactNode;
}): ReactElement {
  const value = useMemo(() => ({ host, manager: createAccountManager(host) }), [host]);
  useEffect(() => {
    void value.manager.start();
    return value.manager.stop;
  }, [value]);
  return <AccountContext value={value}>{children}</AccountContext>;
}
