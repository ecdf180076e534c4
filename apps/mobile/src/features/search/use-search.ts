import type { SearchHit, SearchReply } from '@cahier/core/api/catalogue';
import { indexChapter } from '@cahier/core/search/index-chapter';
import { search } from '@cahier/core/search/search';
import { plainText } from '@cahier/richtext/plain-text';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { useApi } from '../../data/api/use-api';
import { useCatalogue } from '../../data/catalogue/use-catalogue';
import { useTier } from '../../data/entitlement/use-tier';
import { useDownloads } from '../../data/packs/use-downloads';
import { usePacks } from '../../data/packs/use-pack';
import { useOnline } from '../../data/use-online';

const TYPING_PAUSE_MS = 200;
const REQUEST_TIMEOUT_MS = 4000;

interface Results {
  /** Undefined until the first answer. */
  hits: SearchHit[] | undefined;
  deviceOnly: boolean;
}

/** Asks the server, which has every chapter's text. When it does not answer, searches what the device holds. */
export function useSearch(text: string): Results {
  const [query] = useDebounce(text, TYPING_PAUSE_MS);
  const api = useApi();
  const online = useOnline();
  const remote = useQuery({
    queryKey: ['search', useTier(), query],
    queryFn: ({ signal }) =>
      api.request<SearchReply>('GET', `/search?${new URLSearchParams({ q: query })}`, {
        signal,
        timeoutMs: REQUEST_TIMEOUT_MS,
      }),
    enabled: online,
    placeholderData: keepPreviousData,
    retry: false,
    gcTime: 60_000,
  });
  const deviceOnly = !online || remote.isError;
  const local = useDeviceSearch(query, deviceOnly);
  return { hits: deviceOnly ? local : remote.data?.hits, deviceOnly };
}

function useDeviceSearch(query: string, enabled: boolean): SearchHit[] {
  const chapters = useCatalogue().data?.chapters;
  const { onDevice } = useDownloads();
  const { packs, loading } = usePacks(enabled ? [...onDevice] : []);
  // Titles answer at once; the texts are indexed in one go, when the last pack has been read.
  const entries = useMemo(() => {
    const itemsOf = (id: string) => (loading ? [] : (packs.find((pack) => pack.chapterId === id)?.items ?? []));
    return enabled && chapters
      ? chapters.flatMap((chapter) => indexChapter(chapter, itemsOf(chapter.id), plainText))
      : [];
  }, [chapters, packs, loading, enabled]);
  return useMemo(() => search(entries, query), [entries, query]);
}
