import { createPrivateKey } from 'node:crypto';
import { createRemoteJWKSet, errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import { type Clock, later, MINUTE_MS } from '../../clock.ts';
import { billingRefusal } from '../refusals.ts';

export interface GoogleOptions {
  packageName: string;
  /** The service account that may read purchases, and its key as PEM. */
  clientEmail: string;
  privateKey: string;
  /** The service account in whose name Pub/Sub pushes notifications, and the audience that it was given. */
  pushEmail: string;
  pushAudience: string;
  urls: { api: string; token: string; publicKeys: string };
  timeoutMs: number;
}

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
/** What jose reports when it is Google's keys that could not be had. */
const KEYS_UNAVAILABLE = [errors.JWKSTimeout.code, errors.JWKSInvalid.code, errors.JOSEError.code];

const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Gives an access token, kept until shortly before it expires. Only the key in `options` is ever used. */
export function createTokenSource(options: GoogleOptions, clock: Clock): () => Promise<string> {
  const key = createPrivateKey(options.privateKey);
  let kept: { token: string; renewAt: Date } | undefined;

  return async () => {
    const now = clock.now();
    if (kept && now < kept.renewAt) return kept.token;

    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(options.clientEmail)
      .setAudience(options.urls.token)
      .setIssuedAt(now)
      .setExpirationTime(later(now, 60 * MINUTE_MS))
      .sign(key);
    const response = await fetch(options.urls.token, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
      signal: AbortSignal.timeout(options.timeoutMs),
    });
    if (!response.ok) throw new Error(`Google answered ${response.status} to the service account’s key.`);
    const grant = grantSchema.parse(await response.json());
    kept = { token: grant.access_token, renewAt: later(now, grant.expires_in * 1000 - 5 * MINUTE_MS) };
    return kept.token;
  };
}

/** Gives a check that refuses any `Authorization` header but that of our own Pub/Sub subscription. */
export function createPushCheck(options: GoogleOptions, clock: Clock): (authorization?: string) => Promise<void> {
  const keys = createRemoteJWKSet(new URL(options.urls.publicKeys), { timeoutDuration: options.timeoutMs });

  return async (authorization = '') => {
    const { payload } = await jwtVerify(authorization.replace(/^Bearer /, ''), keys, {
      algorithms: ['RS256'],
      issuer: ISSUERS,
      audience: options.pushAudience,
      requiredClaims: ['exp'],
      currentDate: clock.now(),
    }).catch((error: unknown) => {
      const isForged = error instanceof errors.JOSEError && !KEYS_UNAVAILABLE.includes(error.code);
      throw isForged ? billingRefusal('not_from_store') : error;
    });
    // Google signs a token with our audience for anyone who asks. Only the address tells that it is ours.
    if (payload.email !== options.pushEmail || payload.email_verified !== true) throw billingRefusal('not_from_store');
  };
}
