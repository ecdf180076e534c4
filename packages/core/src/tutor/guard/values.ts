import type { Chain } from '@cahier/maths/tex/split-chains';
import type { Situation } from '../situation.ts';
import { type Mention, readMentions } from './mentions.ts';
import { asTyped, chainAsTyped, spellingOf } from './notation.ts';

/** Something in a text that could be typed as an answer. */
export interface Value {
  typed: string;
  /** What its formula says that it equals: `A` and `2 + 3` for the 5 of `A = 2 + 3 = 5`. */
  names: string[];
  /** It is a side of an inequality or the start of a calculation, which states no result. */
  isOperand: boolean;
  mention: Mention;
}

/** Spellings that are no news to the student. */
export type Known = Set<string>;

const EQUALS = /^(=|≈|\\to|\\in)$/;
const NUMBERS = /\d+(?:,\d+)?/g;

export function valuesOf(mentions: Mention[]): Value[] {
  return mentions.flatMap((mention) => mention.chains.flatMap((chain) => valuesOfChain(chain, mention)));
}

function valuesOfChain(chain: Chain, mention: Mention): Value[] {
  const { members, relations } = chain;
  const typed = members.map(asTyped);
  const values = typed.map((member, index) => {
    const isResult = EQUALS.test(relations[index - 1] ?? '');
    const isOperand = !isResult && relations.length > 0;
    return { typed: member, names: isResult ? typed.slice(0, index) : [], isOperand, mention };
  });
  if (relations.length === 0) return values;
  // An equation or an inequality may be the answer as a whole, or once the calculation in its middle is left out.
  const ends = { members: [members[0] ?? '', members.at(-1) ?? ''], relations: relations.slice(0, 1) };
  const wholes = new Set([chain, ends].map(chainAsTyped));
  return [...values, ...[...wholes].map((whole) => ({ typed: whole, names: [], isOperand: false, mention }))];
}

/** Every formula, member and number of these Markdown texts and typed lines. */
export function knownFrom(texts: (string | undefined)[], lines: string[] = []): Known {
  const written = [
    ...texts.flatMap((text) => valuesOf(readMentions(text ?? ''))).map(({ typed }) => typed),
    ...lines.flatMap((line) => [line, ...line.split(/\bou\b|\bet\b/), ...line.split(/\bou\b|\bet\b|[=≈;{}]/)]),
  ];
  return new Set(written.flatMap((typed) => [spellingOf(typed), ...(typed.match(NUMBERS) ?? [])]));
}

/** What the student wrote, in their working or in their message. */
export function writtenByStudent({ current, message }: Situation): Known {
  return knownFrom(
    [message],
    current.lines.flat().map(({ text }) => text),
  );
}

export function countNumbers(typed: string): number {
  return typed.match(NUMBERS)?.length ?? 0;
}
