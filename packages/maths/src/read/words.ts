import { FUNCTIONS, GREEK_LETTERS, SYMBOL_WORDS } from './vocabulary.ts';

export interface Word {
  text: string;
  position: number;
}

/** `a`, `y` and `un` are also variables, so they count as French only inside these phrases. */
const CANDIDATE = /\b(?:on a|il y a)\b(?!\s*=)|\bun [a-zé]{4,}|[a-zà-öø-ÿœ]+(?:['’][a-zà-öø-ÿ]+)*/gi;
const SHORT_WORDS = new Set(
  'au aux car cas ce ces de des deux du en est faux il je la le les ne ni on ont or par pas que qui racines sa se si sinon son sur une'.split(
    ' ',
  ),
);
const FRENCH_SPELLING = /[ àçèéôùœ]|^([cdjlns]|qu)['’][aehiouy]/;
const MATHS_WORD = new RegExp(
  [...FUNCTIONS.keys(), ...SYMBOL_WORDS.keys(), ...GREEK_LETTERS.keys(), 'pi']
    .filter((word) => word !== 'et' && word !== 'ou')
    .sort((a, b) => b.length - a.length)
    .join('|'),
  'g',
);
const MIN_WORD_LENGTH = 4;

/** The French words of `text`, which the reader would refuse or take for products of variables. */
export function findWords(text: string): Word[] {
  return [...text.matchAll(CANDIDATE)]
    .map((match) => ({ text: match[0], position: match.index }))
    .filter((word) => isFrenchWord(word.text.toLowerCase()) && !isInFormula(word, text));
}

/** As `Ce` is in `Ce^x`. */
function isInFormula({ text: word, position }: Word, text: string): boolean {
  return word.length < MIN_WORD_LENGTH && /[\^²³ˣᵗⁿ⁻+*×/=]/.test(text.charAt(position + word.length));
}

function isFrenchWord(candidate: string): boolean {
  if (SHORT_WORDS.has(candidate)) return true;
  const remainder = candidate.replace(MATHS_WORD, '');
  return FRENCH_SPELLING.test(remainder) || remainder.replace(/['’x]/g, '').length >= MIN_WORD_LENGTH;
}
