import { expand } from '../algebra/expand.ts';
import { toPolynomial } from '../algebra/polynomial.ts';
import { SUM_ONE } from '../algebra/sums.ts';
import { signOfConstant } from '../compare/constants.ts';
import { toTex } from '../print/to-tex.ts';
import { holds, signTestsOf } from '../solve/conditions.ts';
import { discriminantOf } from '../solve/substitution.ts';
import { compare, divide, fromRational, multiply, negate, TWO, ZERO } from '../tree/build.ts';
import { isSum } from '../tree/shapes.ts';
import type { Comparator, Tree } from '../tree/tree.ts';
import { childrenOf, isConstant, substitute, variablesOf } from '../tree/walk.ts';
import { checkLinks, type Link } from './calculation.ts';
import { type Exercise, UNDECIDED } from './exercise.ts';
import type { LineResult } from './results.ts';
import { FALSE_STATEMENT } from './statements.ts';

type Trinomial = Record<'a' | 'b' | 'c' | 'Δ' | 'α' | 'β', Tree>;

const NUMBERS_ONLY: Exercise = { start: ZERO, letter: 'x' };
const MAX_TRINOMIALS = 4;
export const ROOT_NAME = /^[a-zA-Z]_[012]$/;
const QUANTITIES = new Map<string, keyof Trinomial>([
  ['a', 'a'],
  ['b', 'b'],
  ['c', 'c'],
  ['Δ', 'Δ'],
  ['δ', 'Δ'],
  ['α', 'α'],
  ['β', 'β'],
]);

export function isAboutTrinomial(name: string): boolean {
  return QUANTITIES.has(name) || ROOT_NAME.test(name);
}

/** Checks `Δ = …`, `a = …`, `α = …` or `x1 = …` against a trinomial of the line before. */
export function checkAboutTrinomial(
  name: string,
  links: Link[],
  before: Tree,
  comparedWithZero?: Comparator,
): LineResult {
  const expressions = listExpressions(before);
  const trinomials = expressions.flatMap((one) => trinomialOf(one) ?? []).slice(0, MAX_TRINOMIALS);
  const quantity = QUANTITIES.get(name);
  const using = (values: Record<string, Tree>): Link[] =>
    links.map((link) => ({ ...link, value: substitute(link.value, values) }));
  const results = quantity
    ? trinomials.map((trinomial) => checkQuantity(quantity, using(trinomial), trinomial, comparedWithZero))
    : [...trinomials, {}].map((trinomial) => checkRoot(using(trinomial), expressions));
  return results.find(({ status }) => status === 'ok') ?? results[0] ?? UNDECIDED;
}

/** The values that `names` have for the first trinomial of `before`. Other names are left out. */
export function getTrinomialValues(before: Tree, names: string[]): Record<string, Tree> {
  const [trinomial] = listExpressions(before).flatMap((expression) => trinomialOf(expression) ?? []);
  return Object.fromEntries(
    names.flatMap((name) => {
      const quantity = QUANTITIES.get(name);
      return trinomial && quantity ? [[name, trinomial[quantity]] as const] : [];
    }),
  );
}

function listExpressions(line: Tree): Tree[] {
  return [...signTestsOf(line).map(({ expression }) => expression), ...outerSums(line)];
}

function outerSums(tree: Tree, isInSum = false): Tree[] {
  const inner = childrenOf(tree).flatMap((child) => outerSums(child, isSum(tree)));
  return isSum(tree) && !isInSum ? [tree, ...inner] : inner;
}

function trinomialOf(expression: Tree): Trinomial | undefined {
  const [letter = ''] = variablesOf(expression);
  const expanded = expand(expression);
  const [c, b, a, higher] =
    (expanded?.below === SUM_ONE && toPolynomial(expanded.above, letter)?.map(fromRational)) || [];
  if (!a || !b || !c || higher) return undefined;
  const α = divide(negate(b), multiply(TWO, a));
  return { a, b, c, Δ: discriminantOf(a, b, c), α, β: substitute(expression, { [letter]: α }) };
}

function checkQuantity(
  quantity: keyof Trinomial,
  links: Link[],
  trinomial: Trinomial,
  comparedWithZero?: Comparator,
): LineResult {
  // β = f(α) names a function that the line does not define.
  const figures = links.filter(({ value }) => isConstant(value));
  if (figures.length === 0 && !comparedWithZero) return UNDECIDED;
  const { result } = checkLinks(trinomial[quantity], figures, NUMBERS_ONLY);
  const hasWrongSign = comparedWithZero && !holds(compare(trinomial[quantity], comparedWithZero, ZERO), {});
  if (result.status !== 'wrong' && !hasWrongSign) return result;
  if (quantity !== 'Δ') return hasWrongSign ? FALSE_STATEMENT : result;
  return {
    status: 'wrong',
    mistake: { code: 'wrongDiscriminant', a: toTex(trinomial.a), b: toTex(trinomial.b), c: toTex(trinomial.c) },
  };
}

function checkRoot([first, ...links]: Link[], expressions: Tree[]): LineResult {
  if (!first || !isConstant(first.value)) return UNDECIDED;
  const isRoot = expressions.some((expression) => {
    const [letter] = variablesOf(expression);
    return letter && signOfConstant(substitute(expression, { [letter]: first.value })) === 0;
  });
  if (!isRoot) return { status: 'wrong', mistake: { code: 'notARoot', value: toTex(first.value) } };
  return checkLinks(first.value, links, NUMBERS_ONLY).result;
}
