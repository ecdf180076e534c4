import type { Conversion } from '@cahier/core/api/authoring';
import type { Problem } from '@cahier/core/content/source';
import type { Macros, Typeset } from '@cahier/richtext/document';
import { createMacroTable } from '@cahier/richtext/tex/expand-macros';
import { createTypesetter } from '@cahier/richtext/typeset';
import type { Node } from '@unified-latex/unified-latex-types';
import { printRaw } from '@unified-latex/unified-latex-util-print-raw';
import { escapeEmphasis, escapeLineStarts } from '../plain-text.ts';
import { convertCommand } from './commands.ts';
import { asBlock, type Context, trimText } from './context.ts';
import { convertEnvironment, convertListing } from './environments.ts';
import { findOpenBrace, lineOf, OPEN_BRACE, parseLatex, tidyTex } from './parse.ts';

const LIGATURES: Record<string, string> = {
  '---': '—',
  '--': '–',
  '``': '“',
  "''": '”',
  '<<': '«',
  '>>': '»',
  '~': '\u00A0',
  $: '\\$',
};

/** A LaTeX document, or a part of one, as the text of an item. Whatever is not carried over is listed. */
export function convertLatex({ latex: pasted, macros }: { latex: string; macros: Macros }): Conversion {
  const latex = pasted.normalize().replace(/\r\n?/g, '\n');
  const openLine = findOpenBrace(latex);
  if (openLine) return { text: '', problems: [{ line: openLine, message: OPEN_BRACE }] };

  const problems: Problem[] = [];
  const macroTable = createMacroTable(macros);
  const typeset = createTypesetter({ macros });
  const context: Context = {
    convert: (nodes) => convertNodes(nodes, context, typeset),
    sourceOf: (node) =>
      node.position ? latex.slice(node.position.start.offset, node.position.end.offset) : printRaw(node),
    report(node, message) {
      if (!problems.some((known) => known.message === message && known.line === lineOf(node)))
        problems.push({ line: lineOf(node), message });
    },
    isMacro: (name) => macroTable.has(`\\${name}`),
    theorems: new Map(),
  };
  return { text: trimText(context.convert(parseLatex(latex))), problems };
}

const isProse = (node?: Node) => node?.type === 'string' || node?.type === 'whitespace';

function convertNodes(nodes: Node[], context: Context, typeset: Typeset): string {
  const rest = [...nodes];
  const pieces: string[] = [];
  for (let node = rest.shift(); node; node = rest.shift()) {
    const previous = pieces.at(-1) ?? '';
    let piece = convertNode(node, rest, context, typeset);
    if (/[ \n]$/.test(previous)) piece = piece.replace(/^ +/, '');
    if (isProse(node) && /^$|\n$/.test(previous)) piece = escapeLineStarts(piece);
    // Two formulas that touch would read as the opening of a displayed one.
    if (previous.endsWith('$') && piece.startsWith('$')) piece = ` ${piece}`;
    if (piece) pieces.push(piece);
  }
  return pieces.join('');
}

function convertNode(node: Node, rest: Node[], context: Context, typeset: Typeset): string {
  switch (node.type) {
    case 'string':
    case 'whitespace': {
      const end = rest.findIndex((next) => !isProse(next));
      const run = [node, ...rest.splice(0, end < 0 ? rest.length : end)];
      const dollar = run.find((each) => printRaw(each) === '$');
      if (dollar) context.report(dollar, 'Une formule n’est pas refermée.');
      return escapeEmphasis(printRaw(run).replace(/---?|``|''|<<|>>|[~$]/g, (typed) => LIGATURES[typed] ?? typed));
    }
    case 'parbreak':
      return '\n\n';
    case 'comment':
      return node.leadingWhitespace ? ' ' : '';
    case 'root':
    case 'group':
      return context.convert(node.content);
    case 'macro':
      return convertCommand(node, rest, context);
    case 'environment':
      return convertEnvironment(node, context);
    case 'verbatim':
      return node.env === 'comment' ? '' : convertListing('texte', node, context);
    case 'verb':
      return `\`${node.content}\``;
    case 'inlinemath':
    case 'displaymath':
    case 'mathenv':
      return convertFormula(node, context, typeset);
  }
}

/** Formulas are copied from the source, so that they stay as their author knows them. */
function convertFormula(node: Node, context: Context, typeset: Typeset): string {
  const display = node.type !== 'inlinemath';
  const inner = context
    .sourceOf(node)
    .replace(display ? /^(\$\$|\\\[)|(\$\$|\\\])$/g : /^(\$|\\\()|(\$|\\\))$/g, '')
    .replace(/\\(begin|end)\{(equation|displaymath)\*?\}|\\label\{[^}]*\}|\\(nonumber|notag)\b/g, '');
  const tex = tidyTex(inner);
  if (!tex) return '';
  const result = typeset(tex, { display });
  if (!result.ok) context.report(node, result.error);
  return display ? asBlock(`$$${tex}$$`) : `$${tex}$`;
}
