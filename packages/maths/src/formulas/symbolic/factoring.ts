import Fraction from 'fraction.js';
import { add, divide, expand, integerPower, multiply } from './arithmetic.ts';
import {
  type Expression,
  type Factor,
  hasDenominator,
  isNumeric,
  lettersOf,
  rational,
  type Term,
  UNIT,
  Writing,
  writingOf,
} from './expression.ts';
import { coefficientsOf, polynomial, splitRationalRoot } from './polynomials.ts';

/** One fraction, with shared brackets and functions in factor and the rest expanded: the form of a derivative. */
export function regroup(expression: Expression): Expression {
  const [term, other] = expression;
  if (!term) return expression;
  if (!other) return mapBrackets(term, (inside, power) => (power === 1 ? regroup(inside) : inside));
  const isWanted = ({ atom, power }: Factor): boolean => power < 0 || atom.kind !== 'letter';
  const first = takeOut(expression, isWanted);
  // Expanding can bring a new common factor to light.
  const second = takeOut(first.rest, isWanted);
  const common = multiply(first.common, second.common);
  const isStacked = common.some(hasDenominator) && writingOf(second.rest) === Writing.fraction;
  const scale = rational(isStacked ? contentOf(second.rest).d : 1n);
  return multiply(divide(common, scale), expand(multiply(scale, second.rest)));
}

export function factorise(expression: Expression): Expression {
  const regrouped = regroup(expression);
  const [term, other] = regrouped;
  return term && !other ? mapBrackets(term, factoriseSum) : factoriseSum(regrouped);
}

function factoriseSum(sum: Expression): Expression {
  if (isNumeric(sum)) return sum;
  const { common, rest } = takeOut(expand(sum), () => true);
  if (rest.length === 0) return rest;
  const content = rational(contentOf(rest), writingOf(rest));
  return multiply(multiply(content, common), splitRoots(expand(divide(rest, content))));
}

function splitRoots(sum: Expression): Expression {
  const [letter = 'x'] = lettersOf(sum);
  const coefficients = coefficientsOf(sum, letter) ?? [];
  const split = coefficients.length > 2 && splitRationalRoot(coefficients);
  if (!split) return sum;
  const { s, n, d } = split.root;
  const quotient = split.quotient.map((coefficient) => divide(coefficient, rational(d)));
  return multiply(polynomial([rational(-s * n), rational(d)], letter), splitRoots(polynomial(quotient, letter)));
}

/** The greatest common divisor of the coefficients, with the sign of the first. */
function contentOf(sum: Expression): Fraction {
  return sum.reduce((gcd, term) => gcd.gcd(term.coefficient), new Fraction(0)).mul(sum[0]?.coefficient.s ?? 1n);
}

function takeOut(sum: Expression, isWanted: (factor: Factor) => boolean): { common: Expression; rest: Expression } {
  const atoms = new Map(sum.flatMap((term) => term.factors.map(({ atom }) => [atom.key, atom] as const)));
  const powerIn = (term: Term, key: string): number => term.factors.find(({ atom }) => atom.key === key)?.power ?? 0;
  const factors = [...atoms.values()]
    .map((atom) => ({ atom, power: Math.min(...sum.map((term) => powerIn(term, atom.key))) }))
    .filter((factor) => factor.power !== 0 && isWanted(factor));
  const common = [{ ...UNIT, factors }];
  return { common, rest: expand(add(...sum.map((term) => divideTerm(term, factors)))) };
}

function divideTerm(term: Term, factors: Factor[]): Expression {
  return multiply([term], [{ ...UNIT, factors: factors.map(({ atom, power }) => ({ atom, power: -power })) }]);
}

function mapBrackets(term: Term, change: (inside: Expression, power: number) => Expression): Expression {
  return term.factors
    .map(
      ({ atom, power }): Expression =>
        atom.kind === 'sum'
          ? integerPower(change(atom.inside, power), power)
          : [{ ...UNIT, factors: [{ atom, power }] }],
    )
    .reduce(multiply, [{ ...term, factors: [] }]);
}
