import { planSession } from '@cahier/core/coach/plan-session';
import type { Step } from '@cahier/core/coach/steps';
import type { Student } from '@cahier/core/coach/student';
import { useMemo } from 'react';
import { useSetting } from '../../data/records/use-records';
import { useRun } from './use-run';

export interface DailySession {
  status: 'loading' | 'ready' | 'underWay' | 'done';
  /** What `open` leads to: the rest of the session under way, or else a new one. */
  steps: Step[];
  open: () => void;
}

export function useDailySession(student: Student): DailySession {
  const minutes = useSetting('sessionMinutes');
  const { loaded, run, start, resume } = useRun('daily', student);
  const steps = useMemo(() => planSession(student, minutes), [student, minutes]);
  if (run && run.remaining.length > 0) return { status: 'underWay', steps: run.remaining, open: resume };
  const status = run && run.done.length > 0 ? 'done' : 'ready';
  return { status: loaded ? status : 'loading', steps, open: () => start(steps) };
}
