import { useEffect, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { entrances, STRETCH_MS, type EnteringProps, type StretchingProps } from './shared';

export function Entering({ entrance, style, ...rest }: EnteringProps): ReactElement {
  const { translateY, scale, duration } = entrances[entrance];
  const toGo = useSharedValue(1);
  useEffect(() => toGo.set(withTiming(0, { duration })), [toGo, duration]);
  const moving = useAnimatedStyle(() => ({
    transform: [{ translateY: translateY * toGo.get() }, { scale: 1 + (scale - 1) * toGo.get() }],
  }));
  return <Animated.View {...rest} style={[style, moving]} />;
}

export function Stretching({ percent, style }: StretchingProps): ReactElement {
  const shown = useSharedValue(percent);
  useEffect(() => shown.set(withTiming(percent, { duration: STRETCH_MS })), [percent, shown]);
  const width = useAnimatedStyle(() => ({ width: `${shown.get()}%` }));
  return <Animated.View style={[style, width]} />;
}
