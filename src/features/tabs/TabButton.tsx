import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tabText } from '@/i18n/shell';
import {
  Icon,
  radii,
  sizes,
  space,
  Text,
  textGrowth,
  Touchable,
  useColors,
  useIsWide,
  type IconName,
} from '@/ui';

export interface Tab {
  name: keyof typeof tabText.names;
  icons: [resting: IconName, selected: IconName];
  badge?: { count: number; fill: 'red' | 'amber' | 'accent'; label: string };
}

interface Props {
  tab: Tab;
  selected: boolean;
  onPick(name: Tab['name']): void;
}

export const TabButton = memo(function TabButton({
  tab: { name, icons, badge },
  selected,
  onPick,
}: Props): ReactElement {
  const wide = useIsWide();
  const colors = useColors();
  const title = tabText.names[name];
  const ink = selected ? 'accent' : 'quiet';
  const wash = selected && { backgroundColor: colors.accentWash };
  const count = badge && badge.count > 0 && (
    <View style={[styles.count, !wide && styles.overIcon, { backgroundColor: colors[badge.fill] }]}>
      <Text variant="badge" color="onFill" maxFontSizeMultiplier={1.2}>
        {badge.count > 99 ? '99+' : badge.count}
      </Text>
    </View>
  );
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      label={count ? `${title}, ${badge.label}` : title}
      onPress={() => onPick(name)}
      style={wide ? [styles.inRail, wash] : styles.inBar}
    >
      <View style={!wide && [styles.pill, wash]}>
        <Icon name={icons[selected ? 1 : 0]} size={space.xl} color={ink} />
        {!wide && count}
      </View>
      <Text
        variant={wide ? 'strong' : 'badge'}
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={textGrowth.bar}
        grow={wide}
      >
        {title}
      </Text>
      {wide && count}
    </Touchable>
  );
}, isEqual);

const styles = StyleSheet.create({
  inBar: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm - 2 },
  inRail: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    borderRadius: radii.control,
  },
  pill: { paddingHorizontal: space.lg, paddingVertical: 3, borderRadius: radii.card },
  count: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.round,
  },
  overIcon: { position: 'absolute', top: -2, left: space.xxl },
});
