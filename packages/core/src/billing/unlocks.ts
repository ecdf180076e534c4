import type { CatalogueChapter } from '../content/catalogue.ts';
import type { ItemType } from '../content/source.ts';

export const UNLOCK_KINDS = ['readings', 'exercises', 'questions', 'cards'] as const;

/** The premium items of these chapters. Videos are left out, since YouTube's terms forbid selling them. */
export function countUnlocks(chapters: readonly CatalogueChapter[]): Record<(typeof UNLOCK_KINDS)[number], number> {
  const premium = chapters.flatMap(({ items }) => items.filter(({ isPremium }) => isPremium));
  const count = (...types: ItemType[]) => premium.filter(({ type }) => types.includes(type)).length;
  return {
    readings: count('lesson', 'sheet'),
    exercises: count('exercise', 'drill'),
    questions: count('question'),
    cards: count('card'),
  };
}
