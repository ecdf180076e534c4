import type { Conversion } from '@cahier/core/api/authoring';
import { AUTHORING_LIMITS } from '@cahier/core/authoring/limits';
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
import { findOpenBrace, isCommand, lineOf, OPEN_BRACE, parseLatex, tidyTex } from './parse.ts';
import { DEFINING_COMMANDS } from './vocabulary.ts';

const MAX_EXPANSION_DEPTH = 12;
/** TeX's own spacing commands take a length without braces, which the parser would leave as text. */
const UNBRACED_SPACE = /\\([hv])skip *(-?[\d.,]+ *(?:mm|cm|pt|em|ex))/g;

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
  const latex = pasted.normalize().replace(/\r\n?/g, '\n').replace(UNBRACED_SPACE, '\\$1space{$2}');
  const openLine = findOpenBrace(latex);
  if (openLine) return { text: '', problems: [{ line: openLine, message: OPEN_BRACE }] };

  const problems: Problem[] = [];
  const macroTable = createMacroTable(macros);
  const typeset = createTypesetter({ macros });
  const theorems: Context['theorems'] = new Map();
  const definitions: Context['definitions'] = new Map();
  let expandedCharacterCount = 0;

  /** `callStack` holds the macro calls that expanded to `source`, outermost first. */
  function createContext(source: string, callStack: Node[]): Context {
    const context: Context = {
      convert: (nodes) => convertNodes(nodes, context, typeset),
      convertExpansion(call, expansion) {
        expandedCharacterCount += expansion.length;
        const isTooLong = expandedCharacterCount > AUTHORING_LIMITS.latexCharacters;
        if (isTooLong || callStack.length === MAX_EXPANSION_DEPTH || findOpenBrace(expansion)) {
          context.report(call, 'Une macro s’appelle sans fin ou donne un texte trop long.');
          return '';
        }
        return createContext(expansion, [...callStack, call]).convert(parseLatex(expansion));
      },
      sourceOf: (node) =>
        node.position ? source.slice(node.position.start.offset, node.position.end.offset) : printRaw(node),
      report(node, message) {
        const line = lineOf(callStack[0] ?? node);
        if (!problems.some((known) => known.message === message && known.line === line))
          problems.push({ line, message });
      },
      isMacro: (name) => macroTable.has(`\\${name}`),
      theorems,
      definitions,
    };
    return context;
  }
  return { text: trimText(convertDocument(parseLatex(latex), createContext(latex, []))), problems };
}

/** A preamble prints nothing, so only its macros and theorem names are read. */
function convertDocument(nodes: Node[], context: Context): string {
  const document = nodes.find((node) => node.type === 'environment' && node.env === 'document');
  if (!document) return context.convert(nodes);
  const preamble = nodes.slice(0, nodes.indexOf(document));
  for (let node = preamble.shift(); node; node = preamble.shift()) {
    if (node.type === 'macro' && isCommand(node, 'newtheorem', ...DEFINING_COMMANDS))
      convertCommand(node, preamble, context);
  }
  return context.convert([document]);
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
      return /^eqnarray/.test(printRaw(node.env))
        ? convertFormula(node, context, typeset)
        : convertEnvironment(node, context);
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
    .replace(/\\begin\{eqnarray\*?\}/, '\\begin{array}{rcl}')
    .replace(/\\end\{eqnarray\*?\}/, '\\end{array}')
    .replace(/\\(begin|end)\{(equation|displaymath)\*?\}|\\label\{[^}]*\}|\\(nonumber|notag)\b/g, '');
  const tex = tidyTex(inner);
  if (!tex) return '';
  const result = typeset(tex, { display });
  if (!result.ok) context.report(node, result.error);
  return display ? asBlock(`$$${tex}$$`) : `$${tex}$`;
}
