import { GREEK_LETTERS } from '../read/vocabulary.ts';
import type { Arithmetic, Comparator, Tree } from '../tree/tree.ts';
import { Level, levelOf } from './precedence.ts';

const CONSTANTS = { pi: '\\pi', e: '\\mathrm{e}', infinity: '\\infty' };
const COMPARATORS: Record<Comparator, string> = {
  '=': '=',
  '≠': '\\neq',
  '≈': '\\approx',
  '<': '<',
  '≤': '\\leqslant',
  '>': '>',
  '≥': '\\geqslant',
};
const INFIXES = {
  add: '+',
  subtract: '-',
  and: '\\text{ et }',
  or: '\\text{ ou }',
  union: '\\cup',
  intersection: '\\cap',
  without: '\\setminus',
  member: '\\in',
};
const TEX_FUNCTIONS = ['exp', 'ln', 'log', 'sin', 'cos', 'tan'];
const LETTER_COMMANDS = new Map([...GREEK_LETTERS].map(([name, letter]) => [letter, `\\${name}`])).set('ℓ', '\\ell');

/** Prints as a French teacher would, keeping the form of the tree. It needs only TeX's base and AMS commands. */
export function toTex(tree: Tree): string {
  switch (tree.type) {
    case 'number':
      return numberTex(tree.digits);
    case 'constant':
      return CONSTANTS[tree.name];
    case 'variable':
      return variableTex(tree.name);
    case 'group':
      return bracketed(toTex(tree.operand));
    case 'negate':
      return `-${atLevel(tree.operand, Level.product)}`;
    case 'plus':
      return `+${atLevel(tree.operand, Level.product)}`;
    case 'percent':
      return `${atLevel(tree.operand, Level.atom)}\\,\\%`;
    case 'factorial':
      return `${atLevel(tree.operand, Level.atom)}!`;
    case 'derivative':
      return `{${bracketed(toTex(tree.operand))}'}`;
    case 'multiply':
      return productTex(tree);
    case 'divide':
      return `\\dfrac{${small(tree.left)}}{${small(tree.right)}}`;
    case 'power':
      return `${baseTex(tree.left)}^{${small(tree.right)}}`;
    case 'call':
      return callTex(tree.name, separated(tree.items));
    case 'tuple':
      return bracketed(separated(tree.items));
    case 'set':
      return tree.items.length ? `\\left\\{${separated(tree.items)}\\right\\}` : '\\varnothing';
    case 'list':
      return separated(tree.items);
    case 'interval':
      return `\\left${tree.leftClosed ? '[' : ']'}${separated([tree.left, tree.right])}\\right${tree.rightClosed ? ']' : '['}`;
    case 'reals':
      return `\\mathbb{R}${tree.sign ? `_{${tree.sign}}` : ''}${tree.starred ? '^{*}' : ''}`;
    case 'compare': {
      const signs = tree.comparators.map((comparator) => ` ${COMPARATORS[comparator]} `);
      return tree.items.map((item, index) => atLevel(item, Level.union) + (signs[index] ?? '')).join('');
    }
    default:
      return `${atLevel(tree.left, levelOf(tree))} ${INFIXES[tree.type]} ${atLevel(tree.right, levelOf(tree) + 1)}`;
  }
}

const bracketed = (tex: string): string => `\\left(${tex}\\right)`;
const separated = (items: Tree[]): string => items.map(toTex).join('\\,;');
const small = (tree: Tree): string => toTex(tree).replaceAll('\\dfrac', '\\frac');

function atLevel(tree: Tree, level: number): string {
  return levelOf(tree) < level ? bracketed(toTex(tree)) : toTex(tree);
}

function numberTex(digits: string): string {
  const [whole = '', decimals] = digits.split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, '\\,');
  return decimals ? `${grouped}{,}${decimals}` : grouped;
}

function variableTex(name: string): string {
  const [, letters = name, index, primes = ''] = /^([^_']+)(?:_(.+?))?('*)$/.exec(name) ?? [];
  const base = LETTER_COMMANDS.get(letters) ?? (letters.length > 1 ? `\\mathit{${letters}}` : letters);
  return index ? `${base}_{${index.replace(/^\((.*)\)$/, '$1')}}${primes}` : base + primes;
}

function baseTex(base: Tree): string {
  // ln(x)² could be taken for ln(x²).
  const isAmbiguous = base.type === 'call' && TEX_FUNCTIONS.includes(base.name);
  return isAmbiguous ? bracketed(toTex(base)) : atLevel(base, Level.atom);
}

function productTex(tree: Arithmetic): string {
  const right = atLevel(tree.right, Level.product);
  const needsSign = !tree.implicit || /^(\d|\\dfrac)/.test(right);
  return `${atLevel(tree.left, Level.product)}${needsSign ? ' \\times ' : ' '}${right}`;
}

function callTex(name: string, inside: string): string {
  if (name === 'sqrt') return `\\sqrt{${inside}}`;
  if (name === 'abs') return `\\left|${inside}\\right|`;
  return (TEX_FUNCTIONS.includes(name) ? `\\${name}` : variableTex(name)) + `{${bracketed(inside)}}`;
}
