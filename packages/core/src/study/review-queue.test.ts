import { chapterOf, itemsOf, mark, rate, studied } from '../../test/study-fixtures.ts';
import { NO_RECORDS, type Records } from './records.ts';
import { afterRating, chapterQueue, reviewQueue } from './review-queue.ts';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const vectors = chapterOf('vectors', [...itemsOf('lesson', 1), ...itemsOf('drill', 1), ...itemsOf('card', 30)]);
const limits = chapterOf('limits', itemsOf('card', 1, 'locked', true), { grade: 'finalSpec' });

const queued = (records: Records, day: string, tier: 'free' | 'premium' = 'free') =>
  reviewQueue([vectors, limits], records, tier, day).map(({ cardId }) => cardId);

test('offers ten new cards a day, from started chapters only', () => {
  expect(queued(NO_RECORDS, MONDAY)).toEqual([]);
  expect(queued(studied(MONDAY, [mark('lesson-1', 'read')]), MONDAY)).toHaveLength(10);
  expect(queued(studied(MONDAY, [{ type: 'tickChapter', chapterId: 'vectors', ticked: true }]), MONDAY)).toHaveLength(
    10,
  );
});

test('practising a drill starts its chapter', () => {
  const drilled = studied(MONDAY, [
    { type: 'recordAttempt', itemId: 'drill-1', skills: ['sum'], verdict: 'wrong', aided: false },
  ]);
  expect(queued(drilled, MONDAY)).toHaveLength(10);
});

test("cards first seen today use up today's ten, and come first when they fall due", () => {
  const records = studied(MONDAY, [rate('card-20'), rate('card-21', 'easy')]);
  expect(queued(records, MONDAY)).toHaveLength(8);
  expect(queued(records, TUESDAY)).toEqual(['card-20', ...itemsOf('card', 10).map(({ id }) => id)]);
  expect(queued(studied(TUESDAY, [rate('card-20')], records), TUESDAY)).toHaveLength(10);
});

test('a started card survives a change of grade, but not a lock or its withdrawal', () => {
  const records = studied(MONDAY, [
    rate('locked-1'),
    rate('gone'),
    { type: 'setSetting', name: 'grade', value: 'first' },
  ]);
  expect(queued(records, TUESDAY, 'premium')).toEqual(['locked-1']);
  expect(queued(records, TUESDAY, 'free')).toEqual([]);
});

test("a chapter's own tab introduces all its cards", () => {
  expect(chapterQueue(vectors, NO_RECORDS, 'free', MONDAY)).toHaveLength(30);
});

test('a card rated Again comes back once, at the end of the sitting', () => {
  const sitting = afterRating(chapterQueue(vectors, NO_RECORDS, 'free', MONDAY).slice(0, 2), 'again');
  expect(sitting.map(({ cardId }) => cardId)).toEqual(['card-2', 'card-1']);
  expect(afterRating(afterRating(sitting, 'good'), 'again')).toEqual([]);
});
