import type { QuizQuestion } from '../content/items.ts';
import type { Change } from '../study/changes.ts';
import type { QuizAnswer } from '../study/records.ts';
import { checkReply, type Outcome } from './check-reply.ts';
import { EMPTY_REPLY, finalAnswersOnly, type Reply, replyText } from './reply.ts';

export const QUIZ_RUN_FORMAT = 1;

/** A quiz under way. Its questions are frozen when it starts, and kept beside it. */
export interface QuizRun {
  chapterId: string;
  chapterVersion: number;
  isRetry: boolean;
  /** Shuffles the choices. */
  seed: number;
  /** The question on screen. One past the last on the end screen. */
  position: number;
  answers: QuizAnswer[];
  reply: Reply;
}

export function startQuiz(quiz: Pick<QuizRun, 'chapterId' | 'chapterVersion' | 'isRetry' | 'seed'>): QuizRun {
  return { ...quiz, position: 0, answers: [], reply: EMPTY_REPLY };
}

/** A quiz gives one try, so it takes final answers only: a slip in a line of working must not cost the point. */
export function withoutWorking(question: QuizQuestion): QuizQuestion {
  return { ...question, response: finalAnswersOnly(question.response) };
}

/** Checks the reply on screen. `changes` is what to record: the attempt at the whole quiz comes with its last answer. */
export function answerQuiz(
  run: QuizRun,
  questions: QuizQuestion[],
): { run: QuizRun; outcome: Outcome; changes: Change[] } {
  const question = questions[run.position];
  if (!question || run.answers.length > run.position) return { run, outcome: 'open', changes: [] };
  const { reply, outcome } = checkReply(question.response, run.reply);
  if (outcome === 'open') return { run: { ...run, reply }, outcome, changes: [] };

  const { chapterId, chapterVersion, isRetry } = run;
  const correct = outcome === 'right';
  const answers = [...run.answers, { questionId: question.id, given: replyText(question.response, reply), correct }];
  const changes: Change[] = [
    {
      type: 'recordAttempt',
      itemId: question.id,
      skills: question.skills,
      verdict: correct ? 'correct' : 'wrong',
      aided: isRetry,
    },
  ];
  if (answers.length === questions.length)
    changes.push({ type: 'finishQuiz', chapterId, chapterVersion, isRetry, answers });
  return { run: { ...run, reply, answers }, outcome, changes };
}

export function nextQuestion(run: QuizRun): QuizRun {
  return { ...run, position: run.answers.length, reply: EMPTY_REPLY };
}
