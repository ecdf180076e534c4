import { ClaimError, nth } from '../term.ts';
import { is, toList, toNumber, toNumbers, type Functions, type Value } from '../value.ts';
import { sum } from './arithmetic.ts';
import { endsOf } from './sets.ts';

const MAX_OUTCOMES = 200_000;

export function limitSize(size: number): void {
  if (!(size <= MAX_OUTCOMES)) throw new ClaimError(`plus de ${MAX_OUTCOMES} cas à énumérer`);
}

export function integers(from: number, to: number): number[] {
  const first = Math.ceil(from);
  limitSize(to - first);
  return Array.from({ length: Math.floor(to) - first + 1 }, (_, index) => first + index);
}

/** Every way to pick `size` places of a pool in turn. A number n stands for the pool 1, …, n. */
const selections = (mayFollow: (picked: number[], place: number) => boolean) => (pool: Value, size: Value) => {
  const items = typeof pool === 'number' ? integers(1, pool) : toList(pool);
  const found: Value[] = [];
  const extend = (picked: number[]) => {
    if (picked.length >= toNumber(size)) limitSize(found.push(picked.map((place) => nth(items, place))));
    else for (const place of items.keys()) if (mayFollow(picked, place)) extend([...picked, place]);
  };
  extend([]);
  return found;
};

const boundsOf = (values: Value[]) => values.flatMap((value) => (is(value, 'set') ? endsOf(value) : toNumbers(value)));

export const LISTS: Functions = {
  tuple: (...items) => items,
  entiers: (from, to) => integers(toNumber(from), toNumber(to)),
  diviseurs: (n) => integers(1, Math.abs(toNumber(n))).filter((divisor) => toNumber(n) % divisor === 0),
  uplets: selections(() => true),
  arrangements: selections((picked, place) => !picked.includes(place)),
  parties: selections((picked, place) => place > (picked.at(-1) ?? -1)),
  card: (list) => toList(list).length,
  terme: (list, rank) => nth(toList(list), toNumber(rank) - 1),
  total: (...lists) => sum(lists.flatMap(toNumbers)),
  occurrences: (list, item) => toNumbers(list).filter((other) => other === item).length,
  distincts: (list) => new Set(toNumbers(list)).size,
  min: (...values) => Math.min(...boundsOf(values)),
  max: (...values) => Math.max(...boundsOf(values)),
};
