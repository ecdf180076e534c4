import { canOpen, type Tier } from '../content/access.ts';
import type { CatalogueChapter } from '../content/catalogue.ts';
import type { ItemSummary } from '../content/items.ts';
import type { Skill } from '../content/source.ts';
import { compareDays } from '../study/days.ts';
import { statusOn } from './mastery.ts';
import type { Mistake } from './mistakes.ts';
import { type Need, rankNeeds } from './needs.ts';
import { canReach, type Reach } from './reach.ts';
import { minutesOf } from './steps.ts';
import type { Student } from './student.ts';

const REDO_BATCH = { size: 5, maxItemMinutes: 10 };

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

/** For each of `skills`, the first lesson that teaches it and can be opened now. Each lesson is listed once. */
export function findLessons(
  skills: readonly Skill[],
  { started, reach }: Student,
): { lesson: ItemSummary; chapter: CatalogueChapter }[] {
  return started.flatMap((chapter) => {
    const openLessons = chapter.items.filter((item) => item.type === 'lesson' && canReach(item, chapter, reach));
    const lessons = skills.flatMap(({ id }) => openLessons.find((lesson) => lesson.skills.includes(id)) ?? []);
    return [...new Set(lessons)].map((lesson) => ({ lesson, chapter }));
  });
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

/** The first mistakes that are short enough to redo in a row. A long problem is redone on its own. */
export function pickRedoBatch(mistakes: readonly MistakeToRedo[]): MistakeToRedo[] {
  return mistakes.filter(({ item }) => minutesOf(item) <= REDO_BATCH.maxItemMinutes).slice(0, REDO_BATCH.size);
}
