import { refuse } from './fault.ts';
import type { Scope } from './scope.ts';
import { expectForm, readList } from './split.ts';

export type Range = { min: number; max: number };

export type Interval = Range & { includesMin: boolean; includesMax: boolean };

/** Reads `de 1 à 5`, in the order given. */
export function readEnds(text: string, scope: Scope): [from: number, to: number] {
  // The accented word is tried first, since a bare `a` may also be a slider's letter.
  const [from, to] = expectForm(text, / à /i.test(text) ? /^de (.+) à (.+)$/i : /^de (.+?) a (.+)$/i, 'de -2 à 5');
  return [scope.number(from), scope.number(to)];
}

export function readRange(text: string, scope: Scope): Range {
  const [min, max] = readEnds(text, scope);
  if (max - min < 1e-6) refuse('La première borne doit être plus petite que la seconde.');
  return { min, max };
}

export function intervalBounds(text: string): [string, string] {
  const [inside] = expectForm(text, /^[[\]](.+)[[\]]$/, '[-2 ; 5[');
  const [min, max, extra] = readList(inside);
  if (!min || !max || extra) refuse('Un intervalle a deux bornes, séparées par « ; ».');
  return [min, max];
}

export function readInterval(text: string, scope: Scope): Interval {
  const [from, to] = intervalBounds(text);
  const [min, max] = [scope.bound(from), scope.bound(to)];
  if (min > max || min === Infinity || max === -Infinity) refuse(`Les bornes de ${text} ne sont pas dans l'ordre.`);
  return { min, max, includesMin: text.startsWith('['), includesMax: text.endsWith(']') };
}

export function rangeOf(values: number[]): Range {
  return values.reduce(({ min, max }, value) => ({ min: Math.min(min, value), max: Math.max(max, value) }), {
    min: Infinity,
    max: -Infinity,
  });
}

export function span({ min, max }: Range): number {
  return max - min;
}

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

export function overlap(a: Range, b: Range): Range {
  return { min: Math.max(a.min, b.min), max: Math.min(a.max, b.max) };
}

/** The ends of `count` equal parts of the range. */
export function subdivide(range: Range, count: number): number[] {
  return Array.from({ length: count + 1 }, (_, index) =>
    index === count ? range.max : range.min + (span(range) * index) / count,
  );
}
