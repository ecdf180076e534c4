import { overwrite } from '../read/phrases.ts';

const SYNONYMS = [
  ['€', 'euro', 'eur'],
  ['°', 'degré', 'degre', 'deg'],
  ['°C', '°', 'degré'],
  ['%', 'pourcent', 'pour cent'],
  ['h', 'heure'],
  ['min', 'minute'],
  ['s', 'seconde'],
  ['m', 'mètre'],
  ['L', 'l', 'litre'],
  ['an', 'année'],
  ['rad', 'radian'],
  ['u.a', 'ua'],
];

/** Blanks out the unit at the end of an answer, however it is spelt: `cm²`, `cm^2`, `cm2`; `€`, `euros`. */
export function withoutUnit(text: string, unit: string): string {
  const singular = unit.trim().replace(/(..)[s.]$/, '$1');
  const spellings = SYNONYMS.find((group) => group.includes(singular)) ?? [singular];
  return overwrite(text, new RegExp(`(${spellings.map(patternOf).join('|')})(?=\\s*$)`));
}

function patternOf(spelling: string): string {
  const pattern = spelling
    .replace(/\^?2/g, '²')
    .replace(/\^?3/g, '³')
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
    .replace(/²/g, '(?:²|\\^?2|\\^\\(2\\))')
    .replace(/³/g, '(?:³|\\^?3|\\^\\(3\\))');
  return spelling.length > 1 ? `${pattern}s?` : pattern;
}
