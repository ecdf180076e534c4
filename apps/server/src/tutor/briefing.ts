import type { Grade } from '@cahier/core/content/grades';
import type { ItemSource } from '@cahier/core/content/source';
import { findSpans } from '@cahier/core/text/spans';
import { type Fault, findFaults } from '@cahier/core/tutor/guard/find-faults';
import { buildPrompt, type ChatMessage, type EarlierExchange } from '@cahier/core/tutor/prompt';
import { type Asking, readSituation, type Situation } from '@cahier/core/tutor/situation';
import { writtenHint } from '@cahier/core/tutor/written-hint';
import type { Compile, Document } from '@cahier/richtext/document';
import type { Answer } from './requests.ts';

// Both steps work on text from a student or a model, so the server runs them in its worker threads.

export interface BriefingTask {
  source: ItemSource;
  grade: Grade;
  asking: Asking;
  exchanges: EarlierExchange[];
}

export interface Briefing {
  situation: Situation;
  messages: ChatMessage[];
  /** Made beforehand, so that falling back on it takes no time. */
  fallback: Answer;
}

export interface Vetting {
  document: Document;
  faults: Fault[];
}

/** Undefined when the item has no such question. */
export function brief({ source, grade, asking, exchanges }: BriefingTask, compile: Compile): Briefing | undefined {
  const situation = readSituation(source, asking, (markdown) => withFiguresInWords(markdown, compile));
  if (!situation) return undefined;
  const hint = writtenHint(situation.current);
  return {
    situation,
    messages: buildPrompt(grade, situation, exchanges),
    fallback: { answer: hint, document: compile(hint).document, aiGenerated: false },
  };
}

export function vet(situation: Situation, reply: string, compile: Compile): Vetting {
  const { document, problems } = compile(reply);
  const unreadable = problems.map(({ message }): Fault => ({ kind: 'markup', text: message }));
  return { document, faults: [...findFaults(situation, reply), ...unreadable] };
}

function withFiguresInWords(markdown: string, compile: Compile): string {
  return findSpans(markdown).reduceRight((text, { kind, start, end }) => {
    const [block] = kind === 'fence' ? compile(text.slice(start, end)).document.blocks : [];
    if (block?.type !== 'figure') return text;
    return `${text.slice(0, start)}Figure : ${block.figure.description}${text.slice(end)}`;
  }, markdown);
}
