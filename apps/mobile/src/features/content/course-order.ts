import { canOpen, type Tier } from '@cahier/core/content/access';
import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import type { ItemSummary } from '@cahier/core/content/items';
import type { ItemType, Level } from '@cahier/core/content/source';
import { stateOf } from '@cahier/core/study/progress';
import type { Records } from '@cahier/core/study/records';

export function levelOf(item: ItemSummary): Level {
  return item.level ?? 2;
}

/** In the order that the chapter lists them. */
export function itemsOfType(chapter: CatalogueChapter, type: ItemType): ItemSummary[] {
  const rank = type === 'exercise' ? levelOf : () => 0;
  return chapter.items.filter((item) => item.type === type).sort((a, b) => rank(a) - rank(b) || a.order - b.order);
}

/** What a student works through to complete a chapter. */
export function studyPath(chapter: CatalogueChapter): ItemSummary[] {
  return (['lesson', 'sheet', 'exercise'] as const).flatMap((type) => itemsOfType(chapter, type));
}

/** The first open item still to do. With `afterId`, the search starts after that item and goes round. */
export function nextToDo(
  items: ItemSummary[],
  records: Pick<Records, 'progress'>,
  tier: Tier,
  afterId?: string,
): ItemSummary | undefined {
  const at = items.findIndex((item) => item.id === afterId);
  return [...items.slice(at + 1), ...items.slice(0, Math.max(0, at))].find(
    (item) => canOpen(item, tier) && ['notStarted', 'unsolved'].includes(stateOf(item, records, tier)),
  );
}

export function isWhollyFree(chapter: CatalogueChapter): boolean {
  return chapter.items.length > 0 && chapter.items.every((item) => !item.isPremium);
}
