import { expand } from '../../algebra/expand.ts';
import { atomsOf, exponentIn, multiplySums, SUM_ONE, sumToTree } from '../../algebra/sums.ts';
import { type Equality, signOfRatio } from '../../compare/are-equal.ts';
import { haveSameLogic } from '../../compare/same-logic.ts';
import { compareSolutions } from '../../compare/same-solutions.ts';
import { subtract } from '../../tree/build.ts';
import { sidesOfEquation } from '../../tree/shapes.ts';
import type { Tree } from '../../tree/tree.ts';
import { mentions, variablesOf } from '../../tree/walk.ts';
import { checkForm } from '../forms/check-form.ts';
import { BY_EQUALITY, CORRECT, worstOf, wrongForm } from '../judgements.ts';
import type { Judgement } from '../reasons.ts';
import type { Rules } from '../rules.ts';

export function checkEquation(expected: Tree, given: Tree, { form, domain }: Rules): Judgement {
  const equality = compareEquations(expected, given, domain);
  if (equality !== 'equal') return BY_EQUALITY[equality];
  if (form === 'reduced') return isReduced(given, expected) ? CORRECT : wrongForm({ code: 'notInForm', form });
  return worstOf((sidesOfEquation(given) ?? []).map((side) => checkForm(side, side, form)));
}

function compareEquations(expected: Tree, given: Tree, domain?: Tree): Equality {
  if (haveSameLogic(expected, given, domain)) return 'equal';
  const { equality, trials } = compareSolutions(expected, given, { domain });
  // Having no solution does not make x² + 2 = 0 the equation x² + 1 = 0.
  if (equality === 'equal') return trials.some(({ first }) => first) ? 'equal' : 'different';
  if (equality === 'different') return equality;
  const [first, second] = [withoutDenominators(expected), withoutDenominators(given)];
  return first && second && signOfRatio(first, second, domain) ? 'equal' : 'undecided';
}

/** `y = 1/x` gives xy − 1. */
function withoutDenominators(equation: Tree): Tree | undefined {
  const sides = sidesOfEquation(equation);
  const sum = sides && expand(subtract(...sides))?.above;
  if (!sum) return undefined;
  const powers = atomsOf(sum).flatMap((one) => {
    const lowest = sum.map((term) => exponentIn(term.powers, one.key)).reduce((a, b) => (a.lt(b) ? a : b));
    return lowest.s < 0n ? [{ ...one, exponent: lowest.neg() }] : [];
  });
  return sumToTree(
    multiplySums(
      sum,
      SUM_ONE.map((term) => ({ ...term, powers })),
    ),
  );
}

function isReduced(given: Tree, expected: Tree): boolean {
  const [letter, value] = sidesOfEquation(given) ?? [];
  if (letter?.type !== 'variable' || !value || mentions(value, letter.name)) return false;
  const [subject] = sidesOfEquation(expected) ?? [];
  const wanted = subject?.type === 'variable' ? subject.name : variablesOf(given).at(-1);
  return letter.name === wanted && checkForm(value, value, 'expanded').verdict === 'correct';
}
