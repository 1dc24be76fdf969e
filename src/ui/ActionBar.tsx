import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { contentColumn, space, useColors } from './theme';

/** Buttons pinned under whatever scrolls. They stack; put `grow` buttons in an `Inline` to share a line. */
export function ActionBar({
  bottomInset = 0,
  children,
}: {
  bottomInset?: number;
  children: ReactNode;
}): ReactElement {
  const { card, outline } = useColors();
  return (
    <View
      style={{
        backgroundColor: card,
        borderColor: outline,
        borderTopWidth: 1,
        paddingBottom: bottomInset,
      }}
    >
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    ...contentColumn,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
