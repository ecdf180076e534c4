import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isUnavailable, isUnstorableValue } from '../database/failures.ts';

interface ApiErrorOptions extends ErrorOptions {
  headers?: Record<string, string>;
}

/** Thrown anywhere under a route to answer `{ error: code, message }`. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly headers: Record<string, string>;

  constructor(status: number, code: string, message: string, { headers = {}, cause }: ApiErrorOptions = {}) {
    super(message, { cause });
    this.status = status;
    this.code = code;
    this.headers = headers;
  }
}

const CODE_BY_STATUS: Record<number, string> = { 404: 'not_found', 413: 'too_large', 415: 'unsupported_media_type' };

function explain(error: FastifyError): ApiError {
  const status = error.statusCode ?? 500;
  if (status >= 400 && status < 500) {
    return new ApiError(status, CODE_BY_STATUS[status] ?? 'invalid_request', error.message);
  }
  if (isUnstorableValue(error)) {
    return new ApiError(400, 'invalid_request', 'A value is out of range, or holds a character such as NUL.');
  }
  if (isUnavailable(error)) return new ApiError(503, 'unavailable', 'The service is unavailable. Try again shortly.');
  return new ApiError(500, 'internal', 'The server failed to answer.');
}

/** An ApiError's message is for the caller. Its cause, if it has one, is what an operator needs. */
export function logFailure(log: FastifyBaseLogger, error: unknown, message: string): void {
  log.error({ err: (error instanceof ApiError && error.cause) || error }, message);
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const expected = error instanceof ApiError ? error : undefined;
  const { status, code, message, headers } = expected ?? explain(error);
  if (status >= 500 && (!expected || expected.cause)) logFailure(request.log, error, 'request failed');
  void reply
    .code(status)
    .headers({ ...headers, 'cache-control': 'no-store' })
    .send({ error: code, message });
}
