import { evaluateExact } from '../evaluate/exact.ts';
import { evaluateFloat } from '../evaluate/float.ts';
import { unsigned } from '../tree/shapes.ts';
import type { Tree } from '../tree/tree.ts';
import { variablesOf } from '../tree/walk.ts';
import { type Chain, splitChains } from './split-chains.ts';
import { readTex } from './to-notation.ts';

export interface FalseStep {
  left: string;
  relation: '=' | '≈';
  right: string;
  /** The step is its whole chain, so it may be an equality under test rather than a calculation. */
  isAlone: boolean;
}

/** In a system or an equivalence, an equality is a condition. */
const CONDITIONAL = /\\(iff|implies|(Long)?([lL]eft)?[rR]ightarrow|begin\{cases\})|\\left\\\{/;
/** Integers, negatives and small values, because an identity may hold on part of the line only: √(x²) = x. */
const SAMPLES = [17, -13, 2.37, -1.61, 0.43, -0.29];
const RELATIVE_ERROR = 1e-9;
/** How far apart `498 × 21 ≈ 500 × 20` may be. */
const ESTIMATE_ERROR = 0.25;
/** How far a result may drift from a calculation shown with rounded numbers. */
const CARRIED_ERROR = 0.02;

/**
 * The steps of a formula that are certainly false. The first equality of a chain with letters may be an equation or a
 * definition, so it is only judged when the caller knows that it is an identity.
 */
export function findFalseSteps(tex: string, { isIdentity = false }: { isIdentity?: boolean } = {}): FalseStep[] {
  if (!/=|≈|\\approx|\\simeq/.test(tex)) return [];
  const isConditional = CONDITIONAL.test(tex);
  return splitChains(tex).flatMap((chain) => {
    if (isConditional && chain.relations.length === 1) return [];
    return falseStepsOf(chain, isIdentity && !isConditional);
  });
}

function falseStepsOf({ members, relations }: Chain, isIdentity: boolean): FalseStep[] {
  const trees = members.map(readTex);
  return relations.flatMap((relation, index) => {
    const [left, right] = trees.slice(index);
    if (!left || !right || (relation !== '=' && relation !== '≈')) return [];
    const isAlone = relations.length === 1;
    const isCarried = relations.slice(0, index).includes('≈');
    const isFalse =
      relation === '≈'
        ? isBadRounding(left, right, isCarried)
        : isFalseEquality(left, right, { isAlone, mayBeEquation: index === 0, isIdentity });
    return isFalse ? { left: members[index] ?? '', relation, right: members[index + 1] ?? '', isAlone } : [];
  });
}

function isFalseEquality(
  left: Tree,
  right: Tree,
  step: Record<'isAlone' | 'mayBeEquation' | 'isIdentity', boolean>,
): boolean {
  const letters = variablesOf(left);
  // With other letters on each side, a value or a definition is being substituted.
  if (letters.join() !== variablesOf(right).join()) return false;
  const types = [left, right].map((side) => unsigned(side).tree.type);
  // Nobody writes 0 = 5 by accident.
  if (letters.length === 0)
    return !(step.isAlone && types.every((type) => type === 'number')) && numbersDiffer(left, right);
  if (step.mayBeEquation && !(step.isIdentity && letters.join().length === 1 && !types.includes('variable')))
    return false;
  return differEverywhere(left, right, letters);
}

function numbersDiffer(left: Tree, right: Tree): boolean {
  const [a, b] = [evaluateFloat(left), evaluateFloat(right)];
  if (a === b) return false;
  const [exactLeft, exactRight] = [evaluateExact(left), evaluateExact(right)];
  if (exactLeft && exactRight) return !exactLeft.equals(exactRight);
  // sin(π) is not quite 0 in floating point.
  return areApart(a, b, RELATIVE_ERROR) && Math.abs(a - b) > 1e-11;
}

/** Stricter than "not equal": what holds on part of the line only, as |x| = x, does not count. */
export function differEverywhere(left: Tree, right: Tree, letters: string[]): boolean {
  const pairs = SAMPLES.map((sample) => {
    const scope = Object.fromEntries(letters.map((letter, index) => [letter, sample + Math.sign(sample) * 3 * index]));
    return [evaluateFloat(left, scope), evaluateFloat(right, scope)] as const;
  }).filter((pair) => pair.every(Number.isFinite));
  return pairs.length > 0 && pairs.every(([a, b]) => areApart(a, b, RELATIVE_ERROR));
}

function areApart(a: number, b: number, relativeError: number): boolean {
  return Math.abs(a - b) > relativeError * Math.max(Math.abs(a), Math.abs(b));
}

function isBadRounding(left: Tree, right: Tree, isCarried: boolean): boolean {
  const [a, b] = [evaluateFloat(left), evaluateFloat(right)];
  const unit = lastPlaceOf(right);
  if (unit === undefined) return areApart(a, b, ESTIMATE_ERROR);
  return Math.abs(a - b) > (unit / 2) * (1 + 1e-6) && (!isCarried || areApart(a, b, CARRIED_ERROR));
}

/** What the last meaningful digit is worth: 0,01 in 3,14, 100 in 1 200, 0,001 in 12,5 %. */
function lastPlaceOf(rounded: Tree): number | undefined {
  const { tree } = unsigned(rounded);
  if (tree.type === 'number') {
    const [whole = '', decimals] = tree.digits.split('.');
    return 10 ** (decimals ? -decimals.length : (/[1-9](0*)$/.exec(whole)?.[1]?.length ?? 0));
  }
  const isScientific = tree.type === 'multiply' && tree.right.type === 'power' && evaluateFloat(tree.right.left) === 10;
  if (!isScientific && tree.type !== 'percent') return undefined;
  const place = lastPlaceOf('left' in tree ? tree.left : tree.operand);
  return place && place * ('right' in tree ? evaluateFloat(tree.right) : 0.01);
}
