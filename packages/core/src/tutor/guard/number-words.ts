const SMALL = 'zero un deux trois quatre cinq six sept huit neuf dix onze douze treize quatorze quinze seize'.split(
  ' ',
);
const TENS = 'vingt trente quarante cinquante soixante'.split(' ');
const VALUES = new Map([
  ...SMALL.map((word, value) => [word, value] as const),
  ...TENS.map((word, index) => [word, 20 + 10 * index] as const),
  ['cent', 100],
  ['mille', 1000],
]);
const DENOMINATORS = new Map([
  ...[...VALUES].map(([word, value]) => [`${word.replace(/e$/, '')}ieme`, value] as const),
  ...Object.entries({ demi: 2, tier: 3, quart: 4, cinquieme: 5, neuvieme: 9 }),
]);

const WORD = `(?:${[...VALUES.keys()].join('|')}|vingts|cents)\\b`;
const NUMBER = new RegExp(`\\b${WORD}(?:(?:[ -]|(?<=vingt|nte)[ -]et[ -](?=un|onze))${WORD})*`, 'g');
const FRACTION = new RegExp(`\\b(\\d+|un) (${[...DENOMINATORS.keys()].join('|')})s?\\b(?!-)`, 'g');
/** Before anything else, "un" is an article. */
const AFTER_ONE = /^\s*($|[.,;:!?)]|(et|ou|sur|plus|moins|virgule|exclus?|inclus)\b)/;

/** Writes the French numbers of a folded text in digits: "soixante-douze", "trois quarts", "deux virgule cinq". */
export function inDigits(folded: string): string {
  return folded
    .replace(/ pour ?cent\b/g, ' %')
    .replace(NUMBER, (words, offset: number, text: string) => {
      const isArticle = words === 'un' && (text[offset - 1] === "'" || !AFTER_ONE.test(text.slice(offset + 2)));
      return isArticle ? words : String(valueOf(words));
    })
    .replace(FRACTION, (_, count: string, part: string) => `${count === 'un' ? 1 : count}/${DENOMINATORS.get(part)}`)
    .replace(/(\d) virgule (?=\d)/g, '$1,');
}

function valueOf(words: string): number {
  return words.split(/[ -]/).reduce((total, word) => {
    const value = VALUES.get(word) ?? VALUES.get(word.slice(0, -1)) ?? 0;
    const multiplies = value >= 100 || (value === 20 && total % 100 === 4);
    const count = multiplies ? total % Math.max(value, 100) : 0;
    return total - count + (count || 1) * value;
  }, 0);
}
