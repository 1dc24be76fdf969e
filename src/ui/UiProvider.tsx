import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';
import { MessageProvider } from './overlays/messages';
import { ColorsContext, fonts, palettes } from './theme';

export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useMemo(() => paperTheme(scheme), [scheme]);
  return (
    <ColorsContext value={palettes[scheme]}>
      <PaperProvider theme={theme}>
        <MessageProvider>{children}</MessageProvider>
      </PaperProvider>
    </ColorsContext>
  );
}

function paperTheme(scheme: keyof typeof palettes): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = palettes[scheme];
  return {
    ...base,
    fonts: configureFonts({
      config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onFill,
      background: colors.card,
      surface: colors.card,
      surfaceVariant: colors.inset,
      onSurface: colors.ink,
      onSurfaceVariant: colors.quiet,
      outline: colors.control,
      outlineVariant: colors.outline,
      error: colors.red,
      onError: colors.onFill,
    },
  };
}
