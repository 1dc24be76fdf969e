import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { memoControl } from './memoControl';
import { useEdge, useFill } from './paint';
import { Text } from './Text';
import { radii, sizes, space, textGrowth, usePaint, type Paint } from './theme';
import { Touchable } from './Touchable';

/** Something the user can do, wherever it is offered: a header, a menu, a notice or a state. */
export interface Action {
  label: string;
  onPress(): void;
  icon?: IconName;
  danger?: boolean;
  disabled?: boolean;
}

const variants = {
  primary: { fill: 'accent', edge: 'accent', ink: 'onFill' },
  secondary: { fill: 'inset', edge: 'outline', ink: 'ink' },
  danger: { fill: 'red', edge: 'red', ink: 'onFill' },
  text: { fill: 'transparent', edge: 'transparent', ink: 'accent' },
};

interface Props extends Action {
  variant?: keyof typeof variants;
  busy?: boolean;
  /** Smaller text and padding, for a button inside a card or a row. */
  compact?: boolean;
  /** Shares a row with its neighbours. */
  grow?: boolean;
  /** For when the visible label does not say what is acted on. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Paper's own button cuts its label to one line, which large text cannot afford. */
export const Button = memoControl(function Button({
  label,
  onPress,
  icon,
  danger,
  disabled,
  busy,
  compact,
  grow,
  style,
  variant = danger ? 'danger' : 'primary',
  accessibilityLabel = label,
}: Props): ReactElement {
  const look = variants[variant];
  const ink = usePaint(danger && look.ink !== 'onFill' ? 'red' : look.ink);
  const paint = [useFill(look.fill), useEdge(look.edge)];
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, paint, compact && styles.compact, grow && styles.grow, style]}
    >
      {busy && <ActivityIndicator size={sizes.smallIcon} color={ink} aria-hidden />}
      {icon && !busy && <Icon name={icon} size={compact ? sizes.smallIcon : 20} color={ink} />}
      <Text
        variant={compact ? 'metaStrong' : 'strong'}
        color={ink}
        align="center"
        maxFontSizeMultiplier={textGrowth.control}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
});

interface IconButtonProps extends Action {
  icon: IconName;
  color?: Paint;
  fill?: Paint;
  style?: StyleProp<ViewStyle>;
}

export const IconButton = memoControl(function IconButton({
  label,
  onPress,
  icon,
  danger,
  disabled,
  style,
  color = danger ? 'red' : 'ink',
  fill = 'transparent',
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.icon, useFill(fill), style]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: sizes.target,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  compact: { paddingHorizontal: space.md },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  icon: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
