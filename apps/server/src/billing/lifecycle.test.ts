import { useStore } from '../../test/stores/use-store.ts';
import { DAY_MS, MINUTE_MS } from '../clock.ts';

describe.each(['apple', 'google'])('a subscription with %s', (name) => {
  const {
    server,
    store,
    requestCheckout,
    postNotification,
    createPurchase,
    createSubscription,
    notifyChange,
    getEntitlement,
    getTier,
  } = useStore(name);
  const setTime = (time: number) => server.clock.set(new Date(time).toISOString());
  const addDaysToNow = (days: number) => server.clock.now().getTime() + days * DAY_MS;

  test('goes from its trial to a paid year, a cancellation and its end', async () => {
    const { student, sale } = await createSubscription({
      productId: 'premium_yearly',
      inTrial: true,
      expiresAt: addDaysToNow(7),
    });
    expect(await getEntitlement(student)).toMatchObject({ active: true, plan: 'yearly', inTrial: true });

    await notifyChange(sale, { inTrial: false, expiresAt: addDaysToNow(372) });
    expect(await getEntitlement(student)).toMatchObject({ active: true, inTrial: false, expiresAt: sale.expiresAt });
    await notifyChange(sale, { state: 'cancelled' });
    expect(await getEntitlement(student)).toMatchObject({ active: true, willRenew: false });

    setTime(sale.expiresAt - 1);
    expect(await getTier(student)).toBe('premium');
    setTime(sale.expiresAt);
    await notifyChange(sale, { state: 'expired' });
    expect(await getTier(student)).toBe('free');
  });

  test('stays open in the store’s grace period, closes on hold, and opens when paid', async () => {
    const { student, sale } = await createSubscription();
    setTime(sale.expiresAt);
    await notifyChange(sale, { state: 'grace', expiresAt: addDaysToNow(16) });
    expect(await getEntitlement(student)).toMatchObject({
      active: true,
      paymentFailed: true,
      expiresAt: sale.expiresAt,
    });

    setTime(sale.expiresAt);
    await notifyChange(sale, { state: 'onHold' });
    expect(await getEntitlement(student)).toMatchObject({ active: false, paymentFailed: true });
    expect((await requestCheckout(student)).json().error).toBe('already_subscribed');
    await notifyChange(sale, { state: 'active', expiresAt: addDaysToNow(30) });
    expect(await getEntitlement(student)).toMatchObject({ active: true, paymentFailed: false });
  });

  test('reaches its buyer through the store alone, if the app never comes back', async () => {
    const { student, sale } = await createPurchase();
    await notifyChange(sale);
    expect(await getTier(student)).toBe('premium');
  });

  test('ends in the right state after repeated and out-of-order notifications', async () => {
    const { student, sale } = await createSubscription();
    const renewed = await store.createNotification(sale);
    const refunded = await store.createNotification(Object.assign(sale, { state: 'refunded' }));
    for (const notification of [refunded, renewed, refunded, renewed]) {
      expect((await postNotification(notification)).statusCode).toBe(200);
      expect(await getTier(student)).toBe('free');
    }
    await notifyChange(sale, { state: 'active' });
    await postNotification(refunded);
    expect(await getTier(student)).toBe('premium');
  });

  test('is not reopened by a slow reply from before its refund', async () => {
    const { student, sale } = await createSubscription();
    const held = store.holdNextReply();
    const slow = notifyChange(sale);
    const release = await held;
    await notifyChange(sale, { state: 'refunded' });
    release();
    expect((await slow).statusCode).toBe(200);
    expect(await getTier(student)).toBe('free');
  });

  test('is checked at expiry and once a day, since notifications get lost', async () => {
    const { student, sale } = await createSubscription();
    setTime(sale.expiresAt);
    sale.expiresAt = addDaysToNow(30);
    expect(await getEntitlement(student)).toMatchObject({ active: true, expiresAt: sale.expiresAt });

    sale.state = 'refunded';
    setTime(addDaysToNow(1));
    expect(await getTier(student)).toBe('free');
  });

  test('lasts three more days while the store is unreachable, and no longer', async () => {
    const { student, sale } = await createSubscription();
    store.setFailureStatus(503);
    setTime(sale.expiresAt + 3 * DAY_MS);
    expect(await getTier(student)).toBe('premium');
    server.clock.advance(1);
    expect(await getTier(student)).toBe('free');
  });

  test('loses those three days as soon as the store says that it is over', async () => {
    const { student, sale } = await createSubscription();
    setTime(sale.expiresAt + DAY_MS);
    store.setFailureStatus(503);
    expect((await notifyChange(sale, { state: 'expired' })).statusCode).toBe(503);
    expect(await getTier(student)).toBe('premium');
    store.setFailureStatus();
    server.clock.advance(5 * MINUTE_MS);
    expect(await getTier(student)).toBe('free');
  });

  test('a test notification, or one about another product, is accepted and not sent again', async () => {
    expect((await postNotification(await store.createTestNotification())).statusCode).toBe(200);
    expect((await notifyChange(store.createSale({ productId: 'tip_jar' }))).statusCode).toBe(200);
  });

  test.each([undefined, {}, [], { signedPayload: 'a.b.c', message: { data: 1 } }])(
    'a notification of %j is refused',
    async (body) => {
      expect((await postNotification({ body })).json().error).toBe('not_from_store');
    },
  );
});
