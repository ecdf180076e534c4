import {
  recordAnswer,
  buildRecords,
  createDrillChapter,
  createItem,
  createStudent,
  tickChapter,
} from '../../test/coach-fixtures.ts';
import { itemsOf, studied } from '../../test/study-fixtures.ts';
import { addDays } from '../study/days.ts';
import { findLessons, firstToWorkOn, mistakesToRedo, pickRedoBatch } from './advice.ts';
import { planPlacement, planSession } from './plan-session.ts';
import { afterStep, drawSeed, outcomeOf, startRun } from './session-run.ts';
import { countSteps } from './steps.ts';

const [YESTERDAY, TODAY] = ['2027-03-08', '2027-03-09'];
const chapters = [
  createDrillChapter('ln', 6, { items: itemsOf('card', 20) }),
  createDrillChapter('exp', 6),
  createDrillChapter('unseen', 6),
];
const recordYesterday = (...changes) =>
  buildRecords({ [YESTERDAY]: [tickChapter('ln'), tickChapter('exp'), ...changes] });
const getTasks = (steps) => steps.filter(({ kind }) => kind === 'task');

test('with no chapter started there is no session', () => {
  expect(planSession(createStudent(TODAY, chapters, buildRecords({})), 10)).toEqual([]);
});

test('a session holds the cards of the day, then tasks that alternate chapters', () => {
  const steps = planSession(
    createStudent(
      TODAY,
      chapters,
      recordYesterday(recordAnswer('ln-1', 'wrong'), recordAnswer('ln-2', 'wrong'), recordAnswer('exp-1', 'wrong')),
    ),
    10,
  );
  expect(countSteps(steps)).toEqual({ cards: 10, tasks: 3 });
  expect(getTasks(steps).map(({ chapterId }) => chapterId)).toEqual(['ln', 'exp', 'ln']);
});

test("yesterday's mistake returns as a drill, even if it was made in a quiz", () => {
  const steps = planSession(
    createStudent(TODAY, chapters, recordYesterday(recordAnswer('exp-4', 'wrong', { itemId: 'question' }))),
    5,
  );
  expect(getTasks(steps)).toContainEqual(expect.objectContaining({ itemId: 'exp-4-drill', reason: 'mistake' }));
});

test('a weak skill brings its prerequisites, but only from started chapters', () => {
  const ln = createDrillChapter('ln', 1);
  ln.skills[0].prerequisites = ['exp-2', 'unseen-1'];
  const steps = planSession(
    createStudent(TODAY, [ln, ...chapters.slice(1)], recordYesterday(recordAnswer('ln-1', 'wrong'))),
    5,
  );
  expect(steps.map(({ itemId, reason }) => [itemId, reason])).toEqual([
    ['ln-1-drill', 'mistake'],
    ['exp-2-drill', 'prerequisite'],
  ]);
});

test('a chapter that comes up more often in the exam gets more tasks', () => {
  const weighted = [createDrillChapter('ln', 8, { examWeight: 20 }), createDrillChapter('exp', 8, { examWeight: 100 })];
  const taskCounts = { ln: 0, exp: 0 };
  let records = recordYesterday();
  for (let index = 0; index < 60; index++) {
    const day = addDays(TODAY, index);
    const tasks = planSession(createStudent(day, weighted, records), 5);
    for (const { chapterId } of tasks) taskCounts[chapterId] += 1;
    records = studied(
      day,
      tasks.map(({ skillIds }) => recordAnswer(skillIds[0])),
      records,
    );
  }
  expect(taskCounts.ln).toBeGreaterThan(0);
  expect(taskCounts.exp).toBeGreaterThan(1.5 * taskCounts.ln);
});

test('an untested chapter is sampled before the other new skills of a heavier one', () => {
  const weighted = [createDrillChapter('ln', 8, { examWeight: 20 }), createDrillChapter('exp', 8, { examWeight: 100 })];
  const steps = planSession(createStudent(TODAY, weighted, recordYesterday(recordAnswer('exp-1'))), 5);
  expect(steps.map(({ itemId }) => itemId)).toContain('ln-1-drill');
});

test('new skills are introduced in the order of their prerequisites', () => {
  const chain = createDrillChapter('ln', 6);
  for (let index = 1; index < chain.skills.length; index++) chain.skills[index].prerequisites = [`ln-${index}`];
  const steps = planSession(createStudent(TODAY, [chain], recordYesterday()), 5);
  expect(steps.map(({ itemId }) => itemId)).toEqual(['ln-1-drill', 'ln-2-drill']);
});

