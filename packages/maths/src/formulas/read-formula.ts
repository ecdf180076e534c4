import type { ReadErrorCode } from '../read/errors.ts';
import { MAX_LENGTH, readMaths } from '../read/read-maths.ts';
import type { Tree } from '../tree/tree.ts';
import { someNode } from '../tree/walk.ts';
import { FormulaError } from './errors.ts';

const WORD = '[A-Za-zÀ-ÖØ-öø-ÿ][\\wÀ-ÖØ-öø-ÿ]*';
const NAME = new RegExp(`^${WORD}$`);
const TEXT_OR_WORD = new RegExp(`"[^"]*"|${WORD}'*`, 'g');
const LAST_WORD = new RegExp(`(${WORD})?$`);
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
 */
export function readFormula(written: string): Tree {
  const text = written.length > MAX_LENGTH ? written : respell(written);
  const names = [...new Set(text.match(TEXT_OR_WORD))].filter((word) => !RESERVED.includes(word));
  const reading = readMaths(text, { names, functions: names });
  if (reading.ok && someNode(reading.tree, isPythonModulo))
    throw new FormulaError('% est un pourcentage. Un reste s’écrit mod(a ; b).');
  if (reading.ok) return reading.tree;
  const cause = CAUSES[reading.error.code] ?? `« ${reading.error.text} » est inattendu`;
  throw new FormulaError(`La formule « ${written.trim().slice(0, 80)} » est illisible : ${cause}.`);
}

const isPythonModulo = (node: Tree): boolean =>
  node.type === 'multiply' && node.implicit === true && node.left.type === 'percent';

/** `L[i]` becomes `element(L ; i)`, and a phone's curly prime a straight one. */
function respell(written: string): string {
  let text = '';
  /** Where the call or the group of each open bracket starts. */
  const starts: number[] = [];
  let lastClosed = 0;
  for (const [token] of written.matchAll(/"[^"]*"|[^]/g)) {
    if (token === '(' || token === '[') {
      const start = token === '[' && text.endsWith(')') ? lastClosed : text.search(LAST_WORD);
      const isIndex = token === '[' && start < text.length;
      text = isIndex ? `${text.slice(0, start)}element(${text.slice(start)};` : text + token;
      starts.push(start);
    } else if (token === ')' || token === ']') {
      lastClosed = starts.pop() ?? 0;
      text += text.startsWith('element(', lastClosed) ? ')' : token;
    } else text += token === '’' ? "'" : token;
  }
  return text;
}

export function readName(written: string): string {
  const name = written.trim();
  if (RESERVED.includes(name)) throw new FormulaError(`« ${name} » a déjà un sens : choisir un autre nom.`);
  if (!NAME.test(name))
    throw new FormulaError(`« ${name} » n’est pas un nom : une lettre, puis des lettres ou des chiffres.`);
  return name;
}
