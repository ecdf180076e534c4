import type { Exercise, Field, Response } from '../content/items.ts';
import { EMPTY_ENTRY } from '../keypad/entry.ts';
import { areChoicesRight } from '../practice/check-reply.ts';
import { judgeLine, type Remark } from '../practice/judge-line.ts';
import { type FieldReply, fieldReply, isFieldRight, lineText, type Reply } from '../practice/reply.ts';
import type { Change } from '../study/changes.ts';
import type { ExamMarks } from '../study/records.ts';
import { type AskedQuestion, askedIn, isAnswered } from './answers.ts';
import { LANGUAGE_LEVEL_POINTS, LANGUAGE_POINTS } from './blueprints.ts';
import { exercisesOf, type Paper } from './paper.ts';
import { addMarks, shareOfPoints, sumPoints } from './points.ts';
import type { Sitting } from './sitting.ts';

/** With this share of its checked points, an exercise counts as a success for its skills. */
const SUCCESS_SHARE = 0.75;

/** Judges every answer, once and for all. `changes` records the attempt, and what it shows of each skill. */
export function handIn(paper: Paper, before: Sitting, now: number): { sitting: Sitting; changes: Change[] } {
  const judged = exercisesOf(paper)
    .flatMap((exercise) => askedIn(exercise, before))
    .map(({ key, question: { response }, reply }) => [key, response ? judge(response, reply) : reply] as const);
  const endsAt = Math.max(before.startedAt, Math.min(now, before.endsAt));
  const sitting: Sitting = { ...before, stage: 'marking', endsAt, page: 0, replies: Object.fromEntries(judged) };
  const evidence = [
    ...paper.automatisms.flatMap((exercise) => evidenceOf(exercise, sitting, paper.seed)),
    ...paper.problems.flatMap((exercise) => evidenceOf(exercise, sitting)),
  ];
  return { sitting, changes: [recordMarks(paper, sitting), ...evidence] };
}

function judge(response: Response, reply: Reply): Reply {
  if (response.kind !== 'typed') return { ...reply, mark: areChoicesRight(response, reply) ? 'right' : 'wrong' };
  const fields = response.fields.map((field, index) => [index, judgeField(field, fieldReply(reply, index))] as const);
  return { ...reply, fields: Object.fromEntries(fields) };
}

function judgeField(field: Field, written: FieldReply): FieldReply {
  const { tokens } = written.entry;
  if (tokens.length === 0) return written;
  const judged = judgeLine(field, [], lineText(field, tokens));
  // There is no asking again once the paper is in.
  const remark: Remark = judged.status === 'again' ? { status: 'wrong', reason: judged.reason } : judged;
  return { lines: [{ tokens, remark }], entry: EMPTY_ENTRY };
}

/** An exercise left blank may be one that the class has not reached, so it shows nothing. */
function evidenceOf(exercise: Exercise, sitting: Sitting, seed?: number): Change[] {
  const marks = exerciseMarks(exercise, sitting);
  if (marks.checked.outOf === 0 || !askedIn(exercise, sitting).some(isAnswered)) return [];
  const verdict = isSuccess(marks) ? 'correct' : 'wrong';
  return [{ type: 'recordAttempt', itemId: exercise.id, skills: exercise.skills, seed, verdict, aided: false }];
}

export function isSuccess({ checked }: ExamMarks): boolean {
  return checked.points >= SUCCESS_SHARE * checked.outOf;
}

function checkedPoints({ question: { response, points = 0 }, reply }: AskedQuestion): number {
  if (response?.kind !== 'typed') return reply.mark === 'right' ? points : 0;
  const right = response.fields.filter((_, index) => isFieldRight(fieldReply(reply, index)));
  return shareOfPoints(points, right.length, response.fields.length);
}

export function questionMarks(asked: AskedQuestion, { ticked }: Pick<Sitting, 'ticked'>): ExamMarks {
  const { points = 0, rubric } = asked.question;
  const criteria = rubric.map((criterion) => criterion.points);
  const met = criteria.filter((_, index) => ticked[asked.key]?.includes(index));
  return {
    checked: { points: checkedPoints(asked), outOf: points },
    selfMarked: { points: sumPoints(met), outOf: sumPoints(criteria) },
  };
}

function exerciseMarks(exercise: Exercise, sitting: Sitting): ExamMarks {
  return addMarks(askedIn(exercise, sitting).map((asked) => questionMarks(asked, sitting)));
}

/** The marks as they stand. The language points belong to no part, and count as self-marked. */
export function recordMarks(paper: Paper, sitting: Sitting): Extract<Change, { type: 'markExam' }> {
  const { blueprint, seed } = paper;
  const parts = exercisesOf(paper).map((exercise) => ({ itemId: exercise.id, ...exerciseMarks(exercise, sitting) }));
  const levels = Object.values(sitting.language).map((level) => LANGUAGE_LEVEL_POINTS[level] ?? 0);
  const language = {
    checked: { points: 0, outOf: 0 },
    selfMarked: { points: sumPoints(levels), outOf: LANGUAGE_POINTS },
  };
  return {
    type: 'markExam',
    attempt: {
      id: sitting.id,
      grade: blueprint.grade,
      blueprintId: blueprint.id,
      seed,
      parts,
      ...addMarks([...parts, language]),
      durationSeconds: Math.round((sitting.endsAt - sitting.startedAt) / 1000),
    },
  };
}
