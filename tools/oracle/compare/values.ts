import type { AnswerSpec } from '@cahier/maths/answers/spec';
import { roundTo } from '../functions/arithmetic.ts';
import { areCollinear, isSameFlat, toFlat } from '../functions/flats.ts';
import { toSet } from '../functions/sets.ts';
import { nth } from '../term.ts';
import { toNumber, toNumbers, type RealSet, type Value } from '../value.ts';
import { isClose } from './samples.ts';

type Agree<Item> = (claimed: Item, stored: Item) => boolean;

const pairwise = <Item>(claimed: Item[], stored: Item[], agree: Agree<Item>) =>
  claimed.length === stored.length && claimed.every((item, index) => agree(item, nth(stored, index)));

export function isSameSet(claimed: RealSet, stored: RealSet, agree: Agree<number>): boolean {
  return pairwise(
    claimed.intervals,
    stored.intervals,
    (a, b) => agree(a.low, b.low) && agree(a.high, b.high) && a.hasLow === b.hasLow && a.hasHigh === b.hasHigh,
  );
}

function agreementOf({ round, tolerance }: AnswerSpec, precision: number): Agree<number> {
  if (tolerance) return (a, b) => a === b || Math.abs(a - b) <= Number(tolerance.replace(',', '.')) * (1 + precision);
  if (round !== undefined) return (a, b) => roundTo(a, round) === roundTo(b, round);
  return (a, b) => (Number.isSafeInteger(a) && Number.isSafeInteger(b) ? a === b : isClose(a, b, precision));
}

export function isSameValue(claimed: Value, stored: Value, spec: AnswerSpec, precision: number): boolean {
  const agree = agreementOf(spec, precision);
  switch (spec.kind) {
    case 'interval':
    case 'set':
      return isSameSet(toSet(claimed), toSet(stored), agree);
    case 'tuple':
      return pairwise(toNumbers(claimed), toNumbers(stored), agree);
    case 'vector':
      return areCollinear(toNumbers(claimed), toNumbers(stored));
    case 'line':
      return isSameFlat(toFlat(claimed), toFlat(stored));
    default:
      return agree(toNumber(claimed), toNumber(stored));
  }
}
