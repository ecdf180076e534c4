import type { Problem } from '../document.ts';

export type FormulaSource = { tex: string; display: boolean; line: number; typed: string };

export type Extraction = {
  /** The Markdown, with a marker in place of each formula. */
  text: string;
  formulas: FormulaSource[];
  /** The source's line, from 1, for each line of `text`, from 0. */
  lines: number[];
  problems: Problem[];
};

/** Two private-use characters around an index into `formulas`. */
export const MARKER = /\uE000(\d+)\uE001/;

const oneOf = (...patterns: RegExp[]) => new RegExp(patterns.map((pattern) => pattern.source).join('|'), 'gm');

// A formula stops at an empty line, so that a forgotten delimiter spoils one paragraph at most.
const SPANS = oneOf(
  /^[ >]*(?:(?:[-*+]|\d+[.)]) +)?(```+|~~~+(?!~))[^`\n]*$[^]*?(?:^[ >]*\1[`~]* *$|(?![^]))/,
  /``[^\n]+?``|`[^`\n]+`/,
  /\$\$((?:\\[^]|[^\\$\n]|\$(?!\$)|\n(?! *\n))+)\$\$/,
  /\\\[((?:\\[^[\]]|[^\\\n]|\n(?! *\n))+)\\\]/,
  /\$((?:\\[^]|[^\\$\n]|\n(?! *(?:\n|:::)))+)\$/,
  /\\\(((?:\\[^()]|[^\\\n]|\n(?! *\n))+)\\\)/,
  /(\\[a-zA-Z]+)(?:(?:\[[^[\]\n]*\])?(?:\{(?:[^{}\n]|\{[^{}\n]*\})*\})+)?/,
  /(\$\$?|\\[([])/,
  /\\[^\n]|\n/,
);

/**
 * Takes the formulas out before Markdown is parsed. Otherwise the bars of `$|x|$` would split a table's cell, and a
 * line of a formula that starts with a minus would open a list.
 */
export function extractFormulas(markdown: string, isMacro: (command: string) => boolean): Extraction {
  const formulas: FormulaSource[] = [];
  const problems: Problem[] = [];
  const lines = [1];
  let line = 1;

  const replace = (span: string, ...groups: (string | undefined)[]): string => {
    const [, dollars, brackets, dollar, parentheses, command, unclosed] = groups;
    const displayed = dollars ?? brackets;
    const tex = displayed ?? dollar ?? parentheses ?? (command && isMacro(command) ? span : undefined);
    const lineBreaks = span.split('\n').length - 1;
    if (tex !== undefined) {
      formulas.push({ tex, display: displayed !== undefined, line, typed: span });
      line += lineBreaks;
      return `\uE000${formulas.length - 1}\uE001`;
    }
    if (command) problems.push({ line, message: `La commande ${command} doit être dans une formule, entre deux $.` });
    if (unclosed) problems.push({ line, message: `La formule ouverte par ${unclosed} n’est pas refermée.` });
    for (let count = 0; count < lineBreaks; count++) lines.push(++line);
    return span;
  };

  const clean = markdown
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(/[\uE000\uE001\uFEFF]/g, '');
  return { text: clean.replace(SPANS, replace), formulas, lines, problems };
}

export function restoreFormulas(text: string, formulas: FormulaSource[]): string {
  return text.replace(new RegExp(MARKER, 'g'), (_marker, index) => formulas[Number(index)]?.typed ?? '');
}
