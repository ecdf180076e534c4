import { useDeviceState } from '../device-context';
import type { ApiClient } from './api-client';

/** Signs its requests as the present user. They are cancelled when the account changes. */
export function useApi(): ApiClient {
  return useDeviceState((state) => state.api);
}
