import { useLayoutEffect, useRef, type RefObject } from 'react';

/** For a callback that outlives the render that made it, such as one that waits for a photo. */
export function useLatest<Value>(value: Value): Readonly<RefObject<Value>> {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
