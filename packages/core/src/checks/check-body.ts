import type { readBody } from '../content/body/read-body.ts';
import type { ItemBody } from '../content/items.ts';
import type { Problem, SourceText } from '../content/source.ts';
import { askedOf } from './asked.ts';
import { checkStoredAnswer } from './check-answers.ts';
import { checkChains } from './check-chains.ts';
import { findRetypable } from './check-retyping.ts';
import { repeatedChoices } from './repeated-choices.ts';

/** The checks of a body that need no typesetting. */
export function checkBody({ body, answers }: ReturnType<typeof readBody>): Problem[] {
  const problems = [...answers.flatMap(checkStoredAnswer), ...assertedTexts(body).flatMap(checkChains)];
  for (const asked of askedOf(body)) {
    for (const { line, text } of repeatedChoices(asked)) {
      problems.push({ line, message: `Le choix « ${text} » a la même valeur qu’un autre.` });
    }
    const fields = asked.response.kind === 'typed' ? asked.response.fields : [];
    for (const { field, line } of answers.filter((answer) => fields.includes(answer.field))) {
      if (field.blank && !asked.wording.includes(`[[${field.blank}]]`)) {
        problems.push({ line, message: `Le trou [[${field.blank}]] n’est ni dans l’énoncé ni dans cette question.` });
      }
      const copied = findRetypable(field, asked.wording);
      if (copied)
        problems.push({
          line,
          message: `Recopier « ${copied} » depuis l’énoncé serait accepté : exiger une autre forme ou changer la question.`,
        });
    }
  }
  return problems;
}

/** What the author states as true. Statements, choices and known mistakes may be false on purpose. */
function assertedTexts(body: ItemBody<SourceText>): SourceText[] {
  switch (body.type) {
    case 'lesson':
    case 'sheet':
      return [body.body];
    case 'exercise':
      return body.questions.flatMap(({ hints, steps, rubric }) => [
        ...hints,
        ...steps,
        ...rubric.map(({ text }) => text),
      ]);
    case 'question':
      return [body.explanation];
    case 'card':
      return [body.back];
    default:
      return [];
  }
}
