import {
  checkoutSchema,
  type EntitlementReply,
  entitlementReplySchema,
  type Receipt,
  receiptSchema,
  storeChoiceSchema,
} from '@cahier/core/api/billing';
import { maySubscribe } from '@cahier/core/billing/entitlement';
import type { Store } from '@cahier/core/billing/plans';
import type { FastifyRequest } from 'fastify';
import { requireUser, userOf } from '../accounts/guards.ts';
import { type Limit, spend } from '../accounts/throttle.ts';
import { HOUR_MS } from '../clock.ts';
import type { Api } from '../http/api.ts';
import { logFailure } from '../http/errors.ts';
import type { Services } from '../services.ts';
import { billingIdOf } from './owners.ts';
import { readEntitlement } from './read-entitlement.ts';
import type { StoreNotification } from './receipt-verifier.ts';
import { recordSubscription, verifierOf } from './record-subscription.ts';
import { billingRefusal, blameStore, isInvalidReceipt } from './refusals.ts';

/** Each receipt costs a call out of the store's quota. */
const RECEIPTS_BY_ACCOUNT: Limit = { name: 'receipts by account', count: 60, windowMs: HOUR_MS };

async function entitlementReply(services: Services, request: FastifyRequest): Promise<EntitlementReply> {
  const entitlement = await readEntitlement(services, userOf(request), request.log);
  return { entitlement, serverTime: services.clock.now().getTime() };
}

async function claim(services: Services, request: FastifyRequest, { store, receipt }: Receipt): Promise<void> {
  const userId = userOf(request).id;
  await spend(services, RECEIPTS_BY_ACCOUNT, userId);
  const reference = await verifierOf(services, store).readReceipt(receipt).catch(blameStore);
  const recorded = await recordSubscription(services, { store, reference }, userId);
  // The student has what they paid for. The app, the store's notification and the next check all try this again.
  await recorded?.acknowledge().catch((error: unknown) => logFailure(request.log, error, 'purchase not acknowledged'));
  if (recorded?.ownerId !== userId) throw billingRefusal('receipt_taken');
}

async function follow(services: Services, store: Store, notification: StoreNotification): Promise<void> {
  const reference = await verifierOf(services, store).readNotification(notification).catch(blameStore);
  if (!reference) return;
  try {
    const recorded = await recordSubscription(services, { store, reference });
    await recorded?.acknowledge();
  } catch (error) {
    // A store sends again whatever is not answered with success, which is of use only after a passing fault.
    if (!isInvalidReceipt(error)) throw error;
  }
}

export function billingRoutes(api: Api, services: Services): void {
  const response = { 200: entitlementReplySchema };

  api.get(
    '/billing/entitlement',
    { onRequest: requireUser, schema: { summary: 'Whether the caller has Premium', response } },
    (request) => entitlementReply(services, request),
  );

  api.post(
    '/billing/checkout',
    {
      onRequest: requireUser,
      schema: { summary: 'Get leave to start a purchase', body: storeChoiceSchema, response: { 200: checkoutSchema } },
    },
    async (request) => {
      // No one must pay a store whose receipts this server cannot check.
      verifierOf(services, request.body.store);
      const user = userOf(request);
      if (!maySubscribe(await readEntitlement(services, user, request.log))) throw billingRefusal('already_subscribed');
      return { billingId: await billingIdOf(services.db, user.id) };
    },
  );

  api.post(
    '/billing/receipts',
    {
      onRequest: requireUser,
      schema: { summary: 'Hand in a purchase, new or restored', body: receiptSchema, response },
    },
    async (request) => {
      await claim(services, request, request.body);
      return entitlementReply(services, request);
    },
  );

  api.post(
    '/billing/notifications/:store',
    { schema: { summary: 'For a store to say that a subscription has changed', params: storeChoiceSchema } },
    async ({ params, body, headers }, reply) => {
      await follow(services, params.store, { body, authorization: headers.authorization });
      return reply.code(200).send();
    },
  );
}
