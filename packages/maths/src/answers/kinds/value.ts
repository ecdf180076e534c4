import { areEqual } from '../../compare/are-equal.ts';
import { isDefined } from '../../solve/conditions.ts';
import { infinitySign } from '../../tree/shapes.ts';
import type { Tree } from '../../tree/tree.ts';
import { isConstant } from '../../tree/walk.ts';
import { checkForm } from '../forms/check-form.ts';
import { BY_EQUALITY, CORRECT, INCORRECT, incorrect, UNDECIDED, wrongForm } from '../judgements.ts';
import type { Judgement } from '../reasons.ts';
import type { Rules } from '../rules.ts';
import { approximates, checkRounded, compareGap } from './rounding.ts';

/** One number, infinity or expression: a whole answer, or a part of one. */
export function checkValue(expected: Tree, given: Tree, rules: Rules): Judgement {
  if (infinitySign(expected) || infinitySign(given)) return checkInfinity(expected, given);
  if (isConstant(expected) && isConstant(given)) return checkNumber(expected, given, rules);
  const equality = areEqual(expected, given, rules.domain);
  return equality === 'equal' ? checkForm(given, expected, rules.form) : BY_EQUALITY[equality];
}

function checkInfinity(expected: Tree, given: Tree): Judgement {
  const lacksSign = given.type === 'constant' && expected.type !== 'constant';
  if (lacksSign && infinitySign(expected) && infinitySign(given)) return wrongForm({ code: 'unsignedInfinity' });
  return infinitySign(expected) === infinitySign(given) ? CORRECT : INCORRECT;
}

function checkNumber(expected: Tree, given: Tree, { form, round, tolerance }: Rules): Judgement {
  if (isDefined(given) === false) return incorrect({ code: 'undefinedValue' });
  if (tolerance) {
    const excess = compareGap(given, expected, tolerance);
    if (excess === undefined) return UNDECIDED;
    return excess <= 0 ? checkForm(given, expected, form) : INCORRECT;
  }
  if (round !== undefined) return checkRounded(expected, given, round);

  const equality = areEqual(expected, given);
  if (equality === 'equal') return checkForm(given, expected, form);
  return approximates(given, expected) ? wrongForm({ code: 'exactValueWanted' }) : BY_EQUALITY[equality];
}
