import { useMemo, type ReactElement, type ReactNode } from 'react';
import {
  configureFonts,
  PaperProvider,
  ThemeProvider,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';
import { fonts, useColors, type Colors } from './theme';

/** Gives Paper's controls the app's colours and type. */
export function ThemedPaper({ children }: { children: ReactNode }): ReactElement {
  return (
    <PaperProvider>
      <Repainted>{children}</Repainted>
    </PaperProvider>
  );
}

/** The base comes from the provider, since importing a theme by name bundles all of Paper. */
function Repainted({ children }: { children: ReactNode }): ReactElement {
  const base = useTheme();
  const colors = useColors();
  const theme = useMemo(() => paperTheme(base, colors), [base, colors]);
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}

function paperTheme(base: MD3Theme, colors: Colors): MD3Theme {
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