test('new cards come first from the chapter with the highest exam weight', () => {
  const weighted = [
    createDrillChapter('ln', 0, { examWeight: 20, items: itemsOf('card', 10, 'ln-card') }),
    createDrillChapter('exp', 0, { examWeight: 100, items: itemsOf('card', 10, 'exp-card') }),
  ];
  expect(planSession(createStudent(TODAY, weighted, recordYesterday()), 5)[0].itemId).toBe('exp-card-1');
});

test('failed skills lead to their open lessons, once each', () => {
  const items = [
    createItem('lesson', 'free-lesson', { skills: ['ln-1', 'ln-2'] }),
    createItem('lesson', 'locked-lesson', { skills: ['ln-3'], isPremium: true }),
    createItem('lesson', 'unrelated-lesson', { skills: ['ln-4'] }),
  ];
  const chapter = createDrillChapter('ln', 4, { items });
  const student = createStudent(TODAY, [chapter], recordYesterday(), { tier: 'free' });
  expect(findLessons(chapter.skills.slice(0, 3), student)).toMatchObject([{ lesson: { id: 'free-lesson' } }]);
});

test('a placement takes a quiz question instead of a long drill', () => {
  const skills = ['ln-1'];
  const items = [createItem('drill', 'long', { skills, minutes: 4 }), createItem('question', 'short', { skills })];
  const student = createStudent(TODAY, [{ ...createDrillChapter('ln', 1), items }], recordYesterday());
  expect(planPlacement(student)).toMatchObject([{ itemId: 'short' }]);
});

test('a skill whose drill is locked is practised on a free question', () => {
  const [skills, isPremium] = [['ln-1'], true];
  const items = [createItem('drill', 'paid', { skills, isPremium }), createItem('question', 'free', { skills })];
  const student = createStudent(TODAY, [{ ...createDrillChapter('ln', 1), items }], recordYesterday(), {
    tier: 'free',
  });
  expect(planSession(student, 10)).toMatchObject([{ itemId: 'free' }]);
});

test('a placement asks ten different skills, spread over the started chapters', () => {
  const steps = planPlacement(createStudent(TODAY, chapters, recordYesterday()));
  expect(new Set(steps.map(({ itemId }) => itemId)).size).toBe(10);
  expect(steps.filter(({ chapterId }) => chapterId === 'ln')).toHaveLength(5);
});

describe('a skill failed today', () => {
  const records = studied(TODAY, [recordAnswer('exp-3', 'wrong')], recordYesterday());

  test('is the first to work on', () => {
    expect(firstToWorkOn(createStudent(TODAY, chapters, records)).item.id).toBe('exp-3-drill');
  });

  test('has its mistake listed only while the item can be opened', () => {
    expect(mistakesToRedo(createStudent(TODAY, chapters, records))).toHaveLength(1);
    expect(mistakesToRedo(createStudent(TODAY, chapters, records, { tier: 'free', offline: {} }))).toEqual([]);
  });
});

test('a batch of mistakes to redo excludes long problems', () => {
  const chapter = createDrillChapter('ln', 1, { items: [createItem('exercise', 'problem', { minutes: 45 })] });
  const records = recordYesterday(recordAnswer('ln-1', 'wrong'), recordAnswer('ln-1', 'wrong', { itemId: 'problem' }));
  const mistakes = mistakesToRedo(createStudent(TODAY, [chapter], records));
  expect(mistakes).toHaveLength(2);
  expect(pickRedoBatch(mistakes)).toMatchObject([{ itemId: 'ln-1-drill' }]);
});

describe('a session of four cards and two drills', () => {
  const recordsBefore = recordYesterday(recordAnswer('ln-1', 'wrong'), recordAnswer('exp-1', 'wrong'));
  const student = createStudent(TODAY, chapters, recordsBefore);

  function playSession(cardRating) {
    let run = startRun(student, planSession(student, 5), 5000);
    const seeds = [];
    while (run.remaining.length > 0) {
      seeds.push(drawSeed(run));
      run = afterStep(run, cardRating);
    }
    return { run, seeds };
  }

  test('gives each step its own seed', () => {
    expect(new Set(playSession('good').seeds).size).toBe(6);
  });

  test('repeats each card rated Again exactly once', () => {
    expect(playSession('again').run.done).toHaveLength(10);
  });

  test('ends on the skills that improved and those that were failed', () => {
    const records = studied(TODAY, [recordAnswer('ln-1'), recordAnswer('exp-1', 'wrong')], recordsBefore);
    expect(outcomeOf(playSession('good').run, createStudent(TODAY, chapters, records))).toMatchObject({
      improved: [{ id: 'ln-1' }],
      toRevisit: [{ id: 'exp-1' }],
      repairedCount: 1,
    });
  });
});
