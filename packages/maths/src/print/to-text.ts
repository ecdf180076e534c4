import { holdsBar } from '../tree/shapes.ts';
import type { Arithmetic, Tree } from '../tree/tree.ts';
import { Level, levelOf } from './precedence.ts';

const CONSTANTS = { pi: 'π', e: 'e', infinity: '∞' };
const INFIXES = {
  add: '+',
  subtract: '-',
  and: 'et',
  or: 'ou',
  union: '∪',
  intersection: '∩',
  without: '\\',
  member: '∈',
};

/** Prints in the notation that students type. Reading the result gives the same value. */
export function toText(tree: Tree): string {
  switch (tree.type) {
    case 'number':
      return tree.digits.replace('.', ',');
    case 'constant':
      return CONSTANTS[tree.name];
    case 'variable':
      return tree.name;
    case 'group':
      return `(${toText(tree.operand)})`;
    case 'negate':
      return `-${atLevel(tree.operand, Level.product)}`;
    case 'plus':
      return `+${atLevel(tree.operand, Level.product)}`;
    case 'percent':
      return `${atLevel(tree.operand, Level.atom)} %`;
    case 'factorial':
      return `${atLevel(tree.operand, Level.atom)}!`;
    case 'derivative':
      return `(${toText(tree.operand)})'`;
    case 'multiply':
      return product(tree);
    case 'divide':
      return `${atLevel(tree.left, holdsBar(tree.left) ? Level.power : Level.product)}/${atLevel(tree.right, Level.power)}`;
    case 'power':
      return `${atLevel(tree.left, Level.atom)}^${atLevel(tree.right, Level.atom)}`;
    case 'call':
      return `${tree.name}(${separated(tree.items)})`;
    case 'tuple':
      return `(${separated(tree.items)})`;
    case 'set':
      return tree.items.length ? `{${separated(tree.items)}}` : '∅';
    case 'list':
      return separated(tree.items);
    case 'interval':
      return `${tree.leftClosed ? '[' : ']'}${separated([tree.left, tree.right])}${tree.rightClosed ? ']' : '['}`;
    case 'reals':
      return `ℝ${tree.sign ?? ''}${tree.starred ? '*' : ''}`;
    case 'compare':
      return tree.items
        .map((item, i) => `${atLevel(item, Level.union)} ${tree.comparators[i] ?? ''}`)
        .join(' ')
        .trimEnd();
    default:
      return `${atLevel(tree.left, levelOf(tree))} ${INFIXES[tree.type]} ${atLevel(tree.right, levelOf(tree) + 1)}`;
  }
}

function atLevel(tree: Tree, level: number): string {
  return levelOf(tree) < level ? `(${toText(tree)})` : toText(tree);
}

function separated(items: Tree[]): string {
  return items.map(toText).join(' ; ');
}

function product(tree: Arithmetic): string {
  const right = atLevel(tree.right, Level.power);
  if (!tree.implicit || /^[\d∞]/.test(right)) return `${atLevel(tree.left, Level.product)} × ${right}`;
  const left = atLevel(tree.left, tree.left.type === 'divide' ? Level.power : Level.product);
  // Letters that touch could spell a word, as p and i do.
  return /[a-z]$/i.test(left) && /^[a-z]/i.test(right) ? `${left} ${right}` : left + right;
}
