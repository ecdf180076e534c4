import type { Node } from '@unified-latex/unified-latex-types';
import type { Definition } from './definitions.ts';

/** What the conversion of one node needs of the whole. */
export interface Context {
  convert(nodes: Node[]): string;
  /** Converts `latex`, the expansion of the macro call `call`. Its problems are reported at the line of `call`. */
  convertExpansion(call: Node, latex: string): string;
  /** The node as it was typed. */
  sourceOf(node: Node): string;
  report(node: Node, message: string): void;
  isMacro(name: string): boolean;
  /** The printed name of each environment that a `\newtheorem` has declared so far. */
  theorems: Map<string, string>;
  /** The macros that the document has defined so far, by name. */
  definitions: Map<string, Definition>;
}

/** Trims a converted stretch, line breaks included: one that ends a paragraph would show as a backslash. */
export function trimText(text: string): string {
  return text
    .replace(/(?:\\\n *)+(?=\n|$)/g, '\n')
    .replace(/(?:\\\n *){2,}/g, '\n\n')
    .replace(/(?<=^|\n) *\\\n/g, '')
    .replace(/ *\n(?: *\n)+/g, '\n\n')
    .trim();
}

export function asBlock(text: string): string {
  return `\n\n${text}\n\n`;
}
