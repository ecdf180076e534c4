import type { IncorrectReason, Judgement, UnreadableReason, WrongFormReason } from './reasons.ts';
import type { Verdict } from './spec.ts';

export const CORRECT: Judgement = { verdict: 'correct' };
export const INCORRECT: Judgement = { verdict: 'incorrect' };
export const UNDECIDED: Judgement = { verdict: 'undecided' };

export const incorrect = (reason: IncorrectReason): Judgement => ({ verdict: 'incorrect', reason });
export const wrongForm = (reason: WrongFormReason): Judgement => ({ verdict: 'wrongForm', reason });
export const unreadable = (reason: UnreadableReason): Judgement => ({ verdict: 'unreadable', reason });

export const BY_EQUALITY = { equal: CORRECT, different: INCORRECT, undecided: UNDECIDED };

const SEVERITY: Record<Verdict, number> = { correct: 0, wrongForm: 1, undecided: 2, unreadable: 3, incorrect: 4 };

/** The judgement of a whole, from those of its parts. */
export function worstOf(judgements: Judgement[]): Judgement {
  return judgements.reduce((worst, one) => (SEVERITY[one.verdict] > SEVERITY[worst.verdict] ? one : worst), CORRECT);
}

/** The judgement of a part that may match any of several. */
export function bestOf(judgements: Judgement[]): Judgement {
  return judgements.reduce((best, one) => (SEVERITY[one.verdict] < SEVERITY[best.verdict] ? one : best), INCORRECT);
}
