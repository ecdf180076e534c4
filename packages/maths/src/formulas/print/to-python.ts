import { Level, levelOf } from '../../print/precedence.ts';
import type { Tree } from '../../tree/tree.ts';
import { FormulaError } from '../errors.ts';

const CONSTANTS = { pi: 'pi', e: 'exp(1)', infinity: 'inf' };

/** With the names of Python's `math` module. */
export function toPython(tree: Tree): string {
  switch (tree.type) {
    case 'number':
      return tree.digits;
    case 'constant':
      return CONSTANTS[tree.name];
    case 'variable':
      return tree.name;
    case 'group':
      return `(${toPython(tree.operand)})`;
    case 'plus':
      return toPython(tree.operand);
    case 'negate':
      return `-${operand(tree.operand, Level.product)}`;
    case 'add':
    case 'subtract':
      return `${toPython(tree.left)} ${tree.type === 'add' ? '+' : '-'} ${operand(tree.right, Level.product)}`;
    case 'multiply':
    case 'divide':
      return (
        operand(tree.left, Level.product) + (tree.type === 'divide' ? '/' : '*') + operand(tree.right, Level.power)
      );
    case 'power':
      if (tree.left.type === 'constant' && tree.left.name === 'e') return `exp(${toPython(tree.right)})`;
      return `${operand(tree.left, Level.atom)}**${operand(tree.right, Level.atom)}`;
    case 'call':
      return `${tree.name === 'ln' ? 'log' : tree.name}(${tree.items.map(toPython).join(', ')})`;
    default:
      throw new FormulaError('Cette valeur ne s’écrit pas en Python.');
  }
}

function operand(tree: Tree, level: number): string {
  return toPython(levelOf(tree) < level ? { type: 'group', operand: tree } : tree);
}
