import { checkAnswer } from '@cahier/maths/answers/check-answer';
import { readAnswer, readAsTyped } from '@cahier/maths/answers/read-answer';
import type { AnswerSpec } from '@cahier/maths/answers/spec';
import { toText } from '@cahier/maths/print/to-text';
import { infinitySign } from '@cahier/maths/tree/shapes';
import { childrenOf, nodesOf } from '@cahier/maths/tree/walk';
import type { Situation } from '../situation.ts';
import type { Mention } from './mentions.ts';
import { spellingOf } from './notation.ts';
import { type Secret, secretsOf } from './secrets.ts';
import { isQuoted, isStated, isStatedAsAnswer } from './statements.ts';
import { type Value, valuesOf } from './values.ts';

/** Values that any explanation may hold by chance. */
const COMMONPLACE = /^[-+]?(\d|10|inf|[a-z]|pi|1\/2|ℝ)$/;
const RELATION = /[=≈<>≤≥]/;
/** How much longer than the answer another form may be. Beyond that, it is a calculation still to be done. */
const SPARE_NODES = 2;
const RANGE = /\b(entre|jusqu|compris|exclu|inclu|superieur|inferieur|plus (grand|petit)|depass|au plus)/;

/** The pieces of a reply that give away a typed answer. */
export function findLeaks(situation: Situation, mentions: Mention[]): string[] {
  const values = valuesOf(mentions);
  return secretsOf(situation)
    .flatMap((secret) => [...findWhole(secret, values), ...findInParts(secret, values)])
    .map(({ mention }) => mention.tex);
}

function findWhole(secret: Secret, values: Value[]): Value[] {
  return values.filter((value) => {
    const likeness = compare(secret.spec, value.typed);
    if (!likeness) return false;
    const spelling = spellingOf(value.typed);
    const isKnown = secret.known.has(spelling) || secret.known.has(spelling.replace(/^-(?=[\d,]+$)/, ''));
    if (likeness === 'otherForm' && (isKnown || !secret.isCurrent)) return false;
    if (isKnown || COMMONPLACE.test(spelling)) return isStatedAsAnswer(value, secret);
    // The `3 − 1` of another calculation is no leak of the answer 2.
    if (COMMONPLACE.test(spellingOf(secret.spec.expected))) return isStatedAsAnswer(value, secret);
    return secret.isCurrent || !value.mention.inExample;
  });
}

function compare(spec: AnswerSpec, typed: string): 'accepted' | 'otherForm' | undefined {
  const { kind } = spec;
  const takesRelation = kind === 'interval' || kind === 'equation' || kind === 'python';
  if (kind === 'sign' || (RELATION.test(typed) && !takesRelation)) return undefined;
  // The elements of a set are looked for one by one.
  if (kind === 'set' && !/[{∅ℝ[\]]/.test(typed)) return undefined;
  const given = kind === 'python' ? typed.replaceAll('×', '*').replace(/(?<=\d),(?=\d)/g, '.') : typed;
  const { verdict, reason } = checkAnswer(spec, given);
  if (verdict === 'correct') return 'accepted';
  if (verdict !== 'wrongForm' || reason?.code === 'notSolved') return undefined;
  return sizeOf(spec, typed) <= sizeOf(spec, spec.expected) + SPARE_NODES ? 'otherForm' : undefined;
}

function sizeOf(spec: AnswerSpec, typed: string): number {
  const reading = readAsTyped(typed, spec);
  return reading.ok ? nodesOf(reading.tree).filter(({ type }) => type !== 'group').length : 0;
}

/** One solution of an equation, the coordinates of a point one by one, or the bounds of an interval in a sentence. */
function findInParts(secret: Secret, values: Value[]): Value[] {
  const reading = readAnswer(secret.spec.expected, secret.spec);
  if (!reading.ok || !secret.isCurrent) return [];
  const parts = childrenOf(reading.tree)
    .filter((part) => infinitySign(part) === 0)
    .map((part): AnswerSpec => ({ kind: 'number', form: 'calculated', expected: toText(part) }));
  const findAll = (candidates: Value[]): Value[] => {
    const found = parts.flatMap((part) => candidates.find(({ typed }) => compare(part, typed) === 'accepted') ?? []);
    return found.length === parts.length ? found : [];
  };

  switch (reading.tree.type) {
    case 'set':
      return parts.flatMap((spec) => findWhole({ ...secret, spec }, values));
    case 'tuple':
      return findAll(values.filter((value) => isStated(value, secret) && !isDatum(value, secret)));
    case 'interval': {
      const bounds = findAll(values.filter((value) => isBound(value) && !isQuoted(value, secret)));
      // "Supérieur à 0" is said of too many things.
      return bounds.length > 1 ? bounds : bounds.filter(({ typed }) => !secret.known.has(spellingOf(typed)));
    }
    default:
      return [];
  }
}

/** `x_A = 3`, where the question is about another point. */
function isDatum({ names: [name = ''] }: Value, { names }: Secret): boolean {
  const point = /^[xyz]([a-z])$/.exec(spellingOf(name))?.[1];
  return point !== undefined && !names.has(point);
}

function isBound({ isOperand, names, mention }: Value): boolean {
  if (mention.inExample || names.length > 0) return false;
  if (!isOperand) return RANGE.test(mention.before + mention.after);
  return mention.chains.some(({ members }) => members.some((member) => /^[a-z]$/.test(member)));
}
