import { createRandom } from '@cahier/maths/random';
import type { CatalogueChapter } from '../content/catalogue.ts';
import type { Skill } from '../content/source.ts';
import { daysBetween } from '../study/days.ts';
import { testsInPreparation } from './class-tests.ts';
import { levelOn, MASTERED_LEVEL, statusOn } from './mastery.ts';
import type { Mistake } from './mistakes.ts';
import type { Student } from './student.ts';

export type NeedReason = 'mistake' | 'test' | 'weak' | 'prerequisite' | 'new' | 'review';

export interface Need {
  skill: Skill;
  chapter: CatalogueChapter;
  reason: NeedReason;
  mistake?: Mistake;
}

/** By level: how much a skill needs work once it has rested that many days. */
const PRESSURES = [
  { pressure: 1, restDays: 1 },
  { pressure: 0.8, restDays: 3 },
  { pressure: 0.7, restDays: 7 },
  { pressure: 0.5, restDays: 25 },
] as const;
const PREREQUISITE_PRESSURE = 0.95;
const NEW_PRESSURE = 0.7;

/** The skills of the started chapters: those of the next test, then the last mistakes, then the most in need. */
export function rankNeeds(student: Student): Need[] {
  const { started, masteries, records, today } = student;
  const tests = testsInPreparation(records, today);
  const mistakes = freshMistakes(student);
  const foundations = prerequisitesOfWeakSkills(student);
  // A little chance each day, or a chapter that seldom comes up in the exam would never get a turn.
  const random = createRandom(today);

  const needs = started.flatMap((chapter) => {
    const testIndex = tests.findIndex(({ chapterIds }) => chapterIds.includes(chapter.id));
    const weight = (0.5 + chapter.examWeight / 100) * (testIndex < 0 ? 1 : 2);
    return chapter.skills.map((skill) => {
      const mastery = masteries.get(skill.id);
      const canRise = levelOn(mastery, today) < MASTERED_LEVEL && mastery?.lastPractised !== today;
      const urgency = testIndex >= 0 && canRise ? tests.length - testIndex : 0;
      const own = pressureOn(skill, chapter, student);
      const { pressure, reason } =
        canRise && foundations.has(skill.id) && own.reason !== 'weak'
          ? ({ pressure: Math.min(PREREQUISITE_PRESSURE, 3 * own.pressure), reason: 'prerequisite' } as const)
          : own;
      const mistake = mistakes.get(skill.id);
      const need: Need = { skill, chapter, mistake, reason: urgency > 0 ? 'test' : reason };
      if (mistake) need.reason = 'mistake';
      return { need, urgency, isMistake: Number(Boolean(mistake)), score: pressure * weight * (0.8 + 0.4 * random()) };
    });
  });
  return needs
    .sort((a, b) => b.urgency - a.urgency || b.isMistake - a.isMistake || b.score - a.score)
    .map(({ need }) => need);
}

function pressureOn(
  skill: Skill,
  chapter: CatalogueChapter,
  { masteries, today }: Student,
): { pressure: number; reason: NeedReason } {
  const mastery = masteries.get(skill.id);
  if (!mastery) {
    const isFurtherOn = chapter.skills.some(({ id }) => skill.prerequisites.includes(id) && !masteries.has(id));
    return { pressure: isFurtherOn ? NEW_PRESSURE / 2 : NEW_PRESSURE, reason: 'new' };
  }
  const level = levelOn(mastery, today);
  const { pressure, restDays } = PRESSURES[level] ?? PRESSURES[0];
  const rested = Math.min(1, daysBetween(mastery.lastPractised, today) / restDays);
  return { pressure: pressure * rested, reason: level === 0 ? 'weak' : 'review' };
}

/** By skill, the mistakes made the last time it was practised: yesterday's, or older after days off. */
function freshMistakes({ mistakes, masteries, today }: Student): Map<string, Mistake> {
  const fresh = new Map<string, Mistake>();
  for (const mistake of mistakes.values()) {
    if (mistake.day >= today) continue;
    for (const id of mistake.skillIds) if (masteries.get(id)?.lastPractised === mistake.day) fresh.set(id, mistake);
  }
  return fresh;
}

function prerequisitesOfWeakSkills({ started, masteries, today }: Student): Set<string> {
  const isWeak = ({ id }: Skill) => statusOn(masteries.get(id), today) === 'weak';
  return new Set(started.flatMap(({ skills }) => skills.filter(isWeak)).flatMap((skill) => skill.prerequisites));
}
