import type { ReactElement } from 'react';
import { useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';
import { sizes, space } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grow?: boolean;
}

export function Column({ gap = 'lg', align, justify, grow, style, ...rest }: Props): ReactElement {
  const layout = {
    gap: gap === 'none' ? 0 : space[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...rest} style={[layout, grow && { flex: 1 }, style]} />;
}

export function Inline({ wrap, style, ...rest }: Props & { wrap?: boolean }): ReactElement {
  return (
    <Column
      gap="sm"
      align="center"
      {...rest}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wide;
}
