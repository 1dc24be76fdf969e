import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { settingsOf } from '@/core/catalogue/organisation';
import { useWarningCount } from '@/features/check/useWarningCount';
import { useOverdueCount } from '@/features/lending/useOverdueCount';
import { useReceiptsToReview } from '@/features/receipts/useReceiptsToReview';
import { AppMark } from '@/features/shell/AppMark';
import { useCatalogueValue } from '@/hooks/useCatalogue';
import { receiptText } from '@/i18n/receipts';
import { tabText } from '@/i18n/shell';
import { Inline, space, Text, textGrowth, useColors, useIsWide } from '@/ui';
import { TabButton, type Tab } from './TabButton';

const RAIL_WIDTH = 232;

interface Props {
  current: string | undefined;
  onPick(name: Tab['name']): void;
}

/** At the foot of a phone, and down the side of a wide window. */
export function TabBar({ current, onPick }: Props): ReactElement {
  const wide = useIsWide();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const organisation = useCatalogueValue((db) => settingsOf(db).name);
  const overdue = useOverdueCount();
  const warnings = useWarningCount();
  const receipts = useReceiptsToReview();
  const tabs: Tab[] = [
    { name: 'storage', icons: ['archive-outline', 'archive'] },
    { name: 'items', icons: ['view-list-outline', 'view-list'] },
    {
      name: 'out',
      icons: ['truck-outline', 'truck'],
      badge: { count: overdue, fill: 'red', label: tabText.overdue(overdue) },
    },
    {
      name: 'check',
      icons: ['clipboard-check-outline', 'clipboard-check'],
      badge: { count: warnings, fill: 'amber', label: tabText.warnings(warnings) },
    },
    {
      name: 'more',
      icons: ['dots-horizontal-circle-outline', 'dots-horizontal-circle'],
      badge: { count: receipts, fill: 'accent', label: receiptText.toReview(receipts) },
    },
  ];
  const shape = wide
    ? [styles.rail, { paddingTop: insets.top, width: RAIL_WIDTH + insets.left }]
    : [styles.bar, { paddingBottom: insets.bottom, paddingRight: insets.right }];
  const paint = { backgroundColor: colors.card, borderColor: colors.outline };

  return (
    <View role="navigation" style={[shape, paint, { paddingLeft: insets.left }]}>
      {wide && (
        <Inline gap="md" style={styles.brand}>
          <AppMark size={space.xxl} />
          <Text variant="strong" numberOfLines={2} maxFontSizeMultiplier={textGrowth.bar} grow>
            {organisation}
          </Text>
        </Inline>
      )}
      <View role="tablist" style={wide ? styles.column : styles.row}>
        {tabs.map((tab) => (
          <TabButton key={tab.name} tab={tab} selected={tab.name === current} onPick={onPick} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  rail: { borderRightWidth: 1 },
  brand: { minHeight: 61, paddingHorizontal: space.lg },
  row: { flexDirection: 'row' },
  column: { gap: space.xs, padding: space.sm },
});
