import Fraction from 'fraction.js';
import { compareConstants } from '../../compare/constants.ts';
import { evaluateExact } from '../../evaluate/exact.ts';
import { evaluateFloat } from '../../evaluate/float.ts';
import { roundTo } from '../../evaluate/rational.ts';
import { call, fromFloat, fromRational, subtract } from '../../tree/build.ts';
import { unsigned } from '../../tree/shapes.ts';
import type { Tree } from '../../tree/tree.ts';
import { CORRECT, INCORRECT, UNDECIDED, wrongForm } from '../judgements.ts';
import type { Judgement } from '../reasons.ts';

/** How many decimals a plain decimal number shows, counting two more for a percentage. Otherwise undefined. */
function decimalsOf(tree: Tree): number | undefined {
  const { tree: size } = unsigned(tree);
  if (size.type === 'number') return size.digits.split('.')[1]?.length ?? 0;
  const shown = size.type === 'percent' ? decimalsOf(size.operand) : undefined;
  return shown === undefined ? undefined : shown + 2;
}

/** The sign of |a − b| − limit. */
export function compareGap(a: Tree, b: Tree, limit: Tree): number | undefined {
  return compareConstants(call('abs', subtract(a, b)), limit);
}

/** Whether a decimal number is the value, rounded or cut short. `0,1` for 2/15 is too coarse to count. */
export function approximates(decimal: Tree, value: Tree): boolean {
  const decimals = decimalsOf(decimal);
  if (decimals === undefined) return false;
  const relativeGap = Math.abs(evaluateFloat(decimal) / evaluateFloat(value) - 1);
  if (!(relativeGap <= (decimals === 0 ? 0.01 : 0.11))) return false;
  // A calculator's last digit may be off.
  return relativeGap < 1e-12
    ? decimals > 0
    : compareGap(decimal, value, fromRational(new Fraction(10).pow(-decimals))) === -1;
}

/** `expected` may be exact or already rounded. */
export function checkRounded(expected: Tree, given: Tree, decimals: number): Judgement {
  const [target, value] = [asRational(expected), asRational(given)];
  if (!target || !value) return UNDECIDED;
  const wanted = roundTo(target, decimals);
  if (decimalsOf(given) !== undefined && value.equals(wanted)) return CORRECT;
  const isRightValue = roundTo(value, decimals).equals(wanted) || isRoundedTooEarly(given, value, target, decimals);
  return isRightValue ? wrongForm({ code: 'roundingWanted', decimals }) : INCORRECT;
}

function isRoundedTooEarly(given: Tree, value: Fraction, target: Fraction, decimals: number): boolean {
  const shown = decimalsOf(given) ?? decimals;
  return shown < decimals && roundTo(target, shown).equals(value) && approximates(given, fromRational(target));
}

function asRational(tree: Tree): Fraction | undefined {
  const exact = evaluateExact(tree);
  if (exact) return exact;
  // Fourteen digits, so that a half in disguise, such as sin(π/6), still rounds up.
  const value = Number(evaluateFloat(tree).toPrecision(14));
  return Number.isFinite(value) ? evaluateExact(fromFloat(value)) : undefined;
}
