import { type Chain, splitChains } from '@cahier/maths/tex/split-chains';
import { texToNotation } from '@cahier/maths/tex/to-notation';
import { isInvisible, texTokens } from '@cahier/maths/tex/tokens';
import { rewrite } from './prose-maths.ts';

const SIGNS = new Map(
  Object.entries({
    '\\infty': '∞',
    '\\{': '{',
    '\\}': '}',
    '\\cup': '∪',
    '\\emptyset': '∅',
    '\\varnothing': '∅',
    '\\R': 'ℝ',
    '\\mathbb{R}': 'ℝ',
  }),
);
const SIGN = /(\\(?:infty|[{}]|cup|emptyset|varnothing|R\b|mathbb\{R\}))/;

const RESHAPINGS: [RegExp, string][] = [
  [/\\(?:boxed|mathbf)(?=\{)|\\degres|\^\{?\\circ\}?|°/g, ''],
  [/(\(\s*-?\d+), (?=\s*-?\d+\s*\))/g, '$1;'],
  // Braces keep the semicolon of an interval from ending the chain.
  [/([[\]][^[\];=]+?)(?:;|, )([^[\];=]+[[\]])/g, '{$1;$2}'],
  [/(^|[\s,;])([A-Z]'?|\\(?:vec|vect|overrightarrow)\s*\{?\w+\}?)\s*(?=\([^()]*;)/g, '$1$2 = '],
];

/** For TeX that `texToNotation` refuses, such as an expression with a capital letter. */
const APPROXIMATE_NOTATION: [RegExp, string][] = [
  [/\\(?:mathrm|text)\{e\}|\\e\b/g, ' e'],
  [/\\times/g, '×'],
  [/\\[dt]?frac\{([^{}]*)\}\{([^{}]*)\}/g, '(($1)/($2))'],
  [/\\/g, ''],
  [/\{/g, '('],
  [/\}/g, ')'],
];

/** Unlike `splitChains`, it keeps intervals whole, and reads `D(3 ; 5)` or a column vector as `D = (3 ; 5)`. */
export function chainsOf(tex: string): Chain[] {
  const plain = texTokens(tex)
    .map((token) => (isInvisible(token) ? ' ' : token))
    .join('')
    .replace(/\\begin\{pmatrix\}([^]*?)\\end\{pmatrix\}/g, (_, rows: string) => `(${rows.replaceAll('\\\\', ';')})`);
  // `1 \pm \sqrt{3}` stands for two formulas.
  const variants = new Set(['+', '-'].map((sign) => plain.replace(/\\pm\b|±/g, sign)));
  return [...variants].flatMap((variant) => splitChains(rewrite(variant, RESHAPINGS)));
}

/** A member of a chain as a student would type it. Unlike `texToNotation`, it reads sets, and guesses when in doubt. */
export function asTyped(tex: string): string {
  return tex
    .replace(/\{([[\]][^;]*;[^[\]]*[[\]])\}/g, '$1')
    .split(SIGN)
    .map((part) => SIGNS.get(part) ?? texToNotation(part) ?? rewrite(part, APPROXIMATE_NOTATION))
    .join('')
    .trim();
}

export function chainAsTyped({ members, relations }: Chain): string {
  const signOf = (relation = ''): string => relation.replace(/^\\le.*/, '≤').replace(/^\\ge.*/, '≥');
  return members.map((member, index) => asTyped(member) + signOf(relations[index])).join('');
}

const SPELLINGS: [RegExp, string][] = [
  [/overrightarrow|vect?|mathrm|[\s()*×_]/g, ''],
  [/√/g, 'sqrt'],
  [/π/g, 'pi'],
  [/∞/g, 'inf'],
  [/−/g, '-'],
  [/\./g, ','],
  [/<=/g, '≤'],
  [/>=/g, '≥'],
];

/** The same for two texts that a reader would call the same writing, whatever their spacing and brackets. */
export function spellingOf(typed: string): string {
  return rewrite(typed.toLowerCase(), SPELLINGS);
}
