import { createRandom } from '@cahier/maths/random';
import type { CatalogueChapter } from '../content/catalogue.ts';
import type { Skill } from '../content/source.ts';
import { daysBetween } from '../study/days.ts';
import { testsInPreparation } from './class-tests.ts';
import { levelOn, type SkillStatus, statusOn } from './mastery.ts';
import type { Mistake } from './mistakes.ts';
import type { Student } from './student.ts';

export type NeedReason = 'mistake' | 'test' | 'weak' | 'prerequisite' | 'new' | 'review';

export interface Need {
  skill: Skill;
  chapter: CatalogueChapter;
  reason: NeedReason;
  mistake?: Mistake;
}

const REASONS: Record<SkillStatus, NeedReason> = {
  unseen: 'new',
  weak: 'weak',
  learning: 'review',
  mastered: 'review',
};

/** By level, the days after which a skill is due again. Its need is 1 then, and keeps growing. */
const REST_DAYS = [7, 14, 21, 30] as const;
const NEW_SKILL_NEED = 2;
/**
 * For a new skill that is the first of an untested chapter, or a prerequisite of a weak skill. Its ratio to
 * `NEW_SKILL_NEED` offsets the largest ratio between two chapter weights.
 */
const DIAGNOSTIC_NEED = 6;
const PREREQUISITE_FACTOR = 2;
const TEST_FACTOR = 4;

/**
 * The skills of the started chapters: those of the next test, then the last mistakes, then the longest overdue.
 * `maxMistakes` limits how many mistakes get priority. The others are ranked by score.
 */
export function rankNeeds(student: Student, maxMistakes = Infinity): Need[] {
  const { started, masteries, records, today } = student;
  const tests = testsInPreparation(records, today);
  const mistakes = freshMistakes(student);
  const prerequisiteIds = prerequisitesOfWeakSkills(student);
  // Random jitter breaks ties, which would otherwise fill a session from one chapter.
  const random = createRandom(today);

  const scored = started.flatMap((chapter) => {
    const testIndex = tests.findIndex(({ chapterIds }) => chapterIds.includes(chapter.id));
    const weight = (0.5 + chapter.examWeight / 100) * (testIndex < 0 ? 1 : TEST_FACTOR);
    return chapter.skills.map((skill) => {
      const mastery = masteries.get(skill.id);
      const status = statusOn(mastery, today);
      const canRise = status !== 'mastered' && mastery?.lastPractised !== today;
      const urgency = canRise && testIndex >= 0 ? tests.length - testIndex : 0;
      const isPrerequisite = canRise && prerequisiteIds.has(skill.id);
      const mistake = mistakes.get(skill.id);
      const reason =
        (mistake && 'mistake') || (urgency > 0 && 'test') || (isPrerequisite && 'prerequisite') || REASONS[status];
      const score =
        computeNeed({ skill, chapter, isPrerequisite }, student) * weight * (isPrerequisite ? PREREQUISITE_FACTOR : 1);
      return { skill, chapter, mistake, reason, urgency, score: score * (0.8 + 0.4 * random()) };
    });
  });
  scored.sort((a, b) => b.score - a.score);
  const first = new Set(scored.filter(({ mistake }) => mistake).slice(0, maxMistakes));
  return scored.sort((a, b) => b.urgency - a.urgency || Number(first.has(b)) - Number(first.has(a)));
}

function computeNeed(
  { skill, chapter, isPrerequisite }: Pick<Need, 'skill' | 'chapter'> & { isPrerequisite: boolean },
  { masteries, today }: Student,
): number {
  const mastery = masteries.get(skill.id);
  if (mastery) return daysBetween(mastery.lastPractised, today) / (REST_DAYS[mastery.level] ?? REST_DAYS[0]);
  const isChapterUntested = !chapter.skills.some(({ id }) => masteries.has(id));
  if (isPrerequisite || (isChapterUntested && skill === chapter.skills[0])) return DIAGNOSTIC_NEED;
  const unmetPrerequisiteIds = collectPrerequisiteIds(skill, chapter).filter(
    (id) => levelOn(masteries.get(id), today) === 0,
  );
  return NEW_SKILL_NEED / (1 + unmetPrerequisiteIds.length);
}

/** The direct and transitive prerequisites of `skill` within `chapter`. */
function collectPrerequisiteIds(skill: Skill, chapter: CatalogueChapter): string[] {
  const visited = new Set([skill]);
  // Iterating a Set also visits the values added meanwhile, once each, so a cycle terminates.
  for (const { prerequisites } of visited) {
    for (const other of chapter.skills) if (prerequisites.includes(other.id)) visited.add(other);
  }
  visited.delete(skill);
  return [...visited].map(({ id }) => id);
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
