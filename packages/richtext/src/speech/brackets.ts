import { type MmlNode, TEXCLASS } from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import { isGroup, symbolOf } from './nodes.ts';

/** `closer` may carry scripts: in `(a+b)^2`, TeX puts the exponent on the bracket alone. */
export type Bracketed = { open: string; close: string; terms: Term[]; closer: MmlNode };

export type Term = MmlNode | Bracketed;

const BARS = new Set(['|', '‖']);
const SCRIPTED = new Set(['msub', 'msup', 'msubsup']);
/** MathJax's invisible « function application ». */
const APPLY = '\u2061';

export function isBracketed(term: Term): term is Bracketed {
  return 'closer' in term;
}

export function hasScripts(node: MmlNode): boolean {
  return SCRIPTED.has(node.kind);
}

/** The terms of a row, with what stands between matching brackets gathered into one. */
export function termsOf(nodes: MmlNode[]): Term[] {
  const terms: Term[] = [];
  const opened: { symbol: string; index: number }[] = [];
  for (const node of nodes.flatMap(audibleNodes)) {
    const bracket = (hasScripts(node) && node.childNodes[0]) || node;
    const symbol = symbolOf(bracket);
    const innermost = opened.at(-1);
    const side = sideOf(bracket, symbol, innermost?.symbol);
    if (side === 'close' && innermost) {
      const inside = terms.splice(innermost.index).slice(1);
      terms.push({ open: innermost.symbol, close: symbol, terms: inside, closer: node });
      opened.pop();
    } else {
      if (side === 'open') opened.push({ symbol, index: terms.length });
      terms.push(node);
    }
  }
  return terms;
}

function sideOf(node: MmlNode, symbol: string, innermost: string | undefined): 'open' | 'close' | undefined {
  if (BARS.has(symbol)) return symbol === innermost ? 'close' : 'open';
  if (!/^[()[\]{}⌊⌋⟨⟩]?$/.test(symbol) || (!symbol && node.kind !== 'mo')) return undefined;
  if (symbol === '(' || node.texClass === TEXCLASS.OPEN) return 'open';
  return symbol === ')' || node.texClass === TEXCLASS.CLOSE ? 'close' : undefined;
}

function audibleNodes(node: MmlNode): MmlNode[] {
  if (node.attributes.hasExplicit('data-blank')) return [node];
  if (node.kind === 'mspace' || node.kind === 'mphantom') return [];
  const symbol = symbolOf(node);
  if (symbol) return symbol === APPLY || !symbol.trim() ? [] : [node];
  return isGroup(node) ? node.childNodes.flatMap(audibleNodes) : [node];
}
