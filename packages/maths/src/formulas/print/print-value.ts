import { toTex } from '../../print/to-tex.ts';
import { toText } from '../../print/to-text.ts';
import { variable } from '../../tree/build.ts';
import type { Tree } from '../../tree/tree.ts';
import { substitute, variablesOf } from '../../tree/walk.ts';
import { asTree, type Collection, type Value } from '../values.ts';
import { toPython } from './to-python.ts';

/** Where a value is printed. `notation` is what students type, and `prose` is French text in Markdown. */
export type Medium = 'tex' | 'notation' | 'python' | 'prose';
type Code = Exclude<Medium, 'prose'>;

const TEX_SIGNS = new Map([
  ['<=', '\\leqslant '],
  ['>=', '\\geqslant '],
  ['!=', '\\neq '],
  ['≈', '\\approx'],
]);

const LAYOUTS: Record<Code, Record<Collection['kind'], [open: string, separator: string, close: string]>> = {
  tex: {
    tuple: ['\\left(', '\\,;', '\\right)'],
    list: ['', '\\,;', ''],
    set: ['\\left\\{', '\\,;', '\\right\\}'],
    column: ['\\begin{pmatrix} ', ' \\\\ ', ' \\end{pmatrix}'],
  },
  notation: { tuple: ['(', ' ; ', ')'], list: ['', ' ; ', ''], set: ['{', ' ; ', '}'], column: ['(', ' ; ', ')'] },
  python: { tuple: ['(', ', ', ')'], list: ['[', ', ', ']'], set: ['[', ', ', ']'], column: ['(', ', ', ')'] },
};

const PRINTERS: Record<Code, (tree: Tree) => string> = { tex: toTex, notation: toAscii, python: toPython };
const FIRST_PRIVATE_CHARACTER = 0xe000;

export function printValue(value: Value, medium: Medium): string {
  if (value.kind === 'text') return printSign(value.text, medium);
  if (value.kind === 'boolean') {
    if (medium === 'python') return value.holds ? 'True' : 'False';
    const word = value.holds ? 'vrai' : 'faux';
    return medium === 'tex' ? `\\text{${word}}` : word;
  }
  if (medium === 'prose') return printProse(value);
  if ('items' in value) return printCollection(value, medium);
  const relation = value.kind === 'written' && value.relation ? `${printSign(value.relation, medium)} ` : '';
  return relation + printTree(asTree(value), medium);
}

function printSign(text: string, medium: Medium): string {
  return (medium === 'tex' && TEX_SIGNS.get(text)) || text;
}

function printProse(value: Value): string {
  if (value.kind === 'list') return value.items.map((item) => printValue(item, 'prose')).join(value.separator ?? ' ; ');
  const tex = printValue(value, 'tex');
  const plain = tex.replaceAll('\\,', '\u00a0').replace('{,}', ',').replace('-', '−');
  return /^−?[\d,\u00a0]+$/.test(plain) ? plain : `$${tex}$`;
}

function printCollection({ kind, items, separator }: Collection, medium: Code): string {
  const printed = items.map((item) => printValue(item, medium));
  if (separator !== undefined) return printed.join(separator);
  if (kind === 'set' && medium === 'tex' && items.length === 0) return '\\varnothing';
  const [open, between, close] = LAYOUTS[medium][kind];
  const quoted = printed.map((text, index) =>
    medium === 'python' && items[index]?.kind === 'text' ? `"${text}"` : text,
  );
  return open + quoted.join(between) + close;
}

/** The printers know only letters, so each quoted text passes through them as one private character. */
function printTree(tree: Tree, medium: Code): string {
  const texts = variablesOf(tree).filter((name) => name.startsWith('"'));
  if (texts.length === 0) return PRINTERS[medium](tree);
  const mark = (index: number): string => String.fromCharCode(FIRST_PRIVATE_CHARACTER + index);
  const marked = substitute(tree, Object.fromEntries(texts.map((text, index) => [text, variable(mark(index))])));
  return texts.reduce(
    (printed, text, index) => printed.split(mark(index)).join(text.slice(1, -1)),
    PRINTERS[medium](marked),
  );
}

/** As an author would type it, since claims and figures are read as well as answers. */
function toAscii(tree: Tree): string {
  return toText(tree)
    .replace(/π(?=\w)/g, 'pi ')
    .replaceAll('π', 'pi')
    .replaceAll(' × ', '*')
    .replaceAll('∞', 'inf');
}
