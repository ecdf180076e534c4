import { type CachedEntitlement, type Entitlement, tierOf } from '@cahier/core/billing/entitlement';
import { keyValueStore } from '../../platform/key-value-store';
import { announce, type DeviceStore } from '../device-state';
import { readValue, writeValue } from '../stored-values';

const HOUR_MS = 3_600_000;

export const entitlementKey = (userId: string): string => `entitlement/${userId}`;

export function readEntitlement(userId: string): Promise<CachedEntitlement | undefined> {
  return readValue(entitlementKey(userId));
}

export function forgetEntitlement(userId: string): Promise<void> {
  return keyValueStore.remove([entitlementKey(userId)]);
}

/** Keeps what the server said of `userId` at `serverTime`. It is ignored if they have signed out since. */
export async function cacheEntitlement(
  store: DeviceStore,
  userId: string,
  entitlement: Entitlement,
  serverTime: number,
): Promise<void> {
  const { user, replica } = store.getState();
  if (user?.id !== userId) return;
  const cached = { ...entitlement, latestTime: serverTime };
  // Memory first: a full disk must not keep from a student what they have just paid for.
  store.setState({ entitlement: cached, tier: tierOf(cached, replica.now()) });
  await writeValue(entitlementKey(userId), cached).catch(() => announce(store, 'storageFull'));
}

export function noteTimeSeen(store: DeviceStore, now: number): void {
  const { user, entitlement } = store.getState();
  if (!user || !entitlement?.active) return;
  const hasTierChanged = tierOf(entitlement, now) !== tierOf(entitlement, entitlement.latestTime);
  if (hasTierChanged || now > entitlement.latestTime + HOUR_MS) void cacheEntitlement(store, user.id, entitlement, now);
}
