import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar, contentColumn, Scroll, space, useIsWide } from '@/ui';
import { MessageOutlet } from '@/ui/overlays/MessageOutlet';
import { DeviceNotices } from './DeviceNotices';
import { Header, type HeaderProps } from './Header';
import { Page } from './Page';

export const InTabs = createContext(false);

interface Props extends HeaderProps {
  /** False leaves the body bare, for a `List`, a camera or a document. */
  scroll?: boolean;
  /** Pinned under the header: a search field, chips or segments. */
  toolbar?: ReactNode;
  /** Buttons, pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every signed-in screen. */
export function Screen({
  scroll = true,
  toolbar,
  footer,
  children,
  ...header
}: Props): ReactElement {
  const isTab = use(InTabs);
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab && !wide ? 0 : insets.bottom;
  return (
    <Page title={header.title}>
      {header.tint && (
        <WhileFocused>
          <StatusBar style="dark" />
        </WhileFocused>
      )}
      <Header {...header} isTab={isTab} />
      <View role="main" style={styles.fill}>
        <WhileFocused>
          <DeviceNotices />
        </WhileFocused>
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
        <View style={[styles.fill, !footer && { marginBottom: bottomInset }]}>
          {scroll ? <Scroll>{children}</Scroll> : children}
          <WhileFocused>
            <MessageOutlet />
          </WhileFocused>
        </View>
        {footer ? <ActionBar bottomInset={bottomInset}>{footer}</ActionBar> : null}
      </View>
    </Page>
  );
}

/** A part of its own, so that coming and going does not draw the whole frame again. */
function WhileFocused({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() && children;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: {
    ...contentColumn,
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
});
