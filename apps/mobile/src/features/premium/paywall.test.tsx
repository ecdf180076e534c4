import { NO_ENTITLEMENT } from '@cahier/core/billing/entitlement';
import { DAY_MS } from '@cahier/core/study/days';
import { screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';
import { pass, perform, sessionOf } from '../../../test/data-harness';
import { erasePhone } from '../../../test/doubles/erase-phone';
import { phoneStore } from '../../../test/doubles/expo-iap';
import { fixtureReplies, renderApp, tap } from '../../../test/render-app';
import { writeSession } from '../../data/session/stored-session';
import { prepareStorage } from '../../data/stored-values';
import { createStoreBilling } from '../../platform/billing/store-billing';

const ENTITLEMENT = '/api/billing/entitlement';
const RECEIPTS = '/api/billing/receipts';

let course;
let replies;

const buildEntitlementReply = (entitlement: object) => ({
  entitlement: { ...NO_ENTITLEMENT, ...entitlement },
  serverTime: Date.now(),
});
const buildActiveReply = (store = 'apple') =>
  buildEntitlementReply({ active: true, plan: 'monthly', willRenew: true, store, expiresAt: Date.now() + 30 * DAY_MS });

beforeAll(async () => {
  course = await fixtureReplies();
});

beforeEach(async () => {
  erasePhone();
  await prepareStorage();
  await writeSession(sessionOf('lea'));
  const checkout = { billingId: '3f2b8c1e-5a4d-4e6f-9b7a-1c2d3e4f5a6b' };
  // Receipts are left out: until a test adds a reply, they do not reach the server.
  replies = {
    ...course,
    [ENTITLEMENT]: buildEntitlementReply({}),
    '/api/billing/checkout': checkout,
    '/api/health': {},
  };
  await renderApp('/grade', replies, { billing: createStoreBilling() });
  await tap('radio', /Terminale/);
  await tap('tab', 'Settings');
  await tap('button', /Subscription/);
});

async function relaunchApp(path = '/settings', services = { billing: createStoreBilling() }) {
  screen.unmount();
  phoneStore.disconnect();
  await renderApp(path, replies, services);
}

const expectText = (text) => expect(screen.getByText(text)).toBeVisible();

test('a purchase is finished once the server has it, and leads back', async () => {
  expectText('7-day free trial');
  replies[RECEIPTS] = buildActiveReply();
  await tap('button', 'Purchase');
  expectText(/^Monthly, active\. Renews on/);
  expect(phoneStore.finished).toEqual(['order-1']);
});

test('a crash between paying and verifying is recovered at the next launch', async () => {
  await tap('button', 'Purchase');
  expectText('Your purchase is awaiting confirmation');
  expect(phoneStore.finished).toEqual([]);

  replies = { ...replies, [RECEIPTS]: buildActiveReply() };
  await relaunchApp();
  expectText(/^Monthly, active/);
  expect(phoneStore.finished).toContain('order-1');
  expect(phoneStore.orders).toHaveLength(1);
});

test('an unconfirmed purchase removes the Purchase button', async () => {
  await tap('button', 'Purchase');
  expect(screen.queryByRole('button', { name: 'Purchase' })).toBeNull();
});

test('an unconfirmed purchase blocks an order for the other plan after a relaunch', async () => {
  await tap('button', 'Purchase');
  await relaunchApp('/paywall');
  await tap('radio', /Yearly/);
  await tap('button', 'Start the free trial');
  expectText('Your purchase is awaiting confirmation');
  expect(phoneStore.orders).toMatchObject([{ sku: 'premium_monthly' }]);
});

test('an unconfirmed purchase is resubmitted while the app stays open', async () => {
  await tap('button', 'Purchase');
  replies[RECEIPTS] = replies[ENTITLEMENT] = buildActiveReply();
  await pass(60_000);
  expect(phoneStore.finished).toContain('order-1');
});

test('a deferred purchase says what it awaits, and opens by itself', async () => {
  phoneStore.paymentResult = 'defers';
  await tap('button', 'Purchase');
  expectText(Platform.OS === 'ios' ? 'Waiting for a parent’s approval' : 'Payment pending');
  replies[RECEIPTS] = buildActiveReply();
  await perform(() => phoneStore.completeOrder());
  expectText(/^Monthly, active/);
});

test('Premium stays when the store lists no purchase, and is managed in the store that sold it', async () => {
  const [seller, host] = Platform.OS === 'ios' ? ['google', 'play.google.com'] : ['apple', 'apps.apple.com'];
  replies[ENTITLEMENT] = buildActiveReply(seller);
  await relaunchApp();
  expectText(/^Monthly, active/);
  jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
  await tap('button', /^Manage my/);
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(host));
});

test('a store timeout shows "Store unavailable", and Retry loads the plans', async () => {
  phoneStore.health = 'unresponsive';
  await relaunchApp('/paywall');
  await pass(15_000);
  expectText('Store unavailable');
  phoneStore.health = 'up';
  await tap('button', 'Retry');
  expectText('39,99 €');
});

test('with no store, the paywall points to the phone app', async () => {
  await relaunchApp('/paywall', {});
  expectText(/^Subscribe in the phone app/);
});
