import { canOpen, type Tier } from '../content/access.ts';
import type { CatalogueChapter } from '../content/catalogue.ts';
import type { ItemSummary } from '../content/items.ts';
import { compareDays } from '../study/days.ts';
import { statusOn } from './mastery.ts';
import type { Mistake } from './mistakes.ts';
import { type Need, rankNeeds } from './needs.ts';
import { canReach } from './reach.ts';
import type { Student } from './student.ts';

/** Where to practise one skill: its drill, else an exercise or the quiz. It is locked only if they all are. */
export function practiceFor(skillId: string, chapter: CatalogueChapter, tier: Tier): ItemSummary | undefined {
  const items = (['drill', 'exercise', 'question'] as const).flatMap((type) =>
    chapter.items.filter((item) => item.type === type && item.skills.includes(skillId)),
  );
  return items.find((item) => canOpen(item, tier)) ?? items[0];
}

/** The most pressing of the weak skills that can be practised now or, with none, of those not yet mastered. */
export function firstToWorkOn(student: Student): Need | undefined {
  const { masteries, reach, today } = student;
  const statusOf = ({ skill }: Need) => statusOn(masteries.get(skill.id), today);
  const isOpen = ({ skill, chapter }: Need) => {
    const item = practiceFor(skill.id, chapter, reach.tier);
    return item !== undefined && canReach(item, chapter, reach);
  };
  const needs = rankNeeds(student);
  return (
    needs.find((need) => statusOf(need) === 'weak' && isOpen(need)) ??
    needs.find((need) => statusOf(need) !== 'mastered' && isOpen(need))
  );
}

export interface MistakeToRedo extends Mistake {
  item: ItemSummary;
  chapter: CatalogueChapter;
}

/** Newest first, without those whose item cannot be opened now. */
export function mistakesToRedo({ chapters, mistakes, reach }: Student): MistakeToRedo[] {
  const found: MistakeToRedo[] = [];
  for (const chapter of chapters) {
    for (const item of chapter.items) {
      const mistake = mistakes.get(item.id);
      if (mistake && canReach(item, chapter, reach)) found.push({ ...mistake, item, chapter });
    }
  }
  return found.sort((a, b) => compareDays(b.day, a.day));
}
