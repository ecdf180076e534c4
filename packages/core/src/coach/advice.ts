import { canOpen, type Tier } from '../content/access.ts';
import type { CatalogueChapter } from '../content/catalogue.ts';
import type { ItemSummary } from '../content/items.ts';
import { compareDays } from '../study/days.ts';
import { statusOn } from './mastery.ts';
import type { Mistake } from './mistakes.ts';
import { type Need, rankNeeds } from './needs.ts';
import { canReach, type Reach } from './reach.ts';
import type { Student } from './student.ts';

/** Where to practise one skill: its drill, else an exercise or the quiz. It is locked only if they all are. */
export function practiceFor(skillId: string, chapter: CatalogueChapter, tier: Tier): ItemSummary | undefined {
  const items = (['drill', 'exercise', 'question'] as const).flatMap((type) =>
    chapter.items.filter((item) => item.type === type && item.skills.includes(skillId)),
  );
  return items.find((item) => canOpen(item, tier)) ?? items[0];
}

/** The same, if it can be opened now. */
export function openPractice(skillId: string, chapter: CatalogueChapter, reach: Reach): ItemSummary | undefined {
  const item = practiceFor(skillId, chapter, reach.tier);
  return item && canReach(item, chapter, reach) ? item : undefined;
}

/** The most pressing of the weak skills that can be practised now or, with none, of those not yet mastered. */
export function firstToWorkOn(student: Student): (Need & { item: ItemSummary }) | undefined {
  const { masteries, reach, today } = student;
  const statusOf = ({ skill }: Need) => statusOn(masteries.get(skill.id), today);
  const unmastered = rankNeeds(student).filter((need) => statusOf(need) !== 'mastered');
  for (const need of [...unmastered.filter((each) => statusOf(each) === 'weak'), ...unmastered]) {
    const item = openPractice(need.skill.id, need.chapter, reach);
    if (item) return { ...need, item };
  }
  return undefined;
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
