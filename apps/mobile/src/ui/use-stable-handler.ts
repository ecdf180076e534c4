import { useCallback, useLayoutEffect, useRef } from 'react';

/** Calls the latest `handler` but keeps one identity across renders, so that memoised children do not render again. */
export function useStableHandler<Args extends unknown[]>(handler: (...args: Args) => void): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
