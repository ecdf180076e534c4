import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import { useCatalogue } from '../../data/catalogue/use-catalogue';
import type { Loadable } from '../../data/loadable';
import { useSetting } from '../../data/records/use-records';

/** The chapters of the student's grade, in order, without its exam problems. */
export function useCourse(): Loadable<CatalogueChapter[]> {
  const catalogue = useCatalogue();
  const grade = useSetting('grade');
  if (catalogue.status !== 'ready') return catalogue;
  const chapters = catalogue.data.chapters.filter((chapter) => chapter.grade === grade && chapter.role === 'course');
  return { ...catalogue, data: chapters.sort((a, b) => a.order - b.order) };
}
