import type { Block, Document } from '@cahier/richtext/document';
import type { SearchHit } from '../api/catalogue.ts';
import type { CatalogueChapter } from '../content/catalogue.ts';
import type { ContentItem } from '../content/items.ts';
import { searchForm, tidy } from './search-form.ts';

export interface SearchEntry extends Omit<SearchHit, 'excerpt'> {
  text: string;
  /** Each starts with a space, so that every word follows one. */
  forms: { title: string; text: string; chapter: string };
}

/**
 * Makes a chapter searchable: the titles of all its items, and the text of `openItems`, which come from a pack. With
 * no pack at hand, pass none.
 */
export function indexChapter(
  chapter: Pick<CatalogueChapter, 'id' | 'title' | 'skills' | 'items'>,
  openItems: ContentItem[],
  plainText: (blocks: Block[]) => string,
): SearchEntry[] {
  const texts = new Map(openItems.map((item) => [item.id, plainText(shownFirst(item).flatMap((text) => text.blocks))]));
  const formOf = (text: string): string => ` ${searchForm(tidy(text))}`;
  const entry = ({ id, type, title }: Pick<SearchEntry, 'id' | 'type' | 'title'>, text: string): SearchEntry => ({
    chapterId: chapter.id,
    id,
    type,
    title,
    text: tidy(text),
    forms: { title: formOf(title), text: formOf(text), chapter: formOf(chapter.title) },
  });

  return [
    entry({ ...chapter, type: 'chapter' }, chapter.skills.map((skill) => skill.title).join(' · ')),
    ...chapter.items.map((item) => entry(item, texts.get(item.id) ?? '')),
  ];
}

/** Solutions are left out: an excerpt must not give an answer away. */
function shownFirst(item: ContentItem): Document[] {
  switch (item.type) {
    case 'lesson':
    case 'sheet':
      return [item.body];
    case 'exercise':
      return [item.statement, ...item.questions.flatMap(({ lead, prompt }) => [lead ?? [], prompt ?? []].flat())];
    case 'question':
      return [item.prompt];
    case 'card':
      return [item.front, item.back];
    case 'drill':
    case 'video':
      return [];
  }
}
