import type * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import { buildAppleProduct, buildGoogleProduct } from './store-products';

// The part of expo-iap that the app uses, with the ways in which StoreKit and Play Billing differ.

declare const jest: { requireActual: (name: 'expo-iap') => typeof Iap };

export const { ErrorCode } = jest.requireActual('expo-iap');

type PurchaseListener = Parameters<typeof Iap.purchaseUpdatedListener>[0];
type ErrorListener = Parameters<typeof Iap.purchaseErrorListener>[0];

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const isApple = Platform.OS === 'ios';

const createStoreState = () => ({
  /** `missing` is Expo Go, which has no native module. */
  health: 'up' as 'up' | 'unresponsive' | 'missing',
  skus: ['premium_monthly', 'premium_yearly'],
  trialUsed: false,
  /** How the student, or the store, ends the payment sheet. */
  paymentResult: 'pays' as 'pays' | 'defers' | Iap.ErrorCode,
  orders: [] as { sku: string; billingId: string; offerToken?: string }[],
  purchases: [] as Iap.Purchase[],
  finished: [] as string[],
  ...createConnectionState(),
});

function createConnectionState() {
  return { isConnected: false, onPurchase: new Set<PurchaseListener>(), onError: new Set<ErrorListener>() };
}

export const phoneStore = {
  ...createStoreState(),
  reset: () => void Object.assign(phoneStore, createStoreState()),
  /** The app's process ends. The store's account is untouched. */
  disconnect: () => void Object.assign(phoneStore, createConnectionState()),
  /** Ends the last order, as a payment or a parent's approval does. */
  completeOrder(purchaseState: Iap.PurchaseState = 'purchased'): Iap.Purchase {
    const id = `order-${phoneStore.orders.length}`;
    const purchase: Iap.Purchase = {
      id,
      transactionId: id,
      productId: phoneStore.orders.at(-1)?.sku ?? 'premium_monthly',
      purchaseState,
      purchaseToken: `receipt of ${id}`,
      store: isApple ? 'apple' : 'google',
      transactionDate: Date.now(),
      isAutoRenewing: true,
      quantity: 1,
    };
    phoneStore.purchases = [purchase];
    for (const listener of phoneStore.onPurchase) listener(purchase);
    return purchase;
  },
};

function emitError(code: Iap.ErrorCode): Error {
  const error = Object.assign(new Error(code), { code });
  for (const listener of phoneStore.onError) listener(error);
  return error;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  if (phoneStore.health === 'missing') throw new Error("Cannot find native module 'ExpoIap'");
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

async function requireConnection(): Promise<void> {
  if (!phoneStore.isConnected) throw emitError(ErrorCode.NotPrepared);
  if (phoneStore.health === 'unresponsive') await new Promise(() => undefined);
}

const buildProduct = (sku: string) =>
  isApple ? buildAppleProduct(sku) : buildGoogleProduct(sku, !phoneStore.trialUsed);

function readOrder({ apple, google }: Iap.RequestSubscriptionPropsByPlatforms) {
  if (isApple) return apple?.appAccountToken?.match(UUID) && { sku: apple.sku, billingId: apple.appAccountToken };
  const [offer] = google?.subscriptionOffers ?? [];
  if (!offer || !google?.obfuscatedAccountId || google.skus[0] !== offer.sku) return undefined;
  const isOnOffer = buildProduct(offer.sku).subscriptionOffers?.some(
    (each) => each.offerTokenAndroid === offer.offerToken,
  );
  return isOnOffer && { ...offer, billingId: google.obfuscatedAccountId };
}

export const purchaseUpdatedListener: typeof Iap.purchaseUpdatedListener = (listener) =>
  addListener(phoneStore.onPurchase, listener);

export const purchaseErrorListener: typeof Iap.purchaseErrorListener = (listener) =>
  addListener(phoneStore.onError, listener);

export const initConnection: typeof Iap.initConnection = async () => (phoneStore.isConnected = true);

export const fetchProducts: typeof Iap.fetchProducts = async ({ skus, type }) => {
  await requireConnection();
  // Unknown products are dropped silently, and so are subscriptions unless they are asked for.
  return type === 'subs'
    ? skus
        .filter((sku) => phoneStore.skus.includes(sku))
        .map(buildProduct)
        .reverse()
    : [];
};

export const isEligibleForIntroOfferIOS: typeof Iap.isEligibleForIntroOfferIOS = async (groupId) => {
  if (!isApple) throw new Error('Only on iOS');
  return groupId === buildAppleProduct('any').subscriptionGroupIdIOS && !phoneStore.trialUsed;
};

export const requestPurchase: typeof Iap.requestPurchase = async (options) => {
  await requireConnection();
  const fail = (code: Iap.ErrorCode) => {
    const error = emitError(code);
    return isApple ? Promise.reject(error) : [];
  };
  const order = options.type === 'subs' && readOrder(options.request);
  if (!order) return fail(ErrorCode.DeveloperError);
  const owned = phoneStore.purchases.find(({ purchaseState }) => purchaseState === 'purchased');
  if (owned?.productId === order.sku) return isApple ? owned : fail(ErrorCode.AlreadyOwned);

  phoneStore.orders.push(order);
  const { paymentResult } = phoneStore;
  if (paymentResult === 'defers' && isApple) return fail(ErrorCode.DeferredPayment);
  if (paymentResult !== 'pays' && paymentResult !== 'defers') return fail(paymentResult);
  phoneStore.completeOrder(paymentResult === 'pays' ? 'purchased' : 'pending');
  return [];
};

export const finishTransaction: typeof Iap.finishTransaction = async ({ purchase, isConsumable }) => {
  await requireConnection();
  if (isConsumable || purchase.purchaseState !== 'purchased') throw emitError(ErrorCode.DeveloperError);
  phoneStore.finished.push(purchase.id);
};

export const getAvailablePurchases: typeof Iap.getAvailablePurchases = () =>
  requireConnection().then(() => phoneStore.purchases);

export const getPendingTransactionsIOS: typeof Iap.getPendingTransactionsIOS = async () => {
  if (!isApple) throw new Error('Only on iOS');
  return phoneStore.purchases
    .filter(({ id }) => !phoneStore.finished.includes(id))
    .map((each) => ({ ...each, transactionId: each.id }));
};

export const restorePurchases: typeof Iap.restorePurchases = requireConnection;
