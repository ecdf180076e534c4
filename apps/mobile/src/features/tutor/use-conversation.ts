import type { Exchange, HelpReply, HelpRequest, TutorStatus } from '@cahier/core/api/tutor';
import type { ExerciseBody } from '@cahier/core/content/items';
import type { ExerciseWork } from '@cahier/core/practice/exercise-work';
import { TUTOR_LIMITS } from '@cahier/core/tutor/limits';
import { showWork } from '@cahier/core/tutor/show-work';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ApiError } from '../../data/api/api-client';
import { useApi } from '../../data/api/use-api';
import { useDraft } from '../../data/drafts/use-draft';
import { useSession } from '../../data/session/use-session';
import { randomId } from '../../platform/random-id';
import { STATUS_QUERIES } from './use-tutor-status';

/** What the student is working on. */
export interface Subject {
  source: { itemId: string; seed?: number };
  exercise: ExerciseBody;
  work: ExerciseWork;
}

export interface Conversation {
  exchanges: Exchange[];
  /** What is typed. It is kept on the device until it has been answered. */
  draft: string;
  setDraft: (text: string) => void;
  /** The question that was sent and has no answer yet. */
  unanswered?: string;
  isWaiting: boolean;
  error: ApiError | null;
  ask: (question: string) => void;
}

export function useConversation({ source, exercise, work }: Subject, canLoad: boolean): Conversation {
  const { itemId: exerciseId, seed } = source;
  const api = useApi();
  const queryClient = useQueryClient();
  const { draft = '', setDraft, clearDraft } = useDraft<string>(`tutor/${exerciseId}`);

  const queryKey = ['tutor', 'exchanges', useSession().user?.id, exerciseId, seed];
  const path = `/ai/exchanges?exerciseId=${exerciseId}${seed === undefined ? '' : `&seed=${seed}`}`;
  const { data: exchanges = [] } = useQuery({
    queryKey,
    queryFn: ({ signal }) => api.request<Exchange[]>('GET', path, { signal }),
    enabled: canLoad,
  });

  const { mutate, variables, isPending, error } = useMutation<HelpReply, ApiError, HelpRequest>({
    mutationFn: (body) => api.request('POST', '/ai/help', { body, timeoutMs: TUTOR_LIMITS.timeoutMs }),
    onSuccess({ questionsLeft, ...exchange }) {
      queryClient.setQueryData<Exchange[]>(queryKey, (all = []) => [
        ...all.filter(({ id }) => id !== exchange.id),
        exchange,
      ]);
      queryClient.setQueriesData<TutorStatus>(STATUS_QUERIES, (status) => status && { ...status, questionsLeft });
      if (exchange.question === draft.trim()) clearDraft();
    },
    onError: () => void queryClient.invalidateQueries(STATUS_QUERIES),
  });

  // A reply that was lost on the way may have come since, with the earlier answers.
  const open = exchanges.some(({ id }) => id === variables?.id) ? undefined : variables;
  const ask = (question: string) => {
    const id = open?.question === question ? open.id : randomId();
    mutate({ id, exerciseId, seed, question, questionIndex: work.current, work: showWork(exercise, work) });
  };
  return {
    exchanges,
    draft,
    setDraft,
    unanswered: open?.question,
    isWaiting: isPending,
    error: open ? error : null,
    ask,
  };
}
