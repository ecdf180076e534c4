import type { ItemSummary } from '@cahier/core/content/items';
import type { ItemType } from '@cahier/core/content/source';

export const CHAPTER_TABS = ['lesson', 'sheet', 'exercises', 'quiz', 'cards', 'videos'] as const;
export type ChapterTab = (typeof CHAPTER_TABS)[number];

export const TAB_OF_TYPE: Record<ItemType, ChapterTab> = {
  lesson: 'lesson',
  sheet: 'sheet',
  exercise: 'exercises',
  drill: 'exercises',
  question: 'quiz',
  card: 'cards',
  video: 'videos',
};

export function chapterHref(chapterId: string, tab?: ChapterTab): string {
  return tab ? `/chapter/${chapterId}?tab=${tab}` : `/chapter/${chapterId}`;
}

export function deckHref(chapterId: string, cards: 'due' | 'all' = 'due'): string {
  return cards === 'all' ? `/cards/${chapterId}?all=1` : `/cards/${chapterId}`;
}

/** A quiz question or a card has no screen of its own: it leads to its chapter's quiz or deck. */
export function hrefOf({ id, type }: Pick<ItemSummary, 'id' | 'type'>, chapterId: string): string {
  switch (type) {
    case 'lesson':
    case 'sheet':
      return `/read/${id}`;
    case 'exercise':
    case 'video':
      return `/${type}/${id}`;
    case 'drill':
      return `/drill/${chapterId}?item=${id}`;
    case 'question':
      return `/quiz/${chapterId}`;
    case 'card':
      return deckHref(chapterId, 'all');
  }
}

/** `next` is where a purchase leads back to. */
export function paywallHref(next: string): string {
  return `/paywall?next=${encodeURIComponent(next)}`;
}
