import type { Token } from 'markdown-it';
import type { Typeset } from '../document.ts';
import type { FormulaSource } from './extract-formulas.ts';

/** What the parts of one compile share. */
export type Context = {
  formulas: FormulaSource[];
  /** Also adds the formula's glyphs to the document. */
  typeset: Typeset;
  /** The source line on which a block starts. */
  lineOf: (token: Token) => number;
  report: (line: number, message: string) => void;
};
