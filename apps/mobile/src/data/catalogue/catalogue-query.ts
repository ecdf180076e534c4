import { CATALOGUE_FORMAT, type Catalogue } from '@cahier/core/content/catalogue';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type QueryClient, type QueryKey, QueryObserver, type QueryObserverOptions } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { fileStore } from '../../platform/file-store';
import { ApiError } from '../api/api-client';
import { announce, type DeviceStore } from '../device-state';

const QUERY_KEY = ['catalogue'];
const FRESH_FOR_MS = 60_000;
const TIMEOUT_MS = 60_000;

export const isCatalogue = ({ queryKey }: { queryKey: QueryKey }): boolean => queryKey[0] === QUERY_KEY[0];

export function catalogueQuery(store: DeviceStore): QueryObserverOptions<Catalogue> {
  return {
    queryKey: QUERY_KEY,
    async queryFn() {
      const catalogue = await store.getState().api.request<Catalogue>('GET', '/catalogue', { timeoutMs: TIMEOUT_MS });
      if (catalogue.format !== CATALOGUE_FORMAT) throw new ApiError(0, 'bad_reply', 'The app needs updating.');
      return catalogue;
    },
    staleTime: FRESH_FOR_MS,
    gcTime: Infinity,
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: () => store.getState().online && 'always',
    refetchOnMount: () => store.getState().online,
    // Or a screen that mounts its error state, which reads the catalogue too, would ask again without end.
    retryOnMount: false,
  };
}

/** For when the catalogue is known to have changed, as after publishing. */
export function refreshCatalogue(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

/** In a file: a large catalogue would not fit in one AsyncStorage value, and would crowd out progress. */
function persistence(store: DeviceStore, queryClient: QueryClient) {
  const persister = createAsyncStoragePersister({
    key: 'catalogue',
    throttleTime: 0,
    storage: {
      getItem: (name) => fileStore.read(name),
      setItem: (name, text) => fileStore.write(name, text).catch(() => announce(store, 'storageFull')),
      removeItem: (name) => fileStore.remove(name),
    },
  });
  return { queryClient, persister, buster: String(CATALOGUE_FORMAT) };
}

/** It never expires. A damaged copy is removed, and the catalogue fetched as on a first launch. */
export async function restoreCatalogue(store: DeviceStore, queryClient: QueryClient): Promise<void> {
  const hydrateOptions = { defaultOptions: { queries: { gcTime: Infinity } } };
  const options = { ...persistence(store, queryClient), maxAge: Infinity, hydrateOptions };
  await persistQueryClientRestore(options).catch(() => undefined);
}

/** Refreshes the catalogue at launch, and stores it each time that it really changes. */
export function watchCatalogue(store: DeviceStore, queryClient: QueryClient): () => void {
  const options = persistence(store, queryClient);
  const observer = new QueryObserver(queryClient, {
    ...catalogueQuery(store),
    refetchOnMount: () => store.getState().online && 'always',
  });
  let stored = observer.getCurrentResult().data;
  return observer.subscribe(({ data }) => {
    if (!data || data === stored) return;
    stored = data;
    void persistQueryClientSave({
      ...options,
      dehydrateOptions: {
        shouldDehydrateQuery: isCatalogue,
        shouldDehydrateMutation: () => false,
      },
    });
  });
}
