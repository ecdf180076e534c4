import type { AccountErrorCode } from '@cahier/core/api/accounts';
import { ApiError } from '../http/errors.ts';

const REFUSALS: Record<AccountErrorCode, [status: number, message: string]> = {
  wrong_credentials: [400, 'Wrong e-mail address or password.'],
  wrong_code: [400, 'This code is wrong or no longer valid.'],
  unauthenticated: [401, 'Sign in to continue.'],
  account_deleted: [410, 'This account was deleted.'],
  too_many_requests: [429, 'Too many attempts. Try again later.'],
  mail_unavailable: [503, 'This server cannot send e-mail at the moment.'],
};

export function refusal(code: AccountErrorCode, headers?: Record<string, string>): ApiError {
  const [status, message] = REFUSALS[code];
  return new ApiError(status, code, message, { headers });
}
