import type { AnswerSpec } from '@cahier/maths/answers/spec';
import type { Field } from '../../content/items.ts';
import { proseOf } from '../../text/spans.ts';
import { isFound, isOpen, type Situation, type Standing } from '../situation.ts';
import { plainProse, readMentions } from './mentions.ts';
import { spellingOf } from './notation.ts';
import { type Known, knownFrom, valuesOf, writtenByStudent } from './values.ts';

/** A typed answer that the student has neither found nor revealed. */
export interface Secret {
  spec: AnswerSpec;
  isCurrent: boolean;
  /** The spellings of the formulas by which the question names it, such as `f'(3)`. */
  names: Set<string>;
  /** The words by which the question names it, such as "vitesse". */
  nouns: string[];
  /** What a tutor may repeat. */
  known: Known;
  fromStudent: Known;
}

const NOUN = /(?<=\b(?:l'|(?:l[ae]|les|sa|son|ses|quel(?:le)?s?) ))[a-z]{4,}/g;
const UNKNOWNS = ['s', 'x', 'x1', 'x2'];

export function secretsOf(situation: Situation): Secret[] {
  const { statement, earlier, current, later } = situation;
  const fromStudent = writtenByStudent(situation);
  const starts = fieldsOf(current).flatMap(({ start }) => start ?? []);
  const seen = knownFrom([statement, ...[...earlier, current].flatMap(readableTexts)], starts);
  const known = new Set([...seen, ...fromStudent]);
  // What the present question works with may happen to be the answer to another.
  const inHand = new Set([...known, ...knownFrom(current.steps)]);

  return [...earlier, current, ...later].filter(isOpen).flatMap((standing) => {
    const isCurrent = standing === current;
    const wording = isCurrent ? (standing.prompt ?? statement) : '';
    const nouns = plainProse(proseOf(wording)).match(NOUN) ?? [];
    return fieldsOf(standing)
      .filter((_, index) => !isFound(standing.lines[index]))
      .map(({ spec, label = '' }) => ({
        spec,
        isCurrent,
        names: new Set([...namesIn(label), ...namesIn(wording), ...(spec.kind === 'set' ? UNKNOWNS : [])]),
        nouns: nouns.map((noun) => noun.replace(/s$/, '')),
        known: isCurrent ? known : inHand,
        fromStudent,
      }));
  });
}

function fieldsOf({ response }: Standing): Field<string>[] {
  return response?.kind === 'typed' ? response.fields : [];
}

/** Hints count even before they are read: their author wrote them to be given. */
function readableTexts(standing: Standing): (string | undefined)[] {
  const { lead, prompt, hints, steps, stepsShown } = standing;
  const labels = fieldsOf(standing).map(({ label }) => label);
  return [lead, prompt, ...labels, ...hints, ...(isOpen(standing) ? steps.slice(0, stepsShown) : steps)];
}

/** `h(x)` also goes by `h`. */
function namesIn(markdown: string): string[] {
  return valuesOf(readMentions(markdown))
    .flatMap(({ typed }) => [typed, typed.replace(/^(\w)\s*\([a-z]\)$/, '$1')])
    .map(spellingOf)
    .filter((name) => !isBareValue(name));
}

/** A number or an infinity, from its spelling. */
export function isBareValue(spelling: string): boolean {
  return /^[-+]?([\d,]+%?|inf)$/.test(spelling);
}
