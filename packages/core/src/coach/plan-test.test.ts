import { answer, classTest, diary, drilledChapter, studentOn, tick } from '../../test/coach-fixtures.ts';
import { itemsOf, rate, studied } from '../../test/study-fixtures.ts';
import { planReminders } from '../reminders/plan-reminders.ts';
import { testFaults } from './class-tests.ts';
import { planSession } from './plan-session.ts';
import { planForTest } from './plan-test.ts';
import { skillsOf } from './steps.ts';

const [MONDAY, THURSDAY, FRIDAY] = ['2027-03-08', '2027-03-11', '2027-03-12'];
const chapters = [drilledChapter('ln', 6, { grade: 'finalSpec', items: itemsOf('card', 1) }), drilledChapter('exp', 6)];
const planned = diary({ '2027-03-07': [answer('exp-1', 'wrong'), ...classTest(FRIDAY, 'ln')] });
const planOn = (day, records = planned) =>
  planForTest(studentOn(day, chapters, records), Object.values(records.plannedTests)[0], 5);
const hasCard = (steps) => steps.some(({ kind }) => kind === 'card');

test('the days before a test cover its skills, and the first is the session of the day', () => {
  const { days, leftOut } = planOn(MONDAY);
  expect(days.map(({ day }) => day)).toEqual([MONDAY, '2027-03-09', '2027-03-10', THURSDAY]);
  expect(skillsOf(days.flatMap(({ steps }) => steps)).sort()).toEqual(chapters[0].skills.map(({ id }) => id));
  expect(leftOut).toEqual([]);
  expect(days[0].steps).toEqual(planSession(studentOn(MONDAY, chapters, planned), 5));
});

test('after missed days the plan starts from today, and says what no longer fits', () => {
  const { days, leftOut } = planOn(THURSDAY);
  expect([days.length, leftOut.length]).toEqual([1, 4]);
});

test('a distant test leaves the sessions alone until its last two weeks', () => {
  const records = diary({ '2027-03-07': [answer('exp-1', 'wrong'), ...classTest('2027-05-15', 'ln')] });
  expect(planOn(MONDAY, records).days[0].day).toBe('2027-05-01');
  expect(skillsOf(planSession(studentOn(MONDAY, chapters, records), 5))).toContain('exp-1');
});

describe('a card that is not due for weeks', () => {
  const easyOn = (...days) => diary(Object.fromEntries(days.map((day) => [day, [rate('card-1', 'easy')]])));

  test('comes back once before a test in 12 days', () => {
    const records = studied(MONDAY, classTest('2027-03-20', 'ln'), easyOn('2027-02-01', '2027-02-10', MONDAY));
    expect(records.cards['card-1'].intervalDays).toBe(36);
    expect(planOn(MONDAY, records).days.filter(({ steps }) => hasCard(steps))).toMatchObject([{ day: '2027-03-13' }]);
  });

  test('comes back before the bac', () => {
    const grade = { type: 'setSetting', name: 'grade', value: 'finalSpec' };
    const records = studied('2027-05-15', [grade], easyOn('2027-04-01', '2027-04-10', '2027-05-15'));
    const offered = ['2027-05-16', '2027-06-04'].map((day) =>
      hasCard(planSession(studentOn(day, chapters, records), 5)),
    );
    expect(offered).toEqual([false, true]);
  });
});

test('the sooner of two tests comes first, and a cancelled one counts for nothing', () => {
  const both = diary({ [MONDAY]: [...classTest(FRIDAY, 'ln'), ...classTest(THURSDAY, 'exp'), tick('exp')] });
  const cancel = { type: 'planTest', test: { ...both.plannedTests[THURSDAY], cancelled: true } };
  const lastChapter = (records) => planSession(studentOn(MONDAY, chapters, records), 5).at(-1).chapterId;
  expect([lastChapter(both), lastChapter(studied(MONDAY, [cancel], both))]).toEqual(['exp', 'ln']);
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
