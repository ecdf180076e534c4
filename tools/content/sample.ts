import type { Response } from '@cahier/core/content/items';
import type { ItemSource, SourceText } from '@cahier/core/content/source';
import { rightChoices } from '@cahier/core/practice/check-reply';
import { drawItem, hasQuestions } from './draws.ts';
import { asExercise } from './questions.ts';

export interface Sample {
  id: string;
  statement: string;
  answers: string[];
  steps: string[];
}

function answersOf(response: Response<SourceText>): string[] {
  if (response.kind === 'typed') return response.fields.map(({ spec }) => spec.expected);
  const choices = rightChoices(response).map((index) => response.choices[index]?.text ?? '');
  return response.kind === 'trueFalse' ? [response.truth ? 'Vrai' : 'Faux', ...choices] : choices;
}

/** Choices are sorted, since authors tend to write the right one first. */
function offerOf(response: Response<SourceText>): (string | undefined)[] {
  if (response.kind === 'typed') return response.fields.map(({ label }) => label?.text);
  return response.choices.map(({ text }) => `- ${text}`).sort();
}

export function sampleItems(items: ItemSource[], seed: number): Sample[] {
  return items.filter(hasQuestions).map((item) => {
    const { statement, questions } = asExercise(drawItem(item, seed).body);
    const asked = questions.flatMap(({ lead, prompt, response }) => [
      lead?.text,
      prompt?.text,
      ...(response ? offerOf(response) : []),
    ]);
    return {
      id: item.id,
      statement: [statement.text, ...asked].filter(Boolean).join('\n\n'),
      answers: questions.flatMap(({ response }) => (response ? answersOf(response) : [])),
      steps: questions.flatMap(({ steps }) => steps.map(({ text }) => text)),
    };
  });
}
