export const PLANS = ['monthly', 'yearly'] as const;
export type Plan = (typeof PLANS)[number];

export const STORES = ['apple', 'google'] as const;
export type Store = (typeof STORES)[number];

/** The same in both stores. No other product grants anything. */
export const PRODUCT_IDS: Record<Plan, string> = { monthly: 'premium_monthly', yearly: 'premium_yearly' };

export function planOfProduct(productId: string | undefined): Plan | undefined {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}
