import type { Records } from '@cahier/core/study/records';
import { type Settings, settingOf } from '@cahier/core/study/settings';
import { NavigationContext } from 'expo-router/react-navigation';
import { use, useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useDevice, useDeviceState } from '../device-context';

/** A screen that is not focused does not render again for a change of records until it is. */
export function useRecords(): Records;
/** Renders again only when the selection, or one of its members, changes. Its members must not be built anew. */
export function useRecords<Selection>(select: (records: Records) => Selection): Selection;
export function useRecords(select = (records: Records): unknown => records): unknown {
  const { store } = useDevice();
  const navigation = use(NavigationContext);
  // The tabs and the chapter stay mounted under an exercise, and would otherwise render after every answer.
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      const unsubscribeFromStore = store.subscribe(({ study }, previous) => {
        if (study.records !== previous.study.records && (navigation?.isFocused() ?? true)) onChange();
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromStore();
      };
    },
    [store, navigation],
  );
  const selectShallow = useShallow(select);
  return useSyncExternalStore(subscribe, () => selectShallow(store.getState().study.records));
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useDeviceState((state) => settingOf(state.study.records, name));
}
