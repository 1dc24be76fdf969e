import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  memoControl,
  radii,
  sizes,
  space,
  Text,
  textGrowth,
  Touchable,
  useFill,
  useIsWide,
  type IconName,
} from '@/ui';
import type { ColorName } from '@/ui/theme';

interface Props {
  label: string;
  icon: IconName;
  ink: ColorName;
  fill: ColorName;
  onPress(): void;
}

/** A round header button, which spells out its label where there is room. */
export const HeaderPill = memoControl(function HeaderPill({
  label,
  icon,
  ink,
  fill,
  onPress,
}: Props): ReactElement {
  const wide = useIsWide();
  return (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, wide && styles.wide, useFill(fill)]}>
        <Icon name={icon} color={ink} />
        {wide && (
          <Text variant="metaStrong" maxFontSizeMultiplier={textGrowth.bar} color={ink}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radii.round,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radii.round,
  },
  wide: { paddingLeft: space.md, paddingRight: space.lg },
});
