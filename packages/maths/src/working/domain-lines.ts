import { compareSolutions } from '../compare/same-solutions.ts';
import { signTestsOf } from '../solve/conditions.ts';
import { domainOf, isRealSet, joinConditions, membership } from '../solve/real-sets.ts';
import { sidesOfEquation } from '../tree/shapes.ts';
import type { Tree } from '../tree/tree.ts';
import { type Exercise, OK, UNDECIDED } from './exercise.ts';
import { counterexamplesIn, valuesTex } from './mistakes/faulty-step.ts';
import type { LineResult } from './results.ts';

/** Checks a line that states the domain, `D = ]0 ; +∞[` or `x ≠ 2`, and is no step. Undefined for any other line. */
export function checkDomainLine(line: Tree, exercise: Exercise): LineResult | undefined {
  const allowed = allowedValues(exercise);
  const [name, set] = sidesOfEquation(line) ?? [];
  if (name?.type === 'variable' && name.name.startsWith('D') && set && isRealSet(set)) {
    const stated = membership(set, exercise.letter);
    const result = checkInsideDomain(stated, exercise);
    return result.status === 'ok' && compareSolutions(stated, allowed).equality !== 'equal' ? UNDECIDED : result;
  }
  // After an inequality, `x ≠ 2` could as well be its solution.
  const tests = signTestsOf(line);
  if (!sidesOfEquation(exercise.start) || tests.length === 0 || tests.some(({ comparator }) => comparator !== '≠'))
    return undefined;
  return compareSolutions(allowed, joinConditions('and', [allowed, line])).equality === 'equal' ? OK : undefined;
}

/** The line that gives the solutions may no longer hold values outside the domain. */
export function checkInsideDomain(condition: Tree, exercise: Exercise): LineResult {
  const { equality, trials } = compareSolutions(condition, joinConditions('and', [condition, allowedValues(exercise)]));
  const [fault] = counterexamplesIn(trials);
  if (fault) return { status: 'wrong', mistake: { code: 'forbiddenValue', value: valuesTex(fault.place) } };
  return equality === 'equal' ? OK : UNDECIDED;
}

function allowedValues({ start, domain, letter }: Exercise): Tree {
  return joinConditions('and', [domainOf(start), ...(domain ? [membership(domain, letter)] : [])]);
}
