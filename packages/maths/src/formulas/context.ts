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
  random: Random;
  /** Counts work rather than time, so that a draw fails or succeeds alike on every device. */
  spend: (steps: number) => void;
}

const MAX_STEPS = 400_000;

export function createContext(seed: number): Context {
  let spent = 0;
  return {
    random: createRandom(seed),
    spend: (steps) => {
      spent += steps;
      if (spent > MAX_STEPS) throw new FormulaError('Ce tirage demande trop de calculs.');
    },
  };
}

export function bind(context: Context, name: string, meaning: Value | Definition): Context {
  return { ...context, scope: { name, meaning, outer: context.scope } };
}

export function lookUp(context: Context, name: string): Value | Definition | undefined {
  let { scope } = context;
  while (scope && scope.name !== name) scope = scope.outer;
  return scope?.meaning;
}
