import { evaluateFloat } from '../../evaluate/float.ts';
import { toTex } from '../../print/to-tex.ts';
import { toText } from '../../print/to-text.ts';
import { isDefined, signAt } from '../../solve/conditions.ts';
import { isSolved, joinConditions } from '../../solve/real-sets.ts';
import { add, compare, divide, multiply, negate, ONE, power, subtract, TWO, variable } from '../../tree/build.ts';
import { argumentOf, exponentOfE, factorsOf, type SignedTerm, termsOf } from '../../tree/shapes.ts';
import type { Tree } from '../../tree/tree.ts';
import { isConstant, nodesOf, ungroup, variablesOf } from '../../tree/walk.ts';
import { type Diagnosis, leadsTo, relationOf, splitConstantFactor, valuesTex } from './faulty-step.ts';

const MAX_TERMS = 8;

const underSquare = (tree: Tree): Tree | undefined =>
  tree.type === 'power' && evaluateFloat(tree.right) % 2 === 0 ? ungroup(tree.left) : undefined;

/** Some solutions are gone, and none has appeared. */
export const lostSolution: Diagnosis = ({ before, after, trials, lost: [fault], added }) => {
  const relation = relationOf(before);
  if (!fault || added.length > 0 || !relation) return undefined;
  const { place } = fault;
  const value = valuesTex(place);
  if (isDefined(after, place) === false) return { code: 'domainNarrowed', value };

  const sides = [relation.right, relation.left];
  const factors = sides.flatMap((side) => factorsOf(side).above).filter((factor) => !isConstant(factor));
  if (relation.comparator === '=' && sides.every((side) => signAt(side, place) === 0)) {
    const divisor = [...variablesOf(before).map(variable), ...factors.map((one) => underSquare(one) ?? one)].find(
      (factor) => signAt(factor, place) === 0 && (factor !== relation.left || !isConstant(relation.right)),
    );
    if (divisor && !isConstant(after)) return { code: 'rootLostByDividing', divisor: toTex(divisor), value };
  }

  if (!trials.some(({ second }) => second)) return undefined;
  const isNegative = (tree?: Tree): boolean => !!tree && signAt(tree, place) === -1;
  if (factors.map(underSquare).some(isNegative)) return { code: 'negativeRootLost', value };
  return nodesOf(before).some((node) => isNegative(argumentOf(node, 'abs')))
    ? { code: 'absoluteValueCaseLost', value }
    : undefined;
};

export const addedBySquaring: Diagnosis = (step) => {
  const relation = relationOf(step.before);
  const [fault] = step.added;
  const hasRoot = nodesOf(step.before).some((node) => argumentOf(node, 'sqrt'));
  if (!relation || !fault || (isSolved(step.after) && !hasRoot)) return undefined;
  const squared = compare(power(relation.left, TWO), relation.comparator, power(relation.right, TWO));
  return leadsTo(squared, step) ? { code: 'solutionAddedBySquaring', value: valuesTex(fault.place) } : undefined;
};

export const productNotZero: Diagnosis = (step) => {
  const relation = relationOf(step.before);
  if (relation?.comparator !== '=' || step.after.type !== 'or') return undefined;
  const cases = factorsOf(relation.left).above.map((factor) => compare(factor, '=', relation.right));
  return cases.length > 1 && leadsTo(joinConditions('or', cases), step) ? { code: 'productNotZero' } : undefined;
};

export const coefficientNotDivided: Diagnosis = (step) => {
  const [from, to] = [relationOf(step.before), relationOf(step.after)];
  if (!from || !to || !isConstant(from.right)) return undefined;
  const { constant: a, rest } = splitConstantFactor(from.left);
  if (a === ONE || toText(rest) !== toText(to.left)) return undefined;
  const b = from.right;
  const guesses = [subtract(b, a), add(b, a), negate(divide(b, a)), divide(a, b), multiply(a, b)];
  const isFound = guesses.some((guess) => leadsTo(compare(rest, to.comparator, guess), step));
  return isFound ? { code: 'coefficientNotDivided', coefficient: toTex(a) } : undefined;
};

export const movedTermSign: Diagnosis = (step) => {
  const from = relationOf(step.before);
  const to = relationOf(step.after);
  if (!from || !to) return undefined;
  const signed = ({ tree, negative }: SignedTerm): Tree => (negative ? negate(tree) : tree);
  for (const side of ['left', 'right'] as const) {
    const kept = termsOf(to[side]).map(signed).map(toText);
    // Numbers first: in x + 3 = 0, giving x = 3, it is the 3 that moved.
    const terms = termsOf(from[side])
      .map(signed)
      .sort((a, b) => Number(isConstant(b)) - Number(isConstant(a)));
    if (terms.length === 1 && evaluateFloat(to[side]) !== 0) continue;
    for (const term of terms.filter((one) => !kept.includes(toText(one))).slice(0, MAX_TERMS)) {
      const guess = { ...from, [side]: subtract(from[side], multiply(TWO, term)) };
      if (leadsTo(compare(guess.left, guess.comparator, guess.right), step))
        return { code: 'movedTermSign', term: toTex(term) };
    }
  }
  return undefined;
};

export const functionDropped: Diagnosis = (step) => {
  const relation = relationOf(step.before);
  if (!relation) return undefined;
  const { left, comparator, right } = relation;
  const inside = exponentOfE(left) ?? argumentOf(left, 'ln') ?? argumentOf(left, 'sqrt') ?? underSquare(left);
  return inside && leadsTo(compare(inside, comparator, right), step)
    ? { code: 'functionDropped', part: toTex(left) }
    : undefined;
};
