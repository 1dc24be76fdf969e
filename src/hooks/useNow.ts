import { NavigationContext } from 'expo-router/react-navigation';
import { startTransition, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '@/core/dates';
import { useWorkspace } from './useWorkspace';

/**
 * The time, renewed just past each full minute and whenever the app comes to the foreground.
 * A covered screen waits until it is shown: drawing it from the older catalogue that it holds
 * would wind the shared indexes back.
 */
export function useNow(): number {
  const { device } = useWorkspace();
  const screen = use(NavigationContext);
  const [now, setNow] = useState(device.now);
  useEffect(() => {
    let missed = false;
    function renew(): void {
      missed = screen?.isFocused() === false;
      // Drawing the screen again must not hold up a scan.
      if (!missed) startTransition(() => setNow(device.now()));
    }
    const timer = setTimeout(renew, MINUTE_MS - (now % MINUTE_MS) + 50);
    const foreground = AppState.addEventListener('change', renew);
    const stopWaiting = screen?.addListener('focus', () => missed && setNow(device.now()));
    return () => {
      clearTimeout(timer);
      foreground.remove();
      stopWaiting?.();
    };
  }, [device, screen, now]);
  return now;
}
