import type { Day } from '@cahier/core/study/days';
import { useCallback } from 'react';
import { useDeviceState } from './device-context';

/** The student's local day. It turns at midnight. */
export function useToday(): Day {
  return useDeviceState((state) => state.today);
}

/** Reads the time in milliseconds, corrected by the server's clock where that is known. */
export function useNow(): () => number {
  const replica = useDeviceState((state) => state.replica);
  return useCallback(() => replica.now(), [replica]);
}
