import { tidy } from '../algebra/tidy.ts';
import { evaluateExact } from '../evaluate/exact.ts';
import { toTex } from '../print/to-tex.ts';
import type { Place, Point } from '../solve/point.ts';
import { fromFloat, fromRational, variable } from '../tree/build.ts';
import { nodesOf } from '../tree/walk.ts';

const ABOUT = '\\approx ';
const LARGEST_SHOWN_TREE = 9;

/** Exact when that is short. Otherwise rounded, after `\approx`. */
export function valueTex({ value, error, tree }: Point, digits = 4): string {
  const tidied = tree && tidy(tree);
  const exact = tidied && evaluateExact(tidied);
  if (exact && exact.n < 1e12 && exact.d <= 1e6)
    return toTex(
      10n ** 6n % exact.d === 0n ? fromFloat(Number(exact.s * exact.n) / Number(exact.d)) : fromRational(exact),
    );
  if (Math.abs(value - Math.round(value)) <= error && error < 1e-9) return toTex(fromFloat(Math.round(value)));
  if (tidied && (!Number.isFinite(value) || (!exact && nodesOf(tidied).length <= LARGEST_SHOWN_TREE)))
    return toTex(exact ? tree : tidied);
  return ABOUT + toTex(fromFloat(Number(value.toPrecision(digits))));
}

/** Two unequal values, in figures, with enough digits to see that they differ. */
export function contrastTex(before: Point, after: Point): { before: string; after: string } {
  const inFigures = (point: Point, digits: number): string => {
    const keepsTree = !Number.isFinite(point.value) || (point.tree && evaluateExact(point.tree));
    return valueTex(keepsTree ? point : { ...point, tree: undefined }, digits);
  };
  const digits = [4, 7, 10].find((count) => before.value.toPrecision(count) !== after.value.toPrecision(count)) ?? 16;
  return { before: inFigures(before, digits), after: inFigures(after, digits) };
}

export function placeTex(place: Place): string {
  return Object.entries(place)
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([letter, point]) => {
      const value = valueTex(point);
      return `${toTex(variable(letter))} ${value.startsWith(ABOUT) ? '' : '= '}${value}`;
    })
    .join('\\,;\\ ');
}
