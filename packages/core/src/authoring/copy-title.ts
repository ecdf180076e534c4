import { CONTENT_LIMITS } from '../content/limits.ts';

/** An empty `title`, as quiz questions and cards have, stays empty. */
export function createCopyTitle(title: string): string {
  return title && `${title} (copie)`.slice(0, CONTENT_LIMITS.titleCharacters).trimEnd();
}
