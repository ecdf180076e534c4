import { useStore } from '../../test/stores/use-store.ts';

describe.each(['apple', 'google'])('a receipt from %s', (name) => {
  const { server, store, setUpVerifier, checkout, send, handIn, pay, subscribe, notify, entitlement, tier } =
    useStore(name);

  test('opens Premium, however often it is handed in', async () => {
    const { student, sale } = await pay();
    expect(await tier(student)).toBe('free');
    for (const reply of await Promise.all([handIn(student, sale), handIn(student, sale)])) {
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
    expect(await tier(student)).toBe('premium');
    expect((await checkout(student)).json().error).toBe('already_subscribed');
  });

  test('from the sandbox is taken, and marked as a test', async () => {
    const { student, sale } = await subscribe({ isTest: true });
    const { data } = (await server.request('GET', '/api/account/export', { as: student })).json();
    expect(data.subscriptions).toMatchObject([{ isTest: true }]);
    await notify(sale, { state: 'refunded' });
    expect(await tier(student)).toBe('free');
  });

  test.each([
    ['expired', { state: 'expired', expiresAt: Date.parse('2027-01-01') }, 200],
    ['said to be active after its end', { expiresAt: Date.parse('2027-01-14') }, 200],
    ['refunded', { state: 'refunded' }, 200],
    ['unpaid', { state: 'onHold' }, 200],
    ['for another app', { appId: 'com.example.other' }, 400],
    ['for another product', { productId: 'tip_jar' }, 400],
  ])('%s grants nothing', async (_what, terms, status) => {
    const { student, sale } = await pay(terms);
    expect((await handIn(student, sale)).statusCode).toBe(status);
    expect(await tier(student)).toBe('free');
  });

  test('kept from before a refund grants nothing', async () => {
    const { student, sale } = await pay();
    const receipt = await store.receiptOf(sale);
    sale.state = 'refunded';
    expect((await send(student, receipt)).json().entitlement.active).toBe(false);
  });

  test.each(['made-up', 'a.b.c', '..', '../tokens/2000000000', 'a\0b'])('that reads %j is refused', async (receipt) => {
    expect((await send(await server.signIn(), receipt)).json().error).toBe('invalid_receipt');
  });

  test('is refused to another account until its buyer is deleted, even if that account comes first', async () => {
    const { student, sale } = await pay();
    const other = await server.signIn();
    expect((await handIn(other, sale)).json().error).toBe('receipt_taken');
    expect([await tier(student), await tier(other)]).toEqual(['premium', 'free']);

    await server.request('DELETE', '/api/account', { as: student });
    expect((await notify(sale)).statusCode).toBe(200);
    await handIn(other, sale);
    await notify(sale, { state: 'cancelled' });
    expect(await entitlement(other)).toMatchObject({ active: true, willRenew: false });
  });

  test('that names no buyer goes to one of thirty accounts that claim it at once', async () => {
    const sale = store.sell();
    const students = await Promise.all(Array.from({ length: 30 }, () => server.signIn()));
    const replies = await Promise.all(students.map((student) => handIn(student, sale)));
    expect(replies.map((reply) => reply.statusCode).sort()).toEqual([200, ...Array(29).fill(409)]);
    expect((await Promise.all(students.map(tier))).filter((each) => each === 'premium')).toHaveLength(1);
  });

  test.each([401, 429, 500])('can be handed in again after the store has answered %i', async (status) => {
    const { student, sale } = await pay();
    store.failWith(status);
    expect((await handIn(student, sale)).json().error).toBe('store_unavailable');
    store.failWith();
    await handIn(student, sale);
    expect(await tier(student)).toBe('premium');
  });

  test('does not wait for a silent store', async () => {
    const { student, sale } = await pay();
    setUpVerifier({ timeoutMs: 1000 });
    const held = store.holdNextReply();
    expect((await handIn(student, sale)).json().error).toBe('store_unavailable');
    void held.then((release) => release());
  });

  test('grants nothing once the store is no longer set up, and no purchase can start', async () => {
    const { student, sale } = await subscribe();
    delete server.services.receipts[name];
    expect(await tier(student)).toBe('free');
    for (const reply of [await checkout(student), await handIn(student, sale), await notify(sale)]) {
      expect(reply.json().error).toBe('store_unavailable');
    }
  });
});
