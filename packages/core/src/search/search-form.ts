import { fold } from '../text/fold.ts';

const WORD_CHARACTER = /^[a-z0-9α-ω]$/;

/**
 * Lower case with no accents, and a space for all that is not a letter or a digit; ² is 2 and ℝ is r. Each character
 * gives exactly one, so that a place found in the result is the same place in the text.
 */
export function searchForm(text: string): string {
  return text.replace(/[^a-z0-9 ]/g, (character) => {
    const folded = fold(character.normalize('NFKD'));
    return WORD_CHARACTER.test(folded) ? folded : ' ';
  });
}

/** One line, with accents joined to their letters and ligatures spelled out, as `searchForm` needs. */
export function tidy(text: string): string {
  return text.normalize('NFC').replace(/œ/g, 'oe').replace(/Œ/g, 'Oe').replace(/\s+/g, ' ').trim();
}
