import { evaluateExact } from '../evaluate/exact.ts';
import { add, call, divide, EULER, literal, multiply, negate, ONE, power, subtract, TWO } from '../tree/build.ts';
import type { Arithmetic, Tree } from '../tree/tree.ts';
import { mentions } from '../tree/walk.ts';

/** `side = target`, where only the side holds the unknown. */
export interface Goal {
  side: Tree;
  target: Tree;
  /** The target is only very near the true one, which has no closed form. */
  isApproximate?: boolean;
}

/**
 * Undoes the outer operation, when the unknown is in just one of its operands. Solutions may be added, never lost.
 * Undefined when there is no such operation.
 */
export function undoOuterOperation({ side, target }: Goal, unknown: string): Goal[] | undefined {
  switch (side.type) {
    case 'group':
    case 'plus':
      return goals(side.operand, target);
    case 'negate':
      return goals(side.operand, negate(target));
    case 'percent':
      return goals(side.operand, multiply(literal('100'), target));
    case 'add':
    case 'subtract':
    case 'multiply':
    case 'divide':
    case 'power':
      if (!mentions(side.right, unknown)) return goals(side.left, ...leftOperands(side, target));
      return mentions(side.left, unknown) ? undefined : goals(side.right, rightOperand(side, target));
    case 'call': {
      const targets = ANTECEDENTS[side.name]?.(target);
      return targets && side.items[0] && goals(side.items[0], ...targets);
    }
    default:
      return undefined;
  }
}

export function goals(side: Tree, ...targets: Tree[]): Goal[] {
  return targets.map((target) => ({ side, target }));
}

const ANTECEDENTS: Record<string, (target: Tree) => Tree[]> = {
  sqrt: (target) => [power(target, TWO)],
  abs: (target) => [target, negate(target)],
  exp: (target) => [call('ln', target)],
  ln: (target) => [power(EULER, target)],
  log: (target) => [power(literal('10'), target)],
};

function leftOperands({ type, right }: Arithmetic, target: Tree): Tree[] {
  switch (type) {
    case 'add':
      return [subtract(target, right)];
    case 'subtract':
      return [add(target, right)];
    case 'multiply':
      return [divide(target, right)];
    case 'divide':
      return [multiply(right, target)];
    case 'power': {
      const root = evaluateExact(right)?.equals(2)
        ? call('sqrt', target)
        : power(call('abs', target), divide(ONE, right));
      return [root, negate(root)];
    }
  }
}

function rightOperand({ type, left }: Arithmetic, target: Tree): Tree {
  switch (type) {
    case 'add':
      return subtract(target, left);
    case 'subtract':
      return subtract(left, target);
    case 'multiply':
      return divide(target, left);
    case 'divide':
      return divide(left, target);
    case 'power':
      return divide(call('ln', target), call('ln', left));
  }
}
