import { ClaimError } from '../term.ts';

/** The words that a text may use. Any other run of letters is a product. */
export interface Vocabulary {
  functions: ReadonlySet<string>;
  names: ReadonlySet<string>;
}

const SUPERSCRIPTS = /[⁰¹²³⁴⁵⁶⁷⁸⁹⁻ⁿ]+/g;
const SPELLINGS: [RegExp, string][] = [
  [/\p{Mark}/gu, ''],
  [/[−–]/g, '-'],
  [/[×·]/g, '*'],
  [/÷/g, '/'],
  [/[≤⩽]/g, '<='],
  [/[≥⩾]/g, '>='],
  [/[’′]/g, "'"],
  [/π/g, ' pi '],
  [/∞/g, ' inf '],
  [/√/g, ' sqrt '],
  [/(cos|sin|ln)\^\(?(\d)\)?(\([^()]*\))/g, '$1$3^$2'],
  [/∅/g, '{}'],
  [/∩/g, ' inter '],
  [/∪|(?<=[[\]}])\s*U|U(?=\s*[[\]{])|(?<=\)) U (?=[a-z]{4})/g, ' union '],
  [/\bR(\+\*|\*\+)(?=\s*($|[;)]))/g, ']0;inf['],
  [/\bR\+(?=\s*($|[;)]))/g, '[0;inf['],
  [/\bR-(?=\s*($|[;)]))/g, ']-inf;0]'],
  [/\bR\*(?=\s*($|[;)]))/g, '(R\\{0})'],
  [/(?<=\d) (?=\d{3}(?!\d))/g, ''],
  [/(?<=\d),(?=\d)/g, '.'],
];

const INFIX = new Map(
  Object.entries({
    et: 'and',
    ou: 'or',
    dans: 'to',
    suit: 'to',
    union: 'mod',
    inter: '.*',
    '\\': './',
    '=': '==',
    ';': ',',
  }),
);
const CONSTANTS = new Set(['pi', 'inf', 'alpha', 'beta', 'lambda', 'theta', 'sigma']);
const PIECES = /\d+(?:\.\d+)?|\p{L}[\p{L}\d_.]*'*|[<>]=|!=|\S/gu;

export function normalise(text: string): string {
  const plain = text.replace(SUPERSCRIPTS, '^($&)').replaceAll('≠', '!=').normalize('NFKD');
  return SPELLINGS.reduce((result, [pattern, spelling]) => result.replace(pattern, spelling), plain).trim();
}

/** Cuts `xln` into `x` and `ln`, taking the longest known word each time. */
function splitWord(word: string, { functions, names }: Vocabulary): string[] {
  const isKnown = (start: string) =>
    functions.has(start.replace(/'+$/, '')) || names.has(start) || CONSTANTS.has(start);
  if (word === '') return [];
  let length = word.length;
  const shortest = /^(\d+(\.\d+)?|\p{L}(_(\d+|\p{L}))?'*|.)/u.exec(word)?.[0].length ?? 1;
  while (length > shortest && !isKnown(word.slice(0, length))) length--;
  return [word.slice(0, length), ...splitWord(word.slice(length), { functions, names })];
}

function tokenise(text: string, vocabulary: Vocabulary): string[] {
  return (text.match(PIECES) ?? []).flatMap((piece) => {
    if (INFIX.has(piece) || !/^\p{L}/u.test(piece)) return [piece];
    const tokens = splitWord(piece, vocabulary);
    if (tokens.length > 3 || (tokens.length > 1 && piece.length > 6)) throw new ClaimError(`mot inconnu « ${piece} »`);
    return tokens;
  });
}

const startsOperand = (token: string) => /^[\p{L}\d(]/u.test(token) && !INFIX.has(token);

/** Rewrites normalised French notation in mathjs's syntax. Every kind of bracket becomes a call. */
export function translate(text: string, vocabulary: Vocabulary): string {
  const tokens = tokenise(text, vocabulary);
  const output: string[] = [];
  let afterOperand = false;
  let openBars = 0;
  // Functions written without brackets, as in `ln 2`, close after one operand.
  let bareCalls = 0;

  const emit = (piece: string, endsOperand: boolean) => {
    output.push(piece);
    afterOperand = endsOperand;
  };
  const start = (piece: string, endsOperand = false) => emit(afterOperand ? `* ${piece}` : piece, endsOperand);

  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index] ?? '';
    const name = token.replaceAll("'", '$');
    const infix = INFIX.get(token);
    if (infix) emit(infix, false);
    else if (vocabulary.functions.has(token.replace(/'+$/, '')) && startsOperand(tokens[index + 1] ?? '')) {
      start(`${name}(`);
      if (tokens[index + 1] === '(') index++;
      else bareCalls++;
    } else if (/^[\p{L}\d]/u.test(token)) {
      const isPercentage = tokens[index + 1] === '%';
      start((isPercentage ? `(${name} / 100)` : name) + ')'.repeat(bareCalls), true);
      if (isPercentage) index++;
      bareCalls = 0;
    } else if (token === '(') start('tuple(');
    else if (token === '{') start('set(');
    else if (token === ')' || token === '}') emit(')', true);
    else if (token === '[' || token === ']') {
      if (afterOperand) emit(`, ${Number(token === ']')})`, true);
      else start(`interval(${Number(token === '[')},`);
    } else if (token === '|') {
      const closes = afterOperand && openBars > 0;
      openBars += closes ? -1 : 1;
      if (closes) emit(')', true);
      else start('abs(');
    } else if (token === '%') emit('/ 100', true);
    else if (token === '°') emit('* pi / 180', true);
    else emit(token, token === '!');
  }
  return `tuple(${output.join(' ')})`;
}
