import { createRandom, shuffle } from '@cahier/maths/random';
import type { Field, Response } from '../content/items.ts';
import { EMPTY_ENTRY } from '../keypad/entry.ts';
import { judgeLine } from './judge-line.ts';
import { fieldReply, isFieldRight, lineText, type Reply, withField } from './reply.ts';

/** `open`: nothing is won or lost yet, as after a line of working or an unreadable answer. */
export type Outcome = 'right' | 'wrong' | 'open';

export type ChoiceResponse<Text> = Exclude<Response<Text>, { kind: 'typed' }>;

/** The oldest lines give way beyond this. Every line is judged from the start, so none depends on them. */
const MOST_LINES = 24;

export function canCheck(response: Response<unknown>, reply: Reply): boolean {
  if (response.kind === 'typed') return fieldReply(reply).entry.tokens.length > 0;
  if (reply.mark || (response.kind === 'trueFalse' && reply.truth === undefined)) return false;
  return reply.chosen.length > 0 || response.choices.length === 0;
}

export function checkReply(response: Response<unknown>, reply: Reply): { reply: Reply; outcome: Outcome } {
  if (!canCheck(response, reply)) return { reply, outcome: 'open' };
  if (response.kind === 'typed') return checkFocusedField(response.fields, reply);
  const mark = areChoicesRight(response, reply) ? 'right' : 'wrong';
  return { reply: { ...reply, mark }, outcome: mark };
}

/** In the order that they are offered, each with its index in the source. */
export function shuffledChoices<Text>({ choices }: ChoiceResponse<Text>, seed: string): [number, Text][] {
  return shuffle([...choices.entries()], createRandom(seed));
}

export function rightChoices(response: ChoiceResponse<unknown>): number[] {
  if (response.kind === 'multiple') return response.correctIndexes;
  return response.correctIndex === null ? [] : [response.correctIndex];
}

export function areChoicesRight(response: ChoiceResponse<unknown>, { chosen, truth }: Reply): boolean {
  if (response.kind === 'trueFalse' && truth !== response.truth) return false;
  const right = rightChoices(response);
  return chosen.length === right.length && right.every((index) => chosen.includes(index));
}

function checkFocusedField(fields: Field<unknown>[], before: Reply): { reply: Reply; outcome: Outcome } {
  const field = fields[before.focus];
  if (!field) return { reply: before, outcome: 'open' };
  const { lines, entry } = fieldReply(before);
  const earlier = lines.filter((line) => line.remark.status === 'follows').map((line) => lineText(field, line.tokens));
  const remark = judgeLine(field, earlier, lineText(field, entry.tokens));
  if (remark.status === 'again') return { reply: withField(before, { lines, entry, remark }), outcome: 'open' };

  const reply = withField(before, {
    lines: [...lines, { tokens: entry.tokens, remark }].slice(-MOST_LINES),
    entry: EMPTY_ENTRY,
  });
  if (remark.status !== 'right') return { reply, outcome: remark.status === 'wrong' ? 'wrong' : 'open' };
  const focus = fields.findIndex((_, index) => !isFieldRight(fieldReply(reply, index)));
  return focus < 0 ? { reply, outcome: 'right' } : { reply: { ...reply, focus }, outcome: 'open' };
}
