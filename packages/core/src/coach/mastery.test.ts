import { answer, diary } from '../../test/coach-fixtures.ts';
import { levelOn, statusOn } from './mastery.ts';
import { readHistory } from './student.ts';

const historyOf = (...days) =>
  readHistory(diary(Object.fromEntries(days.map((changes, index) => [`2027-03-0${index + 1}`, changes]))).evidence);
const levelAfter = (...days) => levelOn(historyOf(...days).masteries.get('ln'), '2027-03-09');
const right = (more = {}) => answer('ln', 'correct', more);
const wrong = (more = {}) => answer('ln', 'wrong', more);
const fixed = { itemId: 'exercise', seed: undefined };

describe('mastery', () => {
  test('takes unaided successes on three separate days', () => {
    expect(levelAfter([right(), right(), right()])).toBe(1);
    expect(levelAfter([right()], [right()], [right()], [right()])).toBe(3);
  });

  test('gains nothing from help, even if the next draw that day is unaided', () => {
    expect(levelAfter([right()], [right({ aided: true }), right()])).toBe(1);
  });

  test('drops one level on a failure, whatever follows that day', () => {
    expect(levelAfter([right()], [right()], [wrong({ seed: -1 }), right({ seed: -1, aided: true }), right()])).toBe(1);
    expect(levelAfter([wrong()], [wrong()], [right()])).toBe(1);
  });

  test('ignores a question met on an earlier day', () => {
    expect(levelAfter([right(fixed)], [right(fixed)], [right(fixed)])).toBe(1);
    expect(levelAfter([right(fixed)], [right(fixed), right()])).toBe(2);
  });

  test('stays put after an exercise with one question right and one wrong', () => {
    expect(levelAfter([right()], [right(fixed), wrong(fixed)])).toBe(1);
  });

  test('credits every skill of an exercise', () => {
    expect(levelAfter([right({ ...fixed, skills: ['exp', 'ln'] })])).toBe(1);
  });

  test('fades by a level every 30 days', () => {
    const mastery = historyOf([right()], [right()], [right()]).masteries.get('ln');
    const statuses = ['2027-04-01', '2027-04-02', '2027-06-01'].map((day) => statusOn(mastery, day));
    expect(statuses).toEqual(['mastered', 'learning', 'weak']);
  });
});

describe('a mistake', () => {
  const mistakesAfter = (...days) => [...historyOf(...days).mistakes.values()];

  test('keeps its draw, and outlasts a success on the same day or with help', () => {
    expect(mistakesAfter([wrong({ seed: 7 }), right()], [right({ aided: true })])).toEqual([
      { itemId: 'ln-drill', seed: 7, day: '2027-03-01', skillIds: ['ln'] },
    ]);
  });

  test('goes once the item is done unaided on a later day, with no new slip', () => {
    expect(mistakesAfter([wrong()], [right()])).toEqual([]);
    expect(mistakesAfter([wrong(fixed)], [right(fixed), wrong(fixed)])).toMatchObject([{ day: '2027-03-02' }]);
  });
});
