import { extractFormulas, restoreFormulas } from '@cahier/richtext/markdown/extract-formulas';

/** The first row is the head. */
export function writeTable(rows: string[][]): string {
  const width = Math.max(0, ...rows.map((row) => row.length));
  const writeRow = (cells: string[]) =>
    `| ${Array.from({ length: width }, (_, index) => writeCell(cells[index] ?? '')).join(' | ')} |`;
  const [head, ...body] = rows;
  return head ? [writeRow(head), `|${' --- |'.repeat(width)}`, ...body.map(writeRow)].join('\n') : '';
}

/** A cell holds one line, and a bar outside a formula would end it. */
function writeCell(cell: string): string {
  const { text, formulas } = extractFormulas(cell, () => false);
  return restoreFormulas(text.replaceAll('\\\n', ' ').replaceAll('|', '\\|'), formulas).replace(/\s+/g, ' ').trim();
}
