import { ApiError } from './api/api-client';

/** `offline`: not on the device, and no connection. `missing`: it does not exist, or no longer does. */
type Absence = 'loading' | 'offline' | 'missing' | 'error';

export type Loadable<Data> = ({ status: 'ready'; data: Data } | { status: Absence; data?: undefined }) & {
  retry: () => void;
};

interface Query<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => unknown;
}

/** What is at hand is always shown, even if refreshing it has just failed. */
export function toLoadable<Data>(query: Query<Data>, online: boolean): Loadable<Data> {
  const retry = () => void query.refetch();
  if (query.data !== undefined) return { status: 'ready', data: query.data, retry };
  if (query.isFetching || !query.error) return { status: 'loading', retry };
  if (query.error instanceof ApiError && query.error.status === 404) return { status: 'missing', retry };
  return { status: online ? 'error' : 'offline', retry };
}
