import { BOX_LABELS } from './box-labels.ts';
import type { Block, CodeSpan, Inline } from './document.ts';

/** The words of a document, one block a line. Formulas are spelled out and figures described. */
export function plainText(blocks: Block[]): string {
  return blocks.map(blockText).filter(Boolean).join('\n');
}

export function inlineText(content: (Inline | CodeSpan)[]): string {
  return content.map(spanText).join('');
}

function spanText(span: Inline | CodeSpan): string {
  if (typeof span === 'string') return span;
  switch (span.type) {
    case 'formula':
      return span.formula.speech;
    case 'blank':
      return `case ${span.name}`;
    case 'break':
      return '\n';
    default:
      return span.text;
  }
}

function blockText(block: Block): string {
  switch (block.type) {
    case 'paragraph':
    case 'heading':
      return inlineText(block.content);
    case 'formula':
      return block.formula.speech;
    case 'list':
      return plainText(block.items.flat());
    case 'table':
      return [block.head, ...block.rows].map((row) => row.map(inlineText).join(' ; ')).join('\n');
    case 'box':
      return `${BOX_LABELS[block.kind]}${block.title ? ` : ${inlineText(block.title)}` : ''}\n${plainText(block.blocks)}`;
    case 'reveal':
      return plainText([...block.question, ...block.answer]);
    case 'quote':
      return plainText(block.blocks);
    case 'listing':
      return block.lines.map(inlineText).join('\n');
    case 'figure':
      return block.figure.description;
    case 'image':
      return block.description;
    case 'rule':
      return '';
  }
}
