import type { ViewProps } from 'react-native';
import { space } from '../theme';

/** Where a view starts from, and how long it takes to reach its place. */
export const entrances = {
  rise: { translateY: space.xxl, scale: 1, duration: 160 },
  pop: { translateY: 0, scale: 0.9, duration: 140 },
};

export const STRETCH_MS = 300;

export interface EnteringProps extends ViewProps {
  entrance: keyof typeof entrances;
}

export interface StretchingProps extends Pick<ViewProps, 'style'> {
  /** Of its parent's width. */
  percent: number;
}
