import type { AnswerSpec } from '@cahier/maths/answers/spec';
import type { Field } from '../../content/items.ts';
import { isFound, isOpen, type Situation, type Standing } from '../situation.ts';
import { type AnswerNames, findAnswerNames } from './answer-names.ts';
import { readMentions } from './mentions.ts';
import { spellingOf } from './notation.ts';
import { type Known, knownFrom, type Value, valuesOf, writtenByStudent } from './values.ts';

/** A typed answer that the student has neither found nor revealed. */
export interface Secret extends AnswerNames {
  spec: AnswerSpec;
  isCurrent: boolean;
  /** What a tutor may repeat. */
  known: Known;
  fromStudent: Known;
  /** The named results of the solution's steps, other than its conclusion. */
  intermediateResults: Value[];
}

export function secretsOf(situation: Situation): Secret[] {
  const { statement, earlier, current, later } = situation;
  const fromStudent = writtenByStudent(situation);
  const starts = fieldsOf(current).flatMap(({ start }) => start ?? []);
  const seen = knownFrom(
    [statement, ...[...earlier, current].flatMap(readableTexts)].map(reduceFiguresToNumbers),
    starts,
  );
  const known = new Set([...seen, ...fromStudent]);
  // What the present question works with may happen to be the answer to another.
  const usedByCurrent = new Set([...known, ...knownFrom(current.steps)]);

  return [...earlier, current, ...later].filter(isOpen).flatMap((standing) => {
    const isCurrent = standing === current;
    return fieldsOf(standing)
      .filter((_, index) => !isFound(standing.lines[index]))
      .map((field) => ({
        spec: field.spec,
        ...(isCurrent ? findAnswerNames(field, standing.prompt ?? statement, standing.steps) : findAnswerNames(field)),
        isCurrent,
        known: isCurrent ? known : usedByCurrent,
        fromStudent,
        intermediateResults: findIntermediateResults(standing),
      }));
  });
}

/** Only for a single number: with several fields or solutions, the conclusion is not just the last formula. */
function findIntermediateResults(standing: Standing): Value[] {
  const [field, ...otherFields] = fieldsOf(standing);
  if (field?.spec.kind !== 'number' || otherFields.length > 0) return [];
  const results = valuesOf(readMentions(standing.steps.join('\n\n'))).filter(({ names }) => names.length > 0);
  const conclusion = results.filter(({ typed }) => spellingOf(typed) === spellingOf(field.spec.expected)).at(-1);
  return conclusion ? results.filter(({ mention }) => mention !== conclusion.mention) : [];
}

/** A figure's description spells out what the student has to read from the drawing, such as an asymptote's equation. */
function reduceFiguresToNumbers(text = ''): string {
  return text.replace(/Figure : .*/g, (description) => description.match(/[-−]?\d+(,\d+)?/g)?.join(' et ') ?? '');
}

export function fieldsOf({ response }: Standing): Field<string>[] {
  return response?.kind === 'typed' ? response.fields : [];
}

/** Hints count even before they are read: their author wrote them to be given. */
export function readableTexts(standing: Standing): (string | undefined)[] {
  const { lead, prompt, hints, steps, stepsShown } = standing;
  const labels = fieldsOf(standing).map(({ label }) => label);
  return [lead, prompt, ...labels, ...hints, ...(isOpen(standing) ? steps.slice(0, stepsShown) : steps)];
}
