import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps, Role, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

export interface TouchableProps extends AccessibilityProps {
  /** What a screen reader says for the whole control. */
  label: string;
  onPress(): void;
  onLongPress?(): void;
  role?: Role;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Touchable({
  label,
  role = 'button',
  onPress,
  style,
  children,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <TouchableRipple
      {...rest}
      borderless
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={[style, rest.disabled && { opacity: 0.5 }]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
