import { MAX_LENGTH, readMaths } from '../read/read-maths.ts';
import { GREEK_LETTERS } from '../read/vocabulary.ts';
import type { Tree } from '../tree/tree.ts';
import { isInvisible, texTokens } from './tokens.ts';

const SIGNS = new Map([
  ...[...'+-−×/|!%;[]'].map((sign) => [sign, sign] as const),
  ...[...GREEK_LETTERS].map(([name, letter]) => [`\\${name}`, letter] as const),
  ...Object.entries({
    '\\times': '×',
    '\\cdot': '×',
    '\\div': '/',
    '\\%': '%',
    '\\pi': 'pi',
    '\\e': 'e',
    '\\mathrm{e}': 'e',
    '\\text{e}': 'e',
    '\\ell': 'ℓ',
    '\\lvert': '|',
    '\\rvert': '|',
    '\\vert': '|',
  }),
]);
const FUNCTION = /^\\(ln|exp|sin|cos|tan)$/;
const WRAPPER = /^\\(np|boxed|cancel)$/;
const FRACTION = /^\\[dt]?frac$/;
const STARTS_FACTOR = /^([\da-z(]|\\(pi|e|sqrt|[dt]?frac)$)/;
/** Before a bracket, any other letter is more likely a function than a factor. */
const NEVER_A_FUNCTION = /^[xtnkqe]$/;
const MAX_DEPTH = 30;

class Unreadable extends Error {}

/**
 * One expression of TeX, in the notation that students type. Undefined for whatever could be read in two ways or is
 * not a calculation: `f(x)`, `\ln 2x`, `AB`, a limit, a vector, a unit.
 */
export function texToNotation(tex: string): string | undefined {
  if (tex.length > MAX_LENGTH) return undefined;
  try {
    return new Translator(texTokens(tex).filter((token) => !isInvisible(token))).until(undefined) || undefined;
  } catch (error) {
    if (error instanceof Unreadable) return undefined;
    throw error;
  }
}

export function readTex(tex: string): Tree | undefined {
  const notation = texToNotation(tex);
  const reading = notation === undefined ? undefined : readMaths(notation);
  return reading?.ok ? reading.tree : undefined;
}

/** One instance serves for all: most formulas of a course are unreadable, and a stack trace each would be slow. */
const UNREADABLE = new Unreadable();

class Translator {
  private readonly tokens: string[];
  private depth = 0;

  constructor(tokens: string[]) {
    this.tokens = tokens;
  }

  until(closer: string | undefined): string {
    const parts: string[] = [];
    while (this.tokens[0] !== closer) parts.push(this.item());
    this.tokens.shift();
    return parts.join(' ');
  }

  private item(): string {
    const token = this.tokens.shift();
    if (token === undefined || ++this.depth > MAX_DEPTH) throw UNREADABLE;
    const text = SIGNS.get(token) ?? this.compound(token);
    this.depth--;
    return text;
  }

  private compound(token: string): string {
    if (/^\d/.test(token)) return token;
    if (/^[a-z]$/.test(token)) return this.letter(token);
    if (token === '(' || token === '{') return `(${this.until(token === '(' ? ')' : '}')})`;
    if (token === '^') return `^${this.argument()}`;
    if (token === '\\sqrt' && this.tokens[0] !== '[') return `sqrt${this.argument()}`;
    if (FRACTION.test(token)) return `(${this.argument()}/${this.argument()})`;
    if (WRAPPER.test(token) && this.tokens[0] === '{') return this.argument();
    if (FUNCTION.test(token)) return this.application(token.slice(1));
    throw UNREADABLE;
  }

  /** In brackets. Without braces TeX takes one character, so `\frac12` is a half. */
  private argument(): string {
    const [next = ''] = this.tokens;
    if (next === '{') return this.item();
    if (/^\d./.test(next)) this.tokens.splice(0, 1, next.charAt(0), next.slice(1));
    return `(${/^[a-z]$/.test(next) ? this.tokens.shift() : this.item()})`;
  }

  private letter(letter: string): string {
    const name = this.take('_') ? `${letter}_${this.argument()}` : letter;
    if (this.tokens[0] !== '(') return name;
    const bracket = this.item();
    const isProduct = (name.includes('_(n') || NEVER_A_FUNCTION.test(name)) && / [-+] /.test(bracket);
    if (!isProduct || /^[fgh]/.test(name)) throw UNREADABLE;
    return `${name} ${bracket}`;
  }

  private application(name: string): string {
    const exponent = this.take('^') ? `^${this.argument()}` : '';
    if (exponent.includes('-')) throw UNREADABLE;
    const isBracketed = this.tokens[0] === '(' || this.tokens[0] === '{';
    if (!isBracketed && /^[-+|[]|vert$/.test(this.tokens[0] ?? '')) throw UNREADABLE;
    let inside = this.item();
    if (!isBracketed && this.tokens[0] === '^') inside += this.item();
    if (isBracketed ? this.tokens[0] === '^' : STARTS_FACTOR.test(this.tokens[0] ?? '') || this.tokens[0] === '/')
      throw UNREADABLE;
    return `${name}(${inside})${exponent}`;
  }

  private take(token: string): boolean {
    return this.tokens[0] === token && this.tokens.shift() !== undefined;
  }
}
