import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountGate } from '@/features/account/AccountGate';
import { WithRail } from '@/features/tabs/WithRail';

// A crash below here leaves the account open, so saving and syncing go on.
export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';

export default function SignedInLayout(): ReactElement {
  return (
    <AccountGate>
      <WithRail>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
        </Stack>
      </WithRail>
    </AccountGate>
  );
}
