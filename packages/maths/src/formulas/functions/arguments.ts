import type { Tree } from '../../tree/tree.ts';
import { bind, type Context } from '../context.ts';
import { FormulaError } from '../errors.ts';
import type { Expression } from '../symbolic/expression.ts';
import { asExpression, asInteger, asItems, type Value } from '../values.ts';

export type Evaluate = (tree: Tree, context: Context) => Value;

export type FormulaFunction = [leastArguments: number, mostArguments: number, apply: (given: Arguments) => Value];

/** By French name, without accents. A map, so that `constructor` is no function of ours. */
export function functionTable(functions: Record<string, FormulaFunction>): Map<string, FormulaFunction> {
  return new Map(Object.entries(functions));
}

/** An argument is evaluated when it is asked for, so `si` can skip one and `suite` can repeat one. */
export class Arguments {
  readonly trees: Tree[];
  readonly context: Context;
  readonly evaluate: Evaluate;

  constructor(trees: Tree[], context: Context, evaluate: Evaluate) {
    this.trees = trees;
    this.context = context;
    this.evaluate = evaluate;
  }

  has(index: number): boolean {
    return index < this.trees.length;
  }

  tree(index: number): Tree {
    const tree = this.trees[index];
    if (!tree) throw new FormulaError('Il manque un argument.');
    return tree;
  }

  value(index: number, locals: Record<string, Value> = {}): Value {
    const context = Object.entries(locals).reduce((outer, [name, value]) => bind(outer, name, value), this.context);
    return this.evaluate(this.tree(index), context);
  }

  expression(index: number): Expression {
    return asExpression(this.value(index));
  }

  integer(index: number, least: number, most: number): number {
    return asInteger(this.value(index), least, most);
  }

  items(index: number): Value[] {
    return asItems(this.value(index));
  }

  expressions(index: number): Expression[] {
    return this.items(index).map(asExpression);
  }

  /** The name itself, whatever value it may have. */
  name(index: number): string {
    const tree = this.tree(index);
    if (tree.type !== 'variable') throw new FormulaError(`L’argument n° ${index + 1} doit être une lettre.`);
    return tree.name;
  }

  /** All the arguments, with lists spread out. A point counts as a list when it is alone. */
  spread(): Value[] {
    const values = this.trees.map((_, index) => this.value(index));
    return values.flatMap((value) =>
      'items' in value && (value.kind === 'list' || values.length === 1) ? value.items : value,
    );
  }
}
