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

const EQUALS = /^(=|≈|\\to|\\mapsto|\\in)$/;
const UNIT =
  /^ (?:[ck]?m|s|h|min|k?g|\w*metres?|ans|annees|euros|secondes|minutes|heures|jours|degres|unites)\b(?!')|^ ?€/;
const NUMBERS = /\d+(?:,\d+)?/g;
const NEGATIVE_NUMBERS = /[-−] ?\d+(?:,\d+)?/g;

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
  const values = texts.flatMap((text) => valuesOf(readMentions(text ?? '')));
  const written = [
    ...values.flatMap((value) => measureOf(value) ?? []),
    ...values.map(({ typed }) => typed),
    ...lines.flatMap((line) => [line, ...line.split(/\bou\b|\bet\b/), ...line.split(/\bou\b|\bet\b|[=≈;{}]/)]),
  ];
  return new Set(written.flatMap((typed) => [spellingOf(typed), ...extractNumbers(typed)]));
}

/** `x − 3` contains both 3 and −3. The number −3 contains only itself. */
function extractNumbers(typed: string): string[] {
  if (/^-[\d,]+$/.test(spellingOf(typed))) return [];
  return [...(typed.match(NUMBERS) ?? []), ...(typed.match(NEGATIVE_NUMBERS) ?? []).map(spellingOf)];
}

/** What the student wrote, in their working or in their message. */
export function writtenByStudent({ current, message }: Situation): Known {
  return knownFrom(
    [message],
    current.lines.flat().map(({ text }) => text),
  );
}

/** A value with the initial of the unit that follows it, if one does: "5m" for "5 m" and for "cinq mètres". */
export function measureOf({ typed, mention: { after } }: Value): string | undefined {
  return UNIT.test(after) ? spellingOf(typed) + after.trim().charAt(0) : undefined;
}

export function countNumbers(typed: string): number {
  return typed.match(NUMBERS)?.length ?? 0;
}
