import { useDeferredValue } from 'react';

/** How many rows to render: `initialCount` at first, so that the screen paints early, then all in the background. */
export function useRenderLimit(initialCount: number): number {
  return useDeferredValue(Infinity, initialCount);
}
