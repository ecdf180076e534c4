import type { ChapterRecord, ItemList } from '@cahier/core/api/authoring';
import type { Macros } from '@cahier/richtext/document';
import { keepPreviousData, type QueryKey, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { type ApiClient, ApiError } from '../../data/api/api-client';
import { useApi } from '../../data/api/use-api';
import { refreshCatalogue } from '../../data/catalogue/catalogue-query';
import { type Loadable, toLoadable } from '../../data/loadable';
import { useOnline } from '../../data/use-online';
import { useStrings } from '../../i18n/strings';
import { showToast } from '../../ui/toast';
import { consoleStrings } from './strings';

/** Checking a few hundred items at once takes a while. */
export const WRITE_TIMEOUT_MS = 120_000;

export const keyOf = (path: string): QueryKey => ['console', path];

/** With `keepPrevious`, the last answer stays on show while that for a new path is on its way. */
export function useFetched<Reply>(path: string, { keepPrevious = false } = {}): Loadable<Reply> {
  const api = useApi();
  const query = useQuery({
    queryKey: keyOf(path),
    queryFn: () => api.request<Reply>('GET', path),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  return toLoadable(query, useOnline());
}

export const useChapters = (): Loadable<ChapterRecord[]> => useFetched('/authoring/chapters');
export const useMacros = (): Loadable<Macros> => useFetched('/authoring/macros');
export const useEntries = (chapterId: string): Loadable<ItemList> =>
  useFetched(`/authoring/items?chapterId=${chapterId}`);

/** `path` follows `/authoring`. */
export type Post = <Reply = void>(path: string, body: unknown) => Promise<Reply>;
type Work = (post: Post, api: ApiClient) => Promise<unknown>;

/** Runs calls to the server. A failure is told to the author, and whatever the console shows is then read again. */
export function useAction(): { run: (work: Work) => void; busy: boolean } {
  const t = useStrings(consoleStrings);
  const api = useApi();
  const queryClient = useQueryClient();
  const post: Post = (path, body) => api.request('POST', `/authoring${path}`, { body, timeoutMs: WRITE_TIMEOUT_MS });

  const explain = (error: Error): string => {
    if (!(error instanceof ApiError)) return t.failed;
    if (error.code === 'unexportable') return `${t.unexportable} ${error.message}`;
    const refusals: Record<string, string> = t.refusals;
    return refusals[error.code] ?? (error.status === 0 ? t.offline : t.failed);
  };
  const { mutate, isPending } = useMutation({
    mutationFn: (work: Work) => work(post, api),
    onError: (error) => showToast(explain(error), 'error'),
    onSettled() {
      void refreshCatalogue(queryClient);
      return queryClient.invalidateQueries({ queryKey: ['console'] });
    },
  });
  return { run: mutate, busy: isPending };
}
