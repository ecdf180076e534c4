import type { TutorErrorCode } from '@cahier/core/api/tutor';
import { ApiError } from '../http/errors.ts';

const REFUSALS: Record<TutorErrorCode, [status: number, message: string]> = {
  consent_refused: [
    400,
    'AI help takes an age of 15 or more, a parent’s agreement under 18, and the present provider.',
  ],
  consent_required: [403, 'Give your consent before using AI help.'],
  premium_required: [403, 'This exercise needs a subscription.'],
  not_found: [404, 'No such exercise or question. A drill also needs its seed.'],
  in_progress: [409, 'This question is still being answered.'],
  daily_limit: [429, 'Daily AI limit reached.'],
  free_cap: [429, 'Free AI help has run out for today.'],
  tutor_failed: [502, 'The AI did not answer. This question was not counted.'],
  tutor_off: [503, 'This server has no AI help.'],
};

export function tutorRefusal(code: TutorErrorCode, cause?: unknown): ApiError {
  const [status, message] = REFUSALS[code];
  return new ApiError(status, code, message, { cause });
}
