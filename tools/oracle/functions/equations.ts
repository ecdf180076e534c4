import { call, ClaimError, isCall, lettersOf, nth, residualOf, type Call, type Term } from '../term.ts';
import { toNumber, toNumbers, type Flat, type Forms, type Prepare, type Scope } from '../value.ts';
import { add } from './arithmetic.ts';
import { cut, dot, flatThrough, minus, orthogonalThrough, pointOrFlat, scale, wholeSpace } from './flats.ts';

export const AXES = ['x', 'y', 'z'];

const scopeAt = (letters: string[], point: number[]): Scope =>
  Object.fromEntries(letters.map((name, index) => [name, nth(point, index)]));

/** The coefficients are read off by evaluating at the origin and along each axis. */
function solveLinear(equations: Term[], letters: string[], prepare: Prepare): Flat {
  const residuals = equations.map((equation) => prepare(residualOf(equation)));
  const at = (point: number[]) => residuals.flatMap((residual) => toNumbers(residual(scopeAt(letters, point))));
  const space = wholeSpace(letters.length);
  const constants = at(space.point);
  const columns = space.directions.map((axis) => minus(at(axis), constants));
  const probe = letters.map((_, index) => 1.7 + 0.6 * index);
  return constants.reduce((flat, constant, row) => {
    const normal = columns.map((column) => nth(column, row));
    if (!(Math.abs(dot(normal, probe) + constant - nth(at(probe), row)) < 1e-6)) {
      throw new ClaimError("l'équation n'est pas du premier degré");
    }
    return cut(flat, normal, -constant);
  }, space);
}

/** From points, or from equations in x, y and z, whose other letters are parameters. */
function readFlat(term: Call, rank: number, prepare: Prepare, scope: Scope): Flat {
  if (isCall(nth(term.args, 0), '=')) {
    const letters = lettersOf(call('tuple', ...term.args));
    const axes = AXES.slice(0, rank === 2 || letters.includes('z') ? 3 : 2);
    const parameters = letters.filter((name) => !axes.includes(name));
    const { point, directions } = solveLinear(term.args, [...axes, ...parameters], prepare);
    return flatThrough(
      point.slice(0, axes.length),
      directions.map((direction) => direction.slice(0, axes.length)),
    );
  }
  const [origin = [], ...others] = term.args.map((arg) => toNumbers(prepare(arg)(scope)));
  if (rank === 2 && others.length === 1) return orthogonalThrough(origin, nth(others, 0));
  return flatThrough(
    origin,
    others.map((point) => minus(point, origin)),
  );
}

const flatOfRank = (rank: number) => (term: Call, prepare: Prepare) => (scope: Scope) => {
  const flat = readFlat(term, rank, prepare, scope);
  if (flat.directions.length !== rank)
    throw new ClaimError(`ces données ne définissent pas ${rank === 1 ? 'une droite' : 'un plan'}`);
  return flat;
};

function readCircle({ args }: Call, prepare: Prepare) {
  const residual = residualOf(nth(args, 0));
  const axes = AXES.filter((axis) => lettersOf(residual).includes(axis));
  const at = (point: number[]) => toNumber(prepare(residual)(scopeAt(axes, point)));
  const { point: origin, directions } = wholeSpace(axes.length);
  const leading = directions.map((axis) => (at(axis) + at(scale(axis, -1))) / 2 - at(origin));
  const factor = nth(leading, 0);
  if (leading.some((other) => !(Math.abs(other / factor - 1) < 1e-9))) throw new ClaimError("ce n'est pas un cercle");
  const centre = directions.map((axis) => add(at(scale(axis, -1)), -at(axis)) / (4 * factor));
  return { centre, radius: Math.sqrt(-at(centre) / factor) };
}

export const EQUATION_FORMS: Forms = {
  droite: flatOfRank(1),
  plan: flatOfRank(2),
  centre: (term, prepare) => () => readCircle(term, prepare).centre,
  rayon: (term, prepare) => () => readCircle(term, prepare).radius,
  systeme:
    ({ args }, prepare) =>
    () =>
      pointOrFlat(solveLinear(args, lettersOf(call('tuple', ...args)), prepare)),
};
