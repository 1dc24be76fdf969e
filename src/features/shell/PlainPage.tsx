import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Scroll, sizes, space } from '@/ui';
import { MessageOutlet } from '@/ui/overlays/MessageOutlet';
import { Page } from './Page';

/** A narrow, centred page with no header, for when no catalogue is open. */
export function PlainPage({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Page title={title}>
      <View role="main" style={{ flex: 1, marginTop: top, marginBottom: bottom }}>
        <Scroll style={styles.column}>{children}</Scroll>
        <MessageOutlet />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  column: {
    maxWidth: sizes.dialog + space.xxl,
    justifyContent: 'center',
    paddingVertical: space.xxl,
  },
});
