import type { ReactElement } from 'react';
import { AccountGate } from '@/features/account/AccountGate';
import { AppStack } from '@/features/tabs/AppStack';

// A crash below here leaves the account open, so saving and syncing go on.
export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';

export default function SignedInLayout(): ReactElement {
  return (
    <AccountGate>
      <AppStack />
    </AccountGate>
  );
}
