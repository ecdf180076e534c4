import type { Medium } from '@cahier/maths/formulas/print/print-value';
import { type Directive, splitDirectives } from '../content/body/directives.ts';
import { findSpans, type Span } from '../text/spans.ts';
import type { TextLine } from './template.ts';

/** The directive that a line belongs to, and how each of its placeholders is to be printed. */
export interface Setting {
  directive?: Directive;
  media: Medium[];
}

const STAND_IN = '\uFFFC';

/** Reads the kept lines with a stand-in for each placeholder, since a formula or a block may span several. */
export function settingsOf(lines: TextLine[]): Setting[] {
  const skeleton = lines.map(({ pieces }) => pieces.join(STAND_IN)).join('\n');
  const starts = new Map(splitDirectives(skeleton, []).directives.map((directive) => [directive.line, directive]));
  const spans = findSpans(skeleton);
  let directive: Directive | undefined;
  let answerMedium: Medium = 'notation';
  let offset = 0;

  return lines.map(({ pieces }, index) => {
    const started = starts.get(index + 1);
    directive = started ?? directive;
    if (started?.name === 'answer' || started?.name === 'blank') {
      answerMedium = /^(\S+\s+)?python\s*[:,]/i.test(started.content.text) ? 'python' : 'notation';
    }
    const lineStart = offset;
    const ends = pieces.map((piece) => (offset += piece.length + 1) - 1);
    const media = ends.slice(0, -1).map((position) => {
      const before = skeleton.slice(lineStart, position);
      const isGivenAnswer = started?.name === 'mistake' && !/\s:\s/.test(before);
      if (isGivenAnswer || directive?.name === 'answer' || directive?.name === 'blank') return answerMedium;
      if (directive?.name === 'claim' && /^python\s*\(/.test(directive.content.text)) return 'python';
      if (directive?.name === 'claim' || directive?.name === 'start') return 'notation';
      return mediumInText(
        spans.find(({ start, end }) => start <= position && position < end),
        before,
      );
    });
    return { directive, media };
  });
}

function mediumInText(span: Span | undefined, before: string): Medium {
  if (!span) return 'prose';
  if (span.kind === 'formula') return 'tex';
  if (span.kind === 'code' || /^(python|sortie)/i.test(span.content)) return 'python';
  const isInside = (delimiter: string): boolean => before.split(delimiter).length % 2 === 0;
  if (isInside('$')) return 'tex';
  return isInside('"') ? 'prose' : 'notation';
}
