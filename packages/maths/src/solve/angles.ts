import Fraction from 'fraction.js';
import { differentiate } from '../algebra/derivative.ts';
import { compareConstants } from '../compare/constants.ts';
import { evaluateFloat } from '../evaluate/float.ts';
import { call, divide, fromRational, literal, multiply } from '../tree/build.ts';
import type { Tree } from '../tree/tree.ts';
import { isConstant } from '../tree/walk.ts';
import { type Goal, goals } from './isolate.ts';

/** The least and greatest values that the unknown may take. */
export type Span = readonly [low: number, high: number];

/** The angles that students know are all multiples of π/12. */
const STEPS_PER_TURN = 24;
const STEP = (2 * Math.PI) / STEPS_PER_TURN;
const MAX_TURNS = 8;

/**
 * Solves cos(ax + b) = k or sin(ax + b) = k for a well-known k. Over an unbounded span there is no end to the
 * solutions, so those of a few turns are given, as counterexamples.
 */
export function byKnownAngles(
  { side, target }: Goal,
  unknown: string,
  span: Span,
): { goals: Goal[]; isComplete: boolean } | undefined {
  if (side.type !== 'call' || (side.name !== 'cos' && side.name !== 'sin') || !side.items[0]) return undefined;
  const [name, argument] = [side.name, side.items[0]] as const;
  const wanted = evaluateFloat(target);
  if (Math.abs(wanted) > 1 + 1e-9) return { goals: [], isComplete: true };

  const steps = Array.from({ length: STEPS_PER_TURN }, (_, step) => step).filter(
    (step) =>
      Math.abs(Math[name](step * STEP) - wanted) < 1e-9 && compareConstants(call(name, angleOf(step)), target) === 0,
  );
  const ends = span.map((end) => evaluateFloat(argument, { [unknown]: end }) / (2 * Math.PI));
  const [first, last] = [Math.floor(Math.min(...ends)), Math.ceil(Math.max(...ends))];
  const isBounded = last - first <= MAX_TURNS && isConstant(differentiate(argument, unknown));
  const turns = isBounded ? Array.from({ length: last - first + 1 }, (_, turn) => first + turn) : [-1, 0, 1];
  const angles = turns.flatMap((turn) => steps.map((step) => angleOf(turn * STEPS_PER_TURN + step)));
  return { goals: goals(argument, ...angles), isComplete: isBounded && steps.length > 0 };
}

function angleOf(steps: number): Tree {
  const { s, n, d } = new Fraction(2 * steps, STEPS_PER_TURN);
  return divide(multiply(fromRational(new Fraction(s * n)), { type: 'constant', name: 'pi' }), literal(String(d)));
}
