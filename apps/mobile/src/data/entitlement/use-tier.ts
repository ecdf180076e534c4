import type { Tier } from '@cahier/core/content/access';
import { useDeviceState } from '../device-context';

/** Worked out from the cached entitlement, so it needs no connection. */
export function useTier(): Tier {
  return useDeviceState((state) => state.tier);
}
