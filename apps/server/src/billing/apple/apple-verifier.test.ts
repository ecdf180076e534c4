import { X509Certificate } from 'node:crypto';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { createCertificateChain } from '../../../test/stores/certificate-chain.ts';
import { useStore } from '../../../test/stores/use-store.ts';
import { APPLE_ROOT_CERTIFICATE } from './root-certificate.ts';

const { server, store, setUpVerifier, checkout, send, handIn, deliver, pay, subscribe, notify, tier } =
  useStore('apple');

const unsigned = (signed: string, changes = {}) => new UnsecuredJWT({ ...decodeJwt(signed), ...changes }).encode();

function altered(signed: string) {
  const [header, , signature] = signed.split('.');
  return [header, unsigned(signed, { price: 1 }).split('.')[1], signature].join('.');
}

test.each([
  ['unsigned', unsigned],
  ['unsigned, as from Xcode', (signed) => unsigned(signed, { environment: 'Xcode' })],
  ['unsigned, as from local testing', (signed) => unsigned(signed, { environment: 'LocalTesting' })],
  ['altered after signing', altered],
  ['signed by another chain', (signed) => createCertificateChain().sign(decodeJwt(signed))],
])('a receipt, a notification or the transaction in one is refused when %s', async (_how, forge) => {
  const { student, sale } = await pay();
  const receipt = await forge(await store.receiptOf(sale));
  expect((await send(student, receipt)).json().error).toBe('invalid_receipt');

  const signedPayload = await forge((await store.notificationOf(sale)).body.signedPayload);
  expect((await deliver({ body: { signedPayload } })).statusCode).toBe(403);
  expect((await deliver(await store.notificationOf(sale, { signedTransactionInfo: receipt }))).statusCode).toBe(403);
  expect(await tier(student)).toBe('free');
});

test('the root that production trusts is the pinned one, and refuses the tests’ chain', async () => {
  const fingerprint = new X509Certificate(APPLE_ROOT_CERTIFICATE).fingerprint256.replaceAll(':', '');
  expect(fingerprint).toBe('63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179');

  setUpVerifier({ rootCertificate: APPLE_ROOT_CERTIFICATE });
  const { student, sale } = await pay();
  expect((await handIn(student, sale)).json().error).toBe('invalid_receipt');
});

test.each([{ bundleId: 'com.example.other' }, { appAppleId: 1 }])('a notification for %j is refused', async (app) => {
  const { sale } = await pay();
  expect((await deliver(await store.notificationOf(sale, app))).statusCode).toBe(403);
});

test('a revoked transaction grants nothing, whatever its status', async () => {
  const { student, sale } = await pay({ extra: { revocationDate: server.clock.now().getTime() } });
  expect((await handIn(student, sale)).json().entitlement.active).toBe(false);
});

test('a sibling who pays again on the same Apple account gets the subscription', async () => {
  const { student, sale } = await subscribe();
  await notify(sale, { state: 'expired' });
  const sibling = await server.signIn();
  await handIn(sibling, Object.assign(sale, { state: 'active' }, (await checkout(sibling)).json()));
  expect([await tier(student), await tier(sibling)]).toEqual(['free', 'premium']);
});
