import type { Token } from 'markdown-it';
import type { Align, Block } from '../document.ts';
import { compileFigure, isFigureKind } from '../figures/compile-figure.ts';
import { type Marker, nestBoxes } from './boxes.ts';
import type { Context } from './context.ts';
import { restoreFormulas } from './extract-formulas.ts';
import { compileInlines, compileParagraph } from './inlines.ts';
import { keyword } from './keyword.ts';
import { compileListing } from './listings.ts';
import type { Node } from './parse.ts';

const LANGUAGES = new Map<string, 'python' | 'output' | 'plain'>([
  ['python', 'python'],
  ['py', 'python'],
  ['sortie', 'output'],
  ['texte', 'plain'],
  ['text', 'plain'],
  ['', 'plain'],
]);

export function compileBlocks(nodes: Node[], context: Context): Block[] {
  return nestBoxes(
    nodes.flatMap((node) => compileNode(node, context)),
    context,
  );
}

function compileNode(node: Node, context: Context): (Block | Marker)[] {
  const { token, children } = node;
  const line = context.lineOf(token);
  const items = () => children.map((item) => compileBlocks(item.children, context));
  switch (token.type) {
    case 'box_marker':
      return [{ type: 'marker', info: token.info, line }];
    case 'heading_open': {
      const level = token.tag === 'h1' ? 1 : token.tag === 'h2' ? 2 : 3;
      return [{ type: 'heading', level, content: compileInlines(inlineTokens(node), line, context) }];
    }
    case 'bullet_list_open':
      return [{ type: 'list', items: items() }];
    case 'ordered_list_open':
      return [{ type: 'list', start: Number(token.attrGet('start') ?? 1), items: items() }];
    case 'blockquote_open':
      return [{ type: 'quote', blocks: compileBlocks(children, context) }];
    case 'table_open':
      return [compileTable(node, context)];
    case 'fence':
      return [compileFence(token, line, context)];
    case 'hr':
      return [{ type: 'rule' }];
    default:
      return compileParagraph(inlineTokens(node), line, context);
  }
}

function inlineTokens({ children }: Node): Token[] {
  return children[0]?.token.children ?? [];
}

function compileTable(table: Node, context: Context): Block {
  const lines = table.children.flatMap((section) => section.children);
  const [head = [], ...rows] = lines.map((row) =>
    row.children.map((cell) => compileInlines(inlineTokens(cell), context.lineOf(row.token), context)),
  );
  return { type: 'table', align: lines[0]?.children.map(alignOf) ?? [], head, rows };
}

/** Tables of values are the common case, so cells are centred unless told otherwise. */
function alignOf({ token }: Node): Align {
  const style = token.attrGet('style');
  if (style === 'text-align:left') return 'left';
  return style === 'text-align:right' ? 'right' : 'center';
}

function compileFence(token: Token, line: number, context: Context): Block {
  // An oddly indented fence may have been taken for text, and have lost its formulas.
  const content = restoreFormulas(token.content, context.formulas);
  const [name = ''] = token.info.trim().split(/\s/);
  const language = LANGUAGES.get(keyword(name));
  if (isFigureKind(name)) {
    const { figure, problems } = compileFigure(name, content, context.typeset);
    // An empty block has no line of its own, so its problem goes on the opening fence.
    for (const problem of problems) context.report(content ? line + problem.line : line, problem.message);
    if (figure) return { type: 'figure', figure };
  } else if (!language) {
    context.report(line, `Le bloc « ${name} » est inconnu : ce n’est ni python, ni sortie, ni une figure.`);
  }
  return { type: 'listing', language: language ?? 'plain', lines: compileListing(content, language === 'python') };
}
