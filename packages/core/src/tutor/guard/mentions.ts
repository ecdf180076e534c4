import type { Chain } from '@cahier/maths/tex/split-chains';
import { fold } from '../../text/fold.ts';
import { findSpans, type Span } from '../../text/spans.ts';
import { chainsOf } from './notation.ts';
import { OPERATIONS_IN_WORDS } from './operations-in-words.ts';
import { markProseMaths } from './prose-maths.ts';

/** A piece of maths in a text, with its sentence. The prose is folded, and # stands for each other piece. */
export interface Mention {
  tex: string;
  chains: Chain[];
  before: string;
  after: string;
  /** The TeX of each # in `before`. */
  earlier: string[];
  /** It belongs to a worked example, whose letters and results are its own. */
  inExample: boolean;
}

/** Private-use characters, one for each piece, so that no rule about digits or letters can touch them. */
const FIRST_MARK = 0xe100;
const MARK = /[\ue100-\uf8ff]/g;
const OPERATIONS = OPERATIONS_IN_WORDS.map(([phrase, tex, firstOperand]) => ({
  phrase: new RegExp(phrase.replaceAll('#', MARK.source), 'g'),
  tex,
  firstOperand,
}));
const SENTENCE_END = /(?<=[.!?])\s+|(?<!:\s*)\n\s*\n/;
const OPENS_EXAMPLE =
  /exemple|\bimagin|\bprenons|\bsi (on|tu|j') ?avai|autres? (nombres|valeurs|fonction|cas)|voisin|analogue|similaire/;
const ENDS_EXAMPLE = /\b(ici|a toi|chez toi|ton (exercice|cas|tour|equation)|ta (question|fonction)|de meme|pareil)\b/;

export function readMentions(markdown: string): Mention[] {
  const pieces: string[] = [];
  const mark = (tex: string): string => String.fromCharCode(FIRST_MARK + pieces.push(tex) - 1);
  const texOf = (marker: string): string => pieces[marker.charCodeAt(0) - FIRST_MARK] ?? '';
  const prose = findSpans(markdown).reduceRight(
    (rest, span) => rest.slice(0, span.start) + piecesOf(span, markdown).map(mark).join(' ') + rest.slice(span.end),
    markdown,
  );

  const marked = OPERATIONS.reduce(
    (text, { phrase, tex, firstOperand }) =>
      text.replace(phrase, (match) => {
        const operands = (match.match(MARK) ?? []).map(texOf);
        if (firstOperand && !firstOperand.test(operands[0] ?? '')) return match;
        return mark(tex.replace(/#(\d)/g, (_, position) => operands[Number(position) - 1] ?? ''));
      }),
    markProseMaths(plainProse(prose), mark),
  );

  let inExample = false;
  return marked.split(SENTENCE_END).flatMap((sentence) => {
    const blanked = sentence.replace(MARK, '#');
    const wasInExample = inExample;
    const isExample = (text: string): boolean => OPENS_EXAMPLE.test(text) || (wasInExample && !ENDS_EXAMPLE.test(text));
    inExample = isExample(blanked);
    const marks = [...sentence.matchAll(MARK)];
    return marks.map(({ 0: marker, index }, rank) => ({
      tex: texOf(marker),
      chains: chainsOf(texOf(marker)),
      before: blanked.slice(0, index),
      after: blanked.slice(index + 1),
      earlier: marks.slice(0, rank).map(([other]) => texOf(other)),
      inExample: isExample(blanked.slice(0, index)),
    }));
  });
}

/** Folded, with plain apostrophes and spaces, and no emphasis. */
export function plainProse(prose: string): string {
  return fold(prose.replaceAll('≠', ' différent de '))
    .replaceAll('’', "'")
    .replaceAll('**', '')
    .replace(/[^\S\n]+/g, ' ');
}

function piecesOf({ kind, content, start, end }: Span, markdown: string): string[] {
  return kind === 'fence' ? markdown.slice(start, end).split('\n').slice(1, -1) : [content];
}
