import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '@/i18n/common';
import { LargeTextProvider, useColors } from '@/ui';
import { AboveKeyboard } from '@/ui/keyboard';

/** The ground of every route: clear of the keyboard and of a notch at the side, and named in a browser's tab. */
export function Page({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { left, right } = useSafeAreaInsets();
  const { page } = useColors();
  return (
    <AboveKeyboard style={{ backgroundColor: page, paddingLeft: left, paddingRight: right }}>
      {Platform.OS === 'web' && <BrowserTitle title={title} />}
      <LargeTextProvider>{children}</LargeTextProvider>
    </AboveKeyboard>
  );
}

function BrowserTitle({ title }: { title: string }): null {
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) document.title = `${title} · ${common.appName}`;
  }, [focused, title]);
  return null;
}
