import { BINARY, LOGIC, UNARY } from './functions/arithmetic.ts';
import { BINDERS } from './functions/binders.ts';
import { EQUATION_FORMS } from './functions/equations.ts';
import { GEOMETRY } from './functions/geometry.ts';
import { integers, LISTS } from './functions/lists.ts';
import { REALS, SETS } from './functions/sets.ts';
import { LAWS, STATISTICS } from './functions/statistics.ts';
import { ClaimError, nth, variableOf, type Call, type Term } from './term.ts';
import {
  functionOf,
  toNumber,
  type Evaluate,
  type Forms,
  type Functions,
  type Prepare,
  type RealFunction,
  type Scope,
  type Value,
} from './value.ts';

/** `u(0) = 2` or `u(n+1) = 3u(n)`. */
interface SequenceRule {
  name: string;
  index: Term;
  body: Term;
}

const FUNCTIONS: Functions = { ...LOGIC, ...SETS, ...LISTS, ...LAWS, ...STATISTICS, ...GEOMETRY };
const FORMS: Forms = { ...BINDERS, ...EQUATION_FORMS };
export const NUMBER_SETS: Scope = { R: REALS, N: integers(0, 2000), Z: integers(-2000, 2000) };
const MAX_RANK = 1_000_000;

export const FUNCTION_NAMES = [UNARY, BINARY, FUNCTIONS, FORMS]
  .flatMap((table) => Object.keys(table))
  .filter((name) => /^[a-z]/.test(name));

/** Applies an operation to numbers, or to vectors coordinate by coordinate. */
function combine(operate: (a: number, b: number) => number, a: Value, b: Value): Value {
  if (typeof a === 'number' && typeof b === 'number') return operate(a, b);
  if (Array.isArray(a) && Array.isArray(b)) {
    if (a.length !== b.length) throw new ClaimError("les coordonnées n'ont pas la même dimension");
    return a.map((item, index) => combine(operate, item, nth(b, index)));
  }
  if (Array.isArray(a)) return a.map((item) => combine(operate, item, b));
  if (Array.isArray(b)) return b.map((item) => combine(operate, a, item));
  return operate(toNumber(a), toNumber(b));
}

function createSequence(rules: SequenceRule[], prepare: Prepare): RealFunction {
  const terms: number[] = [];
  let next: RealFunction = () => NaN;
  for (const { index, body } of rules) {
    if (index.kind === 'number') terms[index.value] = toNumber(prepare(body)({}));
    else {
      const variable = variableOf(index);
      const shift = toNumber(prepare(index)({ [variable]: 0 }));
      const step = functionOf(prepare(body), variable, {});
      next = (rank) => step(rank - shift);
    }
  }
  return (rank) => {
    if (!Number.isInteger(rank) || rank > MAX_RANK) return NaN;
    while (terms.length <= rank) {
      // The place is taken first, so that a rule that needs its own result ends instead of looping.
      const last = terms.push(NaN) - 1;
      const [value, previous = 0] = [next(last), terms[last - 1]];
      // Past an overflow u² - u is not a number, yet the sequence is still infinitely far.
      terms[last] = Number.isNaN(value) && !Number.isFinite(previous) ? previous : value;
    }
    return terms[rank] ?? NaN;
  };
}

/** Terms become closures, because finding roots evaluates one term thousands of times. */
export function createPrepare(rules: SequenceRule[]): Prepare {
  const sequences: Record<string, RealFunction> = {};

  function sequenceNamed(name: string): RealFunction | undefined {
    const own = rules.filter((rule) => rule.name === name);
    return own.length > 0 ? (rank) => (sequences[name] ??= createSequence(own, prepare))(rank) : undefined;
  }

  function prepareCall({ name, args: terms }: Call): Evaluate {
    const args = terms.map(prepare);
    const unary = sequenceNamed(name) ?? UNARY[name];
    const binary = BINARY[name];
    const general = FUNCTIONS[name];
    const [first, second, third] = args;
    if (unary && first && !second) {
      const apply = (value: Value): Value => (Array.isArray(value) ? value.map(apply) : unary(toNumber(value)));
      return (scope) => apply(first(scope));
    }
    if (binary && first && second && !third) return (scope) => combine(binary, first(scope), second(scope));
    if (general && (general.length === 0 || general.length === args.length)) {
      return (scope) => general(...args.map((arg) => arg(scope)));
    }
    throw new ClaimError(`« ${name} » ne s'emploie pas ici, ou pas avec ${args.length} argument(s)`);
  }

  function prepare(term: Term): Evaluate {
    if (term.kind === 'number') return () => term.value;
    if (term.kind === 'call') return FORMS[term.name]?.(term, prepare) ?? prepareCall(term);
    return (scope) => {
      const value = scope[term.name] ?? NUMBER_SETS[term.name];
      if (value === undefined) throw new ClaimError(`la lettre ${term.name} n'a pas de valeur`);
      return value;
    };
  }

  return prepare;
}
