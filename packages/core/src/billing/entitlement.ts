import type { Tier } from '../content/access.ts';
import { DAY_MS } from '../study/days.ts';

const OFFLINE_GRACE_MS = 3 * DAY_MS;

export interface Entitlement {
  active: boolean;
  plan: 'monthly' | 'yearly' | null;
  inTrial: boolean;
  /** Milliseconds since 1970. */
  expiresAt: number | null;
}

/** The server's last word, as a device keeps it. */
export interface CachedEntitlement extends Entitlement {
  /** The latest time seen since, so that setting the clock back brings no lapsed subscription back. */
  latestTime: number;
}

export function tierOf(cached: CachedEntitlement | undefined, now: number): Tier {
  if (!cached?.active) return 'free';
  const graceEnd = (cached.expiresAt ?? Infinity) + OFFLINE_GRACE_MS;
  return Math.max(now, cached.latestTime) <= graceEnd ? 'premium' : 'free';
}
