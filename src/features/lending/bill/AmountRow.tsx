import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinParts } from '@/i18n/lending';
import { Column, sizes, space, Text, Touchable, useColors } from '@/ui';

interface Props {
  label: string;
  detail?: string;
  value: string;
  total?: boolean;
  /** The value waits for a decision. */
  proposed?: boolean;
  onPress?(): void;
}

/** A line of a bill. Only totals are bold, so that the eye finds them. */
export function AmountRow({ label, detail, value, total, proposed, onPress }: Props): ReactElement {
  const { inset } = useColors();
  const content = (
    <>
      <Column gap="none" style={[styles.wording, !total && styles.roomy]}>
        <Text variant={total ? 'strong' : 'body'}>{label}</Text>
        {detail ? <Text variant="meta">{detail}</Text> : null}
      </Column>
      <Text variant={total ? 'heading' : 'body'} color={proposed ? 'accent' : 'ink'} tabular>
        {value}
      </Text>
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={[styles.row, total && { backgroundColor: inset }]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={joinParts(label, detail, value)} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: space.lg,
    minHeight: sizes.target,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  wording: { flexGrow: 1, flexShrink: 1 },
  // A value that would leave the wording less than this drops to a line of its own.
  roomy: { flexBasis: '55%' },
});
