import { z } from 'zod';
import type { Entitlement } from '../billing/entitlement.ts';
import { PLANS, STORES } from '../billing/plans.ts';

/** Apple's holds three certificates, and runs to about 6,000 characters. */
const RECEIPT_MAX_LENGTH = 32_000;

const store = z.enum(STORES);

/** The body of `POST /billing/checkout`, and the path of `POST /billing/notifications/:store`. */
export const storeChoiceSchema = z.object({ store });

/** The app hands `billingId` to the store, which writes it on the purchase. It says nothing of the student. */
export const checkoutSchema = z.object({ billingId: z.uuid() });
export type Checkout = z.infer<typeof checkoutSchema>;

/** `POST /billing/receipts`. The receipt is Apple's signed transaction, or Google's purchase token. */
export const receiptSchema = z.object({ store, receipt: z.string().min(1).max(RECEIPT_MAX_LENGTH) });
export type Receipt = z.infer<typeof receiptSchema>;

const entitlement = z.object({
  active: z.boolean(),
  plan: z.enum(PLANS).nullable(),
  inTrial: z.boolean(),
  expiresAt: z.number().nullable(),
  store: store.nullable(),
  willRenew: z.boolean(),
  paymentFailed: z.boolean(),
}) satisfies z.ZodType<Entitlement>;

/** The reply to `GET /billing/entitlement`, and to a receipt. */
export const entitlementReplySchema = z.object({ entitlement, serverTime: z.number() });
export type EntitlementReply = z.infer<typeof entitlementReplySchema>;

export type BillingErrorCode =
  /** 400: not signed by the store, unknown to it, or for another app or product. */
  | 'invalid_receipt'
  /** 403: a notification that the store did not send. */
  | 'not_from_store'
  /** 409: the subscription belongs to another account. */
  | 'receipt_taken'
  /** 409: this account already has a subscription. */
  | 'already_subscribed'
  /** 503: the store does not answer, or this server is not set up for it. */
  | 'store_unavailable';
