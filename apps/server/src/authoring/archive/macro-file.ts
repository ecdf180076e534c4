import { arityOf } from '@cahier/core/authoring/macros';
import type { Macros } from '@cahier/richtext/document';

export const MACRO_FILE = 'macros.tex';

/** Lines that LaTeX, and the macro table of another server, can take. */
export function writeDefinitions(macros: Macros): string {
  return Object.entries(macros)
    .map(([name, body]) => `\\newcommand{\\${name}}[${arityOf(body)}]{${body}}\n`)
    .join('');
}
