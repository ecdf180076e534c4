import type { Billing } from '../../platform/billing/billing';
import { watchForeground } from '../../platform/foreground';
import type { DeviceState, DeviceStore } from '../device-state';
import type { Purchases } from './purchases';

const RETRY_MS = 60_000;

/** Past its end as far as the device can tell, so only the server knows whether it was renewed. */
function isInDoubt({ entitlement, replica }: DeviceState): boolean {
  if (!entitlement?.active || entitlement.expiresAt === null) return false;
  return Math.max(replica.now(), entitlement.latestTime) >= entitlement.expiresAt;
}

/** Keeps the cached entitlement level with the server, and the server with the store, until stopped. */
export function watchEntitlement(store: DeviceStore, purchases: Purchases, billing: Billing | undefined): () => void {
  function reconcile(): void {
    if (store.getState().online) void purchases.reconcile();
  }

  function follow(state: DeviceState, before: DeviceState): void {
    const isBack = (state.online && !before.online) || (before.expired && !state.expired);
    const hasSynced = state.study.syncPoint !== before.study.syncPoint;
    if (state.user !== before.user || isBack || (hasSynced && isInDoubt(state))) reconcile();
  }

  const timer = setInterval(() => {
    if (purchases.hasUnconfirmed() || isInDoubt(store.getState())) reconcile();
  }, RETRY_MS);
  const stops = [
    store.subscribe(follow),
    watchForeground((inFront) => inFront && reconcile()),
    // A store event implies connectivity, so `online` is ignored: it may be stale.
    billing?.onChange(() => void purchases.reconcile()),
  ];
  reconcile();
  return () => {
    clearInterval(timer);
    for (const stop of stops) stop?.();
  };
}
