import { evaluateFloat } from '../evaluate/float.ts';
import { splitLabel } from '../read/label.ts';
import { overwrite, withBothSigns, withoutPhrases } from '../read/phrases.ts';
import { MAX_LENGTH, type Reading, readMaths } from '../read/read-maths.ts';
import { hasReversedBounds } from '../solve/real-sets.ts';
import { compare, negate } from '../tree/build.ts';
import { exponentOfE, unsigned } from '../tree/shapes.ts';
import type { Tree } from '../tree/tree.ts';
import { childrenOf, isConstant, mapChildren, mentions, someNode, variablesOf } from '../tree/walk.ts';
import { stripSentence } from './answer-sentences.ts';
import { shapeAnswer } from './answer-shape.ts';
import { isTrueChain, resultOfChain } from './chains.ts';
import type { UnreadableReason } from './reasons.ts';
import type { AnswerKind, AnswerSpec } from './spec.ts';
import { stripNeutralUnit, stripRepeatedUnit, withoutUnit } from './units.ts';

export type AnswerReading = { ok: true; tree: Tree } | { ok: false; error: UnreadableReason };

interface Context extends Pick<AnswerSpec, 'kind' | 'unit' | 'round'> {
  sequences?: string[];
}

const LARGEST_EXPONENT = 10_000;
const LARGEST_FACTORIAL = 500;
/** Each derivation multiplies the size of a tree. */
const HIGHEST_DERIVATIVE = 2;
/** The `(d) :` before an equation. Elsewhere a colon divides. */
const NAME_OF_CURVE = /^\s*\(?[A-WΔdp][\w']{0,3}\)?\s*:|^\s*\(([A-WΔ]{1,3}|d)'?\)\s/;
const RANGE_OF_PARAMETER = /[,;\s]*(avec|où|pour|et)?\s*\(?[a-zα-ω]'?\s*(∈\s*(ℝ|I?R)|réel)\)?\s*$/;
const RANGE_OF_CONSTANT =
  /([,;]|\s(avec|où|pour)|\s(?=\())\s*\(?[a-zA-Zα-ω]\s*(∈\s*(ℝ|I?R)|(est )?(une? )?(réel|constante( réelle)?))\)?\s*$/;
const RANGE_OF_VARIABLE = /,?\s(pour( tout)?|avec) [a-z] ?[≠>≥] ?-?[\d,/]+\s*$/;
/** The M of `xM = 2`. */
const POINT_INDEX = /(?<=\b[xyz])[A-Z](?=\s*=)/g;
/** The A of `A(1,4)`, a point of a number line. */
const NAME_OF_POINT = /^\s*[A-Z](?=\s*\([^()a-zA-Z]*\)\s*$)/;
const NAME = /([fghuvwA-W]['’]?\([^()]*\)|[A-W]{1,2}|[uvw](_?(n|\d+)|_\([^()]*\)))/.source;
/** `A − B =`, `f(2) − g(2) =` or `u_(n+1)/u_n =`. */
const COMPOUND_NAME = new RegExp(`^\\s*${NAME}(\\s*[-−+×*/]\\s*${NAME})+(?=\\s*[=≈])`);
/** `I ≈`, or the `x² ∈` before the range of a function. */
const NAME_OF_INTERVAL = /^\s*([A-Z]\s*≈|(x(²|³|\^\(?[23]\)?)|1\/x|√x|[fgh]\(x\))\s*∈)/;
const MAPS_TO = /^\s*([a-zA-Z]'*\s*:\s*)?[a-z]\s*(↦|⟼|→|\|?->)/;
const SIDE_OF_ZERO = /^\s*0\s*(\^?\(?[+-]\)?|[⁺⁻])\s*$/;

/** Reads an answer and brings it to the shape of its kind. */
export function readAnswer(text: string, context: Context): AnswerReading {
  const reading = readAsTyped(text, context);
  if (!reading.ok) return reading;
  const error = flawOf(reading.tree);
  if (error) return { ok: false, error };
  const wrongKind: AnswerReading = { ok: false, error: { code: 'wrongKind', kind: context.kind } };
  if (someNode(reading.tree, ({ type }) => type === 'derivative')) return wrongKind;
  const tree =
    shapeAnswer(context.kind, stripWorkedValues(reading.tree, context)) ??
    endOfChain(reading.tree, context) ??
    readPercentageChain(text, context);
  if (tree) return { ok: true, tree };
  return reading.tree.type === 'compare' && isConstant(reading.tree)
    ? { ok: false, error: { code: 'severalValues' } }
    : wrongKind;
}

/** In a set of solutions, `x = ln 2 ≈ 0,69` stands for `x = ln 2`, if every link between its numbers holds. */
function stripWorkedValues(tree: Tree, context: Context): Tree {
  if (context.kind !== 'set') return tree;
  if (tree.type !== 'compare') return mapChildren(tree, (child) => stripWorkedValues(child, context));
  const [subject, ...items] = tree.items;
  const [comparator, ...comparators] = tree.comparators;
  if (subject?.type !== 'variable' || comparator !== '=' || items.length < 2) return tree;
  const result = endOfChain({ ...tree, items, comparators }, { ...context, kind: 'number' });
  return result ? compare(subject, '=', result) : tree;
}

/** `6/16 = 3/8 ≈ 0,38` stands for its result, if every link holds. */
function endOfChain(chain: Tree, { kind, round }: Context): Tree | undefined {
  const result = chain.type === 'compare' && isTrueChain(chain) ? resultOfChain(chain, round !== undefined) : undefined;
  return result && shapeAnswer(kind, result);
}

/** When the unit is %, `3/8 = 37,5 %` is a true chain only with its % sign, and stands for 37,5. */
function readPercentageChain(text: string, context: Context): Tree | undefined {
  if (context.unit !== '%' || context.kind !== 'number') return undefined;
  const reading = readAsTyped(text, { ...context, unit: undefined });
  if (!reading.ok || reading.tree.type !== 'compare' || !isTrueChain(reading.tree)) return undefined;
  const { tree: result, negative } = unsigned(reading.tree.items.at(-1) ?? reading.tree);
  if (result.type !== 'percent') return undefined;
  return negative ? negate(result.operand) : result.operand;
}

/** Reads an answer without the words, name and unit around it. */
export function readAsTyped(text: string, { kind, unit, sequences }: Context): Reading {
  if (text.length > MAX_LENGTH) return readMaths(text);
  let plain = stripSentence(withoutPhrases(text));
  if (unit && (kind === 'set' || kind === 'interval' || kind === 'tuple')) plain = stripRepeatedUnit(plain, unit);
  if (unit) plain = withoutUnit(plain, unit);
  else if (kind === 'number') plain = stripNeutralUnit(plain);
  return readMaths(trim(plain, kind), {
    sequences,
    sets: kind === 'set' || kind === 'interval',
  });
}

function trim(text: string, kind: AnswerKind): string {
  switch (kind) {
    case 'set':
      return withBothSigns(text);
    case 'interval':
      return withBothSigns(overwrite(text, NAME_OF_INTERVAL));
    case 'tuple':
    case 'vector':
      return overwrite(overwrite(text, /→/), POINT_INDEX);
    case 'equation':
      return overwrite(text, NAME_OF_CURVE);
    case 'line':
      return overwrite(overwrite(text, NAME_OF_CURVE).replace(/[{}]/g, ' '), RANGE_OF_PARAMETER).replace(
        /[,\n](?=\s*[yz]\s*=)/g,
        ';',
      );
    case 'limit':
      return overwrite(splitLabel(text).rest, SIDE_OF_ZERO, '0');
    case 'number':
      return stripLabel(overwrite(text, NAME_OF_POINT));
    default:
      return stripLabel(overwrite(overwrite(text, RANGE_OF_CONSTANT), RANGE_OF_VARIABLE));
  }
}

function stripLabel(text: string): string {
  const { label, rest } = splitLabel(overwrite(overwrite(text, MAPS_TO), COMPOUND_NAME));
  // `x = 2x + 1` is an equation.
  const reading = label?.length === 1 ? readMaths(rest) : undefined;
  return label && reading?.ok && mentions(reading.tree, label) ? text : rest;
}

/** What makes a well-formed text unusable all the same. */
export function flawOf(tree: Tree): UnreadableReason | undefined {
  if (someNode(tree, isTooLarge)) return { code: 'tooLarge' };
  return hasReversedBounds(tree) ? { code: 'reversedBounds' } : undefined;
}

function isTooLarge(node: Tree): boolean {
  if (node.type === 'derivative') return orderOf(node) > HIGHEST_DERIVATIVE;
  if (node.type === 'factorial') return evaluateFloat(node.operand) > LARGEST_FACTORIAL;
  if (node.type === 'power' && Math.abs(evaluateFloat(node.left)) === Infinity) return true;
  const exponent = node.type === 'power' ? node.right : exponentOfE(node);
  return !!exponent && Math.abs(evaluateFloat(exponent)) > LARGEST_EXPONENT;
}

function orderOf(tree: Tree): number {
  return Number(tree.type === 'derivative') + Math.max(0, ...childrenOf(tree).map(orderOf));
}

/** The letters that the tree uses as sequences: the u of `u_n`. */
export function sequencesOf(tree: Tree): string[] {
  return variablesOf(tree).flatMap((name) => /^(.)_\(?n/.exec(name)?.[1] ?? []);
}

/** Spots `X` or `x2` typed for `x`, which is a slip of the keyboard more than a mistake. */
export function mistypedLetter(given: Tree, wantedLetters: string[]): UnreadableReason | undefined {
  for (const typed of variablesOf(given).filter((name) => !wantedLetters.includes(name))) {
    const wanted = wantedLetters.find((name) => name.toLowerCase() === typed.replace(/_\d+$/, '').toLowerCase());
    if (wanted) return { code: 'otherLetter', typed: typed.replace(/_(?=\d)/, ''), wanted };
  }
  return undefined;
}
