import Glyphs from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, tones, useColors, usePaint, type Paint, type Tone } from './theme';

export type IconName = keyof typeof Glyphs.glyphMap;

interface Props {
  name: IconName;
  size?: number;
}

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({
  name,
  size = sizes.icon,
  color = 'quiet',
}: Props & { color?: Paint }): ReactElement {
  return <Glyphs name={name} size={size} color={usePaint(color)} aria-hidden />;
}

/** An icon on a washed square, to lead a row or an empty screen. */
export function IconTile({
  name,
  size = 40,
  tone = 'neutral',
}: Props & { tone?: Tone }): ReactElement {
  const backgroundColor = useColors()[tones[tone].wash];
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}
    >
      <Icon name={name} size={Math.round(size * 0.55)} color={tones[tone].ink} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
