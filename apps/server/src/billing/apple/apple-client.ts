import { AppStoreServerAPIClient, type Environment } from '@apple/app-store-server-library';

/** The library skips every signature check for its other two environments. */
export type RealEnvironment = Environment.PRODUCTION | Environment.SANDBOX;

export interface AppleOptions {
  bundleId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  /** The In-App Purchase key, as PEM. */
  privateKey: string;
  rootCertificate: string;
  /** Whether to ask Apple if a certificate has been revoked. */
  checksRevocation: boolean;
  apiUrls: Record<RealEnvironment, string>;
  timeoutMs: number;
}

type Fetch = AppStoreServerAPIClient['makeFetchRequest'];

/** Apple's client, which on its own has fixed addresses and waits for ever. */
export class AppleClient extends AppStoreServerAPIClient {
  readonly #url: string;
  readonly #timeoutMs: number;

  constructor(options: AppleOptions, environment: RealEnvironment) {
    super(options.privateKey, options.keyId, options.issuerId, options.bundleId, environment);
    this.#url = options.apiUrls[environment];
    this.#timeoutMs = options.timeoutMs;
  }

  protected override makeFetchRequest(...[path, query, method, body, headers]: Parameters<Fetch>): ReturnType<Fetch> {
    const signal = AbortSignal.timeout(this.#timeoutMs);
    const response = fetch(`${this.#url}${path}?${query.toString()}`, {
      method,
      body: body?.toString(),
      headers,
      signal,
    });
    // It is typed with node-fetch's response, of which it reads only `ok`, `status` and `json`.
    return response as unknown as ReturnType<Fetch>;
  }
}
