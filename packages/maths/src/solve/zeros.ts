import { signOfConstant } from '../compare/constants.ts';
import { approximate } from '../evaluate/approximate.ts';
import { evaluateFloat } from '../evaluate/float.ts';
import { subtract } from '../tree/build.ts';
import type { Tree } from '../tree/tree.ts';
import { mentions } from '../tree/walk.ts';
import { byKnownAngles, type Span } from './angles.ts';
import { isDefined } from './conditions.ts';
import { type Goal, undoOuterOperation } from './isolate.ts';
import type { Point } from './point.ts';
import { equalToZero, transform } from './transform.ts';

export interface Zeros {
  points: Point[];
  /** Whether the points are proved to include every place where an expression starts or stops being zero. */
  isComplete: boolean;
}

const MAX_GOALS = 600;
const MAX_TRANSFORMS = 40;

/** Candidates for the zeros of the expressions. Some are spurious: the caller tests them. */
export function findZeros(expressions: Tree[], unknown: string, span: Span = [-Infinity, Infinity]): Zeros {
  const zeros: Zeros = { points: [], isComplete: true };
  const pending = equalToZero(...expressions);
  let transforms = 0;

  const simplify = (goal: Goal): Goal[] | undefined => {
    const { side, target } = goal;
    // (−2)ⁿ changes sign without passing through zero.
    if (side.type === 'power' && mentions(side.right, unknown) && !(evaluateFloat(side.left) > 0)) return undefined;
    const undone = undoOuterOperation(goal, unknown);
    if (undone) return undone;
    if (side.type === 'multiply' && signOfConstant(target) === 0) return equalToZero(side.left, side.right);
    if (side.type === 'divide' && signOfConstant(target) === 0) return equalToZero(side.left);
    const angles = byKnownAngles(goal, unknown, span);
    if (angles && !angles.isComplete) zeros.isComplete = false;
    return angles?.goals ?? (++transforms > MAX_TRANSFORMS ? undefined : transform(subtract(side, target), unknown));
  };

  for (const goal of pending) {
    if (pending.length > MAX_GOALS) return { ...zeros, isComplete: false };
    if (!mentions(goal.side, unknown)) continue;
    const { value, error } = approximate(goal.target);
    if (!Number.isFinite(value + error)) {
      // ln(−2) is no solution, but e¹⁰⁰⁰ is one that is out of reach.
      if (isDefined(goal.target) !== false) zeros.isComplete = false;
    } else if (goal.side.type === 'variable') {
      const margin = 1e-14 * Math.abs(value);
      zeros.points.push(goal.isApproximate ? { value, error: error + margin } : { value, error, tree: goal.target });
    } else {
      const simpler = simplify(goal);
      if (!simpler) zeros.isComplete = false;
      for (const next of simpler ?? []) pending.push(goal.isApproximate ? { ...next, isApproximate: true } : next);
    }
  }
  return zeros;
}
