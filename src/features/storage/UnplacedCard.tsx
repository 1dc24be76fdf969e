import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { placeText } from '@/i18n/places';
import { storageText as text } from '@/i18n/storage';
import { Button, Inline, radii, space, Text, Touchable, useColors } from '@/ui';

export function UnplacedCard({ count }: { count: number }): ReactElement {
  const router = useRouter();
  const { accent, accentWash, card } = useColors();
  const waiting = text.unplaced(count);
  return (
    <Inline
      gap="none"
      wrap
      style={[styles.card, { borderColor: accent, backgroundColor: accentWash }]}
    >
      <Touchable
        label={`${placeText.none}, ${waiting}`}
        onPress={() => router.push('/unplaced')}
        style={styles.count}
      >
        <Text variant="strong">{placeText.none}</Text>
        <Text variant="meta">{waiting}</Text>
      </Touchable>
      <Button
        label={text.putAway}
        icon="line-scan"
        variant="secondary"
        compact
        style={[styles.button, { backgroundColor: card }]}
        onPress={() => router.push('/put-away')}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, borderStyle: 'dashed' },
  count: { flexGrow: 1, padding: space.lg, borderRadius: radii.card },
  button: { margin: space.md },
});
