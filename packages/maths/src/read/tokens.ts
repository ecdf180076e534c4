import { ReadFailure } from './errors.ts';
import { FUNCTIONS, GREEK_LETTERS, LIGATURES, SUBSCRIPTS, SUPERSCRIPTS, SYMBOL_WORDS, SYMBOLS } from './vocabulary.ts';

export interface Vocabulary {
  /** Variables of several characters, such as `x1` or `taux`. Other letters are read one by one, as a product. */
  names?: readonly string[];
  /** Extra functions. They need their brackets, and `;` separates their arguments. */
  functions?: readonly string[];
  /** Letters that name sequences, so that `un` and `u(n)` both mean `u_n`. */
  sequences?: readonly string[];
  /** Reads a plain `R` as ℝ. */
  sets?: boolean;
}

export interface Token {
  kind: 'number' | 'name' | 'constant' | 'function' | 'reals' | 'symbol' | 'end';
  text: string;
  position: number;
  afterSpace: boolean;
}

/** A token, and how many characters it took. */
type Match = [kind: Token['kind'], text: string, length: number];

const NUMBER = /(?:[1-9]\d{0,2}(?:\s\d{3}(?!\d))+|\d+|(?=\.\d))(?:[.,](?:(?:\d{3}\s(?=\d))+\d{1,3}(?!\d)|\d+))?/y;
const REALS = /(?:ℝ|I?R(?![a-z]))(?:[_^]\([*+-]{1,2}\)|[_^]?(?:[*×+⁺₊]|[-−⁻₋](?!\s*[{[\]]))){0,2}/y;
const LETTER = new RegExp(`[a-zA-Zℓ${[...GREEK_LETTERS.values()].join('')}]`);
/** With the invisible characters of pasted text, and the arrow over a vector. */
const SPACE = /[\s\u200b\u2060-\u2063\u20d7]/;
/** More unknown letters in a row than this make a word, not a product. */
const LONGEST_PRODUCT_OF_LETTERS = 4;

const WORDS: (readonly [spelling: string, kind: Token['kind'], text: string])[] = [
  ...[...FUNCTIONS].map(([spelling, name]) => [spelling, 'function', name] as const),
  ...[...SYMBOL_WORDS].map(([spelling, symbol]) => [spelling, 'symbol', symbol] as const),
  ...[...GREEK_LETTERS].map(([spelling, letter]) => [spelling, 'name', letter] as const),
  ['pi', 'constant', 'pi'] as const,
].sort(([a], [b]) => b.length - a.length);

export function tokenize(text: string, vocabulary: Vocabulary): Token[] {
  const tokens: Token[] = [];
  let position = 0;
  let afterSpace = false;
  let looseLetters = 0;

  while (position < text.length) {
    if (SPACE.test(text.charAt(position))) {
      afterSpace = true;
      looseLetters = 0;
      position++;
      continue;
    }
    const match = matchToken(text, position, vocabulary);
    if (match) {
      const [kind, meaning, length] = match;
      looseLetters = (kind === 'name' || kind === 'constant') && length === 1 ? looseLetters + 1 : 0;
      if (looseLetters > LONGEST_PRODUCT_OF_LETTERS) throw unknownAt(text, position);
      tokens.push({ kind, text: meaning, position, afterSpace });
      position += length;
    } else {
      const [spelledOut, length] = spellOut(text, position);
      for (const token of tokenize(spelledOut, {})) tokens.push({ ...token, position, afterSpace });
      position += length;
    }
    afterSpace = false;
  }
  return tokens;
}

function matchToken(text: string, position: number, vocabulary: Vocabulary): Match | undefined {
  const character = text.charAt(position);
  if (character >= '0' && character <= '9') return matchNumber(text, position);
  if (character === '.') return matchPoint(text, position);

  const declared = matchDeclared(text, position, vocabulary);
  if (declared) return declared;

  const reals = character === 'ℝ' || vocabulary.sets ? matchAt(REALS, text, position) : '';
  if (reals) return ['reals', reals, reals.length];
  if (LETTER.test(character)) {
    return matchWord(text, position) ?? matchLetter(text, position);
  }

  const pair = text.slice(position, position + 2);
  const spelling = SYMBOLS.has(pair) ? pair : character;
  const symbol = SYMBOLS.get(spelling);
  return symbol ? ['symbol', symbol, spelling.length] : undefined;
}

function matchAt(pattern: RegExp, text: string, position: number): string {
  pattern.lastIndex = position;
  return pattern.exec(text)?.[0] ?? '';
}

function matchNumber(text: string, position: number): Match | undefined {
  const typed = matchAt(NUMBER, text, position);
  return typed ? ['number', typed.replace(/\s/g, '').replace(',', '.').replace(/^\./, '0.'), typed.length] : undefined;
}

/** A point starts `.5`, or is the product sign of `x.e^x`. */
function matchPoint(text: string, position: number): Match | undefined {
  if (/^\s*[a-zA-Z(√π]/.test(text.slice(position + 1))) return ['symbol', '×', 1];
  return /[\w)]/.test(text.charAt(position - 1)) ? undefined : matchNumber(text, position);
}

/** The longest word wins, so that declaring `s` or `a` does not break `sqrt` and `abs`. */
function matchDeclared(text: string, position: number, { names, functions }: Vocabulary): Match | undefined {
  let best: Match | undefined;
  const isLonger = (name: string): boolean => name.length > (best?.[2] ?? 0) && text.startsWith(name, position);
  for (const name of functions ?? []) {
    if (isLonger(name) && /^\s*\(/.test(text.slice(position + name.length))) best = ['function', name, name.length];
  }
  for (const name of names ?? []) if (isLonger(name)) best = ['name', name, name.length];
  return best && best[2] >= (matchWord(text, position)?.[2] ?? 0) ? best : undefined;
}

function matchWord(text: string, position: number): Match | undefined {
  if (!/[a-zA-Z'’]/.test(text.charAt(position + 1))) return undefined;
  const rest = text.slice(position);
  // Phones capitalise the first letter, so only Greek names keep their case.
  const lowered = rest.toLowerCase();
  const word = WORDS.find(([spelling, kind]) => (kind === 'name' ? rest : lowered).startsWith(spelling));
  if (!word) return undefined;
  const [spelling, kind, meaning] = word;
  const isEulerTimesT =
    meaning === 'et' && (/(^|[=+\-(])\s*$/.test(text.slice(0, position)) || /^et($|[)^])/.test(rest));
  return isEulerTimesT ? undefined : [kind, meaning, spelling.length];
}

function matchLetter(text: string, position: number): Match {
  const letter = text.charAt(position);
  if (letter === 'e') return ['constant', 'e', 1];
  const joinsSets =
    'Uun'.includes(letter) &&
    /[[\]}∅]\s*$/.test(text.slice(0, position)) &&
    /^\s*[[\]{∅ℝR]/.test(text.slice(position + 1));
  return joinsSets ? ['symbol', letter === 'n' ? '∩' : '∪', 1] : ['name', letter, 1];
}

/** Rewrites raised, lowered and joined characters in plain ones. */
function spellOut(text: string, position: number): [plain: string, length: number] {
  const character = String.fromCodePoint(text.codePointAt(position) ?? 0);
  const ligature = LIGATURES.get(character);
  if (ligature) return [ligature, character.length];

  const [sign, table] = SUPERSCRIPTS.has(character) ? ['^', SUPERSCRIPTS] : ['_', SUBSCRIPTS];
  let run = '';
  for (let plain = table.get(character); plain; plain = table.get(text.charAt(position + run.length))) run += plain;
  if (run) return [`${sign}(${run})`, run.length];
  throw unknownAt(text, position);
}

function unknownAt(text: string, position: number): ReadFailure {
  const character = String.fromCodePoint(text.codePointAt(position) ?? 0);
  if (character === ',') return new ReadFailure('strayComma', position, character);
  const end = /^[a-zA-Zà-öø-ÿ]+/.exec(text.slice(position))?.[0];
  if (!end) return new ReadFailure('unknownSymbol', position, character);
  const start = /[a-zA-Zà-öø-ÿ]*$/.exec(text.slice(0, position))?.[0] ?? '';
  return new ReadFailure('unknownWord', position - start.length, start + end);
}
