import Glyphs from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { stylePer, useFill, useInk } from './paint';
import { sizes, tones, type Paint, type Tone } from './theme';

export type IconName = keyof typeof Glyphs.glyphMap;

interface Props {
  name: IconName;
  size?: number;
}

/** Decoration: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = sizes.icon,
  color = 'quiet',
}: Props & { color?: Paint }): ReactElement {
  // The font is loaded before the first screen, which the set's own component checks each time.
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[glyph(size), useInk(color)]}
    >
      {String.fromCodePoint(Number(Glyphs.glyphMap[name]))}
    </Text>
  );
});

/** An icon on a washed square, to lead a row or an empty screen. */
export function IconTile({
  name,
  size = 40,
  tone = 'neutral',
}: Props & { tone?: Tone }): ReactElement {
  return (
    <View style={[tile(size), useFill(tones[tone].wash)]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={tones[tone].ink} />
    </View>
  );
}

const glyph = stylePer((fontSize: number) => ({ fontFamily: Glyphs.getFontFamily(), fontSize }));

const tile = stylePer((size: number) => ({
  width: size,
  height: size,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: size / 4,
}));
