import { PRODUCT_IDS } from '@cahier/core/billing/plans';
import { parseStored } from '@cahier/core/sync/key-value-store';
import { z } from 'zod';
import type { Clock } from '../../clock.ts';
import type { ReceiptVerifier } from '../receipt-verifier.ts';
import { billingRefusal } from '../refusals.ts';
import { createPushCheck, createTokenSource, type GoogleOptions } from './google-auth.ts';
import { readGoogleSubscription } from './google-subscription.ts';

/** A token goes into the path of a request made with our credentials, so it must not be able to change that path. */
const PURCHASE_TOKEN = /^[\w-][\w.-]{0,1999}$/;
/** Malformed or another app's, unknown, and expired too long ago. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const pushSchema = z.object({ message: z.object({ data: z.string() }) });
const aboutPurchase = z.object({ purchaseToken: z.string() }).optional();
const eventSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: aboutPurchase,
  voidedPurchaseNotification: aboutPurchase,
});

/** A reference is the purchase token. */
export function createGoogleVerifier(options: GoogleOptions, clock: Clock): ReceiptVerifier {
  const accessToken = createTokenSource(options, clock);
  const checkPush = createPushCheck(options, clock);
  const purchasesUrl = `${options.urls.api}/androidpublisher/v3/applications/${options.packageName}/purchases`;

  async function call(method: 'GET' | 'POST', path: string, body?: object): Promise<Response> {
    const response = await fetch(`${purchasesUrl}/${path}`, {
      method,
      headers: { authorization: `Bearer ${await accessToken()}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(options.timeoutMs),
    });
    if (method === 'GET' && UNKNOWN_TOKEN_STATUSES.includes(response.status)) throw billingRefusal('invalid_receipt');
    if (!response.ok) throw new Error(`Google Play answered ${response.status}.`);
    return response;
  }

  return {
    readReceipt: (token) => Promise.resolve(token),

    async readNotification({ body, authorization }) {
      await checkPush(authorization);
      const encoded = pushSchema.safeParse(body).data?.message.data ?? '';
      const event = eventSchema.safeParse(parseStored(Buffer.from(encoded, 'base64').toString())).data;
      if (event?.packageName !== options.packageName) return undefined;
      return (event.subscriptionNotification ?? event.voidedPurchaseNotification)?.purchaseToken;
    },

    async lookUp(token) {
      if (!PURCHASE_TOKEN.test(token)) throw billingRefusal('invalid_receipt');
      const response = await call('GET', `subscriptionsv2/tokens/${token}`);
      const { awaitsAcknowledgement, ...subscription } = readGoogleSubscription(await response.json());
      const acknowledge = async () => {
        await call('POST', `subscriptions/${PRODUCT_IDS[subscription.plan]}/tokens/${token}:acknowledge`, {});
      };
      return awaitsAcknowledgement ? { ...subscription, acknowledge } : subscription;
    },
  };
}
