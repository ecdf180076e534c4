import { checkAnswer } from '@cahier/maths/answers/check-answer';
import type { Exercise, ExerciseQuestion, Field, Response } from '../content/items.ts';
import type { Remark } from '../practice/judge-line.ts';
import { EMPTY_REPLY, fieldReply, latestText, type Reply, withField } from '../practice/reply.ts';
import type { Blueprint, LanguageCriterion } from './blueprints.ts';
import type { Paper } from './paper.ts';

export const SITTING_FORMAT = 1;

/** A student's work on a paper. Plain JSON, so that it survives a restart. */
export interface Sitting {
  /** That of the attempt which it becomes. */
  id: string;
  blueprintId: Blueprint['id'];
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

export interface AskedQuestion {
  key: string;
  question: ExerciseQuestion;
  reply: Reply;
}

export function startSitting(id: string, { blueprint }: Paper, now: number): Sitting {
  const times = { startedAt: now, endsAt: now + blueprint.minutes * 60_000 };
  return { id, blueprintId: blueprint.id, stage: 'writing', ...times, page: 0, replies: {}, ticked: {}, language: {} };
}

export function secondsLeft({ startedAt, endsAt }: Pick<Sitting, 'startedAt' | 'endsAt'>, now: number): number {
  return Math.max(0, Math.ceil((endsAt - Math.max(now, startedAt)) / 1000));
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

export function exercisesOf({ automatisms, problems }: Paper): Exercise[] {
  return [...automatisms, ...problems];
}

export function isAnswered({ question: { response }, reply }: AskedQuestion): boolean {
  if (response?.kind !== 'typed') return reply.chosen.length > 0 || reply.truth !== undefined;
  return response.fields.some((field, index) => latestText(field, fieldReply(reply, index)) !== '');
}

/** Says nothing of a wrong form, which would tell that the value is right. */
function whyUnreadable(field: Field, reply: Reply, index: number): Remark | undefined {
  const text = latestText(field, fieldReply(reply, index));
  if (text === '') return undefined;
  const { verdict, reason } = checkAnswer(field.spec, text);
  return verdict === 'unreadable' || verdict === 'undecided' ? { status: 'again', reason } : undefined;
}

export function isUnreadable(response: Response | undefined, reply: Reply): boolean {
  return response?.kind === 'typed' && response.fields.some((field, index) => whyUnreadable(field, reply, index));
}

/** Leaves the field in hand for the next one, unless it cannot be read. `isDone` once the last is left. */
export function confirmEntry(response: Response, reply: Reply): { reply: Reply; isDone: boolean } {
  const fields = response.kind === 'typed' ? response.fields : [];
  const field = fields[reply.focus];
  const remark = field && whyUnreadable(field, reply, reply.focus);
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
