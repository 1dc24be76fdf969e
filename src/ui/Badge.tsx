import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { radii, space, tones, usePaint, type Tint, type Tone } from './theme';

interface Props {
  label: string;
  tone?: Tone;
  /** A place's colour, in place of a tone. */
  tint?: Tint;
  icon?: IconName;
  /** The pill that ends a row with its quantity. */
  large?: boolean;
}

export function Badge({ label, tone = 'neutral', tint, icon, large }: Props): ReactElement {
  const ink = tint?.ink ?? (large && tone === 'neutral' ? 'ink' : tones[tone].ink);
  const backgroundColor = usePaint(tint?.fill ?? tones[tone].wash);
  return (
    <View style={[styles.badge, large && styles.large, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text
        variant={large ? 'metaStrong' : 'badge'}
        color={ink}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.round,
  },
  large: { paddingHorizontal: space.md },
  label: { flexShrink: 1 },
});
