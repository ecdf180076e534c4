import { createDrillChapter, createItem } from '../../test/coach-fixtures.ts';
import { getBlueprint } from '../../test/exam-fixtures.ts';
import { chapterOf, studied } from '../../test/study-fixtures.ts';
import { NO_RECORDS } from '../study/records.ts';
import { daysToExam, isExamOver } from './calendar.ts';
import { chooseItems } from './choose-items.ts';

/** The first problem of each slot is free. */
function createExamChapter({ id, grade, slots }, problemsPerSlot) {
  const createProblems = (slot) =>
    Array.from({ length: problemsPerSlot }, (_, index) =>
      createItem('exercise', `${id}-${slot}-${index}`, { slot, isPremium: index > 0 }),
    );
  return chapterOf(id, slots.flatMap(createProblems), { grade, role: 'exam' });
}

const chapters = [
  createExamChapter(getBlueprint('terminale'), 6),
  createExamChapter(getBlueprint('premiere'), 4),
  createDrillChapter('1-auto', 12),
];
const choosePaper = (id, seed, reach, records = NO_RECORDS) =>
  chooseItems(getBlueprint(id), seed, { chapters, records, reach });

test.each([
  ['terminale', 6, 24],
  ['terminale-exercise', 24, 24],
  ['premiere', 4, 12],
])('%s gives %i papers with no problem repeated', (id, paperCount, problemCount) => {
  const satIds = new Set();
  let records = NO_RECORDS;
  for (let seed = 0; seed < paperCount; seed++) {
    const parts = choosePaper(id, seed, { tier: 'premium' }, records).problems.map((item) => ({ itemId: item.id }));
    for (const { itemId } of parts) satIds.add(itemId);
    records = studied('2027-03-01', [{ type: 'markExam', attempt: { id: `attempt-${seed}`, parts } }], records);
  }
  expect(satIds.size).toBe(problemCount);
  expect(choosePaper(id, 99, { tier: 'premium' }, records).problems[0].timesSat).toBe(1);
});

test('the count of new papers is limited by the slot with the fewest new problems', () => {
  const parts = [{ itemId: 'terminale-suite-0' }, { itemId: 'terminale-suite-1' }];
  const records = studied('2027-03-01', [{ type: 'markExam', attempt: { id: 'attempt', parts } }]);
  expect(choosePaper('terminale', 1, { tier: 'premium' }, records).newPaperCount).toBe(4);
  expect(choosePaper('terminale-exercise', 1, { tier: 'premium' }, records).newPaperCount).toBe(22);
});

test('the free paper fills every slot, in order', () => {
  const ids = choosePaper('terminale', 1, { tier: 'free' }).problems.map(({ id }) => id);
  expect(ids).toEqual(getBlueprint('terminale').slots.map((slot) => `terminale-${slot}-0`));
});

test('offline, a paper needs its problems and its automatisms on the device', () => {
  const pack = { version: 1, tier: 'free' };
  expect(choosePaper('premiere', 1, { tier: 'premium', offline: { premiere: pack } })).toBeUndefined();
  const { problems } = choosePaper('premiere', 1, { tier: 'premium', offline: { premiere: pack, '1-auto': pack } });
  expect(problems.map(({ isPremium }) => isPremium)).toEqual([false, false, false]);
});

test.each([
  ['finalSpec', '2027-01-07', 160, false],
  ['finalSpec', '2027-06-17', 0, false],
  ['finalSpec', '2027-06-18', undefined, true],
  ['secondSpec', '2027-06-18', 3, false],
  ['secondSpec', '2027-09-01', undefined, false],
  ['first', '2027-07-01', undefined, false],
])('the countdown of %s on %s', (grade, day, daysLeft, isOver) => {
  expect([daysToExam(grade, day), isExamOver(grade, day)]).toEqual([daysLeft, isOver]);
});
