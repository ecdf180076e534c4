import type { Field, Response } from '@cahier/core/content/items';
import { fieldReply, isFieldRight, latestText, type Reply } from '@cahier/core/practice/reply';
import { shownAnswer } from '@cahier/core/practice/shown-answer';
import { answerToTex } from '@cahier/maths/answers/answer-tex';
import type { Blanks, BlankValue } from '../../ui/rich-text/blanks';

function toBlankValue({ spec }: Field, text: string): BlankValue {
  return text ? { text, tex: answerToTex(spec.kind, text, spec.unit) } : {};
}

/** What stands in each blank of a table, tree or listing. With no blank it is undefined, so that typing redraws no text. */
export function blanksOf(response: Response | undefined, reply: Reply, showsSolution: boolean): Blanks | undefined {
  if (response?.kind !== 'typed' || !response.fields.some((field) => field.blank)) return undefined;
  const blanks: Blanks = {};
  response.fields.forEach((field, index) => {
    if (!field.blank) return;
    const written = fieldReply(reply, index);
    const typed = toBlankValue(field, latestText(field, written));
    const isWrong = written.entry.tokens.length === 0 && written.lines.at(-1)?.remark.status === 'wrong';
    if (isFieldRight(written)) blanks[field.blank] = { ...typed, state: 'right' };
    else if (showsSolution) blanks[field.blank] = toBlankValue(field, shownAnswer(field.spec));
    else if (isWrong) blanks[field.blank] = { ...typed, state: 'wrong' };
    else blanks[field.blank] = { ...typed, state: index === reply.focus ? 'active' : undefined };
  });
  return blanks;
}

/** For a statement or a part's text, which may hold the blanks of any question below it. The nearest question wins. */
export function uniteBlanks(below: (Blanks | undefined)[]): Blanks | undefined {
  return below.reduce((all, blanks) => (blanks ? { ...blanks, ...all } : all), undefined);
}
