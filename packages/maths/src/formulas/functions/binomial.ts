import { UndefinedValue } from '../errors.ts';
import { quotient, writingOf } from '../symbolic/expression.ts';
import { asExpression, asRational, integer, maths, type Value } from '../values.ts';
import { type Arguments, functionTable } from './arguments.ts';

const MAX_TRIALS = 1000;

export const BINOMIAL_FUNCTIONS = functionTable({
  binome: [2, 2, (given) => integer(pascalRow(given)[successes(given, 1)] ?? 0n)],
  binomiale: [3, 4, probability],
});

/** A count outside 0..n is allowed, and has probability 0. */
function successes(given: Arguments, index: number): number {
  return given.integer(index, -MAX_TRIALS, 2 * MAX_TRIALS);
}

function pascalRow(given: Arguments): bigint[] {
  const n = given.integer(0, 0, MAX_TRIALS);
  given.context.spend(n);
  const row: bigint[] = [];
  for (let k = 0, ways = 1n; k <= n; k++) {
    row.push(ways);
    ways = (ways * BigInt(n - k)) / BigInt(k + 1);
  }
  return row;
}

/** Adds integers over one denominator by Horner's rule: reducing a fraction for each term would take seconds. */
function probability(given: Arguments): Value {
  const row = pascalRow(given);
  const n = row.length - 1;
  const chance = given.value(1);
  const p = asRational(chance);
  if (p.lt(0) || p.gt(1)) throw new UndefinedValue('Une probabilité est comprise entre 0 et 1.');
  given.context.spend((n * String(p.d).length ** 2) / 20);
  const first = Math.max(0, successes(given, 2));
  const last = Math.min(n, successes(given, given.has(3) ? 3 : 2));
  if (first > last) return integer(0);

  const failure = p.d - p.n;
  let total = 0n;
  let successPower = p.n ** BigInt(first);
  for (const ways of row.slice(first, last + 1)) {
    total = total * failure + ways * successPower;
    successPower *= p.n;
  }
  return maths(quotient(total * failure ** BigInt(n - last), p.d ** BigInt(n), writingOf(asExpression(chance))));
}
