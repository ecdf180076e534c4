import type { OpenPack } from '@cahier/core/content/pack';
import { type UseQueryOptions, type UseQueryResult, useQueries, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { refreshCatalogue } from '../catalogue/catalogue-query';
import { useCatalogue } from '../catalogue/use-catalogue';
import { useDevice, useDeviceFields, useDeviceState } from '../device-context';
import { type Loadable, toLoadable } from '../loadable';
import { useOnline } from '../use-online';
import { type PackLibrary, packKey, type Reader } from './pack-library';

/** Lets the current screen paint before a pack is parsed. */
const PRELOAD_DELAY_MS = 300;

interface Packs {
  /** Those at hand, in the order asked for. */
  packs: OpenPack[];
  loading: boolean;
  /** The chapters that are neither on the device nor within reach. */
  unavailable: string[];
  retry: () => void;
}

function useReader(): Reader {
  return useDeviceFields(({ replica, tier }) => ({ owner: replica.owner, tier }));
}

function packQuery(library: PackLibrary, chapterId: string, reader: Reader): UseQueryOptions<OpenPack> {
  return {
    queryKey: packKey(chapterId, reader),
    queryFn: () => library.open(chapterId, reader),
    staleTime: Infinity,
    // Comparing two packs field by field would cost more than drawing the new one.
    structuralSharing: false,
  };
}

/** The stored pack shows at once. If it is not the one that the catalogue and the tier call for, that one follows. */
function useNewest(shown: readonly OpenPack[], reader: Reader): void {
  const { library, queryClient } = useDevice();
  const chapters = useCatalogue().data?.chapters;
  const online = useOnline();
  const expired = useDeviceState((state) => state.expired);
  const outdated = shown.flatMap(({ chapterId, version, tier }) => {
    const listed = chapters?.find(({ id }) => id === chapterId)?.version ?? version;
    return version === listed && tier === reader.tier ? [] : [{ chapterId, listed }];
  });
  useQueries({
    queries: outdated.map(({ chapterId, listed }) => ({
      queryKey: ['newest-pack', chapterId, listed, reader, expired],
      async queryFn() {
        const { pack } = await library.refresh(chapterId);
        if (pack.version !== listed) await refreshCatalogue(queryClient);
        return pack.version;
      },
      enabled: online,
      notifyOnChangeProps: [],
    })),
  });
}

export function usePack(chapterId: string): Loadable<OpenPack> {
  const reader = useReader();
  const query = useQuery(packQuery(useDevice().library, chapterId, reader));
  useNewest(query.data ? [query.data] : [], reader);
  return toLoadable(query, useOnline());
}

/** Reads a stored pack into memory, so that the screen that needs it opens with no loading state. */
export function usePreloadedPack(chapterId: string | undefined): void {
  const { library, queryClient } = useDevice();
  const reader = useReader();
  const storedId = useDeviceState(({ packs }) => chapterId && packs[chapterId]?.chapterId);
  useEffect(() => {
    if (!storedId) return;
    const timer = setTimeout(
      () => void queryClient.prefetchQuery(packQuery(library, storedId, reader)),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [library, queryClient, reader, storedId]);
}

const selectPacks = (queries: UseQueryResult<OpenPack>[]) => queries.flatMap(({ data }) => data ?? []);
const selectFailures = (queries: UseQueryResult<OpenPack>[]) =>
  queries.map(({ data, isError, isFetching }) => !data && isError && !isFetching);

/** For a sitting that draws on several chapters. Repeated ids count once. */
export function usePacks(chapterIds: readonly string[]): Packs {
  const { library, queryClient } = useDevice();
  const reader = useReader();
  const joinedIds = [...new Set(chapterIds)].join('\n');
  const ids = useMemo(() => (joinedIds ? joinedIds.split('\n') : []), [joinedIds]);
  // Not the `combine` option: it compares its results field by field, which for packs takes longer than rendering.
  const queries = useQueries({ queries: ids.map((id) => packQuery(library, id, reader)) });
  const packs = useShallow(selectPacks)(queries);
  const failed = useShallow(selectFailures)(queries);
  useNewest(packs, reader);
  return useMemo(() => {
    const unavailable = ids.filter((_id, index) => failed[index]);
    const retry = () => {
      for (const id of unavailable) void queryClient.refetchQueries({ queryKey: packKey(id, reader) });
    };
    return { packs, unavailable, loading: packs.length + unavailable.length < ids.length, retry };
  }, [queryClient, reader, ids, packs, failed]);
}
