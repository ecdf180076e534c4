import { overwrite } from '../read/phrases.ts';
import { findWords } from '../read/words.ts';

const SYNONYMS = [
  ['€', 'euro', 'eur'],
  ['°', 'degré', 'degre', 'deg'],
  ['°C', '°', 'degré'],
  ['%', 'pourcent', 'pour cent'],
  ['h', 'heure'],
  ['min', 'minute'],
  ['s', 'seconde'],
  ['mm', 'millimètre'],
  ['cm', 'centimètre'],
  ['m', 'mètre'],
  ['km', 'kilomètre'],
  ['g', 'gramme'],
  ['kg', 'kilogramme', 'kilo'],
  ['cm²', 'centimètres carré'],
  ['m²', 'mètres carré'],
  ['m³', 'mètres cube'],
  ['km/h', 'km.h-1', 'km.h⁻¹'],
  ['m/s', 'm.s-1', 'm.s⁻¹'],
  ['L', 'l', 'litre'],
  ['an', 'année'],
  ['rad', 'radian'],
  ['u.a', 'ua'],
];

const UNIT_SYMBOL =
  /^(°[CF]?|[kM]?€|[$£]|[mcdk]?m|[mk]?g|[mcdh]?[lL]|ha?|min|m?s|rad|deg|ans?|k?Wh?|u\.?[av]\.?)(\^?[23]|[²³])?([/.·].+)?$/;
const TEXT_AFTER_NUMBER = /(?<=[\d)π²³])\s*([a-zà-öø-ÿ°€$£][a-zà-öø-ÿ€'’\s/.·]*(\^?[23]|[²³]|⁻¹)?)\s*$/i;
const CONJUNCTION = /^(car|donc|puisque|alors)\b/i;
const EUROS = /^(€|euros?)$/i;
const PLURAL_NOUN = /^[a-zà-öø-ÿ]{3,}[sx]( [a-zà-öø-ÿ]{3,}[sx])?$/i;
/** Plural nouns that scale the number before them, or measure it in a unit that the question may not use. */
const SCALE_OR_MEASURE =
  /(i[èe]mes|aines|\b(mill\w+|cent\w+|demie?s|tiers|quarts|moitiés|doubles|triples|paires|carr[ée]s|cubes|pourcent\w+|points|deux|trois|six|dix|(néga|posi)tifs|factorielles)|m[èe]tres|grammes|kilos|tonnes|litres|ares|secondes|minutes|heures|jours|mois|mestres|ann[ée]es|siècles|degr[ée]s|radians|tours)( |$)/i;

/** The unit or the noun that follows the last number of `text`. */
export function findUnit(text: string): string | undefined {
  const unit = TEXT_AFTER_NUMBER.exec(text)?.[1]?.replace(/[\s.]+$/, '');
  return unit && (UNIT_SYMBOL.test(unit) || (findWords(unit)[0]?.position === 0 && !CONJUNCTION.test(unit)))
    ? unit
    : undefined;
}

/** Blanks out a unit that the question does not declare, if it cannot change the value: `12 €`, `18 élèves`. */
export function stripNeutralUnit(text: string): string {
  const unit = findUnit(text);
  const isNeutral = unit && (EUROS.test(unit) || (PLURAL_NOUN.test(unit) && !SCALE_OR_MEASURE.test(unit)));
  return isNeutral ? text.slice(0, text.lastIndexOf(unit)) : text;
}

/** Blanks out the unit at the end of an answer, however it is spelt: `cm²`, `cm^2`, `cm2`; `€`, `euros`. */
export function withoutUnit(text: string, unit: string): string {
  return overwrite(text, new RegExp(`${buildUnitPattern(unit)}(?=\\s*$)`));
}

/** Blanks out the unit after each value of a set, an interval or a tuple: `1 cm ; 2 cm`. */
export function stripRepeatedUnit(text: string, unit: string): string {
  return overwrite(text, new RegExp(`(?<=[\\d)]\\s*)${buildUnitPattern(unit)}(?=\\s*([;})[\\]]|(et|ou)\\b))`, 'g'));
}

function buildUnitPattern(unit: string): string {
  const singular = unit.trim().replace(/(..)[s.]$/, '$1');
  const spellings = SYNONYMS.find((group) => group.includes(singular)) ?? [singular];
  return `(${spellings.map(patternOf).join('|')})`;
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
