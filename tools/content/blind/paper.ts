import { FORM_KEYWORDS, KIND_KEYWORDS } from '@cahier/core/content/body/answer-line';
import type { Field, Response } from '@cahier/core/content/items';
import type { ItemSource, SourceText } from '@cahier/core/content/source';
import { rightChoices, shuffledChoices } from '@cahier/core/practice/check-reply';
import type { AnswerSpec } from '@cahier/maths/answers/spec';
import { drawItem, hasQuestions } from '../draws.ts';
import { asExercise } from '../questions.ts';

/** One thing for the solver to answer. */
export type Entry = { key: string; prompt: string; expected: string } & (
  | { kind: 'typed'; spec: AnswerSpec }
  | { kind: 'choice' | 'truth' }
);

export interface Paper {
  /** Holds no answer, hint or step. */
  text: string;
  entries: Entry[];
}

const letterAt = (place: number) => String.fromCharCode(65 + place);

function typedEntry({ spec, label, blank }: Field<SourceText>, key: string): Entry {
  const demands = [
    KIND_KEYWORDS[spec.kind],
    spec.form && !['any', 'calculated'].includes(spec.form) && FORM_KEYWORDS[spec.form],
    spec.round !== undefined && `arrondi ${spec.round}`,
    spec.unit && `en ${spec.unit}`,
  ];
  const prompt = [blank && `[[${blank}]]`, label?.text, `(${demands.filter(Boolean).join(', ')})`]
    .filter(Boolean)
    .join(' ');
  return { kind: 'typed', key, prompt, expected: spec.expected, spec };
}

function entriesOf(response: Response<SourceText>, key: string): Entry[] {
  if (response.kind === 'typed') {
    return response.fields.map((field, index, { length }) =>
      typedEntry(field, length > 1 ? `${key}.${letterAt(index).toLowerCase()}` : key),
    );
  }
  const shuffled = shuffledChoices(response, key);
  const offer = shuffled.map(([, { text }], place) => `\n  ${letterAt(place)}. ${text}`).join('');
  const expected = shuffled
    .flatMap(([index], place) => (rightChoices(response).includes(index) ? letterAt(place) : []))
    .join(' ');
  const choice: Entry = {
    kind: 'choice',
    key,
    expected,
    prompt: (response.kind === 'multiple' ? '(plusieurs lettres)' : '(une lettre)') + offer,
  };
  if (response.kind !== 'trueFalse') return [choice];
  const truth: Entry = { kind: 'truth', key, prompt: '(vrai ou faux)', expected: response.truth ? 'vrai' : 'faux' };
  return offer ? [truth, { ...choice, key: `${key}.j`, prompt: `Justification ${choice.prompt}` }] : [truth];
}

function paperOf(item: ItemSource, seed: number): Paper {
  const name = item.type === 'drill' ? `${item.id}#${seed}` : item.id;
  const { statement, questions } = asExercise(drawItem(item, seed).body);
  const lines = [`## ${name}`, statement.text];
  const entries = questions.flatMap(({ lead, prompt, response }, index) => {
    const asked = response ? entriesOf(response, questions.length > 1 ? `${name}.${index + 1}` : name) : [];
    lines.push(
      lead?.text ?? '',
      prompt ? `${index + 1}. ${prompt.text}` : '',
      ...asked.map((entry) => `[${entry.key}] ${entry.prompt}`),
    );
    return asked;
  });
  return { text: lines.filter(Boolean).join('\n'), entries };
}

/** What a blind solver is given: every exercise and quiz question, and two draws of each drill. */
export function setPaper(items: ItemSource[], seed: number): Paper {
  const papers = items
    .filter(hasQuestions)
    .flatMap((item) => (item.type === 'drill' ? [seed, seed + 1] : [seed]).map((each) => paperOf(item, each)));
  return { text: papers.map(({ text }) => text).join('\n\n'), entries: papers.flatMap(({ entries }) => entries) };
}
