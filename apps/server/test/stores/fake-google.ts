import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { createGoogleVerifier } from '../../src/billing/google/google-verifier.ts';
import { type Clock, HOUR_MS, later } from '../../src/clock.ts';
import { APP_ID, createFakeStore, type Sale } from './fake-store.ts';

// Google's token endpoint and public keys, Play's subscriptionsv2 and acknowledgement, and Pub/Sub's pushes.

const CLIENT_EMAIL = 'play@cahier.example.com';
const PUSH = { aud: 'https://cahier.example.com/push', email: 'push@cahier.example.com' };
const PURCHASES = '/androidpublisher/v3/applications/:appId/purchases';
const STATES = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  grace: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
};
const EVENTS = { active: 2, cancelled: 3, onHold: 5, grace: 6, expired: 13 };

export async function startFakeGoogle(clock: Clock) {
  const store = createFakeStore(clock);
  const accountKey = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const googleKey = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const tokenExpiries = new Map<string, Date>();
  const acknowledged: string[] = [];

  const buildPurchase = (sale: Sale) => ({
    kind: 'androidpublisher#subscriptionPurchaseV2',
    regionCode: 'FR',
    subscriptionState: `SUBSCRIPTION_STATE_${STATES[sale.state]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledged.includes(sale.id) ? 'ACKNOWLEDGED' : 'PENDING'}`,
    externalAccountIdentifiers: sale.billingId && { obfuscatedExternalAccountId: sale.billingId },
    testPurchase: sale.isTest ? {} : undefined,
    lineItems: [
      {
        productId: sale.productId,
        expiryTime: sale.state === 'refunded' ? clock.now() : new Date(sale.expiresAt),
        autoRenewingPlan: ['active', 'grace', 'onHold'].includes(sale.state) ? { autoRenewEnabled: true } : {},
        // The offer's id stays once the trial is over.
        offerDetails: { basePlanId: 'base', offerId: 'free-week' },
        offerPhase: sale.inTrial ? { freeTrial: {} } : { basePrice: {} },
      },
    ],
    ...sale.extra,
  });

  store.http.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request, text) => new URLSearchParams(text),
  );
  store.http.post('/token', async ({ body }, reply) => {
    const expected = { issuer: CLIENT_EMAIL, audience: `${url}/token`, maxTokenAge: '1h', currentDate: clock.now() };
    const caller = await jwtVerify(body.get('assertion'), accountKey.publicKey, expected).catch(() => undefined);
    const isGranted =
      caller?.payload.scope === 'https://www.googleapis.com/auth/androidpublisher' &&
      body.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer';
    if (!isGranted) return reply.code(400).send({ error: 'invalid_grant' });
    const token = randomUUID();
    tokenExpiries.set(`Bearer ${token}`, later(clock.now(), HOUR_MS));
    return { access_token: token, expires_in: 3599, token_type: 'Bearer' };
  });
  store.http.get('/certs', () => ({
    keys: [{ ...googleKey.publicKey.export({ format: 'jwk' }), kid: 'google', alg: 'RS256', use: 'sig' }],
  }));

  const createSaleHandler =
    (buildReply: (sale: Sale, params) => unknown) =>
    async ({ params, headers }, reply) => {
      const sendError = (code: number) => reply.code(code).send({ error: { code } });
      const sale = store.sales.get(params.token.replace(':acknowledge', ''));
      if (!(tokenExpiries.get(headers.authorization) > clock.now())) return sendError(401);
      if (!sale) return sendError(404);
      const isMismatched = sale.appId !== params.appId || (params.productId ?? sale.productId) !== sale.productId;
      return isMismatched ? sendError(400) : reply.send(buildReply(sale, params));
    };
  store.http.get(`${PURCHASES}/subscriptionsv2/tokens/:token`, createSaleHandler(buildPurchase));
  store.http.post(
    `${PURCHASES}/subscriptions/:productId/tokens/:token`,
    createSaleHandler((sale, { token }) => {
      if (token.endsWith(':acknowledge')) acknowledged.push(sale.id);
    }),
  );

  const url = await store.listen();
  const options = {
    packageName: APP_ID,
    clientEmail: CLIENT_EMAIL,
    privateKey: accountKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    pushEmail: PUSH.email,
    pushAudience: PUSH.aud,
    urls: { api: url, token: `${url}/token`, publicKeys: `${url}/certs` },
    timeoutMs: 30_000,
  };

  async function buildPushRequest(event: object, claims = {}, key = googleKey.privateKey) {
    const exp = later(clock.now(), HOUR_MS).getTime() / 1000;
    const token = await new SignJWT({
      ...PUSH,
      iss: 'https://accounts.google.com',
      email_verified: true,
      exp,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: 'google' })
      .sign(key);
    const data = Buffer.from(JSON.stringify({ version: '1.0', ...event })).toString('base64');
    return {
      headers: { authorization: `Bearer ${token}` },
      body: { message: { data, messageId: randomUUID() }, subscription: 'projects/cahier/subscriptions/play' },
    };
  }

  const buildEvent = ({ id: purchaseToken, state }: Sale) =>
    state === 'refunded'
      ? { voidedPurchaseNotification: { purchaseToken, productType: 1, refundType: 1 } }
      : { subscriptionNotification: { purchaseToken, version: '1.0', notificationType: EVENTS[state] } };

  return {
    ...store,
    acknowledged,
    createVerifier: (changes = {}) => createGoogleVerifier({ ...options, ...changes }, clock),
    createReceipt: async (sale: Sale) => sale.id,
    createNotification: (sale: Sale, claims?, key?) =>
      buildPushRequest({ packageName: sale.appId, ...buildEvent(sale) }, claims, key),
    createTestNotification: () => buildPushRequest({ packageName: APP_ID, createTestNotification: { version: '1.0' } }),
  };
}
