import { useLayoutEffect, useRef, type RefObject } from 'react';

/** For a callback that outlives the render that made it, such as a camera's or a slow photo's. */
export function useLatest<Value>(value: Value): Readonly<RefObject<Value>> {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
