import { differentiate } from '../algebra/derivative.ts';
import { evaluateFloat } from '../evaluate/float.ts';
import { signTestsOf } from '../solve/conditions.ts';
import { INTEGER_LETTER } from '../solve/probes.ts';
import { fromFloat } from '../tree/build.ts';
import type { Tree } from '../tree/tree.ts';

/** One letter left free, and a value for each of the others. */
export interface Slice {
  free: string;
  values: Record<string, Tree>;
}

const USUAL_POINTS = [
  [0, 0, 0],
  [1, 2, 3],
  [3, 1, -2],
  [-2, 5, 7],
  [0.5, -0.3, 0.2],
];
const MAX_FREE_LETTERS = 3;

/** Lines along which to look for a counterexample, when conditions hold several letters. */
export function slicesFor(conditions: Tree[], letters: string[]): Slice[] {
  const centres = conditions
    .flatMap((one) => signTestsOf(one).slice(0, 1))
    .map(({ expression }) => centreOf(expression, letters));
  return [...USUAL_POINTS, ...centres].flatMap((point) => {
    const entries = letters.map((letter, index) => {
      const value = point[index % point.length] ?? 0;
      return [letter, fromFloat(letter === INTEGER_LETTER ? Math.ceil(Math.abs(value)) + 1 : value)] as const;
    });
    return letters
      .slice(-MAX_FREE_LETTERS)
      .map((free) => ({ free, values: Object.fromEntries(entries.filter(([letter]) => letter !== free)) }));
  });
}

/** The centre of a circle or a sphere, which the usual lines would miss if it is far from the origin. */
function centreOf(expression: Tree, letters: string[]): number[] {
  const origin = Object.fromEntries(letters.map((letter) => [letter, 0]));
  return letters.map((letter) => {
    const slope = differentiate(expression, letter);
    const atOrigin = evaluateFloat(slope, origin);
    const centre = atOrigin / (atOrigin - evaluateFloat(slope, { ...origin, [letter]: 1 }));
    return Number.isFinite(centre) ? Number(centre.toPrecision(6)) : 0;
  });
}
