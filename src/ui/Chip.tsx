import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { memoControl } from './memoControl';
import { useEdge, useFill } from './paint';
import { Text } from './Text';
import { radii, sizes, space, textGrowth } from './theme';

interface Props {
  label: string;
  onPress(): void;
  selected?: boolean;
  icon?: IconName;
  /** `chevron-down` on a chip that opens a picker, `close` on one that removes itself. */
  trailingIcon?: IconName;
  /** A checkbox or a radio tells a screen reader whether it is selected. */
  role?: 'button' | 'checkbox' | 'radio';
  accessibilityLabel?: string;
}

/** The pill is drawn smaller than the area that takes the tap. */
export const Chip = memoControl(function Chip({
  label,
  onPress,
  selected = false,
  icon,
  trailingIcon,
  role = 'button',
  accessibilityLabel = label,
}: Props): ReactElement {
  const ink = selected ? 'onFill' : 'ink';
  const paint = [useFill(selected ? 'accent' : 'card'), useEdge(selected ? 'accent' : 'outline')];
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.pill, paint]}>
        {icon && <Icon name={icon} size={sizes.smallIcon} color={ink} />}
        <Text
          variant="metaStrong"
          color={ink}
          numberOfLines={1}
          maxFontSizeMultiplier={textGrowth.control}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={sizes.smallIcon} color={ink} />}
      </View>
    </Pressable>
  );
});

/** Chips that wrap or, with `scroll`, run sideways through the gutters on one line. */
export function Chips({
  scroll,
  children,
}: {
  scroll?: boolean;
  children: ReactNode;
}): ReactElement {
  if (!scroll) return <View style={styles.wrapping}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, maxWidth: '100%', justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 38,
    minWidth: sizes.target,
    paddingHorizontal: space.md,
    borderRadius: radii.round,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  line: { gap: space.sm, paddingHorizontal: space.lg },
});
