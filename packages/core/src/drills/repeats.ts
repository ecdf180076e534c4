import { checkAnswer } from '@cahier/maths/answers/check-answer';
import type { AnswerSpec } from '@cahier/maths/answers/spec';
import { askedOf } from '../checks/asked.ts';
import { repeatedChoices } from '../checks/repeated-choices.ts';
import { readBody } from '../content/body/read-body.ts';
import type { Field } from '../content/items.ts';
import type { SourceText } from '../content/source.ts';

/** The mistakes' explanations and the choices that these particular numbers have made pointless. */
export function findRepeats(drawn: string): SourceText[] {
  return askedOf(readBody('exercise', drawn).body).flatMap((asked) =>
    asked.response.kind === 'typed' ? asked.response.fields.flatMap(repeatedMistakes) : repeatedChoices(asked),
  );
}

function repeatedMistakes({ spec, mistakes }: Field<SourceText>): SourceText[] {
  const answers = [spec.expected, ...mistakes.map(({ given }) => given)];
  return mistakes
    .filter(({ given }, index) =>
      answers.slice(0, index + 1).some((expected) => hasValue(given, { ...spec, expected })),
    )
    .map(({ explanation }) => explanation);
}

function hasValue(given: string, spec: AnswerSpec): boolean {
  return given === spec.expected || ['correct', 'wrongForm'].includes(checkAnswer(spec, given).verdict);
}
