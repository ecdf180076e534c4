import { extractFormulas, restoreFormulas } from '@cahier/richtext/markdown/extract-formulas';

/** Keeps `2*3*4` from turning into italics. */
export function escapeEmphasis(text: string): string {
  return text.replace(/[*_`~]/g, '\\$&');
}

/** Keeps `- 3`, `> 0` or `@bon` at the start of a line from turning into a list, a quotation or a directive. */
export function escapeLineStarts(text: string): string {
  return text
    .replace(/^( *)([-+](?=\s|$)|[>#@]|---|:::|===)/gm, '$1\\$2')
    .replace(/^( *\d+)([.)])(?=\s|$)/gm, '$1\\$2');
}

/** Text from elsewhere, made to show as it was typed. Only its formulas are still read as such. */
export function escapeText(plain: string, { keepLineBreaks = false } = {}): string {
  const { text, formulas } = extractFormulas(plain, () => false);
  const escaped = escapeLineStarts(escapeEmphasis(text));
  return restoreFormulas(keepLineBreaks ? escaped.replace(/(?<=\S) *\n(?= *\S)/g, '\\\n') : escaped, formulas);
}
