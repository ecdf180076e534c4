import { call, ClaimError, letter, lettersOf, nth, number, substitute, type Term } from '../term.ts';

const [ZERO, ONE, TWO] = [number(0), number(1), number(2)];

const plus = (a: Term, b: Term) => (a === ZERO ? b : b === ZERO ? a : call('+', a, b));
const minus = (a: Term, b: Term) => (b === ZERO ? a : call('-', a, b));
const times = (a: Term, b: Term) => (a === ZERO || b === ZERO ? ZERO : a === ONE ? b : call('*', a, b));
const square = (a: Term) => call('^', a, TWO);

const OUTER: Record<string, (u: Term) => Term> = {
  negate: () => number(-1),
  exp: (u) => call('exp', u),
  // Written so that it is undefined wherever ln(u) is.
  ln: (u) => call('/', ONE, square(call('sqrt', u))),
  sqrt: (u) => call('/', number(0.5), call('sqrt', u)),
  abs: (u) => call('/', u, call('abs', u)),
  sin: (u) => call('cos', u),
  cos: (u) => call('negate', call('sin', u)),
  tan: (u) => plus(ONE, square(call('tan', u))),
};

export function differentiate(term: Term, variable: string): Term {
  if (!lettersOf(term).includes(variable)) return ZERO;
  if (term.kind !== 'call') return ONE;
  const d = (inner: Term) => differentiate(inner, variable);
  const [u = ZERO, v = ZERO] = term.args;
  const outer = OUTER[term.name];
  if (outer) return times(d(u), outer(u));
  const atBound = (bound: Term) => times(d(bound), substitute(u, { [term.bound ?? variable]: bound }));
  const hasFixedIntegrand = term.bound === variable || !lettersOf(u).includes(variable);

  if (term.name === '+') return plus(d(u), d(v));
  if (term.name === '-') return minus(d(u), d(v));
  if (term.name === '*') return plus(times(d(u), v), times(d(v), u));
  if (term.name === '/') return call('/', minus(times(d(u), v), times(d(v), u)), square(v));
  if (term.name === '^') {
    if (v.kind === 'number') return v.value === 0 ? ZERO : times(d(u), times(v, call('^', u, number(v.value - 1))));
    if (d(v) === ZERO) return times(d(u), times(v, call('^', u, minus(v, ONE))));
    return times(d(times(v, call('ln', u))), term);
  }
  if (term.name === 'si') return call('si', u, ...term.args.slice(1).map(d));
  if (term.name === 'integrale' && hasFixedIntegrand) return minus(atBound(nth(term.args, 2)), atBound(v));
  if (term.name === 'primitive' && hasFixedIntegrand) return atBound(nth(term.args, term.args.length - 1));
  if (term.name === '=') throw new ClaimError('on dérive une expression, pas une équation');
  return differenceQuotient(term, variable);
}

/** For what has no rule, such as a distance or an expectation: a centred difference of the fourth order. */
function differenceQuotient(term: Term, variable: string): Term {
  const step = 1e-3;
  const at = (steps: number) => substitute(term, { [variable]: call('+', letter(variable), number(steps * step)) });
  const across = (steps: number) => minus(at(steps), at(-steps));
  return call('/', minus(times(number(8), across(1)), across(2)), number(12 * step));
}
