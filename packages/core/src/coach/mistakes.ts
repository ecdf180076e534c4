import type { Day } from '../study/days.ts';
import type { SkillEvidence } from '../study/records.ts';
import { isUnaidedSuccess } from './mastery.ts';

export interface Mistake {
  itemId: string;
  /** For a drill, the draw that went wrong. */
  seed?: number;
  day: Day;
  skillIds: string[];
}

/** By item id, the last mistake on each item, until it is done unaided on a later day. `history` is oldest first. */
export function readMistakes(history: readonly SkillEvidence[]): ReadonlyMap<string, Mistake> {
  const mistakes = new Map<string, Mistake>();
  for (const { skillId, day, attempts } of history) {
    for (const attempt of attempts) {
      const { itemId, seed, verdict } = attempt;
      const known = mistakes.get(itemId);
      if (verdict === 'wrong') {
        const others = known?.day === day ? known.skillIds.filter((id) => id !== skillId) : [];
        mistakes.set(itemId, { itemId, seed, day, skillIds: [...others, skillId] });
      } else if (known && known.day < day && isUnaidedSuccess(attempt)) {
        mistakes.delete(itemId);
      }
    }
  }
  return mistakes;
}
