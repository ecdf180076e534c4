import type Fraction from 'fraction.js';
import {
  add,
  call,
  divide,
  EULER,
  INFINITY,
  literal,
  multiply,
  negate,
  ONE,
  power,
  subtract,
  variable,
} from '../../tree/build.ts';
import type { Tree } from '../../tree/tree.ts';
import { FormulaError } from '../errors.ts';
import {
  type Atom,
  type Expression,
  type Factor,
  hasDenominator,
  isApproximate,
  isNumeric,
  type Term,
  toNumber,
  toRational,
  Writing,
} from './expression.ts';

/** The expression as a teacher writes it. A decimal number shows at least `decimals` places. */
export function toTree(expression: Expression, decimals = 0): Tree {
  if (isApproximate(expression)) {
    throw new FormulaError('Cette valeur n’a pas d’écriture exacte simple : utiliser arrondi(…) ou environ(…).');
  }
  if (isInfinite(expression)) return { type: toNumber(expression) > 0 ? 'plus' : 'negate', operand: INFINITY };

  const denominator = sharedDenominator(expression);
  if (denominator > 1n) {
    const numerator = expression.map((term) => ({ ...term, coefficient: term.coefficient.mul(denominator) }));
    return divide(toTree(numerator), literal(String(denominator)));
  }

  let sum: Tree | undefined;
  for (const term of expression) {
    const size = unsignedTree(term, decimals);
    if (term.coefficient.s < 0n) sum = sum ? subtract(sum, size) : negate(size);
    else sum = sum ? add(sum, size) : size;
  }
  return sum ?? literal((0).toFixed(decimals));
}

function isInfinite(expression: Expression): boolean {
  const hasInfinity = ({ atom }: Factor): boolean => atom.kind === 'constant' && atom.name === 'infinity';
  return expression.some((term) => term.factors.some(hasInfinity)) && Math.abs(toNumber(expression)) === Infinity;
}

/** 1/2 + √5/2 is written as one fraction, but not ln 2 - 1/2. */
function sharedDenominator(sum: Expression): bigint {
  if (sum.length < 2 || !isNumeric(sum)) return 1n;
  const largest = sum.reduce((d, { coefficient }) => (coefficient.d > d ? coefficient.d : d), 1n);
  const fits = (term: Term): boolean =>
    term.writing === Writing.fraction &&
    !hasDenominator(term) &&
    term.coefficient.d > 1n &&
    largest % term.coefficient.d === 0n;
  return sum.every(fits) ? largest : 1n;
}

function unsignedTree(term: Term, decimals: number): Tree {
  const { coefficient, radicand } = term;
  const digits = term.writing === Writing.decimal ? decimalDigits(coefficient, decimals) : undefined;
  const top = unlessOne(digits ?? String(coefficient.n));
  const bottom = digits ? [] : unlessOne(String(coefficient.d));
  if (radicand > 1n) top.push(call('sqrt', literal(String(radicand))));

  const factors = [0, 1, 2, 3, 4].flatMap((rank) => term.factors.filter(({ atom }) => rankOf(atom) === rank));
  const above = factors.filter((factor) => factor.power > 0).map(factorTree);
  const below = factors.filter((factor) => factor.power < 0).map(factorTree);
  if (bottom.length + below.length === 0) return product([...top, ...above]);
  if (below.length === 0 && !isNumeric([term])) return product([divide(product(top), product(bottom)), ...above]);
  return divide(product([...top, ...above]), product([...bottom, ...below]));
}

const unlessOne = (digits: string): Tree[] => (digits === '1' ? [] : [literal(digits)]);

function product([first = ONE, ...others]: Tree[]): Tree {
  // 3(-2)^n and 3(1/2)^n are written with their sign.
  const hasNumericBase = (tree: Tree): boolean =>
    tree.type === 'power' && ['negate', 'divide'].includes(tree.left.type);
  return others.reduce(
    (left, right) => (hasNumericBase(right) ? { type: 'multiply', left, right } : multiply(left, right)),
    first,
  );
}

/** The customary order of factors: 2πx(x + 1)eˣ ln(x). */
function rankOf(atom: Atom): number {
  if (atom.kind === 'letter') return atom.tree ? 2 : 1;
  return { constant: 0, sum: 2, exponential: 3, call: 4 }[atom.kind];
}

function factorTree({ atom, power: exponent }: Factor): Tree {
  const size = Math.abs(exponent);
  return size === 1 ? atomTree(atom) : power(atomTree(atom), literal(String(size)));
}

function atomTree(atom: Atom): Tree {
  switch (atom.kind) {
    case 'letter':
      return atom.tree ?? variable(atom.name);
    case 'constant':
      return { type: 'constant', name: atom.name };
    case 'sum':
      return toTree(atom.inside);
    case 'call':
      return call(atom.name, toTree(atom.inside));
    case 'exponential':
      if (atom.base) return power(toTree(atom.base), toTree(atom.inside));
      return toRational(atom.inside)?.equals(1) ? EULER : power(EULER, toTree(atom.inside));
  }
}

/** Without its sign. Undefined when the decimals never end. */
export function decimalDigits({ n, d }: Fraction, leastPlaces = 0): string | undefined {
  let rest = d;
  let places = leastPlaces;
  for (const prime of [2n, 5n]) {
    let count = 0;
    for (; rest % prime === 0n; rest /= prime) count++;
    places = Math.max(places, count);
  }
  if (rest > 1n) return undefined;
  const digits = String((n * 10n ** BigInt(places)) / d).padStart(places + 1, '0');
  return places ? `${digits.slice(0, -places)}.${digits.slice(-places)}` : digits;
}
