import { recordAnswer, buildRecords } from '../../test/coach-fixtures.ts';
import { levelOn, statusOn } from './mastery.ts';
import { readHistory } from './student.ts';

const buildHistory = (...days) =>
  readHistory(
    buildRecords(Object.fromEntries(days.map((changes, index) => [`2027-03-0${index + 1}`, changes]))).evidence,
  );
const getLevelAfter = (...days) => levelOn(buildHistory(...days).masteries.get('ln'), '2027-03-09');
const answerRight = (overrides = {}) => recordAnswer('ln', 'correct', overrides);
const answerWrong = (overrides = {}) => recordAnswer('ln', 'wrong', overrides);
const FIXED_QUESTION = { itemId: 'exercise', seed: undefined };

describe('mastery', () => {
  test('takes unaided successes on three separate days', () => {
    expect(getLevelAfter([answerRight(), answerRight(), answerRight()])).toBe(1);
    expect(getLevelAfter([answerRight()], [answerRight()], [answerRight()], [answerRight()])).toBe(3);
  });

  test('gains nothing from help, even if the next draw that day is unaided', () => {
    expect(getLevelAfter([answerRight()], [answerRight({ aided: true }), answerRight()])).toBe(1);
  });

  test('drops one level on a failure, whatever follows that day', () => {
    expect(
      getLevelAfter(
        [answerRight()],
        [answerRight()],
        [answerWrong({ seed: -1 }), answerRight({ seed: -1, aided: true }), answerRight()],
      ),
    ).toBe(1);
    expect(getLevelAfter([answerWrong()], [answerWrong()], [answerRight()])).toBe(1);
  });

  test('ignores a question met on an earlier day', () => {
    expect(
      getLevelAfter([answerRight(FIXED_QUESTION)], [answerRight(FIXED_QUESTION)], [answerRight(FIXED_QUESTION)]),
    ).toBe(1);
    expect(getLevelAfter([answerRight(FIXED_QUESTION)], [answerRight(FIXED_QUESTION), answerRight()])).toBe(2);
  });

  test('is unchanged after an exercise with one question right and one wrong', () => {
    expect(getLevelAfter([answerRight()], [answerRight(FIXED_QUESTION), answerWrong(FIXED_QUESTION)])).toBe(1);
  });

  test('credits every skill of an exercise', () => {
    expect(getLevelAfter([answerRight({ ...FIXED_QUESTION, skills: ['exp', 'ln'] })])).toBe(1);
  });

  test('fades by a level every 30 days', () => {
    const mastery = buildHistory([answerRight()], [answerRight()], [answerRight()]).masteries.get('ln');
    const statuses = ['2027-04-01', '2027-04-02', '2027-06-01'].map((day) => statusOn(mastery, day));
    expect(statuses).toEqual(['mastered', 'learning', 'weak']);
  });
});

describe('a mistake', () => {
  const listMistakesAfter = (...days) => [...buildHistory(...days).mistakes.values()];

  test('keeps its draw, and outlasts a success on the same day or with help', () => {
    expect(listMistakesAfter([answerWrong({ seed: 7 }), answerRight()], [answerRight({ aided: true })])).toEqual([
      { itemId: 'ln-drill', seed: 7, day: '2027-03-01', skillIds: ['ln'] },
    ]);
  });

  test('is cleared by an unaided success on a later day, unless it fails again', () => {
    expect(listMistakesAfter([answerWrong()], [answerRight()])).toEqual([]);
    expect(
      listMistakesAfter([answerWrong(FIXED_QUESTION)], [answerRight(FIXED_QUESTION), answerWrong(FIXED_QUESTION)]),
    ).toMatchObject([{ day: '2027-03-02' }]);
  });
});
