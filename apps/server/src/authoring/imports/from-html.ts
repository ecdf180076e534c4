import TurndownService from 'turndown';
import { writeTable } from '../markdown-table.ts';
import { escapeText } from '../plain-text.ts';

const UNCONVERTIBLE: [RegExp, string][] = [
  [/<(img|svg)\b/i, 'Les images ne s’importent pas : la retirer, puis l’ajouter dans la console.'],
  [/<(audio|video|iframe|object|embed|script)\b|\[sound:/i, 'Les sons, les vidéos et les scripts ne s’importent pas.'],
  [/<math\b/i, 'Les formules MathML ne s’importent pas : les écrire en LaTeX.'],
];

const FORMULA = /\\\([^]*?\\\)|\\\[[^]*?\\\]|\$\$[^$]+\$\$/g;
const LAYOUT_TAG = /<\/?(br|div|p|span)(\s[^<>]*=[^<>]*|\s*\/?)>/gi;
/** A `<` that opens neither a comment nor a tag whose attributes all have values, as in `0<x et x>1`. */
const LESS_THAN = /<(?!!--|\/?[a-z][\w:-]*(\s+[\w:-]+=("[^"]*"|'[^']*'|[^\s<>]+))*\s*\/?>)/gi;

// Control characters that no text holds, to carry a table's shape up from its cells.
const END_OF_CELL = '\u001F';
const END_OF_ROW = '\u001E';

const converter = new TurndownService({ headingStyle: 'atx', codeBlockStyle: 'fenced', emDelimiter: '*', br: '\\' })
  .remove('style')
  .addRule('link', { filter: 'a', replacement: (content) => content })
  .addRule('power', { filter: 'sup', replacement: (content) => `\\({}^{${content}}\\)` })
  .addRule('index', { filter: 'sub', replacement: (content) => `\\({}_{${content}}\\)` })
  .addRule('cell', { filter: ['td', 'th'], replacement: (content) => content + END_OF_CELL })
  .addRule('row', { filter: 'tr', replacement: (content) => content + END_OF_ROW })
  .addRule('table', {
    filter: 'table',
    replacement(content) {
      const rows = content.split(END_OF_ROW).slice(0, -1);
      return `\n\n${writeTable(rows.map((row) => row.split(END_OF_CELL).slice(0, -1)))}\n\n`;
    },
  });
converter.escape = escapeText;

/** The HTML of Anki and Moodle, as Markdown. What would be lost is added to `faults`. */
export function fromHtml(html: string, faults: string[]): string {
  for (const [pattern, fault] of UNCONVERTIBLE) {
    if (pattern.test(html) && !faults.includes(fault)) faults.push(fault);
  }
  const normalised = html
    // A tag inside a formula would split it into text nodes, each escaped as prose.
    .replace(FORMULA, (formula) => formula.replace(LAYOUT_TAG, ' '))
    .replace(LESS_THAN, '&lt;')
    // Editors end a paragraph with a <br>, whose backslash would show.
    .replace(/(?:<br\s*\/?>\s*)+(?=<\/(?:p|div|li|td|th)>|$)/gi, '');
  return converter.turndown(normalised).trim();
}
