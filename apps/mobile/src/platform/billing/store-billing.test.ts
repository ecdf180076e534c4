import { Platform } from 'react-native';
import { ErrorCode, phoneStore } from '../../../test/doubles/expo-iap';
import { createStoreBilling } from './store-billing';

const BILLING_ID = '3f2b8c1e-5a4d-4e6f-9b7a-1c2d3e4f5a6b';
const keepOnAndroid = (value: string) => (Platform.OS === 'android' ? value : undefined);

let billing;

beforeEach(() => {
  jest.useFakeTimers();
  phoneStore.reset();
  billing = createStoreBilling();
});

test('the plans have the store’s regular prices, and only the yearly one a trial', async () => {
  expect(await billing.fetchPlans()).toMatchObject([
    { plan: 'monthly', price: '4,99 €', trialDays: 0 },
    { plan: 'yearly', price: '39,99 €', trialDays: 7 },
  ]);
});

test('a trial that has been used is not promised again', async () => {
  phoneStore.trialUsed = true;
  expect(await billing.fetchPlans()).toMatchObject([{ trialDays: 0 }, { price: '39,99 €', trialDays: 0 }]);
});

test.each([
  ['monthly', false, 'premium_monthly/base'],
  ['yearly', false, 'premium_yearly/trial'],
  ['yearly', true, 'premium_yearly/base'],
])('buying %s (trial used: %s) names the account and the right offer', async (plan, trialUsed, offerToken) => {
  phoneStore.trialUsed = trialUsed;
  const { outcome, purchase } = await billing.purchase(plan, BILLING_ID);
  expect([outcome, purchase.receipt]).toEqual(['purchased', 'receipt of order-1']);
  expect(phoneStore.orders).toEqual([
    { sku: `premium_${plan}`, billingId: BILLING_ID, offerToken: keepOnAndroid(offerToken) },
  ]);

  expect(phoneStore.finished).toEqual([]);
  await purchase.finish();
  expect(phoneStore.finished).toEqual(['order-1']);
});

test.each([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.Pending, 'pending'],
  [ErrorCode.IapNotAvailable, 'notAllowed'],
  [ErrorCode.PurchaseError, 'failed'],
])('%s ends as %s, and leaves the next purchase free', async (paymentResult, outcome) => {
  phoneStore.paymentResult = paymentResult;
  expect(await billing.purchase('monthly', BILLING_ID)).toEqual({ outcome });
  phoneStore.paymentResult = 'pays';
  expect(await billing.purchase('monthly', BILLING_ID)).toMatchObject({ outcome: 'purchased' });
});

test('a deferred purchase holds nothing until it is approved, and then says so', async () => {
  const onChange = jest.fn();
  billing.onChange(onChange);
  phoneStore.paymentResult = 'defers';
  expect(await billing.purchase('monthly', BILLING_ID)).toEqual({ outcome: 'pending' });
  expect(await billing.checkEntitlement()).toEqual([]);
  expect(onChange).not.toHaveBeenCalled();

  phoneStore.completeOrder();
  expect(onChange).toHaveBeenCalledTimes(1);
  expect(await billing.checkEntitlement()).toMatchObject([{ receipt: 'receipt of order-1' }]);
});

test('buying what the store account already owns ends, and orders nothing', async () => {
  phoneStore.completeOrder();
  const { outcome } = await billing.purchase('monthly', BILLING_ID);
  expect([outcome, phoneStore.orders]).toEqual([keepOnAndroid('alreadyOwned') ?? 'purchased', []]);
});

test('restoring lists what was bought before, or nothing', async () => {
  expect(await billing.restore()).toEqual([]);
  phoneStore.completeOrder();
  expect(await billing.restore()).toMatchObject([{ receipt: 'receipt of order-0' }]);
});

describe('the store is unavailable', () => {
  test('when it lacks a plan', async () => {
    phoneStore.skus = ['premium_monthly'];
    await expect(billing.fetchPlans()).rejects.toThrow('does not sell the yearly plan');
  });

  test('when its network fails during a purchase', async () => {
    phoneStore.paymentResult = ErrorCode.NetworkError;
    await expect(billing.purchase('monthly', BILLING_ID)).rejects.toThrow('network-error');
  });

  test('after a timeout of 15 seconds', async () => {
    phoneStore.health = 'unresponsive';
    const failure = expect(billing.fetchPlans()).rejects.toThrow('too long');
    await jest.advanceTimersByTimeAsync(15_000);
    await failure;
  });

  test('in Expo Go, where the app still starts', async () => {
    phoneStore.health = 'missing';
    const withoutModule = createStoreBilling();
    withoutModule.onChange(() => undefined);
    await expect(withoutModule.fetchPlans()).rejects.toThrow('native module');
  });
});
