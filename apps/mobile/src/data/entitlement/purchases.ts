import type { Checkout, EntitlementReply } from '@cahier/core/api/billing';
import type { Plan } from '@cahier/core/billing/plans';
import { takeTurns } from '@cahier/core/sync/in-turn';
import type { Billing, PurchaseSetback, StorePurchase } from '../../platform/billing/billing';
import { type ApiClient, ApiError } from '../api/api-client';
import type { DeviceStore } from '../device-state';
import { cacheEntitlement } from './entitlement-cache';

/** How a purchase or a restore ended. */
export type Outcome =
  | 'active'
  | Exclude<PurchaseSetback, 'alreadyOwned'>
  | 'nothingToRestore'
  /** The subscription belongs to another account. */
  | 'taken'
  /** Paid for, but the server has not confirmed it yet. The app goes on trying. */
  | 'unconfirmed'
  | 'unavailable';

/** Between the device's store and the server, whose word alone sets the entitlement. None of these rejects. */
export interface Purchases {
  /** Submits the receipts that the store holds, and reads the entitlement. */
  reconcile: () => Promise<void>;
  /** Whether a purchase is still waiting to reach the server. */
  hasUnconfirmed: () => boolean;
  buy: (plan: Plan) => Promise<Outcome>;
  restore: () => Promise<Outcome>;
}

interface Buyer {
  userId: string;
  api: ApiClient;
}

type Delivery = 'recorded' | 'taken' | 'invalid' | 'unconfirmed';

const REFUSALS: Record<string, Delivery> = { receipt_taken: 'taken', invalid_receipt: 'invalid' };

const codeOf = (error: unknown) => (error instanceof ApiError ? error.code : 'unknown');

export function createPurchases(store: DeviceStore, billing: Billing | undefined): Purchases {
  const inTurn = takeTurns();
  /** The purchases that the server has answered for since launch, by user. */
  const answered = new Set<string>();
  let hasUnconfirmed = false;
  const keyOf = ({ userId }: Buyer, { id }: StorePurchase) => `${userId}/${id}`;

  function presentBuyer(): Buyer | undefined {
    const { user, expired, api } = store.getState();
    return user && !expired ? { userId: user.id, api } : undefined;
  }

  /** In turn, or a slow "not subscribed" could land on top of the purchase that followed it. */
  function ask({ userId, api }: Buyer, ...request: Parameters<ApiClient['request']>): Promise<void> {
    return inTurn(async () => {
      if (presentBuyer()?.userId !== userId)
        throw new Error(`The session of user ${userId} ended while the request was queued.`);
      const { entitlement, serverTime } = await api.request<EntitlementReply>(...request);
      await cacheEntitlement(store, userId, entitlement, serverTime);
    });
  }

  /** If it fails, the cached entitlement goes on serving. */
  const refresh = (buyer: Buyer) =>
    ask(buyer, 'GET', '/billing/entitlement', { retryAsGuest: false }).catch(() => undefined);

  async function submitReceipt(buyer: Buyer, purchase: StorePurchase): Promise<Delivery> {
    const body = { store: billing?.store, receipt: purchase.receipt };
    const delivery = await ask(buyer, 'POST', '/billing/receipts', { body }).then<Delivery, Delivery>(
      () => 'recorded',
      (error) => REFUSALS[codeOf(error)] ?? 'unconfirmed',
    );
    if (delivery === 'unconfirmed') hasUnconfirmed = true;
    else answered.add(keyOf(buyer, purchase));
    // The store offers an unfinished purchase again at each launch, which is how one survives a crash.
    if (delivery === 'recorded' || delivery === 'taken') await purchase.finish().catch(() => undefined);
    return delivery;
  }

  async function conclude(buyer: Buyer, purchases: StorePurchase[], otherwise: Outcome): Promise<Outcome> {
    const deliveries = await Promise.all(purchases.map((purchase) => submitReceipt(buyer, purchase)));
    // The account may have subscribed through the other store.
    if (!deliveries.includes('recorded')) await refresh(buyer);
    if (store.getState().tier === 'premium') return 'active';
    return deliveries.find((delivery) => delivery === 'taken' || delivery === 'unconfirmed') ?? otherwise;
  }

  /** Submits those of `purchases` that the server has not responded to since launch. */
  function submitOutstandingReceipts(buyer: Buyer, purchases: StorePurchase[]): Promise<Delivery[]> {
    const outstanding = purchases.filter((purchase) => !answered.has(keyOf(buyer, purchase)));
    return Promise.all(outstanding.map((purchase) => submitReceipt(buyer, purchase)));
  }

  async function reconcile(): Promise<void> {
    const buyer = presentBuyer();
    if (!buyer) return;
    const [held] = await Promise.all([billing?.checkEntitlement().catch(() => undefined), refresh(buyer)]);
    if (!held) return;
    hasUnconfirmed = false;
    await submitOutstandingReceipts(buyer, held);
  }

  async function buy(buyer: Buyer, billing: Billing, plan: Plan): Promise<Outcome> {
    const body = { store: billing.store };
    const { billingId } = await buyer.api.request<Checkout>('POST', '/billing/checkout', { body });
    // The checkout cannot see an unverified purchase, and Google Play would bill the other plan in addition to it.
    const deliveries = await submitOutstandingReceipts(buyer, await billing.checkEntitlement());
    if (store.getState().tier === 'premium') return 'active';
    if (deliveries.includes('unconfirmed')) return 'unconfirmed';

    const result = await billing.purchase(plan, billingId);
    if (result.outcome === 'purchased') return conclude(buyer, [result.purchase], 'unconfirmed');
    if (result.outcome === 'alreadyOwned') return conclude(buyer, await billing.checkEntitlement(), 'failed');
    return result.outcome;
  }

  async function withStore(act: (buyer: Buyer, billing: Billing) => Promise<Outcome>): Promise<Outcome> {
    const buyer = presentBuyer();
    if (!buyer || !billing) return 'unavailable';
    return act(buyer, billing).catch((error: unknown) =>
      codeOf(error) === 'already_subscribed' ? conclude(buyer, [], 'failed') : 'unavailable',
    );
  }

  return {
    reconcile,
    hasUnconfirmed: () => hasUnconfirmed,
    buy: (plan) => withStore((buyer, billing) => buy(buyer, billing, plan)),
    restore: () => withStore(async (buyer, billing) => conclude(buyer, await billing.restore(), 'nothingToRestore')),
  };
}
