import { useCallback, useLayoutEffect, useRef } from 'react';

/** Wraps an event handler in a function of constant identity, so memoized children do not render again. */
export function useStableCallback<Args extends unknown[]>(
  callback: (...args: Args) => void,
): (...args: Args) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args: Args) => callbackRef.current(...args), []);
}
