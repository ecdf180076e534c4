import type { AnswerSpec } from '@cahier/maths/answers/spec';
import { differentiate } from './analysis/differentiate.ts';
import { compareEquations, toExpression } from './compare/equations.ts';
import {
  checkAntiderivative,
  checkDifferentialEquation,
  compareFunctions,
  type Comparison,
  type Objection,
} from './compare/functions.ts';
import { restates } from './compare/restates.ts';
import { scopesFor, showScope } from './compare/samples.ts';
import { isSameValue } from './compare/values.ts';
import { NUMBER_SETS } from './evaluate.ts';
import { holds } from './functions/arithmetic.ts';
import { readAnswer } from './read/read-answer.ts';
import { readClaim } from './read/read-claim.ts';
import { call, ClaimError, isCall, lettersOf, nth, subterms, variableOf } from './term.ts';
import { show } from './value.ts';

export type Finding =
  | { outcome: 'verified' }
  /** The claim agrees with the answer, but computes nothing. */
  | { outcome: 'restated' }
  | { outcome: 'refuted' | 'unusable'; message: string };

/** Limits are extrapolated, so they carry fewer digits. */
const PRECISION = { usual: 1e-9, limit: 1e-6 };

function compareValues({ claimed, stored, prepare, domain }: Comparison, spec: AnswerSpec): Objection {
  const hasLimit = subterms(claimed).some((part) => isCall(part, 'limite', 'limite_gauche', 'limite_droite'));
  const [first, second] = [prepare(claimed), prepare(stored)];
  for (const scope of scopesFor([claimed, stored], prepare, domain, Object.keys(NUMBER_SETS))) {
    const value = first(scope);
    if (!isSameValue(value, second(scope), spec, hasLimit ? PRECISION.limit : PRECISION.usual))
      return show(value) + showScope(scope);
  }
  return undefined;
}

function findObjection(comparison: Comparison, spec: AnswerSpec): Objection {
  const { claimed, prepare, domain } = comparison;
  if (isCall(claimed, 'verifie')) {
    const property = nth(claimed.args, 0);
    const miss = scopesFor([property], prepare, domain, Object.keys(NUMBER_SETS)).find(
      (scope) => !holds(prepare(property)(scope)),
    );
    return miss && `que la propriété est fausse${showScope(miss)}`;
  }
  if (isCall(claimed, 'equadiff', 'particuliere')) return checkDifferentialEquation(comparison, claimed);
  if (spec.kind === 'equation') return compareEquations(comparison);
  if (spec.kind === 'number' && lettersOf(claimed).some((name) => !(name in NUMBER_SETS)) && spec.round === undefined)
    return compareFunctions(comparison);
  if (spec.kind !== 'expression' && spec.kind !== 'antiderivative') return compareValues(comparison, spec);
  if (isCall(claimed, 'primitive')) return checkAntiderivative(comparison, claimed);
  if (spec.kind === 'antiderivative') {
    const bound = variableOf(claimed);
    return checkAntiderivative(comparison, { ...call('primitive', differentiate(claimed, bound)), bound });
  }
  return compareFunctions({ ...comparison, claimed: toExpression(claimed, prepare) });
}

/** Recomputes an answer from a claim about its statement. */
export function verifyClaim(claim: string, spec: AnswerSpec): Finding {
  try {
    const stored = readAnswer(spec);
    const { term: claimed, written, prepare } = readClaim(claim, stored);
    const objection = findObjection({ claimed, stored, prepare, domain: spec.domain }, spec);
    if (objection)
      return { outcome: 'refuted', message: `La réponse est « ${spec.expected} », mais l'oracle trouve ${objection}.` };
    return { outcome: restates(written, stored) ? 'restated' : 'verified' };
  } catch (error) {
    if (error instanceof ClaimError) return { outcome: 'unusable', message: `@contrôle ${claim} : ${error.message}.` };
    throw error;
  }
}
