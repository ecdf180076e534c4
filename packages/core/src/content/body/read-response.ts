import type { Response } from '../items.ts';
import { CONTENT_LIMITS } from '../limits.ts';
import type { SourceText } from '../source.ts';
import { type Directive, named } from './directives.ts';
import { FIELD_DIRECTIVES, type Findings, readFields } from './read-fields.ts';

export const RESPONSE_DIRECTIVES = [...FIELD_DIRECTIVES, 'right', 'wrong', 'true', 'false'] as const;

/** The one response that a question's directives describe, if they describe any. */
export function readResponse(directives: Directive[], findings: Findings): Response<SourceText> | undefined {
  const line = named(directives, ...RESPONSE_DIRECTIVES)[0]?.line;
  if (line === undefined) return undefined;
  const refuse = (message: string): void => void findings.problems.push({ line, message });

  const fields = readFields(directives, findings);
  const truths = named(directives, 'true', 'false');
  const offered = named(directives, 'right', 'wrong');
  if (truths.length + offered.length === 0) {
    if (fields.length > CONTENT_LIMITS.fields)
      refuse(`Une question a ${CONTENT_LIMITS.fields} réponses à saisir au plus.`);
    return { kind: 'typed', fields };
  }

  const choices = offered.map((choice) => choice.content);
  const correctIndexes = offered.flatMap((choice, index) => (choice.name === 'right' ? [index] : []));
  const [correctIndex] = correctIndexes;
  if (fields.length > 0) refuse('Une question propose des choix ou demande une saisie, pas les deux.');
  if (choices.length > CONTENT_LIMITS.choices) refuse(`Une question a ${CONTENT_LIMITS.choices} choix au plus.`);
  if (choices.length === 1) refuse('Il faut au moins deux choix.');
  if (choices.length > 0 && correctIndex === undefined) refuse('Aucun choix n’est marqué @bon.');

  const [truth] = truths;
  if (truth) {
    if (truths.length > 1) refuse('Une affirmation est @vrai ou @faux, une seule fois.');
    if (truth.content.text) refuse('Rien ne suit @vrai ou @faux : l’affirmation va dans la question.');
    if (correctIndexes.length > 1) refuse('Un vrai ou faux n’a qu’une bonne justification.');
    return { kind: 'trueFalse', truth: truth.name === 'true', choices, correctIndex: correctIndex ?? null };
  }
  if (correctIndexes.length > 1) return { kind: 'multiple', choices, correctIndexes };
  return { kind: 'choice', choices, correctIndex: correctIndex ?? 0 };
}
