import Fraction from 'fraction.js';
import {
  commonDivisor,
  derivativeOf,
  isTractable,
  longDivision,
  type Polynomial,
  primitive,
  valueAt,
} from './polynomial.ts';

export interface RealRoots {
  rational: Fraction[];
  /** Each is within 2⁻¹²⁸ of a root. */
  irrational: Fraction[];
  /** What is left, with no repeated factor, once the rational roots are divided out. */
  rest: Polynomial;
}

/** The search runs on integers, which stand for multiples of 2⁻¹²⁸. */
const BITS = 128n;

/** Every real root, once, by Sturm's theorem: a scan for changes of sign would miss double and close roots. */
export function realRoots(polynomial: Polynomial): RealRoots | undefined {
  if (!isTractable(polynomial)) return undefined;
  const simple = primitive(longDivision(polynomial, commonDivisor(polynomial, derivativeOf(polynomial))).quotient);
  const bound = simple.reduce((total, { n }) => total + n, 1n) << BITS;
  const found = isolate(sturmChain(simple, primitive(derivativeOf(simple))), -bound, bound);
  if (!found) return undefined;

  const roots: RealRoots = { rational: [], irrational: [], rest: simple };
  const leading = simple.at(-1)?.n ?? 1n;
  for (const scaled of found) {
    const near = new Fraction(scaled, 1n << BITS);
    // The denominator of a rational root divides the leading coefficient.
    const candidate = near.mul(leading).round().div(leading);
    if (
      candidate
        .sub(near)
        .abs()
        .mul(1n << BITS)
        .lte(1) &&
      valueAt(simple, candidate).n === 0n
    ) {
      roots.rational.push(candidate);
      roots.rest = longDivision(roots.rest, [candidate.neg(), new Fraction(1)]).quotient;
    } else {
      roots.irrational.push(near);
    }
  }
  return roots;
}

function sturmChain(first: Polynomial, second: Polynomial): Polynomial[] {
  if (second.length === 0) return [first];
  const next = primitive(longDivision(first, second).remainder).map((coefficient) => coefficient.neg());
  return [first, ...sturmChain(second, next)];
}

function signAt(integers: Polynomial, scaled: bigint): number {
  const total = integers.reduceRight(
    (sum, { s, n }, degree) => sum * scaled + ((s * n) << (BITS * BigInt(integers.length - 1 - degree))),
    0n,
  );
  return Number(total > 0n) - Number(total < 0n);
}

function signChanges(chain: Polynomial[], scaled: bigint): number {
  const signs = chain.map((polynomial) => signAt(polynomial, scaled)).filter((sign) => sign !== 0);
  return signs.filter((sign, index) => sign === -(signs[index - 1] ?? 0)).length;
}

/** The roots in ]low ; high]. Undefined when two are too close to tell apart. */
function isolate(chain: Polynomial[], low: bigint, high: bigint): bigint[] | undefined {
  const count = signChanges(chain, low) - signChanges(chain, high);
  if (count === 0) return [];
  if (count === 1) return [bisect(chain[0] ?? [], low, high)];
  if (high - low === 1n) return undefined;
  const middle = (low + high) >> 1n;
  const [below, above] = [isolate(chain, low, middle), isolate(chain, middle, high)];
  return below && above && [...below, ...above];
}

function bisect(polynomial: Polynomial, from: bigint, to: bigint): bigint {
  const signAbove = signAt(polynomial, to);
  let [low, high] = [from, to];
  while (high - low > 1n) {
    const middle = (low + high) >> 1n;
    if (signAt(polynomial, middle) === signAbove) high = middle;
    else low = middle;
  }
  return high;
}
