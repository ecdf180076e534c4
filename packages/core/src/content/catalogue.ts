import type { ItemSummary } from './items.ts';
import type { ChapterSource } from './source.ts';

export const CATALOGUE_FORMAT = 1;

export interface Chapter extends ChapterSource {
  status: 'draft' | 'published';
  /** ISO 8601. */
  updatedAt: string;
  /** Goes up by one with each change that students can see. */
  version: number;
}

export interface CatalogueChapter extends Chapter {
  items: ItemSummary[];
}

/** Every published chapter of every grade. It holds no item's text, so it is the same for everyone. */
export interface Catalogue {
  format: typeof CATALOGUE_FORMAT;
  chapters: CatalogueChapter[];
}
