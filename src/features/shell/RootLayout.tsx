import { useFonts } from 'expo-font';
import { DefaultTheme, Slot, ThemeProvider } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useTabLock } from '@/hooks/useTabLock';
import { shellText } from '@/i18n/shell';
import { AccountProvider } from '@/providers/AccountProvider';
import { host } from '@/services/device/host';
import { Empty, useColors } from '@/ui';
import { fontFiles } from '@/ui/fontFiles';
import { UiProvider } from '@/ui/UiProvider';
import { PlainPage } from './PlainPage';

void preventAutoHideAsync();

export function RootLayout(): ReactElement | null {
  const [loaded, failure] = useFonts(fontFiles);
  const ready = loaded || failure !== null;
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  if (!ready) return null;
  return (
    <UiProvider>
      <StatusBar style="auto" />
      <Routes />
    </UiProvider>
  );
}

function Routes(): ReactElement | null {
  const tab = useTabLock();
  const { page } = useColors();
  // The navigators paint this behind screens that slide.
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  if (tab === 'checking') return null;
  if (tab !== 'held') {
    const icon = tab === 'waiting' ? 'tab' : 'lock-alert-outline';
    return (
      <PlainPage title={shellText.tab[tab].title}>
        <Empty icon={icon} tone="amber" {...shellText.tab[tab]} />
      </PlainPage>
    );
  }
  return (
    <AccountProvider host={host}>
      <ThemeProvider value={theme}>
        <Slot />
      </ThemeProvider>
    </AccountProvider>
  );
}
