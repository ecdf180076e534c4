import type { CatalogueChapter } from '@cahier/core/content/catalogue';

const MOST_TITLES = 3;

/** "Suites, Logarithme népérien". Repeated ids count once. */
export function chapterTitles(ids: readonly string[], chapters: readonly CatalogueChapter[]): string {
  const titles = [...new Set(ids)].flatMap((id) => chapters.find((chapter) => chapter.id === id)?.title ?? []);
  return titles.slice(0, MOST_TITLES).join(', ') + (titles.length > MOST_TITLES ? '…' : '');
}
