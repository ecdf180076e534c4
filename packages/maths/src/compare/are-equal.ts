import { approximate, type EstimateScope, isClearOfZero } from '../evaluate/approximate.ts';
import { evaluateFloat } from '../evaluate/float.ts';
import { isDefined } from '../solve/conditions.ts';
import { fromFloat, multiply } from '../tree/build.ts';
import { isExpression } from '../tree/shapes.ts';
import type { Tree } from '../tree/tree.ts';
import { isConstant, someNode, substitute } from '../tree/walk.ts';
import { compareConstants } from './constants.ts';
import { samplesFor } from './samples.ts';

export type Equality = 'equal' | 'different' | 'undecided';

const LEAST_AGREEMENTS = 6;
/** Agreement counts only where rounding has left this much precision. */
const LOOSEST_ERROR = 1e-9;
/** Two values that both underflow to zero do not agree. */
const UNDERFLOW = 1e-280;

/**
 * Whether two expressions have the same value wherever both are defined. `domain` is a set of reals, and `n` is a
 * positive integer. Anything but two expressions is undecided.
 */
export function areEqual(a: Tree, b: Tree, domain?: Tree): Equality {
  if (!isExpression(a) || !isExpression(b)) return 'undecided';
  if (isConstant(a) && isConstant(b)) return areEqualConstants(a, b);

  const samples = samplesFor([a, b], domain);
  const agreements: EstimateScope[] = [];
  for (const scope of samples) {
    const outcome = compareAt(a, b, scope);
    if (outcome === 'different') return outcome;
    if (outcome === 'equal') agreements.push(scope);
  }

  const [scope] = agreements;
  if (!scope && neverMeet(a, b, samples)) return 'different';
  if (!scope || agreements.length < LEAST_AGREEMENTS) return areEqualBeyondDoubles(a, b, samples);
  return someNode(a, isDelicate) || someNode(b, isDelicate) ? areEqualConstants(fix(a, scope), fix(b, scope)) : 'equal';
}

/** The sign of k when b = k × a for a constant k that is not zero. Undefined when that is not established. */
export function signOfRatio(a: Tree, b: Tree, domain?: Tree): number | undefined {
  for (const scope of isConstant(a) && isConstant(b) ? [{}] : samplesFor([a, b], domain)) {
    const [first, second] = [approximate(a, scope), approximate(b, scope)];
    if (!isClearOfZero(first) || !isClearOfZero(second)) continue;
    const equality = areEqual(multiply(a, fix(b, scope)), multiply(b, fix(a, scope)), domain);
    return equality === 'equal' ? Math.sign(first.value) * Math.sign(second.value) : undefined;
  }
  return undefined;
}

export function compareAt(a: Tree, b: Tree, scope: EstimateScope): Equality {
  const [first, second] = [approximate(a, scope), approximate(b, scope)];
  const error = first.error + second.error;
  const gap = Math.abs(first.value - second.value);
  if (gap > error) return 'different';
  if (error > 0 && error < UNDERFLOW) return 'undecided';
  return gap <= error && error < LOOSEST_ERROR * Math.max(1, Math.abs(first.value)) ? 'equal' : 'undecided';
}

/** Puts the values of a sample in place of the letters. */
export function fix(tree: Tree, scope: EstimateScope): Tree {
  return substitute(
    tree,
    Object.fromEntries(Object.entries(scope).map(([name, { value }]) => [name, fromFloat(value)])),
  );
}

function areEqualConstants(a: Tree, b: Tree): Equality {
  const sign = compareConstants(a, b);
  if (sign !== undefined) return sign === 0 ? 'equal' : 'different';
  return neverMeet(a, b, [{}]) ? 'different' : 'undecided';
}

/** For expressions such as (x − 1)⁶⁰⁰⁰, which doubles cannot hold. */
function areEqualBeyondDoubles(a: Tree, b: Tree, samples: EstimateScope[]): Equality {
  let agreements = 0;
  for (const scope of samples.filter((_, index) => index % 2 === 0).slice(0, 2 * LEAST_AGREEMENTS)) {
    if (!isDefined(a, scope) || !isDefined(b, scope)) continue;
    const sign = compareConstants(fix(a, scope), fix(b, scope));
    if (sign) return 'different';
    if (sign === 0) agreements++;
  }
  return agreements >= LEAST_AGREEMENTS ? 'equal' : 'undecided';
}

/** Such as ln(x) and ln(−x). */
function neverMeet(a: Tree, b: Tree, samples: EstimateScope[]): boolean {
  const pairs = samples.map((scope) => [isDefined(a, scope), isDefined(b, scope)]);
  return pairs.every((pair) => pair.includes(false)) && pairs.some((pair) => pair.includes(true));
}

/** A number that could hide a difference in the rounding of doubles: 0,333333333333333 or 10⁻²⁰. */
function isDelicate(node: Tree): boolean {
  if (node.type === 'number') return node.digits.length > 7;
  if (node.type !== 'power' && node.type !== 'call' && node.type !== 'factorial') return false;
  const size = Math.abs(evaluateFloat(node));
  return size > 1e7 || size < 1e-7;
}
