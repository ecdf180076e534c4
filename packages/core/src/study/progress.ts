import { canOpen, type Tier } from '../content/access.ts';
import type { CatalogueChapter } from '../content/catalogue.ts';
import type { ItemSummary } from '../content/items.ts';
import type { ItemType } from '../content/source.ts';
import type { ProgressState, QuizAttempt, Records } from './records.ts';

export interface Tally {
  done: number;
  total: number;
}

export interface ChapterProgress {
  /** Lessons and sheets read and exercises solved, from 0 to 100. */
  completion: number;
  /** Lessons and sheets read. */
  lessons: Tally;
  /** Exercises solved. */
  exercises: Tally;
  /** Cards mastered. */
  cards: Tally;
}

/** A locked item reads as not started. Its record is kept for when it opens again. */
export function stateOf(item: ItemSummary, records: Pick<Records, 'progress'>, tier: Tier): ProgressState {
  return (canOpen(item, tier) && records.progress[item.id]?.state) || 'notStarted';
}

export function chapterProgress(
  chapter: CatalogueChapter,
  records: Pick<Records, 'progress' | 'cards'>,
  tier: Tier,
): ChapterProgress {
  const tally = (types: ItemType[], isDone: (item: ItemSummary) => boolean | undefined): Tally => {
    const items = chapter.items.filter((item) => types.includes(item.type));
    return { done: items.filter(isDone).length, total: items.length };
  };
  const lessons = tally(['lesson', 'sheet'], (item) => stateOf(item, records, tier) === 'read');
  const exercises = tally(['exercise'], (item) => stateOf(item, records, tier) === 'solved');
  const cards = tally(['card'], (item) => canOpen(item, tier) && records.cards[item.id]?.mastered);
  const total = lessons.total + exercises.total;
  // Multiply first: 29 / 50 * 100 is 57.99… in floating point.
  const completion = total === 0 ? 0 : Math.floor((100 * (lessons.done + exercises.done)) / total);
  return { completion, lessons, exercises, cards };
}

/** The highest raw score, so that 4/4 cannot hide 9/10; ties go to the smaller total. Retries never count. */
export function bestQuizAttempt(chapterId: string, records: Pick<Records, 'quizAttempts'>): QuizAttempt | undefined {
  return Object.values(records.quizAttempts)
    .filter((attempt) => attempt.chapterId === chapterId && !attempt.isRetry)
    .sort((a, b) => b.score - a.score || a.total - b.total)[0];
}

// Years of answers take a while to go through, and a table keeps its identity until it changes.
const attemptedByTable = new WeakMap<Records['evidence'], ReadonlySet<string>>();

/** The ids of the items to which the student has given a checked answer. */
export function attemptedItems(evidence: Records['evidence']): ReadonlySet<string> {
  const known = attemptedByTable.get(evidence);
  if (known) return known;
  const attempted = new Set<string>();
  for (const { attempts } of Object.values(evidence)) for (const { itemId } of attempts) attempted.add(itemId);
  attemptedByTable.set(evidence, attempted);
  return attempted;
}

/** The course chapters in which the student has worked, or that they ticked as seen in class. */
export function startedChapters(chapters: readonly CatalogueChapter[], records: Records): CatalogueChapter[] {
  const quizzed = new Set(Object.values(records.quizAttempts).map((attempt) => attempt.chapterId));
  const attempted = attemptedItems(records.evidence);
  const isTouched = ({ id }: ItemSummary) =>
    attempted.has(id) ||
    Object.hasOwn(records.cards, id) ||
    (records.progress[id]?.state ?? 'notStarted') !== 'notStarted';
  return chapters.filter(
    ({ id, role, items }) =>
      role === 'course' && (quizzed.has(id) || records.tickedChapters[id]?.ticked || items.some(isTouched)),
  );
}

export function hasStudied(records: Pick<Records, 'activeDays'>): boolean {
  return Object.keys(records.activeDays).length > 0;
}
