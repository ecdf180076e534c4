import { type Plan, PLANS, planOfProduct, PRODUCT_IDS } from '@cahier/core/billing/plans';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import type { Billing, PurchaseResult, PurchaseSetback, StorePurchase } from './billing';
import { readOffer, type StoreOffer } from './read-offer';

const TIMEOUT_MS = 15_000;

/** Any other error means that the store is unavailable. */
const SETBACKS = new Map<unknown, PurchaseSetback>([
  [Iap.ErrorCode.UserCancelled, 'cancelled'],
  // Apple reports Ask to Buy as an error.
  [Iap.ErrorCode.DeferredPayment, 'pending'],
  [Iap.ErrorCode.Pending, 'pending'],
  [Iap.ErrorCode.IapNotAvailable, 'notAllowed'],
  [Iap.ErrorCode.AlreadyOwned, 'alreadyOwned'],
  [Iap.ErrorCode.DuplicatePurchase, 'alreadyOwned'],
  [Iap.ErrorCode.PurchaseError, 'failed'],
  [Iap.ErrorCode.UserError, 'failed'],
]);

interface Attempt {
  productId: string;
  settle: (result: PurchaseResult) => void;
  fail: (error: { code?: unknown; message?: string }) => void;
}

/** For the calls that wait on the store alone, never on the student. */
function inTime<Result>(work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The store took too long to answer.')), TIMEOUT_MS);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function paidFor(purchase: Iap.Purchase): StorePurchase | undefined {
  const { id, productId, purchaseState, purchaseToken: receipt } = purchase;
  if (purchaseState !== 'purchased' || !receipt || !planOfProduct(productId)) return undefined;
  return { id, receipt, finish: () => Iap.finishTransaction({ purchase, isConsumable: false }) };
}

/** One for the life of the app: a purchase can end long after its screen has closed. */
export function createStoreBilling(): Billing | undefined {
  const listeners = new Set<() => void>();
  let isListening = false;
  let attempt: Attempt | undefined;

  function receive(update: Iap.Purchase): void {
    const purchase = paidFor(update);
    if (attempt?.productId === update.productId)
      attempt.settle(purchase ? { outcome: 'purchased', purchase } : { outcome: 'pending' });
    else if (purchase) for (const listener of listeners) listener();
  }

  /** Before every call, since Play drops the connection when it likes. Listeners come first, to miss no replay. */
  async function connect(): Promise<void> {
    if (!isListening) {
      Iap.purchaseUpdatedListener(receive);
      Iap.purchaseErrorListener((error) => attempt?.fail(error));
      isListening = true;
    }
    if (!(await Iap.initConnection())) throw new Error('The store cannot be used on this device.');
  }

  async function fetchOffers(plans: readonly Plan[]): Promise<StoreOffer[]> {
    await connect();
    const products = await Iap.fetchProducts({ skus: plans.map((plan) => PRODUCT_IDS[plan]), type: 'subs' });
    return Promise.all(
      plans.map(async (plan) => {
        const product = products?.find(({ id }) => id === PRODUCT_IDS[plan]);
        if (product?.type !== 'subs') throw new Error(`The store does not sell the ${plan} plan.`);
        return readOffer(plan, product);
      }),
    );
  }

  async function purchase(plan: Plan, billingId: string): Promise<PurchaseResult> {
    // Offer tokens go stale, so they are not kept from the paywall's own fetch.
    const [offer] = await inTime(fetchOffers([plan]));
    const sku = PRODUCT_IDS[plan];
    const subscriptionOffers = offer?.offerToken ? [{ sku, offerToken: offer.offerToken }] : [];
    const request = {
      apple: { sku, appAccountToken: billingId },
      google: { skus: [sku], obfuscatedAccountId: billingId, subscriptionOffers },
    };
    // The outcome comes through the listeners. On iOS a failure is thrown as well, and the first word wins.
    return new Promise<PurchaseResult>((settle, reject) => {
      const fail: Attempt['fail'] = ({ code, message }) => {
        const outcome = SETBACKS.get(code);
        if (outcome) settle({ outcome });
        else reject(new Error(message));
      };
      attempt = { productId: sku, settle, fail };
      Iap.requestPurchase({ type: 'subs', request }).then((returned) => {
        // iOS announces a transaction once: for one that is already owned, this is all that comes.
        const owned = [returned ?? []].flat().map(paidFor).find(Boolean);
        if (owned) settle({ outcome: 'purchased', purchase: owned });
      }, fail);
    }).finally(() => (attempt = undefined));
  }

  async function listPurchases(): Promise<StorePurchase[]> {
    await connect();
    const unfinished = Platform.OS === 'ios' ? await Iap.getPendingTransactionsIOS() : [];
    const all = [...unfinished, ...(await Iap.getAvailablePurchases())];
    return [...new Map(all.map((each) => [each.id, each])).values()].flatMap((each) => paidFor(each) ?? []);
  }

  return {
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    fetchPlans: () => inTime(fetchOffers(PLANS)),
    purchase,
    checkEntitlement: () => inTime(listPurchases()),
    async restore() {
      await inTime(connect());
      await Iap.restorePurchases();
      return inTime(listPurchases());
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
