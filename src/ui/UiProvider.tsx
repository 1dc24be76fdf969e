import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { MessageProvider } from './overlays/messages';
import { ThemedPaper } from './ThemedPaper';
import { ColorsContext, palettes } from './theme';

export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorsContext value={palettes[scheme]}>
      <ThemedPaper>
        <MessageProvider>{children}</MessageProvider>
      </ThemedPaper>
    </ColorsContext>
  );
}
