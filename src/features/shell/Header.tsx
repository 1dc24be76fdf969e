import { useRouter, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '@/i18n/common';
import {
  IconButton,
  Menu,
  space,
  Text,
  textGrowth,
  useColors,
  type Action,
  type IconName,
  type Tint,
} from '@/ui';
import { HeaderPill } from './HeaderPill';
import { SyncIndicator } from './SyncIndicator';
import { useGoBack } from './useGoBack';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Where Back leads after a reload or a link, when there is no screen behind this one. */
  back?: Href;
  /** Icon buttons. A phone has room for one beside the menu. */
  actions?: readonly (Action & { icon: IconName })[];
  menu?: readonly Action[];
  tint?: Tint;
  /** For a screen with a scan target of its own. Null hides the button on a scanner itself. */
  onScan?: (() => void) | null;
}

export function Header({
  title,
  subtitle,
  back,
  actions = [],
  menu = [],
  tint,
  onScan,
  isTab,
}: HeaderProps & { isTab: boolean }): ReactElement {
  const router = useRouter();
  const goBack = useGoBack(back);
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const ink = tint?.ink ?? colors.ink;
  const paint = {
    backgroundColor: tint?.fill ?? colors.card,
    borderColor: tint?.fill ?? colors.outline,
  };
  return (
    <View role="banner" style={[styles.header, paint, { paddingTop: top }]}>
      {!isTab && <IconButton icon="arrow-left" label={common.back} color={ink} onPress={goBack} />}
      <View style={[styles.titles, isTab && styles.tabTitles]}>
        <Text
          variant={isTab ? 'title' : 'heading'}
          role="heading"
          color={ink}
          numberOfLines={subtitle ? 1 : 2}
          maxFontSizeMultiplier={textGrowth.bar}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="meta"
            color={tint?.ink}
            numberOfLines={1}
            maxFontSizeMultiplier={textGrowth.bar}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions.map((action) => (
        <IconButton key={action.label} {...action} color={ink} />
      ))}
      {menu.length > 0 && (
        <Menu title={title} label={common.moreActions} actions={menu} color={ink} />
      )}
      <SyncIndicator />
      {onScan !== null && (
        <HeaderPill
          label={common.scan}
          icon="line-scan"
          ink={tint ? 'accent' : 'onFill'}
          fill={tint ? 'card' : 'accent'}
          onPress={onScan ?? (() => router.navigate('/scan'))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
    paddingRight: space.md,
    borderBottomWidth: 1,
  },
  titles: { flex: 1, justifyContent: 'center', minHeight: 60, paddingVertical: space.xs },
  tabTitles: { paddingLeft: space.md },
});
