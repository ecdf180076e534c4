import { createRandom, shuffle } from '@cahier/maths/random';
import { canReach } from '../coach/reach.ts';
import type { Student } from '../coach/student.ts';
import type { CatalogueChapter } from '../content/catalogue.ts';
import type { ItemSummary } from '../content/items.ts';
import type { ItemType } from '../content/source.ts';
import { fold } from '../text/fold.ts';
import type { Blueprint } from './blueprints.ts';

export type ChosenItem = ItemSummary & { chapterId: string; timesSat: number };

export interface PaperChoice {
  blueprint: Blueprint;
  seed: number;
  problems: ChosenItem[];
  /** How many successive papers, this one included, can be made of problems never sat. */
  newPaperCount: number;
  /** More than the paper needs, best first: only drawing a drill tells whether its answer is typed. */
  drills: ChosenItem[];
}

/** Picks among the items sat least often. Undefined when too few are within reach to make the paper. */
export function chooseItems(
  blueprint: Blueprint,
  seed: number,
  { chapters, records, reach }: Pick<Student, 'chapters' | 'records' | 'reach'>,
): PaperChoice | undefined {
  const { grade, slots, automatisms } = blueprint;
  const random = createRandom(seed);
  const sittings = new Map<string, number>();
  for (const { parts } of Object.values(records.examAttempts))
    for (const { itemId } of parts) sittings.set(itemId, (sittings.get(itemId) ?? 0) + 1);

  function freshestFirst(type: ItemType, isSource: (chapter: CatalogueChapter) => boolean): ChosenItem[] {
    const items = chapters
      .filter(isSource)
      .flatMap((chapter) =>
        chapter.items
          .filter((item) => item.type === type && canReach(item, chapter, reach))
          .map((item) => ({ ...item, chapterId: chapter.id, timesSat: sittings.get(item.id) ?? 0 })),
      );
    return shuffle(items, random).sort((a, b) => a.timesSat - b.timesSat);
  }

  const getSlotIndex = ({ slot = '' }: ItemSummary) => slots.indexOf(fold(slot));
  const candidates = freshestFirst('exercise', (chapter) => chapter.role === 'exam' && chapter.grade === grade);
  const problems = candidates
    .filter(
      (item, _, all) =>
        getSlotIndex(item) >= 0 && item === all.find((other) => getSlotIndex(other) === getSlotIndex(item)),
    )
    .slice(0, blueprint.problems.most)
    .sort((a, b) => getSlotIndex(a) - getSlotIndex(b));
  const drills = freshestFirst('drill', ({ id }) => automatisms?.chapterIds.includes(id) ?? false);

  if (problems.length < blueprint.problems.least || (automatisms && drills.length === 0)) return undefined;
  const newCountsBySlot = slots.map(
    (_, index) => candidates.filter((item) => item.timesSat === 0 && getSlotIndex(item) === index).length,
  );
  return { blueprint, seed, problems, drills, newPaperCount: countPapers(newCountsBySlot, problems.length) };
}

/** A paper takes at most one problem per slot, so a slot supplies at most `paperCount` problems in all. */
function countPapers(problemCountsBySlot: number[], problemsPerPaper: number): number {
  const canFill = (paperCount: number) =>
    problemCountsBySlot.reduce((sum, count) => sum + Math.min(count, paperCount), 0) >= paperCount * problemsPerPaper;
  let paperCount = 0;
  while (canFill(paperCount + 1)) paperCount++;
  return paperCount;
}
