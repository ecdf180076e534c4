import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Device } from './device';
import type { DeviceState } from './device-state';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('Data hooks need a DataProvider above them.');
  return device;
}

/** Renders again when the selected value changes identity. */
export function useDeviceState<Value>(select: (state: DeviceState) => Value): Value {
  return useStore(useDevice().store, select);
}

/** For a selector that builds an object or an array: renders again when one of its members changes. */
export function useDeviceFields<Value>(select: (state: DeviceState) => Value): Value {
  return useDeviceState(useShallow(select));
}
