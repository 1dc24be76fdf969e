import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps, Role, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useColors } from './theme';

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
  // Paper's own shade, which it would work out again at every render.
  const pressed = `${useColors().ink}1F`;
  return (
    <TouchableRipple
      {...rest}
      borderless
      rippleColor={pressed}
      underlayColor={pressed}
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={[style, rest.disabled && { opacity: 0.5 }]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
