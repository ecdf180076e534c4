import { findFalseSteps } from '@cahier/maths/tex/false-steps';
import type { Problem, SourceText } from '../content/source.ts';
import { fold } from '../text/fold.ts';
import { findFormulas, linesBefore, proseOf } from '../text/spans.ts';

// These are tried on the formula's sentence, without accents, where § stands for the formula and # for any other.
/** The sentence quotes a mistake, or rounds otherwise than to the nearest. */
const NOT_ASSERTED =
  /erreur|errone|fauti[fv]|a tort|incorrect|par defaut|par exces|tronc|tronq|ordre de grandeur|«[^»]*§|§\W*est fau|\b(pas|non|jamais)( ecrire| que)?\W*§/;
/** The sentence may be testing one equality, and finding it false. */
const DOUBTED = /\b(fau(x|sses?)|pas|aucune?|jamais|impossible|absurde|contradiction|si|\w+rai(en)?t)\b|\?/;
const FOR_ALL = /pour tout (reel|entier|nombre|#)[^§]*§/;
const SOLVING = /equation|equiva|resou|solution|cherch|suppos|\btel(le)?s? qu/;

/** Each chain of equalities that can be read holds, unless the text around it says that it does not. */
export function checkChains({ text, line }: SourceText): Problem[] {
  return findFormulas(text).flatMap(({ content, start, end }) => {
    // Most formulas hold under the strictest reading, which spares looking at their sentence.
    const suspects = findFalseSteps(content, { isIdentity: true });
    if (suspects.length === 0 || isInDoubtfulBox(text.slice(0, start))) return [];
    const sentence = sentenceAround(text, start, end);
    if (NOT_ASSERTED.test(sentence)) return [];

    const isIdentity = FOR_ALL.test(sentence) && !SOLVING.test(sentence);
    return (isIdentity ? suspects : findFalseSteps(content))
      .filter(({ isAlone }) => !(isAlone && DOUBTED.test(sentence)))
      .map(({ left, relation, right }) => ({
        line: line + linesBefore(text, start),
        message:
          relation === '='
            ? `L’égalité « ${left} = ${right} » est fausse.`
            : `L’arrondi « ${left} ≈ ${right} » est faux.`,
      }));
  });
}

function sentenceAround(text: string, start: number, end: number): string {
  const prose = (part: string): string[] => proseOf(part).split(/[.!]\s|\n\s*\n|\n:::/);
  return fold(`${prose(text.slice(0, start)).at(-1) ?? ''}§${prose(text.slice(end))[0] ?? ''}`);
}

/** Whether the text ends inside an "erreur fréquente" box, or in a question that is not yet answered. */
function isInDoubtfulBox(text: string): boolean {
  const open: string[] = [];
  for (const [, kind] of fold(text).matchAll(/^[ \t]*:::+[ \t]*(\w*)/gm)) {
    if (!kind || kind === 'reponse') open.pop();
    if (kind) open.push(kind);
  }
  return open.some((kind) => /^(erreur|question)/.test(kind));
}
