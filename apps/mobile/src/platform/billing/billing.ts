import type { Plan, Store } from '@cahier/core/billing/plans';

export interface PlanOffer {
  plan: Plan;
  /** What each period costs, as the store writes it in the student's currency. */
  price: string;
  /** 0 unless the store would give this buyer a free trial. */
  trialDays: number;
}

/** Something paid for. It opens nothing until the server has checked its receipt. */
export interface StorePurchase {
  id: string;
  receipt: string;
  /** Tells the store that it was delivered. Only for once the server has recorded it. */
  finish: () => Promise<void>;
}

/** `pending` awaits a parent's approval or a payment. `notAllowed` is a block on the device, such as Screen Time. */
export type PurchaseSetback = 'cancelled' | 'pending' | 'notAllowed' | 'alreadyOwned' | 'failed';

export type PurchaseResult = { outcome: 'purchased'; purchase: StorePurchase } | { outcome: PurchaseSetback };

/** The device's store. Each call rejects when the store is slow or cannot be used. */
export interface Billing {
  store: Store;
  /** Both plans, monthly first. */
  fetchPlans: () => Promise<PlanOffer[]>;
  purchase: (plan: Plan, billingId: string) => Promise<PurchaseResult>;
  /** What the store account holds or has left unfinished. It never prompts. */
  checkEntitlement: () => Promise<StorePurchase[]>;
  /** The same, after asking the store afresh. It may prompt for the store's password, so it needs a tap. */
  restore: () => Promise<StorePurchase[]>;
  /** Tells of a change outside `purchase`, such as a parent's approval. Returns the way to stop listening. */
  onChange: (listener: () => void) => () => void;
}
