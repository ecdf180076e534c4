import { ClaimError, nth } from '../term.ts';
import { toNumbers, type Functions, type Value } from '../value.ts';
import { sum } from './arithmetic.ts';
import {
  areCollinear,
  cut,
  distanceTo,
  dot,
  flatThrough,
  minus,
  norm,
  normalsOf,
  orthogonalThrough,
  plus,
  pointOrFlat,
  project,
  scale,
  toFlat,
} from './flats.ts';

function only(vectors: number[][]): number[] {
  if (vectors.length !== 1) throw new ClaimError("cette direction n'est pas unique");
  return nth(vectors, 0);
}

function determinant([first, ...rest]: number[][]): number {
  if (!first) return 1;
  if (first.length !== rest.length + 1) throw new ClaimError('il faut autant de vecteurs que de coordonnées');
  return sum(first.map((a, column) => (-1) ** column * a * determinant(rest.map((row) => row.toSpliced(column, 1)))));
}

function angle(...args: Value[]): number {
  const [a = [], b = [], c] = args.map(toNumbers);
  const [u, v] = c ? [minus(a, b), minus(c, b)] : [a, b];
  const height = distanceTo(v, flatThrough(scale(u, 0), [u]));
  return Math.atan2(height * norm(u), dot(u, v));
}

/** A flat polygon, as a fan of triangles. */
function area([apex = [], ...others]: number[][]): number {
  // Signed areas in each coordinate plane, so that a concave polygon's hollows cancel.
  const spokes = others.map((point) => minus(point, apex));
  const shadow = (i: number, j: number) =>
    sum(
      spokes.slice(1).map((to, index) => {
        const from = nth(spokes, index);
        return (from[i] ?? 0) * (to[j] ?? 0) - (from[j] ?? 0) * (to[i] ?? 0);
      }),
    );
  return norm([shadow(0, 1), shadow(1, 2), shadow(2, 0)]) / 2;
}

function pyramidVolume(points: number[][]): number {
  const base = points.slice(0, -1);
  const corner = nth(base, 0);
  const floor = flatThrough(
    corner,
    base.map((point) => minus(point, corner)),
  );
  if (floor.directions.length !== 2) throw new ClaimError("la base n'est pas un polygone plan");
  return (area(base) * distanceTo(nth(points, base.length), floor)) / 3;
}

export const GEOMETRY: Functions = {
  vecteur: (from, to) => minus(toNumbers(to), toNumbers(from)),
  milieu: (a, b) => scale(plus(toNumbers(a), toNumbers(b)), 0.5),
  norme: (...coordinates) => norm(coordinates.flatMap(toNumbers)),
  scalaire: (u, v) => dot(toNumbers(u), toNumbers(v)),
  det: (...vectors) => determinant(vectors.map(toNumbers)),
  colineaires: (u, v) => Number(areCollinear(toNumbers(u), toNumbers(v))),
  abscisse: (point) => nth(toNumbers(point), 0),
  ordonnee: (point) => nth(toNumbers(point), 1),
  cote: (point) => nth(toNumbers(point), 2),
  angle,
  perpendiculaire: (point, normal) => orthogonalThrough(toNumbers(point), toNumbers(normal)),
  directeur: (line) => only(toFlat(line).directions),
  normal: (flat) => only(normalsOf(toFlat(flat))),
  pente: (line) => {
    const direction = only(toFlat(line).directions);
    return nth(direction, 1) / (nth(direction, 0) || NaN);
  },
  projete: (point, flat) => project(toNumbers(point), toFlat(flat)),
  distance: (from, to) => {
    const [a, b] = [toFlat(from), toFlat(to)];
    return distanceTo(a.point, flatThrough(b.point, [...a.directions, ...b.directions]));
  },
  intersection: (first, second) => {
    const other = toFlat(second);
    return pointOrFlat(
      normalsOf(other).reduce((flat, normal) => cut(flat, normal, dot(normal, other.point)), toFlat(first)),
    );
  },
  aire: (...points) => area(points.map(toNumbers)),
  volume: (...points) => pyramidVolume(points.map(toNumbers)),
};
