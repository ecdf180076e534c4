import {
  recordAnswer,
  planClassTest,
  buildRecords,
  createDrillChapter,
  createStudent,
} from '../../test/coach-fixtures.ts';
import { itemsOf, rate, studied } from '../../test/study-fixtures.ts';
import { planReminders } from '../reminders/plan-reminders.ts';
import { testFaults } from './class-tests.ts';
import { planSession } from './plan-session.ts';
import { planForTest } from './plan-test.ts';
import { skillsOf } from './steps.ts';

const [MONDAY, THURSDAY, FRIDAY] = ['2027-03-08', '2027-03-11', '2027-03-12'];
const chapters = [
  createDrillChapter('ln', 6, { grade: 'finalSpec', items: itemsOf('card', 1) }),
  createDrillChapter('exp', 6),
];
const planned = buildRecords({ '2027-03-07': [recordAnswer('exp-1', 'wrong'), ...planClassTest(FRIDAY, 'ln')] });
const getPlanOn = (day, records = planned) =>
  planForTest(createStudent(day, chapters, records), Object.values(records.plannedTests)[0], 5);
const hasCard = (steps) => steps.some(({ kind }) => kind === 'card');

test('the days before a test cover its skills', () => {
  const { days, leftOut } = getPlanOn(MONDAY);
  expect(days.map(({ day }) => day)).toEqual([MONDAY, '2027-03-09', '2027-03-10', THURSDAY]);
  expect(skillsOf(days.flatMap(({ steps }) => steps)).sort()).toEqual(chapters[0].skills.map(({ id }) => id));
  expect(leftOut).toEqual([]);
});

test('the first day of the plan is the session of the day', () => {
  const { days } = getPlanOn(MONDAY);
  expect(days[0].steps).toEqual(planSession(createStudent(MONDAY, chapters, planned), 5));
});

test('after missed days the plan starts from today, and says what no longer fits', () => {
  const { days, leftOut } = getPlanOn(THURSDAY);
  expect([days.length, leftOut.length]).toEqual([1, 4]);
});

test('a distant test leaves the sessions alone until its last two weeks', () => {
  const records = buildRecords({
    '2027-03-07': [recordAnswer('exp-1', 'wrong'), ...planClassTest('2027-05-15', 'ln')],
  });
  expect(getPlanOn(MONDAY, records).days[0].day).toBe('2027-05-01');
  expect(skillsOf(planSession(createStudent(MONDAY, chapters, records), 5))).toContain('exp-1');
});

describe('a card that is not due for weeks', () => {
  const rateEasyOn = (...days) => buildRecords(Object.fromEntries(days.map((day) => [day, [rate('card-1', 'easy')]])));

  test('comes back once before a test in 12 days', () => {
    const records = studied(MONDAY, planClassTest('2027-03-20', 'ln'), rateEasyOn('2027-02-01', '2027-02-10', MONDAY));
    expect(records.cards['card-1'].intervalDays).toBe(36);
    expect(getPlanOn(MONDAY, records).days.filter(({ steps }) => hasCard(steps))).toMatchObject([
      { day: '2027-03-13' },
    ]);
  });

  test('comes back before the bac', () => {
    const grade = { type: 'setSetting', name: 'grade', value: 'finalSpec' };
    const records = studied('2027-05-15', [grade], rateEasyOn('2027-04-01', '2027-04-10', '2027-05-15'));
    const offered = ['2027-05-16', '2027-06-04'].map((day) =>
      hasCard(planSession(createStudent(day, chapters, records), 5)),
    );
    expect(offered).toEqual([false, true]);
  });
});

describe('with two tests planned', () => {
  const records = buildRecords({ [MONDAY]: [...planClassTest(FRIDAY, 'ln'), ...planClassTest(THURSDAY, 'exp')] });
  const getLastChapterId = (current) => planSession(createStudent(MONDAY, chapters, current), 5).at(-1).chapterId;

  test('the sooner one has priority', () => {
    expect(getLastChapterId(records)).toBe('exp');
  });

  test('a cancelled one is ignored', () => {
    const cancel = { type: 'planTest', test: { ...records.plannedTests[THURSDAY], cancelled: true } };
    expect(getLastChapterId(studied(MONDAY, [cancel], records))).toBe('ln');
  });
});

test('reminders name the test until its eve', () => {
  const reminders = planReminders({ chapters, records: planned, tier: 'free' }, Date.parse(THURSDAY), 60);
  expect(reminders.slice(0, 2).map((reminder) => reminder.test)).toEqual([
    { day: FRIDAY, chapterTitles: ['ln'] },
    undefined,
  ]);
});

test.each(['', '2027-03-07', '2028-03-08', '20270-03-12'])('"%s" is refused as the day of a test', (day) => {
  expect(testFaults({ day, chapterIds: ['ln'] }, MONDAY)).toEqual({ day: true, chapters: false });
});
