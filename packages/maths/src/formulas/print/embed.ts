import { Level, levelOf } from '../../print/precedence.ts';
import { isSum } from '../../tree/shapes.ts';
import type { Tree } from '../../tree/tree.ts';
import { asTree, type Value } from '../values.ts';
import { type Medium, printValue } from './print-value.ts';

/** What stands on each side of a value. */
export interface Surroundings {
  medium: Medium;
  before: string;
  after: string;
}

interface Rule {
  before?: RegExp;
  after?: RegExp;
  brackets: (tree: Tree, printed: string) => boolean;
}

const isNegative = (_: Tree, printed: string): boolean => printed.startsWith('-');
const below =
  (level: number) =>
  (tree: Tree): boolean =>
    levelOf(tree) < level;

const TEX_RULES: Rule[] = [
  { before: /\+\s*$/, brackets: isNegative },
  { before: /(-|\/|\\(times|cdot|div|pm|ln|exp|sin|cos|tan))\s*$/, brackets: below(Level.product) },
  { after: /^\s*(\^(?!\{?\\circ|[-+]|\{[-+]\})|!)/, brackets: below(Level.atom) },
  {
    before: /([\d)]|(^|[^a-zA-Z\\])[a-z]|\\(pi|e)|(\^|\\sqrt|frac\{[^{}]*\})\{[^{}]*\})\s*$/,
    after:
      /^\s*([a-zA-Z(/]|\\(left\(|mathrm\{e\}|(times|cdot|div|e|pi|sqrt|ln|exp|sin|cos|tan|vec|vectt?|vv|overrightarrow)\b))/,
    brackets: isSum,
  },
];

const TYPED_RULES: Rule[] = [
  { before: /\+\s*$/, brackets: isNegative },
  { before: /[-−*×]\s*$/, brackets: below(Level.product) },
  { before: /[/%]\s*$/, brackets: below(Level.power) },
  { before: /(\^|\*\*)\s*$|[a-zA-Z)]$/, after: /^\s*(\^|\*\*|!(?!=)|[²³])/, brackets: below(Level.atom) },
  { before: /\d$/, brackets: (tree) => tree.type === 'number' },
  { after: /^[a-zA-Z(]/, brackets: (tree, printed) => isSum(tree) || /[/^]/.test(printed) },
  {
    before: /([\d)]|(^|[\s\d(*+-])[a-z])\s+$/,
    after: /^\s*([*×/%(]|([a-z]|sqrt|ln|exp|sin|cos|pi)(?![a-zà-ÿ]))/,
    brackets: isSum,
  },
];

const RULES: Record<Medium, Rule[]> = { tex: TEX_RULES, notation: TYPED_RULES, python: TYPED_RULES, prose: [] };
/** Rules look no further back than this, which keeps a long line linear. */
const REACH = 60;

const ONE_ARGUMENT =
  /([_^]|\\([dt]?frac\d?|[dt]?binom|sqrt|vec|vectt?|vv|overrightarrow|overline|widehat|text\w*|math\w+|np))$/;

export const startsLikeNumber = (printed: string): boolean => /^([-\d]|\\d?frac)/.test(printed);

/** Gives a printed value the brackets or braces that keep it whole among the signs around it. */
export function embed(value: Value, bare: string, { medium, before, after }: Surroundings): string {
  const near = before.slice(-REACH);
  // Side by side, 2 and 3 would read as 23, and 2 and -3 as a difference.
  if (medium === 'tex' && value.kind !== 'text' && /(^|[^\w^])\d+$/.test(near) && startsLikeNumber(bare)) {
    return ` \\times ${embed(value, bare, { medium, before: `${before}\\times `, after })}`;
  }
  let printed = bare;
  if (value.kind === 'maths' || (value.kind === 'written' && !value.relation)) {
    const tree = asTree(value);
    const applies = (rule: Rule): boolean =>
      rule.brackets(tree, printed) && Boolean(rule.before?.test(near) || rule.after?.test(after));
    if (RULES[medium].some(applies)) printed = medium === 'tex' ? `\\left(${printed}\\right)` : `(${printed})`;
  }
  if (medium !== 'tex') return printed;

  if (/[_^]$/.test(near) || /[_^]$/.test(beforeOpenBrace(before))) printed = printed.replaceAll('\\dfrac', '\\frac');
  const isSecondArgument = near.endsWith('}') && /\\[dt]?(frac|binom)$/.test(beforeOpenBrace(before.slice(0, -1)));
  if (isSecondArgument || ONE_ARGUMENT.test(near)) return `{${printed}}`;
  // A command must not run into a letter.
  const gap = (left: string, right: string): string =>
    /\\[a-zA-Z]+$/.test(left) && /^[a-zA-Z]/.test(right) ? ' ' : '';
  return gap(near, printed) + printed + gap(printed, after);
}

/** What comes just before the innermost brace that is still open. */
function beforeOpenBrace(tex: string): string {
  for (let index = tex.length - 1, depth = 0; index >= 0; index--) {
    if (tex[index] === '}') depth++;
    else if (tex[index] === '{' && depth-- === 0) return tex.slice(Math.max(0, index - REACH), index);
  }
  return '';
}

/** A term that continues a sum: `+ 3x`, `- 3x`, or nothing for zero. */
export function printSigned(value: Value, medium: Medium): string {
  if (value.kind === 'maths' && value.expression.length === 0) return '';
  const printed = printValue(value, medium);
  if (medium === 'prose') return printed.replace(/^(\$?)(?![-−+$])/, '$1+');
  return /^[-+]/.test(printed) ? `${printed.charAt(0)} ${printed.slice(1)}` : `+ ${printed}`;
}
