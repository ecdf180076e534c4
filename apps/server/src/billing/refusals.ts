import type { BillingErrorCode } from '@cahier/core/api/billing';
import { ApiError } from '../http/errors.ts';

const REFUSALS: Record<BillingErrorCode, [status: number, message: string]> = {
  invalid_receipt: [400, 'The store does not know this as a subscription to this app.'],
  not_from_store: [403, 'This notification does not come from the store.'],
  receipt_taken: [409, 'This subscription belongs to another account.'],
  already_subscribed: [409, 'This account already has a subscription.'],
  store_unavailable: [503, 'The store cannot be reached from this server.'],
};

export function billingRefusal(code: BillingErrorCode, cause?: unknown): ApiError {
  const [status, message] = REFUSALS[code];
  return new ApiError(status, code, message, { cause });
}

export function isInvalidReceipt(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'invalid_receipt';
}

/** Whatever a verifier did not refuse on purpose is a passing fault, worth another try. */
export function blameStore(error: unknown): never {
  throw error instanceof ApiError ? error : billingRefusal('store_unavailable', error);
}
