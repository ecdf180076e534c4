import { solve } from '../analysis/solve.ts';
import { AXES } from '../functions/equations.ts';
import { dot, normalsOf, toFlat } from '../functions/flats.ts';
import { REALS } from '../functions/sets.ts';
import { call, ClaimError, isCall, letter, lettersOf, number, residualOf, type Call, type Term } from '../term.ts';
import { show, type Prepare } from '../value.ts';
import type { Comparison, Objection } from './functions.ts';
import { isClose, sampleBoth, scopesFor, showScope } from './samples.ts';
import { isSameSet } from './values.ts';

const SLICES = 8;

const isFlatTerm = (term: Term) => isCall(term, 'droite', 'plan', 'perpendiculaire');

/** An equality of lengths is squared, which makes it a polynomial one. */
function withoutRoots(equation: Call): Term {
  const areLengths = equation.args.every((side) => side.kind === 'number' || isCall(side, 'distance', 'norme'));
  return areLengths ? call('=', ...equation.args.map((side) => call('^', side, number(2)))) : equation;
}

/** A line or a plane stands for its equation, and an expression for that of its curve. */
function toEquation(term: Term, prepare: Prepare): Term {
  if (!isFlatTerm(term)) return isCall(term, '=') ? withoutRoots(term) : call('=', letter('y'), term);
  const flat = toFlat(prepare(term)({}));
  const [normal, ...others] = normalsOf(flat);
  if (!normal || others.length > 0) throw new ClaimError("une droite de l'espace n'a pas d'équation cartésienne");
  const point = call('tuple', ...AXES.slice(0, normal.length).map(letter));
  return call('=', call('scalaire', call('tuple', ...normal.map(number)), point), number(dot(normal, flat.point)));
}

/** A line of the plane stands for its affine function. */
export function toExpression(term: Term, prepare: Prepare): Term {
  if (!isFlatTerm(term)) return term;
  const [x = NaN, y = NaN] = toFlat(prepare(term)({})).point;
  return call('+', number(y), call('*', call('pente', term), call('-', letter('x'), number(x))));
}

function areProportional({ claimed, stored, prepare }: Comparison): boolean {
  const ratios = sampleBoth(residualOf(claimed), residualOf(stored), prepare)
    .map((sample) => sample.claimed / sample.stored)
    .filter((ratio) => !Number.isNaN(ratio));
  const [first = 0] = ratios;
  return first !== 0 && Number.isFinite(first) && ratios.every((ratio) => isClose(ratio, first, 1e-8));
}

/** Fixes every letter but one, and compares the solutions in that one. */
function compareSlices({ claimed, stored, prepare }: Comparison): Objection {
  const variable = lettersOf(stored).at(-1) ?? 'x';
  let hasSolutions = false;
  for (const scope of scopesFor([claimed, stored], prepare).slice(0, SLICES)) {
    delete scope[variable];
    const solutionsOf = (equation: Term) => solve(equation, REALS, { variable, prepare, scope });
    const [wanted, found] = [solutionsOf(claimed), solutionsOf(stored)];
    if (!isSameSet(wanted, found, isClose))
      return `${variable} dans ${show(wanted)} et non ${show(found)}${showScope(scope)}`;
    hasSolutions ||= wanted.intervals.length > 0;
  }
  return hasSolutions ? undefined : "une équation qui n'est pas un multiple de la réponse";
}

export function compareEquations(written: Comparison): Objection {
  const comparison = { ...written, claimed: toEquation(written.claimed, written.prepare) };
  return areProportional(comparison) ? undefined : compareSlices(comparison);
}
