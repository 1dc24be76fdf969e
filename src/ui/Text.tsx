import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { typeScale, usePaint, type Paint } from './theme';

interface Props extends TextProps {
  children: ReactNode;
  variant?: keyof typeof typeScale;
  color?: Paint;
  align?: 'center' | 'right';
  /** Digits of one width, for amounts that stand in a column. */
  tabular?: boolean;
  /** Takes the room that is left in a row. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  color = variant === 'meta' || variant === 'label' ? 'quiet' : 'ink',
  align,
  tabular,
  grow,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <PaperText
      {...rest}
      style={[
        variants[variant],
        { color: usePaint(color) },
        align && { textAlign: align },
        tabular && { fontVariant: ['tabular-nums'] },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typeScale);
