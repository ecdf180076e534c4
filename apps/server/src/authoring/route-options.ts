import { AUTHORING_LIMITS } from '@cahier/core/authoring/limits';
import { requireAuthor } from '../accounts/guards.ts';

/** Room for a file in base64, and the fields beside it. */
export const FILE_BODY_LIMIT = Math.ceil(AUTHORING_LIMITS.fileBytes * 1.4);

export function forAuthors<Schemas extends object>(
  summary: string,
  schemas: Schemas,
): { onRequest: typeof requireAuthor; schema: Schemas & { summary: string } } {
  return { onRequest: requireAuthor, schema: { ...schemas, summary } };
}
