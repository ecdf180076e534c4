import type { AbstractMmlTokenNode, MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';

const GROUPS = new Set(['math', 'inferredMrow', 'mrow', 'TeXAtom', 'mstyle', 'mpadded', 'mtd']);

export function isGroup(node: MmlNode): boolean {
  return GROUPS.has(node.kind);
}

/** Looks through the groups that braces and styles put around a single node. */
export function unwrap(node: MmlNode): MmlNode {
  const [only] = node.childNodes;
  return only && node.childNodes.length === 1 && isGroup(node) ? unwrap(only) : node;
}

/** The characters of a letter, a number, an operator or words. Empty for anything larger. */
export function symbolOf(node: MmlNode | undefined): string {
  const inner = node && unwrap(node);
  return inner?.isToken ? (inner as AbstractMmlTokenNode).getText() : '';
}
