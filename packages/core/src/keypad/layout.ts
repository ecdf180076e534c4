import type { AnswerKind } from '@cahier/maths/answers/spec';
import type { Field } from '../content/items.ts';
import { EMPTY_ENTRY, FUNCTION_NAMES } from './entry.ts';
import { typeText } from './type-text.ts';

/** Rows of keys, as `press` takes them. The arrows, the eraser and the main action come under each page. */
export interface KeypadLayout {
  main: string[][];
  symbols: string[][];
  letters: string[][];
}

const rows = (...lines: string[]): string[][] => lines.map((line) => line.split(' '));

const LETTERS = rows('a b c d e f g', 'h i j k l m n', 'o p q r s t u', 'v w x y z');
const SYMBOLS = rows('= ≠ < > ≤ ≥ ou', '[ ] { } ; ∞ et', "∪ ∅ ℝ \\ % π '", 'root abs index e ln cos sin');
const CODE_SYMBOLS = rows(
  '== != < > <= >= =',
  '[ ] , : _ % //',
  'and or not in if else for',
  'range len abs sqrt exp log',
);

const KEYS_BY_KIND: Record<AnswerKind, string[]> = {
  number: [],
  expression: [],
  antiderivative: [],
  interval: ['[', ']', ';', '∞', '∪', '∅', 'ℝ'],
  set: ['{', '}', ';', '∅'],
  tuple: [';'],
  vector: [';'],
  equation: ['x', 'y', '='],
  line: ['x', 'y', 'z', 't', '=', ';'],
  limit: ['∞'],
  sign: [],
  python: ['<', '>', '<=', '>=', '==', '[', ']'],
};

/** They fill the spare places, so that a key being there says little about the answer. */
const SPARE_KEYS = ['root', 'π', '%', '=', ';', 'x', 'abs', '<', '>', '≤', '≥', '∞', 'ou'];
const SPARE_CODE_KEYS = ['=', '!=', '%', '//', ',', 'and', 'or', 'not', '_', ':', 'in', 'range', 'len'];

const PLACES_AROUND_DIGITS = 6;
const PLACES_IN_A_ROW = 7;

/** The keys that suit a field come first, and every other key is one tap away. `code` is the listing being completed. */
export function layoutFor(field: Field<unknown>, code = ''): KeypadLayout {
  const { spec, start = '', mistakes } = field;
  const written = [spec.expected, start, ...mistakes.map((mistake) => mistake.given)];
  if (spec.kind === 'python') {
    const around = ['**', '/', '*', '.'];
    const main = arrange(codeNames(written.join(' '), code), KEYS_BY_KIND.python, SPARE_CODE_KEYS, around);
    return { main, symbols: CODE_SYMBOLS, letters: LETTERS };
  }
  const wanted = [...namesIn(written, spec.kind), ...workingKeys(start)];
  const main = arrange(wanted, KEYS_BY_KIND[spec.kind], SPARE_KEYS, ['power', 'fraction', '×', ',']);
  return { main, symbols: SYMBOLS, letters: LETTERS };
}

/** The letters and functions that the question is about. */
function namesIn(written: string[], kind: AnswerKind): string[] {
  const tokens = written.flatMap((text) => typeText(EMPTY_ENTRY, text).tokens);
  // In a set of reals, U and R are how ∪ and ℝ are typed.
  const letter = kind === 'interval' || kind === 'set' ? /^[a-df-zα-ω]$/ : /^[A-Za-df-zα-ωΔ]$/;
  const structures = ['root', 'abs', 'index'].filter((name) => tokens.includes(`<${name}`));
  const functions = [...FUNCTION_NAMES, 'e', '!'].filter((name) => tokens.includes(name));
  const letters = tokens.filter((token) => letter.test(token)).sort();
  return [...letters, ...functions, ...(functions.includes('ln') ? ['e'] : []), ...structures];
}

function workingKeys(start: string): string[] {
  if (/[<>]=|[≤≥⩽⩾]/.test(start)) return ['≤', '≥'];
  if (/[<>]/.test(start)) return ['<', '>'];
  return start.includes('=') ? ['=', 'ou'] : [];
}

/** The names that the answer needs, among others of the listing, in an order that gives nothing away. */
function codeNames(answers: string, code: string): string[] {
  const names = (text: string, pattern: RegExp): string[] => [...new Set(text.match(pattern))];
  const needed = names(answers, /\b[A-Za-z_]\w*|["']/g);
  const assigned = names(code, /\b[A-Za-z_]\w*(?= *=[^=]| in )/g);
  return [...new Set([...needed, ...assigned])].slice(0, Math.max(needed.length, PLACES_AROUND_DIGITS)).sort();
}

/** What does not fit around the digits goes in rows above them, where the keys of an answer's kind stay together. */
function arrange(wanted: string[], ofKind: string[], spare: string[], fixed: string[]): string[][] {
  const all = [...new Set([...wanted, ...ofKind])];
  const near = (all.length <= PLACES_AROUND_DIGITS ? all : [...new Set(wanted)]).slice(0, PLACES_AROUND_DIGITS);
  const far = all.filter((key) => !near.includes(key));
  const unused = spare.filter((key) => !all.includes(key));
  const fill = (keys: string[], count: number): string[] => [
    ...keys,
    ...unused.splice(0, Math.max(0, count - keys.length)),
  ];

  const [a = '', b = '', c = '', d = '', e = '', f = ''] = fill(near, PLACES_AROUND_DIGITS);
  const [power = '', divide = '', times = '', decimal = ''] = fixed;
  const above = Array.from({ length: Math.ceil(far.length / PLACES_IN_A_ROW) }, (_, row) =>
    fill(far.slice(row * PLACES_IN_A_ROW, (row + 1) * PLACES_IN_A_ROW), PLACES_AROUND_DIGITS),
  );
  return [
    ...above,
    [a, b, '7', '8', '9', divide],
    [power, c, '4', '5', '6', times],
    ['(', ')', '1', '2', '3', '-'],
    [d, e, '0', decimal, f, '+'],
  ];
}
