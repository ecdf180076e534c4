import { differentiate } from '../../algebra/derivative.ts';
import { areEqual, signOfRatio } from '../../compare/are-equal.ts';
import { add, multiply, subtract, variable, ZERO } from '../../tree/build.ts';
import { isExpression } from '../../tree/shapes.ts';
import type { Tree } from '../../tree/tree.ts';
import { mainLetter, substitute, variablesOf } from '../../tree/walk.ts';
import { checkForm } from '../forms/check-form.ts';
import { BY_EQUALITY, INCORRECT, incorrect } from '../judgements.ts';
import type { Judgement } from '../reasons.ts';
import type { Rules } from '../rules.ts';
import { checkValue } from './value.ts';

export function checkExpression(expected: Tree, given: Tree, rules: Rules): Judgement {
  const { constant, domain } = rules;
  if (!constant) return checkValue(expected, given, rules);

  const letters = variablesOf(expected).filter((name) => name !== constant);
  const [renamed] = variablesOf(given).filter((name) => !letters.includes(name));
  const direction = differentiate(expected, constant);
  const isInFamily = (member: Tree): boolean => {
    const base = substitute(expected, { [constant]: ZERO });
    return areEqual(base, member, domain) === 'equal' || !!signOfRatio(direction, subtract(member, base), domain);
  };
  if (!renamed) {
    const judgement = checkValue(expected, given, rules);
    return judgement.verdict === 'incorrect' && isInFamily(given) ? incorrect({ code: 'missingConstant' }) : judgement;
  }

  const judgement = checkValue(expected, substitute(given, { [renamed]: variable(constant) }), rules);
  if (judgement.verdict !== 'incorrect') return judgement;
  // As C runs through ℝ, −C and 2C + 1 give the same functions.
  const isSameFamily =
    signOfRatio(direction, differentiate(given, renamed), domain) && isInFamily(substitute(given, { [renamed]: ZERO }));
  return isSameFamily ? checkForm(given, expected, rules.form) : judgement;
}

export function checkAntiderivative(expected: Tree, given: Tree, { constant, domain, form }: Rules): Judgement {
  if (!isExpression(given)) return INCORRECT;
  const letter = mainLetter(variablesOf(expected).filter((name) => name !== constant));
  // Adding 0 × F keeps the domain of F: ln(−x) has the derivative of ln(x), but nowhere that ln(x) exists.
  const slopeOf = (tree: Tree): Tree => add(differentiate(tree, letter), multiply(ZERO, tree));
  const equality = areEqual(slopeOf(expected), slopeOf(given), domain);
  return equality === 'equal' ? checkForm(given, expected, form) : BY_EQUALITY[equality];
}
