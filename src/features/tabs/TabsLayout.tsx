import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { InTabs } from '@/features/shell/Screen';
import { useIsWide } from '@/ui';
import { DrawAhead } from './DrawAhead';
import { TabBar } from './TabBar';

export function TabsLayout(): ReactElement {
  const wide = useIsWide();
  return (
    <InTabs value>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <>
            {!wide && (
              <TabBar current={state.routes[state.index]?.name} onPick={navigation.navigate} />
            )}
            <DrawAhead state={state} navigation={navigation} />
          </>
        )}
      />
    </InTabs>
  );
}
