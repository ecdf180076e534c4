import { takeTurns } from '@cahier/core/sync/in-turn';
import { fileStore } from '../../platform/file-store';
import { ApiError } from '../api/api-client';
import { announce, type DeviceState, type DeviceStore } from '../device-state';
import { type PackLibrary, readerOf, tierServed } from './pack-library';

export interface DownloadProgress {
  done: number;
  total: number;
  /** Those still to come, the one under way first. */
  chapterIds: string[];
}

interface Wanted {
  chapterId: string;
  /** A stored pack of this version or later is good enough. */
  version: number;
}

export interface Downloads {
  /** Fetches what is missing or out of date, and pins it all. On false, the student has been told why. */
  download: (chapters: Wanted[]) => Promise<boolean>;
  /** What has already arrived stays. */
  cancel: () => void;
  /** Until stopped, makes the stored packs follow the account and its tier. */
  start: () => () => void;
}

export function createDownloads(store: DeviceStore, library: PackLibrary): Downloads {
  const inTurn = takeTurns();
  let cancellation = new AbortController();

  function report(added: Wanted[], finished: number): void {
    const { done, total, chapterIds } = store.getState().download ?? { done: 0, total: 0, chapterIds: [] };
    const left = [...chapterIds.slice(finished), ...added.map(({ chapterId }) => chapterId)];
    const download = { done: done + finished, total: total + added.length, chapterIds: left };
    store.setState({ download: left.length > 0 ? download : null });
  }

  async function fetchAndPin({ chapterId, version }: Wanted, signal: AbortSignal): Promise<void> {
    const reader = readerOf(store);
    const entry = store.getState().packs[chapterId];
    const isCurrent = entry && entry.version >= version && tierServed(entry, reader) === reader.tier;
    if (!isCurrent && !(await library.refresh(chapterId, signal)).isStored) throw new Error('The storage is full.');
    await library.pin(chapterId);
  }

  function download(chapters: Wanted[]): Promise<boolean> {
    const { signal } = cancellation;
    fileStore.askToKeep();
    report(chapters, 0);
    return inTurn(async () => {
      let done = 0;
      try {
        for (const chapter of chapters) {
          if (signal.aborted) break;
          await fetchAndPin(chapter, signal);
          done += 1;
          report([], 1);
        }
      } catch (error) {
        if (!signal.aborted) announce(store, error instanceof ApiError ? 'downloadFailed' : 'storageFull');
      }
      report([], chapters.length - done);
      return done === chapters.length;
    });
  }

  function cancel(): void {
    cancellation.abort();
    cancellation = new AbortController();
  }

  /** After a purchase, the chapters already downloaded gain their premium items. */
  async function completePinned(signal: AbortSignal): Promise<void> {
    const { packs, online, expired } = store.getState();
    const reader = readerOf(store);
    if (!online || expired) return;
    for (const entry of Object.values(packs)) {
      if (!entry.pinned || tierServed(entry, reader) === reader.tier) continue;
      await library.refresh(entry.chapterId, signal).catch((error: unknown) => {
        const wasWithdrawn = error instanceof ApiError && error.status === 404;
        if (!wasWithdrawn) throw error;
      });
    }
  }

  /** The student did not ask for this, so a failure is silent. It runs again at each launch and reconnection. */
  function reconcile(): void {
    const { signal } = cancellation;
    library
      .purge()
      .then(() => inTurn(() => completePinned(signal)))
      .catch(() => undefined);
  }

  function follow(state: DeviceState, before: DeviceState): void {
    const isNewOwner = state.replica !== before.replica;
    const hasNewRights = state.tier !== before.tier || state.entitlement?.active !== before.entitlement?.active;
    const isBack = (state.online && !before.online) || (before.expired && !state.expired);
    if (isNewOwner) cancel();
    if (isNewOwner || hasNewRights || isBack) reconcile();
  }

  function start(): () => void {
    reconcile();
    const stopFollowing = store.subscribe(follow);
    return () => {
      stopFollowing();
      cancel();
    };
  }

  return { download, cancel, start };
}
