import Fraction from 'fraction.js';
import { UndefinedValue } from '../errors.ts';
import { add, divide, integerPower, multiply, subtract } from '../symbolic/arithmetic.ts';
import { squareRoot } from '../symbolic/elementary.ts';
import { type Expression, ONE, rational, Writing } from '../symbolic/expression.ts';
import { compare } from '../symbolic/order.ts';
import { asInteger, maths, zip } from '../values.ts';
import { type Arguments, type FormulaFunction, functionTable } from './arguments.ts';

type Series = [value: Expression, weight: Expression][];

const STEPS_PER_VALUE = 8;
const LARGEST_COUNT = 1_000_000_000;

export const STATISTICS_FUNCTIONS = functionTable({
  moyenne: indicator(mean),
  variance: indicator(variance),
  ecart_type: indicator((series) => squareRoot(variance(series))),
  mediane: indicator(median),
  // French quartiles are values of the series: there is no interpolation.
  quartile1: indicator((series) => valueAt(series, (size) => Math.ceil(size / 4))),
  quartile3: indicator((series) => valueAt(series, (size) => Math.ceil((3 * size) / 4))),
});

function indicator(compute: (series: Series) => Expression): FormulaFunction {
  return [1, 2, (given) => maths(compute(seriesOf(given)))];
}

function seriesOf(given: Arguments): Series {
  const values = given.expressions(0);
  given.context.spend(values.length * STEPS_PER_VALUE);
  return zip(values, given.has(1) ? given.expressions(1) : values.map(() => ONE));
}

function mean(series: Series): Expression {
  const total = add(...series.map(([value, weight]) => multiply(value, weight)));
  return divide(total, add(...series.map(([, weight]) => weight)));
}

function variance(series: Series): Expression {
  const centre = mean(series);
  return mean(series.map(([value, weight]) => [integerPower(subtract(value, centre), 2), weight]));
}

function median(series: Series): Expression {
  const low = valueAt(series, (size) => Math.ceil(size / 2));
  const high = valueAt(series, (size) => Math.floor(size / 2) + 1);
  return multiply(add(low, high), rational(new Fraction(1, 2), Writing.decimal));
}

function valueAt(series: Series, rankOf: (size: number) => number): Expression {
  const counted = series
    .map(([value, weight]) => ({ value, count: asInteger(maths(weight), 0, LARGEST_COUNT) }))
    .sort((a, b) => compare(a.value, b.value));
  let remaining = rankOf(counted.reduce((size, { count }) => size + count, 0));
  for (const { value, count } of counted) {
    remaining -= count;
    if (count > 0 && remaining <= 0) return value;
  }
  throw new UndefinedValue('Cette série est vide.');
}
