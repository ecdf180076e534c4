import { tierOf } from '../../src/billing/tier.ts';
import { useTestServer } from '../test-server.ts';
import { startFakeApple } from './fake-apple.ts';
import { startFakeGoogle } from './fake-google.ts';
import type { Sale } from './fake-store.ts';

const FAKES = { apple: startFakeApple, google: startFakeGoogle };

/** A test server whose production verifier talks to a fake of that store, and what a phone or the store asks of it. */
export function useStore(name: keyof typeof FAKES) {
  const receipts = {};
  const server = useTestServer({ receipts });
  const store = {} as Awaited<ReturnType<(typeof FAKES)[typeof name]>>;
  const setUpVerifier = (changes = {}) => void (receipts[name] = store.createVerifier(changes));
  beforeAll(async () => void Object.assign(store, await FAKES[name](server.clock)));
  beforeEach(() => {
    store.failWith();
    setUpVerifier();
  });
  afterAll(() => store.http.close());

  const checkout = (as) => server.request('POST', '/api/billing/checkout', { as, body: { store: name } });
  const send = (as, receipt: string) =>
    server.request('POST', '/api/billing/receipts', { as, body: { store: name, receipt } });
  const handIn = async (as, sale: Sale) => send(as, await store.receiptOf(sale));
  const deliver = (notification) => server.request('POST', `/api/billing/notifications/${name}`, notification);

  /** A new student pays the store. The server has not heard of it yet. */
  async function pay(terms: Partial<Sale> = {}) {
    const student = await server.signIn();
    return { student, sale: store.sell({ ...(await checkout(student)).json(), ...terms }) };
  }

  return {
    server,
    store,
    setUpVerifier,
    checkout,
    send,
    handIn,
    deliver,
    pay,
    async subscribe(terms?: Partial<Sale>) {
      const paid = await pay(terms);
      expect((await handIn(paid.student, paid.sale)).json()).toMatchObject({ entitlement: { active: true } });
      return paid;
    },
    /** Changes the sale, and tells the server as the store would. */
    notify: async (sale: Sale, changes: Partial<Sale> = {}) =>
      deliver(await store.notificationOf(Object.assign(sale, changes))),
    entitlement: async (as) => (await server.request('GET', '/api/billing/entitlement', { as })).json().entitlement,
    tier: (as) => tierOf(server.services, as.user),
  };
}
