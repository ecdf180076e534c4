import type { HelpRequest, ShownWork } from '../api/tutor.ts';
import { readBody } from '../content/body/read-body.ts';
import type { ExerciseQuestion, Field } from '../content/items.ts';
import type { ItemSource } from '../content/source.ts';
import { mapTexts } from '../content/texts.ts';
import { drawDrill } from '../drills/draw-drill.ts';
import { areChoicesRight } from '../practice/check-reply.ts';
import { judgeLine, type Remark } from '../practice/judge-line.ts';
import { EMPTY_REPLY } from '../practice/reply.ts';

export interface JudgedLine {
  text: string;
  remark: Remark;
}

/** A question, with the student's work on it and the checker's verdicts. */
export interface Standing extends ExerciseQuestion<string>, Omit<ShownWork, 'lines'> {
  lines: JudgedLine[][];
  isRight: boolean;
}

/** All that the prompt and the guard know. Its texts are Markdown. */
export interface Situation {
  statement: string;
  earlier: Standing[];
  current: Standing;
  later: Standing[];
  /** What the student asks. */
  message: string;
}

export type Asking = Pick<HelpRequest, 'seed' | 'question' | 'questionIndex' | 'work'>;

export const NOTHING_SHOWN: ShownWork = { lines: [], chosen: [], hintsShown: 0, stepsShown: 0 };

/** Undefined when the item has no such question. `inWords` puts a text's figures into words. */
export function readSituation(
  source: Pick<ItemSource, 'type' | 'body'>,
  { seed, question: message, questionIndex, work }: Asking,
  inWords: (markdown: string) => string,
): Situation | undefined {
  const written = exerciseOf(source, seed);
  if (written === undefined) return undefined;
  const body = mapTexts(readBody('exercise', written).body, ({ text }) => inWords(text));
  if (body.type !== 'exercise') return undefined;
  const standings = body.questions.map((question, index) => judge(question, work[index] ?? NOTHING_SHOWN));
  const [current, ...later] = standings.slice(questionIndex);
  return current && { statement: body.statement, earlier: standings.slice(0, questionIndex), current, later, message };
}

/** The student has neither found the answer nor read it. */
export function isOpen({ isRight, stepsShown, steps }: Standing): boolean {
  return !isRight && stepsShown < steps.length;
}

export function isFound(lines: JudgedLine[] = []): boolean {
  return lines.some(({ remark }) => remark.status === 'right');
}

function exerciseOf({ type, body }: Pick<ItemSource, 'type' | 'body'>, seed?: number): string | undefined {
  if (type === 'exercise') return body;
  if (type !== 'drill' || seed === undefined) return undefined;
  const drawn = drawDrill(body, seed);
  return drawn.problems.length === 0 ? drawn.body : undefined;
}

function judge(question: ExerciseQuestion<string>, work: ShownWork): Standing {
  const { response } = question;
  if (response?.kind === 'typed') {
    const lines = response.fields.map((field, index) => judgeLines(field, work.lines[index] ?? []));
    return { ...question, ...work, lines, isRight: lines.every(isFound) };
  }
  const isRight = response !== undefined && areChoicesRight(response, { ...EMPTY_REPLY, ...work });
  return { ...question, ...work, lines: [], isRight };
}

function judgeLines(field: Field<string>, texts: string[]): JudgedLine[] {
  const sound: string[] = [];
  return texts.map((text) => {
    const remark = judgeLine(field, sound, text);
    if (remark.status === 'follows') sound.push(text);
    return { text, remark };
  });
}
