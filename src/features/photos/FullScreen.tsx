import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '@/i18n/common';
import { fixedColors, Inline, space, Text } from '@/ui';
import { Layer } from '@/ui/overlays/Layer';
import { VeiledButton } from '../camera/overPicture';

interface Props {
  title: string;
  onClose(): void;
  control?: ReactNode;
  children: ReactNode;
}

/** A black screen over everything, for a camera or a photo. */
export function FullScreen({ title, onClose, control, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const clear = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <Layer label={title} onClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.screen, clear]} onAccessibilityEscape={onClose}>
        <Inline style={styles.bar}>
          <VeiledButton icon="close" label={common.close} onPress={onClose} />
          <Text variant="heading" role="heading" color={fixedColors.white} numberOfLines={1} grow>
            {title}
          </Text>
          {control}
        </Inline>
        {children}
      </View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.black },
  bar: { padding: space.sm },
});
