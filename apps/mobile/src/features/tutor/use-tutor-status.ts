import type { Consent, TutorStatus } from '@cahier/core/api/tutor';
import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useApi } from '../../data/api/use-api';
import { useSession } from '../../data/session/use-session';
import { useOnline } from '../../data/use-online';

export const STATUS_QUERIES = { queryKey: ['tutor', 'status'] };

/** Read afresh each time that it becomes wanted: the day, the plan or another device may have changed it. */
export function useTutorStatus(isWanted = true): UseQueryResult<TutorStatus> {
  const api = useApi();
  const online = useOnline();
  const { user, expired } = useSession();
  return useQuery({
    queryKey: [...STATUS_QUERIES.queryKey, user?.id],
    queryFn: ({ signal }) => api.request<TutorStatus>('GET', '/ai/status', { signal }),
    enabled: isWanted && online && user !== null && !expired,
  });
}

/** `null` withdraws the consent. */
export function useChangeConsent(): UseMutationResult<TutorStatus, Error, Consent | null> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.request<TutorStatus>(body ? 'PUT' : 'DELETE', '/ai/consent', { body: body ?? undefined }),
    onSuccess(status) {
      queryClient.setQueriesData(STATUS_QUERIES, status);
      if (!status.hasConsented) queryClient.removeQueries({ queryKey: ['tutor', 'exchanges'] });
    },
    // The provider may have changed since the student read its name.
    onError: () => queryClient.invalidateQueries(STATUS_QUERIES),
  });
}
