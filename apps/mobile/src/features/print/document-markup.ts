import { BOX_LABELS } from '@cahier/richtext/box-labels';
import type { Block, CodeSpan, Document, Inline } from '@cahier/richtext/document';
import { figureMarkup, formulaMarkup } from './drawings';
import { type Content, tag } from './markup';

type InlineFormula = Extract<Inline, { type: 'formula' }>;

const LEADING_PUNCTUATION = /^[\u00A0\u202F.,;:!?)»]*/;

/** On paper nothing folds: proofs and the answers of questions are printed open. */
export function documentMarkup(document: Document | undefined): Content {
  return document?.blocks.map((block) => blockMarkup(block, document));
}

function blockMarkup(block: Block, document: Document): Content {
  const blocks = (inner: Block[]) => documentMarkup({ ...document, blocks: inner });
  const inlines = (content: Inline[]) => renderInlines(content, document);
  switch (block.type) {
    case 'paragraph':
      return tag('p', {}, inlines(block.content));
    case 'heading':
      return tag(block.level < 3 ? 'h3' : 'h4', {}, inlines(block.content));
    case 'formula':
      return tag('p', { class: 'displayed' }, formulaMarkup(block.formula, document.glyphs));
    case 'list': {
      const items = block.items.map((item) => tag('li', {}, blocks(item)));
      return tag(block.start === undefined ? 'ul' : 'ol', { start: block.start }, items);
    }
    case 'table': {
      const row = (cell: string, cells: Inline[][]) =>
        tag('tr', {}, ...cells.map((content, column) => tag(cell, { align: block.align[column] }, inlines(content))));
      return tag('table', {}, row('th', block.head), ...block.rows.map((cells) => row('td', cells)));
    }
    case 'box': {
      const label = tag('h4', {}, BOX_LABELS[block.kind], block.title && [' — ', inlines(block.title)]);
      return tag('aside', {}, label, blocks(block.blocks));
    }
    case 'reveal':
      return tag('aside', {}, blocks(block.question), tag('blockquote', {}, blocks(block.answer)));
    case 'quote':
      return tag('blockquote', {}, blocks(block.blocks));
    case 'listing':
      return tag('pre', {}, ...block.lines.map((spans) => [spans.map(codeMarkup), '\n']));
    case 'figure':
      return figureMarkup(block.figure, document.glyphs);
    case 'image':
      return tag('figure', {}, tag('img', { src: document.images?.[block.id]?.uri, alt: block.description }));
    case 'rule':
      return tag('hr', {});
  }
}

/** Browsers may break a line after any drawing, so the punctuation that follows a formula is moved into it. */
function renderInlines(inlines: Inline[], { glyphs }: Document): Content {
  return inlines.map((inline, index) => {
    if (isFormula(inline)) return formulaMarkup(inline.formula, glyphs, getLeadingPunctuation(inlines[index + 1]));
    if (typeof inline === 'string' && isFormula(inlines[index - 1])) return inline.replace(LEADING_PUNCTUATION, '');
    return inlineMarkup(inline);
  });
}

function isFormula(inline: Inline | undefined): inline is InlineFormula {
  return typeof inline === 'object' && inline.type === 'formula';
}

function getLeadingPunctuation(inline: Inline | undefined): string | undefined {
  return typeof inline === 'string' ? LEADING_PUNCTUATION.exec(inline)?.[0] : undefined;
}

function inlineMarkup(inline: Exclude<Inline, InlineFormula>): Content {
  if (typeof inline === 'string' || inline.type === 'blank') return codeMarkup(inline);
  if (inline.type === 'break') return tag('br', {});
  const styles = (['bold', 'italic', 'code'] as const).filter((style) => inline[style]);
  return tag('span', { class: styles.join(' ') }, inline.text);
}

function codeMarkup(span: CodeSpan): Content {
  if (typeof span === 'string') return span;
  if (span.type === 'blank') return tag('span', { class: 'blank' }, span.name);
  return span.type === 'keyword' ? tag('b', {}, span.text) : span.text;
}
