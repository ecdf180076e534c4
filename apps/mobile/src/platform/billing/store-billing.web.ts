import type { Billing } from './billing';

/** A browser has no store. A subscription bought on a phone works here through the account. */
export function createStoreBilling(): Billing | undefined {
  return undefined;
}
