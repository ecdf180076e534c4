import { useCallback, useEffect } from 'react';
import { useDevice, useDeviceState } from '../device-context';
import { loadDraft, saveDraft } from './drafts';

interface DraftHandle<Value> {
  /** Until then, `draft` says nothing. */
  loaded: boolean;
  draft: Value | undefined;
  setDraft: (value: Value) => void;
  clearDraft: () => void;
}

/**
 * Plain JSON that belongs to the present user on this device, and survives a restart. A draft of another
 * `version` reads as none, so raising it needs a migration in `prepareStorage`.
 */
export function useDraft<Value>(key: string, version = 1): DraftHandle<Value> {
  const { store } = useDevice();
  const stored = useDeviceState((state) => state.drafts[key]);
  const owner = useDeviceState((state) => state.replica.owner);
  const loaded = stored !== undefined;
  useEffect(() => {
    if (!loaded) void loadDraft(store, key);
  }, [store, owner, key, loaded]);
  return {
    loaded,
    draft: stored?.version === version ? (stored.value as Value) : undefined,
    setDraft: useCallback((value) => saveDraft(store, key, { version, value }), [store, key, version]),
    clearDraft: useCallback(() => saveDraft(store, key, null), [store, key]),
  };
}
