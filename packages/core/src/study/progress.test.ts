import { chapterOf, itemsOf, mark, quiz, studied } from '../../test/study-fixtures.ts';
import type { Change } from './changes.ts';
import { bestQuizAttempt, chapterProgress, hasStudied } from './progress.ts';
import { NO_RECORDS } from './records.ts';

const DAY = '2027-01-11';

describe('completion', () => {
  test('is 58 for 29 of 50, and 0 with no items', () => {
    const items = itemsOf('exercise', 50);
    const solved = items.slice(0, 29).map(({ id }) => mark(id));
    expect(chapterProgress(chapterOf('a', items), studied(DAY, solved), 'free').completion).toBe(58);
    expect(chapterProgress(chapterOf('a', []), NO_RECORDS, 'free').completion).toBe(0);
  });

  test('counts published lessons and sheets read and exercises solved, and nothing else', () => {
    const items = (['lesson', 'sheet', 'exercise', 'drill', 'video', 'card'] as const).flatMap((type) =>
      itemsOf(type, 1),
    );
    const read = [mark('lesson-1', 'read'), mark('sheet-1', 'read')];
    const records = studied(DAY, [...read, mark('exercise-1', 'unsolved'), mark('drill-1'), mark('withdrawn')]);
    expect(chapterProgress(chapterOf('a', items), records, 'free')).toEqual({
      completion: 66,
      lessons: { done: 2, total: 2 },
      exercises: { done: 0, total: 1 },
      cards: { done: 0, total: 1 },
    });
  });

  test('reads locked items as not started, and keeps their progress', () => {
    const items = [...itemsOf('exercise', 4), ...itemsOf('exercise', 6, 'locked', true)];
    const records = studied(
      DAY,
      items.map(({ id }) => mark(id)),
    );
    expect(chapterProgress(chapterOf('a', items), records, 'free').completion).toBe(40);
    expect(chapterProgress(chapterOf('a', items), records, 'premium').completion).toBe(100);
  });
});

describe('the best quiz score', () => {
  const best = (...quizzes: Change[]) => bestQuizAttempt('vectors', studied(DAY, quizzes));

  test('is the highest raw score, and then the smaller total', () => {
    expect(best(quiz(4, 4), quiz(9, 12), quiz(9, 10))).toMatchObject({ score: 9, total: 10 });
  });

  test('ignores retries, other chapters and empty quizzes', () => {
    expect(best(quiz(2, 10), quiz(8, 8, { isRetry: true }), quiz(5, 5, { chapterId: 'other' }))?.score).toBe(2);
    expect(best(quiz(0, 0))).toBeUndefined();
  });
});

test('a retry is study, and a setting is not', () => {
  expect(hasStudied(studied(DAY, [quiz(1, 1, { isRetry: true })]))).toBe(true);
  expect(hasStudied(studied(DAY, [{ type: 'setSetting', name: 'grade', value: 'first' }]))).toBe(false);
});
