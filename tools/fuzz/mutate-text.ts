import fc from 'fast-check';

const NUMBERS = '0 1 -1 (-3) 0,5 0,0001 171 1000 99999999999999999999 10^12 10^(-400) 1/0 0^0 9^9^9 99! +inf pi e x';
const SYMBOLS = String.raw`( ) [ ] { } {{ }} [[ ]] | ; , . .. : = < ≥ + - * / ^ _ ' " ! % √ ∞ ∪ ∅ ℝ ² $ $$ \ & # @ ::: ===`;
const WORDS = String.raw`x n ln( exp( sqrt( cos( ou et dans \frac \left( \begin{cases} constructor __proto__ toString`;
const UNUSUAL_CHARACTERS = ['\n', '\r', '\t', '\0', '\u00A0', '\u2028', '\uFEFF', '\uD835', '𝑥', '```'];
const TOKEN = /[\\@]?\p{L}+|\d+|[^ ]/gu;

const fragment = fc.constantFrom(...`${SYMBOLS} ${WORDS}`.split(' '), ...UNUSUAL_CHARACTERS);

interface Mutation {
  pattern: RegExp;
  /** Which match is replaced, modulo their number. */
  matchIndex: number;
  replacement: string;
}

function applyMutation(text: string, { pattern, matchIndex, replacement }: Mutation): string {
  const matches = [...text.matchAll(pattern)];
  const match = matches[matchIndex % matches.length];
  return match ? text.slice(0, match.index) + replacement + text.slice(match.index + match[0].length) : text;
}

function replaceMatch(pattern: RegExp, replacement: fc.Arbitrary<string>): fc.Arbitrary<Mutation> {
  return fc.record({ pattern: fc.constant(pattern), matchIndex: fc.noBias(fc.nat()), replacement });
}

/** A few edits to a valid text. They reach deeper into a parser than random characters do. */
export function mutateText(text: string): fc.Arbitrary<string> {
  const mutation = fc.oneof(
    { weight: 4, arbitrary: replaceMatch(/\d+/g, fc.constantFrom(...NUMBERS.split(' '))) },
    { weight: 2, arbitrary: replaceMatch(TOKEN, fc.constantFrom('', ...(text.match(TOKEN) ?? []))) },
    replaceMatch(TOKEN, fragment),
    replaceMatch(/\b/g, fragment),
    replaceMatch(
      TOKEN,
      fragment.map((part) => part.repeat(200)),
    ),
    replaceMatch(/.+/g, fc.constantFrom('', ...text.split('\n'))),
  );
  return fc.array(mutation, { minLength: 1, maxLength: 3 }).map((mutations) => mutations.reduce(applyMutation, text));
}
