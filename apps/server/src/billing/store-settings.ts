import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import type { Clock } from '../clock.ts';
import { readIfGiven } from '../settings.ts';
import { createAppleVerifier } from './apple/apple-verifier.ts';
import { APPLE_ROOT_CERTIFICATE } from './apple/root-certificate.ts';
import { createGoogleVerifier } from './google/google-verifier.ts';
import type { ReceiptVerifiers } from './receipt-verifier.ts';

const TIMEOUT_MS = 6000;

function keyTypeOf(pem: string): string | undefined {
  try {
    return createPrivateKey(pem).asymmetricKeyType;
  } catch {
    return undefined;
  }
}

/** Copied from a JSON file or onto one line, a key has its line breaks written as `\n`. */
const privateKey = (type: 'ec' | 'rsa', meaning: string) =>
  z
    .string(meaning)
    .overwrite((pem) => pem.replaceAll('\\n', '\n'))
    .refine((pem) => keyTypeOf(pem) === type, meaning);

// docs/stores.md describes each of these.

const appleSettings = z.object({
  APPLE_BUNDLE_ID: z.string('the app’s bundle identifier'),
  APPLE_APP_ID: z.coerce.number('the app’s Apple ID, which is a number').int().positive(),
  APPLE_ISSUER_ID: z.string('the issuer ID of the In-App Purchase key'),
  APPLE_KEY_ID: z.string('the ID of the In-App Purchase key'),
  APPLE_PRIVATE_KEY: privateKey('ec', 'the text of the In-App Purchase key’s .p8 file'),
});

const googleSettings = z.object({
  PLAY_PACKAGE_NAME: z.string('the app’s package name').regex(/^[\w.]+$/),
  PLAY_CLIENT_EMAIL: z.email('the client_email of the service account’s key file'),
  PLAY_PRIVATE_KEY: privateKey('rsa', 'the private_key of the service account’s key file'),
  PLAY_PUSH_EMAIL: z.email('the address of the service account that Pub/Sub pushes as'),
  PLAY_PUSH_AUDIENCE: z.string('the audience of the Pub/Sub push subscription'),
});

/** The real stores, as the environment sets them up. */
export function createReceiptVerifiers(environment: NodeJS.ProcessEnv, clock: Clock): ReceiptVerifiers {
  const apple = readIfGiven(appleSettings, environment);
  const google = readIfGiven(googleSettings, environment);
  const appleOptions = apple && {
    bundleId: apple.APPLE_BUNDLE_ID,
    appAppleId: apple.APPLE_APP_ID,
    issuerId: apple.APPLE_ISSUER_ID,
    keyId: apple.APPLE_KEY_ID,
    privateKey: apple.APPLE_PRIVATE_KEY,
    rootCertificate: APPLE_ROOT_CERTIFICATE,
    checksRevocation: true,
    apiUrls: { Production: 'https://api.storekit.apple.com', Sandbox: 'https://api.storekit-sandbox.apple.com' },
    timeoutMs: TIMEOUT_MS,
  };
  const googleOptions = google && {
    packageName: google.PLAY_PACKAGE_NAME,
    clientEmail: google.PLAY_CLIENT_EMAIL,
    privateKey: google.PLAY_PRIVATE_KEY,
    pushEmail: google.PLAY_PUSH_EMAIL,
    pushAudience: google.PLAY_PUSH_AUDIENCE,
    urls: {
      api: 'https://androidpublisher.googleapis.com',
      token: 'https://oauth2.googleapis.com/token',
      publicKeys: 'https://www.googleapis.com/oauth2/v3/certs',
    },
    timeoutMs: TIMEOUT_MS,
  };
  return {
    apple: appleOptions && createAppleVerifier(appleOptions),
    google: googleOptions && createGoogleVerifier(googleOptions, clock),
  };
}
