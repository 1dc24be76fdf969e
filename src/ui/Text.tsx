import { memo, type ReactElement, type ReactNode } from 'react';
import { I18nManager, Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useInk } from './paint';
import { textGrowth, typeScale, type Paint } from './theme';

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

export const Text = memo(function Text({
  variant = 'body',
  color = variant === 'meta' || variant === 'label' ? 'quiet' : 'ink',
  align,
  tabular,
  grow,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={
        variant === 'title' || variant === 'label' ? textGrowth.control : textGrowth.content
      }
      {...rest}
      style={[
        styles.plain,
        variants[variant],
        useInk(color),
        align && styles[align],
        tabular && styles.tabular,
        grow && styles.grow,
        style,
      ]}
    />
  );
});

const variants = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
  plain: { textAlign: 'left', writingDirection: I18nManager.isRTL ? 'rtl' : 'ltr' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1 },
});
