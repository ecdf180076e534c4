import type { ExerciseBody, ItemSummary } from '../content/items.ts';
import type { Change } from '../study/changes.ts';
import { type Evidence, isAchieved, isSettled, NO_WORK, type QuestionWork } from './question-work.ts';

export const EXERCISE_WORK_FORMAT = 1;

export interface ExerciseWork {
  /** The question in hand. One past the last once the student has been through them all. */
  current: number;
  /** By the question's index. A question that was never touched is absent. */
  questions: Record<number, QuestionWork>;
}

export const NO_EXERCISE_WORK: ExerciseWork = { current: 0, questions: {} };

export function workOn(work: ExerciseWork, index = work.current): QuestionWork {
  return work.questions[index] ?? NO_WORK;
}

export function withQuestionWork(work: ExerciseWork, question: QuestionWork): ExerciseWork {
  return { ...work, questions: { ...work.questions, [work.current]: question } };
}

export function isFinished({ questions }: ExerciseBody<unknown>, work: ExerciseWork): boolean {
  return questions.slice(work.current).every((question, offset) => offset === 0 && isSettled(question, workOn(work)));
}

export function countAchieved({ questions }: ExerciseBody<unknown>, work: ExerciseWork): number {
  return questions.filter((question, index) => isAchieved(question, workOn(work, index))).length;
}

/** What to record of one move: its evidence, and the exercise as solved if the move achieves its last question. */
export function changesOfMove(
  item: ExerciseBody<unknown> & Pick<ItemSummary, 'id' | 'type' | 'skills'>,
  { before, after, evidence }: { before: ExerciseWork; after: ExerciseWork; evidence?: Evidence },
): Change[] {
  const { id: itemId, type, skills, questions } = item;
  const isSolved = (work: ExerciseWork) => countAchieved(item, work) === questions.length;
  const changes: Change[] = evidence ? [{ type: 'recordAttempt', itemId, skills, ...evidence }] : [];
  if (type === 'exercise' && isSolved(after) && !isSolved(before))
    changes.push({ type: 'markItem', itemId, state: 'solved' });
  return changes;
}

/** What each question asks for. Saved work holds for as long as this does, whatever else the author corrects. */
export function questionKeys({ questions }: ExerciseBody<unknown>): string[] {
  return questions.map(({ response }) => {
    if (response?.kind === 'typed')
      return JSON.stringify(response.fields.map(({ spec, start }) => [spec.expected, start]));
    return JSON.stringify({ ...response, choices: response?.choices.length });
  });
}

/** Saved work, less that on the questions whose answer has changed since. */
export function resumeWork(
  exercise: ExerciseBody<unknown>,
  saved: { work: ExerciseWork; keys: string[] },
): ExerciseWork {
  const keys = questionKeys(exercise);
  const kept = Object.entries(saved.work.questions).filter(
    ([index]) => keys[Number(index)] === saved.keys[Number(index)],
  );
  return { current: Math.min(saved.work.current, keys.length), questions: Object.fromEntries(kept) };
}
