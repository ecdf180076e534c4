import MarkdownIt, { type StateBlock, type Token } from 'markdown-it';

/** markdown-it's flat stream of block tokens, as a tree. */
export type Node = { token: Token; children: Node[] };

const parser = new MarkdownIt({ html: false, maxNesting: 20 });
parser.disable(['code', 'lheading', 'reference', 'link', 'autolink']);
parser.block.ruler.before('table', 'box_marker', readBoxMarker, { alt: ['paragraph', 'blockquote', 'list'] });

/**
 * A `:::` line becomes one token, and boxes.ts pairs them. The container plugins need longer markers around a nested
 * box, and have no divider such as `::: réponse`.
 */
function readBoxMarker(state: StateBlock, line: number, _endLine: number, silent: boolean): boolean {
  const start = (state.bMarks[line] ?? 0) + (state.tShift[line] ?? 0);
  if (!state.src.startsWith(':::', start)) return false;
  if (silent) return true;
  const token = state.push('box_marker', '', 0);
  token.info = state.src.slice(start, state.eMarks[line]).replace(/^:+/, '').trim();
  token.map = [line, line + 1];
  state.line = line + 1;
  return true;
}

export function parseBlocks(markdown: string): Node[] {
  const top: Node[] = [];
  const open = [top];
  for (const token of parser.parse(markdown, {})) {
    if (token.nesting === -1) {
      open.pop();
      continue;
    }
    const node: Node = { token, children: [] };
    open.at(-1)?.push(node);
    if (token.nesting === 1) open.push(node.children);
  }
  return top;
}

export function parseInline(markdown: string): Token[] {
  return parser.parseInline(markdown, {})[0]?.children ?? [];
}
