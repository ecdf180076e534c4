import type { Field, Response } from '../content/items.ts';
import { EMPTY_ENTRY, type Entry } from '../keypad/entry.ts';
import { entryText } from '../keypad/print-entry.ts';
import type { Remark } from './judge-line.ts';

export interface WrittenLine {
  tokens: string[];
  remark: Remark;
}

export interface FieldReply {
  lines: WrittenLine[];
  entry: Entry;
  /** Why the entry was handed back. The next key clears it. */
  remark?: Remark;
}

/** All that a student has put down for one response. Plain JSON, so that it survives a restart. */
export interface Reply {
  /** By the field's index. A field that was never touched is absent. */
  fields: Record<number, FieldReply>;
  /** The field that the keypad writes in. */
  focus: number;
  chosen: number[];
  truth?: boolean;
  /** The verdict on the choices as they stand. Changing one clears it. */
  mark?: 'right' | 'wrong';
}

export const EMPTY_REPLY: Reply = { fields: {}, focus: 0, chosen: [] };

/** The focus of a reply that shares its page with the one in hand: it takes taps, but no keys. */
export const NO_FOCUS = -1;

const UNTOUCHED: FieldReply = { lines: [], entry: EMPTY_ENTRY };

export function fieldReply(reply: Reply, index = reply.focus): FieldReply {
  return reply.fields[index] ?? UNTOUCHED;
}

export function withField(reply: Reply, field: FieldReply): Reply {
  return { ...reply, fields: { ...reply.fields, [reply.focus]: field } };
}

export function editEntry(reply: Reply, edit: (entry: Entry) => Entry): Reply {
  const { lines, entry } = fieldReply(reply);
  return withField(reply, { lines, entry: edit(entry) });
}

/** The same response, with no lines of working. */
export function finalAnswersOnly<Text>(response: Response<Text>): Response<Text> {
  if (response.kind !== 'typed') return response;
  return { ...response, fields: response.fields.map(({ start, ...field }) => field) };
}

export function choose(response: Response<unknown>, reply: Reply, index: number): Reply {
  const chosen = response.kind === 'multiple' ? toggled(reply.chosen, index) : [index];
  return { ...reply, chosen, mark: undefined };
}

export function toggled<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function isFieldRight({ lines }: FieldReply): boolean {
  return lines.at(-1)?.remark.status === 'right';
}

export function lineText(field: Field<unknown>, tokens: string[]): string {
  return field.spec.kind === 'python' ? tokens.join('').trim() : entryText(tokens);
}

/** What stands as a field's answer: the entry, or else the last line. */
export function latestText(field: Field<unknown>, { lines, entry }: FieldReply): string {
  return lineText(field, entry.tokens.length > 0 ? entry.tokens : (lines.at(-1)?.tokens ?? []));
}

/** The reply in a few characters, for the records. Choices go by their place in the source, from 1. */
export function replyText(response: Response<unknown>, reply: Reply): string {
  if (response.kind === 'typed')
    return response.fields.map((field, index) => latestText(field, fieldReply(reply, index))).join(' ; ');
  const truth = reply.truth === undefined ? [] : [reply.truth ? 'vrai' : 'faux'];
  return [...truth, ...reply.chosen.map((index) => index + 1)].join(' ; ');
}
