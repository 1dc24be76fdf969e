import { useEffect } from 'react';
import { warmUp } from '@/core/warmUp';
import { useWorkspace } from './useWorkspace';

/** Long enough for the screen to be drawn first, and for a sync to bring its next page. */
const QUIET_MS = 300;

/** Builds the indexes while the catalogue is at rest, in slices that a tap can come between. */
export function useWarmUp(): void {
  const { device } = useWorkspace();
  useEffect(() => {
    let { db } = device.data();
    let timer = setTimeout(step, QUIET_MS);
    function step(): void {
      if (!warmUp(db)) timer = setTimeout(step);
    }
    const unsubscribe = device.store.subscribe(() => {
      if (db === device.data().db) return;
      ({ db } = device.data());
      clearTimeout(timer);
      timer = setTimeout(step, QUIET_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [device]);
}
