import type { ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { stylePer } from './paint';
import { sizes, space } from './theme';

type Gap = keyof typeof space | 'none';

interface Props extends ViewProps {
  gap?: Gap;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grow?: boolean;
}

export function Column({ gap = 'lg', align, justify, grow, style, ...rest }: Props): ReactElement {
  const layout = [spaced(gap), align && aligned(align), justify && justified(justify)];
  return <View {...rest} style={[layout, grow && styles.grow, style]} />;
}

export function Inline({ wrap, style, ...rest }: Props & { wrap?: boolean }): ReactElement {
  return (
    <Column gap="sm" align="center" {...rest} style={[styles.inline, wrap && styles.wrap, style]} />
  );
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wide;
}

const spaced = stylePer((gap: Gap) => ({ gap: gap === 'none' ? 0 : space[gap] }));
const aligned = stylePer((alignItems: Props['align']) => ({ alignItems }));
const justified = stylePer((justifyContent: Props['justify']) => ({ justifyContent }));

const styles = StyleSheet.create({
  grow: { flex: 1 },
  inline: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
