import { haveSameValue } from '@cahier/maths/tex/same-value';
import type { SourceText } from '../content/source.ts';
import { fold } from '../text/fold.ts';
import type { Asked } from './asked.ts';

/** Such a question rightly offers one value in several writings. */
const ABOUT_WRITING = /\b(formes?|ecritures?|notation|irreductible|factoris\w+|lignes?|etapes?|erreur)\b/;
const ONE_VALUE = /^\$([^$]+)\$([^$]*)$|^([-−]?\d[\d,\s]*)([^$\d]*)$/;

/** The choices that say the same as a right choice or as an earlier one. */
export function repeatedChoices({ response, wording }: Asked): SourceText[] {
  if (response.kind === 'typed') return [];
  const rightIndexes = response.kind === 'multiple' ? response.correctIndexes : [response.correctIndex];
  const right = response.choices.filter((_, index) => rightIndexes.includes(index));
  const ordered = [...right, ...response.choices.filter((choice) => !right.includes(choice))];
  const comparesValues = !ABOUT_WRITING.test(fold(wording));

  // Several right choices may well be equal: "which of these are worth ln 6?"
  const repeats = (choice: SourceText, earlier: SourceText): boolean =>
    squeezed(choice.text) === squeezed(earlier.text) ||
    (comparesValues && !right.includes(choice) && areEqualInValue(choice.text, earlier.text));
  return ordered.filter((choice, index) => ordered.slice(0, index).some((earlier) => repeats(choice, earlier)));
}

/** Spaces matter in a listing alone. */
function squeezed(text: string): string {
  return text.includes('`') ? text : text.replace(/\s/g, '');
}

function areEqualInValue(first: string, second: string): boolean {
  const [a, b] = [first, second].map((text) =>
    ONE_VALUE.exec(text)
      ?.slice(1)
      .filter((group) => group !== undefined),
  );
  if (!a?.[0] || !b?.[0]) return false;
  const haveSameUnit = a[1]?.trim() === b[1]?.trim();
  return haveSameUnit && haveSameValue(a[0], b[0]);
}
