import { useStore } from '../../test/stores/use-store.ts';

describe.each(['apple', 'google'])('a receipt from %s', (name) => {
  const {
    server,
    store,
    setUpVerifier,
    requestCheckout,
    submitReceipt,
    submitSale,
    createPurchase,
    createSubscription,
    notifyChange,
    getEntitlement,
    getTier,
  } = useStore(name);

  test('opens Premium, however often it is submitted', async () => {
    const { student, sale } = await createPurchase();
    expect(await getTier(student)).toBe('free');
    for (const reply of await Promise.all([submitSale(student, sale), submitSale(student, sale)])) {
      expect(reply.json().entitlement).toEqual({
        active: true,
        plan: 'monthly',
        inTrial: false,
        expiresAt: sale.expiresAt,
        store: name,
        willRenew: true,
        paymentFailed: false,
      });
    }
    expect(await getTier(student)).toBe('premium');
    expect((await requestCheckout(student)).json().error).toBe('already_subscribed');
  });

  test('from the sandbox is accepted, and marked as a test', async () => {
    const { student, sale } = await createSubscription({ isTest: true });
    const { data } = (await server.request('GET', '/api/account/export', { as: student })).json();
    expect(data.subscriptions).toMatchObject([{ isTest: true }]);
    await notifyChange(sale, { state: 'refunded' });
    expect(await getTier(student)).toBe('free');
  });

  test.each([
    ['expired', { state: 'expired', expiresAt: Date.parse('2027-01-01') }, 200],
    ['said to be active after its end', { expiresAt: Date.parse('2027-01-14') }, 200],
    ['refunded', { state: 'refunded' }, 200],
    ['unpaid', { state: 'onHold' }, 200],
    ['for another app', { appId: 'com.example.other' }, 400],
    ['for another product', { productId: 'tip_jar' }, 400],
  ])('%s grants nothing', async (_what, terms, status) => {
    const { student, sale } = await createPurchase(terms);
    expect((await submitSale(student, sale)).statusCode).toBe(status);
    expect(await getTier(student)).toBe('free');
  });

  test('kept from before a refund grants nothing', async () => {
    const { student, sale } = await createPurchase();
    const receipt = await store.createReceipt(sale);
    sale.state = 'refunded';
    expect((await submitReceipt(student, receipt)).json().entitlement.active).toBe(false);
  });

  test.each(['made-up', 'a.b.c', '..', '../tokens/2000000000', 'a\0b'])('that reads %j is refused', async (receipt) => {
    expect((await submitReceipt(await server.signIn(), receipt)).json().error).toBe('invalid_receipt');
  });

  test('is refused to another account until its buyer is deleted, even if that account comes first', async () => {
    const { student, sale } = await createPurchase();
    const other = await server.signIn();
    expect((await submitSale(other, sale)).json().error).toBe('receipt_taken');
    expect([await getTier(student), await getTier(other)]).toEqual(['premium', 'free']);

    await server.request('DELETE', '/api/account', { as: student });
    expect((await notifyChange(sale)).statusCode).toBe(200);
    await submitSale(other, sale);
    await notifyChange(sale, { state: 'cancelled' });
    expect(await getEntitlement(other)).toMatchObject({ active: true, willRenew: false });
  });

  test('that names no buyer goes to one of thirty accounts that claim it at once', async () => {
    const sale = store.createSale();
    const students = await Promise.all(Array.from({ length: 30 }, () => server.signIn()));
    const replies = await Promise.all(students.map((student) => submitSale(student, sale)));
    expect(replies.map((reply) => reply.statusCode).sort()).toEqual([200, ...Array(29).fill(409)]);
    expect((await Promise.all(students.map(getTier))).filter((each) => each === 'premium')).toHaveLength(1);
  });

  test.each([401, 429, 500])('can be submitted again after the store has answered %i', async (status) => {
    const { student, sale } = await createPurchase();
    store.setFailureStatus(status);
    expect((await submitSale(student, sale)).json().error).toBe('store_unavailable');
    store.setFailureStatus();
    await submitSale(student, sale);
    expect(await getTier(student)).toBe('premium');
  });

  test('times out when the store does not respond', async () => {
    const { student, sale } = await createPurchase();
    setUpVerifier({ timeoutMs: 1000 });
    const held = store.holdNextReply();
    expect((await submitSale(student, sale)).json().error).toBe('store_unavailable');
    void held.then((release) => release());
  });

  test('grants nothing once the store is no longer configured, and no purchase can start', async () => {
    const { student, sale } = await createSubscription();
    delete server.services.receipts[name];
    expect(await getTier(student)).toBe('free');
    for (const reply of [await requestCheckout(student), await submitSale(student, sale), await notifyChange(sale)]) {
      expect(reply.json().error).toBe('store_unavailable');
    }
  });
});
