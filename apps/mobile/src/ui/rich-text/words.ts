import type { Blank, CodeSpan, Inline, Piece, StyledText } from '@cahier/richtext/document';
import { inlineText } from '@cahier/richtext/plain-text';
import type { Blanks } from './blanks';
import { type Look, pixelsPerUnit } from './look';
import { widthOf } from './wrap-pieces';

export type Part = StyledText | Blank | { type: 'pieces'; pieces: Piece[] } | { type: 'break' };

/** Parts that stay on one line, such as a formula and its comma. `spaced` when a space follows. */
export type Word = { parts: Part[]; spaced: boolean };

/** A formula that takes at most this share of a line moves to the next line whole, instead of breaking. */
const MAX_UNBROKEN_SHARE = 0.75;

export function wordsOf(content: Inline[], look: Look): Word[] {
  // A table cell has no known width, so its formulas keep all their break points.
  const maxUnbrokenWidth = Number.isFinite(look.room) ? (MAX_UNBROKEN_SHARE * look.room) / pixelsPerUnit(look) : 0;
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
      const { pieces } = span.formula;
      const groups = widthOf(pieces) <= maxUnbrokenWidth ? [pieces] : pieces.map((piece) => [piece]);
      for (const [index, group] of groups.entries()) {
        if (index > 0) endWord(false);
        parts.push({ type: 'pieces', pieces: group });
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
