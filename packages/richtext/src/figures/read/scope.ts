import { evaluateFloat } from '@cahier/maths/evaluate/float';
import { readMaths } from '@cahier/maths/read/read-maths';
import type { Tree } from '@cahier/maths/tree/tree';
import { mapChildren, nodesOf } from '@cahier/maths/tree/walk';
import { integral, type RealFunction, strictDerivative } from './calculus.ts';
import { refuse } from './fault.ts';
import { readTree } from './notation.ts';

const MAX_MAGNITUDE = 1e12;
const INTEGRAL = ['intégrale', 'integrale'];

/** The operations that a figure may still do, over all the positions of its slider. */
export type Budget = { operations: number };

/** About what it takes to draw one element and place its label. */
export const ELEMENT_COST = 6000;

type Values = Record<string, number>;
type Evaluate = (variables: Values) => number;

/** The value of a cell, or NaN if it is anything but a number. */
export function valueOf(text: string): number {
  const reading = readMaths(text);
  return reading.ok ? evaluateFloat(reading.tree) : NaN;
}

/** Computes a figure's values, knowing its slider's letter and the functions that it has defined so far. */
export class Scope {
  private readonly budget: Budget;
  private readonly constants: Values;
  private readonly functions = new Map<string, RealFunction>();

  constructor(budget: Budget, constants: Values = {}) {
    this.budget = budget;
    this.constants = constants;
  }

  spend(operations: number): void {
    this.budget.operations -= operations;
    if (this.budget.operations < 0) refuse('Cette figure demande trop de calculs : simplifie-la.');
  }

  /** A second definition fills in where the first has no value. */
  define(name: string, piece: RealFunction): void {
    const earlier = this.functions.get(name);
    const f: RealFunction = (x) => {
      const y = earlier?.(x) ?? NaN;
      return Number.isNaN(y) ? piece(x) : y;
    };
    const slope = strictDerivative(f);
    this.functions.set(name, f).set(`${name}'`, slope).set(`${name}''`, strictDerivative(slope));
  }

  named(name: string): RealFunction {
    return this.functions.get(name) ?? refuse(`La fonction ${name} n'est pas définie plus haut.`);
  }

  number(text: string): number {
    const value = this.bound(text);
    return Number.isFinite(value) ? value : refuse(`« ${text} » doit être un nombre fini.`);
  }

  positive(text: string): number {
    const value = this.number(text);
    return value > 1e-9 ? value : refuse(`« ${text} » doit être strictement positif.`);
  }

  count(text: string, most: number, least = 1): number {
    const value = this.number(text);
    return Number.isInteger(value) && value >= least && value <= most
      ? value
      : refuse(`« ${text} » doit être un entier de ${least} à ${most}.`);
  }

  /** A number or an infinity. */
  bound(text: string): number {
    const value = this.expression(text, [])({});
    if (Number.isNaN(value)) refuse(`« ${text} » n'a pas de valeur.`);
    if (Number.isFinite(value) && Math.abs(value) > MAX_MAGNITUDE) refuse(`« ${text} » est trop grand.`);
    return value;
  }

  expression(text: string, variables: string[], sequences: string[] = []): Evaluate {
    return this.compile(readTree(text, { functions: [...this.functions.keys(), ...INTEGRAL], sequences }), variables);
  }

  /** The shared evaluator knows none of the figure's functions, so each call becomes a variable worked out first. */
  private compile(tree: Tree, variables: string[]): Evaluate {
    const calls: [name: string, evaluate: Evaluate][] = [];
    const lift = (node: Tree): Tree => {
      if (node.type === 'variable' && !variables.includes(node.name) && !(node.name in this.constants)) {
        refuse(`La lettre ${node.name} n'est pas définie plus haut.`);
      }
      const evaluate = node.type === 'call' && this.compileCall(node.name, node.items, variables);
      if (!evaluate) return mapChildren(node, lift);
      const name = `call${calls.length}`;
      calls.push([name, evaluate]);
      return { type: 'variable', name };
    };
    const lifted = lift(tree);
    const cost = nodesOf(lifted).length + 4;
    const values = { ...this.constants };
    return (given) => {
      this.spend(cost);
      for (const name of variables) values[name] = given[name] ?? NaN;
      for (const [name, evaluate] of calls) values[name] = evaluate(given);
      return evaluateFloat(lifted, values);
    };
  }

  private compileCall(name: string, items: Tree[], variables: string[]): Evaluate | undefined {
    const [first, second, third] = items;
    if (INTEGRAL.includes(name)) {
      if (first?.type !== 'variable' || !second || !third) refuse('Écris par exemple « intégrale(f ; 0 ; 2) ».');
      const [f, from, to] = [this.named(first.name), this.compile(second, variables), this.compile(third, variables)];
      return (given) => integral(f, from(given), to(given));
    }
    const f = this.functions.get(name);
    if (!f || !first || second) return undefined;
    const argument = this.compile(first, variables);
    return (given) => f(argument(given));
  }
}
