import { areEqual, signOfRatio } from '../compare/are-equal.ts';
import { toText } from '../print/to-text.ts';
import { requirementsOf, signTestsOf } from '../solve/conditions.ts';
import { domainOf, isSolved } from '../solve/real-sets.ts';
import { compare, ZERO } from '../tree/build.ts';
import { factorsOf, splitOn } from '../tree/shapes.ts';
import type { Tree } from '../tree/tree.ts';
import { isConstant, variablesOf } from '../tree/walk.ts';
import type { Exercise } from './exercise.ts';
import { isOrder, relationOf } from './mistakes/faulty-step.ts';
import { areEquivalent, checkAlwaysTrue, checkNeverTrue, implies } from './statements.ts';

/** Why a sound line of a resolution may have other solutions than the main line. */
export type BranchKind =
  /** True on the whole domain, as `e^x > 0`, or a case with no solution in it. */
  | 'auxiliary'
  /** Some of the solutions of an equation. */
  | 'case'
  /** The roots of an inequality, or the sign of one of its factors. */
  | 'signStudy'
  /** One equation deduced from a system. */
  | 'consequence';

/** Undefined when `line` opens no branch of `main`. `statedRoots` are the student's values of x1, X2 and so on. */
export function classifyBranch(
  line: Tree,
  main: Tree,
  statedRoots: Tree[],
  exercise: Exercise,
): BranchKind | undefined {
  if (variablesOf(exercise.start).length > 1) {
    const isSolvableSystem = splitOn(main, 'and').length > 1 && checkNeverTrue(main, exercise).status === 'wrong';
    return isSolvableSystem && implies(main, line, exercise) ? 'consequence' : undefined;
  }
  if (checkAlwaysTrue(line, exercise).status === 'ok') return isUsefulFact(line, exercise) ? 'auxiliary' : undefined;
  if (!isEquation(main)) return isSignStudy(line, main, exercise) ? 'signStudy' : undefined;
  if (!isEquation(line) || isConstant(line)) return undefined;
  if (checkNeverTrue(line, exercise).status !== 'ok') return implies(line, main, exercise) ? 'case' : undefined;

  const value = relationOf(line)?.right;
  const usesStatedRoot = value && statedRoots.some((root) => areEqual(root, value) === 'equal');
  return usesStatedRoot || isAboutPartOf(line, main) || isAboutPartOf(line, domainOf(exercise.start))
    ? 'auxiliary'
    : undefined;
}

export function isEquation(condition: Tree): boolean {
  return signTestsOf(condition).every(({ comparator }) => comparator === '=');
}

/** Whether `line` compares one alternative or one factor of `condition` with zero, up to a constant factor. */
export function isAboutPartOf(line: Tree, condition: Tree): boolean {
  const [test] = signTestsOf(line);
  const parts = [...signTestsOf(condition).map(({ expression }) => expression), ...listFactors(condition)];
  return !!test && parts.some((part) => signOfRatio(part, test.expression) !== undefined);
}

/** A condition of the domain, the sign of an expression, or an identity with two different sides. */
function isUsefulFact(line: Tree, { start, domain }: Exercise): boolean {
  const conditions = requirementsOf(start).map(({ expression, comparator }) => compare(expression, comparator, ZERO));
  const isAboutDomain = [...conditions, domainOf(start)].some((condition) =>
    areEquivalent(condition, line, { domain }),
  );
  if (isSolved(line) || line.type !== 'compare') return isAboutDomain;
  return new Set(line.items.map(toText)).size > 1;
}

function isSignStudy(line: Tree, main: Tree, exercise: Exercise): boolean {
  const inequality = relationOf(main);
  if (!inequality || !isOrder(inequality.comparator) || isConstant(line)) return false;
  const factors = listFactors(main);
  if (isEquation(line)) {
    const equations = [
      compare(inequality.left, '=', inequality.right),
      ...factors.map((factor) => compare(factor, '=', ZERO)),
    ];
    return equations.some((equation) => areEquivalent(equation, line, { domain: exercise.domain }));
  }
  const signedFactors = factors.filter(
    (factor) => checkAlwaysTrue(compare(factor, '>', ZERO), exercise).status !== 'ok',
  );
  const [test, ...otherTests] = signTestsOf(line);
  if (!test || otherTests.length > 0 || signedFactors.length < 2) return false;
  return signedFactors.some((factor) => areEqual(factor, test.expression) === 'equal');
}

/** The non-constant factors of each product or quotient that `condition` compares with zero. */
function listFactors(condition: Tree): Tree[] {
  return splitOn(condition, 'or', 'and').flatMap((part) => {
    const relation = relationOf(part);
    if (!relation || toText(relation.right) !== '0') return [];
    const { above, below } = factorsOf(relation.left);
    return [...above, ...below].filter((factor) => !isConstant(factor));
  });
}
