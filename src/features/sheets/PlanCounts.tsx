import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Plan } from '@/core/sheets/plan';
import { formatCount } from '@/i18n/common';
import { importText } from '@/i18n/sheets';
import { radii, space, Text, Touchable, useColors } from '@/ui';

interface Props {
  plan: Plan;
  value: keyof Plan;
  onChange(group: keyof Plan): void;
}

const GROUPS = ['added', 'updated', 'unchanged', 'problems'] as const;

/** The plan at a glance. Each count is a tab that lists its rows. */
export function PlanCounts({ plan, value, onChange }: Props): ReactElement {
  const colors = useColors();
  return (
    <View role="tablist" aria-label={importText.preview} style={styles.tiles}>
      {GROUPS.map((group) => {
        const count = plan[group].length;
        const selected = group === value;
        const alarm = group === 'problems' && count > 0 ? 'red' : undefined;
        const ink = alarm ?? (selected ? 'accent' : undefined);
        const borderColor = colors[(selected && ink) || 'outline'];
        return (
          <Touchable
            key={group}
            role="tab"
            aria-selected={selected}
            label={`${importText.groups[group]}, ${formatCount(count)}`}
            onPress={() => onChange(group)}
            style={[
              styles.tile,
              selected && styles.selected,
              { borderColor, backgroundColor: colors.card },
            ]}
          >
            <Text variant="heading" color={ink ?? (count > 0 ? 'ink' : 'quiet')} tabular>
              {formatCount(count)}
            </Text>
            <Text variant="badge" color={ink ?? 'quiet'}>
              {importText.groups[group]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: 68,
    paddingVertical: space.sm + 1,
    paddingHorizontal: space.xs + 1,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  selected: { borderWidth: 2, paddingVertical: space.sm, paddingHorizontal: space.xs },
});
