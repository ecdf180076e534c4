import type { Tier } from '../content/access.ts';
import { DAY_MS } from '../study/days.ts';
import type { Plan, Store } from './plans.ts';

/** How long a subscription outlasts its end when no one can say whether it was renewed. */
const UNREACHABLE_GRACE_MS = 3 * DAY_MS;

// Times are milliseconds since 1970.

export type SubscriptionStatus =
  | 'active'
  /** A renewal could not be charged, and the store keeps access open while it tries again. */
  | 'billingGrace'
  /** The same, with access closed. */
  | 'onHold'
  /** Not paid for yet. */
  | 'pending'
  /** Expired, refunded or paused. */
  | 'ended';

/** What a store said of one subscription at `checkedAt`. */
export interface Subscription {
  store: Store;
  plan: Plan;
  status: SubscriptionStatus;
  inTrial: boolean;
  willRenew: boolean;
  expiresAt: number;
  checkedAt: number;
}

/** When it is not active, the other fields tell of the last subscription, if there was one. */
export interface Entitlement {
  active: boolean;
  plan: Plan | null;
  inTrial: boolean;
  expiresAt: number | null;
  store: Store | null;
  willRenew: boolean;
  paymentFailed: boolean;
}

/** The server's last word, as a device keeps it. */
export interface CachedEntitlement extends Entitlement {
  /** The latest time seen since, so that setting the clock back brings no lapsed subscription back. */
  latestTime: number;
}

export const NO_ENTITLEMENT: Entitlement = {
  active: false,
  plan: null,
  inTrial: false,
  expiresAt: null,
  store: null,
  willRenew: false,
  paymentFailed: false,
};

export function opensAccess(status: SubscriptionStatus): boolean {
  return status === 'active' || status === 'billingGrace';
}

function isActive({ status, expiresAt, checkedAt }: Subscription, now: number): boolean {
  const isEndConfirmed = checkedAt >= expiresAt;
  return opensAccess(status) && !isEndConfirmed && now <= expiresAt + UNREACHABLE_GRACE_MS;
}

/** The store must first have been asked about any subscription past its end: one still unconfirmed gets the grace. */
export function entitlementOf(subscriptions: readonly Subscription[], now: number): Entitlement {
  const latestFirst = subscriptions
    .filter(({ status }) => status !== 'pending')
    .sort((a, b) => b.expiresAt - a.expiresAt);
  const chosen = latestFirst.find((subscription) => isActive(subscription, now)) ?? latestFirst[0];
  if (!chosen) return NO_ENTITLEMENT;

  const { store, plan, status, expiresAt } = chosen;
  const active = isActive(chosen, now);
  const paymentFailed = chosen.willRenew && (status === 'billingGrace' || status === 'onHold');
  return {
    active,
    plan,
    inTrial: active && chosen.inTrial,
    expiresAt,
    store,
    willRenew: active && chosen.willRenew,
    paymentFailed,
  };
}

/** While a store is billing one subscription, or trying to, a second would be charged beside it. */
export function maySubscribe({ active, paymentFailed }: Entitlement): boolean {
  return !active && !paymentFailed;
}

export function tierOf(cached: CachedEntitlement | undefined, now: number): Tier {
  if (!cached?.active) return 'free';
  const graceEnd = (cached.expiresAt ?? Infinity) + UNREACHABLE_GRACE_MS;
  return Math.max(now, cached.latestTime) <= graceEnd ? 'premium' : 'free';
}
