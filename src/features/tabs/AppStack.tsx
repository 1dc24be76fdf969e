import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useWarmUp } from '@/hooks/useWarmUp';
import { WithRail } from './WithRail';

/** The tabs, and every screen that opens over them. */
export function AppStack(): ReactElement {
  useWarmUp();
  return (
    <WithRail>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </WithRail>
  );
}
