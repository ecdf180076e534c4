import { compareSolutions, isCounterexample } from '../../compare/same-solutions.ts';
import { isDefined } from '../../solve/conditions.ts';
import { isRealSet, isSolved, membership, spellOutMembership } from '../../solve/real-sets.ts';
import { variable } from '../../tree/build.ts';
import { infinitySign, isExpression, splitOn } from '../../tree/shapes.ts';
import type { Tree } from '../../tree/tree.ts';
import { childrenOf, isConstant, mapChildren, someNode, substitute, variablesOf } from '../../tree/walk.ts';
import { checkForm } from '../forms/check-form.ts';
import { BY_EQUALITY, CORRECT, incorrect, UNDECIDED, worstOf, wrongForm } from '../judgements.ts';
import { withNumericBounds } from '../named-bounds.ts';
import type { Judgement } from '../reasons.ts';
import type { Rules } from '../rules.ts';
import { checkValue } from './value.ts';

/** Either side is a set of reals, or a condition on one letter that describes it. */
export function checkInterval(expected: Tree, given: Tree, rules: Rules): Judgement {
  const judgements = withNumericBounds(expected, given).map((sides) => checkReals(...sides, rules));
  return judgements.length ? worstOf(judgements) : UNDECIDED;
}

function checkReals(expected: Tree, given: Tree, rules: Rules): Judgement {
  if (numbersIn(given).some((number) => isDefined(number) === false)) return incorrect({ code: 'undefinedValue' });
  const isFinished = isRealSet(given) || isSolved(given);
  const { tree, judgements } = isFinished ? matchBounds(expected, given, rules) : { tree: given, judgements: [] };

  const [letter = 'x'] = variablesOf(expected);
  const { equality, trials } = compareSolutions(toCondition(expected, letter), toCondition(tree, letter));
  if (equality === 'equal') {
    return isFinished ? worstOf([checkInfiniteEnds(given), ...judgements]) : wrongForm({ code: 'notSolved' });
  }
  const onlyBracketsDiffer =
    equality === 'different' &&
    trials.every(
      (trial, i) => !isCounterexample(trial) || (trial.isBound && trials[i - 1]?.first !== trials[i + 1]?.first),
    );
  return onlyBracketsDiffer ? incorrect({ code: 'wrongBrackets' }) : BY_EQUALITY[equality];
}

const isNumber = (tree: Tree): boolean => isExpression(tree) && isConstant(tree);

function numbersIn(tree: Tree): Tree[] {
  return isNumber(tree) ? [tree] : childrenOf(tree).flatMap(numbersIn);
}

/** Puts the expected bound in place of each one that stands for it, so that rounding and form are judged bound by bound. */
function matchBounds(expected: Tree, given: Tree, rules: Rules): { tree: Tree; judgements: Judgement[] } {
  const bounds = numbersIn(expected);
  const unfinished = rules.form === 'calculated' ? wrongForm({ code: 'notInForm', form: 'calculated' }) : CORRECT;
  const judgements = splitOn(given, 'union').some(({ type }) => type === 'intersection') ? [unfinished] : [];

  const match = (node: Tree): Tree => {
    if (!isNumber(node)) return mapChildren(node, match);
    const tries = bounds.map((bound) => ({ bound, judgement: checkValue(bound, node, rules) }));
    const found =
      tries.find(({ judgement }) => judgement.verdict === 'correct') ??
      tries.find(({ judgement }) => judgement.verdict === 'wrongForm');
    judgements.push(found?.judgement ?? worstOf([unfinished, checkForm(node, node, rules.form)]));
    return found?.bound ?? node;
  };
  return { tree: match(given), judgements };
}

function toCondition(tree: Tree, letter: string): Tree {
  const [typed] = variablesOf(tree);
  return typed ? spellOutMembership(substitute(tree, { [typed]: variable(letter) })) : membership(tree, letter);
}

function checkInfiniteEnds(given: Tree): Judgement {
  const closesInfinity = (node: Tree): boolean =>
    node.type === 'interval' &&
    ((node.leftClosed && infinitySign(node.left) !== 0) || (node.rightClosed && infinitySign(node.right) !== 0));
  return someNode(given, closesInfinity) ? wrongForm({ code: 'closedAtInfinity' }) : CORRECT;
}
