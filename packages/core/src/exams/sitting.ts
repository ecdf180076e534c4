import type { Reply } from '../practice/reply.ts';
import type { LanguageCriterion } from './blueprints.ts';
import type { Paper } from './paper.ts';

export const SITTING_FORMAT = 1;

/** A student's work on a paper. Plain JSON, so that it survives a restart. */
export interface Sitting {
  /** That of the attempt which it becomes. */
  id: string;
  stage: 'writing' | 'marking' | 'marked';
  startedAt: number;
  /** The clock runs on while the app is closed, as it would in the exam room. */
  endsAt: number;
  /** The index of the page on screen. */
  page: number;
  /** By question key. */
  replies: Record<string, Reply>;
  /** By question key, the criteria that the student says they met. */
  ticked: Record<string, number[]>;
  /** Each is an index into the levels of the grid. */
  language: Partial<Record<LanguageCriterion, number>>;
}

export function startSitting(id: string, { blueprint }: Paper, now: number): Sitting {
  const times = { startedAt: now, endsAt: now + blueprint.minutes * 60_000 };
  return { id, stage: 'writing', ...times, page: 0, replies: {}, ticked: {}, language: {} };
}

export function secondsLeft({ startedAt, endsAt }: Pick<Sitting, 'startedAt' | 'endsAt'>, now: number): number {
  return Math.max(0, Math.ceil((endsAt - Math.max(now, startedAt)) / 1000));
}
