import type { Blank, CodeSpan, Inline, Piece, StyledText } from '@cahier/richtext/document';
import { inlineText } from '@cahier/richtext/plain-text';
import type { Blanks } from './blanks';

export type Part = StyledText | Blank | { type: 'piece'; piece: Piece } | { type: 'break' };

/** Parts that stay on one line, such as a formula and its comma. `spaced` when a space follows. */
export type Word = { parts: Part[]; spaced: boolean };

export function wordsOf(content: Inline[]): Word[] {
  const words: Word[] = [];
  let parts: Part[] = [];
  const endWord = (spaced: boolean) => {
    if (parts.length > 0) words.push({ parts, spaced });
    parts = [];
  };
  for (const inline of content) {
    const span: Exclude<Inline, string> = typeof inline === 'string' ? { type: 'text', text: inline } : inline;
    if (span.type === 'text' && !span.code) {
      for (const [index, text] of span.text.split(' ').entries()) {
        if (index > 0) endWord(true);
        if (text) parts.push({ ...span, text });
      }
    } else if (span.type === 'formula') {
      for (const [index, piece] of span.formula.pieces.entries()) {
        if (index > 0) endWord(false);
        parts.push({ type: 'piece', piece });
      }
    } else if (span.type === 'break') {
      endWord(false);
      words.push({ parts: [span], spaced: false });
    } else {
      parts.push(span);
    }
  }
  endWord(false);
  return words;
}

/** The text to read aloud, with what the student has put in its blanks. */
export function spokenText(content: (Inline | CodeSpan)[], blanks: Blanks | undefined): string {
  return inlineText(
    content.flatMap((span) => {
      const given = typeof span !== 'string' && span.type === 'blank' && blanks?.[span.name]?.text;
      return given ? [span, ` : ${given}`] : [span];
    }),
  );
}
