import type { Plan } from '@cahier/core/billing/plans';
import type { Billing, StorePurchase } from '@cahier/mobile/src/platform/billing/billing';
import { randomId } from '@cahier/mobile/src/platform/random-id';
import { createKeptState } from './kept-state';

export const OUTCOMES = ['purchased', 'cancelled', 'pending', 'notAllowed', 'failed', 'unavailable'] as const;

interface Order {
  plan: Plan;
  billingId: string;
}

interface StoreAccount {
  /** How the next purchases end. `unavailable` fails every call. */
  outcome: (typeof OUTCOMES)[number];
  trialUsed: boolean;
  /** The dev server's local store reads these. */
  receipts: string[];
  awaitingApproval: Order | null;
}

export const NEW_STORE_ACCOUNT: StoreAccount = {
  outcome: 'purchased',
  trialUsed: false,
  receipts: [],
  awaitingApproval: null,
};

export const useStoreAccount = createKeptState('store', NEW_STORE_ACCOUNT);

const listeners = new Set<() => void>();

export function announceChange(): void {
  for (const listener of listeners) listener();
}

const purchaseOf = (receipt: string): StorePurchase => ({ id: receipt, receipt, finish: () => Promise.resolve() });

export function sell(order: Order): StorePurchase {
  const { trialUsed, receipts } = useStoreAccount.getState();
  const inTrial = order.plan === 'yearly' && !trialUsed;
  const receipt = JSON.stringify({ id: randomId(), ...order, inTrial });
  useStoreAccount.setState({
    trialUsed: trialUsed || inTrial,
    receipts: [...receipts, receipt],
    awaitingApproval: null,
  });
  return purchaseOf(receipt);
}

async function reachStore() {
  const { outcome, ...account } = await useStoreAccount.read();
  if (outcome === 'unavailable') throw new Error('The dev panel has switched the store off.');
  return { outcome, ...account };
}

const listPurchases = async (): Promise<StorePurchase[]> => (await reachStore()).receipts.map(purchaseOf);

/** A store with fixed plans, worked from the dev panel. */
export const devBilling: Billing = {
  store: 'apple',
  async fetchPlans() {
    const { trialUsed } = await reachStore();
    return [
      { plan: 'monthly', price: '4,99\u00A0€', trialDays: 0 },
      { plan: 'yearly', price: '39,99\u00A0€', trialDays: trialUsed ? 0 : 7 },
    ];
  },
  async purchase(plan, billingId) {
    const { outcome } = await reachStore();
    if (outcome === 'pending') useStoreAccount.setState({ awaitingApproval: { plan, billingId } });
    return outcome === 'purchased' ? { outcome, purchase: sell({ plan, billingId }) } : { outcome };
  },
  checkEntitlement: listPurchases,
  restore: listPurchases,
  onChange(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
