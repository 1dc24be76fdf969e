import { useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

export const DISMISSAL_MS = 60;

let leaving: Promise<void> | null = null;

function noteLeaving(): void {
  const left: Promise<void> = new Promise((done) => setTimeout(done, DISMISSAL_MS));
  leaving = left;
  void left.then(() => leaving === left && (leaving = null));
}

/** False while this overlay has to wait for one that has just closed, or iOS would drop it. */
export function useTurnToShow(): boolean {
  const [shown, setShown] = useState(Platform.OS !== 'ios');
  useLayoutEffect(() => {
    if (Platform.OS !== 'ios') return;
    const show = (): void => setShown(true);
    if (leaving) void leaving.then(show);
    else show();
    return noteLeaving;
  }, []);
  return shown;
}
