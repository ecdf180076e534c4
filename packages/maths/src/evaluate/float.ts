import type { Tree } from '../tree/tree.ts';

export type Scope = Readonly<Record<string, number>>;

const CONSTANTS = { pi: Math.PI, e: Math.E, infinity: Infinity };
const FUNCTIONS = new Map<string, (x: number) => number>([
  ['sqrt', Math.sqrt],
  ['abs', Math.abs],
  ['exp', Math.exp],
  ['ln', (x) => (x > 0 ? Math.log(x) : NaN)],
  ['log', (x) => (x > 0 ? Math.log10(x) : NaN)],
  ['sin', Math.sin],
  ['cos', Math.cos],
  ['tan', Math.tan],
]);

/** NaN where the expression is undefined, has a letter with no value, or is not a number at all. */
export function evaluateFloat(tree: Tree, scope: Scope = {}): number {
  switch (tree.type) {
    case 'number':
      return tree.value;
    case 'constant':
      return CONSTANTS[tree.name];
    case 'variable':
      return scope[tree.name] ?? NaN;
    case 'group':
    case 'plus':
      return evaluateFloat(tree.operand, scope);
    case 'negate':
      return -evaluateFloat(tree.operand, scope);
    case 'percent':
      return evaluateFloat(tree.operand, scope) / 100;
    case 'factorial':
      return factorial(evaluateFloat(tree.operand, scope));
    case 'add':
      return evaluateFloat(tree.left, scope) + evaluateFloat(tree.right, scope);
    case 'subtract':
      return evaluateFloat(tree.left, scope) - evaluateFloat(tree.right, scope);
    case 'multiply':
      return evaluateFloat(tree.left, scope) * evaluateFloat(tree.right, scope);
    case 'divide':
      return evaluateFloat(tree.left, scope) / (evaluateFloat(tree.right, scope) || NaN);
    case 'power':
      return raise(evaluateFloat(tree.left, scope), evaluateFloat(tree.right, scope));
    case 'call': {
      const apply = FUNCTIONS.get(tree.name);
      const argument = tree.items[0];
      return apply && argument && tree.items.length === 1 ? apply(evaluateFloat(argument, scope)) : NaN;
    }
    default:
      return NaN;
  }
}

function raise(base: number, exponent: number): number {
  return Number.isNaN(base) || (base === 0 && exponent < 0) ? NaN : base ** exponent;
}

export function factorial(n: number): number {
  if (!Number.isInteger(n) || n < 0) return NaN;
  let product = 1;
  for (let k = 2; k <= n && product < Infinity; k++) product *= k;
  return product;
}
