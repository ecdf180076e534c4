import type { Equality } from '../../compare/are-equal.ts';
import { haveSameLogic } from '../../compare/same-logic.ts';
import { compareSolutions } from '../../compare/same-solutions.ts';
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
  return equality === 'equal' && variablesOf(expected).length === 1 && !trials.some(({ first }) => first)
    ? 'different'
    : equality;
}

function isReduced(given: Tree, expected: Tree): boolean {
  const [letter, value] = sidesOfEquation(given) ?? [];
  if (letter?.type !== 'variable' || !value || mentions(value, letter.name)) return false;
  const [subject] = sidesOfEquation(expected) ?? [];
  const wanted = subject?.type === 'variable' ? subject.name : variablesOf(given).at(-1);
  return letter.name === wanted && checkForm(value, value, 'expanded').verdict === 'correct';
}
