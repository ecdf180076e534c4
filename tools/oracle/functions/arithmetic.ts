import { combinations, factorial, gcd, lcm } from '../mathjs.ts';
import { toNumber, type Functions, type RealFunction, type Value } from '../value.ts';

const NOISE = 1e-12;

/** What is left by rounding alone becomes an exact zero, so that equality and division by zero need no tolerance. */
export const denoise = (value: number, scale: number): number =>
  Math.abs(value) < NOISE * Math.abs(scale) ? 0 : value;
export const add = (a: number, b: number): number => denoise(a + b, a);
export const sum = (values: number[]): number => values.reduce(add, 0);
/** Vectors are compared coordinate by coordinate, and every comparison must hold. */
export const holds = (value: Value): boolean => (Array.isArray(value) ? value.every(holds) : Boolean(toNumber(value)));

/** Halves go away from zero, as at school. */
export function roundTo(value: number, decimals: number): number {
  const scaled = Number((Math.abs(value) * 10 ** decimals).toPrecision(13));
  return (Math.sign(value) * Math.round(scaled)) / 10 ** decimals;
}

const divide = (a: number, b: number): number => (b === 0 ? NaN : a / b);
const sin = (x: number): number => denoise(Math.sin(x), x);
const cos = (x: number): number => denoise(Math.cos(x), x);
const floor = (x: number): number => (add(x, -Math.round(x)) === 0 ? Math.round(x) : Math.floor(x));
const isNatural = (x: number) => Number.isInteger(x) && x >= 0;
const onIntegers = (operate: (a: number, b: number) => number) => (a: number, b: number) =>
  Number.isInteger(a) && Number.isInteger(b) ? operate(a, b) : NaN;

export const UNARY: Record<string, RealFunction> = {
  negate: (x) => -x,
  exp: Math.exp,
  ln: (x) => (x > 0 ? denoise(Math.log(x), 1) : NaN),
  sqrt: Math.sqrt,
  abs: Math.abs,
  sin,
  cos,
  tan: (x) => divide(sin(x), cos(x)),
  acos: Math.acos,
  asin: Math.asin,
  atan: Math.atan,
  signe: Math.sign,
  ent: floor,
  plafond: (x) => -floor(-x),
  degres: (x) => (x * 180) / Math.PI,
  radians: (x) => (x * Math.PI) / 180,
  principale: (x) => Math.atan2(sin(x), cos(x)),
  factorielle: (n) => (isNatural(n) ? factorial(n) : NaN),
};

/** Each takes the left side minus the right side. None holds where that is undefined. */
export const COMPARISONS: Record<string, (gap: number) => boolean> = {
  '=': (gap) => gap === 0,
  '!=': (gap) => gap < 0 || gap > 0,
  '<': (gap) => gap < 0,
  '<=': (gap) => gap <= 0,
  '>': (gap) => gap > 0,
  '>=': (gap) => gap >= 0,
};

export const BINARY: Record<string, (a: number, b: number) => number> = {
  '+': add,
  '-': (a, b) => add(a, -b),
  '*': (a, b) => a * b,
  '/': divide,
  '^': (a, b) => (Number.isNaN(a) || (a === 0 && b < 0) ? NaN : a ** b),
  arrondi: roundTo,
  taux: (from, to) => divide(add(to, -from), from),
  pgcd: onIntegers(gcd),
  ppcm: onIntegers(lcm),
  mod: (a, b) => add(a, -b * floor(a / b)),
  binome: onIntegers((n, k) => (k < 0 || k > n ? 0 : combinations(n, k))),
  ...Object.fromEntries(
    Object.entries(COMPARISONS).map(([name, test]) => [
      name,
      (a: number, b: number) => Number(test(a === b ? 0 : add(a, -b))),
    ]),
  ),
};

export const LOGIC: Functions = {
  et: (...conditions) => Number(conditions.every(holds)),
  ou: (...conditions) => Number(conditions.some(holds)),
  non: (condition) => Number(!holds(condition)),
  si: (condition, then, otherwise) => (holds(condition) ? then : otherwise),
};
