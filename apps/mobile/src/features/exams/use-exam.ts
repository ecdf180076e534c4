import { canOpen } from '@cahier/core/content/access';
import { exercisesOf, type FrozenPaper, freezePaper, type Paper, thawPaper } from '@cahier/core/exams/paper';
import { SITTING_FORMAT, type Sitting, startSitting } from '@cahier/core/exams/sitting';
import { useMemo } from 'react';
import { EXAM_KEY_PREFIX } from '../../data/drafts/kept-drafts';
import { useDraft } from '../../data/drafts/use-draft';
import { useTier } from '../../data/entitlement/use-tier';
import { useNow } from '../../data/use-today';
import { randomId } from '../../platform/random-id';
import { useStoredSitting } from './use-stored-sitting';

export interface Exam {
  paper: Paper;
  sitting: Sitting;
  update: (changed: Partial<Sitting>) => void;
  abandon: () => void;
}

/** The last paper started on this device. Starting another replaces it. */
export function useExam(): { loaded: boolean; exam: Exam | undefined; start: (paper: Paper) => void } {
  const now = useNow();
  const tier = useTier();
  const work = useStoredSitting();
  const frozen = useDraft<{ sittingId: string; paper: FrozenPaper }>(`${EXAM_KEY_PREFIX}paper`, SITTING_FORMAT);
  const paper = useMemo(() => frozen.draft && thawPaper(frozen.draft.paper), [frozen.draft]);
  const sitting = work.draft?.id === frozen.draft?.sittingId ? work.draft : undefined;

  function start(drawn: Paper): void {
    const sittingId = randomId();
    frozen.setDraft({ sittingId, paper: freezePaper(drawn) });
    work.setDraft(startSitting(sittingId, drawn, now()));
  }

  function abandon(): void {
    work.clearDraft();
    frozen.clearDraft();
  }

  const handle = { loaded: work.loaded && frozen.loaded, start, exam: undefined };
  if (!paper || !sitting) return handle;
  // When Premium lapses, a paper under way can still be finished, but its solutions then close.
  if (sitting.stage === 'marked' && !exercisesOf(paper).every((exercise) => canOpen(exercise, tier))) return handle;
  return {
    ...handle,
    exam: { paper, sitting, abandon, update: (changed) => work.setDraft({ ...sitting, ...changed }) },
  };
}
