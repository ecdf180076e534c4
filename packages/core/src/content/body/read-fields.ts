import type { AnswerSpec } from '@cahier/maths/answers/spec';
import type { Field, KnownMistake } from '../items.ts';
import type { Problem, SourceText } from '../source.ts';
import { readAnswerSpec } from './answer-line.ts';
import { DIRECTIVE_KEYWORDS, type Directive, named, single, splitAtColon } from './directives.ts';

/** A typed answer where it stands in its body, for the content checks. Its claim never reaches a student. */
export interface WrittenAnswer {
  spec: AnswerSpec;
  line: number;
  claim?: SourceText;
  field: Field<SourceText>;
}

/** What reading a body gathers on its way. */
export interface Findings {
  problems: Problem[];
  answers: WrittenAnswer[];
}

export const FIELD_DIRECTIVES = ['answer', 'blank', 'label', 'start', 'mistake', 'claim'] as const;

export function readFields(directives: Directive[], findings: Findings): Field<SourceText>[] {
  const groups: { answer: Directive; details: Directive[] }[] = [];
  for (const directive of named(directives, ...FIELD_DIRECTIVES)) {
    const group = groups.at(-1);
    if (directive.name === 'answer' || directive.name === 'blank') groups.push({ answer: directive, details: [] });
    else if (group) group.details.push(directive);
    else {
      const message = `@${DIRECTIVE_KEYWORDS[directive.name]} vient après une @réponse ou un @trou.`;
      findings.problems.push({ line: directive.line, message });
    }
  }
  return groups.flatMap(({ answer, details }) => readField(answer, details, findings) ?? []);
}

function readField(answer: Directive, details: Directive[], findings: Findings): Field<SourceText> | undefined {
  const { problems } = findings;
  const { line } = answer;
  const parts = splitAtColon(answer.content, /:/);
  const [, blank, head] = (answer.name === 'blank' ? /^(\w+)\s+(.+)$/ : /^()(.+)$/).exec(parts?.head ?? '') ?? [];
  if (!parts || !head || parts.rest.text.includes('\n')) {
    const example = answer.name === 'blank' ? '@trou a nombre : 0,3' : '@réponse nombre : 3/4';
    problems.push({ line, message: `Une réponse s’écrit sur une seule ligne, comme « ${example} ».` });
    return undefined;
  }
  const read = readAnswerSpec(head, parts.rest.text);
  if ('error' in read) {
    problems.push({ line, message: read.error });
    return undefined;
  }

  const field: Field<SourceText> = {
    spec: read.spec,
    label: single(details, 'label', problems)?.content,
    blank: blank || undefined,
    start: single(details, 'start', problems)?.content.text,
    mistakes: named(details, 'mistake').flatMap((mistake) => readMistake(mistake, problems) ?? []),
  };
  findings.answers.push({ spec: field.spec, line, claim: single(details, 'claim', problems)?.content, field });
  return field;
}

function readMistake({ content, line }: Directive, problems: Problem[]): KnownMistake<SourceText> | undefined {
  const parts = splitAtColon(content, /\s:(?=\s)/);
  if (parts) return { given: parts.head, explanation: parts.rest };
  problems.push({ line, message: 'Une erreur connue s’écrit « @erreur réponse fausse : explication ».' });
  return undefined;
}
