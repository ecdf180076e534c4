import { X509Certificate } from 'node:crypto';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { createCertificateChain } from '../../../test/stores/certificate-chain.ts';
import { useStore } from '../../../test/stores/use-store.ts';
import { APPLE_ROOT_CERTIFICATE } from './root-certificate.ts';

const {
  server,
  store,
  setUpVerifier,
  requestCheckout,
  submitReceipt,
  submitSale,
  postNotification,
  createPurchase,
  createSubscription,
  notifyChange,
  getTier,
} = useStore('apple');

const removeSignature = (signed: string, changes = {}) =>
  new UnsecuredJWT({ ...decodeJwt(signed), ...changes }).encode();

function alterPayload(signed: string) {
  const [header, , signature] = signed.split('.');
  return [header, removeSignature(signed, { price: 1 }).split('.')[1], signature].join('.');
}

test.each([
  ['unsigned', removeSignature],
  ['unsigned, as from Xcode', (signed) => removeSignature(signed, { environment: 'Xcode' })],
  ['unsigned, as from local testing', (signed) => removeSignature(signed, { environment: 'LocalTesting' })],
  ['altered after signing', alterPayload],
  ['signed by another chain', (signed) => createCertificateChain().sign(decodeJwt(signed))],
])('a receipt, a notification or the transaction in one is refused when %s', async (_how, forge) => {
  const { student, sale } = await createPurchase();
  const receipt = await forge(await store.createReceipt(sale));
  expect((await submitReceipt(student, receipt)).json().error).toBe('invalid_receipt');

  const signedPayload = await forge((await store.createNotification(sale)).body.signedPayload);
  expect((await postNotification({ body: { signedPayload } })).statusCode).toBe(403);
  expect(
    (await postNotification(await store.createNotification(sale, { signedTransactionInfo: receipt }))).statusCode,
  ).toBe(403);
  expect(await getTier(student)).toBe('free');
});

test('the root that production trusts is the pinned one, and refuses the tests’ chain', async () => {
  const fingerprint = new X509Certificate(APPLE_ROOT_CERTIFICATE).fingerprint256.replaceAll(':', '');
  expect(fingerprint).toBe('63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179');

  setUpVerifier({ rootCertificate: APPLE_ROOT_CERTIFICATE });
  const { student, sale } = await createPurchase();
  expect((await submitSale(student, sale)).json().error).toBe('invalid_receipt');
});

test.each([{ bundleId: 'com.example.other' }, { appAppleId: 1 }])('a notification for %j is refused', async (app) => {
  const { sale } = await createPurchase();
  expect((await postNotification(await store.createNotification(sale, app))).statusCode).toBe(403);
});

test('a revoked transaction grants nothing, whatever its status', async () => {
  const { student, sale } = await createPurchase({ extra: { revocationDate: server.clock.now().getTime() } });
  expect((await submitSale(student, sale)).json().entitlement.active).toBe(false);
});

test('a sibling who pays again on the same Apple account gets the subscription', async () => {
  const { student, sale } = await createSubscription();
  await notifyChange(sale, { state: 'expired' });
  const sibling = await server.signIn();
  await submitSale(sibling, Object.assign(sale, { state: 'active' }, (await requestCheckout(sibling)).json()));
  expect([await getTier(student), await getTier(sibling)]).toEqual(['free', 'premium']);
});
