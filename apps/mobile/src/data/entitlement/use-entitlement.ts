import { type Entitlement, NO_ENTITLEMENT } from '@cahier/core/billing/entitlement';
import { useDeviceFields } from '../device-context';

/** The cached entitlement. It reads as inactive once the offline grace has run out. */
export function useEntitlement(): Entitlement {
  return useDeviceFields(({ entitlement = NO_ENTITLEMENT, tier }) => ({ ...entitlement, active: tier === 'premium' }));
}
