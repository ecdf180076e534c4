import type { Token } from 'markdown-it';
import { BLANK } from '../blanks.ts';
import type { Block, Inline, StyledText } from '../document.ts';
import { inlineText } from '../plain-text.ts';
import type { Context } from './context.ts';
import { type FormulaSource, MARKER } from './extract-formulas.ts';
import { applyFrenchTypography } from './typography.ts';

/** Displayed formulas and images are typed inside a paragraph, and interrupt it. */
type Part = Inline | { type: 'block'; block: Extract<Block, { type: 'formula' | 'image' }> };
type Style = Pick<StyledText, 'bold' | 'italic' | 'code'>;

const EMBEDDED = new RegExp(`${MARKER.source}|${BLANK.source}`, 'g');
const IMAGE_ADDRESS = /^image:([\w.-]+)$/;

export function compileParagraph(tokens: Token[], line: number, context: Context): Block[] {
  const blocks: Block[] = [];
  let pending: Inline[] = [];
  const endParagraph = () => {
    const content = tidy(pending);
    // The full stop after a displayed formula would sit alone on its line.
    const isStrayStop = blocks.length > 0 && content.length === 1 && (content[0] === '.' || content[0] === ',');
    if (content.length > 0 && !isStrayStop) blocks.push({ type: 'paragraph', content });
    pending = [];
  };
  for (const part of partsOf(tokens, line, context)) {
    if (typeof part === 'string' || part.type !== 'block') {
      pending.push(part);
    } else {
      endParagraph();
      blocks.push(part.block);
    }
  }
  endParagraph();
  return blocks;
}

/** For a heading, a title or a cell, which hold no blocks. */
export function compileInlines(tokens: Token[], line: number, context: Context): Inline[] {
  const content = partsOf(tokens, line, context).map((part) => {
    if (typeof part === 'string' || part.type !== 'block') return part;
    if (part.block.type === 'formula') return part.block;
    context.report(line, 'Une image ne se place ni dans un titre ni dans un tableau.');
    return part.block.description;
  });
  return tidy(content);
}

function partsOf(tokens: Token[], line: number, context: Context): Part[] {
  const depth = { strong: 0, em: 0 };
  return tokens.flatMap((token): Part[] => {
    if (token.tag === 'strong' || token.tag === 'em') {
      depth[token.tag] += token.nesting;
      return [];
    }
    if (token.type === 'hardbreak') return [{ type: 'break' }];
    if (token.type === 'image') return [imageOf(token, line, context)];
    const style: Style = {
      ...(depth.strong > 0 && { bold: true }),
      ...(depth.em > 0 && { italic: true }),
      ...(token.type === 'code_inline' && { code: true }),
    };
    return splitText(token.type === 'softbreak' ? ' ' : token.content, style, context);
  });
}

function splitText(text: string, style: Style, context: Context): Part[] {
  const parts: Part[] = [];
  let position = 0;
  for (const match of text.matchAll(EMBEDDED)) {
    const [whole, formulaIndex, name = ''] = match;
    const source = context.formulas[Number(formulaIndex)];
    parts.push(styled(text.slice(position, match.index), style));
    parts.push(source ? formulaOf(source, context) : { type: 'blank', name });
    position = match.index + whole.length;
  }
  return [...parts, styled(text.slice(position), style)];
}

function styled(typed: string, style: Style): Inline {
  const text = style.code ? typed : applyFrenchTypography(typed);
  return text && Object.keys(style).length > 0 ? { type: 'text', text, ...style } : text;
}

function formulaOf({ tex, display, line }: FormulaSource, context: Context): Part {
  const result = context.typeset(tex, { display });
  if (!result.ok) {
    context.report(line, result.error);
    return tex.replace(/\s+/g, ' ').trim();
  }
  const formula = { type: 'formula', formula: result.formula } as const;
  return display ? { type: 'block', block: formula } : formula;
}

function imageOf(token: Token, line: number, context: Context): Part {
  const description = inlineText(compileInlines(token.children ?? [], line, context));
  const id = IMAGE_ADDRESS.exec(String(token.attrGet('src')))?.[1];
  if (id && description) return { type: 'block', block: { type: 'image', id, description } };
  context.report(line, 'Une image s’écrit ![description](image:identifiant), avec sa description.');
  return description;
}

/** Joins neighbouring strings, and drops the space at both ends. */
function tidy(content: Inline[]): Inline[] {
  const joined: Inline[] = [];
  for (const inline of content) {
    const last = joined.at(-1);
    if (typeof inline === 'string' && typeof last === 'string') joined[joined.length - 1] = last + inline;
    else joined.push(inline);
  }
  return joined
    .map((inline, index) => {
      if (typeof inline !== 'string') return inline;
      const text = (index === 0 ? inline.trimStart() : inline).replace(/[ \t]+/g, ' ');
      return index === joined.length - 1 ? text.trimEnd() : text;
    })
    .filter((inline) => inline !== '');
}
