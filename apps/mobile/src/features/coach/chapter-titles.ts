import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import { joinFacts } from '../../i18n/format';

/** About two lines on a phone. */
const MAX_LENGTH = 64;

/** "Suites · Logarithme népérien · +2". Repeated ids count once, and the first title is kept whatever its length. */
export function chapterTitles(ids: readonly string[], chapters: readonly CatalogueChapter[]): string {
  const titles = [...new Set(ids)].flatMap((id) => chapters.find((chapter) => chapter.id === id)?.title ?? []);
  let shownCount = titles.length;
  while (shownCount > 1 && joinFacts(...titles.slice(0, shownCount)).length > MAX_LENGTH) shownCount--;
  const hiddenCount = titles.length - shownCount;
  return joinFacts(...titles.slice(0, shownCount), hiddenCount > 0 && `+${hiddenCount}`);
}
