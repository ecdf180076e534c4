import type { Catalogue, CatalogueChapter } from '@cahier/core/content/catalogue';
import type { ItemSummary } from '@cahier/core/content/items';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDevice } from '../device-context';
import { type Loadable, toLoadable } from '../loadable';
import { useOnline } from '../use-online';
import { catalogueQuery } from './catalogue-query';

interface PlacedItem {
  chapter: CatalogueChapter;
  item: ItemSummary;
}

export function useCatalogue(): Loadable<Catalogue> {
  return toLoadable(useQuery(catalogueQuery(useDevice().store)), useOnline());
}

function partOf<Part>({ status, retry }: Loadable<Catalogue>, data: Part | undefined): Loadable<Part> {
  if (data !== undefined) return { status: 'ready', data, retry };
  return { status: status === 'ready' ? 'missing' : status, retry };
}

export function useChapter(chapterId: string): Loadable<CatalogueChapter> {
  const catalogue = useCatalogue();
  const chapter = catalogue.data?.chapters.find(({ id }) => id === chapterId);
  return partOf(catalogue, chapter);
}

function findItem(catalogue: Catalogue | undefined, itemId: string | null): PlacedItem | undefined {
  for (const chapter of catalogue?.chapters ?? []) {
    const item = chapter.items.find(({ id }) => id === itemId);
    if (item) return { chapter, item };
  }
  return undefined;
}

export function useItemSummary(itemId: string | null): Loadable<PlacedItem> {
  const catalogue = useCatalogue();
  const found = useMemo(() => findItem(catalogue.data, itemId), [catalogue.data, itemId]);
  return partOf(catalogue, found);
}
