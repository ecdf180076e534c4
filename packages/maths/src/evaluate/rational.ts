import Fraction from 'fraction.js';

/** Past this many bits, exact arithmetic gives up rather than freeze the phone. */
const MAX_BITS = 4096;
const TOO_LARGE = 1n << BigInt(MAX_BITS);

/** From the `digits` of a number node. */
export function rationalOfDigits(digits: string): Fraction {
  const [whole = '', decimals = ''] = digits.split('.');
  return new Fraction(BigInt(whole + decimals), 10n ** BigInt(decimals.length));
}

export function isManageable(value: Fraction): boolean {
  return value.n < TOO_LARGE && value.d < TOO_LARGE;
}

export function signOf(value: Fraction): number {
  return value.n === 0n ? 0 : Number(value.s);
}

/** Undefined when the result is irrational, undefined or too large. */
export function rationalPower(base: Fraction, exponent: Fraction): Fraction | undefined {
  if (base.n === 0n && exponent.s < 0n) return undefined;
  if (base.s < 0n && exponent.d !== 1n) return undefined;
  const numerator = integerRoot(base.n, exponent.d);
  const denominator = integerRoot(base.d, exponent.d);
  if (numerator === undefined || denominator === undefined) return undefined;
  if (Math.max(bitLength(numerator), bitLength(denominator)) * Number(exponent.n) > MAX_BITS) return undefined;
  const raised = new Fraction((base.s * numerator) ** exponent.n, denominator ** exponent.n);
  return exponent.s < 0n ? raised.inverse() : raised;
}

/** Halves go away from zero, as at school. */
export function roundTo(value: Fraction, decimals: number): Fraction {
  const scale = new Fraction(10).pow(decimals);
  return value.abs().mul(scale).add(1, 2).floor().div(scale).mul(value.s);
}

function bitLength(value: bigint): number {
  return value.toString(2).length;
}

function integerRoot(value: bigint, degree: bigint): bigint | undefined {
  if (degree === 1n || value < 2n) return value;
  const bits = bitLength(value);
  if (degree > bits) return undefined;
  // Newton's method, from above.
  let root = 1n << BigInt(Math.ceil(bits / Number(degree)));
  for (;;) {
    const next = ((degree - 1n) * root + value / root ** (degree - 1n)) / degree;
    if (next >= root) return root ** degree === value ? root : undefined;
    root = next;
  }
}
