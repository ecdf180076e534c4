import { SESSION_RUN_FORMAT, type SessionRun, startRun } from '@cahier/core/coach/session-run';
import type { Step } from '@cahier/core/coach/steps';
import type { Student } from '@cahier/core/coach/student';
import { router } from 'expo-router';
import { useDraft } from '../../data/drafts/use-draft';
import { newSeed } from '../answer/new-seed';
import { type SessionKind, sessionHref } from './links';

export function useStoredRun(kind: SessionKind): ReturnType<typeof useDraft<SessionRun>> {
  return useDraft<SessionRun>(`session/${kind}`, SESSION_RUN_FORMAT);
}

interface TodaysRun {
  loaded: boolean;
  /** Begun today on this device, finished or not. */
  run: SessionRun | undefined;
  start: (steps: Step[]) => void;
  resume: () => void;
}

export function useRun(kind: SessionKind, student: Student): TodaysRun {
  const { loaded, draft, setDraft } = useStoredRun(kind);
  const resume = () => router.navigate(sessionHref(kind));
  return {
    loaded,
    run: draft?.day === student.today ? draft : undefined,
    resume,
    start(steps) {
      setDraft(startRun(student, steps, newSeed()));
      resume();
    },
  };
}
