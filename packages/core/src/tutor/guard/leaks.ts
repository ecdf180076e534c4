import { checkAnswer } from '@cahier/maths/answers/check-answer';
import { readAnswer, readAsTyped } from '@cahier/maths/answers/read-answer';
import type { AnswerSpec } from '@cahier/maths/answers/spec';
import { evaluateFloat } from '@cahier/maths/evaluate/float';
import { toText } from '@cahier/maths/print/to-text';
import { infinitySign, sidesOfEquation, splitOn } from '@cahier/maths/tree/shapes';
import type { Tree } from '@cahier/maths/tree/tree';
import { childrenOf, isConstant, nodesOf } from '@cahier/maths/tree/walk';
import type { Situation } from '../situation.ts';
import type { Mention } from './mentions.ts';
import { spellingOf } from './notation.ts';
import { type Secret, secretsOf } from './secrets.ts';
import { isQuoted, isStated, isStatedAsAnswer } from './statements.ts';
import { type Value, valuesOf } from './values.ts';

/** Values that any explanation may hold by chance. */
const COMMONPLACE = /^[-+]?(\d|10|inf|[a-z]|pi|1\/2|ℝ)$/;
/** The minus of a subtraction is not part of the literal. */
const SIGNED_LITERAL = /(?:(?<![\w)])-)?\d+(?:,\d+)?/g;
const RELATION = /[=≈<>≤≥]/;
/** How much longer than the answer another form may be. Beyond that, it is a calculation still to be done. */
const SPARE_NODES = 2;
/** As in `y = 2(x − 3) − 3`, which leaves the student something to do. */
const UNEXPANDED = /\(\s*x\s*[-+]/;
/** A shorter numerator, such as the `2x − 5` of u′/u, is one step of the solution and not most of it. */
const MIN_NUMERATOR_NODES = 6;
const INTERCEPT = /ordonnee a l'origine[^#]*$/;
const RANGE = /\b(entre|de #? a |jusqu|compris|exclu|inclu|superieur|inferieur|plus (grand|petit)|depass|au plus)/;

/** The pieces of a reply that give away a typed answer. */
export function findLeaks(situation: Situation, mentions: Mention[]): string[] {
  const values = valuesOf(mentions);
  return secretsOf(situation)
    .flatMap((secret) => [
      ...findWhole(secret, values),
      ...findInParts(secret, values),
      ...findEmbedded(secret, values),
    ])
    .map(({ mention }) => mention.tex);
}

function findWhole(secret: Secret, values: Value[]): Value[] {
  return values.filter((value) => {
    const likeness = compare(secret.spec, value.typed) ?? compareLoosely(secret.spec, value.typed);
    if (!likeness) return false;
    const spelling = spellingOf(value.typed);
    const isKnown = secret.known.has(spelling) || secret.known.has(spelling.replace(/^-(?=[\d,]+$)/, ''));
    if (likeness === 'otherForm' && (isKnown || !secret.isCurrent || value.mention.inExample)) return false;
    if (isIntermediateResult(value, secret, likeness)) return false;
    // The `3 − 1` of another calculation is no leak of the answer 2.
    const isCommonplace = [spelling, spellingOf(secret.spec.expected)].some((each) => COMMONPLACE.test(each));
    if (isKnown || isCommonplace) return isStatedAsAnswer(value, secret);
    if (secret.isCurrent) return true;
    // Another question's answer may be part of this one's working, as 2π/3 is of cos(2π/3).
    const isPartOfWorking = [...secret.known].some((known) => known.includes(spellingOf(secret.spec.expected)));
    return !value.mention.inExample && !isPartOfWorking;
  });
}

/** The solution may reach, on its way, `t = 3` before the distance 3, or `E(X) = 12` before the answer −12. */
function isIntermediateResult({ typed, names }: Value, secret: Secret, likeness: 'accepted' | 'otherForm'): boolean {
  const spelling = spellingOf(typed);
  const matches = secret.intermediateResults.filter((result) => spellingOf(result.typed) === spelling);
  if (likeness === 'otherForm') return matches.length > 0 && spellingOf(secret.spec.expected) === `-${spelling}`;
  return matches.some((result) => names.length > 0 && spellingOf(result.names[0] ?? '') === spellingOf(names[0] ?? ''));
}

/** Formulas that use a numeric answer that the student has not seen, as `y = −2x + 5` uses the slope −2. */
function findEmbedded({ spec, known, isCurrent }: Secret, values: Value[]): Value[] {
  if (spec.kind !== 'number' || !isCurrent) return [];
  const isAnswer = (literal: string): boolean =>
    !/^(\d|10)$/.test(literal) && !known.has(literal) && compare(spec, literal) === 'accepted';
  return values.filter(
    ({ typed, mention }) => !mention.inExample && typed.replaceAll(' ', '').match(SIGNED_LITERAL)?.some(isAnswer),
  );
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
  if (kind === 'equation' && UNEXPANDED.test(typed)) return undefined;
  // An expanded form still has to be factored.
  if ((spec.form === 'factored' || spec.form === 'canonical') && !/\([^()]*[-+]/.test(typed)) return undefined;
  if (isCoarseRounding(spec, typed)) return undefined;
  return sizeOf(spec, typed) <= sizeOf(spec, spec.expected) + SPARE_NODES ? 'otherForm' : undefined;
}

/** Matches what the checker refuses and a student converts at once: 25 % for 25, 0,4 for −0,4, or 0,97 for ln(7)/2. */
function compareLoosely(spec: AnswerSpec, typed: string): 'accepted' | 'otherForm' | undefined {
  if (typed.endsWith('%')) return compare(spec, typed.slice(0, -1)) ?? compareLoosely(spec, typed.slice(0, -1));
  const [digits, decimals = ''] = /(?<=^-?)\d+(?:,(\d+))?$/.exec(spellingOf(typed)) ?? [];
  const reading = readAnswer(spec.expected, spec);
  if (spec.kind !== 'number' || !reading.ok || digits === undefined || COMMONPLACE.test(digits)) return undefined;
  const error = Math.abs(Math.abs(evaluateFloat(reading.tree)) - Number(digits.replace(',', '.')));
  if (isSamePercentage(spec, digits)) return 'otherForm';
  const mayBeRounded = decimals.length > 1 && !/^-?[\d,]+$/.test(spec.expected);
  return error <= (mayBeRounded ? 0.5 * 10 ** -decimals.length : 1e-12) ? 'otherForm' : undefined;
}

/** 0,4 is a rounding of 0,432, but with under three significant digits it is more likely another number. */
function isCoarseRounding(spec: AnswerSpec, typed: string): boolean {
  const hasFewDigits = /^-?(0,0*)?\d,?\d?$/.test(spellingOf(typed));
  return hasFewDigits && checkAnswer({ kind: 'number', expected: spec.expected }, typed).verdict !== 'correct';
}

/** 56 for the proportion 0,56, or 0,6 for 60 %. */
function isSamePercentage({ expected, unit }: AnswerSpec, digits: string): boolean {
  if (unit !== '%' && !/^0,\d\d+$/.test(expected)) return false;
  const converted = unit === '%' ? `${digits} × 100` : `${digits} / 100`;
  return checkAnswer({ kind: 'number', form: 'any', expected }, converted).verdict === 'correct';
}

function sizeOf(spec: AnswerSpec, typed: string): number {
  const reading = readAsTyped(typed, spec);
  return reading.ok ? nodesOf(reading.tree).filter(({ type }) => type !== 'group').length : 0;
}

/** One solution of several, a numerator, the a of `ln a`, each coordinate of a point, or the bounds of an interval. */
function findInParts(secret: Secret, values: Value[]): Value[] {
  const reading = readAnswer(secret.spec.expected, secret.spec);
  if (!reading.ok || !secret.isCurrent) return [];
  if (reading.tree.type === 'compare') return findRightSide(secret, reading.tree, values);
  const parts = splitOn(reading.tree, 'union')
    .flatMap(childrenOf)
    .filter((part) => infinitySign(part) === 0)
    .map((part): AnswerSpec => ({ kind: 'number', form: 'calculated', expected: toText(part) }));
  const findAll = (candidates: Value[]): Value[] => {
    const found = parts.flatMap((part) => candidates.find(({ typed }) => compare(part, typed) === 'accepted') ?? []);
    return found.length === parts.length ? found : [];
  };

  switch (reading.tree.type) {
    case 'set':
      return parts.flatMap((spec) => findWhole({ ...secret, spec }, values));
    case 'divide': {
      const numerator = reading.tree.left;
      if (isConstant(numerator) || nodesOf(numerator).length < MIN_NUMERATOR_NODES) return [];
      return findWhole(
        { ...secret, spec: { kind: 'expression', form: 'expanded', expected: toText(numerator) } },
        values,
      );
    }
    case 'call':
      return findAll(
        values.filter(
          (value) => value.names.some((name) => secret.names.has(spellingOf(name))) && isStated(value, secret),
        ),
      );
    case 'tuple':
      return findAll(values.filter((value) => isStated(value, secret) && !isDatum(value, secret)));
    case 'union':
    case 'interval': {
      const bounds = findAll(values.filter((value) => isBound(value) && !isQuoted(value, secret)));
      // "Supérieur à 0" is said of too many things.
      return bounds.length > 1
        ? bounds
        : bounds.filter(
            ({ typed, mention }) => mention.before.includes('solution') || !secret.known.has(spellingOf(typed)),
          );
    }
    default:
      return [];
  }
}

/** Of `y = 2x − 9`: the expression alone, or its constant term by name. */
function findRightSide(secret: Secret, equation: Tree, values: Value[]): Value[] {
  const [left, right] = sidesOfEquation(equation) ?? [];
  if (left?.type !== 'variable' || !right) return [];
  const intercept: AnswerSpec = { kind: 'number', expected: String(evaluateFloat(right, { x: 0 })) };
  return [
    ...findWhole(
      { ...secret, spec: { kind: 'expression', form: 'expanded', expected: toText(right) } },
      values.filter(({ typed }) => !UNEXPANDED.test(typed)),
    ),
    ...values.filter(
      ({ typed, mention }) => !mention.inExample && INTERCEPT.test(mention.before) && compare(intercept, typed),
    ),
  ];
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
