import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stretching } from './motion/views';
import { radii, space, useColors } from './theme';

/** `value` runs from 0 to 1. The bar turns green when it is full. */
export function ProgressBar({ label, value }: { label: string; value: number }): ReactElement {
  const colors = useColors();
  const percent = Math.min(100, Math.max(0, value * 100 || 0));
  const backgroundColor = percent === 100 ? colors.green : colors.accent;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: colors.outline }]}
    >
      <Stretching percent={percent} style={[styles.bar, { backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: space.sm, borderRadius: radii.round, overflow: 'hidden' },
});
