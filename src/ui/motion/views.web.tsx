/** In a browser Reanimated shares the app's thread, and is a seventh of its code. CSS is neither. */
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { stylePer } from '../paint';
import { entrances, STRETCH_MS, type EnteringProps, type StretchingProps } from './shared';

export function Entering({ entrance, style, ...rest }: EnteringProps): ReactElement {
  return <View {...rest} style={[style, entering(entrance)]} />;
}

export function Stretching({ percent, style }: StretchingProps): ReactElement {
  return <View style={[style, stretching, { width: `${percent}%` }]} />;
}

const entering = stylePer((entrance: EnteringProps['entrance']) => {
  const { translateY, scale, duration } = entrances[entrance];
  return {
    animationKeyframes: { from: { transform: `translateY(${translateY}px) scale(${scale})` } },
    animationDuration: `${duration}ms`,
  } as ViewStyle;
});

const stretching = {
  transitionProperty: 'width',
  transitionDuration: `${STRETCH_MS}ms`,
} as ViewStyle;
