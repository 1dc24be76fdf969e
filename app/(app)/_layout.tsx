import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountGate } from '@/features/account/AccountGate';

// A crash below here leaves the account open, so saving and syncing go on.
export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';

export default function SignedInLayout(): ReactElement {
  return (
    <AccountGate>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </AccountGate>
  );
}
