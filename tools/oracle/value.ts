import { ClaimError, nth, type Call, type Term } from './term.ts';

export interface Interval {
  low: number;
  high: number;
  hasLow: boolean;
  hasHigh: boolean;
}

/** Disjoint intervals in increasing order. A lone number is an interval of no width. */
export interface RealSet {
  kind: 'set';
  intervals: Interval[];
}

/** A probability law, or a series with its counts. */
export interface Law {
  kind: 'law';
  outcomes: { value: Value; weight: number }[];
}

/** A point, a line or a plane. Its directions are orthonormal. */
export interface Flat {
  kind: 'flat';
  point: number[];
  directions: number[][];
}

/** Conditions are 1 or 0, and NaN is "not defined here". Arrays are coordinates or lists. */
export type Value = number | Value[] | RealSet | Law | Flat;

export type Scope = Record<string, Value>;
export type Evaluate = (scope: Scope) => Value;
export type Prepare = (term: Term) => Evaluate;
export type RealFunction = (x: number) => number;

/** Functions of their arguments' values. */
export type Functions = Record<string, (...args: Value[]) => Value>;
/** Functions that need their arguments as written. */
export type Forms = Record<string, (term: Call, prepare: Prepare) => Evaluate>;

type Tagged = RealSet | Law | Flat;

export function is<Kind extends Tagged['kind']>(value: Value, kind: Kind): value is Extract<Tagged, { kind: Kind }> {
  return typeof value === 'object' && !Array.isArray(value) && value.kind === kind;
}

export function toList(value: Value | undefined): Value[] {
  if (value === undefined) throw new ClaimError('il manque un argument');
  if (Array.isArray(value)) return value;
  if (typeof value === 'number') return [value];
  if (is(value, 'set') && value.intervals.every(({ low, high }) => low === high)) {
    return value.intervals.map(({ low }) => low);
  }
  throw new ClaimError(`${show(value)} n'est ni un nombre ni une liste`);
}

export function toNumber(value: Value | undefined): number {
  if (typeof value === 'number') return value;
  const list = toList(value);
  if (list.length !== 1) throw new ClaimError(`un seul nombre est attendu, pas ${show(value ?? list)}`);
  return toNumber(nth(list, 0));
}

export const toNumbers = (value: Value | undefined): number[] => toList(value).map(toNumber);

export function functionOf(evaluate: Evaluate, variable: string, scope: Scope): RealFunction {
  const inner = { ...scope };
  return (x) => {
    inner[variable] = x;
    return toNumber(evaluate(inner));
  };
}

function showNumber(value: number): string {
  if (Number.isNaN(value)) return 'une valeur non définie';
  if (!Number.isFinite(value)) return value > 0 ? '+inf' : '-inf';
  return String(Number(value.toPrecision(12))).replace('.', ',');
}

function showInterval({ low, high, hasLow, hasHigh }: Interval): string {
  return low === high ? `{${show(low)}}` : `${hasLow ? '[' : ']'}${show(low)} ; ${show(high)}${hasHigh ? ']' : '['}`;
}

export function show(value: Value): string {
  if (typeof value === 'number') return showNumber(value);
  if (Array.isArray(value)) return `(${value.slice(0, 20).map(show).join(' ; ')})`;
  if (value.kind === 'set') return value.intervals.map(showInterval).join(' U ').replaceAll('} U {', ' ; ') || '{}';
  if (value.kind === 'law') return 'une loi';
  return `l'ensemble passant par ${show(value.point)} et dirigé par ${value.directions.map(show).join(' et ')}`;
}
