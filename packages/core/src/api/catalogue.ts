import { z } from 'zod';
import { GRADES } from '../content/grades.ts';
import { ID_PATTERN } from '../content/limits.ts';
import { ITEM_TYPES } from '../content/source.ts';
import { QUERY_MAX_LENGTH } from '../search/search.ts';

// `GET /catalogue` answers a Catalogue, and `GET /chapters/:id/pack` a Pack.

export const packParamsSchema = z.object({ id: z.string().regex(ID_PATTERN) });

/** `GET /search`. With no grade, it covers all three. */
export const searchQuerySchema = z.object({ q: z.string().max(QUERY_MAX_LENGTH), grade: z.enum(GRADES).optional() });

const searchHitSchema = z.object({
  chapterId: z.string(),
  /** The item's id, or the chapter's. */
  id: z.string(),
  type: z.enum([...ITEM_TYPES, 'chapter']),
  /** Empty for quiz questions and cards. */
  title: z.string(),
  /** The words around the match. Empty for a locked item. */
  excerpt: z.string(),
});
export type SearchHit = z.infer<typeof searchHitSchema>;

export const searchReplySchema = z.object({ hits: z.array(searchHitSchema) });
export type SearchReply = z.infer<typeof searchReplySchema>;
