import { generateKeyPairSync } from 'node:crypto';
import { useStore } from '../../../test/stores/use-store.ts';
import { MINUTE_MS } from '../../clock.ts';

const {
  server,
  store,
  submitSale,
  postNotification,
  createPurchase,
  createSubscription,
  notifyChange,
  getEntitlement,
  getTier,
} = useStore('google');

const countAcknowledgements = (sale) => store.acknowledged.filter((id) => id === sale.id).length;

test('a purchase is acknowledged once, and only when it is paid for and has an owner', async () => {
  const unpaid = { subscriptionState: 'SUBSCRIPTION_STATE_PENDING', lineItems: [{ productId: 'premium_monthly' }] };
  const { student, sale } = await createPurchase({ extra: unpaid });
  expect((await submitSale(student, sale)).json().entitlement).toMatchObject({ active: false, plan: null });
  expect(countAcknowledgements(sale)).toBe(0);

  await notifyChange(sale, { extra: {} });
  await submitSale(student, sale);
  expect([await getTier(student), countAcknowledgements(sale)]).toEqual(['premium', 1]);

  const ownerless = store.createSale();
  expect((await notifyChange(ownerless)).statusCode).toBe(200);
  expect(countAcknowledgements(ownerless)).toBe(0);
});

test('a failed acknowledgement still grants Premium, and is retried', async () => {
  store.setFailureStatus(500, ':acknowledge');
  const { student, sale } = await createSubscription();
  expect((await notifyChange(sale)).statusCode).toBe(503);
  store.setFailureStatus();
  server.clock.advance(5 * MINUTE_MS);
  expect([await getTier(student), countAcknowledgements(sale)]).toEqual(['premium', 1]);
});

test.each(['PAUSED', 'PENDING_PURCHASE_CANCELED', 'NEW_TO_US'])('the state %s grants nothing', async (state) => {
  const { student, sale } = await createPurchase({ extra: { subscriptionState: `SUBSCRIPTION_STATE_${state}` } });
  expect((await submitSale(student, sale)).json().entitlement.active).toBe(false);
});

test('a change of plan keeps its owner, and the old token no longer opens anything', async () => {
  const { student, sale } = await createSubscription({ billingId: undefined });
  const yearly = store.createSale({ productId: 'premium_yearly', extra: { linkedPurchaseToken: sale.id } });
  expect((await submitSale(await server.signIn(), yearly)).json().error).toBe('receipt_taken');
  expect(await getEntitlement(student)).toMatchObject({ active: true, plan: 'yearly' });

  await notifyChange(yearly, { state: 'refunded' });
  await submitSale(student, sale);
  expect(await getTier(student)).toBe('free');
});

test('an old token that the server never saw cannot serve a second account', async () => {
  const old = store.createSale();
  await createSubscription({ extra: { linkedPurchaseToken: old.id } });
  expect((await submitSale(await server.signIn(), old)).json().error).toBe('receipt_taken');
});

test('a change of plan that is never paid for leaves the old plan running', async () => {
  const { student, sale } = await createSubscription();
  const extra = { linkedPurchaseToken: sale.id, subscriptionState: 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED' };
  await notifyChange(store.createSale({ productId: 'premium_yearly', extra }));
  expect(await getEntitlement(student)).toMatchObject({ active: true, plan: 'monthly' });
});

test('subscribing again from the Play Store finds the same account', async () => {
  const { student, sale } = await createSubscription();
  await notifyChange(sale, { state: 'expired' });
  const expiredExternalAccountIdentifiers = { obfuscatedExternalAccountId: sale.billingId };
  await notifyChange(store.createSale({ extra: { outOfAppPurchaseContext: { expiredExternalAccountIdentifiers } } }));
  expect(await getTier(student)).toBe('premium');
});

test.each([
  { what: 'another service account', claims: { email: 'someone@example.com' } },
  { what: 'an unverified address', claims: { email_verified: false } },
  { what: 'another audience', claims: { aud: 'https://other.example.com' } },
  { what: 'another issuer', claims: { iss: 'https://other.example.com' } },
  { what: 'an expired token', claims: { exp: 1 } },
  { what: 'another key', key: generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey },
])('a push with $what is refused', async ({ claims, key }) => {
  const { student, sale } = await createPurchase();
  expect((await postNotification(await store.createNotification(sale, claims, key))).json().error).toBe(
    'not_from_store',
  );
  expect(await getTier(student)).toBe('free');
});

test('a push gets 503 when Google’s public keys cannot be fetched', async () => {
  store.setFailureStatus(500, '/certs');
  expect((await notifyChange(store.createSale())).statusCode).toBe(503);
});
