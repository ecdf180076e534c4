import { toSet } from '../functions/sets.ts';
import { readNotation } from '../read/read-answer.ts';
import { call, ClaimError, lettersOf, nth, type Term } from '../term.ts';
import { show, toNumber, type Interval, type Prepare, type Scope } from '../value.ts';

/** Two terms' values at one choice of their letters. */
export interface Sample {
  scope: Scope;
  claimed: number;
  stored: number;
}

const POSITIVE = [0.371, 1.313, 2.647, 0.829, 4.159, 1.871, 7.723, 3.347, 0.113, 5.531, 13.39];
const ANY_SIGN = [...POSITIVE, 23.9, 61.7, 113.9, 430.3].flatMap((x) => [x, -0.93 * x]);
const RANKS = [1, 2, 3, 4, 5, 6, 7, 8, 9];
const MIN_SAMPLES = 3;

export const isClose = (a: number, b: number, precision = 1e-9): boolean =>
  a === b || Math.abs(a - b) <= precision * Math.min(Math.abs(a), Math.abs(b), Number.MAX_VALUE);

function pointsIn({ low, high }: Interval): number[] {
  if (Number.isFinite(high - low)) return POSITIVE.map((x) => low + ((high - low) * x) / (x + 2));
  if (Number.isFinite(low)) return POSITIVE.map((x) => low + x);
  return Number.isFinite(high) ? POSITIVE.map((x) => high - x) : ANY_SIGN;
}

/** `n` is a positive integer. In a formula with several letters, those other than the variable are positive. */
export function scopesFor(terms: Term[], prepare: Prepare, domain?: string, reserved: string[] = []): Scope[] {
  const letters = lettersOf(call('tuple', ...terms)).filter((name) => !reserved.includes(name));
  if (letters.length === 0) return [{}];
  const variable = letters.length === 1 ? letters[0] : ['x', 't'].find((name) => letters.includes(name));
  const points = domain ? toSet(prepare(readNotation(domain))({})).intervals.flatMap(pointsIn) : ANY_SIGN;
  const valueOf = (name: string, place: number, round: number) => {
    if (name === variable && (domain || name !== 'n'))
      return name === 'n' ? Math.ceil(nth(points, round)) : nth(points, round);
    const pool = name === 'n' ? RANKS : POSITIVE;
    return nth(pool, (round * (place + 1) + place * (3 + Math.floor(round / pool.length))) % pool.length);
  };
  return points.map((_, round) =>
    Object.fromEntries(letters.map((name, place) => [name, valueOf(name, place, round)])),
  );
}

/** Only where both terms are defined. */
export function sampleBoth(claimed: Term, stored: Term, prepare: Prepare, domain?: string): Sample[] {
  const [first, second] = [prepare(claimed), prepare(stored)];
  const scopes = scopesFor([claimed, stored], prepare, domain);
  const isUsable = (value: number) => value === 0 || (Math.abs(value) > 1e-200 && Math.abs(value) < 1e200);
  const samples = scopes
    .map((scope) => ({ scope, claimed: toNumber(first(scope)), stored: toNumber(second(scope)) }))
    .filter((sample) => isUsable(sample.claimed) && isUsable(sample.stored));
  if (samples.length < Math.min(MIN_SAMPLES, scopes.length)) {
    throw new ClaimError('le contrôle et la réponse ne sont presque jamais définis ensemble : préciser « sur … »');
  }
  return samples;
}

export function showScope(scope: Scope): string {
  const values = Object.entries(scope).map(([name, value]) => `${name} = ${show(value)}`);
  return values.length > 0 ? ` pour ${values.join(' et ')}` : '';
}
