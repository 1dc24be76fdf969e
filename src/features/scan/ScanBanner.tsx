import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Button, Icon, radii, space, Text, useColors, type Action } from '@/ui';
import { useAnnouncement } from '@/ui/useAnnouncement';

export interface ScanFeedback {
  tone: 'green' | 'amber' | 'red';
  message: string;
  /** Offered without stopping the scanner, which a sheet would do. */
  action?: Action;
}

const icons = { green: 'check-circle', amber: 'alert', red: 'close-circle' } as const;

/** Solid, to be read at arm's length. It pops, so that a second equal result is seen to be new. */
export function ScanBanner({ tone, message, action }: ScanFeedback): ReactElement {
  const backgroundColor = useColors()[tone];
  const scale = useSharedValue(0.9);
  useEffect(() => scale.set(withTiming(1, { duration: 140 })), [scale]);
  const pop = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useAnnouncement(message);
  return (
    <Animated.View role="alert" style={[styles.banner, { backgroundColor }, pop]}>
      <Icon name={icons[tone]} color="onFill" />
      <Text variant="strong" color="onFill" maxFontSizeMultiplier={1.4} grow>
        {message}
      </Text>
      {action && <Button {...action} variant="secondary" compact style={styles.action} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.control,
  },
  action: { maxWidth: '40%' },
});
