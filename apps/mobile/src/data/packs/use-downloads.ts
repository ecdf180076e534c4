import { useMemo } from 'react';
import { useCatalogue } from '../catalogue/use-catalogue';
import { useDevice, useDeviceState } from '../device-context';
import { announce } from '../device-state';
import type { DownloadProgress } from './downloads';
import type { OfflinePack } from './pack-shelf';

interface DownloadsView {
  /** The chapters that the student chose to download. */
  packs: (OfflinePack & { updateAvailable: boolean })[];
  /** Every chapter that opens with no connection: those downloaded, and those merely opened before. */
  onDevice: ReadonlySet<string>;
  progress: DownloadProgress | null;
  /** Downloads or updates. On false, the student has been told why, unless they cancelled. */
  download: (chapterIds: readonly string[]) => Promise<boolean>;
  cancel: () => void;
  remove: (chapterIds: readonly string[]) => Promise<void>;
}

export function useDownloads(): DownloadsView {
  const { store, library, downloads } = useDevice();
  const chapters = useCatalogue().data?.chapters;
  const index = useDeviceState((state) => state.packs);
  const progress = useDeviceState((state) => state.download);

  const view = useMemo((): Omit<DownloadsView, 'progress'> => {
    const versions = new Map(chapters?.map(({ id, version }) => [id, version]));
    const newest = (chapterId: string) => versions.get(chapterId) ?? 0;
    return {
      packs: Object.values(index)
        .filter((pack) => pack.pinned)
        .map((pack) => ({ ...pack, updateAvailable: pack.version < newest(pack.chapterId) })),
      onDevice: new Set(Object.keys(index)),
      download: (ids) => downloads.download(ids.map((chapterId) => ({ chapterId, version: newest(chapterId) }))),
      cancel: downloads.cancel,
      async remove(ids) {
        await Promise.all(ids.map(library.remove)).catch(() => announce(store, 'saveFailed'));
      },
    };
  }, [store, library, downloads, chapters, index]);
  return { ...view, progress };
}
