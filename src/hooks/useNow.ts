import { startTransition, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useWorkspace } from './useWorkspace';

const MINUTE_MS = 60_000;

/** The time, renewed just past each full minute and whenever the app comes to the foreground. */
export function useNow(): number {
  const { device } = useWorkspace();
  const [now, setNow] = useState(device.now);
  useEffect(() => {
    // Every open screen is drawn again, which must not hold up a scan.
    const renew = (): void => startTransition(() => setNow(device.now()));
    const timer = setTimeout(renew, MINUTE_MS - (now % MINUTE_MS) + 50);
    const foreground = AppState.addEventListener('change', renew);
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [device, now]);
  return now;
}
