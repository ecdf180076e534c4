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
    store.setFailureStatus();
    setUpVerifier();
  });
  afterAll(() => store.http.close());

  const requestCheckout = (as) => server.request('POST', '/api/billing/checkout', { as, body: { store: name } });
  const submitReceipt = (as, receipt: string) =>
    server.request('POST', '/api/billing/receipts', { as, body: { store: name, receipt } });
  const submitSale = async (as, sale: Sale) => submitReceipt(as, await store.createReceipt(sale));
  const postNotification = (notification) => server.request('POST', `/api/billing/notifications/${name}`, notification);

  /** A new student pays the store. The server has no record of the sale yet. */
  async function createPurchase(terms: Partial<Sale> = {}) {
    const student = await server.signIn();
    return { student, sale: store.createSale({ ...(await requestCheckout(student)).json(), ...terms }) };
  }

  return {
    server,
    store,
    setUpVerifier,
    requestCheckout,
    submitReceipt,
    submitSale,
    postNotification,
    createPurchase,
    async createSubscription(terms?: Partial<Sale>) {
      const paid = await createPurchase(terms);
      expect((await submitSale(paid.student, paid.sale)).json()).toMatchObject({ entitlement: { active: true } });
      return paid;
    },
    /** Changes the sale, and tells the server as the store would. */
    notifyChange: async (sale: Sale, changes: Partial<Sale> = {}) =>
      postNotification(await store.createNotification(Object.assign(sale, changes))),
    getEntitlement: async (as) => (await server.request('GET', '/api/billing/entitlement', { as })).json().entitlement,
    getTier: (as) => tierOf(server.services, as.user),
  };
}
