import { integrate } from '../analysis/integrate.ts';
import { findLimit } from '../analysis/limit.ts';
import type { Study } from '../analysis/roots.ts';
import { findPeak, solve } from '../analysis/solve.ts';
import { call, ClaimError, nth, type Call, type Term } from '../term.ts';
import {
  functionOf,
  is,
  toNumber,
  toNumbers,
  type Forms,
  type Law,
  type Prepare,
  type RealFunction,
  type Scope,
  type Value,
} from '../value.ts';
import { add, sum } from './arithmetic.ts';
import { integers, limitSize } from './lists.ts';
import { REALS } from './sets.ts';
import { toLaw } from './statistics.ts';

/** A call whose first argument is a function of the letter that it binds. */
interface Binding extends Study {
  args: Term[];
  body: Term;
  f: RealFunction;
  valueAt: (value: Value) => Value;
  /** The values of the other arguments. */
  rest: Value[];
}

const MAX_THRESHOLD = 5_000_000;
const SEARCH_MILLIS = 5000;

const binder =
  (compute: (binding: Binding) => Value) =>
  ({ args, bound: variable = 'x' }: Call, prepare: Prepare) => {
    const body = nth(args, 0);
    const evaluate = prepare(body);
    const others = args.slice(1).map(prepare);
    return (scope: Scope) =>
      compute({
        args,
        body,
        variable,
        prepare,
        scope,
        f: functionOf(evaluate, variable, scope),
        valueAt: (value) => evaluate({ ...scope, [variable]: value }),
        rest: others.map((other) => other(scope)),
      });
  };

const termsOf = ({ f, rest }: Binding) => integers(toNumber(rest[0]), toNumber(rest[1])).map(f);
const peakOf = (binding: Binding, sign: number) => findPeak(binding.body, binding.rest[0] ?? REALS, sign, binding);
const limitFrom = (...sides: number[]) =>
  binder((binding) => findLimit(binding.body, nth(binding.args, 1), sides, binding));

function threshold({ f, rest }: Binding): number {
  const deadline = performance.now() + SEARCH_MILLIS;
  for (let n = toNumber(rest[0] ?? 0); n <= MAX_THRESHOLD; n++) {
    if (f(n)) return n;
    if (n % 100 === 0 && performance.now() > deadline) break;
  }
  throw new ClaimError("le seuil n'est pas atteint");
}

/** The law of the body, when its letter is drawn from a law and the body may draw others. */
function draw({ valueAt, rest }: Binding): Law {
  const outcomes: Law['outcomes'] = [];
  for (const { value, weight } of toLaw(nth(rest, 0)).outcomes) {
    const result = valueAt(value);
    const branches = is(result, 'law') ? result.outcomes : [{ value: result, weight: 1 }];
    for (const branch of branches) limitSize(outcomes.push({ value: branch.value, weight: weight * branch.weight }));
  }
  return { kind: 'law', outcomes };
}

export const BINDERS: Forms = {
  solutions: binder((binding) => solve(binding.body, binding.rest[0] ?? REALS, binding)),
  domaine: binder((binding) => solve(call('=', binding.body, binding.body), REALS, binding)),
  isoler: binder((binding) => toNumbers(solve(binding.body, REALS, binding)).at(-1) ?? NaN),
  maximum: binder((binding) => peakOf(binding, 1).value),
  minimum: binder((binding) => peakOf(binding, -1).value),
  argmax: binder((binding) => peakOf(binding, 1).places),
  argmin: binder((binding) => peakOf(binding, -1).places),
  limite: limitFrom(-1, 1),
  limite_gauche: limitFrom(-1),
  limite_droite: limitFrom(1),
  integrale: binder(({ f, rest }) => integrate(f, toNumber(rest[0]), toNumber(rest[1]))),
  primitive: binder(({ f, rest }) => add(toNumber(rest[1]), integrate(f, toNumber(rest[0]), toNumber(rest[2])))),
  liste: binder(termsOf),
  somme: binder((binding) => sum(termsOf(binding))),
  produit: binder((binding) => termsOf(binding).reduce((product, factor) => product * factor, 1)),
  seuil: binder(threshold),
  draw: binder(draw),
};
