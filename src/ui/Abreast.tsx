import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from './theme';

/** Two parts that share a line on a tablet, and stand one above the other on a phone. */
export function Abreast({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  return (
    <View style={styles.line}>
      {Children.map(children, (part) => part && <View style={styles.part}>{part}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  part: { flexBasis: 300, flexGrow: 1, flexShrink: 1 },
});
