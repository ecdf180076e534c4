import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { TEXCLASS } from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import { UNITS_PER_EM } from '../formula-path.ts';
import { symbolOf } from '../speech/nodes.ts';
import { type Context, enter, ROOT_CONTEXT } from './flatten.ts';
import type { Box } from './mathjax.ts';

/** One of the things that stand side by side on a formula's baseline. A line never breaks inside one. */
export type Atom = {
  role:
    | 'space'
    | 'quad'
    | 'words'
    | 'link'
    | 'relation'
    | 'punctuation'
    | 'sum'
    | 'product'
    | 'open'
    | 'close'
    | 'other';
  left: number;
  right: number;
  ascent: number;
  depth: number;
  element: LiteElement;
  context: Context;
};

/** `\displaystyle` and `\color` wrap all that follows them, and must not keep it from breaking. */
const TRANSPARENT = new Set(['math', 'inferredMrow', 'mstyle']);

export function atomsOf(box: Box, context: Context = ROOT_CONTEXT): Atom[] {
  const [element] = box.dom;
  if (!element) return [];
  // An inferred row shares its parent's element.
  const inner = box.node.isInferred ? context : enter(element, context);
  if (TRANSPARENT.has(box.node.kind)) return box.childNodes.flatMap((child) => atomsOf(child, inner));
  const { w, h, d, scale } = box.getOuterBBox();
  const units = scale * UNITS_PER_EM;
  const left = inner.frame.x;
  return [
    { role: roleOf(box, w), left, right: left + w * units, ascent: h * units, depth: d * units, element, context },
  ];
}

function roleOf({ node }: Box, widthEm: number): Atom['role'] {
  const symbol = symbolOf(node);
  if (node.kind === 'mspace' && !node.attributes.hasExplicit('height')) return widthEm >= 1 ? 'quad' : 'space';
  if (node.kind === 'mtext' && /\s|../.test(symbol)) return symbol.trim() ? 'words' : 'space';
  switch (node.texClass) {
    case TEXCLASS.REL:
      return /[⇔⟺⇒⟹]/.test(symbol) ? 'link' : 'relation';
    case TEXCLASS.BIN:
      return /[+−∪]/.test(symbol) ? 'sum' : 'product';
    case TEXCLASS.PUNCT:
      return 'punctuation';
    case TEXCLASS.OPEN:
      return 'open';
    case TEXCLASS.CLOSE:
      return symbol === '!' ? 'other' : 'close';
    default:
      return 'other';
  }
}
