import { checkAnswer } from '@cahier/maths/answers/check-answer';
import type { AnswerSpec } from '@cahier/maths/answers/spec';
import { splitChains } from '@cahier/maths/tex/split-chains';
import { texToNotation } from '@cahier/maths/tex/to-notation';
import type { Field } from '../content/items.ts';
import type { SourceText } from '../content/source.ts';
import { findFormulas } from '../text/spans.ts';

const BARE_VALUE = /^-?([\d,]+%?|.)$/;

/** What a student could copy from the question and have accepted as its answer, if there is such a thing. */
export function findRetypable({ spec, start, blank }: Field<SourceText>, wording: string): string | undefined {
  // The blanks of a tree or a table are rightly filled with the statement's data.
  const shown = blank ? [] : findFormulas(wording).flatMap(({ content }) => candidatesIn(content, spec));
  const candidates = [...(start ? [{ written: start, typed: start }] : []), ...shown];
  return candidates.find(({ typed }) => checkAnswer(spec, typed).verdict === 'correct')?.written;
}

/** A point, an interval or a set of the statement may be the answer without being the question, so they are left out. */
function candidatesIn(tex: string, { kind, expected }: AnswerSpec): { written: string; typed: string }[] {
  return splitChains(tex).flatMap(({ members, relations }) => {
    if (kind === 'equation') {
      const [left, right] = members.map(texToNotation);
      const isEquation = left && right && relations.join() === '=' && !(isBare(left) && isBare(right));
      return isEquation ? [{ written: members.join(' = '), typed: `${left} = ${right}` }] : [];
    }
    if (kind !== 'number' && kind !== 'expression' && kind !== 'antiderivative') return [];
    return members.flatMap((written) => {
      const typed = texToNotation(written);
      // A result may happen to be one of the data, as when P(A) = 1/3 is given and P_B(A) = 1/3 is found.
      const isDatum = !typed || isBare(typed) || (kind === 'number' && outline(typed) === outline(expected));
      return isDatum ? [] : { written, typed };
    });
  });
}

const outline = (typed: string): string =>
  typed
    .replace(/[\s()*]/g, '')
    .replace('√', 'sqrt')
    .replace('π', 'pi');
const isBare = (typed: string): boolean => BARE_VALUE.test(outline(typed));
