import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { cameraText } from '@/i18n/camera';
import {
  fixedColors,
  IconButton,
  radii,
  space,
  Text,
  textGrowth,
  type Action,
  type IconName,
} from '@/ui';

interface Placed {
  style?: StyleProp<ViewStyle>;
}

/** A round control that can be read over any camera picture or photo. */
export function VeiledButton(props: Action & Placed & { icon: IconName }): ReactElement {
  return <IconButton {...props} color={fixedColors.white} fill={fixedColors.veil} />;
}

export function VeiledText({ children, style }: Placed & { children: string }): ReactElement {
  return (
    <View style={[styles.pill, style]}>
      <Text
        variant="metaStrong"
        color={fixedColors.white}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={textGrowth.control}
      >
        {children}
      </Text>
    </View>
  );
}

interface TorchProps {
  lit: boolean;
  onChange(lit: boolean): void;
}

export function TorchButton({ lit, onChange }: TorchProps): ReactElement {
  return (
    <IconButton
      icon={lit ? 'flashlight' : 'flashlight-off'}
      label={lit ? cameraText.torchOff : cameraText.torchOn}
      color={lit ? fixedColors.ink : fixedColors.white}
      fill={lit ? fixedColors.white : fixedColors.veil}
      onPress={() => onChange(!lit)}
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.card,
    backgroundColor: fixedColors.veil,
  },
});
