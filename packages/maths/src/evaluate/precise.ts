import { Decimal } from 'decimal.js';
import { isEuler } from '../tree/shapes.ts';
import type { Tree } from '../tree/tree.ts';

/** The last digits, which rounding may have spoilt. */
const NOISY_DIGITS = 7;
/** Keeps `9^9^9` and `sin(10^300)` from running for ever. */
const LARGEST_ARGUMENT = 1e6;

const PRECISIONS = [40, 70, 200].map((precision) => Decimal.clone({ precision }));

/** The sign of a constant that doubles cannot tell from zero. Undefined when 200 digits cannot either. */
export function preciseSign(tree: Tree): number | undefined {
  let digitsNeeded = 0;
  for (const Real of PRECISIONS) {
    if (Real.precision < digitsNeeded) continue;
    const evaluation = new Evaluation(Real);
    const value = evaluation.of(tree);
    if (value.isNaN()) break;
    digitsNeeded = evaluation.digitsNeeded;
    if (Real.precision >= digitsNeeded) return value.isZero() ? 0 : value.s;
  }
  return undefined;
}

class Evaluation {
  /** Grows when a quantity is so small beside another that its loss would pass for rounding, as in 1 + e⁻⁹⁰. */
  digitsNeeded = 0;
  /** Digits that near cancellations have cost so far. */
  private lostDigits = 0;
  private readonly Real: Decimal.Constructor;

  constructor(Real: Decimal.Constructor) {
    this.Real = Real;
  }

  of(tree: Tree): Decimal {
    const value = this.compute(tree);
    return value?.isFinite() ? value : new this.Real(NaN);
  }

  private compute(tree: Tree): Decimal | undefined {
    switch (tree.type) {
      case 'number':
        this.require(tree.digits.length);
        return new this.Real(tree.digits);
      case 'constant':
        if (tree.name === 'infinity') return undefined;
        return tree.name === 'e' ? this.Real.exp(1) : this.Real.acos(-1);
      case 'group':
      case 'plus':
        return this.of(tree.operand);
      case 'negate':
        return this.of(tree.operand).neg();
      case 'percent':
        return this.of(tree.operand).div(100);
      case 'factorial':
        return this.factorial(this.of(tree.operand).toNumber());
      case 'add':
        return this.sum(this.of(tree.left), this.of(tree.right));
      case 'subtract':
        return this.sum(this.of(tree.left), this.of(tree.right).neg());
      case 'multiply':
        return this.of(tree.left).mul(this.of(tree.right));
      case 'divide':
        return this.of(tree.left).div(this.of(tree.right));
      case 'power':
        return this.raise(tree.left, this.of(tree.right));
      case 'call':
        return tree.items[0] && this.apply(tree.name, this.of(tree.items[0]));
      default:
        return undefined;
    }
  }

  private require(digits: number): void {
    this.digitsNeeded = Math.max(this.digitsNeeded, 3 * digits);
  }

  /** What is left when quantities of the given order of magnitude cancel out is zero. */
  private denoise(value: Decimal, order: number): Decimal {
    return value.e < order - this.Real.precision + NOISY_DIGITS + this.lostDigits ? new this.Real(0) : value;
  }

  private sum(a: Decimal, b: Decimal): Decimal {
    if (a.isZero() || b.isZero()) return a.add(b);
    this.require(Math.abs(a.e - b.e));
    const total = this.denoise(a.add(b), a.e);
    if (!total.isZero()) this.lostDigits += Math.max(0, a.e - total.e);
    this.require(this.lostDigits);
    return total;
  }

  private factorial(n: number): Decimal | undefined {
    if (!Number.isInteger(n) || n < 0 || n > 500) return undefined;
    return n === 0 ? new this.Real(1) : this.factorial(n - 1)?.mul(n);
  }

  private raise(base: Tree, exponent: Decimal): Decimal | undefined {
    if (!exponent.abs().lte(LARGEST_ARGUMENT)) return undefined;
    this.require(-exponent.e);
    if (isEuler(base)) return exponent.exp();
    const value = this.of(base);
    return value.isNaN() ? undefined : value.pow(exponent);
  }

  private apply(name: string, argument: Decimal): Decimal | undefined {
    if (name === 'abs' || name === 'sqrt') return argument[name]();
    if (name === 'ln' || name === 'log') return this.denoise(argument[name](), 0);
    if (!argument.abs().lte(LARGEST_ARGUMENT)) return undefined;
    this.require(-argument.e);
    if (name === 'exp') return argument.exp();
    if (name === 'sin' || name === 'cos') return this.denoise(argument[name](), 0);
    return name === 'tan' ? this.denoise(argument.sin(), 0).div(this.denoise(argument.cos(), 0)) : undefined;
  }
}
