import { ClaimError, nth } from '../term.ts';
import { is, toNumbers, type Flat, type Value } from '../value.ts';
import { add, sum } from './arithmetic.ts';

type Vector = number[];

function pairUp(u: Vector, v: Vector, operate: (a: number, b: number) => number): Vector {
  if (u.length !== v.length) throw new ClaimError("les coordonnées n'ont pas la même dimension");
  return u.map((a, index) => operate(a, nth(v, index)));
}

export const scale = (u: Vector, factor: number): Vector => u.map((a) => a * factor);
export const plus = (u: Vector, v: Vector): Vector => pairUp(u, v, add);
export const minus = (u: Vector, v: Vector): Vector => plus(u, scale(v, -1));
export const dot = (u: Vector, v: Vector): number => sum(pairUp(u, v, (a, b) => a * b));
export const norm = (u: Vector): number => Math.hypot(...u);

const NEGLIGIBLE = 1e-9;

/** What is left of a vector once its parts along orthonormal directions are taken away. */
const reject = (u: Vector, directions: Vector[]) =>
  directions.reduce((rest, d) => minus(rest, scale(d, dot(rest, d))), u);

/** Gram-Schmidt: the orthonormal directions that the vectors add to those already known. */
function newDirections(vectors: Vector[], known: Vector[] = []): Vector[] {
  const found: Vector[] = [];
  for (const vector of vectors) {
    const rest = reject(vector, [...known, ...found]);
    if (norm(rest) > NEGLIGIBLE * norm(vector)) found.push(scale(rest, 1 / norm(rest)));
  }
  return found;
}

export const flatThrough = (point: Vector, vectors: Vector[]): Flat => ({
  kind: 'flat',
  point,
  directions: newDirections(vectors),
});
export const toFlat = (value: Value): Flat => (is(value, 'flat') ? value : flatThrough(toNumbers(value), []));
export const pointOrFlat = (flat: Flat): Value => (flat.directions.length === 0 ? flat.point : flat);

export function wholeSpace(dimension: number): Flat {
  const origin = new Array<number>(dimension).fill(0);
  return flatThrough(
    origin,
    origin.map((_, axis) => origin.with(axis, 1)),
  );
}

export const normalsOf = (flat: Flat): Vector[] =>
  newDirections(wholeSpace(flat.point.length).directions, flat.directions);
export const project = (point: Vector, flat: Flat): Vector =>
  minus(point, reject(minus(point, flat.point), flat.directions));
export const distanceTo = (point: Vector, flat: Flat): number => norm(minus(point, project(point, flat)));

export function orthogonalThrough(point: Vector, normal: Vector): Flat {
  if (norm(normal) === 0) throw new ClaimError('le vecteur normal est nul');
  return flatThrough(point, normalsOf(flatThrough(point, [normal])));
}

/** The points M of a flat for which normal · M = level. */
export function cut(flat: Flat, normal: Vector, level: number): Flat {
  const along = minus(normal, reject(normal, flat.directions));
  const gap = add(level, -dot(normal, flat.point));
  if (norm(along) <= NEGLIGIBLE * norm(normal)) {
    if (Math.abs(gap) > NEGLIGIBLE) throw new ClaimError("il n'y a aucun point commun");
    return flat;
  }
  const point = plus(flat.point, scale(along, gap / dot(along, along)));
  return flatThrough(point, newDirections(flat.directions, newDirections([along])));
}

export function areCollinear(u: Vector, v: Vector): boolean {
  return u.length === v.length && norm(u) > 0 && norm(v) > 0 && newDirections([u, v]).length === 1;
}

export function isSameFlat(a: Flat, b: Flat): boolean {
  const isParallel =
    a.directions.length === b.directions.length && newDirections(a.directions, b.directions).length === 0;
  return isParallel && distanceTo(a.point, b) < NEGLIGIBLE;
}
