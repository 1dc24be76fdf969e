import { useRouter, useSegments } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '@/ui';
import { TabBar } from './TabBar';

/** In a wide window the tabs stay beside every screen, with the one it was reached from marked. */
export function WithRail({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {useIsWide() && <Rail />}
      <View style={styles.screens}>{children}</View>
    </View>
  );
}

function Rail(): ReactElement {
  const router = useRouter();
  const [, group, name] = useSegments() as string[];
  const onTab = group === '(tabs)';
  const [current, setCurrent] = useState<string>();
  if (onTab && name !== current) setCurrent(name);
  return (
    <TabBar
      current={current}
      onPick={(tab) => router[onTab ? 'navigate' : 'dismissTo'](`/${tab}`)}
    />
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
