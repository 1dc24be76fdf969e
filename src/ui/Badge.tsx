import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { useFill } from './paint';
import { Text } from './Text';
import { radii, space, textGrowth, tones, type Paint, type Tint, type Tone } from './theme';

interface Props {
  label: string;
  tone?: Tone;
  /** A place's colour, in place of a tone. */
  tint?: Tint;
  icon?: IconName;
  iconColor?: Paint;
  /** The pill that ends a row with its quantity. */
  large?: boolean;
  style?: Pick<FlexStyle, 'alignSelf'>;
}

export const Badge = memo(function Badge({
  label,
  tone = 'neutral',
  tint,
  icon,
  iconColor,
  large,
  style,
}: Props): ReactElement {
  const ink = tint?.ink ?? (large && tone === 'neutral' ? 'ink' : tones[tone].ink);
  const pill = [styles.pill, large && styles.large, useFill(tint?.fill ?? tones[tone].wash), style];
  const words = (
    <Text
      variant={large ? 'metaStrong' : 'badge'}
      color={ink}
      numberOfLines={1}
      maxFontSizeMultiplier={textGrowth.control}
      style={icon ? styles.label : pill}
    >
      {label}
    </Text>
  );
  if (!icon) return words;
  return (
    <View style={[pill, styles.withIcon]}>
      <Icon name={icon} size={14} color={iconColor ?? ink} />
      {words}
    </View>
  );
});

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.round,
  },
  withIcon: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  large: { paddingHorizontal: space.md },
  label: { flexShrink: 1 },
});
