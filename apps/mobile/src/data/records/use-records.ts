import type { Records } from '@cahier/core/study/records';
import { type Settings, settingOf } from '@cahier/core/study/settings';
import { useDeviceFields, useDeviceState } from '../device-context';

export function useRecords(): Records;
/** Renders again only when the selection, or one of its members, changes. Its members must not be built anew. */
export function useRecords<Selection>(select: (records: Records) => Selection): Selection;
export function useRecords(select = (records: Records): unknown => records): unknown {
  return useDeviceFields((state) => select(state.study.records));
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useDeviceState((state) => settingOf(state.study.records, name));
}
