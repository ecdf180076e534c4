import type { CatalogueChapter } from '../src/content/catalogue.ts';
import type { ItemSummary } from '../src/content/items.ts';
import type { ItemType } from '../src/content/source.ts';
import { type Change, recordsOf } from '../src/study/changes.ts';
import { mergeInto } from '../src/study/merge.ts';
import { NO_RECORDS, type ProgressState, type Records } from '../src/study/records.ts';
import type { Rating } from '../src/study/scheduling.ts';

/** Items named `prefix-1`, `prefix-2` and so on. */
export function itemsOf(type: ItemType, count: number, prefix: string = type, isPremium = false): ItemSummary[] {
  return Array.from({ length: count }, (_, order) => {
    return { id: `${prefix}-${order + 1}`, type, title: '', isPremium, skills: [], order };
  });
}

export function chapterOf(id: string, items: ItemSummary[], more: Partial<CatalogueChapter> = {}): CatalogueChapter {
  const source = { id, grade: 'first', order: 1, title: id, theme: '', role: 'course', examWeight: 0 } as const;
  return { ...source, skills: [], status: 'published', updatedAt: '2027-01-01T00:00:00Z', version: 1, items, ...more };
}

export const mark = (itemId: string, state: ProgressState = 'solved'): Change => ({ type: 'markItem', itemId, state });

export const rate = (cardId: string, rating: Rating = 'good'): Change => ({ type: 'rateCard', cardId, rating });

export function quiz(
  score: number,
  total: number,
  { chapterId = 'vectors', isRetry = false, given = '1' } = {},
): Change {
  const answers = Array.from({ length: total }, (_, index) => {
    return { questionId: `question-${index}`, given, correct: index < score };
  });
  return { type: 'finishQuiz', chapterId, chapterVersion: 1, isRetry, answers };
}

let ids = 0;

/** The records left by making these changes at noon on that day. */
export function studied(day: string, changes: Change[], records: Records = NO_RECORDS): Records {
  const context = { records, today: day, now: Date.parse(`${day}T12:00Z`), newId: () => `id-${++ids}` };
  return mergeInto(records, recordsOf(changes, context));
}
