import { createContext, use } from 'react';
import type { TextStyle, ViewStyle } from 'react-native';

const light = {
  page: '#F6F7F9',
  card: '#FFFFFF',
  inset: '#EEF1F5',
  outline: '#DDE2E9',
  /** The edge of a field, which must be seen to be found. */
  control: '#848F9E',
  ink: '#12161C',
  quiet: '#5A6675',
  accent: '#2460D8',
  accentWash: '#E8EFFD',
  /** Text on a fill of accent, red, amber, green or ink. */
  onFill: '#FFFFFF',
  red: '#BE3118',
  redWash: '#FDECE8',
  amber: '#8A5A00',
  amberWash: '#FFF1CC',
  green: '#17753F',
  greenWash: '#E3F5EA',
  scrim: 'rgba(15, 17, 21, 0.5)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  page: '#0F1115',
  card: '#181C23',
  inset: '#222831',
  outline: '#2C333D',
  control: '#687484',
  ink: '#F2F4F7',
  quiet: '#9AA6B5',
  accent: '#6699FF',
  accentWash: '#1A2845',
  onFill: '#0B1220',
  red: '#FF7A66',
  redWash: '#3A1D18',
  amber: '#E8B44A',
  amberWash: '#3A2E14',
  green: '#5BD08A',
  greenWash: '#153222',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const palettes = { light, dark };

/** The same in both themes: QR labels, and controls over a camera or a photo. */
export const fixedColors = {
  white: '#FFFFFF',
  black: '#000000',
  ink: light.ink,
  veil: 'rgba(0, 0, 0, 0.6)',
  /** Lightens a place's colour. */
  glaze: 'rgba(255, 255, 255, 0.28)',
};

export type Tone = 'neutral' | 'accent' | 'red' | 'amber' | 'green';

export const tones: Record<Tone, { ink: ColorName; wash: ColorName }> = {
  neutral: { ink: 'quiet', wash: 'inset' },
  accent: { ink: 'accent', wash: 'accentWash' },
  red: { ink: 'red', wash: 'redWash' },
  amber: { ink: 'amber', wash: 'amberWash' },
  green: { ink: 'green', wash: 'greenWash' },
};

export interface Tint {
  fill: string;
  ink: string;
}

export const placeTints: Tint[] = [
  '#5B8DEF',
  '#2E9E4F',
  '#E4572E',
  '#B15BEF',
  '#E0A800',
  '#0F9BB0',
].map((fill) => ({ fill, ink: fixedColors.ink }));

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { small: 8, control: 12, card: 16, round: 999 } as const;
export const sizes = {
  target: 48,
  thumbnail: 56,
  icon: 22,
  smallIcon: 18,
  glyph: 44,
  dialog: 420,
  sheet: 560,
  content: 760,
  /** From this width, tabs become a side rail and sheets are centred. */
  wide: 840,
} as const;

/** A column that stays readable on a tablet or a desk. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.content,
  alignSelf: 'center',
} satisfies ViewStyle;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;

export const typeScale = {
  title: { fontFamily: fonts.heavy, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  meta: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  metaStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

/** How far text follows the system's size. Controls and bars stop sooner, to leave room for content. */
export const textGrowth = { content: 2, control: 1.5, bar: 1.3 } as const;

export const ColorsContext = createContext(light);

export function useColors(): Colors {
  return use(ColorsContext);
}

/** A palette name, or a value from `fixedColors` or a tint. */
export type Paint = ColorName | (string & {});

export function usePaint(paint: Paint): string {
  return useColors()[paint as ColorName] ?? paint;
}
