import { useFonts } from 'expo-font';
import { DefaultTheme, Slot, ThemeProvider } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTabLock } from '@/hooks/useTabLock';
import { shellText } from '@/i18n/shell';
import { AccountProvider } from '@/providers/AccountProvider';
import { host } from '@/services/device/host';
import { Empty, useColors } from '@/ui';
import { fontFiles } from '@/ui/fontFiles';
import { UiProvider } from '@/ui/UiProvider';
import { PlainPage } from './PlainPage';

void preventAutoHideAsync();

export function RootLayout(): ReactNode {
  const [loaded, failure] = useFonts(fontFiles);
  const ready = loaded || failure !== null;
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  const tab = useTabLock();
  if (tab === 'checking') return null;
  const screens = ready && (
    <UiProvider>
      <StatusBar style="auto" />
      {tab === 'held' ? (
        <Routes />
      ) : (
        <PlainPage title={shellText.tab[tab].title}>
          <Empty
            icon={tab === 'waiting' ? 'tab' : 'lock-alert-outline'}
            tone="amber"
            {...shellText.tab[tab]}
          />
        </PlainPage>
      )}
    </UiProvider>
  );
  // The catalogue is read while the fonts load.
  return tab === 'held' ? <AccountProvider host={host}>{screens}</AccountProvider> : screens;
}

function Routes(): ReactElement {
  const { page } = useColors();
  // The navigators paint this behind screens that slide.
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  return (
    <ThemeProvider value={theme}>
      <Slot />
    </ThemeProvider>
  );
}
