import { generateKeyPairSync } from 'node:crypto';
import { useStore } from '../../../test/stores/use-store.ts';
import { MINUTE_MS } from '../../clock.ts';

const { server, store, handIn, deliver, pay, subscribe, notify, entitlement, tier } = useStore('google');

const acknowledgements = (sale) => store.acknowledged.filter((id) => id === sale.id).length;

test('a purchase is acknowledged once, and only when it is paid for and has an owner', async () => {
  const unpaid = { subscriptionState: 'SUBSCRIPTION_STATE_PENDING', lineItems: [{ productId: 'premium_monthly' }] };
  const { student, sale } = await pay({ extra: unpaid });
  expect((await handIn(student, sale)).json().entitlement).toMatchObject({ active: false, plan: null });
  expect(acknowledgements(sale)).toBe(0);

  await notify(sale, { extra: {} });
  await handIn(student, sale);
  expect([await tier(student), acknowledgements(sale)]).toEqual(['premium', 1]);

  const ownerless = store.sell();
  expect((await notify(ownerless)).statusCode).toBe(200);
  expect(acknowledgements(ownerless)).toBe(0);
});

test('a failed acknowledgement keeps nothing from the student, and is tried again', async () => {
  store.failWith(500, ':acknowledge');
  const { student, sale } = await subscribe();
  expect((await notify(sale)).statusCode).toBe(503);
  store.failWith();
  server.clock.advance(5 * MINUTE_MS);
  expect([await tier(student), acknowledgements(sale)]).toEqual(['premium', 1]);
});

test.each(['PAUSED', 'PENDING_PURCHASE_CANCELED', 'NEW_TO_US'])('the state %s grants nothing', async (state) => {
  const { student, sale } = await pay({ extra: { subscriptionState: `SUBSCRIPTION_STATE_${state}` } });
  expect((await handIn(student, sale)).json().entitlement.active).toBe(false);
});

test('a change of plan keeps its owner, and the old token no longer opens anything', async () => {
  const { student, sale } = await subscribe({ billingId: undefined });
  const yearly = store.sell({ productId: 'premium_yearly', extra: { linkedPurchaseToken: sale.id } });
  expect((await handIn(await server.signIn(), yearly)).json().error).toBe('receipt_taken');
  expect(await entitlement(student)).toMatchObject({ active: true, plan: 'yearly' });

  await notify(yearly, { state: 'refunded' });
  await handIn(student, sale);
  expect(await tier(student)).toBe('free');
});

test('an old token that the server never saw cannot serve a second account', async () => {
  const old = store.sell();
  await subscribe({ extra: { linkedPurchaseToken: old.id } });
  expect((await handIn(await server.signIn(), old)).json().error).toBe('receipt_taken');
});

test('a change of plan that is never paid for leaves the old plan running', async () => {
  const { student, sale } = await subscribe();
  const extra = { linkedPurchaseToken: sale.id, subscriptionState: 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED' };
  await notify(store.sell({ productId: 'premium_yearly', extra }));
  expect(await entitlement(student)).toMatchObject({ active: true, plan: 'monthly' });
});

test('subscribing again from the Play Store finds the same account', async () => {
  const { student, sale } = await subscribe();
  await notify(sale, { state: 'expired' });
  const expiredExternalAccountIdentifiers = { obfuscatedExternalAccountId: sale.billingId };
  await notify(store.sell({ extra: { outOfAppPurchaseContext: { expiredExternalAccountIdentifiers } } }));
  expect(await tier(student)).toBe('premium');
});

test.each([
  { what: 'another service account', claims: { email: 'someone@example.com' } },
  { what: 'an unverified address', claims: { email_verified: false } },
  { what: 'another audience', claims: { aud: 'https://other.example.com' } },
  { what: 'another issuer', claims: { iss: 'https://other.example.com' } },
  { what: 'an expired token', claims: { exp: 1 } },
  { what: 'another key', key: generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey },
])('a push with $what is refused', async ({ claims, key }) => {
  const { student, sale } = await pay();
  expect((await deliver(await store.notificationOf(sale, claims, key))).json().error).toBe('not_from_store');
  expect(await tier(student)).toBe('free');
});

test('a push is to be sent again when Google’s keys cannot be had', async () => {
  store.failWith(500, '/certs');
  expect((await notify(store.sell())).statusCode).toBe(503);
});
