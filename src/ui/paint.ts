import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { usePaint, type Paint } from './theme';

/**
 * One sheet style for each of a few values, such as the theme's colours. A style that is written
 * inline is worked out again at every render, which is a large part of what a row costs.
 */
export function stylePer<Value, Style extends TextStyle | ViewStyle>(
  make: (value: Value) => Style,
): (value: Value) => Style {
  const made = new Map<Value, Style>();
  return (value) => {
    if (!made.has(value)) made.set(value, StyleSheet.create({ style: make(value) }).style);
    return made.get(value)!;
  };
}

const ink = stylePer((color: string) => ({ color }));
const fill = stylePer((backgroundColor: string) => ({ backgroundColor }));
const edge = stylePer((borderColor: string) => ({ borderColor }));

export const useInk = (paint: Paint): TextStyle => ink(usePaint(paint));
export const useFill = (paint: Paint): ViewStyle => fill(usePaint(paint));
export const useEdge = (paint: Paint): ViewStyle => edge(usePaint(paint));
