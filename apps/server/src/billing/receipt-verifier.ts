import type { Subscription } from '@cahier/core/billing/entitlement';
import type { Store } from '@cahier/core/billing/plans';

export interface StoreSubscription extends Pick<Subscription, 'plan' | 'status' | 'inTrial' | 'willRenew'> {
  expiresAt: Date;
  /** Bought in a sandbox, as the stores' reviewers do against the production server. */
  isTest: boolean;
  /** The billing id that the buyer's app gave the store. */
  billingId?: string;
  /** The reference of the subscription that this one takes over from. */
  replaces?: string;
  /** Present while the store waits to hear that the purchase was delivered. */
  acknowledge?: () => Promise<void>;
}

export interface StoreNotification {
  body: unknown;
  authorization: string | undefined;
}

/**
 * One store. A receipt or a notification only gives a reference, which names a subscription for all its life. Its
 * state always comes from `lookUp`, so that repeats and their order do not matter.
 */
export interface ReceiptVerifier {
  /** Refuses with `invalid_receipt`. */
  readReceipt(receipt: string): Promise<string>;
  /** Refuses with `not_from_store`. Gives nothing for one that is about no subscription. */
  readNotification(notification: StoreNotification): Promise<string | undefined>;
  /** Refuses with `invalid_receipt`. */
  lookUp(reference: string): Promise<StoreSubscription>;
}

export type ReceiptVerifiers = Partial<Record<Store, ReceiptVerifier>>;
