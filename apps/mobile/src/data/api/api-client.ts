import { parseStored } from '@cahier/core/sync/key-value-store';

const DEFAULT_TIMEOUT_MS = 20_000;

/** With no usable reply, the status is 0 and the code is `unreachable`, `timeout`, `cancelled` or `bad_reply`. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface RequestOptions {
  body?: unknown;
  /** For the whole exchange, the reply's body included. */
  timeoutMs?: number;
  signal?: AbortSignal;
  /** Whether to repeat the request without a token that the server refused. Defaults to true for GET. */
  retryAsGuest?: boolean;
}

export interface ApiClient {
  /** `path` follows `/api`. Rejects with an ApiError. */
  request: <Reply = void>(method: Method, path: string, options?: RequestOptions) => Promise<Reply>;
}

interface Connection {
  apiUrl: string;
  token?: () => string | undefined;
  /** Ends every request of this client, so that none outlives the account that made it. */
  lifetime?: AbortSignal;
  onReachable?: (reachable: boolean) => void;
  onTokenRefused?: (reason: 'expired' | 'deleted', token: string) => void;
}

export function createApiClient({ apiUrl, token, lifetime, onReachable, onTokenRefused }: Connection): ApiClient {
  async function exchange(method: Method, path: string, options: RequestOptions, bearer?: string) {
    const { body, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
    const controller = new AbortController();
    const abort = () => controller.abort();
    const isCancelled = () => signal?.aborted || lifetime?.aborted;
    const timer = setTimeout(abort, timeoutMs);
    for (const source of [signal, lifetime]) source?.addEventListener('abort', abort);
    if (isCancelled()) abort();
    try {
      const response = await fetch(`${apiUrl}/api${path}`, {
        method,
        headers: {
          ...(body !== undefined && { 'content-type': 'application/json' }),
          ...(bearer && { authorization: `Bearer ${bearer}` }),
        },
        body: JSON.stringify(body),
        signal: controller.signal,
      });
      const text = await response.text();
      // On Android, `text()` resolves with the bytes received so far when the request is aborted or the connection drops.
      const isBodyMissing = response.status === 200 && text === '';
      if (controller.signal.aborted || isBodyMissing) throw new Error('The response body is incomplete.');
      onReachable?.(true);
      return { ok: response.ok, status: response.status, text };
    } catch {
      if (isCancelled()) throw new ApiError(0, 'cancelled', 'The request was cancelled.');
      if (controller.signal.aborted) throw new ApiError(0, 'timeout', 'The server took too long to answer.');
      onReachable?.(false);
      throw new ApiError(0, 'unreachable', 'The server cannot be reached.');
    } finally {
      clearTimeout(timer);
      for (const source of [signal, lifetime]) source?.removeEventListener('abort', abort);
    }
  }

  async function send(method: Method, path: string, options: RequestOptions, bearer?: string): Promise<unknown> {
    const { ok, status, text } = await exchange(method, path, options, bearer);
    const reply = parseStored<{ error?: string; message?: string }>(text);
    if (ok && text === 'null') return null;
    // A Wi-Fi portal answers 200 with a page of its own.
    if (ok && text && reply === undefined) throw new ApiError(0, 'bad_reply', 'The reply is not from our server.');
    if (ok) return reply;

    const isDeleted = reply?.error === 'account_deleted';
    if (bearer && (isDeleted || status === 401)) {
      onTokenRefused?.(isDeleted ? 'deleted' : 'expired', bearer);
      // What a guest may read stays readable.
      if (options.retryAsGuest ?? method === 'GET') return send(method, path, options);
    }
    throw new ApiError(status, reply?.error ?? 'unknown', reply?.message ?? `The server answered ${status}.`);
  }

  return {
    request: <Reply>(method: Method, path: string, options: RequestOptions = {}) =>
      send(method, path, options, token?.()) as Promise<Reply>,
  };
}
