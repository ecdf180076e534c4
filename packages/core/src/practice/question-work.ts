import type { ExerciseQuestion } from '../content/items.ts';
import type { Attempt } from '../study/records.ts';
import { checkReply, type Outcome } from './check-reply.ts';
import { EMPTY_REPLY, type Reply } from './reply.ts';

/** Where a student stands on one question of an exercise. */
export interface QuestionWork {
  reply: Reply;
  isRight: boolean;
  wrongTries: number;
  hintsShown: number;
  stepsShown: number;
  askedTutor: boolean;
  /** The criteria of the rubric that the student says they met. */
  ticked: number[];
}

export const NO_WORK: QuestionWork = {
  reply: EMPTY_REPLY,
  isRight: false,
  wrongTries: 0,
  hintsShown: 0,
  stepsShown: 0,
  askedTutor: false,
  ticked: [],
};

export type Evidence = Pick<Attempt, 'verdict' | 'aided'>;

/** New work, with what it shows of the student's skill when it shows anything. */
export interface Turn {
  work: QuestionWork;
  evidence?: Evidence;
}

export function isAided(work: QuestionWork): boolean {
  return work.askedTutor || work.wrongTries + work.hintsShown + work.stepsShown > 0;
}

export function isSolutionShown(question: ExerciseQuestion<unknown>, work: QuestionWork): boolean {
  return work.stepsShown >= question.steps.length;
}

/** Nothing is left to find: the student has the answer, or has read it. */
export function isSettled(question: ExerciseQuestion<unknown>, work: QuestionWork): boolean {
  return work.isRight || isSolutionShown(question, work);
}

/** Found by the student or, where the app cannot check, marked by them as wholly right. */
export function isAchieved({ response, rubric }: ExerciseQuestion<unknown>, work: QuestionWork): boolean {
  return response ? work.isRight : rubric.length > 0 && work.ticked.length === rubric.length;
}

export function checkWork({ response }: ExerciseQuestion<unknown>, before: QuestionWork): Turn & { outcome: Outcome } {
  if (!response) return { work: before, outcome: 'open' };
  const { reply, outcome } = checkReply(response, before.reply);
  const work = {
    ...before,
    reply,
    isRight: outcome === 'right',
    wrongTries: before.wrongTries + Number(outcome === 'wrong'),
  };
  // Five slips on one question are one failure.
  const counts = outcome === 'right' || (outcome === 'wrong' && before.wrongTries === 0);
  const verdict = outcome === 'right' ? 'correct' : 'wrong';
  return { work, outcome, evidence: counts ? { verdict, aided: isAided(before) } : undefined };
}

/** Before the answer is found, steps come one at a time, and reading the last one is giving up. */
export function revealStep(question: ExerciseQuestion<unknown>, before: QuestionWork): Turn {
  const work = { ...before, stepsShown: before.isRight ? question.steps.length : before.stepsShown + 1 };
  const givesUp = question.response && !work.isRight && work.wrongTries === 0 && isSolutionShown(question, work);
  return { work, evidence: givesUp ? { verdict: 'wrong', aided: true } : undefined };
}
