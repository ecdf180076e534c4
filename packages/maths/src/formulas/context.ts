import { createRandom, type Random } from '../random.ts';
import type { Tree } from '../tree/tree.ts';
import { FormulaError } from './errors.ts';
import type { Value } from './values.ts';

/** An author's own function. */
export interface Definition {
  kind: 'function';
  parameters: string[];
  body: Tree;
  scope?: Scope;
}

/** Never changed, only extended, so a line keeps the values that were set above it. */
interface Scope {
  name: string;
  meaning: Value | Definition;
  outer?: Scope;
}

export interface Context {
  scope?: Scope;
  callDepth: number;
  random: Random;
  /** Counts work rather than time, so that a draw fails or succeeds alike on every device. */
  spend: (steps: number) => void;
}

const MAX_STEPS = 400_000;
const MAX_CALL_DEPTH = 8;
const LONG_NUMBER = 10n ** 10n;
const LONG_SUM = 8;
const LONG_WORK_STEPS = 16;

export function createContext(seed: number): Context {
  let spent = 0;
  return {
    callDepth: 0,
    random: createRandom(seed),
    spend: (steps) => {
      spent += steps;
      if (spent > MAX_STEPS) throw new FormulaError('Ce tirage demande trop de calculs.');
    },
  };
}

/** The steps that a value counts for. A product takes one for each pair of terms, and long ones take more. */
export function weightOf(value: Value): number {
  if ('items' in value) return value.items.reduce((weight, item) => weight + weightOf(item), 1);
  if (value.kind !== 'maths') return 1;
  const terms = value.expression;
  const isLong =
    terms.length > LONG_SUM || terms.some(({ coefficient: { n, d } }) => n > LONG_NUMBER || d > LONG_NUMBER);
  return Math.max(1, terms.length ** 2) * (isLong ? LONG_WORK_STEPS : 1);
}

export function enterCall(context: Context, scope: Scope | undefined): Context {
  if (context.callDepth === MAX_CALL_DEPTH) throw new FormulaError('Trop de fonctions s’appellent l’une l’autre.');
  return { ...context, scope, callDepth: context.callDepth + 1 };
}

export function bind(context: Context, name: string, meaning: Value | Definition): Context {
  return { ...context, scope: { name, meaning, outer: context.scope } };
}

export function lookUp(context: Context, name: string): Value | Definition | undefined {
  let { scope } = context;
  while (scope && scope.name !== name) scope = scope.outer;
  return scope?.meaning;
}
