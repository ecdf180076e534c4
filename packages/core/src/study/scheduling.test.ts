import fc from 'fast-check';
import { type CardState, previewIntervals, RATINGS, type Rating, replayCard } from './scheduling.ts';

/** The card after each rating, each given on its due day. */
function review(ratings: Rating[]): CardState[] {
  let card: CardState | undefined;
  return ratings.map((rating) => {
    card = replayCard('card', { ...card?.ratings, [card?.dueDate ?? '2027-01-11']: rating });
    return card;
  });
}

test.each([
  ['good good good good good good', [1, 3, 8, 20, 50, 125]],
  ['hard hard hard', [1, 1, 1]],
  ['easy easy easy', [3, 10, 36]],
  ['easy good', [3, 8]],
  ['good easy', [1, 4]],
  ['good hard good', [1, 1, 3]],
  ['good good good good again good good good', [1, 3, 8, 20, 1, 1, 3, 7]],
])('%s gives the intervals %j', (ratings, intervals) => {
  expect(review(ratings.split(' ') as Rating[]).map((card) => card.intervalDays)).toEqual(intervals);
});

test('a card is mastered from 21 days, and no longer after Again', () => {
  const cards = review(['good', 'good', 'good', 'good', 'good', 'again']);
  expect(cards.slice(3).map((card) => card.mastered)).toEqual([false, true, false]);
});

test('before the due day only Again has an effect', () => {
  const early = (rating: Rating) => replayCard('card', { '2027-01-11': 'easy', '2027-01-12': rating });
  expect(early('easy')).toMatchObject({ intervalDays: 3, ease: 265, dueDate: '2027-01-14' });
  expect(early('again')).toMatchObject({ intervalDays: 1, ease: 245, dueDate: '2027-01-13' });
});

test('previews a new card, and a card already failed today', () => {
  expect(previewIntervals(undefined, '2027-01-11')).toEqual({ again: 1, hard: 1, good: 1, easy: 3 });
  expect(previewIntervals(review(['again'])[0], '2027-01-11')).toEqual({ again: 1, hard: 1, good: 1, easy: 1 });
});

test('in every reachable state the four intervals are ordered, and passing never shortens one', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...RATINGS), { minLength: 1, maxLength: 10 }), (ratings) => {
      const card = review(ratings).at(-1) as CardState;
      const { again, hard, good, easy } = previewIntervals(card, card.dueDate);
      const intervals = [1, again, card.intervalDays, hard, good, easy];
      expect(intervals).toEqual([...intervals].sort((a, b) => a - b));
      expect(card.ease).toBeGreaterThanOrEqual(130);
      expect(card.ease).toBeLessThanOrEqual(300);
    }),
    { seed: 1, numRuns: 500 },
  );
});
