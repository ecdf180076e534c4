import type { Skill } from '../content/source.ts';
import { type Day, daysBetween } from '../study/days.ts';
import type { Attempt, SkillEvidence } from '../study/records.ts';

export const MASTERED_LEVEL = 3;
export const FADING_DAYS = 30;

export interface Mastery {
  /** Before fading, which `levelOn` applies. */
  level: number;
  fadesFrom: Day;
  lastPractised: Day;
}

/** By skill id. A skill that was never practised is absent. */
export type Masteries = ReadonlyMap<string, Mastery>;

export type SkillStatus = 'unseen' | 'weak' | 'learning' | 'mastered';

type DayResult = 'success' | 'failure' | 'neither';

/** From 0 to `MASTERED_LEVEL`. */
export function levelOn(mastery: Mastery | undefined, day: Day): number {
  if (!mastery) return 0;
  const idleDays = Math.max(0, daysBetween(mastery.fadesFrom, day));
  return Math.max(0, mastery.level - Math.floor(idleDays / FADING_DAYS));
}

export function statusOn(mastery: Mastery | undefined, day: Day): SkillStatus {
  if (!mastery) return 'unseen';
  const level = levelOn(mastery, day);
  if (level === MASTERED_LEVEL) return 'mastered';
  return level === 0 ? 'weak' : 'learning';
}

/** The levels reached over all those to reach, from 0 to 100. */
export function readiness(skills: readonly Skill[], masteries: Masteries, day: Day): number {
  const levels = skills.reduce((sum, { id }) => sum + levelOn(masteries.get(id), day), 0);
  return skills.length === 0 ? 0 : Math.floor((100 * levels) / (MASTERED_LEVEL * skills.length));
}

export function afterDay(before: Mastery | undefined, day: Day, result: DayResult): Mastery {
  if (result === 'success')
    return { level: Math.min(MASTERED_LEVEL, levelOn(before, day) + 1), fadesFrom: day, lastPractised: day };
  const { level = 0, fadesFrom = day } = before ?? {};
  return { level: result === 'failure' ? Math.max(0, level - 1) : level, fadesFrom, lastPractised: day };
}

export function isUnaidedSuccess({ verdict, aided }: Attempt): boolean {
  return verdict === 'correct' && !aided;
}

/** `history` is oldest first. */
export function readMasteries(history: readonly SkillEvidence[]): Masteries {
  const masteries = new Map<string, Mastery>();
  const firstMet = new Map<string, Map<number | undefined, Day>>();
  for (const { skillId, day, attempts } of history) {
    for (const { itemId, seed } of attempts) {
      const draws = firstMet.get(itemId) ?? new Map<number | undefined, Day>();
      if (!draws.has(seed)) firstMet.set(itemId, draws.set(seed, day));
    }
    // Remembering the answer to a question met on an earlier day shows nothing.
    const first = attempts.find(({ itemId, seed }) => firstMet.get(itemId)?.get(seed) === day);
    const answers = attempts.filter(({ itemId, seed }) => itemId === first?.itemId && seed === first.seed);
    masteries.set(skillId, afterDay(masteries.get(skillId), day, resultOf(answers)));
  }
  return masteries;
}

/** An exercise with some questions right and others wrong moves nothing. */
function resultOf(answers: Attempt[]): DayResult {
  if (answers.some(isUnaidedSuccess)) return answers.every(isUnaidedSuccess) ? 'success' : 'neither';
  return answers.some(({ verdict }) => verdict === 'wrong') ? 'failure' : 'neither';
}
