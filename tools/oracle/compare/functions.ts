import { differentiate } from '../analysis/differentiate.ts';
import {
  call,
  ClaimError,
  isCall,
  lettersOf,
  nth,
  substitute,
  subterms,
  variableOf,
  type Call,
  type Term,
} from '../term.ts';
import { show, toNumber, type Prepare, type Scope } from '../value.ts';
import { isClose, sampleBoth, showScope } from './samples.ts';

export interface Comparison {
  claimed: Term;
  stored: Term;
  prepare: Prepare;
  domain?: string;
}

/** What the oracle finds instead, or nothing if it agrees. */
export type Objection = string | undefined;

/** True where a sum of nearly opposite terms has lost its digits, as 1 - e^x/(e^x + 1) has at 30. */
function isIllConditioned(term: Term, prepare: Prepare, scope: Scope): boolean {
  return subterms(term).some((part) => {
    if (!isCall(part, '+', '-') || lettersOf(part).some((name) => !(name in scope))) return false;
    const [whole, first] = [prepare(part)(scope), prepare(nth(part.args, 0))(scope)];
    return (
      typeof whole === 'number' &&
      typeof first === 'number' &&
      !(Math.abs(whole) > 1e-6 * Math.abs(first) && Math.abs(whole) < 1e100)
    );
  });
}

export function compareFunctions({ claimed, stored, prepare, domain }: Comparison): Objection {
  const samples = sampleBoth(claimed, stored, prepare, domain);
  const misses = samples.filter((sample) => !isClose(sample.claimed, sample.stored, 1e-8));
  const mayBeRounding = misses.length <= samples.length / 2;
  const miss = misses.find(
    ({ scope }) => !(mayBeRounding && isIllConditioned(call('tuple', claimed, stored), prepare, scope)),
  );
  return miss && `${show(miss.claimed)} et non ${show(miss.stored)}${showScope(miss.scope)}`;
}

function checkInitialValue({ stored, prepare }: Comparison, variable: string, point: Term, value: Term): Objection {
  const objection = compareFunctions({ claimed: value, stored: substitute(stored, { [variable]: point }), prepare });
  return objection && `qu'en ${show(toNumber(prepare(point)({})))} il faut ${objection}`;
}

/** `primitive(f)` or `primitive(f ; a ; b)`: the stored answer is differentiated. */
export function checkAntiderivative(comparison: Comparison, { args, bound = 'x' }: Call): Objection {
  const [, point, value] = args;
  const variable = variableOf(comparison.stored, [bound, 't']);
  const objection = compareFunctions({
    ...comparison,
    claimed: nth(args, 0),
    stored: differentiate(comparison.stored, variable),
  });
  if (objection) return `que la dérivée doit valoir ${objection}`;
  return point && value && checkInitialValue(comparison, variable, point, value);
}

/** The stored answer is put into the equation. */
export function checkDifferentialEquation(comparison: Comparison, { name, args }: Call): Objection {
  const { stored, prepare } = comparison;
  const [equation = stored, point] = args;
  const letters = lettersOf(call('tuple', equation, stored));
  const unknown = letters.find((each) => each.endsWith("'"))?.replaceAll("'", '');
  if (!unknown || !isCall(equation, '=')) throw new ClaimError("une équation comme y' = 2y + 3 est attendue");

  const variable = letters.includes('t') ? 't' : 'x';
  const slope = differentiate(stored, variable);
  const values = { [unknown]: stored, [`${unknown}'`]: slope, [`${unknown}''`]: differentiate(slope, variable) };
  const sides = equation.args.map((side) => substitute(side, values));
  const objection = compareFunctions({ ...comparison, claimed: nth(sides, 1), stored: nth(sides, 0) });
  if (objection) return `que le membre de gauche doit valoir ${objection}`;
  if (point) return checkInitialValue(comparison, variable, point, nth(args, 2));

  const constants = lettersOf(stored).filter((each) => each !== variable && !lettersOf(equation).includes(each));
  const isGeneral = constants.some((constant) =>
    sampleBoth(differentiate(stored, constant), stored, prepare).some(({ claimed }) => claimed !== 0),
  );
  return isGeneral || name === 'particuliere' ? undefined : "d'autres solutions : il manque la constante";
}
