import { differentiate } from '../analysis/differentiate.ts';
import { BINDERS } from '../functions/binders.ts';
import { call, letter, nth, number, substitute, variableOf, type Term } from '../term.ts';

/** A function of one variable, and what was written after it. */
interface Subject {
  f: Term;
  x: string;
  rest: Term[];
}

const at = (f: Term, x: string, point: Term) => substitute(f, { [x]: point });
const integral = (f: Term, x: string, from: Term, to: Term): Term => ({ ...call('integrale', f, from, to), bound: x });

function coefficient({ f, x }: Subject, degree: number): Term {
  let derivative = f;
  for (let order = 0; order < degree; order++) derivative = differentiate(derivative, x);
  return call('/', at(derivative, x, number(0)), call('factorielle', number(degree)));
}

const SHORTHANDS: Record<string, (subject: Subject) => Term> = {
  image: ({ f, x, rest }) => at(f, x, nth(rest, 0)),
  derivee: ({ f, x, rest }) => at(differentiate(f, x), x, rest[0] ?? letter(x)),
  tangente: ({ f, x, rest }) => {
    const point = nth(rest, 0);
    return call('+', at(f, x, point), call('*', at(differentiate(f, x), x, point), call('-', letter(x), point)));
  },
  valeur_moyenne: ({ f, x, rest }) =>
    call('/', integral(f, x, nth(rest, 0), nth(rest, 1)), call('-', nth(rest, 1), nth(rest, 0))),
  // The last argument is where the antiderivative is evaluated, so that `image` can reach it.
  primitive: ({ f, x, rest }) => ({ ...call('primitive', f, ...rest, letter(x)), bound: x }),
  coefficient: (subject) => {
    const degree = nth(subject.rest, 0);
    return degree.kind === 'number' && degree.value <= 6 ? coefficient(subject, degree.value) : number(NaN);
  },
  discriminant: (subject) => {
    const ac = call('*', coefficient(subject, 2), coefficient(subject, 0));
    return call('-', call('^', coefficient(subject, 1), number(2)), call('*', number(4), ac));
  },
  sommet: (subject) => {
    const abscissa = call('/', coefficient(subject, 1), call('*', number(-2), coefficient(subject, 2)));
    return call('tuple', abscissa, at(subject.f, subject.x, abscissa));
  },
};

export const SHORTHAND_NAMES = [...Object.keys(SHORTHANDS), 'cercle'];

const INDEXED = ['somme', 'produit', 'liste'];

function circle(centre: Term, radius: Term): Term {
  const spoke = call('vecteur', centre, call('tuple', letter('x'), letter('y')));
  return call('=', call('scalaire', spoke, spoke), call('*', radius, radius));
}

/** Expands a shorthand, or notes which letter a call binds. */
export function rewrite(name: string, args: Term[]): Term {
  if (name === 'cercle') return circle(nth(args, 0), nth(args, 1));
  const shorthand = SHORTHANDS[name];
  if (!shorthand && !(name in BINDERS)) return call(name, ...args);
  const f = nth(args, 0);
  if (name === 'isoler') return { ...call(name, f), bound: variableOf(nth(args, 1)) };
  const x = variableOf(f, INDEXED.includes(name) ? ['k', 'i', 'n'] : undefined);
  return shorthand ? shorthand({ f, x, rest: args.slice(1) }) : { ...call(name, ...args), bound: x };
}
