import type { Arithmetic, Tree } from '../tree/tree.ts';
import { factorial } from './float.ts';

/**
 * A float and a bound on how far it is from the true value. A fixed tolerance would take 0 for 10⁻¹⁵.
 * Only integers have no error. The value is NaN where the expression is, or may be, undefined.
 */
export interface Estimate {
  value: number;
  error: number;
}

export type EstimateScope = Readonly<Record<string, Estimate>>;

const UNDEFINED: Estimate = { value: NaN, error: NaN };
const LARGEST_EXACT = 2 ** 48;
/** Several units in the last place, since engines do not round `exp` or `**` correctly. */
const ROUNDING = 4 * Number.EPSILON;

export function estimateOf(value: number): Estimate {
  return settle(value, 0);
}

/** Whether the value is finite and cannot be zero. */
export function isClearOfZero({ value, error }: Estimate): boolean {
  return Math.abs(value) > error;
}

export function approximate(tree: Tree, scope: EstimateScope = {}): Estimate {
  switch (tree.type) {
    case 'number':
      return tree.digits.length > 15 ? rounded(tree.value, 0) : settle(tree.value, 0);
    case 'constant':
      return tree.name === 'infinity' ? UNDEFINED : rounded(tree.name === 'e' ? Math.E : Math.PI, 0);
    case 'variable':
      return scope[tree.name] ?? UNDEFINED;
    case 'group':
    case 'plus':
      return approximate(tree.operand, scope);
    case 'negate': {
      const { value, error } = approximate(tree.operand, scope);
      return { value: -value, error };
    }
    case 'percent':
      return operate('divide', approximate(tree.operand, scope), estimateOf(100));
    case 'factorial': {
      const n = integerIn(approximate(tree.operand, scope));
      const value = factorial(n);
      return settle(value, value < LARGEST_EXACT ? 0 : n * Number.EPSILON * value);
    }
    case 'add':
    case 'subtract':
    case 'multiply':
    case 'divide':
    case 'power':
      return operate(tree.type, approximate(tree.left, scope), approximate(tree.right, scope));
    case 'call':
      return tree.items[0] && tree.items.length === 1 ? apply(tree.name, approximate(tree.items[0], scope)) : UNDEFINED;
    default:
      return UNDEFINED;
  }
}

function rounded(value: number, error: number): Estimate {
  // The last term covers a result that underflowed to zero.
  return { value, error: error + Math.abs(value) * ROUNDING + 1e-300 };
}

function settle(value: number, error: number): Estimate {
  const isExact = error === 0 && Number.isInteger(value) && Math.abs(value) < LARGEST_EXACT;
  return isExact ? { value, error } : rounded(value, error);
}

/** Whether a product or a quotient that comes out as zero could be a tiny number instead. */
function mayUnderflow(a: Estimate, b: Estimate): boolean {
  return a.error + b.error > 0 && (a.value !== 0 || a.error > 0) && (b.value !== 0 || b.error > 0);
}

/** NaN unless the estimate pins down an integer. */
function integerIn({ value, error }: Estimate): number {
  const nearest = Math.round(value);
  return Math.abs(value - nearest) <= error && error < 1e-9 ? nearest : NaN;
}

function operate(type: Arithmetic['type'], a: Estimate, b: Estimate): Estimate {
  switch (type) {
    case 'add':
      return settle(a.value + b.value, a.error + b.error);
    case 'subtract':
      return settle(a.value - b.value, a.error + b.error);
    case 'multiply': {
      const error = Math.abs(a.value) * b.error + Math.abs(b.value) * a.error + a.error * b.error;
      return (mayUnderflow(a, b) ? rounded : settle)(a.value * b.value, error);
    }
    case 'divide': {
      if (!isClearOfZero(b)) return UNDEFINED;
      const value = a.value / b.value;
      const error = (a.error + Math.abs(value) * b.error) / (Math.abs(b.value) - b.error);
      return (mayUnderflow(a, b) ? rounded : settle)(value, error);
    }
    case 'power':
      return raise(a, b);
  }
}

function raise(base: Estimate, exponent: Estimate): Estimate {
  const size = Math.abs(base.value);
  if (!isClearOfZero(base)) {
    if (Number.isNaN(size) || !(exponent.value >= 0)) return UNDEFINED;
    return exponent.value === 0 ? estimateOf(1) : rounded(0, (size + base.error) ** exponent.value);
  }
  const value = base.value ** (base.value < 0 ? integerIn(exponent) : exponent.value);
  if (base.error === 0 && exponent.error === 0 && value !== 0) return settle(value, 0);
  const logError = base.error / (size - base.error);
  const drift = (Math.abs(exponent.value) + exponent.error) * logError + Math.abs(Math.log(size)) * exponent.error;
  return rounded(value, Math.abs(value) * Math.expm1(drift));
}

function apply(name: string, argument: Estimate): Estimate {
  const { value, error } = argument;
  switch (name) {
    case 'abs':
      return { value: Math.abs(value), error };
    case 'sqrt':
      if (value > error) return rounded(Math.sqrt(value), error / Math.sqrt(value));
      return value >= -error ? rounded(0, Math.sqrt(2 * error)) : UNDEFINED;
    case 'exp':
      return rounded(Math.exp(value), Math.exp(value) * Math.expm1(error));
    case 'ln':
      return value > error ? rounded(Math.log(value), error / (value - error)) : UNDEFINED;
    case 'log':
      return operate('divide', apply('ln', argument), rounded(Math.LN10, 0));
    case 'sin':
      return rounded(Math.sin(value), error);
    case 'cos':
      return rounded(Math.cos(value), error);
    case 'tan':
      return operate('divide', apply('sin', argument), apply('cos', argument));
    default:
      return UNDEFINED;
  }
}
