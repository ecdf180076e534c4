import { opensAccess, type SubscriptionStatus } from '@cahier/core/billing/entitlement';
import { planOfProduct } from '@cahier/core/billing/plans';
import { z } from 'zod';
import type { StoreSubscription } from '../receipt-verifier.ts';
import { billingRefusal } from '../refusals.ts';

const STATUSES = new Map<string, SubscriptionStatus>([
  ['SUBSCRIPTION_STATE_ACTIVE', 'active'],
  // It will not renew, but the period that was paid for goes on.
  ['SUBSCRIPTION_STATE_CANCELED', 'active'],
  ['SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'billingGrace'],
  ['SUBSCRIPTION_STATE_ON_HOLD', 'onHold'],
  ['SUBSCRIPTION_STATE_PENDING', 'pending'],
  ['SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED', 'pending'],
]);

/** Google says yes with an empty object, and no by leaving the field out. */
const flag = z.object({}).optional();
const account = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

const lineItemSchema = z.object({
  productId: z.string(),
  // An item that is not paid for yet has none.
  expiryTime: z.coerce.date().default(new Date(0)),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
  offerPhase: z.object({ freeTrial: flag }).optional(),
});

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(lineItemSchema),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: flag,
  externalAccountIdentifiers: account,
  // Of a new subscription taken in the Play Store itself. It is gone once the purchase is acknowledged.
  outOfAppPurchaseContext: z
    .object({ expiredExternalAccountIdentifiers: account, expiredPurchaseToken: z.string().optional() })
    .optional(),
});

/** Reads a `SubscriptionPurchaseV2`. */
export function readGoogleSubscription(reply: unknown): StoreSubscription & { awaitsAcknowledgement: boolean } {
  const { outOfAppPurchaseContext: earlier, ...purchase } = purchaseSchema.parse(reply);
  const [item] = purchase.lineItems.toSorted((a, b) => b.expiryTime.getTime() - a.expiryTime.getTime());
  const plan = planOfProduct(item?.productId);
  if (!item || !plan) throw billingRefusal('invalid_receipt');

  const status = STATUSES.get(purchase.subscriptionState) ?? 'ended';
  const buyer = purchase.externalAccountIdentifiers ?? earlier?.expiredExternalAccountIdentifiers;
  return {
    plan,
    status,
    inTrial: item.offerPhase?.freeTrial !== undefined,
    willRenew: item.autoRenewingPlan?.autoRenewEnabled ?? false,
    expiresAt: item.expiryTime,
    isTest: purchase.testPurchase !== undefined,
    billingId: buyer?.obfuscatedExternalAccountId,
    replaces: purchase.linkedPurchaseToken ?? earlier?.expiredPurchaseToken,
    awaitsAcknowledgement: opensAccess(status) && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}
