import Fraction from 'fraction.js';
import { evaluateExact } from '../evaluate/exact.ts';
import { rationalOfDigits, rationalPower } from '../evaluate/rational.ts';
import { call, divide, EULER, fromRational, literal, multiply, power } from '../tree/build.ts';
import { argumentOf, exponentOfE } from '../tree/shapes.ts';
import type { Tree } from '../tree/tree.ts';
import { factorise } from './integers.ts';
import {
  atomSum,
  CannotExpand,
  collect,
  constantSum,
  multiplySums,
  powersToTree,
  raisePowers,
  SUM_ONE,
  type Sum,
  scaleSum,
  sumToTree,
  type Term,
} from './sums.ts';

/** `below` is `SUM_ONE` itself unless it has several terms: a lone term goes above, with negative exponents. */
export interface Quotient {
  above: Sum;
  below: Sum;
}

const MAX_EXPONENT_OF_SUM = 24n;
const HALF = new Fraction(1, 2);

/**
 * Multiplies everything out, opening exponentials of sums and logarithms of products. The result has the value of the
 * tree wherever the tree has one. Undefined when it would be too large.
 */
export function expand(tree: Tree): Quotient | undefined {
  try {
    return open(tree);
  } catch (failure) {
    if (failure instanceof CannotExpand) return undefined;
    throw failure;
  }
}

const whole = (above: Sum): Quotient => ({ above, below: SUM_ONE });
const scaled = ({ above, below }: Quotient, factor: Fraction | number): Quotient => ({
  above: scaleSum(above, factor),
  below,
});
const loneTerm = ({ above, below }: Quotient): Term | undefined =>
  below === SUM_ONE && above.length === 1 ? above[0] : undefined;

function toTree({ above, below }: Quotient): Tree {
  return below === SUM_ONE ? sumToTree(above) : divide(sumToTree(above), sumToTree(below));
}

function open(tree: Tree): Quotient {
  switch (tree.type) {
    case 'number':
      return whole(constantSum(rationalOfDigits(tree.digits)));
    case 'group':
    case 'plus':
      return open(tree.operand);
    case 'negate':
      return scaled(open(tree.operand), -1);
    case 'percent':
      return scaled(open(tree.operand), new Fraction(1, 100));
    case 'add':
      return plus(open(tree.left), open(tree.right));
    case 'subtract':
      return plus(open(tree.left), scaled(open(tree.right), -1));
    case 'multiply':
      return times(open(tree.left), open(tree.right));
    case 'divide':
      return times(open(tree.left), inverse(open(tree.right)));
    case 'power': {
      const exponent = evaluateExact(tree.right);
      return exponent ? raise(open(tree.left), exponent) : realPower(open(tree.left), tree.right);
    }
    case 'call':
      return tree.items[0] ? apply(tree.name, open(tree.items[0])) : whole(atomSum(tree));
    default: {
      const value = evaluateExact(tree);
      return whole(value ? constantSum(value) : atomSum(tree));
    }
  }
}

function plus(a: Quotient, b: Quotient): Quotient {
  const above = collect([...multiplySums(a.above, b.below), ...multiplySums(b.above, a.below)]);
  return { above, below: multiplySums(a.below, b.below) };
}

function times(a: Quotient, b: Quotient): Quotient {
  return { above: multiplySums(a.above, b.above), below: multiplySums(a.below, b.below) };
}

function inverse({ above, below }: Quotient): Quotient {
  const [term, other] = above;
  if (!term) throw new CannotExpand();
  if (other) return { above: below, below: above };
  return whole(
    multiplySums(below, [{ coefficient: term.coefficient.inverse(), powers: raisePowers(term.powers, -1) }]),
  );
}

function isPositive({ coefficient, powers }: Term): boolean {
  return coefficient.s > 0n && powers.every(({ atom }) => exponentOfE(atom));
}

function raise(base: Quotient, exponent: Fraction): Quotient {
  if (exponent.n === 0n) return whole(SUM_ONE);
  if (exponent.s < 0n) return inverse(raise(base, exponent.neg()));
  const term = loneTerm(base);
  // √(x²) is not x, nor is √(xy) always √x √y.
  const isOneAtom = term?.powers.length === 1 && term.powers[0]?.exponent.equals(1);
  if (term && (exponent.d === 1n || isOneAtom || isPositive(term))) {
    const coefficient = rationalPower(term.coefficient, exponent);
    if (coefficient) return whole([{ coefficient, powers: raisePowers(term.powers, exponent) }]);
  }
  if (exponent.d === 2n) return whole(atomSum(call('sqrt', toTree(base)), exponent.mul(2)));
  if (exponent.d > 2n) return whole(atomSum(power(toTree(base), fromRational(exponent))));
  if (exponent.n > MAX_EXPONENT_OF_SUM) throw new CannotExpand();
  return times(base, raise(base, exponent.sub(1)));
}

function realPower(base: Quotient, exponent: Tree): Quotient {
  const term = loneTerm(base);
  if (term && isPositive(term)) return exponential(times(open(exponent), logarithm(base)));
  return whole(atomSum(power(toTree(base), toTree(open(exponent)))));
}

function apply(name: string, argument: Quotient): Quotient {
  if (name === 'sqrt') return raise(argument, HALF);
  if (name === 'exp') return exponential(argument);
  if (name === 'ln') return logarithm(argument);
  if (name === 'log') return times(logarithm(argument), inverse(logarithm(open(literal('10')))));
  return whole(atomSum(call(name, toTree(argument))));
}

/** e^(2x + 1) becomes e × exp(x)². */
function exponential(argument: Quotient): Quotient {
  if (argument.below !== SUM_ONE) return whole(atomSum(call('exp', toTree(argument))));
  const factors = argument.above.map(({ coefficient, powers }) => {
    const exponent = powersToTree(powers);
    const undone = argumentOf(exponent, 'ln');
    if (undone) return raise(open(undone), coefficient);
    return whole(atomSum(powers.length ? call('exp', exponent) : EULER, coefficient));
  });
  return factors.reduce(times, whole(SUM_ONE));
}

/** ln(12x²) becomes 2 ln 2 + ln 3 + 2 ln |x|. */
function logarithm(argument: Quotient): Quotient {
  const lnOf = (tree: Tree): Quotient => whole(atomSum(call('ln', tree)));
  const term = loneTerm(argument);
  if (!term) return lnOf(toTree(argument));
  const ofInteger = (integer: bigint, sign: number): Quotient[] =>
    factorise(integer).map(([prime, exponent]) => scaled(lnOf(literal(String(prime))), sign * exponent));
  const ofAtoms = term.powers.map(({ atom, exponent }) => {
    const undone = exponentOfE(atom);
    return undone ? open(multiply(fromRational(exponent), undone)) : scaled(lnOf(call('abs', atom)), exponent);
  });
  return [...ofInteger(term.coefficient.n, 1), ...ofInteger(term.coefficient.d, -1), ...ofAtoms].reduce(
    plus,
    whole([]),
  );
}
