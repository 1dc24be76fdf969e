import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { sizes, space, type Paint } from './theme';

interface Props {
  label: string;
  value: ReactNode;
  /** For a total. */
  strong?: boolean;
  color?: Paint;
}

/** A label and its value, inside a `Group`. A long value drops to a line of its own. */
export function Fact({ label, value, strong, color }: Props): ReactElement {
  const isText = typeof value === 'string' || typeof value === 'number';
  return (
    <View style={styles.fact} accessible={isText}>
      <Text
        variant={strong ? 'strong' : 'body'}
        color={strong ? 'ink' : 'quiet'}
        style={styles.part}
      >
        {label}
      </Text>
      {isText ? (
        <Text variant={strong ? 'heading' : 'body'} color={color} selectable style={styles.part}>
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.lg,
    minHeight: sizes.target,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  part: { maxWidth: '100%' },
});
