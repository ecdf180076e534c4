import type { Change } from '@cahier/core/study/changes';
import { settingOf } from '@cahier/core/study/settings';
import { useCallback, useEffect } from 'react';
import { useDevice } from '../device-context';
import { announce } from '../device-state';

/**
 * Stores the changes of one action as one write. Resolves to true once it is safe on the device. On false, the
 * student has been told, and the screen should stay as it is so that they can try again.
 */
export function useSave(): (...changes: Change[]) => Promise<boolean> {
  const { store } = useDevice();
  return useCallback(
    async (...changes) => {
      try {
        await store.getState().replica.save(changes);
        return true;
      } catch {
        announce(store, 'saveFailed');
        return false;
      }
    },
    [store],
  );
}

/** Makes this item the one that "Continue" leads to. */
export function useRememberItem(itemId: string | undefined): void {
  const { store } = useDevice();
  useEffect(() => {
    const { replica } = store.getState();
    if (!itemId || settingOf(replica.state.records, 'lastItemId') === itemId) return;
    // No work is lost if this fails, so it is not worth a warning.
    replica.rememberItem(itemId).catch(() => undefined);
  }, [store, itemId]);
}
