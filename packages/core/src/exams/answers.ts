import { checkAnswer } from '@cahier/maths/answers/check-answer';
import type { Exercise, ExerciseQuestion, Field, Response } from '../content/items.ts';
import type { Remark } from '../practice/judge-line.ts';
import { EMPTY_REPLY, type FieldReply, fieldReply, latestText, type Reply, withField } from '../practice/reply.ts';
import { exercisesOf, type Paper } from './paper.ts';
import type { Sitting } from './sitting.ts';

export interface AskedQuestion {
  key: string;
  question: ExerciseQuestion;
  reply: Reply;
}

/** It also seeds the order of the question's choices, on screen and in print. */
export function questionKey(exercise: Exercise, index: number): string {
  return `${exercise.id}/${index}`;
}

export function askedIn(exercise: Exercise, { replies }: Pick<Sitting, 'replies'>): AskedQuestion[] {
  return exercise.questions.map((question, index) => {
    const key = questionKey(exercise, index);
    return { key, question, reply: replies[key] ?? EMPTY_REPLY };
  });
}

export function isAnswered({ question: { response }, reply }: AskedQuestion): boolean {
  if (response?.kind !== 'typed') return reply.chosen.length > 0 || reply.truth !== undefined;
  return response.fields.some((field, index) => latestText(field, fieldReply(reply, index)) !== '');
}

/** Says nothing of a wrong form, which would tell that the value is right. */
function whyUnreadable(field: Field, written: FieldReply | undefined): Remark | undefined {
  const text = written && latestText(field, written);
  if (!text) return undefined;
  const { verdict, reason } = checkAnswer(field.spec, text);
  return verdict === 'unreadable' || verdict === 'undecided' ? { status: 'again', reason } : undefined;
}

export function isUnreadable(response: Response | undefined, { fields }: Pick<Reply, 'fields'>): boolean {
  return response?.kind === 'typed' && response.fields.some((field, index) => whyUnreadable(field, fields[index]));
}

/** Leaves the field in hand for the next one, unless it cannot be read. `isDone` once the last is left. */
export function confirmEntry(response: Response, reply: Reply): { reply: Reply; isDone: boolean } {
  const fields = response.kind === 'typed' ? response.fields : [];
  const field = fields[reply.focus];
  const remark = field && whyUnreadable(field, fieldReply(reply));
  if (remark) return { reply: withField(reply, { ...fieldReply(reply), remark }), isDone: false };
  const isDone = reply.focus >= fields.length - 1;
  return { reply: isDone ? reply : { ...reply, focus: reply.focus + 1 }, isDone };
}

/** What the student is warned of before handing in. */
export function countLooseEnds(paper: Paper, sitting: Sitting): { blank: number; unreadable: number } {
  const asked = exercisesOf(paper).flatMap((exercise) => askedIn(exercise, sitting));
  return {
    blank: asked.filter((each) => each.question.response && !isAnswered(each)).length,
    unreadable: asked.filter(({ question, reply }) => isUnreadable(question.response, reply)).length,
  };
}
