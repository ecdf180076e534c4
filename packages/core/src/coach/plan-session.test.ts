import { answer, diary, drilledChapter, itemOf, studentOn, tick } from '../../test/coach-fixtures.ts';
import { itemsOf, studied } from '../../test/study-fixtures.ts';
import { addDays } from '../study/days.ts';
import { firstToWorkOn, mistakesToRedo } from './advice.ts';
import { planPlacement, planSession } from './plan-session.ts';
import { afterStep, drawSeed, outcomeOf, startRun } from './session-run.ts';
import { countSteps } from './steps.ts';

const [YESTERDAY, TODAY] = ['2027-03-08', '2027-03-09'];
const chapters = [
  drilledChapter('ln', 6, { items: itemsOf('card', 20) }),
  drilledChapter('exp', 6),
  drilledChapter('unseen', 6),
];
const after = (...changes) => diary({ [YESTERDAY]: [tick('ln'), tick('exp'), ...changes] });
const tasksOf = (steps) => steps.filter(({ kind }) => kind === 'task');

test('with no chapter started there is no session', () => {
  expect(planSession(studentOn(TODAY, chapters, diary({})), 10)).toEqual([]);
});

test('a session holds the cards of the day, then tasks that alternate chapters', () => {
  const steps = planSession(
    studentOn(TODAY, chapters, after(answer('ln-1', 'wrong'), answer('ln-2', 'wrong'), answer('exp-1', 'wrong'))),
    10,
  );
  expect(countSteps(steps)).toEqual({ cards: 10, tasks: 3 });
  expect(tasksOf(steps).map(({ chapterId }) => chapterId)).toEqual(['ln', 'exp', 'ln']);
});

test("yesterday's mistake returns as a drill, even if it was made in a quiz", () => {
  const steps = planSession(studentOn(TODAY, chapters, after(answer('exp-4', 'wrong', { itemId: 'question' }))), 5);
  expect(tasksOf(steps)).toContainEqual(expect.objectContaining({ itemId: 'exp-4-drill', reason: 'mistake' }));
});

test('a weak skill brings its prerequisites, but only from started chapters', () => {
  const ln = drilledChapter('ln', 1);
  ln.skills[0].prerequisites = ['exp-2', 'unseen-1'];
  const steps = planSession(studentOn(TODAY, [ln, ...chapters.slice(1)], after(answer('ln-1', 'wrong'))), 5);
  expect(steps.map(({ itemId, reason }) => [itemId, reason])).toEqual([
    ['ln-1-drill', 'mistake'],
    ['exp-2-drill', 'prerequisite'],
  ]);
});

test('a chapter that comes up more often in the exam gets more turns', () => {
  const weighted = [drilledChapter('ln', 8, { examWeight: 20 }), drilledChapter('exp', 8, { examWeight: 100 })];
  const turns = { ln: 0, exp: 0 };
  let records = after();
  for (let index = 0; index < 60; index++) {
    const day = addDays(TODAY, index);
    const tasks = planSession(studentOn(day, weighted, records), 5);
    for (const { chapterId } of tasks) turns[chapterId] += 1;
    records = studied(
      day,
      tasks.map(({ skillIds }) => answer(skillIds[0])),
      records,
    );
  }
  expect(turns.ln).toBeGreaterThan(0);
  expect(turns.exp).toBeGreaterThan(1.5 * turns.ln);
});

test('a skill whose drill is locked is practised on a free question', () => {
  const [skills, isPremium] = [['ln-1'], true];
  const items = [itemOf('drill', 'paid', { skills, isPremium }), itemOf('question', 'free', { skills })];
  const student = studentOn(TODAY, [{ ...drilledChapter('ln', 1), items }], after(), { tier: 'free' });
  expect(planSession(student, 10)).toMatchObject([{ itemId: 'free' }]);
});

test('a placement asks ten different skills, spread over the started chapters', () => {
  const steps = planPlacement(studentOn(TODAY, chapters, after()));
  expect(new Set(steps.map(({ itemId }) => itemId)).size).toBe(10);
  expect(steps.filter(({ chapterId }) => chapterId === 'ln')).toHaveLength(5);
});

test('a skill failed a minute ago is the first to work on, and its mistake is listed while it can be opened', () => {
  const records = studied(TODAY, [answer('exp-3', 'wrong')], after());
  expect(firstToWorkOn(studentOn(TODAY, chapters, records)).item.id).toBe('exp-3-drill');
  expect(mistakesToRedo(studentOn(TODAY, chapters, records))).toHaveLength(1);
  expect(mistakesToRedo(studentOn(TODAY, chapters, records, { tier: 'free', offline: {} }))).toEqual([]);
});

test('a run gives each step new numbers, shows a forgotten card once more, and ends on what changed', () => {
  const before = after(answer('ln-1', 'wrong'), answer('exp-1', 'wrong'));
  const student = studentOn(TODAY, chapters, before);
  let run = startRun(student, planSession(student, 5), 5000);
  const seeds = new Set();
  while (run.remaining.length > 0) {
    seeds.add(drawSeed(run));
    run = afterStep(run, 'again');
  }
  expect([seeds.size, countSteps(run.done)]).toEqual([10, { cards: 4, tasks: 2 }]);

  const records = studied(TODAY, [answer('ln-1'), answer('exp-1', 'wrong')], before);
  expect(outcomeOf(run, studentOn(TODAY, chapters, records))).toMatchObject({
    improved: [{ id: 'ln-1' }],
    toRevisit: [{ id: 'exp-1' }],
    repairedCount: 1,
  });
});
