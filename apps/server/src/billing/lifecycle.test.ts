import { useStore } from '../../test/stores/use-store.ts';
import { DAY_MS, MINUTE_MS } from '../clock.ts';

describe.each(['apple', 'google'])('a subscription with %s', (name) => {
  const { server, store, checkout, deliver, pay, subscribe, notify, entitlement, tier } = useStore(name);
  const goTo = (time: number) => server.clock.set(new Date(time).toISOString());
  const inDays = (days: number) => server.clock.now().getTime() + days * DAY_MS;

  test('goes from its trial to a paid year, a cancellation and its end', async () => {
    const { student, sale } = await subscribe({ productId: 'premium_yearly', inTrial: true, expiresAt: inDays(7) });
    expect(await entitlement(student)).toMatchObject({ active: true, plan: 'yearly', inTrial: true });

    await notify(sale, { inTrial: false, expiresAt: inDays(372) });
    expect(await entitlement(student)).toMatchObject({ active: true, inTrial: false, expiresAt: sale.expiresAt });
    await notify(sale, { state: 'cancelled' });
    expect(await entitlement(student)).toMatchObject({ active: true, willRenew: false });

    goTo(sale.expiresAt - 1);
    expect(await tier(student)).toBe('premium');
    goTo(sale.expiresAt);
    await notify(sale, { state: 'expired' });
    expect(await tier(student)).toBe('free');
  });

  test('stays open in the store’s grace period, closes on hold, and opens when paid', async () => {
    const { student, sale } = await subscribe();
    goTo(sale.expiresAt);
    await notify(sale, { state: 'grace', expiresAt: inDays(16) });
    expect(await entitlement(student)).toMatchObject({ active: true, paymentFailed: true, expiresAt: sale.expiresAt });

    goTo(sale.expiresAt);
    await notify(sale, { state: 'onHold' });
    expect(await entitlement(student)).toMatchObject({ active: false, paymentFailed: true });
    expect((await checkout(student)).json().error).toBe('already_subscribed');
    await notify(sale, { state: 'active', expiresAt: inDays(30) });
    expect(await entitlement(student)).toMatchObject({ active: true, paymentFailed: false });
  });

  test('reaches its buyer through the store alone, if the app never comes back', async () => {
    const { student, sale } = await pay();
    await notify(sale);
    expect(await tier(student)).toBe('premium');
  });

  test('ends in the right state after repeated and out-of-order notifications', async () => {
    const { student, sale } = await subscribe();
    const renewed = await store.notificationOf(sale);
    const refunded = await store.notificationOf(Object.assign(sale, { state: 'refunded' }));
    for (const notification of [refunded, renewed, refunded, renewed]) {
      expect((await deliver(notification)).statusCode).toBe(200);
      expect(await tier(student)).toBe('free');
    }
    await notify(sale, { state: 'active' });
    await deliver(refunded);
    expect(await tier(student)).toBe('premium');
  });

  test('is not reopened by a slow reply from before its refund', async () => {
    const { student, sale } = await subscribe();
    const held = store.holdNextReply();
    const slow = notify(sale);
    const release = await held;
    await notify(sale, { state: 'refunded' });
    release();
    expect((await slow).statusCode).toBe(200);
    expect(await tier(student)).toBe('free');
  });

  test('is checked at its end and once a day, since notifications get lost', async () => {
    const { student, sale } = await subscribe();
    goTo(sale.expiresAt);
    sale.expiresAt = inDays(30);
    expect(await entitlement(student)).toMatchObject({ active: true, expiresAt: sale.expiresAt });

    sale.state = 'refunded';
    goTo(inDays(1));
    expect(await tier(student)).toBe('free');
  });

  test('lasts three more days while the store cannot be asked, and no longer', async () => {
    const { student, sale } = await subscribe();
    store.failWith(503);
    goTo(sale.expiresAt + 3 * DAY_MS);
    expect(await tier(student)).toBe('premium');
    server.clock.advance(1);
    expect(await tier(student)).toBe('free');
  });

  test('loses those three days as soon as the store says that it is over', async () => {
    const { student, sale } = await subscribe();
    goTo(sale.expiresAt + DAY_MS);
    store.failWith(503);
    expect((await notify(sale, { state: 'expired' })).statusCode).toBe(503);
    expect(await tier(student)).toBe('premium');
    store.failWith();
    server.clock.advance(5 * MINUTE_MS);
    expect(await tier(student)).toBe('free');
  });

  test('a test notification, or one about another product, is accepted and not sent again', async () => {
    expect((await deliver(await store.testNotification())).statusCode).toBe(200);
    expect((await notify(store.sell({ productId: 'tip_jar' }))).statusCode).toBe(200);
  });

  test.each([undefined, {}, [], { signedPayload: 'a.b.c', message: { data: 1 } }])(
    'a notification of %j is refused',
    async (body) => {
      expect((await deliver({ body })).json().error).toBe('not_from_store');
    },
  );
});
