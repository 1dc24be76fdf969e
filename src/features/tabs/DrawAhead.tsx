import { useIsFocused } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useState } from 'react';

/** Between two tabs, so that a tap waits for one at most. */
const PAUSE_MS = 150;

/**
 * Draws the other tabs out of sight, one at a time, so that even a first visit only has to show
 * one. It rests while a scanner or any other screen lies over the tabs.
 */
export function DrawAhead({
  state,
  navigation,
}: Pick<BottomTabBarProps, 'state' | 'navigation'>): null {
  const focused = useIsFocused();
  const [drawn, setDrawn] = useState(0);
  const next = state.routes[drawn]?.name;
  const isShown = drawn === state.index;
  useEffect(() => {
    if (!focused || !next) return;
    const timer = setTimeout(() => {
      if (!isShown) navigation.preload(next);
      setDrawn((count) => count + 1);
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [focused, next, isShown, navigation]);
  return null;
}
