import {
  APIError,
  APIException,
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import type { BillingErrorCode } from '@cahier/core/api/billing';
import { decodeJwt } from 'jose';
import { z } from 'zod';
import type { ReceiptVerifier } from '../receipt-verifier.ts';
import { billingRefusal } from '../refusals.ts';
import { AppleClient, type AppleOptions, type RealEnvironment } from './apple-client.ts';
import { readAppleSubscription } from './apple-subscription.ts';

const notificationSchema = z.object({ signedPayload: z.string() });

const UNKNOWN_TRANSACTION: unknown[] = [APIError.INVALID_TRANSACTION_ID, APIError.TRANSACTION_ID_NOT_FOUND];

/** Any other name leads to the production verifier, which refuses it. */
const realEnvironment = (name: unknown): RealEnvironment =>
  name === Environment.SANDBOX ? Environment.SANDBOX : Environment.PRODUCTION;

/** Not verified yet, so it only chooses between the two verifiers. */
function claimedEnvironment(signed: string): RealEnvironment {
  try {
    const payload = decodeJwt<{ data?: { environment?: unknown } }>(signed);
    return realEnvironment(payload.environment ?? payload.data?.environment);
  } catch {
    return Environment.PRODUCTION;
  }
}

const refuseForgeryAs =
  (code: BillingErrorCode) =>
  (error: unknown): never => {
    if (!(error instanceof VerificationException)) throw error;
    const isPassing = error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
    // The library's errors have no message.
    throw billingRefusal(isPassing ? 'store_unavailable' : code, new Error(VerificationStatus[error.status]));
  };

function explainApiFailure(error: unknown): never {
  if (!(error instanceof APIException)) throw error;
  if (UNKNOWN_TRANSACTION.includes(error.apiError)) throw billingRefusal('invalid_receipt');
  throw new Error(`Apple answered ${error.httpStatusCode}, error ${error.apiError}.`);
}

/** A reference is `Production:ID` or `Sandbox:ID`, with the original transaction's id. */
export function createAppleVerifier(options: AppleOptions): ReceiptVerifier {
  const { rootCertificate, checksRevocation, bundleId, appAppleId } = options;
  const connect = (environment: RealEnvironment) => ({
    client: new AppleClient(options, environment),
    signatures: new SignedDataVerifier(
      [Buffer.from(rootCertificate)],
      checksRevocation,
      environment,
      bundleId,
      appAppleId,
    ),
  });
  const apple = { Production: connect(Environment.PRODUCTION), Sandbox: connect(Environment.SANDBOX) };

  async function referenceOf(signedTransaction: string): Promise<string> {
    const environment = claimedEnvironment(signedTransaction);
    const transaction = await apple[environment].signatures.verifyAndDecodeTransaction(signedTransaction);
    return `${environment}:${transaction.originalTransactionId}`;
  }

  async function referenceIn(signedPayload: string): Promise<string | undefined> {
    const { data } =
      await apple[claimedEnvironment(signedPayload)].signatures.verifyAndDecodeNotification(signedPayload);
    return data?.signedTransactionInfo && referenceOf(data.signedTransactionInfo);
  }

  return {
    readReceipt: (receipt) => referenceOf(receipt).catch(refuseForgeryAs('invalid_receipt')),

    readNotification({ body }) {
      const signedPayload = notificationSchema.safeParse(body).data?.signedPayload ?? '';
      return referenceIn(signedPayload).catch(refuseForgeryAs('not_from_store'));
    },

    async lookUp(reference) {
      const [environment, id = ''] = reference.split(':');
      const { client, signatures } = apple[realEnvironment(environment)];
      const { data = [] } = await client.getAllSubscriptionStatuses(id).catch(explainApiFailure);
      // The reply lists all of that customer's subscriptions to the app.
      const latest = data
        .flatMap((group) => group.lastTransactions ?? [])
        .find((each) => each.originalTransactionId === id);
      if (!latest) throw billingRefusal('invalid_receipt');

      const [transaction, renewal] = await Promise.all([
        signatures.verifyAndDecodeTransaction(latest.signedTransactionInfo ?? ''),
        signatures.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo ?? ''),
      ]).catch(refuseForgeryAs('store_unavailable'));
      return readAppleSubscription(latest.status, transaction, renewal);
    },
  };
}
