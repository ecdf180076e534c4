import { checkAnswer } from '../src/answers/check-answer.ts';
import type { AnswerSpec, Verdict } from '../src/answers/spec.ts';
import { readMaths } from '../src/read/read-maths.ts';
import type { Vocabulary } from '../src/read/tokens.ts';

export function read(text: string, vocabulary?: Vocabulary) {
  const reading = readMaths(text, vocabulary);
  if (!reading.ok) throw new Error(`${text}: ${reading.error.code} at ${reading.error.position}`);
  return reading.tree;
}

/** Declares one test for each answer, listed under the verdict that it must get. */
export function judges(spec: AnswerSpec, answers: Partial<Record<Verdict, string[]>>) {
  const { kind, expected, ...options } = spec;
  const question = [kind, expected, ...Object.values(options)].join(', ');
  for (const [verdict, texts] of Object.entries(answers)) {
    for (const given of texts) {
      it(`${question}: ${given} is ${verdict}`, () => expect(checkAnswer(spec, given)).toMatchObject({ verdict }));
    }
  }
}
