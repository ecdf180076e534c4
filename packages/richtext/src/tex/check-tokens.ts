import { CHARACTERS, COMMANDS, ENVIRONMENTS } from './allowed.ts';
import { Refusal } from './refusal.ts';
import { readArgument, readOption } from './tokens.ts';

const MAX_SYMBOLS = 600;
const MAX_DEPTH = 24;
const MAX_COLUMNS = 30;
const MAX_CELLS = 300;
/** A column description is copied into each row. */
const MAX_COPIED_TOKENS = 1500;

const OPENERS = new Set(['{', '\\left', '\\begin']);
const CLOSERS = new Set(['}', '\\right', '\\end']);

/** Refuses whatever is unknown, or would be slow to typeset. A student can steer the tutor, so any TeX may be hostile. */
export function checkTokens(tokens: string[]): void {
  if (tokens.filter((token) => !' {}'.includes(token)).length > MAX_SYMBOLS) {
    throw new Refusal(`La formule dépasse ${MAX_SYMBOLS} symboles : coupe-la en plusieurs.`);
  }
  const { rows, columns } = measureGrid(tokens);
  if (rows * columns > MAX_CELLS) throw new Refusal(`Le tableau dépasse ${MAX_CELLS} cases.`);
  let depth = 0;
  let copied = 0;
  for (const [index, token] of tokens.entries()) {
    if (token.startsWith('\\') && !COMMANDS.has(token)) throw new Refusal(`La commande ${token} est inconnue.`);
    if (!/^[ -~]/.test(token) && !CHARACTERS.has(token)) {
      throw new Refusal(`Le caractère « ${token} » ne s’écrit pas dans une formule.`);
    }
    if (token === '\\begin') copied += rows * expandedLength(readEnvironment(tokens, index + 1).columns);
    if (CLOSERS.has(token)) depth--;
    if (OPENERS.has(token) && ++depth > MAX_DEPTH) {
      throw new Refusal(`La formule dépasse ${MAX_DEPTH} niveaux d’imbrication.`);
    }
  }
  if (copied > MAX_COPIED_TOKENS) throw new Refusal('La description des colonnes est trop longue.');
}

/** Short rows are padded to the longest, so that is the one that counts. */
function measureGrid(tokens: string[]): { rows: number; columns: number } {
  let rows = 1;
  let columns = 1;
  let widest = 1;
  for (const token of tokens) {
    if (token === '&') widest = Math.max(widest, ++columns);
    if (token !== '\\\\') continue;
    rows++;
    columns = 1;
  }
  return { rows, columns: widest };
}

/** Reads what follows `\begin`: a name and, for an array, its columns. */
export function readEnvironment(tokens: string[], from: number): { name: string; columns: string[]; end: number } {
  const argument = readArgument(tokens, from, '\\begin');
  const name = argument.tokens.join('');
  if (!ENVIRONMENTS.has(name)) throw new Refusal(`L’environnement ${name} est inconnu.`);
  if (name !== 'array') return { name, columns: [], end: argument.end };
  const next = tokens[argument.end] === ' ' ? argument.end + 1 : argument.end;
  const columns = readArgument(tokens, readOption(tokens, next)?.end ?? next, '\\begin{array}');
  if (columns.tokens.includes('\\begin')) throw new Refusal('La description des colonnes contient un tableau.');
  return { name, columns: columns.tokens, end: columns.end };
}

/** The length of a column description once each `*{3}{c|}` is written out. */
function expandedLength(columns: string[]): number {
  const star = columns.indexOf('*');
  if (star < 0) return columns.length;
  const count = readArgument(columns, star + 1, '*');
  const repeated = readArgument(columns, count.end, '*');
  const times = count.tokens.join('');
  if (!/^\d+$/.test(times) || Number(times) > MAX_COLUMNS) {
    throw new Refusal(`Un tableau a au plus ${MAX_COLUMNS} colonnes.`);
  }
  return star + Number(times) * expandedLength(repeated.tokens) + expandedLength(columns.slice(repeated.end));
}
