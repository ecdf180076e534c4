import fc from 'fast-check';
import {
  recordAnswer,
  planClassTest,
  createDrillChapter,
  createItem,
  createStudent,
  tickChapter,
} from '../../test/coach-fixtures.ts';
import { rate, studied } from '../../test/study-fixtures.ts';
import { ITEM_TYPES } from '../content/source.ts';
import { addDays } from '../study/days.ts';
import { NO_RECORDS } from '../study/records.ts';
import { SESSION_MINUTES } from '../study/settings.ts';
import { firstToWorkOn, mistakesToRedo } from './advice.ts';
import { planPlacement, planSession } from './plan-session.ts';
import { planForTest } from './plan-test.ts';

const TODAY = '2027-06-01';
const anyTier = fc.constantFrom('free', 'premium');

const anyItem = fc.record({
  type: fc.constantFrom('drill', 'card', ...ITEM_TYPES),
  skills: fc.uniqueArray(fc.integer({ min: 1, max: 4 }), { minLength: 1, maxLength: 2 }),
  minutes: fc.integer({ min: 1, max: 7 }),
  isPremium: fc.boolean(),
  isPublished: fc.constantFrom(true, true, false),
  isInOldPack: fc.boolean(),
  missedDaysAgo: fc.option(fc.nat(60), { freq: 2 }),
});

const anyChapter = fc.record({
  items: fc.array(anyItem, { maxLength: 25, size: 'max' }),
  examWeight: fc.nat(100),
  isStarted: fc.constantFrom(true, true, false),
  testInDays: fc.option(fc.nat(5), { freq: 2 }),
  pack: fc.option(fc.record({ version: fc.constantFrom(1, 2), tier: anyTier })),
});

const anyScenario = fc
  .record({
    chapters: fc.array(anyChapter, { minLength: 1, maxLength: 5 }),
    tier: anyTier,
    isOffline: fc.boolean(),
    minutes: fc.constantFrom(...SESSION_MINUTES),
  })
  .map(buildScenario);

/** The student has worked on items that have since been withdrawn or locked, and may hold outdated packs. */
function buildScenario({ chapters, tier, isOffline, minutes }) {
  const facts = {};
  const offline = {};
  let records = NO_RECORDS;
  const catalogue = chapters.map(({ items, examWeight, isStarted, testInDays, pack }, index) => {
    const id = `c${index}`;
    const named = items.map((item, itemIndex) =>
      createItem(item.type, `${id}-item-${itemIndex}`, {
        ...item,
        skills: item.skills.map((skill) => `${id}-${skill}`),
      }),
    );
    if (pack) offline[id] = { ...pack, itemIds: named.filter((item) => item.isInOldPack).map((item) => item.id) };
    if (isStarted)
      records = studied(
        TODAY,
        testInDays === null ? [tickChapter(id)] : planClassTest(addDays(TODAY, testInDays), id),
        records,
      );
    for (const item of named) {
      const isOnDevice =
        pack !== null && (pack.version === 2 || item.isInOldPack) && (pack.tier === 'premium' || !item.isPremium);
      facts[item.id] = {
        ...item,
        isStarted,
        isLocked: item.isPremium && tier === 'free',
        isUnavailableOffline: isOffline && !isOnDevice,
      };
      const miss =
        item.type === 'card' ? rate(item.id, 'again') : recordAnswer(item.skills[0], 'wrong', { itemId: item.id });
      if (isStarted && item.missedDaysAgo !== null && !['lesson', 'sheet', 'video'].includes(item.type))
        records = studied(addDays(TODAY, -item.missedDaysAgo), [miss], records);
    }
    return {
      ...createDrillChapter(id, 4, { examWeight, version: 2 }),
      items: named.filter((item) => item.isPublished),
    };
  });

  const student = createStudent(TODAY, catalogue, records, { tier, offline: isOffline ? offline : undefined });
  const testDays = Object.values(records.plannedTests).flatMap((test) => planForTest(student, test, minutes).days);
  return { student, facts, minutes, sessions: [planSession(student, minutes), ...testDays.map(({ steps }) => steps)] };
}

function checkProperty(check) {
  expect.hasAssertions();
  fc.assert(fc.property(anyScenario, check), { seed: 9, numRuns: 120 });
}

test('a plan fits its minutes', () => {
  checkProperty(({ sessions, facts, minutes }) => {
    const getMinutes = ({ itemId }) => (facts[itemId].type === 'card' ? 0.25 : facts[itemId].minutes);
    for (const steps of sessions)
      expect(steps.reduce((sum, step) => sum + getMinutes(step), 0)).toBeLessThanOrEqual(minutes);
  });
});

test('nothing locked, unpublished, off the device or from an unstarted chapter is ever offered', () => {
  checkProperty(({ student, sessions, facts }) => {
    const offered = new Set(
      [...sessions.flat(), ...planPlacement(student), ...mistakesToRedo(student)].map(({ itemId }) => itemId),
    );
    const first = firstToWorkOn(student);
    if (first) offered.add(first.item.id);
    for (const id of offered)
      expect(facts[id]).toMatchObject({
        isLocked: false,
        isPublished: true,
        isUnavailableOffline: false,
        isStarted: true,
      });
  });
});

test('adjacent tasks share no skill', () => {
  checkProperty(({ sessions: [steps] }) => {
    const tasks = steps.filter(({ kind }) => kind === 'task');
    const shared = tasks
      .slice(1)
      .flatMap(({ skillIds }, index) => skillIds.filter((id) => tasks[index].skillIds.includes(id)));
    expect(shared).toEqual([]);
  });
});

test('only a drill appears twice in a session', () => {
  checkProperty(({ sessions: [steps], facts }) => {
    const fixed = steps.map(({ itemId }) => itemId).filter((id) => facts[id].type !== 'drill');
    expect(new Set(fixed).size).toBe(fixed.length);
  });
});
