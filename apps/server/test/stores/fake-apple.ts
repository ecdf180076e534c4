import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { createAppleVerifier } from '../../src/billing/apple/apple-verifier.ts';
import { type Clock, DAY_MS } from '../../src/clock.ts';
import { createCertificateChain } from './certificate-chain.ts';
import { APP_ID, createFakeStore, type Sale } from './fake-store.ts';

// The App Store Server API's "Get All Subscription Statuses", and version 2 of its notifications.

const APP_APPLE_ID = 6_740_000_001;
const ISSUER_ID = randomUUID();
const GRACE_MS = 16 * DAY_MS;
const STATUSES = { active: 1, cancelled: 1, expired: 2, onHold: 3, grace: 4, refunded: 5 };
const EVENTS = {
  active: 'DID_RENEW',
  cancelled: 'DID_CHANGE_RENEWAL_STATUS',
  grace: 'DID_FAIL_TO_RENEW',
  onHold: 'GRACE_PERIOD_EXPIRED',
  expired: 'EXPIRED',
  refunded: 'REFUND',
};

const getEnvironment = (sale: Sale) => (sale.isTest ? 'Sandbox' : 'Production');

export async function startFakeApple(clock: Clock) {
  const store = createFakeStore(clock);
  const chain = createCertificateChain();
  const key = generateKeyPairSync('ec', { namedCurve: 'prime256v1' });
  const sign = (payload: object) => chain.sign({ ...payload, signedDate: clock.now().getTime() });
  const buildCommonFields = (sale: Sale) => ({
    originalTransactionId: sale.id,
    productId: sale.productId,
    environment: getEnvironment(sale),
  });

  const createReceipt = (sale: Sale) =>
    sign({
      ...buildCommonFields(sale),
      transactionId: `${sale.id}1`,
      bundleId: sale.appId,
      type: 'Auto-Renewable Subscription',
      inAppOwnershipType: 'PURCHASED',
      appAccountToken: sale.billingId?.toUpperCase(),
      expiresDate: sale.state === 'grace' ? sale.expiresAt - GRACE_MS : sale.expiresAt,
      ...(sale.inTrial && { offerType: 1, offerDiscountType: 'FREE_TRIAL' }),
      ...(sale.state === 'refunded' && { revocationDate: clock.now().getTime(), revocationReason: 0 }),
      ...sale.extra,
    });

  const buildStatus = async (sale: Sale) => ({
    status: STATUSES[sale.state],
    signedTransactionInfo: await createReceipt(sale),
    signedRenewalInfo: await sign({
      ...buildCommonFields(sale),
      autoRenewStatus: Number(['active', 'grace', 'onHold'].includes(sale.state)),
      ...(sale.state === 'grace' && { gracePeriodExpiresDate: sale.expiresAt }),
    }),
  });

  // The sandbox gives no Apple ID.
  const buildAppFields = (sale: Sale) => ({
    environment: getEnvironment(sale),
    bundleId: sale.appId,
    appAppleId: sale.isTest ? undefined : APP_APPLE_ID,
  });

  store.http.get('/:environment/inApps/v1/subscriptions/:id', async ({ params, headers }, reply) => {
    const expected = { issuer: ISSUER_ID, audience: 'appstoreconnect-v1' };
    const caller = await jwtVerify(headers.authorization.replace('Bearer ', ''), key.publicKey, expected).catch(
      () => undefined,
    );
    if (!caller) return reply.code(401).send();
    const sale = store.sales.get(params.id);
    if (sale?.appId !== caller.payload.bid || getEnvironment(sale) !== params.environment) {
      return reply.code(404).send({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
    }
    const lastTransactions = [{ originalTransactionId: sale.id, ...(await buildStatus(sale)) }];
    return { ...buildAppFields(sale), data: [{ subscriptionGroupIdentifier: '21000001', lastTransactions }] };
  });

  const url = await store.listen();
  const options = {
    bundleId: APP_ID,
    appAppleId: APP_APPLE_ID,
    issuerId: ISSUER_ID,
    keyId: 'TESTKEY001',
    privateKey: key.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    rootCertificate: chain.rootCertificate,
    checksRevocation: false,
    apiUrls: { Production: `${url}/Production`, Sandbox: `${url}/Sandbox` },
    timeoutMs: 30_000,
  };
  const signNotification = async (notificationType: string, data: object) => ({
    body: { signedPayload: await sign({ notificationType, notificationUUID: randomUUID(), version: '2.0', data }) },
  });

  return {
    ...store,
    createVerifier: (changes = {}) => createAppleVerifier({ ...options, ...changes }),
    createReceipt,
    createNotification: async (sale: Sale, changes = {}) =>
      signNotification(EVENTS[sale.state], { ...buildAppFields(sale), ...(await buildStatus(sale)), ...changes }),
    createTestNotification: () => signNotification('TEST', { environment: 'Sandbox', bundleId: APP_ID }),
  };
}
