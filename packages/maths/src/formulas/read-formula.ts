import type { ReadErrorCode } from '../read/errors.ts';
import { readMaths } from '../read/read-maths.ts';
import type { Tree } from '../tree/tree.ts';
import { FormulaError } from './errors.ts';

const WORD = '[A-Za-zÀ-ÖØ-öø-ÿ][\\wÀ-ÖØ-öø-ÿ]*';
const NAME = new RegExp(`^${WORD}$`);
const TEXT_OR_WORD = new RegExp(`"[^"]*"|${WORD}'*`, 'g');
const TEXT_OR_INDEX = new RegExp(`"[^"]*"|(${WORD})\\[|\\]\\[|\\]|’`, 'g');
const RESPELLINGS = new Map([
  ['][', ';'],
  [']', ')'],
  ['’', "'"],
]);
/** Left to the reader, which gives them their usual meaning. */
const RESERVED = ['e', 'pi', 'inf', 'et', 'ou'];

const CAUSES: Partial<Record<ReadErrorCode, string>> = {
  empty: 'elle est vide',
  tooLong: 'elle est trop longue',
  tooDeep: 'elle a trop de parenthèses imbriquées',
  strayComma: 'les valeurs se séparent par un point-virgule',
  missingOperand: 'il manque une valeur',
  missingOperator: 'il manque une opération',
  unclosedBracket: 'une parenthèse n’est pas refermée',
};

/**
 * Reads an author's formula with the students' reader, by declaring each of its words and quoted texts as a name.
 * `L[i]` becomes `element(L ; i)`.
 */
export function readFormula(written: string): Tree {
  const text = written.replace(TEXT_OR_INDEX, (match, name?: string) =>
    name ? `element(${name};` : (RESPELLINGS.get(match) ?? match),
  );
  const names = [...new Set(text.match(TEXT_OR_WORD))].filter((word) => !RESERVED.includes(word));
  const reading = readMaths(text, { names, functions: names });
  if (reading.ok) return reading.tree;
  const cause = CAUSES[reading.error.code] ?? `« ${reading.error.text} » est inattendu`;
  throw new FormulaError(`La formule « ${written.trim().slice(0, 80)} » est illisible : ${cause}.`);
}

export function readName(written: string): string {
  const name = written.trim();
  if (RESERVED.includes(name)) throw new FormulaError(`« ${name} » a déjà un sens : choisir un autre nom.`);
  if (!NAME.test(name))
    throw new FormulaError(`« ${name} » n’est pas un nom : une lettre, puis des lettres ou des chiffres.`);
  return name;
}
