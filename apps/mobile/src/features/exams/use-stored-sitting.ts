import { SITTING_FORMAT, type Sitting } from '@cahier/core/exams/sitting';
import { SITTING_KEY } from '../../data/drafts/kept-drafts';
import { useDraft } from '../../data/drafts/use-draft';

/** The work on the last paper started on this device. It changes with each key, so the paper is stored apart. */
export function useStoredSitting(): ReturnType<typeof useDraft<Sitting>> {
  return useDraft<Sitting>(SITTING_KEY, SITTING_FORMAT);
}
