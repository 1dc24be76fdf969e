import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '@/i18n/common';
import { Text } from './Text';
import { radii, sizes, space, textGrowth, useColors } from './theme';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** Tabs within a screen. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const colors = useColors();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.inset }]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        const ink = selected ? 'accent' : 'quiet';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            label={option.count ? `${option.label}, ${option.count}` : option.label}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              selected && { backgroundColor: colors.card, borderColor: colors.accent },
            ]}
          >
            <Text
              variant="metaStrong"
              color={ink}
              align="center"
              maxFontSizeMultiplier={textGrowth.bar}
            >
              {option.label}
            </Text>
            {option.count ? (
              <Text variant="meta" color={ink} maxFontSizeMultiplier={textGrowth.bar}>
                {formatCount(option.count)}
              </Text>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.control },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.target,
    paddingHorizontal: space.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
