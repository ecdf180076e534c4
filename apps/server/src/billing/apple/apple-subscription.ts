import {
  AutoRenewStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  OfferDiscountType,
  Status,
} from '@apple/app-store-server-library';
import type { SubscriptionStatus } from '@cahier/core/billing/entitlement';
import { planOfProduct } from '@cahier/core/billing/plans';
import type { StoreSubscription } from '../receipt-verifier.ts';
import { billingRefusal } from '../refusals.ts';

const STATUSES = new Map<number | undefined, SubscriptionStatus>([
  [Status.ACTIVE, 'active'],
  [Status.BILLING_GRACE_PERIOD, 'billingGrace'],
  [Status.BILLING_RETRY, 'onHold'],
]);

/** A genuine signature is not an entitlement: expired and refunded transactions are signed too. */
export function readAppleSubscription(
  appleStatus: number | undefined,
  transaction: JWSTransactionDecodedPayload,
  renewal: JWSRenewalInfoDecodedPayload,
): StoreSubscription {
  const { productId, expiresDate, revocationDate } = transaction;
  const plan = planOfProduct(productId);
  if (!plan || !expiresDate) throw billingRefusal('invalid_receipt');

  const status = revocationDate ? 'ended' : (STATUSES.get(appleStatus) ?? 'ended');
  const graceEnd = status === 'billingGrace' ? renewal.gracePeriodExpiresDate : undefined;
  return {
    plan,
    status,
    inTrial: status === 'active' && transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
    willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
    expiresAt: new Date(revocationDate ?? graceEnd ?? expiresDate),
    isTest: transaction.environment === 'Sandbox',
    billingId: transaction.appAccountToken,
  };
}
