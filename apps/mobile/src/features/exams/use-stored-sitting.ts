import { SITTING_FORMAT, type Sitting } from '@cahier/core/exams/sitting';
import { useDraft } from '../../data/drafts/use-draft';

/** The work on the last paper started on this device. It changes with each key, so the paper is stored apart. */
export function useStoredSitting(): ReturnType<typeof useDraft<Sitting>> {
  return useDraft<Sitting>('exam/sitting', SITTING_FORMAT);
}
