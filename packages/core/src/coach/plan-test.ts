import type { Skill } from '../content/source.ts';
import { addDays, type Day } from '../study/days.ts';
import type { PlannedTest } from '../study/records.ts';
import { replayCard } from '../study/scheduling.ts';
import { openPractice } from './advice.ts';
import { PREPARATION_DAYS, testedChapters } from './class-tests.ts';
import { afterDay, levelOn } from './mastery.ts';
import { planSession } from './plan-session.ts';
import { type Step, skillsOf } from './steps.ts';
import type { Student } from './student.ts';

export interface TestPlan {
  days: { day: Day; steps: Step[] }[];
  /** The skills that could be drilled, but for want of time would still be at level 0 on the day. */
  leftOut: Skill[];
}

/**
 * The daily sessions from `firstDay` to the eve of the test, supposing that each goes well. Nothing is stored, so after
 * a day off or a mistake the plan is simply what this gives then.
 */
export function planForTest(student: Student, test: PlannedTest, minutes: number, firstDay = student.today): TestPlan {
  const opening = addDays(test.day, -PREPARATION_DAYS);
  const lastDay = test.day === student.today ? test.day : addDays(test.day, -1);
  const days: TestPlan['days'] = [];
  let future = student;
  for (let day = firstDay > opening ? firstDay : opening; day <= lastDay; day = addDays(day, 1)) {
    future = { ...future, today: day };
    const steps = planSession(future, minutes);
    days.push({ day, steps });
    future = afterGoodSession(future, steps);
  }
  const skills = testedChapters(test, student.chapters).flatMap((chapter) =>
    chapter.skills.filter(({ id }) => openPractice(id, chapter, student.reach)?.type === 'drill'),
  );
  return { days, leftOut: skills.filter(({ id }) => levelOn(future.masteries.get(id), test.day) === 0) };
}

function afterGoodSession(student: Student, steps: Step[]): Student {
  const { records, today } = student;
  const masteries = new Map(student.masteries);
  for (const id of skillsOf(steps)) masteries.set(id, afterDay(masteries.get(id), today, 'success'));
  const cards = { ...records.cards };
  for (const { kind, itemId } of steps)
    if (kind === 'card') cards[itemId] = replayCard(itemId, { ...cards[itemId]?.ratings, [today]: 'good' });
  const attempted = new Set([...student.attempted, ...steps.map(({ itemId }) => itemId)]);
  return { ...student, masteries, attempted, records: { ...records, cards } };
}
