import { useDeviceState } from './device-context';

/** False with no network, and also when the server could not be reached over it. */
export function useOnline(): boolean {
  return useDeviceState((state) => state.online);
}
